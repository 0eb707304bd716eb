import { useMemo } from 'react';
import { useCatalogStore } from './useStores';

/** Returns `undefined` until the catalog holds the category. */
export function useCategory(categoryId) {
  return useCatalogStore(({ categories }) => categories.find(({ id }) => id === categoryId));
}

/** Returns `undefined` until the catalog holds the city. */
export function useCity(cityId) {
  return useCatalogStore(({ cities }) => cities.find(({ id }) => id === cityId));
}

/** Returns every city with its `restaurantCount`. */
export function useCitiesWithCounts() {
  const cities = useCatalogStore((catalog) => catalog.cities);
  const restaurants = useCatalogStore((catalog) => catalog.restaurants);
  return useMemo(() => {
    const counts = new Map();
    restaurants.forEach(({ cityId }) => counts.set(cityId, (counts.get(cityId) ?? 0) + 1));
    return cities.map((city) => ({ ...city, restaurantCount: counts.get(city.id) ?? 0 }));
  }, [cities, restaurants]);
}
