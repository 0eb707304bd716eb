import {
  createSearchKeyGetter,
  filterRestaurants,
  findMatchedItems,
} from '../utils/restaurantSearch';
import { createMatcher } from '../utils/searchText';

const PAGE_SIZE = 50;

/** Resolves to the joined dish keys of all stored copies, by restaurant id. */
async function readDishIndex({ queryClient, restaurantCache, savedCityStore }) {
  const { savedCities, readDishKeys } = savedCityStore.getState();
  const savedEntries = await queryClient.fetchQuery({
    queryKey: [
      'savedDishKeys',
      savedCities.map((city) => [city.cityId, city.generation, city.savedAt]),
    ],
    queryFn: readDishKeys,
    staleTime: 'static',
  });
  const index = new Map();
  for (const [id, keys] of savedEntries.concat(await restaurantCache.readDishKeys())) {
    index.set(id, (index.get(id) ?? '') + keys);
  }
  return index;
}

/**
 * Searches the cached and saved menus. Takes the search of `fetchSearchPage` and resolves to a page
 * of the same shape. Only the menus that the index selects are read.
 */
export async function searchStoredMenus(runtime, { text, ...filters }, cursor) {
  const { restaurants, categories } = runtime.catalogStore.getState();
  const getSearchKey = createSearchKeyGetter(categories);
  const isMatch = createMatcher(text);
  const dishIndex = await readDishIndex(runtime);
  const candidates = filterRestaurants(restaurants, filters).filter(
    (summary) =>
      dishIndex.has(summary.id) && isMatch(getSearchKey(summary) + dishIndex.get(summary.id)),
  );

  const items = [];
  const endIndex = cursor + PAGE_SIZE;
  for (const summary of candidates.slice(cursor, endIndex)) {
    const copy = await runtime.restaurantStore.getState().readStoredCopy(summary.id);
    const matchedItems = copy ? findMatchedItems(copy, getSearchKey(summary), isMatch) : [];
    if (matchedItems.length > 0) items.push({ ...summary, matchedItems });
  }
  return { items, nextCursor: endIndex < candidates.length ? endIndex : null };
}
