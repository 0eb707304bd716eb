import { Text as NativeText } from 'react-native';
import { fontFamilies } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

/** `variant`, `weight` and `color` are keys of the theme's typography, font families and colours. */
export function Text({ variant = 'body', weight, color = 'textPrimary', align, style, ...props }) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
