import { clickButton } from '../e2e/support/signedInArea.mjs';
import { createExtremeRestaurant } from './extremeRestaurant.mjs';
import { expect, test } from './fixtures.mjs';

const TASHKENT_SETTINGS = { settings: { cityId: 'tashkent' } };

const getFirstHeart = (page, t) =>
  page.getByRole('button', { name: t('home.favorites.add') }).first();
const toggleFilter = (page, name) => page.getByRole('checkbox', { name }).click();

test('home and its sheets', async ({ captureScreen, context, openApp, page, t }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.33, longitude: 69.28 });
  await openApp();
  await expect(getFirstHeart(page, t)).toBeVisible();
  await captureScreen('home');

  await page.getByRole('button', { name: t('home.city.prompt') }).click();
  await expect(page.getByRole('radio', { name: t('home.city.all') })).toBeInViewport();
  await captureScreen('home-cities');

  await page.getByRole('radio', { name: t('home.city.all') }).click();
  await clickButton(page, t('home.filters.anyRating'));
  await expect(page.getByRole('radio', { name: '4.5+' })).toBeInViewport();
  await captureScreen('home-rating');

  await page.getByRole('radio', { name: '3+' }).click();
  await toggleFilter(page, t('home.filters.nearest'));
  await expect(page.getByText(/· [\d.,]+\s/).first()).toBeVisible();
  await captureScreen('home-nearest');
});

test('home search', async ({ backend, captureScreen, openApp, page, t }) => {
  await createExtremeRestaurant(backend);
  await openApp(TASHKENT_SETTINGS);
  const searches = [
    ['home-search', 'lagman', /\d\D+000\s/],
    ['home-extreme', 'целый барашек', /Целый барашек/],
    ['home-no-match', 'qwrtz', t('home.noMatch.title')],
  ];
  for (const [screenName, query, expectedText] of searches) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await captureScreen(screenName);
  }
});

test('home favourites and refused location', async ({
  captureScreen,
  context,
  openApp,
  page,
  t,
}) => {
  await context.grantPermissions([]);
  await openApp(TASHKENT_SETTINGS);
  await getFirstHeart(page, t).click();
  await toggleFilter(page, t('home.favorites.title'));
  await expect(page.getByText(t('home.favorites.heading'))).toBeVisible();
  await captureScreen('home-favorites');

  await clickButton(page, t('home.favorites.remove'));
  await expect(page.getByText(t('home.noFavorites.title'))).toBeVisible();
  await captureScreen('home-no-favorites');

  await clickButton(page, t('home.noFavorites.action'));
  await toggleFilter(page, t('home.filters.nearest'));
  await expect(page.getByText(t('home.location.title'))).toBeVisible();
  await captureScreen('home-location-refused');
});

test('home without data', async ({ backend, captureScreen, openApp, page, t }) => {
  const apiPattern = `${backend.url}/**`;
  await page.route(apiPattern, () => {});
  await openApp({ settings: { cityId: 'termez' } });
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen('home-loading');

  await expect(page.getByText(t('errors.offlineTitle'), { exact: true })).toBeVisible();
  await captureScreen('home-no-connection');

  await page.unroute(apiPattern);
  await page.reload();
  await expect(page.getByText(t('home.noRestaurants.title'))).toBeVisible();
  await captureScreen('home-empty');
});

test('saved cities without a catalog', async ({ backend, captureScreen, openApp, page, t }) => {
  const heldRoutes = [];
  await page.route(`${backend.url}/restaurants/changes*`, (route) => heldRoutes.push(route));
  await openApp();
  await page.getByRole('link', { name: t('settings.title') }).click();
  await page.getByRole('button', { name: t('offline.savedCities.title') }).click();
  await captureScreen('saved-cities-loading');

  const response = await heldRoutes[0].fetch();
  await heldRoutes[0].fulfill({ response, json: { ...(await response.json()), items: [] } });
  await expect(page.getByRole('heading', { name: t('home.noRestaurants.title') })).toBeVisible();
  await captureScreen('saved-cities-empty');
});

test('saved cities and home offline', async ({ backend, captureScreen, openApp, page, t }) => {
  const { items: cities } = await backend.diner.get('/cities');
  const khivaPattern = Object.values(cities.find(({ id }) => id === 'khiva').names).join('|');
  await openApp({ settings: { cityId: 'khiva' } });
  await page.getByRole('link', { name: t('settings.title') }).click();
  await page.getByRole('button', { name: t('offline.clearCache.title') }).click();
  await expect(page.getByText(t('offline.clearCache.message'))).toBeVisible();
  await captureScreen('settings-clear-cache');

  await clickButton(page, t('common.cancel'));
  await page.getByRole('button', { name: t('offline.savedCities.title') }).click();
  await clickButton(page, new RegExp(t('offline.download.title', { name: `(${khivaPattern})` })));
  await expect(page.getByRole('switch')).toBeInViewport();
  await captureScreen('saved-cities-options');

  const heldRoutes = [];
  await page.route('**/small.jpg', (route) => heldRoutes.push(route));
  await clickButton(page, new RegExp(t('offline.download.start', { size: '\\d' })));
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await captureScreen('saved-cities-progress');

  await heldRoutes[0].abort();
  await expect(page.getByText(t('errors.request.offline'))).toBeVisible();
  await captureScreen('saved-cities-error');

  await page.unroute('**/small.jpg');
  await clickButton(page, t('common.retry'));
  await expect(page.getByRole('button', { name: t('common.delete'), exact: true })).toBeVisible();
  await captureScreen('saved-cities');

  await page.route(`${backend.url}/**`, (route) => route.abort());
  await page.reload();
  await expect(
    page.getByText(t('common.offlineBanner', { time: '|' }).split('|')[0]),
  ).toBeVisible();
  await captureScreen('home-offline');
});
