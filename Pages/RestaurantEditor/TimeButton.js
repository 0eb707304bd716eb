import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useAdapters } from '../../context/RuntimeContext';
import { useStyles } from '../../context/ThemeContext';

/** Shows an `HH:mm` value and opens the system's picker to change it. */
export function TimeButton({ label, value, onChange }) {
  const { TimePicker } = useAdapters();
  const styles = useStyles(createStyles);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(time) {
    setIsPickerOpen(false);
    onChange(time);
  }

  return (
    <>
      <Touchable
        aria-label={`${label} ${value}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <Text numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <TimePicker
          title={label}
          value={value}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    button: {
      flex: 1,
      maxWidth: 80,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.border,
    },
  });
