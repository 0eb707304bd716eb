import { createStore } from 'zustand';

const PROBE_DELAY_MS = 15_000;

export function createConnectionStore({ client }) {
  const store = createStore(() => ({
    /** Whether the latest request failed to reach the server. */
    isOffline: false,
    isForeground: true,
    /** Rises when failed requests are worth repeating. See `subscribeToReconnect`. */
    reconnectCount: 0,
  }));

  client.interceptors.response.use(
    (response) => {
      store.setState({ isOffline: false });
      return response;
    },
    (error) => {
      if (error.name === 'ApiError') store.setState({ isOffline: error.code === 'offline' });
      throw error;
    },
  );
  return store;
}

/**
 * Calls `listener` when the phone joins a network, the app returns to the foreground, or the
 * server answers again after a failure. Returns a function that unsubscribes.
 */
export function subscribeToReconnect(connectionStore, listener) {
  return connectionStore.subscribe((state, previousState) => {
    if (state.reconnectCount !== previousState.reconnectCount) listener();
  });
}

export function startConnectionMonitor({ adapters, client, connectionStore, queryClient }) {
  let cancelProbe = null;
  let isStopped = false;

  function reportReconnect() {
    connectionStore.setState((state) => ({ reconnectCount: state.reconnectCount + 1 }));
    queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }

  // A weak signal or a server outage ends without any event from the phone.
  function scheduleProbe({ isOffline, isForeground }) {
    if (isStopped || cancelProbe || !isOffline || !isForeground) return;
    cancelProbe = adapters.clock.schedule(async () => {
      const response = await client.get('/health').catch(() => null);
      cancelProbe = null;
      if (response) reportReconnect();
      else scheduleProbe(connectionStore.getState());
    }, PROBE_DELAY_MS);
  }

  const unsubscribers = [
    connectionStore.subscribe(scheduleProbe),
    adapters.network.subscribeToConnect(reportReconnect),
    adapters.appState.subscribeToForeground((isForeground) => {
      if (isForeground === connectionStore.getState().isForeground) return;
      connectionStore.setState({ isForeground });
      if (isForeground) reportReconnect();
    }),
  ];

  return () => {
    isStopped = true;
    cancelProbe?.();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
