import {
  formatByteCount,
  formatDateTime,
  formatDistance,
  formatPhone,
  formatPrice,
  formatRelativeDate,
  formatWeight,
} from '../../utils/format';
import { createTranslator } from '../../utils/translation';

const { t } = createTranslator('en');
const NOW = Date.parse('2027-01-04T00:30:00+05:00');

test('a price is grouped with thin spaces that cannot wrap', () => {
  expect(formatPrice(t, 1_200_000)).toBe("1\u2009\u2060200\u2009\u2060000\u00A0so'm");
});

test('a weight uses the decimal separator of the language', () => {
  expect(formatWeight(createTranslator('ru').t, { weight: 0.5, unit: 'pcs' })).toBe('0,5\u00A0шт.');
});

test.each([
  [12_000, '12\u2009\u2060000\u00A0g'],
  [1250.125, '1\u2009\u2060250.125\u00A0g'],
])('a weight of %d is grouped before its decimal separator', (weight, expected) => {
  expect(formatWeight(t, { weight, unit: 'g' })).toBe(expected);
});

test.each([
  { weight: 350, unit: null },
  { weight: null, unit: 'g' },
])('no weight is shown for %j', (item) => {
  expect(formatWeight(t, item)).toBeNull();
});

test('a phone number is grouped 2-3-2-2', () => {
  expect(formatPhone('+998901234567')).toBe('+998 90 123 45 67');
});

test.each([
  ['2027-01-03T19:00:00Z', 'Today'],
  ['2027-01-03T18:59:00Z', 'Yesterday'],
  ['2027-01-02T10:00:00Z', '2 January'],
  ['2026-12-30T10:00:00Z', '30 December 2026'],
])('the Tashkent date of %s reads "%s"', (instant, expected) => {
  expect(formatRelativeDate(t, instant, NOW)).toBe(expected);
});

test.each([
  ['2027-01-03T19:05:00Z', '00:05'],
  ['2027-01-03T09:05:00Z', '3 January, 14:05'],
])('the Tashkent time of %s reads "%s"', (instant, expected) => {
  expect(formatDateTime(t, instant, NOW)).toBe(expected);
});

test.each([
  [847, '850\u00A0m'],
  [996, '1\u00A0km'],
  [2440, '2.4\u00A0km'],
  [268_400, '268\u00A0km'],
])('%d metres read as %s', (meters, expected) => {
  expect(formatDistance(t, meters)).toBe(expected);
});

test.each([
  [10, '1\u00A0KB'],
  [999_500, '1\u00A0MB'],
  [3_460_000, '3.5\u00A0MB'],
])('%d bytes read as %s', (byteCount, expected) => {
  expect(formatByteCount(t, byteCount)).toBe(expected);
});
