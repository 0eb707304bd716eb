import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, useTheme } from '../context/ThemeContext';
import { useIosAnnouncement } from '../hooks/useIosAnnouncement';
import { Notice } from './Notice';

/** Holds a screen's main button, and an optional secondary one of equal width before it. */
export function BottomBar({ primaryButton, secondaryButton, errorMessage, ...props }) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  useIosAnnouncement(errorMessage);

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]} {...props}>
      {errorMessage ? (
        <Notice role="alert" icon="alert-circle-outline" message={errorMessage} />
      ) : null}
      <View style={styles.buttons}>
        {secondaryButton && <View style={styles.cell}>{secondaryButton}</View>}
        <View style={styles.cell}>{primaryButton}</View>
      </View>
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    bar: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    buttons: { flexDirection: 'row', gap: spacing.sm },
    cell: { flex: 1 },
  });
