import { buildDailyHours, buildHours } from '../../dev/fakeServer/builders';
import { getOpenStatus } from '../../utils/openStatus';
import { describeNextChange, formatIntervals } from '../../utils/openStatusText';
import { createTranslator } from '../../utils/translation';

const MONDAY_NOON = Date.parse('2027-01-04T12:00:00+05:00');

function describeHours(hours, language = 'en') {
  const { t } = createTranslator(language);
  const text = describeNextChange(t, getOpenStatus(hours, MONDAY_NOON), MONDAY_NOON);
  return text && text.replaceAll('\u00A0', ' ');
}

test.each([
  [{ mon: ['09:00-23:00'] }, 'closes at 23:00'],
  [{ mon: ['09:00-02:00'] }, 'closes at 02:00'],
  [{ mon: ['09:00-09:00'] }, 'closes at 09:00 tomorrow'],
  [{ mon: ['09:00-09:00'], tue: ['09:00-02:00'] }, 'closes at 02:00 on Wednesday'],
  [{ mon: ['00:00-00:00'] }, 'closes at 00:00'],
  [{ mon: ['18:00-23:00'] }, 'opens at 18:00'],
  [{ tue: ['05:00-23:00'] }, 'opens at 05:00 tomorrow'],
  [{ fri: ['09:00-23:00'] }, 'opens at 09:00 on Friday'],
  [{ mon: ['07:00-11:00'] }, 'opens at 07:00 a week from today'],
  [{}, null],
])('on Monday at noon, %j reads "%s"', (intervalsByDay, expected) => {
  expect(describeHours(buildHours(intervalsByDay))).toBe(expected);
});

test('a restaurant that never closes names no closing time', () => {
  expect(describeHours(buildDailyHours('00:00-00:00'))).toBe('24 hours a day');
});

test.each([
  ['ru', 'откроется в среду в 09:00'],
  ['uz', 'chorshanba kuni 09:00 da ochiladi'],
  ['kaa', 'ashılıw waqtı: sárshembi, 09:00'],
])('%s names the opening day in its own grammar', (language, expected) => {
  expect(describeHours(buildHours({ wed: ['09:00-23:00'] }), language)).toBe(expected);
});

test.each([
  [[], 'Closed'],
  [['00:00-00:00'], '24 hours'],
  [['06:00-06:00'], '24 hours from 06:00'],
  [['11:00-15:00', '18:00-02:00'], '11:00 – 15:00, 18:00 – 02:00'],
])('a day with the intervals %j reads "%s"', (intervals, expected) => {
  const text = formatIntervals(createTranslator('en').t, buildHours({ mon: intervals }).mon);

  expect(text.replaceAll('\u00A0', ' ').replaceAll('\u2060', '')).toBe(expected);
});
