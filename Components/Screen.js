import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** The root view of a screen. `background` is a key of the theme's colours. */
export function Screen({ background = 'background', style, ...props }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors[background] }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  // Without a stacking context, a phone draws a child with a negative zIndex under the background.
  screen: { flex: 1, isolation: 'isolate' },
});
