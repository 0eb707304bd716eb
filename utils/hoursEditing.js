import { isOvernight } from './openStatus';
import { parseMinutes, WEEKDAYS } from './tashkentTime';

const MINUTES_PER_DAY = 24 * 60;
const BREAK_START = '15:00';
const BREAK_END = '17:00';

export const DEFAULT_INTERVAL = { open: '09:00', close: '23:00' };
export const ALL_DAY_INTERVAL = { open: '00:00', close: '00:00' };

/** Returns `WeeklyHours` with `intervals` on every day. */
export function repeatDaily(intervals) {
  return Object.fromEntries(WEEKDAYS.map((day) => [day, intervals]));
}

export function findFirstOpenDay(hours) {
  return WEEKDAYS.find((day) => hours[day].length > 0);
}

function getMinuteRange(interval) {
  const dayOffset = isOvernight(interval) ? MINUTES_PER_DAY : 0;
  return { start: parseMinutes(interval.open), end: parseMinutes(interval.close) + dayOffset };
}

/** Tells whether the two intervals of one day share a minute. */
export function hasOverlap(intervals) {
  if (intervals.length < 2) return false;
  const [first, second] = intervals.map(getMinuteRange);
  return first.start < second.end && second.start < first.end;
}

/**
 * Proposes two intervals that do not overlap: `interval` split by an afternoon break when it spans
 * one, else `interval` with a morning before it or an evening after it.
 */
export function addSecondInterval(interval) {
  if (interval.open >= BREAK_START) return [{ open: '09:00', close: '14:00' }, interval];
  if (!isOvernight(interval) && interval.close <= BREAK_END) {
    return [interval, { open: '18:00', close: '23:00' }];
  }
  return [
    { open: interval.open, close: BREAK_START },
    { open: BREAK_END, close: interval.close },
  ];
}
