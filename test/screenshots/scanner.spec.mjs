import { denyPermissions, openScanner, scanCode } from '../e2e/support/mapSteps.mjs';
import { expect, test } from './fixtures.mjs';

test('scanner', async ({ backend, captureScreen, openApp, page, t }) => {
  await openApp();
  await openScanner(page, t);
  await scanCode(page, 'Not a link');
  await expect(page.getByText(t('scanner.foreignCode'))).toBeVisible();
  await captureScreen('scanner-foreign-code');

  await page.route(`${backend.url}/**`, (route) => route.abort());
  await page.getByRole('switch', { name: t('scanner.torch') }).click();
  await scanCode(page, backend.demoTables[0].url);
  await expect(page.getByText(t('restaurant.notCached.title'))).toBeVisible();
  await captureScreen('scanner-offline-torch');
});

test('scanner with the camera refused', async ({ captureScreen, openApp, page, t }) => {
  await denyPermissions(page);
  await openApp();
  await openScanner(page, t);
  await expect(page.getByText(t('scanner.denied.title'))).toBeVisible();
  await captureScreen('scanner-refused');
});
