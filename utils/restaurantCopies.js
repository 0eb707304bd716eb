// A copy is a restaurant's detail as the phone stores it, in the menu cache or in a saved city.
import { createSearchKey } from './searchText';

export const listMenuItems = (restaurant) => restaurant.menu.flatMap((section) => section.items);

/** `dishKeys` holds the search key of each entry of `listMenuItems(restaurant)`. */
export function createCopy(restaurant, fetchedAt) {
  const dishKeys = listMenuItems(restaurant).map((item) => createSearchKey(item.name));
  return { restaurant, dishKeys, fetchedAt };
}

const getEditTime = (copy) => Date.parse(copy.restaurant.updatedAt);

/** Returns the copy with the latest edit, then the latest fetch, or `null` when all are absent. */
export function pickNewestCopy(copies) {
  const compareCopies = (first, second) =>
    getEditTime(second) - getEditTime(first) || second.fetchedAt - first.fetchedAt;
  return copies.filter(Boolean).sort(compareCopies)[0] ?? null;
}

export function listPhotoIds(restaurant) {
  const itemPhotoIds = listMenuItems(restaurant).map((item) => item.photo);
  return [...restaurant.photos, ...itemPhotoIds.filter(Boolean)];
}

const SUMMARY_FIELDS = [
  'id',
  'name',
  'categoryId',
  'cityId',
  'district',
  'lat',
  'lng',
  'coverPhoto',
  'hours',
  'ratingAvg',
  'ratingCount',
];

/** Reduces a `RestaurantDetail` to its `RestaurantSummary`. */
export function getSummary(restaurant) {
  return Object.fromEntries(SUMMARY_FIELDS.map((name) => [name, restaurant[name]]));
}
