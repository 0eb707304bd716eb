import { createSearchKey } from './searchText';

/** Adds the key that a search of the name and the district tests. */
export function addSearchKey(summary) {
  return { ...summary, searchKey: createSearchKey(`${summary.name} ${summary.district}`) };
}

/** Orders restaurants by average, then by review count. Unrated ones come last. */
function compareByRating(first, second) {
  return (
    (second.ratingAvg ?? 0) - (first.ratingAvg ?? 0) ||
    second.ratingCount - first.ratingCount ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Returns `{restaurants, restaurantsById}`. Of two summaries with one id, the later is kept. */
export function indexRestaurants(summaries) {
  const restaurantsById = new Map();
  summaries.forEach((summary) => restaurantsById.set(summary.id, summary));
  return { restaurants: [...restaurantsById.values()].sort(compareByRating), restaurantsById };
}
