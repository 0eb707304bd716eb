import { pickTranslation } from './translation';

const LOWEST_HIGH_RATING = 4;

/** Tells whether the question's `displayCondition` holds. `stars` is `null` until chosen. */
export function isQuestionShown({ displayCondition }, stars) {
  if (displayCondition === 'always') return true;
  if (!stars) return false;
  return displayCondition === (stars >= LOWEST_HIGH_RATING ? 'highRating' : 'lowRating');
}

/** Translates `option`, an entry of the question's `options`. Without a label, returns it as is. */
export function getOptionLabel({ options, optionLabels }, option, language) {
  return pickTranslation(optionLabels?.[options.indexOf(option)], language) || option;
}
