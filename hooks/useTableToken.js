import { findTableToken } from '../stores/tableStore';
import { useClockStore, useTableStore } from './useStores';

/** Returns the table token that the restaurant's next review would carry, or `null`. */
export function useTableToken(restaurantId) {
  const tables = useTableStore((state) => state.tables);
  return useClockStore(({ now }) => findTableToken(tables, restaurantId, now));
}
