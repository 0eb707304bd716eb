import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FieldError } from '../../Components/FieldError';
import { IconButton } from '../../Components/IconButton';
import { Row } from '../../Components/Row';
import { Switch } from '../../Components/Switch';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { addSecondInterval, hasOverlap } from '../../utils/hoursEditing';
import { isOvernight } from '../../utils/openStatus';
import { WEEKDAYS } from '../../utils/tashkentTime';
import { TimeButton } from './TimeButton';

const DAY_LABEL_WIDTH = 40;

/** One day's switch and intervals. Switching a closed day on gives it `defaultIntervals`. */
export function DayHoursRow({ day, intervals, defaultIntervals, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const dayName = t(`format.weekdays.${day}`);
  const isOpen = intervals.length > 0;
  const [first, second] = intervals;

  return (
    <View style={[styles.day, day !== WEEKDAYS[0] && styles.divided]}>
      <Row gap="xs" style={styles.header}>
        <Text aria-hidden variant="rowTitle" style={{ width: DAY_LABEL_WIDTH * fontScale }}>
          {t(`restaurantEditor.hours.shortDays.${day}`)}
        </Text>
        <Switch
          label={dayName}
          value={isOpen}
          onValueChange={() => onChange(isOpen ? [] : defaultIntervals)}
        />
      </Row>
      <View style={styles.intervals}>
        {!isOpen && (
          <Text color="textSecondary" style={styles.note}>
            {t('common.openStatus.closed')}
          </Text>
        )}
        {first && (
          <IntervalRow
            day={day}
            label={dayName}
            interval={first}
            onChange={(interval) => onChange([interval, ...intervals.slice(1)])}
          >
            {!second && (
              <IconButton
                icon="plus"
                color="textSecondary"
                label={t('restaurantEditor.hours.addInterval', { day: dayName })}
                onPress={() => onChange(addSecondInterval(first))}
              />
            )}
          </IntervalRow>
        )}
        {second && (
          <IntervalRow
            day={day}
            label={t('restaurantEditor.hours.secondInterval', { day: dayName })}
            interval={second}
            onChange={(interval) => onChange([first, interval])}
          >
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('restaurantEditor.hours.removeInterval', { day: dayName })}
              onPress={() => onChange([first])}
            />
          </IntervalRow>
        )}
        {hasOverlap(intervals) && (
          <View style={styles.note}>
            <FieldError message={t('errors.field.overlapping')} />
          </View>
        )}
      </View>
    </View>
  );
}

/** `children` is the button at the end of the row. */
function IntervalRow({ day, label, interval, onChange, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const nextDay = WEEKDAYS[(WEEKDAYS.indexOf(day) + 1) % WEEKDAYS.length];
  const overnightNote =
    interval.open === interval.close
      ? t('restaurantEditor.hours.allDay')
      : t(`restaurantEditor.hours.closesOn.${nextDay}`, { time: interval.close });

  return (
    <>
      <View style={styles.interval}>
        <TimeButton
          label={t('restaurantEditor.hours.opensAt', { interval: label })}
          value={interval.open}
          onChange={(open) => onChange({ ...interval, open })}
        />
        <Text aria-hidden style={styles.dash}>
          –
        </Text>
        <TimeButton
          label={t('restaurantEditor.hours.closesAt', { interval: label })}
          value={interval.close}
          onChange={(close) => onChange({ ...interval, close })}
        />
        <View style={styles.action}>{children}</View>
      </View>
      {isOvernight(interval) && (
        <Text variant="caption" color="textSecondary" align="right" style={styles.note}>
          {overnightNote}
        </Text>
      )}
    </>
  );
}

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    day: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.sm,
      paddingVertical: spacing.xs + 2,
    },
    divided: { borderTopWidth: 1, borderColor: colors.border },
    header: { minHeight: sizes.touchTarget },
    intervals: {
      flex: 1,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      gap: spacing.xs,
    },
    interval: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
    dash: { marginHorizontal: spacing.xs },
    action: { width: sizes.touchTarget },
    note: { alignSelf: 'flex-end', maxWidth: '100%', paddingRight: sizes.touchTarget },
  });
