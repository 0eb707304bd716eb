export const appearance = {
  applyThemePreference(preference) {
    document.documentElement.style.colorScheme =
      preference === 'system' ? 'light dark' : preference;
  },
};
