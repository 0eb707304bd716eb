import { createStore } from 'zustand';
import { fetchCatalogChanges, fetchReferenceData } from '../services/api/catalog';
import { createCatalogStorage } from '../services/catalogStorage';
import { indexRestaurants } from '../utils/catalog';
import { coalesceCalls, createTaskQueue } from '../utils/tasks';
import { subscribeToReconnect } from './connectionStore';

/**
 * Building the index sorts the whole catalog, so doing it for every page would be quadratic. Until
 * the last page, it waits for changes to exceed this fraction of the listed restaurants.
 */
const REINDEX_RATIO = 0.5;

const EMPTY_CATALOG = {
  /** @type {import('../services/api/schema').components['schemas']['RestaurantSummary'][]} Best rated first. */
  restaurants: [],
  restaurantsById: new Map(),
  categories: [],
  cities: [],
  lastSyncAt: null,
  /** Whether the latest page was the last one of the feed. */
  isComplete: false,
  error: null,
};

/** Every restaurant's summary, kept current through the server's feed of changes. */
export function createCatalogStore({ adapters, client, durableStore }) {
  const storage = createCatalogStorage(durableStore);
  const enqueue = createTaskQueue();
  let syncController = null;
  let cursor = null;
  let isReferenceDataCurrent = false;
  /** Summaries that the cursor does not cover. They stay listed until a sync completes. */
  let unconfirmedSummaries = [];
  let unindexedChangeCount = 0;

  const store = createStore((set, get) => ({
    ...EMPTY_CATALOG,
    isSyncing: false,
    completedSyncCount: 0,

    async load() {
      const manifest = await storage.readCatalog();
      if (!manifest) return;
      const { cursor: storedCursor, ...state } = manifest;
      set({ ...state, ...buildIndex() });
      cursor = storedCursor;
    },

    /** Resolves to the error that ended the sync, which is also kept in `error`, or to `null`. */
    syncCatalog: () => requestSync(),

    /** Lists a saved city's restaurants while the catalog is incomplete. */
    addSavedSummaries({ summaries, categories, cities, savedAt }) {
      if (get().isComplete) return;
      unconfirmedSummaries = [...summaries, ...unconfirmedSummaries];
      if (get().lastSyncAt === null) set({ categories, cities, lastSyncAt: savedAt });
      set(buildIndex());
    },

    abortSync: () => syncController?.abort(),

    clearCatalog() {
      get().abortSync();
      return enqueue(() => {
        cursor = null;
        isReferenceDataCurrent = false;
        unconfirmedSummaries = [];
        storage.resetCatalog();
        set(EMPTY_CATALOG);
        return storage.removeObsoleteData();
      });
    },
  }));

  const requestSync = coalesceCalls(() => enqueue(runSync));

  function buildIndex() {
    unindexedChangeCount = 0;
    return indexRestaurants(unconfirmedSummaries.concat(storage.listSummaries()));
  }

  async function runSync() {
    syncController = new AbortController();
    const { signal } = syncController;
    store.setState({ isSyncing: true });
    try {
      do {
        await applyPage(await fetchNextPage(signal));
      } while (!store.getState().isComplete);
      store.setState((state) => ({ completedSyncCount: state.completedSyncCount + 1 }));
      return null;
    } catch (error) {
      if (!signal.aborted) store.setState({ error });
      return error;
    } finally {
      store.setState({ isSyncing: false, ...(unindexedChangeCount > 0 && buildIndex()) });
    }
  }

  /** Categories and cities change only with a server release, so one fetch per launch suffices. */
  async function updateReferenceData(signal) {
    if (isReferenceDataCurrent) return;
    store.setState(await fetchReferenceData(client, signal));
    isReferenceDataCurrent = true;
  }

  async function fetchNextPage(signal) {
    try {
      const [page] = await Promise.all([
        fetchCatalogChanges(client, cursor, signal),
        cursor === null && updateReferenceData(signal),
      ]);
      if (page.items.length > 0) await updateReferenceData(signal);
      return page;
    } catch (error) {
      if (error.code !== 'cursor_expired' || cursor === null) throw error;
      cursor = null;
      return fetchNextPage(signal);
    }
  }

  async function applyPage(page) {
    if (cursor === null) {
      unconfirmedSummaries = store.getState().restaurants;
      storage.resetCatalog();
    }
    const progress = { lastSyncAt: adapters.clock.now(), isComplete: !page.hasMore };
    storage.applyChanges(page);
    cursor = page.cursor;
    unindexedChangeCount += page.items.length + page.removedIds.length;
    if (progress.isComplete) {
      unindexedChangeCount += unconfirmedSummaries.length;
      unconfirmedSummaries = [];
    }
    const threshold = page.hasMore ? REINDEX_RATIO * store.getState().restaurants.length : 0;
    const mustReindex = unindexedChangeCount > threshold;
    store.setState({ ...progress, ...(mustReindex && buildIndex()), error: null });

    // After a failed write the stored cursor is still valid, and the next write catches up.
    const { categories, cities } = store.getState();
    await storage.writeCatalog({ ...progress, cursor, categories, cities }).catch(() => {});
  }

  return store;
}

/** Calls `listener` whenever the catalog has caught up with the server. */
export function subscribeToCompletedSync(catalogStore, listener) {
  return catalogStore.subscribe((state, previousState) => {
    if (state.completedSyncCount !== previousState.completedSyncCount) listener();
  });
}

export function startCatalogSync({ catalogStore, connectionStore }) {
  const { syncCatalog, abortSync } = catalogStore.getState();
  const unsubscribe = subscribeToReconnect(connectionStore, syncCatalog);
  syncCatalog();
  return () => {
    unsubscribe();
    abortSync();
  };
}
