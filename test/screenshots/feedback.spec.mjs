import { openRestaurantTile, openSignedInArea } from '../e2e/support/signedInArea.mjs';
import { expect, test } from './fixtures.mjs';
import { captureLoadStates, captureOfflineState } from './loadStates.mjs';

test('feedback inbox', async ({ backend, captureScreen, openApp, page, t }) => {
  const [{ restaurantName }] = backend.demoTables;
  await openApp({ loginName: 'manager' });
  await openSignedInArea(page, t);
  await captureLoadStates(
    { captureScreen, page, t },
    {
      name: 'feedback',
      url: '**/feedback?*',
      openScreen: () => openRestaurantTile(page, t, restaurantName, 'feedback'),
    },
  );
  const allTablesChip = page.getByRole('radio', { name: t('feedback.allTables') });
  await expect(allTablesChip).toBeVisible();
  await captureScreen('feedback');
  await page.mouse.wheel(0, 550);
  await captureScreen('feedback-questions');
  await allTablesChip.evaluate((chip) => chip.scrollIntoView());
  await captureScreen('feedback-reviews');
  await page.getByRole('radio', { name: 'T2', exact: true }).click();
  await expect(page.getByTestId('inbox-review').first()).toContainText('T2');
  await captureScreen('feedback-table');
  await captureOfflineState({ backend, captureScreen, page, t }, 'feedback');

  await page.unrouteAll();
  await page.route('**/feedback?*', (route) => route.fulfill({ json: { ratingCount: 0 } }));
  await page.getByRole('tab', { name: t('feedback.period', { count: 7 }) }).click();
  await expect(page.getByText(t('feedback.empty.title'))).toBeVisible();
  await captureScreen('feedback-empty');
});
