import { Fragment } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../Components/Icon';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { buildProfile } from '../../utils/restaurantForm';
import { EDITOR_STEPS, listCompletedSteps } from '../../utils/restaurantSetup';

const DISC_SIZE = 28;

export function StepIndicator({ control, currentStep, onStepPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const completedSteps = useWatch({
    control,
    compute: (values) => listCompletedSteps(buildProfile(values)),
  });

  return (
    <View role="tablist" style={styles.row}>
      {EDITOR_STEPS.map((step, index) => {
        const label = t(`restaurantEditor.steps.${step}`);
        const isCurrent = step === currentStep;
        const isCompleted = completedSteps.includes(step) && !isCurrent;
        return (
          <Fragment key={step}>
            <Touchable
              role="tab"
              aria-label={label}
              aria-selected={isCurrent}
              accessibilityHint={isCompleted ? t('restaurantEditor.stepCompleted') : undefined}
              onPress={() => onStepPress(step)}
              style={styles.step}
            >
              <View
                style={[styles.disc, isCompleted && styles.completed, isCurrent && styles.current]}
              >
                {isCompleted ? (
                  <Icon name="check" size={16} color="surface" />
                ) : (
                  <Text
                    variant="caption"
                    weight="bold"
                    color={isCurrent ? 'onPrimary' : 'textSecondary'}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
              <Text variant="caption" weight="semiBold">
                {label}
              </Text>
            </Touchable>
            {index < EDITOR_STEPS.length - 1 && (
              <View style={[styles.connector, isCompleted && styles.completed]} />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', marginBottom: spacing.xs },
    step: { minWidth: sizes.touchTarget, alignItems: 'center', gap: spacing.xs },
    disc: {
      width: DISC_SIZE,
      height: DISC_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceVariant,
    },
    connector: { flex: 1, height: 2, marginTop: DISC_SIZE / 2 - 1, backgroundColor: colors.border },
    completed: { backgroundColor: colors.success },
    current: { backgroundColor: colors.primary },
  });
