import { DEMO_RESTAURANT_NAME } from './support/backend.mjs';
import { expect, test } from './support/fixtures.mjs';
import { openScanner, scanCode } from './support/mapSteps.mjs';
import { clickButton } from './support/signedInArea.mjs';

async function expectMenuWithTable(page) {
  await expect(page.getByRole('button', { name: 'Search the menu' })).toBeVisible();
  await expect(page.getByRole('heading', { name: DEMO_RESTAURANT_NAME })).toBeVisible();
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
  await page.getByRole('button', { name: `${DEMO_RESTAURANT_NAME} · T5` }).click();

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
  const table = backend.demoTables.find(
    ({ restaurantName }) => restaurantName === DEMO_RESTAURANT_NAME,
  );
  await openApp({ settings: null, path: table.url.slice(backend.url.length) });

  await clickButton(page, 'Continue');

  await expectMenuWithTable(page);
});
