import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Icon } from '../../Components/Icon';
import { ProgressBar } from '../../Components/ProgressBar';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { EDITOR_STEPS, findNextTask, listCompletedSteps } from '../../utils/restaurantSetup';

const ROUTE_BY_TASK = { menu: 'MenuEditor', tables: 'Tables' };

/** A link to the restaurant's next task, under the count of completed steps for a draft. */
export function SetupProgress({ restaurant }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const task = findNextTask(restaurant);
  if (!task) return null;

  const completedCount = listCompletedSteps(restaurant).length;
  const stepCount = EDITOR_STEPS.length;

  function openTask() {
    const restaurantId = restaurant.id;
    if (task.step) navigation.navigate('RestaurantEditor', { restaurantId, step: task.step });
    else navigation.navigate(ROUTE_BY_TASK[task.name], { restaurantId });
  }

  return (
    <Touchable onPress={openTask} style={styles.link}>
      {restaurant.status === 'draft' && (
        <Row>
          <ProgressBar fraction={completedCount / stepCount} style={styles.fill} />
          <Text variant="caption" color="textSecondary">
            {t('dashboard.progress', { completedCount, stepCount })}
          </Text>
        </Row>
      )}
      <Row>
        <Text variant="bodySmall" style={styles.fill}>
          {t(`dashboard.nextTask.${task.name}`)}
        </Text>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    link: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
      backgroundColor: colors.background,
    },
    fill: { flex: 1 },
  });
