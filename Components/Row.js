import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** Lays its children out side by side, centred vertically. `gap` is a key of the theme's spacing. */
export function Row({ gap = 'sm', justify, wrap = false, style, ...props }) {
  const { spacing } = useTheme();
  const layout = { gap: spacing[gap], justifyContent: justify, flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <View style={[styles.row, layout, style]} {...props} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
