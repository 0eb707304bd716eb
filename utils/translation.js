import { I18n } from 'i18n-js';
import { LANGUAGES } from '../constants/languages';
import { messages } from '../locales';

function selectRussianPluralForm(count) {
  const lastDigit = count % 10;
  const isTeen = count % 100 >= 11 && count % 100 <= 14;
  if (isTeen || lastDigit === 0 || lastDigit >= 5) return 'many';
  return lastDigit === 1 ? 'one' : 'few';
}

const i18n = new I18n(messages);
// The default replaces placeholders one after another, also inside a user's text.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name) => values[name]);
i18n.pluralization.register('ru', (_i18n, count) => [selectRussianPluralForm(count)]);
i18n.pluralization.register('kaa', () => ['other']);
i18n.pluralization.register('uz', () => ['other']);

/** Picks from a `Translations` object of the API: `language`, then ru, uz, then any other. */
export function pickTranslation(translations, language) {
  const candidates = [language, 'ru', 'uz', ...LANGUAGES];
  return candidates.map((candidate) => translations?.[candidate]).find(Boolean) ?? '';
}

/** `t` reads the locale files; `localize` reads a `Translations` object of the API. */
export function createTranslator(language) {
  return {
    language,
    t: (key, values) => i18n.t(key, { ...values, locale: language }),
    localize: (translations) => pickTranslation(translations, language),
  };
}

/** Returns the first supported language of the phone's `locales`, or English. */
export function suggestLanguage(locales) {
  const languageCodes = locales.map((locale) => locale.languageCode);
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? 'en';
}
