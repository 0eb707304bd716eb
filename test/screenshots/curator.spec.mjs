import { openCuratorTab, openPreview, searchRestaurants } from '../e2e/support/curatorSteps.mjs';
import { clickButton, openSignedInArea } from '../e2e/support/signedInArea.mjs';
import { EXTREME_NAME, createExtremeRestaurant } from './extremeRestaurant.mjs';
import { expect, test } from './fixtures.mjs';
import { captureLoadStates, captureOfflineState } from './loadStates.mjs';

test('curator queue', async ({ backend, captureScreen, openApp, page, t }) => {
  const restaurant = await createExtremeRestaurant(backend);
  const manager = await backend.createClient('manager');
  await manager.put(`/manager/restaurants/${restaurant.id}`, {
    ...restaurant,
    address: restaurant.address.replace('154', '156'),
  });
  await openApp({ loginName: 'curator' });
  await captureLoadStates(
    { captureScreen, page, t },
    {
      name: 'curator',
      url: '**/curator/restaurants?*',
      openScreen: () => openSignedInArea(page, t, 'curator'),
    },
  );
  await expect(page.getByText(t('curator.reapproval.badge'))).toBeVisible();
  await captureScreen('curator-pending');

  await openPreview(page, EXTREME_NAME);
  await expect(page.getByText(t('curator.reapproval.notice'))).toBeVisible();
  await captureScreen('curator-preview-extreme');
  await clickButton(page, t('curator.actions.reject'));
  await captureScreen('curator-reason');
  await clickButton(page, t('common.cancel'));
  await clickButton(page, t('common.back'));

  await openCuratorTab(page, t, 'reports');
  await captureScreen('curator-reports');
  await page
    .getByRole('button', { name: t('curator.actions.keep') })
    .last()
    .scrollIntoViewIfNeeded();
  await captureOfflineState({ backend, captureScreen, page, t }, 'curator');
});

test('curator search', async ({ backend, captureScreen, openApp, page, t }) => {
  const [{ restaurantName }] = backend.demoTables;
  const emptyPage = { items: [], nextCursor: null, totalCount: 0 };
  await page.route('**/curator/restaurants?status=pending', (route) =>
    route.fulfill({ json: emptyPage }),
  );
  await openApp({ loginName: 'curator' });
  await openSignedInArea(page, t, 'curator');
  await expect(page.getByText(t('curator.noPending.title'))).toBeVisible();
  await captureScreen('curator-empty');

  await openCuratorTab(page, t, 'all');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen('curator-search');
  await searchRestaurants(page, t, restaurantName);
  await openPreview(page, restaurantName);
  const managerLabel = page.getByText(t('curator.preview.manager'), { exact: true });
  await expect(managerLabel).toBeVisible();
  await captureScreen('curator-preview');
  await managerLabel.evaluate((label) => label.scrollIntoView({ block: 'center' }));
  await captureScreen('curator-preview-pin');
  await openCuratorTab(page, t, 'menu');
  await captureScreen('curator-preview-menu');
  await openCuratorTab(page, t, 'reviews');
  await captureScreen('curator-preview-reviews');
});
