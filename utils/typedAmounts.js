// Prices and weights as people type them. server/rules/price-cases.json keeps these rules in step
// with those of the server's menu import.
import limits from '../constants/limits.json';

/** No dish costs less, so a lower price was probably written in thousands. */
const PLAUSIBLE_PRICE_MIN_UZS = 500;
/** A smaller fraction of grams or millilitres was probably meant as kilograms or litres. */
const PLAUSIBLE_FRACTIONAL_WEIGHT_MIN = 5;

/** A separator before exactly three digits groups thousands. Any other dot or comma is decimal. */
const NUMBER_PATTERN = /([1-9]\d{0,2}(?:[\p{Zs}.,'’]\d{3}(?!\d))+|\d+)(?:[.,](\d+))?/gu;
/** A price copied from the app has a word joiner after each thin space. */
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
const APOSTROPHE_PATTERN = /['ʻʼ‘’`´]/g;

const CURRENCY_WORDS = ['som', 'sum', 'sums', 'soum', 'swm', 'uzs', 'сум', 'сумов', 'сўм'];
const RANGE_WORDS = ['from', 'to', 'dan', 'somdan', 'sumnan', 'gacha', 'baslap', 'от', 'до'];
const THOUSAND_WORDS = ['k', 'thousand', 'ming', 'mıń', 'к', 'т', 'тыс', 'тысяч', 'минг'];

/** The units that a manager can enter, with the stored unit and the factor to it. */
export const ENTRY_UNITS = {
  g: { storedUnit: 'g', factor: 1, words: ['g', 'gr', 'gramm', 'г', 'гр', 'грамм'] },
  kg: { storedUnit: 'g', factor: 1000, words: ['kg', 'kilo', 'кг'] },
  ml: { storedUnit: 'ml', factor: 1, words: ['ml', 'мл'] },
  l: { storedUnit: 'ml', factor: 1000, words: ['l', 'litr', 'л', 'литр'] },
  pcs: { storedUnit: 'pcs', factor: 1, words: ['pc', 'pcs', 'dona', 'dana', 'ta', 'шт'] },
};

/** Returns the `numbers` of `text`, the `remainder` without them, and its lower-case `words`. */
function splitAmountText(text) {
  const visibleText = text.replace(FORMAT_CHARACTER_PATTERN, '');
  const numbers = [...visibleText.matchAll(NUMBER_PATTERN)].map(([, integer, fraction = '0']) =>
    Number(`${integer.replace(/\D/g, '')}.${fraction}`),
  );
  const remainder = visibleText.replace(NUMBER_PATTERN, ' ').replace(APOSTROPHE_PATTERN, '');
  return { numbers, remainder, words: remainder.toLowerCase().match(/\p{L}+/gu) ?? [] };
}

const hasSymbols = (remainder) => /[^\p{L}\s.]/u.test(remainder);

function findNamedUnit(words) {
  return Object.values(ENTRY_UNITS).find((unit) => unit.words.some((word) => words.includes(word)));
}

export const isPriceImplausible = (priceUzs) => priceUzs > 0 && priceUzs < PLAUSIBLE_PRICE_MIN_UZS;

/** Reads one whole amount as `{priceUzs}`. Anything ambiguous gives a violation, `{code, limit}`. */
export function parsePrice(text) {
  const { numbers, remainder, words } = splitAmountText(text);
  const hasAnyWord = (vocabulary) => words.some((word) => vocabulary.includes(word));
  const [amount] = numbers;

  if (numbers.length === 0) return { code: text.trim() === '' ? 'required' : 'invalid' };
  if (findNamedUnit(words)) return { code: 'price_per_unit' };
  if (hasAnyWord(RANGE_WORDS) || /\+\s*$/.test(text)) return { code: 'price_range' };
  if (numbers.length === 2 && /[-–—…~]/.test(remainder)) return { code: 'price_range' };
  if (numbers.length > 1) return { code: 'multiple_prices' };
  if (hasAnyWord(THOUSAND_WORDS)) return { code: 'price_in_thousands' };
  if (hasSymbols(remainder) || !words.every((word) => CURRENCY_WORDS.includes(word))) {
    return { code: 'invalid' };
  }
  if (amount > limits.priceMaxUzs) return { code: 'too_large', limit: limits.priceMaxUzs };
  if (Number.isInteger(amount)) return { priceUzs: amount };
  return { code: isPriceImplausible(amount) ? 'price_in_thousands' : 'invalid' };
}

/**
 * Reads an optional amount as the stored `{weight, unit}`, or gives a violation, `{code, limit}`.
 * `entryUnit`, a key of `ENTRY_UNITS`, applies unless `text` names a unit.
 */
export function parseWeight(text, entryUnit) {
  if (text.trim() === '') return { weight: null, unit: null };
  const { numbers, remainder, words } = splitAmountText(text.trim().replace(/^[.,]/, '0.'));
  const unit = words.length === 0 ? ENTRY_UNITS[entryUnit] : findNamedUnit(words);
  if (numbers.length !== 1 || words.length > 1 || !unit || hasSymbols(remainder)) {
    return { code: 'invalid_weight' };
  }

  const [amount] = numbers;
  // "1,250 kg" is 1250 g, although "1,250 g" is too.
  const factor = amount >= 1000 && /\d[.,]\d/.test(text) ? 1 : unit.factor;
  const weight = factor === 1 ? amount : Math.round(amount * factor);
  const isSmallFraction = !Number.isInteger(weight) && weight < PLAUSIBLE_FRACTIONAL_WEIGHT_MIN;

  if (weight === 0) return { code: 'invalid_weight' };
  if (weight > limits.weightMax) return { code: 'too_large', limit: limits.weightMax / factor };
  if (isSmallFraction && unit.storedUnit !== 'pcs') return { code: 'weight_in_thousands' };
  return { weight, unit: unit.storedUnit };
}
