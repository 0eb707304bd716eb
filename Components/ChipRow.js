import { ScrollView, StyleSheet } from 'react-native';
import { useStyles } from '../context/ThemeContext';

/** A row of chips that scrolls sideways, from one edge of the screen to the other. */
export function ChipRow({ style, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexGrow: 0, flexShrink: 0 },
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  });
