import { DAY_MS, getTashkentTime, WEEKDAYS } from './tashkentTime';

/** A closing time before this hour of the next day still belongs to the same evening. */
const NIGHT_END = '06:00';
const DAY_KEYS_BY_OFFSET = { 0: 'today', 1: 'tomorrow', 7: 'inWeek' };

/**
 * Says when a result of `getOpenStatus` changes, as in "closes at 23:00". Returns `null` when the
 * hours are unknown or the restaurant never opens.
 */
export function describeNextChange(t, { status, nextChangeAt }, now) {
  if (!nextChangeAt) return status === 'open' ? t('restaurant.hours.alwaysOpen') : null;

  const isOpening = status === 'closed';
  const change = getTashkentTime(nextChangeAt);
  const dayOffset = change.dayNumber - getTashkentTime(now).dayNumber;
  const closesTonight = !isOpening && change.time < NIGHT_END && nextChangeAt - now < DAY_MS;
  const dayKey = closesTonight ? 'today' : (DAY_KEYS_BY_OFFSET[dayOffset] ?? 'onDay');
  return t(`restaurant.hours.${isOpening ? 'opens' : 'closes'}.${dayKey}`, {
    time: change.time,
    day: t(`restaurant.hours.onWeekday.${WEEKDAYS[change.dayIndex]}`),
  });
}

function formatInterval(t, { open, close }) {
  // The word joiner keeps a line from breaking after the dash.
  if (open !== close) return `${open}\u00A0–\u2060\u00A0${close}`;
  if (open === '00:00') return t('restaurant.hours.allDay');
  return t('restaurant.hours.allDayFrom', { time: open });
}

/** Describes the opening `intervals` of one day. */
export function formatIntervals(t, intervals) {
  if (intervals.length === 0) return t('restaurant.hours.dayOff');
  return intervals.map((interval) => formatInterval(t, interval)).join(', ');
}
