import { useCallback, useEffect } from 'react';
import { useRestaurantStore } from './useStores';

/**
 * Returns a restaurant's detail: the stored copy at once, then the server's, with live updates.
 * `restaurant` is `null` until one of them arrives, and after the restaurant has left the guide.
 */
export function useRestaurant(restaurantId) {
  const entry = useRestaurantStore(({ entries }) => entries[restaurantId]);
  const watchRestaurant = useRestaurantStore((state) => state.watchRestaurant);
  const refreshRestaurant = useRestaurantStore((state) => state.refreshRestaurant);

  useEffect(() => watchRestaurant(restaurantId), [restaurantId, watchRestaurant]);

  return {
    restaurant: entry?.copy?.restaurant ?? null,
    fetchedAt: entry?.copy?.fetchedAt ?? null,
    error: entry?.error ?? null,
    refresh: useCallback(() => refreshRestaurant(restaurantId), [refreshRestaurant, restaurantId]),
  };
}
