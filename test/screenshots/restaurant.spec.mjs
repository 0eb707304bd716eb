import {
  chooseStars,
  getReviewOutcome,
  openRestaurant,
  openRestaurantTab,
  submitReview,
} from '../e2e/support/dinerSteps.mjs';
import { clickButton } from '../e2e/support/signedInArea.mjs';
import { createExtremeRestaurant, EXTREME_NAME } from './extremeRestaurant.mjs';
import { expect, test } from './fixtures.mjs';

const NAME = 'Chinor Osh Markazi';
const COMMENT = "Best plov of our trip. Come before one o'clock.";

const waitForHeading = (page, name) =>
  expect(page.getByRole('heading', { name }).last()).toBeInViewport();

const failRequest = (route) =>
  route.fulfill({ status: 500, json: { status: 500, code: 'internal_error' } });

function getTablePath(backend) {
  const { pathname, search } = new URL(backend.demoTables[0].url);
  return pathname + search;
}

async function openSettingsRow(page, t, name) {
  await page.getByRole('link', { name: t('settings.title') }).click();
  await page.getByRole('button', { name }).click();
  await waitForHeading(page, name);
}

async function swipeLeft(page) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width * 0.9, height / 2);
  await page.mouse.down();
  await page.mouse.move(width * 0.1, height / 2, { steps: 10 });
  await page.mouse.up();
}

/** Moves two touch points apart from the centre of the viewport. */
async function pinchOpen(page) {
  const devTools = await page.context().newCDPSession(page);
  const { width, height } = page.viewportSize();
  const dispatchTouches = (type, offsets) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: width / 2 + offset, y: height / 2 })),
    });

  await dispatchTouches('touchStart', [-30, 30]);
  for (let offset = 35; offset <= 120; offset += 5) {
    await dispatchTouches('touchMove', [-offset, offset]);
  }
  await dispatchTouches('touchEnd', []);
}

test('about', async ({ backend, captureScreen, openApp, page, t }) => {
  const { id } = await backend.findRestaurant(NAME);
  const { photos } = await backend.diner.get(`/restaurants/${id}`);
  await openApp();
  await openRestaurant(page, NAME);
  await waitForHeading(page, t('restaurant.hours.title'));
  await captureScreen('restaurant-about');

  await page
    .getByRole('button', { name: t('restaurant.photoLabel', { number: 1, total: photos.length }) })
    .click();
  await captureScreen('restaurant-photo-viewer');
  const viewer = page.getByRole('dialog');
  await swipeLeft(page);
  await expect(viewer.getByText(`2 / ${photos.length}`)).toBeVisible();
  await pinchOpen(page);
  const photo = viewer.getByRole('img', {
    name: t('restaurant.photoLabel', { number: 2, total: photos.length }),
  });
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(page.viewportSize().width * 1.5);
  await captureScreen('restaurant-photo-viewer-zoomed');
  await clickButton(page, t('common.close'));

  await clickButton(page, t('restaurant.directions.title'));
  await waitForHeading(page, t('restaurant.directions.title'));
  await captureScreen('restaurant-directions');
});

test('menu', async ({ backend, captureScreen, openApp, page, t }) => {
  await openApp({ path: getTablePath(backend) });
  await page.getByRole('radio').nth(1).click();
  await captureScreen('restaurant-menu');

  await clickButton(page, t('restaurant.menu.search'));
  await page.getByRole('searchbox').fill('sushi');
  await waitForHeading(page, t('restaurant.menu.noMatch.title'));
  await captureScreen('restaurant-menu-no-match');
  await page.getByRole('searchbox').fill('плов');
  const dish = page.getByRole('button', { name: 'Toʻy oshi' });
  await expect(dish).toBeVisible();
  await captureScreen('restaurant-menu-search');

  await dish.click();
  await waitForHeading(page, 'Toʻy oshi');
  await captureScreen('restaurant-menu-item');

  await clickButton(page, t('restaurant.menu.enlargePhoto'));
  await captureScreen('restaurant-menu-item-photo');
});

test('reviews', async ({ captureScreen, openApp, page, t }) => {
  const heldRoute = new Promise((resolve) => page.route('**/reviews?*', resolve, { times: 1 }));
  await openApp();
  await openRestaurant(page, NAME);
  await openRestaurantTab(page, t, 'reviews');
  await captureScreen('restaurant-reviews-loading');
  await failRequest(await heldRoute);
  await waitForHeading(page, t('errors.loadFailedTitle'));
  await captureScreen('restaurant-reviews-error');

  await clickButton(page, t('common.retry'));
  const optionsButton = page.getByRole('button', { name: t('reviews.report.open') }).first();
  await expect(optionsButton).toBeVisible();
  await captureScreen('restaurant-reviews');
  await optionsButton.click();
  await waitForHeading(page, t('reviews.report.title'));
  await captureScreen('restaurant-reviews-report');
});

test('loading and failures', async ({ backend, captureScreen, openApp, page, t }) => {
  const { id } = await backend.findRestaurant(NAME);
  const detailUrl = `${backend.url}/restaurants/${id}`;
  await page.route(detailUrl, () => {});
  await openApp();
  await openRestaurant(page, NAME);
  await captureScreen('restaurant-loading');

  await page.route(detailUrl, (route) => route.abort());
  await waitForHeading(page, t('restaurant.notCached.title'));
  await captureScreen('restaurant-not-cached');

  await page.route(detailUrl, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found' } }),
  );
  await clickButton(page, t('common.retry'));
  await waitForHeading(page, t('restaurant.notFound.title'));
  await captureScreen('restaurant-not-found');
});

test('extreme and empty', async ({ backend, captureScreen, openApp, page, t }) => {
  const { id } = await createExtremeRestaurant(backend);
  await openApp();
  await openRestaurant(page, EXTREME_NAME);
  for (const tabName of ['menu', 'reviews', 'about']) {
    await openRestaurantTab(page, t, tabName);
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
    await captureScreen(`restaurant-${tabName}-extreme`);
  }
  await page.getByText(/^Готовим на огне/).evaluate((element) => element.scrollIntoView());
  await captureScreen('restaurant-about-scrolled');

  const { menu } = await backend.diner.get(`/restaurants/${id}`);
  const { items: reviews } = await backend.diner.get(`/restaurants/${id}/reviews`);
  await (await backend.createClient('manager')).delete(`/manager/sections/${menu[0].id}`);
  await (await backend.createClient('curator')).post(`/curator/reviews/${reviews[0].id}/hide`);
  await openRestaurantTab(page, t, 'reviews');
  await waitForHeading(page, t('reviews.empty.title'));
  await captureScreen('restaurant-reviews-empty');
  await openRestaurantTab(page, t, 'menu');
  await waitForHeading(page, t('restaurant.menu.empty.title'));
  await captureScreen('restaurant-menu-empty');
});

test('rate', async ({ backend, captureScreen, openApp, page, t }) => {
  await openApp({ path: getTablePath(backend) });
  await clickButton(page, t('rate.title'));
  await clickButton(page, t('rate.send'));
  await expect(page.getByText(t('rate.starsRequired'))).toBeVisible();
  await captureScreen('rate-invalid');

  await page.getByRole('radio', { name: t('common.yes'), exact: true }).click();
  await page.getByLabel(t('rate.comment')).fill(COMMENT);
  await chooseStars(page, t, 4);
  await captureScreen('rate');

  await clickButton(page, t('rate.send'));
  await expect(getReviewOutcome(page, t, 'sent')).toBeVisible();
  await captureScreen('rate-thank-you');
  await clickButton(page, t('rate.title'));
  await waitForHeading(page, t('errors.request.duplicate_review'));
  await captureScreen('rate-already-rated');
});

test('offline and unsent', async ({ backend, captureScreen, context, openApp, page, t }) => {
  await openApp();
  await openRestaurant(page, NAME);
  await openRestaurantTab(page, t, 'reviews');
  await expect(page.getByRole('button', { name: t('reviews.report.open') }).first()).toBeVisible();
  await context.setOffline(true);
  await submitReview(page, t, { stars: 4, comment: COMMENT });
  await expect(getReviewOutcome(page, t, 'queued')).toBeVisible();
  await captureScreen('rate-queued');
  for (const tabName of ['reviews', 'menu', 'about']) {
    await openRestaurantTab(page, t, tabName);
    await captureScreen(`restaurant-${tabName}-offline`);
  }

  await page.route(`${backend.url}/reviews`, failRequest);
  await context.setOffline(false);
  await clickButton(page, t('common.back'));
  await openSettingsRow(page, t, t('reviews.unsent.title'));
  await expect(page.getByText(t('errors.request.internal_error'))).toBeVisible();
  await captureScreen('unsent-reviews');
});

test('a review after its last attempt', async ({ backend, captureScreen, openApp, page, t }) => {
  await page.clock.install();
  await page.route(`${backend.url}/reviews`, failRequest);
  await openApp();
  await openRestaurant(page, NAME);
  await openRestaurantTab(page, t, 'reviews');
  await submitReview(page, t, { stars: 4, comment: COMMENT });

  async function skipRetryDelay() {
    await page.clock.fastForward('05:00');
    return page.getByText(t('reviews.pending.status.notSent'), { exact: true }).isVisible();
  }

  await expect.poll(skipRetryDelay, { intervals: [100] }).toBe(true);
  await captureScreen('restaurant-reviews-not-sent');
});

test('privacy and an empty queue', async ({ captureScreen, openApp, page, t }) => {
  await openApp();
  await openSettingsRow(page, t, t('privacy.title'));
  await captureScreen('privacy');

  await clickButton(page, t('common.back'));
  await openSettingsRow(page, t, t('reviews.unsent.title'));
  await captureScreen('unsent-reviews-empty');
});
