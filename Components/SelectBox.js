import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * Shows the chosen option, and opens a sheet titled `label` to choose another.
 * @param {{options: {value: unknown, label: string}[]}} props
 */
export function SelectBox({ label, placeholder, options, value, onChange, isInvalid = false }) {
  const styles = useStyles(createStyles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const valueLabel = selectedOption?.label ?? placeholder;

  return (
    <>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.box, isInvalid && styles.invalid]}
      >
        <Text color={selectedOption ? 'textPrimary' : 'textSecondary'} style={styles.value}>
          {valueLabel}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      <OptionSheet
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    box: {
      minHeight: sizes.field,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.primaryText },
    value: { flex: 1 },
  });
