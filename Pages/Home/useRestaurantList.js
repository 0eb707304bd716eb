import { useMemo } from 'react';
import {
  useCatalogStore,
  useClockStore,
  useFavoriteStore,
  useSettingsStore,
} from '../../hooks/useStores';
import {
  createSearchKeyGetter,
  searchRestaurants,
  selectRestaurants,
} from '../../utils/restaurantSearch';
import { useDishSearch } from './useDishSearch';

export const DEFAULT_CRITERIA = {
  text: '',
  categoryId: null,
  minRating: null,
  isOpenNow: false,
  isNearestFirst: false,
  isFavoritesOnly: false,
};

/** Returns the restaurants that meet `criteria`, nearest to `position` first when it is set. */
export function useRestaurantList(criteria, position) {
  const { categoryId, minRating, isOpenNow, isFavoritesOnly } = criteria;
  const text = criteria.text.trim();
  const catalog = useCatalogStore((state) => state.restaurants);
  const categories = useCatalogStore((state) => state.categories);
  // Favourites span all cities.
  const cityId = useSettingsStore((settings) => (isFavoritesOnly ? null : settings.cityId));
  // These two are constant while their filter is off, so that their changes do not render the list.
  const openAt = useClockStore(({ now }) => (isOpenNow ? now : null));
  const allowedIds = useFavoriteStore(({ favoriteIds }) => (isFavoritesOnly ? favoriteIds : null));

  const { dishMatches, ...dishSearch } = useDishSearch({
    text,
    cityId,
    categoryId,
    minRating,
    needsAllPages: isOpenNow || isFavoritesOnly || position !== null,
  });
  const getSearchKey = useMemo(() => createSearchKeyGetter(categories), [categories]);
  const selection = useMemo(
    () => ({ cityId, categoryId, minRating, openAt, allowedIds, position }),
    [allowedIds, categoryId, cityId, minRating, openAt, position],
  );
  // A separate step, so that a keystroke does not filter and sort the catalog again.
  const candidates = useMemo(() => selectRestaurants(catalog, selection), [catalog, selection]);
  const restaurants = useMemo(
    () =>
      searchRestaurants(candidates, {
        text,
        getSearchKey,
        dishMatches: selectRestaurants(dishMatches, selection),
      }),
    [candidates, dishMatches, getSearchKey, selection, text],
  );
  const matchedItemsById = useMemo(
    () => new Map(dishMatches.map((match) => [match.id, match.matchedItems])),
    [dishMatches],
  );

  return { ...dishSearch, restaurants, matchedItemsById, cityId };
}
