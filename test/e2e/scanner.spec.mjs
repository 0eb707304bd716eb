import { expect, test } from './support/fixtures.mjs';
import { openScanner, scanCode } from './support/mapSteps.mjs';

const RESTAURANT_NAME = 'Chinor Osh Markazi';

async function expectMenuWithTable(page) {
  await expect(page.getByRole('button', { name: 'Search the menu' })).toBeVisible();
  await expect(page.getByRole('heading', { name: RESTAURANT_NAME })).toBeVisible();
  await expect(page.getByText('Table attached')).toBeVisible();
}

test('acceptance check 6: the code of table T5 opens the menu with its table', async ({
  openApp,
  page,
  t,
}) => {
  await openApp();
  await openScanner(page, t);

  await page.getByRole('button', { name: 'Simulate a scan' }).click();
  await page.getByRole('button', { name: `${RESTAURANT_NAME} · T5` }).click();

  await expectMenuWithTable(page);
});

test('acceptance check 7: an unrelated code is not a restaurant code', async ({
  openApp,
  page,
  t,
}) => {
  await openApp();
  await openScanner(page, t);

  await scanCode(page, 'WIFI:S:Choyxona;T:WPA;P:12345678;;');

  await expect(page.getByText("This code isn't a restaurant code")).toBeVisible();
});

test('an app link opens the menu after onboarding', async ({ backend, openApp, page }) => {
  const table = backend.demoTables.find(({ restaurantName }) => restaurantName === RESTAURANT_NAME);
  await openApp({ settings: null, path: table.url.slice(backend.url.length) });

  await page.getByRole('button', { name: 'Continue' }).click();

  await expectMenuWithTable(page);
});
