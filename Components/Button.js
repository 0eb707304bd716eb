import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  tonal: 'primaryText',
  neutral: 'textPrimary',
  text: 'primaryText',
};

/** `variant` is a key of `CONTENT_COLORS`. While `isLoading`, presses are ignored. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = CONTENT_COLORS[variant];
  const isSmall = isCompact || variant === 'text';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, isSmall && styles.small, styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={isSmall ? 'label' : 'rowTitle'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.md,
    },
    small: { minHeight: sizes.touchTarget },
    primary: { backgroundColor: colors.primary },
    tonal: { backgroundColor: colors.primaryContainer },
    neutral: { backgroundColor: colors.surfaceVariant },
    text: { paddingHorizontal: spacing.xs },
    label: { flexShrink: 1 },
  });
