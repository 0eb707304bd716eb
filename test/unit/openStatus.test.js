import * as fc from 'fast-check';
import { buildDailyHours, buildHours } from '../../dev/fakeServer/builders';
import { getOpenStatus } from '../../utils/openStatus';
import { HOUR_MS, MINUTE_MS, WEEKDAYS } from '../../utils/tashkentTime';

/** Reads a time such as `tue 01:00` in the Tashkent week that starts on 4 January 2027. */
function parseWeekTime(text, weekOffset = 0) {
  const [day, time] = text.split(' ');
  const dayOfMonth = String(4 + WEEKDAYS.indexOf(day) + 7 * weekOffset).padStart(2, '0');
  return new Date(`2027-01-${dayOfMonth}T${time}:00+05:00`);
}

test.each([
  ['mon 17:59', 'closed'],
  ['mon 18:00', 'open'],
  ['tue 01:29', 'open'],
  ['tue 01:30', 'closingSoon'],
  ['tue 01:59', 'closingSoon'],
  ['tue 02:00', 'closed'],
])('Monday 18:00-02:00 at %s is %s', (time, expectedStatus) => {
  const hours = buildHours({ mon: ['18:00-02:00'] });

  expect(getOpenStatus(hours, parseWeekTime(time)).status).toBe(expectedStatus);
});

test('missing hours are unknown', () => {
  expect(getOpenStatus(null, parseWeekTime('mon 12:00'))).toEqual({
    status: 'unknown',
    nextChangeAt: null,
  });
});

test('a restaurant open round the clock never closes', () => {
  const status = getOpenStatus(buildDailyHours('00:00-00:00'), parseWeekTime('sun 23:50'));

  expect(status).toEqual({ status: 'open', nextChangeAt: null });
});

test('touching intervals merge from Sunday to Monday', () => {
  const hours = buildHours({ sun: ['20:00-00:00'], mon: ['00:00-03:00'] });

  expect(getOpenStatus(hours, parseWeekTime('sun 23:45'))).toEqual({
    status: 'open',
    nextChangeAt: parseWeekTime('mon 03:00', 1),
  });
});

test('the next opening can be on the same weekday of the next week', () => {
  const hours = buildHours({ mon: ['09:00-11:00'] });

  expect(getOpenStatus(hours, parseWeekTime('mon 12:00')).nextChangeAt).toEqual(
    parseWeekTime('mon 09:00', 1),
  );
});

test('status and next change agree with an hour-by-hour table of the week', () => {
  const WEEK_HOUR_COUNT = 168;
  const hourArbitrary = fc.integer({ min: 0, max: 23 });
  const dayArbitrary = fc.array(fc.tuple(hourArbitrary, hourArbitrary), { maxLength: 2 });
  const weekArbitrary = fc.array(dayArbitrary, { minLength: 7, maxLength: 7 });
  const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`;

  const property = fc.property(
    weekArbitrary,
    fc.nat(WEEK_HOUR_COUNT - 1),
    fc.nat(59),
    (week, weekHour, minute) => {
      const hours = {};
      const isOpenByHour = Array(WEEK_HOUR_COUNT).fill(false);
      week.forEach((intervals, dayIndex) => {
        hours[WEEKDAYS[dayIndex]] = intervals.map(([open, close]) => ({
          open: formatHour(open),
          close: formatHour(close),
        }));
        for (const [open, close] of intervals) {
          const end = close > open ? close : close + 24;
          for (let hour = open; hour < end; hour += 1)
            isOpenByHour[(dayIndex * 24 + hour) % WEEK_HOUR_COUNT] = true;
        }
      });
      const upcomingHours = [...isOpenByHour.slice(weekHour), ...isOpenByHour];
      const changeOffset = upcomingHours.indexOf(!upcomingHours[0]);
      const hourStart = parseWeekTime('mon 00:00').getTime() + weekHour * HOUR_MS;

      const { status, nextChangeAt } = getOpenStatus(hours, hourStart + minute * MINUTE_MS);

      expect(status !== 'closed').toBe(upcomingHours[0]);
      expect(nextChangeAt).toEqual(
        changeOffset < 0 ? null : new Date(hourStart + changeOffset * HOUR_MS),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
