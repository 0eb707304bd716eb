// The runtime holds everything with state: the HTTP client, the query cache and the stores. App
// creates one, and no module keeps state of its own, so mounting App again equals a restart.
import { createHttpClient } from '../config/httpClient';
import { createQueryClient } from '../config/queryClient';
import { createBoundedCache, createDurableStore } from '../services/boundedCache';
import { createRestaurantCache } from '../services/restaurantCache';
import { createAppLinkStore, startAppLinkListener } from './appLinkStore';
import { createCatalogStore, startCatalogSync } from './catalogStore';
import { createClockStore, startMinuteTicks } from './clockStore';
import { createConfirmationStore } from './confirmationStore';
import { createConnectionStore, startConnectionMonitor } from './connectionStore';
import { createFavoriteStore, startFavoriteCaching } from './favoriteStore';
import { startLiveUpdates } from './liveUpdates';
import { createLocationStore } from './locationStore';
import { createRestaurantStore, startRestaurantSync } from './restaurantStore';
import { createReviewQueueStore } from './reviewQueueStore';
import { createReviewSenderStore, startReviewSender } from './reviewSenderStore';
import { createSavedCityStore, startSavedCitySync } from './savedCityStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createTableStore } from './tableStore';
import { createToastStore } from './toastStore';

/** Each factory receives the runtime with the entries above its own. */
const STORE_FACTORIES = {
  toastStore: createToastStore,
  confirmationStore: createConfirmationStore,
  appLinkStore: createAppLinkStore,
  clockStore: createClockStore,
  connectionStore: createConnectionStore,
  locationStore: createLocationStore,
  settingsStore: createSettingsStore,
  sessionStore: createSessionStore,
  catalogStore: createCatalogStore,
  savedCityStore: createSavedCityStore,
  restaurantStore: createRestaurantStore,
  favoriteStore: createFavoriteStore,
  tableStore: createTableStore,
  reviewQueueStore: createReviewQueueStore,
  reviewSenderStore: createReviewSenderStore,
};

/** Each task receives the loaded runtime and returns a function that stops it. */
const BACKGROUND_TASKS = [
  startMinuteTicks,
  startAppLinkListener,
  startConnectionMonitor,
  startCatalogSync,
  startSavedCitySync,
  startLiveUpdates,
  startRestaurantSync,
  startFavoriteCaching,
  startReviewSender,
];

export function createRuntime({ adapters, serverUrl }) {
  const client = createHttpClient(serverUrl);
  const boundedCache = createBoundedCache(adapters.keyValueStore);
  const runtime = {
    adapters,
    serverUrl,
    client,
    queryClient: createQueryClient(),
    durableStore: createDurableStore(adapters.keyValueStore, boundedCache),
    restaurantCache: createRestaurantCache({ boundedCache, client, clock: adapters.clock }),
  };
  for (const [name, createStore] of Object.entries(STORE_FACTORIES)) {
    runtime[name] = createStore(runtime);
  }
  return runtime;
}

/** Runs every store's `load` action. A store whose data cannot be read keeps its defaults. */
export async function loadStores(runtime) {
  const stores = Object.keys(STORE_FACTORIES).map((name) => runtime[name]);
  await Promise.allSettled(stores.map((store) => store.getState().load?.()));
}

export function startBackgroundTasks(runtime) {
  const stopFunctions = BACKGROUND_TASKS.map((startTask) => startTask(runtime));
  return () => {
    stopFunctions.forEach((stopTask) => stopTask());
    runtime.queryClient.clear();
  };
}
