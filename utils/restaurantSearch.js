import { getDistanceMeters } from './distance';
import { createOpenPredicate } from './openStatus';
import { listMenuItems } from './restaurantCopies';
import { createMatcher, createSearchKey } from './searchText';
import { getTashkentTime } from './tashkentTime';

const MATCHED_ITEM_MAX_COUNT = 3;

/**
 * An absent value does not restrict.
 * @typedef {object} Filters
 * @property {string | null} [cityId]
 * @property {string | null} [categoryId]
 * @property {number | null} [minRating] Leaves out unrated restaurants.
 * @property {number | null} [openAt] A time in milliseconds. Leaves out unknown hours.
 * @property {Set<string> | null} [allowedIds]
 */

/** @param {Filters} filters */
export function filterRestaurants(restaurants, filters) {
  const { cityId, categoryId, minRating, openAt, allowedIds } = filters;
  const isOpen = openAt && createOpenPredicate(getTashkentTime(openAt));
  return restaurants.filter(
    (restaurant) =>
      (!cityId || restaurant.cityId === cityId) &&
      (!categoryId || restaurant.categoryId === categoryId) &&
      (!minRating || (restaurant.ratingAvg ?? 0) >= minRating) &&
      (!allowedIds || allowedIds.has(restaurant.id)) &&
      (!isOpen || (restaurant.hours !== null && isOpen(restaurant.hours))),
  );
}

/** Returns `getSearchKey(summary)`: its name, its district and its category in every language. */
export function createSearchKeyGetter(categories) {
  const categoryKeys = new Map(
    categories.map(({ id, names }) => [id, createSearchKey(Object.values(names).join(' '))]),
  );
  return (summary) => summary.searchKey + (categoryKeys.get(summary.categoryId) ?? '');
}

function sortByDistance(restaurants, position) {
  // Each number holds a distance and an index, so the sort needs no comparator: an interpreter
  // spends most of a sort on calls to it.
  const count = restaurants.length;
  const sortKeys = Float64Array.from(
    restaurants,
    (restaurant, index) => Math.round(getDistanceMeters(position, restaurant)) * count + index,
  );
  return Array.from(sortKeys.sort(), (sortKey) => restaurants[sortKey % count]);
}

/** Returns the `restaurants` that pass `filters`, nearest first when `position` is set. */
export function selectRestaurants(restaurants, { position, ...filters }) {
  const selection = filterRestaurants(restaurants, filters);
  return position ? sortByDistance(selection, position) : selection;
}

/** Returns the `restaurants` that match `text`, then the other `dishMatches`. */
export function searchRestaurants(restaurants, { text, getSearchKey, dishMatches }) {
  if (text === '') return restaurants;
  const isMatch = createMatcher(text);
  const nameMatches = restaurants.filter((restaurant) => isMatch(getSearchKey(restaurant)));
  const otherMatches = new Map(dishMatches.map((match) => [match.id, match]));
  nameMatches.forEach(({ id }) => otherMatches.delete(id));
  return nameMatches.concat([...otherMatches.values()]);
}

/** As on the server, the query's words that `restaurantKey` lacks must all be in one dish. */
export function findMatchedItems(copy, restaurantKey, isMatch) {
  const sharedKey = isMatch(restaurantKey) ? '' : restaurantKey;
  return listMenuItems(copy.restaurant)
    .filter((_, index) => isMatch(sharedKey + copy.dishKeys[index]))
    .slice(0, MATCHED_ITEM_MAX_COUNT);
}
