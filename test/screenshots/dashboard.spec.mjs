import { clickButton, openSignedInArea } from '../e2e/support/signedInArea.mjs';
import { EXTREME_NAME } from './extremeRestaurant.mjs';
import { expect, test } from './fixtures.mjs';

const LIST_URL = '**/manager/restaurants';

const reportReconnect = (page) => page.evaluate(() => window.dispatchEvent(new Event('online')));

test('dashboard', async ({ backend, captureScreen, openApp, page, t }) => {
  await openApp({ loginName: 'manager' });
  await openSignedInArea(page, t);
  await expect(page.getByText(t('dashboard.newRestaurant'))).toBeVisible();
  await captureScreen('dashboard');

  const manager = await backend.createClient('manager');
  const [restaurant] = (await manager.get('/manager/restaurants')).items;
  const reason = 'Метка на карте не совпадает с адресом.';
  const items = [
    { name: EXTREME_NAME, photos: [], status: 'rejected', rejectReason: reason },
    { status: 'pending', ratingCount: 0, tableCount: 0 },
    { status: 'hidden', hideReason: reason },
  ].map((overrides) => ({ ...restaurant, id: overrides.status, ...overrides }));
  await page.route(LIST_URL, (route) => route.fulfill({ json: { items } }));
  await reportReconnect(page);
  await expect(page.getByText(EXTREME_NAME)).toBeVisible();
  await captureScreen('dashboard-statuses');

  await page.route(`${backend.url}/**`, (route) => route.abort());
  await reportReconnect(page);
  await expect(page.getByText(t('common.offlineBanner').split(' ')[0]).last()).toBeVisible();
  await page.getByText(t('dashboard.notice.hidden', { reason })).scrollIntoViewIfNeeded();
  await captureScreen('dashboard-offline');

  await clickButton(page, `${t('dashboard.moreActions')}: ${EXTREME_NAME}`);
  await clickButton(page, t('dashboard.deletion.action'));
  await captureScreen('dashboard-deletion');
});

test('dashboard without data', async ({ captureScreen, openApp, page, t }) => {
  const pendingRoutes = [];
  await page.route(LIST_URL, (route) => pendingRoutes.push(route));
  await openApp({ loginName: 'manager' });
  await openSignedInArea(page, t);
  await captureScreen('dashboard-loading');

  const failRequest = (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } });
  await page.route(LIST_URL, failRequest);
  await Promise.all(pendingRoutes.map(failRequest));
  await expect(page.getByText(t('errors.loadFailedTitle'))).toBeVisible();
  await captureScreen('dashboard-error');

  await page.route(LIST_URL, (route) => route.fulfill({ json: { items: [] } }));
  await clickButton(page, t('common.retry'));
  await expect(page.getByText(t('dashboard.empty.title'))).toBeVisible();
  await captureScreen('dashboard-empty');
});
