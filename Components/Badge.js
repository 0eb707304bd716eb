import { StyleSheet, View } from 'react-native';
import { tones } from '../constants/theme';
import { useStyles, useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" weight="semiBold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    badge: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm + 2,
      paddingVertical: spacing.xs,
      borderRadius: radii.md,
    },
    label: { flexShrink: 1 },
  });
