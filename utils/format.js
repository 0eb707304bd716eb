// Numbers and dates are formatted from the locale files, because Intl data varies by phone.
import { getTashkentTime } from './tashkentTime';

// A line may break after a thin space; the word joiner forbids that.
const GROUP_SEPARATOR = '\u2009\u2060';

export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATOR);
}

/** Groups the integer digits of `value`, and uses the language's decimal separator. */
export function formatDecimal(t, value) {
  const [integerDigits, fractionDigits] = String(value).split('.');
  const fraction = fractionDigits ? t('format.decimalSeparator') + fractionDigits : '';
  return formatInteger(integerDigits) + fraction;
}

export function formatRating(ratingAvg) {
  return ratingAvg.toFixed(1);
}

export function formatPrice(t, priceUzs) {
  return t('format.price', { amount: formatInteger(priceUzs) });
}

/** Returns `null` unless both `weight` and `unit` are set. */
export function formatWeight(t, { weight, unit }) {
  if (!weight || !unit) return null;
  return `${formatDecimal(t, weight)}\u00A0${t(`format.units.${unit}`)}`;
}

/** Keeps one decimal below 10. */
function formatApproximately(t, value) {
  return value < 10
    ? formatDecimal(t, Math.round(value * 10) / 10)
    : formatInteger(Math.round(value));
}

export function formatDistance(t, meters) {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) return t('format.meters', { value: roundedMeters });
  return t('format.kilometers', { value: formatApproximately(t, meters / 1000) });
}

export function formatByteCount(t, byteCount) {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes < 1000) return t('format.kilobytes', { value: kilobytes });
  return t('format.megabytes', { value: formatApproximately(t, kilobytes / 1000) });
}

/** Groups a stored number, `+998` and nine digits, as 2-3-2-2. */
export function formatPhone(phone) {
  return phone.replace(/^(\+998)(\d{2})(\d{3})(\d{2})(\d{2})$/, '$1 $2 $3 $4 $5');
}

/** Names the day of `instant` in Tashkent, with the year when it differs from that of `now`. */
function formatDate(t, instant, now) {
  const { year, monthIndex, dayOfMonth } = getTashkentTime(instant);
  const key = year === getTashkentTime(now).year ? 'format.date' : 'format.dateWithYear';
  return t(key, { day: dayOfMonth, month: t(`format.months.${monthIndex}`), year });
}

/** Like `formatDate`, with words for today and yesterday. */
export function formatRelativeDate(t, instant, now) {
  const ageInDays = getTashkentTime(now).dayNumber - getTashkentTime(instant).dayNumber;
  if (ageInDays === 0) return t('format.today');
  if (ageInDays === 1) return t('format.yesterday');
  return formatDate(t, instant, now);
}

/** Gives the Tashkent time of `instant`, with the date when that is not today. */
export function formatDateTime(t, instant, now) {
  const { dayNumber, time } = getTashkentTime(instant);
  if (dayNumber === getTashkentTime(now).dayNumber) return time;
  return `${formatDate(t, instant, now)}, ${time}`;
}

/** Joins the parts that are set with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
