import { DAY_MS, MINUTE_MS } from './tashkentTime';

const MAX_ATTEMPTS = 10;
const FIRST_RETRY_DELAYS_MS = [5000, 30_000];
const LATER_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Returns the delay that follows `attempts` failures, or `null` when the round is over. */
export function getRetryDelay(attempts) {
  if (attempts >= MAX_ATTEMPTS) return null;
  return FIRST_RETRY_DELAYS_MS[attempts - 1] ?? LATER_RETRY_DELAY_MS;
}

/** @returns {'waiting' | 'retrying' | 'notSent'} `retrying` means that the server refused it. */
export function getPendingStatus({ attempts, lastError }) {
  if (attempts >= MAX_ATTEMPTS) return 'notSent';
  return lastError === null || lastError === 'offline' ? 'waiting' : 'retrying';
}

/**
 * Returns when the 24-hour limit ends, or `null` when it does not apply.
 * @param {string} [lastReviewedAt] The server's `createdAt` of the previous review.
 */
export function getNextReviewTime(lastReviewedAt, now) {
  if (!lastReviewedAt) return null;
  const reviewTime = Date.parse(lastReviewedAt);
  // On a phone whose clock is days behind, only the server can decide.
  return Math.abs(now - reviewTime) < DAY_MS ? reviewTime + DAY_MS : null;
}
