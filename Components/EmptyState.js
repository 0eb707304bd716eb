import { ScrollView, StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Button } from './Button';
import { Icon } from './Icon';
import { Logo } from './Logo';
import { Text } from './Text';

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
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.disc}>
        {icon ? <Icon name={icon} size={60} color="primaryText" /> : <Logo size={84} />}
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
    disc: {
      width: 136,
      height: 136,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.primaryContainer,
    },
    action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
  });
