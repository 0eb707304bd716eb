import { DAY_MS, getTashkentTime, MINUTE_MS, parseMinutes, WEEKDAYS } from './tashkentTime';

const CLOSING_SOON_MS = 30 * MINUTE_MS;

/** True also for `close === open`, which means 24 hours. */
export const isOvernight = ({ open, close }) => close <= open;

/** Returns `isOpen(hours)`, which tells whether `hours` cover a time from `getTashkentTime`. */
export function createOpenPredicate({ dayIndex, time }) {
  const today = WEEKDAYS[dayIndex];
  const yesterday = WEEKDAYS[(dayIndex + 6) % 7];
  const coversSameDay = (interval) =>
    time >= interval.open && (time < interval.close || isOvernight(interval));
  const coversNextDay = (interval) => isOvernight(interval) && time < interval.close;
  return (hours) => hours[today].some(coversSameDay) || hours[yesterday].some(coversNextDay);
}

const isOpenAt = (hours, localTime) => createOpenPredicate(localTime)(hours);

/** Returns the time from `start` until `isOpenAt` changes, or `null` when it never does. */
function findMillisecondsUntilChange(hours, start) {
  const isOpenAtStart = isOpenAt(hours, start);
  const intervals = Object.values(hours).flat();
  const boundaries = [...new Set(intervals.flatMap(({ open, close }) => [open, close]))].sort();

  for (let dayOffset = 0; dayOffset <= 7; dayOffset += 1) {
    const dayIndex = (start.dayIndex + dayOffset) % 7;
    const changeTime = boundaries.find(
      (time) =>
        (dayOffset > 0 || time > start.time) &&
        isOpenAt(hours, { dayIndex, time }) !== isOpenAtStart,
    );
    if (changeTime) {
      return dayOffset * DAY_MS + (parseMinutes(changeTime) - parseMinutes(start.time)) * MINUTE_MS;
    }
  }
  return null;
}

/**
 * @param {Date | number} now
 * @returns {{status: 'open' | 'closingSoon' | 'closed' | 'unknown', nextChangeAt: Date | null}}
 */
export function getOpenStatus(hours, now) {
  if (!hours) return { status: 'unknown', nextChangeAt: null };

  const localTime = getTashkentTime(now);
  const delay = findMillisecondsUntilChange(hours, localTime);
  const minuteStart = Math.floor(now / MINUTE_MS) * MINUTE_MS;
  const nextChangeAt = delay === null ? null : new Date(minuteStart + delay);

  if (!isOpenAt(hours, localTime)) return { status: 'closed', nextChangeAt };
  const isClosingSoon = delay !== null && delay <= CLOSING_SOON_MS;
  return { status: isClosingSoon ? 'closingSoon' : 'open', nextChangeAt };
}
