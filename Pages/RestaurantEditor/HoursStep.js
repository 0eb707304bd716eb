import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import {
  ALL_DAY_INTERVAL,
  DEFAULT_INTERVAL,
  findFirstOpenDay,
  repeatDaily,
} from '../../utils/hoursEditing';
import { WEEKDAYS } from '../../utils/tashkentTime';
import { DayHoursRow } from './DayHoursRow';
import { EmptyStepCard } from './EmptyStepCard';

export function HoursStep({ control }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { value: hours, onChange: setHours } = useController({ control, name: 'hours' }).field;

  const allDayButton = (
    <Button
      variant="text"
      icon="hours-24"
      label={t('restaurantEditor.hours.setAllDay')}
      onPress={() => setHours(repeatDaily([ALL_DAY_INTERVAL]))}
    />
  );

  if (hours === null) {
    return (
      <EmptyStepCard
        icon="clock-outline"
        title={t('restaurantEditor.hours.emptyTitle')}
        message={t('restaurantEditor.hours.emptyMessage')}
      >
        <Button
          variant="tonal"
          label={t('restaurantEditor.hours.set')}
          onPress={() => setHours(repeatDaily([DEFAULT_INTERVAL]))}
        />
        {allDayButton}
      </EmptyStepCard>
    );
  }

  const firstOpenDay = findFirstOpenDay(hours);
  return (
    <>
      <Card style={styles.days}>
        {WEEKDAYS.map((day) => (
          <DayHoursRow
            key={day}
            day={day}
            intervals={hours[day]}
            defaultIntervals={hours[firstOpenDay] ?? [DEFAULT_INTERVAL]}
            onChange={(intervals) => setHours({ ...hours, [day]: intervals })}
          />
        ))}
      </Card>
      <View>
        {firstOpenDay && (
          <Button
            variant="text"
            icon="content-copy"
            label={t('restaurantEditor.hours.copy', { day: t(`format.weekdays.${firstOpenDay}`) })}
            onPress={() => setHours(repeatDaily(hours[firstOpenDay]))}
          />
        )}
        {allDayButton}
        <Button
          variant="text"
          icon="clock-remove-outline"
          label={t('restaurantEditor.hours.clear')}
          onPress={() => setHours(null)}
        />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('restaurantEditor.hours.allDayHint')}
      </Text>
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ days: { gap: 0, padding: 0, paddingLeft: spacing.md } });
