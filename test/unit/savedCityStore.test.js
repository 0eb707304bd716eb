import { randomUUID } from 'node:crypto';
import { searchStoredMenus } from '../../stores/storedDishSearch';
import { buildMenu, getFirstItem } from '../support/menus';
import { createTestRuntime, waitUntil } from '../support/testRuntime';

const CITY_ROUTE = 'GET /cities/khiva/restaurants';

const getPhotoRoute = (photoId) => `GET /photos/${photoId}/small.jpg`;
const saveKhiva = ({ savedCityStore }, hasPhotos = true) =>
  savedCityStore.getState().saveCity('khiva', { hasPhotos });
const getDownload = ({ savedCityStore }) => savedCityStore.getState().downloads.khiva;

async function launchWithSavedCity() {
  const harness = await createTestRuntime();
  const restaurant = harness.database.addRestaurant({
    cityId: 'khiva',
    photos: [randomUUID()],
    menu: buildMenu({ name: 'Shivit oshi', photo: randomUUID() }),
  });
  const runtime = await harness.launch();
  await saveKhiva(runtime);

  return {
    ...harness,
    restaurant,
    runtime,
    listPaths: () => [...harness.adapters.fileStore.files.keys()],

    /** Returns the new dish's photo id. */
    replaceDish(name) {
      const photo = randomUUID();
      Object.assign(restaurant, {
        menu: buildMenu({ name, photo }),
        updatedAt: '2027-01-02T07:00:00Z',
      });
      return photo;
    },

    async readDishNameOffline() {
      const { restaurantStore } = await harness.launchOffline();
      return getFirstItem(await restaurantStore.getState().loadRestaurant(restaurant.id)).name;
    },
  };
}

test('a saved menu that was never opened loads offline after a restart', async () => {
  const { readDishNameOffline } = await launchWithSavedCity();

  expect(await readDishNameOffline()).toBe('Shivit oshi');
});

test('a city is fetched in pages', async () => {
  const { database, launch, server } = await createTestRuntime();
  Array.from({ length: 120 }, () => database.addRestaurant({ cityId: 'khiva' }));
  const runtime = await launch();

  await saveKhiva(runtime);

  expect(server.findRequests(CITY_ROUTE)).toHaveLength(3);
  expect(runtime.savedCityStore.getState().savedCities[0].restaurantIds).toHaveLength(120);
});

test('an updated city takes precedence over an older cached menu', async () => {
  const { readDishNameOffline, replaceDish, restaurant, runtime } = await launchWithSavedCity();
  await runtime.restaurantStore.getState().refreshRestaurant(restaurant.id);
  replaceDish('Tuxum barak');

  await saveKhiva(runtime);

  expect(await readDishNameOffline()).toBe('Tuxum barak');
});

test('a newer cached menu takes precedence over the saved one', async () => {
  const { readDishNameOffline, replaceDish, restaurant, runtime } = await launchWithSavedCity();
  replaceDish('Tuxum barak');

  await runtime.restaurantStore.getState().refreshRestaurant(restaurant.id);

  expect(await readDishNameOffline()).toBe('Tuxum barak');
});

test('an interrupted update keeps the earlier copy', async () => {
  const { readDishNameOffline, replaceDish, runtime, server } = await launchWithSavedCity();
  server.dropRequests(getPhotoRoute(replaceDish('Tuxum barak')));

  await saveKhiva(runtime);

  expect(getDownload(runtime).error.code).toBe('offline');
  expect(await readDishNameOffline()).toBe('Shivit oshi');
});

test('an update does not fetch a saved photo again', async () => {
  const { restaurant, runtime, server } = await launchWithSavedCity();

  await saveKhiva(runtime);

  expect(server.findRequests(getPhotoRoute(restaurant.coverPhoto))).toHaveLength(1);
});

test('an update leaves no file of the earlier copy', async () => {
  const { listPaths, replaceDish, runtime } = await launchWithSavedCity();
  const fileCount = listPaths().length;
  replaceDish('Tuxum barak');

  await saveKhiva(runtime);

  expect(listPaths()).toHaveLength(fileCount);
});

test('an update without photos deletes the saved ones', async () => {
  const { listPaths, runtime } = await launchWithSavedCity();

  await saveKhiva(runtime, false);

  expect(listPaths().filter((path) => path.endsWith('.jpg'))).toEqual([]);
});

test('a photo that was deleted during the download is skipped', async () => {
  const { readDishNameOffline, replaceDish, runtime, server } = await launchWithSavedCity();
  server.failRequests(getPhotoRoute(replaceDish('Tuxum barak')), {
    status: 404,
    code: 'not_found',
  });

  await saveKhiva(runtime);

  expect(await readDishNameOffline()).toBe('Tuxum barak');
});

test('a full disk ends the download with its cause', async () => {
  const { adapters, runtime } = await launchWithSavedCity();
  jest.spyOn(adapters.fileStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await saveKhiva(runtime);

  expect(getDownload(runtime).error.code).toBe('storage_full');
});

test('deleting a city deletes its files', async () => {
  const { listPaths, runtime } = await launchWithSavedCity();

  await runtime.savedCityStore.getState().deleteCity('khiva');

  expect(listPaths()).toEqual([]);
});

test('a saved city is listed offline after the catalog was cleared', async () => {
  const { launchOffline, restaurant, runtime } = await launchWithSavedCity();
  await runtime.catalogStore.getState().clearCatalog();

  const { catalogStore } = await launchOffline();

  expect(catalogStore.getState().restaurants).toMatchObject([{ id: restaurant.id }]);
});

test('the saved copy of a restaurant that left the guide is not shown', async () => {
  const { database, readDishNameOffline, restaurant, runtime } = await launchWithSavedCity();
  database.updateRestaurant(restaurant, { status: 'hidden' });

  await runtime.catalogStore.getState().syncCatalog();
  await waitUntil(() =>
    expect(runtime.savedCityStore.getState().savedCities[0].unlistedIds).toHaveLength(1),
  );

  await expect(readDishNameOffline()).rejects.toMatchObject({ code: 'offline' });
});

describe('the search of stored menus', () => {
  async function findDishNames(runtime, text) {
    const { items } = await searchStoredMenus(runtime, { text }, 0);
    return items.flatMap((match) => match.matchedItems).map((item) => item.name);
  }

  test('finds a saved dish in another script', async () => {
    const { runtime } = await launchWithSavedCity();

    expect(await findDishNames(runtime, 'шивит')).toEqual(['Shivit oshi']);
  });

  test("combines a word of the restaurant's name with a word of a dish", async () => {
    const { runtime } = await launchWithSavedCity();

    expect(await findDishNames(runtime, 'shivit chinor')).toEqual(['Shivit oshi']);
  });

  test('uses only the newer of two copies', async () => {
    const { replaceDish, restaurant, runtime } = await launchWithSavedCity();
    replaceDish('Tuxum barak');
    await runtime.restaurantStore.getState().refreshRestaurant(restaurant.id);

    expect(await findDishNames(runtime, 'shivit')).toEqual([]);
    expect(await findDishNames(runtime, 'barak')).toEqual(['Tuxum barak']);
  });
});

test("the request for a city's page has a 60-second timeout", async () => {
  const { runtime } = await launchWithSavedCity();
  const sendRequest = jest.spyOn(runtime.client, 'get');

  await saveKhiva(runtime);

  expect(sendRequest).toHaveBeenCalledWith(
    '/cities/khiva/restaurants',
    expect.objectContaining({ timeout: 60_000 }),
  );
});
