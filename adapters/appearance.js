import { Appearance } from 'react-native';

export const appearance = {
  /** Makes the keyboard and the system's pickers follow the app's theme. */
  applyThemePreference(preference) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  },
};
