import { StyleSheet } from 'react-native';
import { useAdapters } from '../context/RuntimeContext';
import { useStyles } from '../context/ThemeContext';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** One option of a single choice. `detail` is secondary text before the radio mark. */
export function RadioCard({ label, detail, icon, iconColor, isSelected, onPress, style }) {
  const { haptics } = useAdapters();
  const styles = useStyles(createStyles);

  function handlePress() {
    haptics.signalSelection();
    onPress();
  }

  return (
    <Card
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.card, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} color={iconColor} />}
      <Text variant="rowTitle" style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text variant="bodySmall" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primaryText' : 'outline'}
      />
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.lg - 2,
      borderRadius: radii.md,
      borderWidth: 2,
      borderColor: colors.surface,
    },
    selected: { borderColor: colors.primaryText },
    label: { flex: 1 },
  });
