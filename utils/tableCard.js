// What a table's card has in common on screen and on paper.
import { countCharacters } from './fieldRules';
import { joinDetails } from './format';
import { createTranslator } from './translation';

const LARGE_NAME_MAX_LENGTH = 36;
const LARGE_LABEL_MAX_LENGTH = 6;

const translateCaption = (language) => createTranslator(language).t('tables.cardCaption');

/** The card addresses every diner, so it carries all four languages. */
export const CARD_CAPTION_LINES = [
  joinDetails(translateCaption('kaa'), translateCaption('uz')),
  joinDetails(translateCaption('ru'), translateCaption('en')),
];

/** A long name or label is set in smaller type. */
export const isLongName = (name) => countCharacters(name) > LARGE_NAME_MAX_LENGTH;
export const isLongLabel = (label) => countCharacters(label) > LARGE_LABEL_MAX_LENGTH;
