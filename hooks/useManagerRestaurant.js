import { useQuery } from '@tanstack/react-query';
import { getProfileKey, RESTAURANT_LIST_KEY } from '../constants/queryKeys';
import { useRuntime } from '../context/RuntimeContext';
import { getManagerRestaurant } from '../services/api/managerRestaurants';
import { upsertEntry } from '../utils/listEditing';

/** Queries one restaurant of the signed-in manager, starting from the dashboard's copy. */
export function useManagerRestaurant(restaurantId) {
  const { client, queryClient } = useRuntime();
  return useQuery({
    queryKey: getProfileKey(restaurantId),
    queryFn: () => getManagerRestaurant(client, restaurantId),
    initialData: () =>
      queryClient.getQueryData(RESTAURANT_LIST_KEY)?.find(({ id }) => id === restaurantId),
    // An unused entry would be older than the dashboard's copy.
    gcTime: 0,
  });
}

/** Returns `cacheRestaurant(restaurant)`, which shows the response of a save on every screen. */
export function useManagerRestaurantCache() {
  const { catalogStore, queryClient } = useRuntime();

  return function cacheRestaurant(restaurant) {
    queryClient.setQueryData(getProfileKey(restaurant.id), (cached) => cached && restaurant);
    queryClient.setQueryData(RESTAURANT_LIST_KEY, (restaurants = []) =>
      upsertEntry(restaurants, restaurant),
    );
    // Replaces a list request that started before the save.
    queryClient.invalidateQueries({ queryKey: RESTAURANT_LIST_KEY });
    catalogStore.getState().syncCatalog();
  };
}
