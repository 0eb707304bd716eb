import { assert, integer, property, record } from 'fast-check';
import { buildHours } from '../../dev/fakeServer/builders';
import { addSecondInterval, hasOverlap } from '../../utils/hoursEditing';
import { MINUTE_MS } from '../../utils/tashkentTime';

const buildIntervals = (...intervals) => buildHours({ mon: intervals }).mon;

test.each([
  ['09:00-15:00', '15:00-23:00', false],
  ['09:00-15:01', '15:00-23:00', true],
  ['18:00-02:00', '11:00-15:00', false],
  ['18:00-02:00', '22:00-23:00', true],
  ['00:00-00:00', '12:00-13:00', true],
])('hasOverlap of %s and %s is %j', (first, second, expected) => {
  expect(hasOverlap(buildIntervals(first, second))).toBe(expected);
});

test('a second interval splits a full day with an afternoon break', () => {
  expect(addSecondInterval({ open: '11:00', close: '02:00' })).toEqual(
    buildIntervals('11:00-15:00', '17:00-02:00'),
  );
});

test('a proposed second interval never overlaps the first', () => {
  const time = integer({ min: 0, max: 47 }).map((halfHourIndex) =>
    new Date(halfHourIndex * 30 * MINUTE_MS).toISOString().slice(11, 16),
  );

  assert(
    property(record({ open: time, close: time }), (interval) => {
      expect(hasOverlap(addSecondInterval(interval))).toBe(false);
    }),
  );
});
