export const clock = {
  now: () => Date.now(),

  /** Runs `callback` after `delayMs`. Returns a function that cancels it. */
  schedule(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
