/** The interface languages, each named in itself. */
export const LANGUAGE_NAMES = {
  kaa: 'Qaraqalpaqsha',
  uz: 'Oʻzbekcha',
  ru: 'Русский',
  en: 'English',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
