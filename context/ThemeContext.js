import { createContext, use, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createPaperTheme } from '../config/libraryThemes';
import { darkTheme, lightTheme } from '../constants/theme';
import { useSettingsStore } from '../hooks/useStores';
import { useAdapters } from './RuntimeContext';

const ThemeContext = createContext(lightTheme);

const styleCaches = new Map([
  [lightTheme, new WeakMap()],
  [darkTheme, new WeakMap()],
]);

export function ThemeProvider({ children }) {
  const { appearance } = useAdapters();
  const preference = useSettingsStore((settings) => settings.themePreference);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    appearance.applyThemePreference(preference);
  }, [appearance, preference]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme() {
  return use(ThemeContext);
}

/** Returns `createStyles(theme)`, computed once per theme for all instances of a component. */
export function useStyles(createStyles) {
  const theme = useTheme();
  const cache = styleCaches.get(theme);
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(theme));
  return cache.get(createStyles);
}
