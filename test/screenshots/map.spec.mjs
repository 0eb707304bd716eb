import {
  allowLocation,
  denyPermissions,
  openMap,
  rewriteCatalog,
} from '../e2e/support/mapSteps.mjs';
import { EXTREME_NAME } from './extremeRestaurant.mjs';
import { expect, test } from './fixtures.mjs';

async function openMapWithTiles(page, t) {
  const map = await openMap(page, t);
  await map.locator('img.leaflet-tile-loaded').first().waitFor();
  await expect(map.locator('img.leaflet-tile:not(.leaflet-tile-loaded)')).toHaveCount(0);
  return map;
}

test('map with location refused', async ({ backend, captureScreen, openApp, page, t }) => {
  await denyPermissions(page);
  await openApp();
  const map = await openMapWithTiles(page, t);
  await map.getByRole('button', { name: 'Chinor Osh Markazi' }).click();
  await page.getByTestId('mini-card').waitFor();
  await captureScreen('map-location-refused');

  await page.route(`${backend.url}/**`, (route) => route.abort());
  await page.reload();
  await openMapWithTiles(page, t);
  await captureScreen('map-offline');
});

test('map without a key', async ({ captureScreen, openApp, page, t }) => {
  await allowLocation(page, { lat: 41.315, lng: 69.275 });
  await rewriteCatalog(page, (items) =>
    items.map((item, index) =>
      index < 3 ? { ...item, name: EXTREME_NAME, coverPhoto: null, lat: 41.326, lng: 69.27 } : item,
    ),
  );
  await openApp({ hasTiles: false });
  const map = await openMap(page, t);
  await map.getByRole('img', { name: t('map.userPosition') }).waitFor();
  await map.getByRole('button', { name: t('map.placeCount', { count: 3 }) }).click();
  await page.getByTestId('mini-card').first().waitFor();
  await captureScreen('map-no-key-same-address');
});

test('map abroad, while loading', async ({ captureScreen, openApp, page, t }) => {
  await allowLocation(page, { lat: 52.52, lng: 13.4 });
  await page.route('**/restaurants/changes*', () => {});
  await openApp();
  await openMapWithTiles(page, t);
  await page.getByRole('button', { name: t('map.showUzbekistan') }).waitFor();
  await captureScreen('map-abroad-loading');
});

test('map on a first launch without a connection', async ({
  backend,
  captureScreen,
  openApp,
  page,
  t,
}) => {
  await denyPermissions(page);
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await openApp({ hasTiles: false });
  await openMap(page, t);
  await page.getByRole('button', { name: t('errors.request.offline') }).waitFor();
  await captureScreen('map-error');
});
