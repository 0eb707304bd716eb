import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { useClockStore } from '../hooks/useStores';
import { useTranslation } from '../hooks/useTranslation';
import { formatIntervals } from '../utils/openStatusText';
import { getTashkentTime, WEEKDAYS } from '../utils/tashkentTime';
import { Row } from './Row';
import { Text } from './Text';

/** The week's opening hours, with today in Tashkent highlighted. Renders nothing for `null`. */
export function HoursTable({ hours }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const today = useClockStore(({ now }) => WEEKDAYS[getTashkentTime(now).dayIndex]);
  if (!hours) return null;

  return (
    <View style={styles.table}>
      {WEEKDAYS.map((day) => {
        const isToday = day === today;
        const dayName = t(`format.weekdays.${day}`);
        const intervals = formatIntervals(t, hours[day]);
        const todayProps = isToday && { weight: 'bold', color: 'primaryText' };
        return (
          <Row
            key={day}
            accessible
            aria-label={isToday ? `${t('format.today')}, ${dayName}, ${intervals}` : undefined}
            style={[styles.row, isToday && styles.today]}
          >
            <Text variant="bodySmall" {...todayProps}>
              {dayName}
            </Text>
            <Text
              variant="bodySmall"
              color="textSecondary"
              align="right"
              style={styles.intervals}
              {...todayProps}
            >
              {intervals}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    table: { marginHorizontal: -spacing.sm },
    row: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs + 2 },
    today: { borderRadius: radii.sm, backgroundColor: colors.primaryContainer },
    intervals: { flex: 1 },
  });
