import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** The root view of a screen. `background` is a key of the theme's colours. */
export function Screen({ background = 'background', style, ...props }) {
  const { colors } = useTheme();
  return <View style={[{ flex: 1, backgroundColor: colors[background] }, style]} {...props} />;
}
