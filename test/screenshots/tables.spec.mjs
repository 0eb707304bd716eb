import { clickButton, openRestaurantTile, openSignedInArea } from '../e2e/support/signedInArea.mjs';
import { addTable, fillRange, openPrintSheet } from '../e2e/support/tableSteps.mjs';
import { EXTREME_NAME } from './extremeRestaurant.mjs';
import { expect, test } from './fixtures.mjs';
import { captureLoadStates, captureOfflineState } from './loadStates.mjs';

test('tables', async ({ backend, captureScreen, openApp, page, t }) => {
  const [{ restaurantName, label }] = backend.demoTables;
  await openApp({ loginName: 'manager' });
  await openSignedInArea(page, t);
  await captureLoadStates(
    { captureScreen, page, t },
    {
      name: 'tables',
      url: '**/tables',
      openScreen: () => openRestaurantTile(page, t, restaurantName, 'tables'),
    },
  );
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen('tables');
  await captureOfflineState({ backend, captureScreen, page, t }, 'tables');

  await clickButton(page, t('tables.actions', { label }));
  await captureScreen('tables-actions');
  await clickButton(page, t('tables.rename.title'));
  await clickButton(page, t('common.save'));
  await expect(page.getByText(t('errors.request.offline'))).toBeVisible();
  await captureScreen('tables-failed-save');
});

test('tables of a new restaurant', async ({ backend, captureScreen, openApp, page, t }) => {
  const manager = await backend.createClient('manager');
  await manager.post('/manager/restaurants', { name: EXTREME_NAME });
  await openApp({ loginName: 'manager' });
  await openSignedInArea(page, t);
  await openRestaurantTile(page, t, EXTREME_NAME, 'tables');
  await expect(page.getByText(t('tables.empty.title'))).toBeVisible();
  await captureScreen('tables-empty');

  await fillRange(page, t, 7);
  await captureScreen('tables-range');
  await clickButton(page, t('common.add'));
  await addTable(page, t, 'Большая терраса № 12');
  await expect(page.getByText(t('tables.added', { count: 1 }))).toBeHidden();
  await captureScreen('tables-extreme');
  await page.mouse.wheel(0, 2000);
  await captureScreen('tables-extreme-grid');
});

test('print sheet', async ({ backend, captureScreen, openApp, page, t }) => {
  await openApp({ loginName: 'manager' });
  await openSignedInArea(page, t);
  await openRestaurantTile(page, t, backend.demoTables[0].restaurantName, 'tables');
  const sheet = await openPrintSheet(page, t);

  await page.setViewportSize(sheet.viewportSize());
  await page.setContent(await sheet.content());
  await captureScreen('tables-print-sheet');
});
