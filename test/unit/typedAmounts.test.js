import priceCases from '../../server/rules/price-cases.json';
import { formatPrice } from '../../utils/format';
import { buildItemFormValues, buildItemRequest } from '../../utils/menuItemForm';
import { createTranslator } from '../../utils/translation';
import { parsePrice, parseWeight } from '../../utils/typedAmounts';

test.each(priceCases.valid)('the price $text is $priceUzs', ({ text, priceUzs }) => {
  expect(parsePrice(text)).toEqual({ priceUzs });
});

test.each(priceCases.invalid)('the price $text is refused as $code', ({ text, code }) => {
  expect(parsePrice(text)).toEqual({ code });
});

test.each(['kaa', 'uz', 'ru', 'en'])('a price that the app shows in %s reads back', (language) => {
  const text = formatPrice(createTranslator(language).t, 1_200_000);

  expect(parsePrice(text)).toEqual({ priceUzs: 1_200_000 });
});

test('a price over the limit names the limit', () => {
  expect(parsePrice('100 000 001')).toEqual({ code: 'too_large', limit: 100_000_000 });
});

test.each([
  ['350', 'g', 350, 'g'],
  ['12,5', 'g', 12.5, 'g'],
  ['1 200', 'g', 1200, 'g'],
  ['1,250', 'g', 1250, 'g'],
  ['1,250', 'kg', 1250, 'g'],
  ['0,330', 'l', 330, 'ml'],
  [',5', 'l', 500, 'ml'],
  ['0.5', 'pcs', 0.5, 'pcs'],
  ['0,5 л', 'g', 500, 'ml'],
  [' ', 'g', null, null],
])('the weight "%s" in %s is %s %s', (text, entryUnit, weight, unit) => {
  expect(parseWeight(text, entryUnit)).toEqual({ weight, unit });
});

test.each([
  ['1,5', 'ml', { code: 'weight_in_thousands' }],
  ['250/50', 'g', { code: 'invalid_weight' }],
  ['-5', 'g', { code: 'invalid_weight' }],
  ['0', 'g', { code: 'invalid_weight' }],
  ['12 oz', 'g', { code: 'invalid_weight' }],
  ['101', 'kg', { code: 'too_large', limit: 100 }],
])('the weight "%s" in %s is refused as %j', (text, entryUnit, violation) => {
  expect(parseWeight(text, entryUnit)).toEqual(violation);
});

test('a stored weight with three decimals passes through the form unchanged', () => {
  const values = buildItemFormValues('section', { priceUzs: 0, weight: 12.125, unit: 'g' });

  expect(buildItemRequest(values).weight).toBe(12.125);
});
