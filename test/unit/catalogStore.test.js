import { createTestRuntime, waitUntil } from '../support/testRuntime';

const CHANGES_ROUTE = 'GET /restaurants/changes';

const listNames = ({ catalogStore }) => catalogStore.getState().restaurants.map(({ name }) => name);
const syncCatalog = ({ catalogStore }) => catalogStore.getState().syncCatalog();
const addRestaurants = (database, count) =>
  Array.from({ length: count }, (_, index) => database.addRestaurant({ name: `Oshxona ${index}` }));

function recordListedCounts({ catalogStore }) {
  const listedCounts = new Set();
  catalogStore.subscribe(({ restaurants }) => listedCounts.add(restaurants.length));
  return listedCounts;
}

test('restaurants are ordered by average, then by review count, with unrated ones last', async () => {
  const { database, launch } = await createTestRuntime();
  database.addRestaurant({ name: 'Unrated' });
  database.addRestaurant({ name: 'Few reviews', ratingAvg: 4.2, ratingCount: 3 });
  database.addRestaurant({ name: 'Many reviews', ratingAvg: 4.2, ratingCount: 30 });
  database.addRestaurant({ name: 'Best', ratingAvg: 4.9, ratingCount: 1 });

  expect(listNames(await launch())).toEqual(['Best', 'Many reviews', 'Few reviews', 'Unrated']);
});

test('each of the first pages is listed before the next one is fetched', async () => {
  const { database, launch } = await createTestRuntime();
  const runtime = await launch();
  const listedCounts = recordListedCounts(runtime);
  addRestaurants(database, 450);

  await syncCatalog(runtime);

  expect([...listedCounts]).toEqual([0, 200, 400, 450]);
});

test('a long sync lists its restaurants in growing batches', async () => {
  const { database, launch } = await createTestRuntime();
  const runtime = await launch();
  const listedCounts = recordListedCounts(runtime);
  addRestaurants(database, 3000);

  await syncCatalog(runtime);

  expect([...listedCounts]).toEqual([0, 200, 400, 800, 1400, 2200, 3000]);
});

test('a sync that fails lists every page that it received', async () => {
  const { database, launch, server } = await createTestRuntime();
  const runtime = await launch();
  addRestaurants(database, 1000);
  server.requests.length = 0;
  runtime.catalogStore.subscribe(() => {
    if (server.findRequests(CHANGES_ROUTE).length === 3) server.failRequests(CHANGES_ROUTE);
  });

  await syncCatalog(runtime);

  expect(listNames(runtime)).toHaveLength(600);
});

test('restaurants, categories and cities survive a restart offline', async () => {
  const { database, launch, launchOffline } = await createTestRuntime();
  const { id } = database.addRestaurant();
  await launch();

  const { catalogStore } = await launchOffline();

  const { categories, cities } = database;
  expect(catalogStore.getState()).toMatchObject({ restaurants: [{ id }], categories, cities });
});

test('a launch with nothing changed makes one request, which returns no summary', async () => {
  const { database, launch, server } = await createTestRuntime();
  database.addRestaurant();
  await launch();
  server.requests.length = 0;

  await launch();

  expect(server.requests.map(({ response }) => response.body.items)).toEqual([[]]);
});

test('a changed restaurant rewrites only its own chunk, before the cursor', async () => {
  const { adapters, database, launch } = await createTestRuntime();
  const restaurants = addRestaurants(database, 600);
  const runtime = await launch();
  const setItem = jest.spyOn(adapters.keyValueStore, 'setItem');
  database.addReview(restaurants[300]);

  await syncCatalog(runtime);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['catalogChunk:1', 'catalog']);
});

test('a removed restaurant stays removed after a restart', async () => {
  const { database, launch, launchOffline } = await createTestRuntime();
  const [removedRestaurant] = addRestaurants(database, 2);
  const runtime = await launch();
  database.updateRestaurant(removedRestaurant, { status: 'hidden' });

  await syncCatalog(runtime);

  expect(listNames(await launchOffline())).toEqual(['Oshxona 1']);
});

test('a change whose chunk could not be written is fetched again after a restart', async () => {
  const { adapters, database, launch } = await createTestRuntime();
  const restaurant = database.addRestaurant();
  const runtime = await launch();
  const { setItem } = adapters.keyValueStore;
  adapters.keyValueStore.setItem = (key, text) =>
    key.startsWith('catalogChunk') ? Promise.reject(new Error('I/O error')) : setItem(key, text);
  database.updateRestaurant(restaurant, { name: 'Renamed' });
  await syncCatalog(runtime);

  expect(listNames(await launch())).toEqual(['Renamed']);
});

test.each(['catalog', 'catalogChunk:1'])('a corrupt %s value causes a full sync', async (key) => {
  const { adapters, database, launch } = await createTestRuntime();
  addRestaurants(database, 600);
  await launch();
  await adapters.keyValueStore.setItem(key, '{"version":1,"val');

  expect(listNames(await launch())).toHaveLength(600);
});

test('after the loss of one chunk, the others are still listed offline', async () => {
  const { adapters, database, launch, launchOffline } = await createTestRuntime();
  addRestaurants(database, 600);
  await launch();
  await adapters.keyValueStore.removeItem('catalogChunk:0');

  expect(listNames(await launchOffline())).toHaveLength(350);
});

test('after the server is restored from a backup, the catalog is replaced', async () => {
  const { database, launch, launchOffline } = await createTestRuntime();
  addRestaurants(database, 300);
  const runtime = await launch();
  Object.assign(database, { epoch: 2, restaurants: database.restaurants.slice(0, 1) });

  await syncCatalog(runtime);

  expect(listNames(runtime)).toEqual(['Oshxona 0']);
  expect(listNames(await launchOffline())).toEqual(['Oshxona 0']);
});

describe('clearing the catalog during a stalled sync', () => {
  async function startStalledSync() {
    const { database, launch, server } = await createTestRuntime();
    database.addRestaurant();
    const runtime = await launch();
    server.delayRequests(CHANGES_ROUTE);
    syncCatalog(runtime);
    await waitUntil(() => expect(server.findRequests(CHANGES_ROUTE)).toHaveLength(2));
    return runtime;
  }

  test('does not wait for the response', async () => {
    const runtime = await startStalledSync();

    await runtime.catalogStore.getState().clearCatalog();

    expect(listNames(runtime)).toEqual([]);
  });

  test('does not mark the app as offline', async () => {
    const runtime = await startStalledSync();

    await runtime.catalogStore.getState().clearCatalog();

    expect(runtime.connectionStore.getState().isOffline).toBe(false);
  });
});
