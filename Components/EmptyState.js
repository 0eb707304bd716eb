import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Button } from './Button';
import { Icon } from './Icon';
import { Logo } from './Logo';
import { Text } from './Text';

/** In a lower window, the full-size disc pushes the action out of view. */
const COMPACT_WINDOW_HEIGHT = 700;

/** The mark (or `icon`), a title, one sentence and the next action, centred in the free space. */
export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  isActionLoading,
  children,
}) {
  const styles = useStyles(createStyles);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const scale = isCompact ? 0.6 : 1;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
    >
      <View style={[styles.disc, { width: 136 * scale, height: 136 * scale }]}>
        {icon ? (
          <Icon name={icon} size={60 * scale} color="primaryText" />
        ) : (
          <Logo size={84 * scale} />
        )}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {actionLabel ? (
        <Button
          label={actionLabel}
          isLoading={isActionLoading}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
      {children}
    </ScrollView>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.xxl,
    },
    compactContent: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.primaryContainer,
    },
    action: { minWidth: 160, marginTop: spacing.md, paddingHorizontal: spacing.xl },
  });
