import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The keys of `WeeklyHours`. A `dayIndex` is an index into this list. */
export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/**
 * Returns the calendar fields of `instant` in Tashkent. `dayNumber` counts days since 1970, and
 * `time` is `HH:mm`.
 * @param {Date | number | string} instant
 */
export function getTashkentTime(instant) {
  const date = new Date(instant);
  // toZonedTime passes through the phone's local fields, which are wrong in its own DST gap.
  const shifted = new Date(date.getTime() + getTimezoneOffset('Asia/Tashkent', date));
  return {
    year: shifted.getUTCFullYear(),
    monthIndex: shifted.getUTCMonth(),
    dayOfMonth: shifted.getUTCDate(),
    dayIndex: (shifted.getUTCDay() + 6) % 7,
    dayNumber: Math.floor(shifted.getTime() / DAY_MS),
    time: shifted.toISOString().slice(11, 16),
  };
}

/** Converts `HH:mm` to minutes after midnight. */
export function parseMinutes(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
