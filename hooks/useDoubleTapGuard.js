import { useEffect, useState } from 'react';
import { useAdapters } from '../context/RuntimeContext';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns true for `DOUBLE_TAP_INTERVAL_MS` after `value` changes. A control that the change moves
 * under the finger is disabled for that time, so that the second tap of a double tap misses it.
 */
export function useDoubleTapGuard(value) {
  const { clock } = useAdapters();
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    if (value === settledValue) return undefined;
    return clock.schedule(() => setSettledValue(value), DOUBLE_TAP_INTERVAL_MS);
  }, [clock, settledValue, value]);

  return value !== settledValue;
}
