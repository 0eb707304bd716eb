import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../context/RuntimeContext';
import { useStyles } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `role` is `radio` for one of a group, `checkbox` for a toggle, `button` for a menu opener. */
export function Chip({
  label,
  icon,
  iconColor,
  trailingIcon,
  isSelected = false,
  role = 'radio',
  onPress,
  style,
  ...props
}) {
  const { haptics } = useAdapters();
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'textPrimary';

  function handlePress() {
    haptics.signalSelection();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={[styles.touchTarget, style]}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={isSelected ? color : iconColor} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    touchTarget: { paddingVertical: (sizes.touchTarget - sizes.chip) / 2 },
    chip: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.chip,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: sizes.chip / 2,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
  });
