import { useMemo } from 'react';
import { createTranslator } from '../utils/translation';
import { useSettingsStore } from './useStores';

/** Returns `{t, localize, language}` for the interface language. */
export function useTranslation() {
  const language = useSettingsStore((settings) => settings.language);
  return useMemo(() => createTranslator(language), [language]);
}
