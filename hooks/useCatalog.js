import { useCatalogStore } from './useStores';

/** Returns `undefined` until the catalog holds the category. */
export function useCategory(categoryId) {
  return useCatalogStore(({ categories }) => categories.find(({ id }) => id === categoryId));
}

/** Returns `undefined` until the catalog holds the city. */
export function useCity(cityId) {
  return useCatalogStore(({ cities }) => cities.find(({ id }) => id === cityId));
}
