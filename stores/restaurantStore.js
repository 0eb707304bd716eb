import { createStore } from 'zustand';
import { ApiError } from '../config/httpClient';
import { pickNewestCopy } from '../utils/restaurantCopies';
import { coalesceCalls, combineCleanups } from '../utils/tasks';
import { subscribeToCompletedSync } from './catalogStore';
import { subscribeToReconnect } from './connectionStore';

export const REVIEWS_QUERY_SCOPE = 'reviews';

/** The restaurants opened since launch. A stored copy shows at once and is then revalidated. */
export function createRestaurantStore({
  catalogStore,
  queryClient,
  restaurantCache,
  savedCityStore,
}) {
  /** The restaurant that `loadRestaurant` has just fetched, so its screen needs no request. */
  let prefetchedId = null;

  const store = createStore((set, get) => ({
    /** `{copy, error}` by restaurant id. */
    entries: {},
    /** The ids on screen, once for each mounted `useRestaurant`. */
    watchedIds: [],

    readStoredCopy,

    /** Resolves to a stored detail, or fetches one. Rejects with an `ApiError`. */
    async loadRestaurant(restaurantId) {
      if (!(await showStoredCopy(restaurantId))) {
        const error = await revalidateEntry(restaurantId);
        if (error) throw error;
        prefetchedId = restaurantId;
      }
      return getCopy(restaurantId).restaurant;
    },

    /** Refetches the detail, the reviews and the summary. A failure becomes the entry's `error`. */
    async refreshRestaurant(restaurantId) {
      catalogStore.getState().syncCatalog();
      await Promise.all([
        revalidateEntry(restaurantId),
        queryClient.invalidateQueries({
          queryKey: [REVIEWS_QUERY_SCOPE, restaurantId],
          refetchType: 'all',
        }),
      ]);
    },

    refreshWatchedRestaurants() {
      new Set(get().watchedIds).forEach((id) => get().refreshRestaurant(id));
    },

    /** Keeps a restaurant current until the returned function is called. */
    watchRestaurant(restaurantId) {
      if (restaurantId !== prefetchedId && !get().watchedIds.includes(restaurantId)) {
        updateEntry(restaurantId, { error: null });
        showStoredCopy(restaurantId).then(() => revalidateEntry(restaurantId));
      }
      prefetchedId = null;
      set({ watchedIds: [...get().watchedIds, restaurantId] });
      return () => {
        const { watchedIds } = get();
        const removedIndex = watchedIds.lastIndexOf(restaurantId);
        set({ watchedIds: watchedIds.filter((_, index) => index !== removedIndex) });
      };
    },

    /** Removes the restaurants that a complete catalog does not list. */
    async removeUnlistedRestaurants() {
      const { restaurantsById } = catalogStore.getState();
      const openedIds = Object.keys(get().entries).filter(getCopy);
      const storedIds = new Set([...openedIds, ...(await restaurantCache.listRestaurantIds())]);
      await Promise.all([...storedIds].filter((id) => !restaurantsById.has(id)).map(removeEntry));
    },

    async clearRestaurants() {
      await restaurantCache.removeAllRestaurants();
      const { entries, watchedIds } = get();
      set({ entries: Object.fromEntries(watchedIds.map((id) => [id, entries[id]])) });
      queryClient.removeQueries({ queryKey: [REVIEWS_QUERY_SCOPE] });
    },
  }));

  const getCopy = (restaurantId) => store.getState().entries[restaurantId]?.copy;

  function updateEntry(restaurantId, changes) {
    store.setState(({ entries }) => ({
      entries: { ...entries, [restaurantId]: { ...entries[restaurantId], ...changes } },
    }));
  }

  async function removeEntry(restaurantId) {
    const error = new ApiError({
      code: 'not_found',
      detail: `Restaurant ${restaurantId} is unlisted`,
    });
    updateEntry(restaurantId, { copy: null, error });
    // A failed removal is repeated after the next sync.
    await restaurantCache.removeRestaurant(restaurantId).catch(() => {});
  }

  async function readStoredCopy(restaurantId) {
    const cachedCopy = await restaurantCache.readCopy(restaurantId);
    const savedCopies = await savedCityStore.getState().readCopies(restaurantId);
    return pickNewestCopy([cachedCopy, ...savedCopies]);
  }

  async function showStoredCopy(restaurantId) {
    const storedCopy = await readStoredCopy(restaurantId);
    const copy = pickNewestCopy([getCopy(restaurantId), storedCopy]);
    updateEntry(restaurantId, { copy });
    return copy;
  }

  /** Resolves to the request's error, or to `null`. */
  const revalidateEntry = coalesceCalls(async (restaurantId) => {
    const { restaurantsById, syncCatalog } = catalogStore.getState();
    const summary = restaurantsById.get(restaurantId);
    try {
      const copy = await restaurantCache.revalidateCopy(restaurantId, getCopy(restaurantId));
      updateEntry(restaurantId, { copy, error: null });
      if (summary?.ratingCount !== copy.restaurant.ratingCount) syncCatalog();
      return null;
    } catch (error) {
      updateEntry(restaurantId, { error });
      if (error.code === 'not_found') {
        await removeEntry(restaurantId);
        syncCatalog();
      }
      return error;
    }
  });

  return store;
}

export function startRestaurantSync({ catalogStore, connectionStore, restaurantStore }) {
  const { refreshWatchedRestaurants, removeUnlistedRestaurants } = restaurantStore.getState();
  return combineCleanups([
    subscribeToReconnect(connectionStore, refreshWatchedRestaurants),
    subscribeToCompletedSync(catalogStore, removeUnlistedRestaurants),
  ]);
}
