// Paper's and React Navigation's themes, derived from the app's tokens.
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { fontFamilies } from '../constants/theme';

export function createPaperTheme({ colors, isDark }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primaryText,
      primaryContainer: colors.primaryContainer,
      secondaryContainer: colors.onPrimaryOverlay,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceVariant,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      backdrop: colors.scrim,
    },
  };
}

export function createNavigationTheme({ colors, isDark }) {
  return {
    dark: isDark,
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.primary,
    },
  };
}
