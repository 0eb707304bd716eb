import { SegmentedControl } from '../../Components/SegmentedControl';
import { LANGUAGE_NAMES, LANGUAGES } from '../../constants/languages';

/** The four full names do not fit side by side on a small phone. */
const SHORT_NAMES = { kaa: 'Qar', uz: 'Oʻzb', ru: 'Рус', en: 'Eng' };

/** Chooses the language of the questions' texts, and ticks the `completeLanguages`. */
export function LanguageTabs({ completeLanguages = [], ...props }) {
  const options = LANGUAGES.map((language) => ({
    value: language,
    label: SHORT_NAMES[language] + (completeLanguages.includes(language) ? '\u00A0✓' : ''),
    accessibilityLabel: LANGUAGE_NAMES[language],
  }));
  return <SegmentedControl options={options} {...props} />;
}
