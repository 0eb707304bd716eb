import { useMemo } from 'react';
import {
  useCatalogStore,
  useClockStore,
  useFavoriteStore,
  useSettingsStore,
} from '../../hooks/useStores';
import { createSearchKeyGetter, searchRestaurants } from '../../utils/restaurantSearch';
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
  const restaurants = useMemo(() => {
    const filters = { cityId, categoryId, minRating, openAt, allowedIds };
    return searchRestaurants(catalog, { text, getSearchKey, filters, dishMatches, position });
  }, [
    allowedIds,
    catalog,
    categoryId,
    cityId,
    dishMatches,
    getSearchKey,
    minRating,
    openAt,
    position,
    text,
  ]);
  const matchedItemsById = useMemo(
    () => new Map(dishMatches.map((match) => [match.id, match.matchedItems])),
    [dishMatches],
  );

  return { ...dishSearch, restaurants, matchedItemsById, cityId };
}
