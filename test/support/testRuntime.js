// The stores and the fake server without React Native, for tests of the data layer.
import { startFakeServer } from '../../dev/fakeServer';
import { createRuntime, loadStores, startBackgroundTasks } from '../../stores/runtime';
import { createFakeClock } from '../fakes/clock';
import { createEventSource } from '../fakes/eventSource';
import { createFakeFileStore } from '../fakes/fileStore';
import { createFakeKeyValueStore } from '../fakes/keyValueStore';
import { createWebSocket } from '../fakes/webSocket';

const WAIT_TIMEOUT_MS = 10_000;

const cleanups = [];

afterEach(() => Promise.all(cleanups.splice(0).map((runCleanup) => runCleanup())));

/** Repeats `assertion` after each turn of the event loop until it stops throwing. */
export async function waitUntil(assertion) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    try {
      return await assertion();
    } catch {
      await new Promise(setImmediate);
    }
  }
  return assertion();
}

/** `launch` resolves to a runtime after its first sync attempt. Calling it again is a restart. */
export async function createTestRuntime() {
  const foregroundEvents = createEventSource();
  const connectEvents = createEventSource();
  const adapters = {
    appLinks: { getInitialUrl: async () => null, subscribeToUrl: createEventSource().subscribe },
    appState: { subscribeToForeground: foregroundEvents.subscribe },
    clock: createFakeClock(),
    createWebSocket,
    fileStore: createFakeFileStore(),
    getLocales: () => [],
    keyValueStore: createFakeKeyValueStore(),
    network: { subscribeToConnect: connectEvents.subscribe },
    tokenStore: createFakeKeyValueStore(),
  };
  const server = await startFakeServer(adapters.clock);
  let stopTasks = null;
  cleanups.push(() => {
    stopTasks?.();
    return server.close();
  });

  async function launch() {
    stopTasks?.();
    const runtime = createRuntime({ adapters, serverUrl: server.url });
    runtime.client.defaults.proxy = false;
    await loadStores(runtime);
    stopTasks = startBackgroundTasks(runtime);
    await runtime.catalogStore.getState().syncCatalog();
    return runtime;
  }

  function launchOffline() {
    server.dropRequests();
    return launch();
  }

  return {
    adapters,
    server,
    database: server.database,
    launch,
    launchOffline,
    emitForeground: foregroundEvents.emit,
    emitConnect: connectEvents.emit,
  };
}
