import { createStore } from 'zustand';
import { createStoredValue } from '../services/storedValue';
import { suggestLanguage } from '../utils/translation';

export function createSettingsStore({ adapters, durableStore, toastStore }) {
  const storedSettings = createStoredValue(durableStore, 'settings');

  return createStore((set, get) => ({
    language: suggestLanguage(adapters.getLocales()),
    /** @type {'system' | 'light' | 'dark'} */
    themePreference: 'system',
    isOnboarded: false,
    /** The city of the Places list; `null` for all of Uzbekistan. */
    cityId: null,

    async load() {
      set({ ...(await storedSettings.read()) });
    },

    async updateSettings(changes) {
      set(changes);
      const { language, themePreference, isOnboarded, cityId } = get();
      await storedSettings
        .write({ language, themePreference, isOnboarded, cityId })
        .catch(() => toastStore.getState().showError({ code: 'storage_full' }));
    },
  }));
}
