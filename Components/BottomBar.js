import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, useTheme } from '../context/ThemeContext';
import { useIosAnnouncement } from '../hooks/useIosAnnouncement';
import { Notice } from './Notice';

/** At font scale 1, a narrower window would break the longest word of two buttons in a row. */
const ROW_MIN_WIDTH = 300;

/** Holds a screen's main button, and an optional secondary one of equal width before it. */
export function BottomBar({ primaryButton, secondaryButton, errorMessage, ...props }) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { fontScale, width } = useWindowDimensions();
  const isRow = width >= ROW_MIN_WIDTH * fontScale;
  useIosAnnouncement(errorMessage);

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]} {...props}>
      {errorMessage ? (
        <Notice role="alert" icon="alert-circle-outline" message={errorMessage} />
      ) : null}
      <View style={[styles.buttons, isRow && styles.row]}>
        {secondaryButton && <View style={isRow && styles.cell}>{secondaryButton}</View>}
        <View style={isRow && styles.cell}>{primaryButton}</View>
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
    buttons: { gap: spacing.sm },
    row: { flexDirection: 'row' },
    cell: { flex: 1 },
  });
