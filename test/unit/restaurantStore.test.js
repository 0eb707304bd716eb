import { buildMenu, getFirstItem } from '../support/menus';
import { createTestRuntime, waitUntil } from '../support/testRuntime';

const loadRestaurant = ({ restaurantStore }, id) => restaurantStore.getState().loadRestaurant(id);

async function launchWithRestaurant() {
  const harness = await createTestRuntime();
  const restaurant = harness.database.addRestaurant({ menu: buildMenu({ name: 'Norin' }) });
  const runtime = await harness.launch();
  return {
    ...harness,
    ...runtime.restaurantStore.getState(),
    runtime,
    restaurant,
    id: restaurant.id,
    getEntry: () => runtime.restaurantStore.getState().entries[restaurant.id],
  };
}

test('a scan and the screen that it opens share one request', async () => {
  const { id, runtime, server, watchRestaurant } = await launchWithRestaurant();
  const sendRequest = jest.spyOn(runtime.client, 'get');

  await loadRestaurant(runtime, id);
  watchRestaurant(id);
  await waitUntil(() => expect(server.listSubscriptions()).toHaveLength(1));

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('a cached menu loads while the server is stalled', async () => {
  const { id, launch, runtime, server } = await launchWithRestaurant();
  await loadRestaurant(runtime, id);
  server.delayRequests(`GET /restaurants/${id}`);

  const restaurant = await loadRestaurant(await launch(), id);

  expect(getFirstItem(restaurant).name).toBe('Norin');
});

test('an uncached restaurant rejects offline', async () => {
  const { id, launchOffline } = await launchWithRestaurant();

  await expect(loadRestaurant(await launchOffline(), id)).rejects.toMatchObject({
    code: 'offline',
  });
});

test('revalidating an unchanged menu keeps the cached object', async () => {
  const { getEntry, id, refreshRestaurant, runtime } = await launchWithRestaurant();
  const cachedRestaurant = await loadRestaurant(runtime, id);

  await refreshRestaurant(id);

  expect(getEntry().copy.restaurant).toBe(cachedRestaurant);
});

test('revalidating an unchanged menu updates its fetch time', async () => {
  const { adapters, getEntry, id, refreshRestaurant, runtime } = await launchWithRestaurant();
  await loadRestaurant(runtime, id);
  adapters.clock.advanceBy(5000);

  await refreshRestaurant(id);

  expect(getEntry().copy.fetchedAt).toBe(adapters.clock.now());
});

test('an open restaurant is refetched when the phone joins a network', async () => {
  const { emitConnect, getEntry, id, restaurant, runtime, watchRestaurant } =
    await launchWithRestaurant();
  await loadRestaurant(runtime, id);
  watchRestaurant(id);
  restaurant.menu = buildMenu({ name: 'Hasip' });

  emitConnect();

  await waitUntil(() => expect(getFirstItem(getEntry().copy.restaurant).name).toBe('Hasip'));
});

test('a 404 removes the restaurant from the screen, the cache and the list', async () => {
  const { database, getEntry, id, refreshRestaurant, restaurant, runtime } =
    await launchWithRestaurant();
  await loadRestaurant(runtime, id);
  database.updateRestaurant(restaurant, { status: 'hidden' });

  await refreshRestaurant(id);

  expect(getEntry()).toMatchObject({ copy: null, error: { code: 'not_found' } });
  expect(await runtime.restaurantCache.readCopy(id)).toBeNull();
  await waitUntil(() => expect(runtime.catalogStore.getState().restaurants).toEqual([]));
});

test('a sync removes the cached menu of a restaurant that left the guide', async () => {
  const { database, id, launch, restaurant, runtime } = await launchWithRestaurant();
  await loadRestaurant(runtime, id);
  database.updateRestaurant(restaurant, { status: 'hidden' });

  const { restaurantCache } = await launch();

  await waitUntil(async () => expect(await restaurantCache.readCopy(id)).toBeNull());
});

test('a corrupt cached menu is fetched again', async () => {
  const { adapters, id, runtime } = await launchWithRestaurant();
  await adapters.keyValueStore.setItem(`cache:restaurant:${id}`, '{"version":1,"val');

  expect(await loadRestaurant(runtime, id)).toMatchObject({ id });
});

test('a menu loads when the store has no space for it', async () => {
  const { adapters, id, runtime } = await launchWithRestaurant();
  adapters.keyValueStore.maxBytes = 0;

  expect(await loadRestaurant(runtime, id)).toMatchObject({ id });
});

describe('a favourite', () => {
  async function launchWithFavorite() {
    const harness = await launchWithRestaurant();
    const { id, runtime } = harness;
    await runtime.favoriteStore.getState().toggleFavorite(id);
    await waitUntil(async () =>
      expect(await runtime.restaurantCache.listRestaurantIds()).toEqual([id]),
    );
    return harness;
  }

  test('has its menu offline without ever being opened', async () => {
    const { id, launchOffline } = await launchWithFavorite();

    expect(await loadRestaurant(await launchOffline(), id)).toMatchObject({ id });
  });

  test('is not evicted for another menu', async () => {
    const { adapters, database, id, runtime } = await launchWithFavorite();
    const otherRestaurant = database.addRestaurant();
    await runtime.catalogStore.getState().syncCatalog();
    adapters.keyValueStore.maxBytes = adapters.keyValueStore.countUsedBytes();

    await loadRestaurant(runtime, otherRestaurant.id);

    expect(await runtime.restaurantCache.listRestaurantIds()).toEqual([id]);
  });

  test('keeps its id after it has left the guide', async () => {
    const { database, id, launch, restaurant } = await launchWithFavorite();
    database.updateRestaurant(restaurant, { status: 'hidden' });

    const { favoriteStore } = await launch();

    expect([...favoriteStore.getState().favoriteIds]).toEqual([id]);
  });
});

test("10,000 restaurants and 100 menus of 150 items fit Android's limits", async () => {
  const { database, launch, launchOffline } = await createTestRuntime();
  const item = { name: 'Шашлык из баранины', description: 'Маринуем сутки в зире. '.repeat(8) };
  const menu = buildMenu(...Array(150).fill(item));
  const ids = Array.from({ length: 10_000 }, () => database.addRestaurant({ menu }).id);
  const openedIds = ids.slice(0, 100);
  const onlineRuntime = await launch();
  for (const id of openedIds) await loadRestaurant(onlineRuntime, id);

  const runtime = await launchOffline();

  const restaurants = await Promise.all(openedIds.map((id) => loadRestaurant(runtime, id)));
  expect(restaurants.map(({ id }) => id)).toEqual(openedIds);
  expect(runtime.catalogStore.getState().restaurantsById.size).toBe(10_000);
});
