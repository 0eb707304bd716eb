// A range is `{prefix, first, last}`, each as the manager typed it.
import limits from '../constants/limits.json';
import { checkLength, countCharacters } from './fieldRules';

const DEFAULT_PREFIX = 'T';
const NUMBER_PATTERN = /^\d{1,6}$/;
const NUMBERED_LABEL_PATTERN = /^(.*?)(\d{1,6})$/;

export const checkTableLabel = checkLength(1, limits.tableLabelMaxLength);

/** Continues the numbering of the newest numbered label: `{prefix: 'T', first: '13'}` after T12. */
export function suggestRangeStart(labels) {
  const matches = labels.map((label) => label.match(NUMBERED_LABEL_PATTERN)).filter(Boolean);
  if (matches.length === 0) return { prefix: DEFAULT_PREFIX, first: '1' };

  const [, prefix, digits] = matches.at(-1);
  const numbers = matches.filter((match) => match[1] === prefix).map((match) => Number(match[2]));
  return { prefix, first: String(Math.max(...numbers) + 1).padStart(digits.length, '0') };
}

/** Returns the labels of a valid range that are not in use. Leading zeros of `first` are kept. */
export function listNewLabels({ prefix, first, last }, usedLabels) {
  const buildLabel = (_, index) =>
    prefix.trimStart() + String(Number(first) + index).padStart(first.trim().length, '0');
  const labels = Array.from({ length: Number(last) - Number(first) + 1 }, buildLabel);
  const usedLabelSet = new Set(usedLabels);
  return labels.filter((label) => !usedLabelSet.has(label));
}

function checkNumber(text) {
  if (text.trim() === '') return { code: 'required' };
  return NUMBER_PATTERN.test(text.trim()) ? undefined : { code: 'invalid_table_number' };
}

function checkRangeSize(range, usedLabels) {
  const rangeSize = Number(range.last) - Number(range.first) + 1;
  const countViolation = { code: 'too_many', limit: limits.tableMaxCount };
  if (rangeSize < 1) return { code: 'too_small', limit: Number(range.first) };
  if (rangeSize > limits.tableMaxCount) return countViolation;

  const newCount = listNewLabels(range, usedLabels).length;
  if (newCount === 0) return { code: 'range_in_use' };
  return usedLabels.length + newCount > limits.tableMaxCount ? countViolation : undefined;
}

/** Returns the violation of each field of `range`, or `undefined` for a valid field. */
export function checkRange(range, usedLabels) {
  const first = checkNumber(range.first);
  const last = checkNumber(range.last);
  if (first || last) return { first, last };

  const digitCount = Math.max(range.first.trim().length, String(Number(range.last)).length);
  const prefixLimit = limits.tableLabelMaxLength - digitCount;
  const isPrefixTooLong = countCharacters(range.prefix.trimStart()) > prefixLimit;
  return {
    prefix: isPrefixTooLong ? { code: 'too_long', limit: prefixLimit } : undefined,
    last: checkRangeSize(range, usedLabels),
  };
}
