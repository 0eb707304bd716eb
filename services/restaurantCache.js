import { createCopy } from '../utils/restaurantCopies';
import { fetchRestaurant, fetchReviewPage } from './api/publicRestaurants';
import { createStoredValue } from './storedValue';

const COPY_KEY_PREFIX = 'restaurant:';

const getCopyKey = (restaurantId) => COPY_KEY_PREFIX + restaurantId;
const getReviewsKey = (restaurantId) => `reviews:${restaurantId}`;
const listKeys = (restaurantId) => [getCopyKey(restaurantId), getReviewsKey(restaurantId)];

/** The copies and first review pages of opened restaurants, revalidated by ETag. */
export function createRestaurantCache({ boundedCache, client, clock }) {
  const dishKeysById = new Map();

  const readValue = (key) => createStoredValue(boundedCache, key).read();
  const readCopy = (restaurantId) => readValue(getCopyKey(restaurantId));
  const removeKeys = (keys) => Promise.all(keys.map(boundedCache.removeItem));

  /** Resolves to `value` also when it cannot be stored, so that it still reaches the screen. */
  async function writeValue(key, value) {
    await createStoredValue(boundedCache, key)
      .write(value)
      .catch(() => {});
    return value;
  }

  async function listRestaurantIds() {
    return (await boundedCache.getAllKeys().catch(() => []))
      .filter((key) => key.startsWith(COPY_KEY_PREFIX))
      .map((key) => key.slice(COPY_KEY_PREFIX.length));
  }

  return {
    readCopy,
    listRestaurantIds,

    /** Resolves to the server's current copy, and caches it. `knownCopy` may be `null`. */
    async revalidateCopy(restaurantId, knownCopy) {
      const response = await fetchRestaurant(client, restaurantId, knownCopy?.etag);
      const copy = {
        ...createCopy(response?.data ?? knownCopy.restaurant, clock.now()),
        etag: (response ?? knownCopy).etag,
      };
      dishKeysById.set(restaurantId, copy.dishKeys.join(''));
      return writeValue(getCopyKey(restaurantId), copy);
    },

    /** Resolves to `{items, nextCursor, fetchedAt}` or `null`. */
    readReviews: (restaurantId) => readValue(getReviewsKey(restaurantId)),

    async revalidateReviews(restaurantId) {
      const key = getReviewsKey(restaurantId);
      const cachedPage = await readValue(key);
      const response = await fetchReviewPage(client, restaurantId, { etag: cachedPage?.etag });
      const page = response ? { ...response.data, etag: response.etag } : cachedPage;
      return writeValue(key, { ...page, fetchedAt: clock.now() });
    },

    /** Resolves to `[restaurantId, the joined keys of its dishes]` pairs. Reads each copy once. */
    async readDishKeys() {
      const entries = [];
      for (const id of await listRestaurantIds()) {
        const keys = dishKeysById.get(id) ?? (await readCopy(id))?.dishKeys.join('') ?? '';
        dishKeysById.set(id, keys);
        entries.push([id, keys]);
      }
      return entries;
    },

    pinRestaurants: (restaurantIds) => boundedCache.setPinnedKeys(restaurantIds.flatMap(listKeys)),
    removeRestaurant: (restaurantId) => removeKeys(listKeys(restaurantId)),
    removeAllRestaurants: async () => removeKeys(await boundedCache.getAllKeys()),
  };
}
