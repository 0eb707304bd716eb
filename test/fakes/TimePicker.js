import { TextInput } from 'react-native';

/** Confirms the time that a test types into the field labelled `Time`. */
export function FakeTimePicker({ value, onConfirm }) {
  return <TextInput aria-label="Time" value={value} onChangeText={onConfirm} />;
}
