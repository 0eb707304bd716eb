/** Monday 4 January 2027, 12:00 in Tashkent. */
const DEFAULT_START = '2027-01-04T12:00:00+05:00';

/** A clock that moves only when a test advances it. */
export function createFakeClock(start = DEFAULT_START) {
  let now = Date.parse(start);
  const timers = new Set();

  return {
    now: () => now,

    schedule(callback, delayMs) {
      const timer = { callback, dueAt: now + delayMs };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },

    /** Moves the time forward, then runs the timers that are due. */
    advanceBy(durationMs) {
      now += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueAt <= now && timers.delete(timer)) timer.callback();
      }
    },

    /** The remaining milliseconds of each timer. */
    listPendingDelays: () => [...timers].map((timer) => timer.dueAt - now),
  };
}
