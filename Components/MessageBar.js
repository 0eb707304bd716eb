import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const TILE_SIZE = 36;

/** A message that floats over the map or the camera. With `onPress`, it is a button. */
export function MessageBar({ message, icon, tone, trailingIcon, isLoading = false, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Card accessible aria-label={message} aria-busy={isLoading} style={styles.bar} {...props}>
      {isLoading ? (
        <ActivityIndicator color={colors.primaryText} style={styles.spinner} />
      ) : (
        <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      )}
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color="textSecondary" />}
    </Card>
  );
}

const createStyles = ({ shadows, spacing }) =>
  StyleSheet.create({
    bar: {
      ...shadows.floating,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm + 2,
      padding: spacing.sm + 2,
    },
    spinner: { width: TILE_SIZE, height: TILE_SIZE },
    message: { flex: 1 },
  });
