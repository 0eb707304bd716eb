import { useClockStore } from './useStores';

/** Returns the time in milliseconds. The caller renders again every minute, so keep it small. */
export function useNow() {
  return useClockStore((clock) => clock.now);
}
