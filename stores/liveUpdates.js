import { CURATOR_KEY, MANAGER_KEY } from '../constants/queryKeys';
import { createEventSocket } from '../services/eventSocket';
import { combineCleanups } from '../utils/tasks';

const SUBSCRIPTION_MAX_IDS = 20;

/** Refetches open restaurants and the signed-in user's data when the server reports a change. */
export function startLiveUpdates(runtime) {
  const { adapters, connectionStore, queryClient, restaurantStore, serverUrl, sessionStore } =
    runtime;
  const { refreshRestaurant, refreshWatchedRestaurants } = restaurantStore.getState();

  const invalidateManagerQueries = () => queryClient.invalidateQueries({ queryKey: MANAGER_KEY });
  const invalidateCuratorQueries = () => queryClient.invalidateQueries({ queryKey: CURATOR_KEY });

  const handlersByType = {
    restaurantChanged: ({ restaurantId }) => refreshRestaurant(restaurantId),
    managedRestaurantChanged: invalidateManagerQueries,
    curatorQueueChanged: invalidateCuratorQueries,
    resync() {
      refreshWatchedRestaurants();
      invalidateManagerQueries();
      invalidateCuratorQueries();
    },
  };
  const { closeSocket, setSubscription } = createEventSocket({
    adapters,
    serverUrl,
    onEvent: (event) => handlersByType[event.type]?.(event),
  });

  function updateSubscription() {
    if (!connectionStore.getState().isForeground) {
      closeSocket();
      return;
    }
    const { token, isExpired } = sessionStore.getState();
    const watchedIds = new Set(restaurantStore.getState().watchedIds);
    setSubscription({
      restaurantIds: [...watchedIds].slice(-SUBSCRIPTION_MAX_IDS),
      ...(token && !isExpired && { token }),
    });
  }

  const subscribeToFields = (store, ...fieldNames) =>
    store.subscribe((state, previousState) => {
      if (fieldNames.some((name) => state[name] !== previousState[name])) updateSubscription();
    });

  updateSubscription();
  return combineCleanups([
    subscribeToFields(connectionStore, 'isForeground', 'reconnectCount'),
    subscribeToFields(restaurantStore, 'watchedIds'),
    subscribeToFields(sessionStore, 'token', 'isExpired'),
    closeSocket,
  ]);
}
