import { randomUUID } from 'node:crypto';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { scanCode } from '../fakes/camera';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
} from '../support/interactions';
import { buildMenu, getFirstItem } from '../support/menus';
import { createRestaurantApp, sendReview } from '../support/restaurantSteps';
import { createTestApp } from '../support/testApp';

const findPhoto = (photoId) =>
  screen.UNSAFE_getAllByType(Image).find(({ props }) => props.recyclingKey === photoId);
const getPhotoUri = (photoId) => findPhoto(photoId).props.source.uri;

/** Unlike `pressButton`, does not await the handler, which ends only after its dialog's answer. */
async function openConfirmation(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openDownloadSheet() {
  const app = await createRestaurantApp({
    name: 'Xorazm Dasturxoni',
    cityId: 'khiva',
    photos: [randomUUID()],
    menu: buildMenu({ name: 'Shivit oshi', photo: randomUUID() }, { name: 'Tuxum barak' }),
  });
  await app.launch();
  await pressButton(/Where to eat/);
  await pressButton(/Save a city/);
  await pressButton('Save Khiva');
  await screen.findByText('Places and menus');
  return { ...app, coverRoute: `GET /photos/${app.restaurant.coverPhoto}/small.jpg` };
}

async function saveKhiva() {
  const app = await openDownloadSheet();
  await pressButton(/^Download/);
  await screen.findByText('Saved: 12:00');
  return app;
}

describe('saved cities', () => {
  test('the download size follows the photo switch', async () => {
    await openDownloadSheet();
    expect(screen.getByText(/^Download 42\sKB$/)).toBeVisible();

    await pressControl('switch', 'Small photos');

    expect(screen.getByText(/^Download 2\sKB$/)).toBeVisible();
  });

  test('the progress counts the menus while the photos are pending', async () => {
    const { coverRoute, server } = await openDownloadSheet();
    server.delayRequests(coverRoute);

    await pressButton(/^Download/);

    expect(await screen.findByText('3%')).toBeVisible();
  });

  test('a cancelled download leaves the city unsaved, with no error', async () => {
    const { coverRoute, server } = await openDownloadSheet();
    server.delayRequests(coverRoute);
    await pressButton(/^Download/);

    await pressButton('Cancel');

    expect(await screen.findByLabelText('Save Khiva')).toBeVisible();
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  test('a failed download can be retried', async () => {
    const { coverRoute, server } = await openDownloadSheet();
    const restoreConnection = server.dropRequests(coverRoute);
    await pressButton(/^Download/);
    await screen.findByText(/cannot be reached/);

    restoreConnection();
    await pressButton('Retry');

    expect(await screen.findByText('Saved: 12:00')).toBeVisible();
  });

  test('a city is deleted after a confirmation', async () => {
    await saveKhiva();

    await openConfirmation('Delete');
    await pressDialogButton('Delete');

    expect(await screen.findByLabelText('Save Khiva')).toBeVisible();
  });

  describe('with no city to list', () => {
    async function openSavedCities({ launch }) {
      await launch();
      await openTab('Settings');
      await pressButton(/Saved cities/);
    }

    test('a skeleton shows while the catalog loads', async () => {
      const app = await createTestApp();
      app.server.delayRequests('GET /restaurants/changes');

      await openSavedCities(app);

      expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    });

    test('a failed load gives the cause', async () => {
      const app = await createTestApp();
      app.server.dropRequests();

      await openSavedCities(app);

      expect(await screen.findByText('No connection')).toBeVisible();
    });

    test('an empty guide has an empty state', async () => {
      await openSavedCities(await createTestApp());

      expect(await screen.findByText('No places here yet')).toBeVisible();
    });

    test('the action of the empty state lists a city that was added since', async () => {
      const app = await createTestApp();
      await openSavedCities(app);
      await screen.findByText('No places here yet');
      app.server.database.addRestaurant({ cityId: 'khiva' });

      await pressButton('Refresh');

      expect(await screen.findByLabelText('Save Khiva')).toBeVisible();
    });
  });

  describe('after a failed load of a cover', () => {
    async function failCoverLoad() {
      const app = await saveKhiva();
      await app.launch();
      await screen.findByText(app.restaurant.name);
      await fireEventAsync(findPhoto(app.restaurant.coverPhoto), 'error');
      return app;
    }

    test('the card shows the saved photo', async () => {
      const { restaurant } = await failCoverLoad();

      expect(getPhotoUri(restaurant.coverPhoto)).toMatch(/^file:/);
    });

    test('a reconnect requests the cover again', async () => {
      const { adapters, restaurant } = await failCoverLoad();

      await act(async () => adapters.network.emitConnect());

      expect(getPhotoUri(restaurant.coverPhoto)).toMatch(/medium\.jpg$/);
    });
  });

  describe('offline, in a saved city', () => {
    async function scanTableCode() {
      const app = await saveKhiva();
      const restoreConnection = app.server.dropRequests();
      await app.launch();
      await openTab('Scan');
      await scanCode(`${app.server.url}/r/${app.restaurant.id}?t=Kh1vaT05`);
      await screen.findByText('Shivit oshi');
      return { ...app, restoreConnection };
    }

    test('a table code opens the menu with its saved photos', async () => {
      const { restaurant } = await scanTableCode();

      expect(getPhotoUri(getFirstItem(restaurant).photo)).toMatch(/^file:/);
    });

    test('the menu can be searched', async () => {
      await scanTableCode();

      await pressButton('Search the menu');
      await fillField('Dish or ingredient', 'тухум');

      expect(screen.getByText('Tuxum barak')).toBeOnTheScreen();
      expect(screen.queryByText('Shivit oshi')).not.toBeOnTheScreen();
    });

    test('a review is sent with its table after a reconnect', async () => {
      const { adapters, restoreConnection, server } = await scanTableCode();
      await pressButton('Rate this place');
      await sendReview({ stars: 5 });
      await screen.findAllByText('Will send when online');

      restoreConnection();
      adapters.network.emitConnect();

      await waitFor(() =>
        expect(server.database.reviews).toMatchObject([{ stars: 5, tableToken: 'Kh1vaT05' }]),
      );
    });
  });
});

test('the first page of reviews survives a restart offline', async () => {
  const { openRestaurant, restaurant, server } = await createRestaurantApp();
  server.database.addReview(restaurant, { comment: 'Juda mazali' });
  await openRestaurant('Reviews');
  await screen.findByText('Juda mazali');
  server.dropRequests();

  await openRestaurant('Reviews');

  expect(await screen.findByText('Juda mazali')).toBeOnTheScreen();
});

describe('Clear cached data', () => {
  async function clearCacheOffline({ launch, server }) {
    server.dropRequests();
    await launch();
    await openTab('Settings');
    await openConfirmation(/Clear cached data/);
    await pressDialogButton('Clear');
    await screen.findByText('Cached data cleared');
  }

  test("removes the catalog and menus, and keeps the diner's own data", async () => {
    const app = await saveKhiva();
    const { getAllKeys } = app.adapters.keyValueStore;
    await app.launch();
    await pressButton('Add to favourites');
    await waitFor(async () => expect(await getAllKeys()).toContain('cacheIndex'));
    const previousKeys = await getAllKeys();

    await clearCacheOffline(app);

    const remainingKeys = await getAllKeys();
    expect(previousKeys.filter((key) => !remainingKeys.includes(key)).sort()).toEqual([
      `cache:restaurant:${app.restaurant.id}`,
      'catalog',
      'catalogChunk:0',
    ]);
  });

  test('removes images', async () => {
    const app = await createRestaurantApp();

    await clearCacheOffline(app);

    expect(app.adapters.imageCache.clearImages).toHaveBeenCalled();
  });

  test('removes map tiles', async () => {
    const app = await createRestaurantApp();

    await clearCacheOffline(app);

    expect(app.adapters.tileCache.clearTiles).toHaveBeenCalled();
  });
});
