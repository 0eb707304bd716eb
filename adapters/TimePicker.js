import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { TimePickerDialog } from '../Components/TimePickerDialog';

/** A zone without offsets or DST, so that the picked digits do not depend on the phone's zone. */
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'UTC' };

/** iOS has no 24-hour option; it follows the locale. */
const IOS_24_HOUR_LOCALE = 'en-GB';

const parseTime = (time) => new Date(`2027-01-01T${time}:00Z`);

const formatTime = (date) => date.toISOString().slice(11, 16);

/**
 * The system's time picker, open while it is mounted. Times are `HH:mm`.
 * @param {{title: string, value: string, onConfirm: (time: string) => void, onCancel: Function}} props
 */
export function TimePicker(props) {
  if (Platform.OS === 'android') return <AndroidTimeDialog {...props} />;
  return <TimePickerDialog TimeInput={IosTimeSpinner} {...props} />;
}

function AndroidTimeDialog({ value, onConfirm, onCancel }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      is24Hour: true,
      value: parseTime(value),
      onValueChange: (_event, date) => onConfirm(formatTime(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

function IosTimeSpinner({ label, value, onChange }) {
  return (
    <DateTimePicker
      {...PICKER_OPTIONS}
      accessibilityLabel={label}
      display="spinner"
      locale={IOS_24_HOUR_LOCALE}
      value={parseTime(value)}
      onValueChange={(_event, date) => onChange(formatTime(date))}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
