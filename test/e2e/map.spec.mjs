import { DEMO_RESTAURANT_NAME } from './support/backend.mjs';
import { dispatchOnlineEvent } from './support/dinerSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import { allowLocation, denyPermissions, openMap, rewriteCatalog } from './support/mapSteps.mjs';

const TASHKENT = { lat: 41.3111, lng: 69.2797 };
const TASHKENT_TILE_PATH = '/12/2836/1531.png';

test('acceptance check 4: with location refused, the map centres on Tashkent and shows the bar', async ({
  openApp,
  page,
  t,
}) => {
  await denyPermissions(page);
  await openApp();

  const map = await openMap(page, t);

  await expect(page.getByText('Turn on location to see places near you')).toBeVisible();
  await expect(map.locator(`img[src$="${TASHKENT_TILE_PATH}"]`)).toBeInViewport({ ratio: 0.9 });
});

test('the map centres on the diner', async ({ openApp, page, t }) => {
  await allowLocation(page, { lat: 39.6548, lng: 66.9757 });
  await openApp();

  const map = await openMap(page, t);

  await expect(map.getByRole('img', { name: 'You are here' })).toBeInViewport();
});

test('a pin leads through its mini-card to the restaurant', async ({
  backend,
  openApp,
  page,
  t,
}) => {
  await allowLocation(page, await backend.findRestaurant(DEMO_RESTAURANT_NAME));
  await openApp();
  const map = await openMap(page, t);

  await map.getByRole('button', { name: DEMO_RESTAURANT_NAME }).click();
  await page.getByTestId('mini-card').click();

  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
});

test('a cluster splits into pins', async ({ openApp, page, t }) => {
  await rewriteCatalog(page, (items) =>
    items.slice(0, 3).map((item, index) => ({ ...item, ...TASHKENT, lat: 41.31 + index / 1000 })),
  );
  await openApp();
  const map = await openMap(page, t);

  await map.getByRole('button', { name: '3 places' }).click();

  await expect(map.locator('.restaurant')).toHaveCount(3);
});

test('the map keeps its view while another tab is open', async ({ backend, openApp, page, t }) => {
  await allowLocation(page, await backend.findRestaurant(DEMO_RESTAURANT_NAME));
  await openApp();
  const pin = (await openMap(page, t)).getByRole('button', { name: DEMO_RESTAURANT_NAME });
  await pin.click();
  const expectedBox = await pin.boundingBox();

  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByText('Language').waitFor();
  await openMap(page, t);

  await expect.poll(() => pin.boundingBox()).toEqual(expectedBox);
});

test('the map page treats a name as text', async ({ openApp, page, t }) => {
  const name = '"><b>Osh</b></script> & \\u0041';
  await rewriteCatalog(page, (items) =>
    items.slice(0, 1).map((item) => ({ ...item, ...TASHKENT, name })),
  );
  await openApp();

  const map = await openMap(page, t);

  await expect(map.getByRole('button')).toHaveAccessibleName(name);
  await expect(map.locator('b')).toHaveCount(0);
});

test("the map page has a different icon for each of the server's categories", async ({
  backend,
  openApp,
  page,
  t,
}) => {
  const { items: categories } = await backend.diner.get('/categories');
  await rewriteCatalog(page, (items) =>
    items.slice(0, categories.length).map((item, index) => ({
      ...item,
      categoryId: categories[index].id,
      lat: 41.25 + 0.025 * Math.floor(index / 3),
      lng: 69.25 + 0.03 * (index % 3),
    })),
  );
  await openApp();

  const pins = (await openMap(page, t)).locator('.restaurant');

  await expect(pins).toHaveCount(categories.length);
  const icons = await pins.evaluateAll((elements) =>
    elements.map((element) => getComputedStyle(element, '::before').maskImage),
  );
  expect(new Set(icons).size).toBe(categories.length);
});

test('the map page requests nothing but tiles', async ({ openApp, page, t }) => {
  const origins = new Set();
  page.on('request', (request) => {
    if (request.frame() !== page.mainFrame()) origins.add(new URL(request.url()).origin);
  });
  await openApp();

  const map = await openMap(page, t);

  await map.getByRole('button').first().waitFor();
  await map.locator('img.leaflet-tile-loaded').first().waitFor();
  expect([...origins]).toEqual([process.env.E2E_TILE_SERVER_URL]);
});

test('tiles that failed offline load when the connection returns', async ({
  backend,
  openApp,
  page,
  t,
}) => {
  const serverOrigins = [backend.url, process.env.E2E_TILE_SERVER_URL];
  await page.route(
    ({ origin }) => serverOrigins.includes(origin),
    (route) => route.abort(),
  );
  await openApp();
  const tileFailure = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith(TASHKENT_TILE_PATH),
  );
  const map = await openMap(page, t);
  await tileFailure;

  await page.unrouteAll({ behavior: 'wait' });
  await dispatchOnlineEvent(page);

  await expect(map.locator(`.leaflet-tile-loaded[src$="${TASHKENT_TILE_PATH}"]`)).toBeVisible();
});
