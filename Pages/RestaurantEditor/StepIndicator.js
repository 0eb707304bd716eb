import { Fragment } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../Components/Icon';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { buildProfile } from '../../utils/restaurantForm';
import { EDITOR_STEPS, listCompletedSteps, listStepsOfFields } from '../../utils/restaurantSetup';

const DISC_SIZE = 28;
const APPEARANCE_BY_STATE = {
  current: { background: 'primary', foreground: 'onPrimary' },
  incomplete: { background: 'surfaceVariant', foreground: 'textSecondary' },
  completed: {
    background: 'success',
    foreground: 'surface',
    icon: 'check',
    hintKey: 'restaurantEditor.stepCompleted',
  },
  invalid: {
    background: 'primaryContainer',
    foreground: 'primaryText',
    icon: 'exclamation-thick',
    hintKey: 'restaurantEditor.stepInvalid',
  },
};

export function StepIndicator({ control, currentStep, onStepPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const completedSteps = useWatch({
    control,
    compute: (values) => listCompletedSteps(buildProfile(values)),
  });
  const { errors } = useFormState({ control });
  const invalidSteps = listStepsOfFields(Object.keys(errors));

  function getStepState(step) {
    if (step === currentStep) return 'current';
    if (invalidSteps.includes(step)) return 'invalid';
    return completedSteps.includes(step) ? 'completed' : 'incomplete';
  }

  return (
    <View role="tablist" style={styles.row}>
      {EDITOR_STEPS.map((step, index) => {
        const label = t(`restaurantEditor.steps.${step}`);
        const state = getStepState(step);
        const { background, foreground, icon, hintKey } = APPEARANCE_BY_STATE[state];
        return (
          <Fragment key={step}>
            <Touchable
              role="tab"
              aria-label={label}
              aria-selected={state === 'current'}
              accessibilityHint={hintKey && t(hintKey)}
              onPress={() => onStepPress(step)}
              style={styles.step}
            >
              <View style={[styles.disc, { backgroundColor: colors[background] }]}>
                {icon ? (
                  <Icon name={icon} size={16} color={foreground} />
                ) : (
                  <Text variant="caption" weight="bold" color={foreground}>
                    {index + 1}
                  </Text>
                )}
              </View>
              <Text variant="caption" weight="semiBold">
                {label}
              </Text>
            </Touchable>
            {index < EDITOR_STEPS.length - 1 && (
              <View style={[styles.connector, state === 'completed' && styles.completed]} />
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
    },
    connector: { flex: 1, height: 2, marginTop: DISC_SIZE / 2 - 1, backgroundColor: colors.border },
    completed: { backgroundColor: colors.success },
  });
