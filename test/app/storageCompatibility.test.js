// The fixture holds every value and file that release 1.0.0 wrote during one run. Later releases
// must keep reading it: never edit it, but add a migration (see services/storedValue.js).
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { SEARCH_DEBOUNCE_MS } from '../../hooks/useDebouncedText';
import storage from '../fixtures/phoneStorage-1.0.0.json';
import { fillField, openTab, pressButton, pressControl, pressRadio } from '../support/interactions';
import { openSignedInArea } from '../support/signedInArea';
import { createTestApp } from '../support/testApp';

async function writeValues(valuesByKey, writeText) {
  for (const [key, value] of Object.entries(valuesByKey)) {
    await writeText(key, JSON.stringify(value));
  }
}

/** Launches offline, on a Russian phone, so that everything on screen comes from the fixture. */
async function launchOnFixture() {
  const app = await createTestApp({ settings: null });
  const { fileStore, getLocales, keyValueStore, tokenStore } = app.adapters;
  await writeValues(storage.keyValueStore, keyValueStore.setItem);
  await writeValues(storage.tokenStore, tokenStore.setItem);
  await writeValues(storage.jsonFiles, fileStore.writeFile);
  for (const path of storage.photoPaths) await fileStore.writeFile(path, new Uint8Array(1));
  getLocales.mockReturnValue([{ languageCode: 'ru' }]);
  app.server.dropRequests();
  await app.launch();
  return app;
}

async function launchInSavedCity() {
  const app = await launchOnFixture();
  await pressButton(/Where to eat/);
  await pressRadio('Khiva');
  return app;
}

async function openRestaurantTab(restaurantName, tabName) {
  await pressButton(new RegExp(restaurantName));
  await openTab(tabName);
}

async function waitForRequest(server, route) {
  await waitFor(() => expect(server.findRequests(route)).not.toEqual([]));
  return server.findRequests(route)[0];
}

describe('the settings of release 1.0.0', () => {
  test.each([
    ['language', 'Where to eat in'],
    ['city', 'Tashkent'],
  ])('the %s is read', async (_setting, expectedText) => {
    await launchOnFixture();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('the theme is read', async () => {
    const { adapters } = await launchOnFixture();

    await waitFor(() =>
      expect(adapters.appearance.applyThemePreference).toHaveBeenCalledWith('dark'),
    );
  });

  test('the favourites are read', async () => {
    await launchOnFixture();

    await pressControl('checkbox', 'Favourites');

    await screen.findByText('Favourites in all cities');
    expect(screen.getByText('Chinor Osh Markazi')).toBeOnTheScreen();
  });

  test('the session token is read', async () => {
    const { server } = await launchOnFixture();

    await openSignedInArea();

    const { headers } = await waitForRequest(server, 'GET /manager/restaurants');
    expect(headers.authorization).toBe(`Bearer ${storage.tokenStore.session.value.token}`);
  });
});

describe('the cache of release 1.0.0', () => {
  test('the catalog and its categories are listed', async () => {
    await launchOnFixture();

    expect(await screen.findByText('Teahouse · Yunusobod')).toBeOnTheScreen();
  });

  test('the sync continues from the stored cursor', async () => {
    const { server } = await launchOnFixture();

    const { query } = await waitForRequest(server, 'GET /restaurants/changes');
    expect(query.cursor).toBe(storage.keyValueStore.catalog.value.cursor);
  });

  test.each([
    ['a menu', 'Menu', 'Toʻy oshi'],
    ['a scanned table', 'Menu', 'Table attached'],
    ['a page of reviews', 'Reviews', 'Come before one.'],
  ])('%s is read', async (_value, tabName, expectedText) => {
    await launchOnFixture();

    await openRestaurantTab('Chinor', tabName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the review queue of release 1.0.0', () => {
  test('a queued review is sent unchanged', async () => {
    const { server } = await launchOnFixture();

    const { body } = await waitForRequest(server, 'POST /reviews');
    expect(body).toEqual(storage.keyValueStore.reviewQueue.value.pendingReviews[0].payload);
  });

  test('the time of a sent review still applies', async () => {
    await launchOnFixture();
    await pressButton(/Anhor/);

    await pressButton('Rate this place');

    expect(await screen.findByText('You already rated this place today')).toBeOnTheScreen();
  });
});

describe('a saved city of release 1.0.0', () => {
  test('a menu opens with its photo', async () => {
    await launchInSavedCity();

    await openRestaurantTab('Xorazm', 'Menu');

    await screen.findByText('Shivit oshi');
    const imageUris = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source?.uri);
    expect(imageUris).toContain(`file:///documents/${storage.photoPaths[0]}`);
  });

  test('its dishes are found', async () => {
    const { adapters } = await launchInSavedCity();

    await fillField('Restaurant or dish', 'шивит');
    await act(async () => adapters.clock.advanceBy(SEARCH_DEBOUNCE_MS));

    expect(await screen.findByText('Shivit oshi')).toBeOnTheScreen();
  });

  test('its restaurants are listed without the catalog', async () => {
    const { adapters, launch } = await launchInSavedCity();
    await adapters.keyValueStore.removeItem('catalog');

    await launch();

    expect(await screen.findByText('Xorazm Dasturxoni')).toBeOnTheScreen();
  });
});
