const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/**
 * Builds weekly hours from intervals such as `'09:00-23:00'`. `intervalsByDay` overrides
 * `defaultIntervals`, and an empty list is a closed day.
 */
export function buildHours(defaultIntervals, intervalsByDay = {}) {
  return Object.fromEntries(
    WEEKDAYS.map((day) => [day, (intervalsByDay[day] ?? defaultIntervals).map(parseInterval)]),
  );
}

function parseInterval(text) {
  const [open, close] = text.split('-');
  return { open, close };
}
