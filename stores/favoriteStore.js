import { createStore } from 'zustand';
import { createStoredValue } from '../services/storedValue';
import { coalesceCalls, combineCleanups } from '../utils/tasks';
import { subscribeToCompletedSync } from './catalogStore';

/** The diner's favourites. An id stays when its restaurant leaves the guide, in case it returns. */
export function createFavoriteStore({ durableStore, restaurantCache, toastStore }) {
  const storedIds = createStoredValue(durableStore, 'favorites');

  const store = createStore((set, get) => ({
    favoriteIds: new Set(),

    async load() {
      set({ favoriteIds: new Set(await storedIds.read()) });
    },

    async toggleFavorite(restaurantId) {
      const favoriteIds = new Set(get().favoriteIds);
      if (!favoriteIds.delete(restaurantId)) favoriteIds.add(restaurantId);
      set({ favoriteIds });
      await storedIds
        .write([...favoriteIds])
        .catch(() => toastStore.getState().showError({ code: 'storage_full' }));
    },
  }));

  store.subscribe(({ favoriteIds }) => restaurantCache.pinRestaurants([...favoriteIds]));
  return store;
}

/** Caches the menu of each favourite, and revalidates it once per launch. */
export function startFavoriteCaching({ catalogStore, favoriteStore, restaurantCache }) {
  const revalidatedIds = new Set();

  async function cacheMenus() {
    const cachedIds = new Set(await restaurantCache.listRestaurantIds());
    for (const id of favoriteStore.getState().favoriteIds) {
      const isCurrent = cachedIds.has(id) && revalidatedIds.has(id);
      if (!isCurrent && catalogStore.getState().restaurantsById.has(id)) {
        await restaurantCache.revalidateCopy(id, await restaurantCache.readCopy(id));
        revalidatedIds.add(id);
      }
    }
  }

  // After a failed request, the next completed sync continues with the remaining menus.
  const runCaching = coalesceCalls(() => cacheMenus().catch(() => {}));
  return combineCleanups([
    favoriteStore.subscribe(() => runCaching()),
    subscribeToCompletedSync(catalogStore, runCaching),
  ]);
}
