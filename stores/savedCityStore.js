import { createStore } from 'zustand';
import { ApiError } from '../config/httpClient';
import { downloadCity } from '../services/cityDownload';
import { createSavedCityFiles } from '../services/savedCityFiles';
import { createStoredValue } from '../services/storedValue';
import { createTaskQueue } from '../utils/tasks';
import { subscribeToCompletedSync } from './catalogStore';

/**
 * @typedef {object} SavedCity
 * @property {string} cityId
 * @property {number} generation The directory of its last complete download.
 * @property {boolean} hasPhotos
 * @property {number} savedAt
 * @property {number} byteCount
 * @property {string[]} restaurantIds
 * @property {string[]} unlistedIds Those of `restaurantIds` that have left the guide.
 */

const omitCity = (cities, cityId) => cities.filter((city) => city.cityId !== cityId);

export function createSavedCityStore({ adapters, catalogStore, client, durableStore }) {
  const storedCities = createStoredValue(durableStore, 'savedCities');
  const files = createSavedCityFiles(adapters.fileStore);
  const controllersByCityId = new Map();
  const enqueue = createTaskQueue();

  const store = createStore((set, get) => ({
    /** @type {SavedCity[]} */
    savedCities: [],
    /** By city id: `{fraction}` during a download, `{error, hasPhotos}` after a failed one. */
    downloads: {},

    async load() {
      set({ savedCities: (await storedCities.read()) ?? [] });
      await deleteUnsavedFiles();
    },

    /** Downloads or updates a city. A failure keeps the earlier copy and the photos so far. */
    async saveCity(cityId, { hasPhotos }) {
      if (controllersByCityId.has(cityId)) return;
      const controller = new AbortController();
      controllersByCityId.set(cityId, controller);
      setDownload(cityId, { fraction: 0 });
      try {
        await replaceCity(cityId, hasPhotos, controller.signal);
        setDownload(cityId, undefined);
        catalogStore.getState().syncCatalog();
      } catch (cause) {
        const error = cause instanceof ApiError ? cause : { code: 'storage_full' };
        setDownload(cityId, controller.signal.aborted ? undefined : { error, hasPhotos });
      } finally {
        // Ends the photo requests that ran beside a failed one.
        controller.abort();
        controllersByCityId.delete(cityId);
      }
    },

    cancelDownload: (cityId) => controllersByCityId.get(cityId)?.abort(),

    async deleteCity(cityId) {
      await updateCities((cities) => omitCity(cities, cityId));
      setDownload(cityId, undefined);
      await deleteUnsavedFiles();
    },

    /** Resolves to a copy from each saved city that holds the restaurant; it may have moved. */
    readCopies(restaurantId) {
      const cities = get().savedCities.filter(
        (city) =>
          city.restaurantIds.includes(restaurantId) && !city.unlistedIds.includes(restaurantId),
      );
      return Promise.all(cities.map((city) => files.getFile(city, restaurantId).read()));
    },

    /** Resolves to `[restaurantId, the joined keys of its dishes]` pairs. */
    async readDishKeys() {
      const readCityKeys = (city) => files.getFile(city, 'dishKeys').read();
      const keysByCity = await Promise.all(get().savedCities.map(readCityKeys));
      return keysByCity.flatMap((keysById) => Object.entries(keysById ?? {}));
    },

    /** Lets the list and the map show saved cities after the catalog was cleared or lost. */
    async fillIncompleteCatalog() {
      if (catalogStore.getState().isComplete) return;
      for (const city of get().savedCities) {
        const catalog = await files.getFile(city, 'catalog').read();
        if (!catalog) continue;
        const summaries = catalog.summaries.filter(({ id }) => !city.unlistedIds.includes(id));
        catalogStore.getState().addSavedSummaries({ ...catalog, summaries, savedAt: city.savedAt });
      }
    },

    /** Records which saved restaurants a complete catalog does not list. */
    async updateUnlistedIds() {
      const { restaurantsById } = catalogStore.getState();
      const listUnlistedIds = (city) => city.restaurantIds.filter((id) => !restaurantsById.has(id));
      const isCurrent = (city) => listUnlistedIds(city).join() === city.unlistedIds.join();
      if (get().savedCities.every(isCurrent)) return;
      const updateCity = (city) => ({ ...city, unlistedIds: listUnlistedIds(city) });
      // A failed write is repeated after the next sync.
      await updateCities((cities) => cities.map(updateCity)).catch(() => {});
    },
  }));

  function setDownload(cityId, download) {
    store.setState(({ downloads }) => ({ downloads: { ...downloads, [cityId]: download } }));
  }

  function updateCities(getNewCities) {
    return enqueue(async () => {
      const savedCities = getNewCities(store.getState().savedCities);
      await storedCities.write(savedCities);
      store.setState({ savedCities });
    });
  }

  function deleteUnsavedFiles() {
    const savedIds = store.getState().savedCities.map((city) => city.cityId);
    return files.pruneCities([...savedIds, ...controllersByCityId.keys()]);
  }

  async function replaceCity(cityId, hasPhotos, signal) {
    const { clock } = adapters;
    const previousCity = store.getState().savedCities.find((city) => city.cityId === cityId);
    const previousGeneration = previousCity?.generation ?? 0;
    const city = { cityId, generation: previousGeneration + 1, hasPhotos };

    await files.pruneGenerations(cityId, previousGeneration);
    const { photoIds, ...contents } = await downloadCity({ client, clock, files }, city, {
      signal,
      onProgress: (fraction) => setDownload(cityId, { fraction }),
    });
    if (signal.aborted) return;

    const savedCity = { ...city, ...contents, savedAt: clock.now(), unlistedIds: [] };
    await updateCities((cities) => [...omitCity(cities, cityId), savedCity]);
    await files.pruneGenerations(cityId, city.generation);
    await files.prunePhotos(cityId, photoIds);
  }

  return store;
}

export function startSavedCitySync({ catalogStore, savedCityStore }) {
  const { fillIncompleteCatalog, updateUnlistedIds } = savedCityStore.getState();
  fillIncompleteCatalog();
  return subscribeToCompletedSync(catalogStore, updateUnlistedIds);
}
