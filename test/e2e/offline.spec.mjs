import { runCommand } from '../../dev/launcher/processes.mjs';
import { createTermezRestaurant } from './support/apiSteps.mjs';
import { DEMO_RESTAURANT_NAME, startTestServer } from './support/backend.mjs';
import { dispatchOnlineEvent, openRestaurant, openRestaurantTab } from './support/dinerSteps.mjs';
import { expect, test as baseTest } from './support/fixtures.mjs';

const test = baseTest.extend({
  /** A second server, on a backup that is taken before the test starts. */
  restoredServer: async ({ backend }, provide, testInfo) => {
    const dataDirectory = testInfo.outputPath('backup');
    await runCommand(process.env.E2E_SERVER_EXECUTABLE, ['create-backup', dataDirectory], {
      env: { DATA_DIRECTORY: backend.dataDirectory },
    });
    const server = await startTestServer({ dataDirectory, smtpUrl: backend.smtpSink.url });
    await provide(server);
    await server.stop();
  },
});

async function fetchFirstItem(backend) {
  const { id } = await backend.findRestaurant(DEMO_RESTAURANT_NAME);
  return (await backend.diner.get(`/restaurants/${id}`)).menu[0].items[0];
}

async function openMenu(page, t) {
  await openRestaurant(page, DEMO_RESTAURANT_NAME);
  await openRestaurantTab(page, t, 'menu');
}

test('acceptance check 12: an opened menu shows offline after a restart, under the banner', async ({
  backend,
  openApp,
  page,
  t,
}) => {
  const itemName = page.getByText((await fetchFirstItem(backend)).name, { exact: true });
  await openApp();
  await openMenu(page, t);
  await expect(itemName).toBeVisible();

  await page.route(`${backend.url}/**`, (route) => route.abort());
  await page.reload();
  await openMenu(page, t);

  await expect(itemName).toBeVisible();
  await expect(page.getByText(/^Offline — showing saved data from /).last()).toBeVisible();
});

test("an open menu follows the manager's edit", async ({ backend, openApp, page, t }) => {
  const item = await fetchFirstItem(backend);
  const manager = await backend.createClient('manager');
  const receivedFrames = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => receivedFrames.push(JSON.parse(payload))),
  );
  await openApp();
  await openMenu(page, t);
  await expect(page.getByText(item.name, { exact: true })).toBeVisible();
  await expect.poll(() => receivedFrames).toContainEqual({ type: 'subscribed' });

  await manager.put(`/manager/items/${item.id}`, {
    name: 'Behili osh',
    priceUzs: item.priceUzs,
    available: true,
  });

  await expect(page.getByText('Behili osh')).toBeVisible();
});

test('a phone that synced past a restored backup recovers by itself', async ({
  backend,
  openApp,
  page,
  restoredServer,
}) => {
  await createTermezRestaurant(backend, { name: 'Chinor Termiz' });
  await openApp();
  await page.getByRole('searchbox').fill('Chinor');
  const cardMissingFromBackup = page.getByRole('button', { name: 'Chinor Termiz' });
  await expect(cardMissingFromBackup).toBeVisible();

  await page.route(`${backend.url}/**`, (route) =>
    route.continue({ url: route.request().url().replace(backend.url, restoredServer.url) }),
  );
  await dispatchOnlineEvent(page);

  await expect(cardMissingFromBackup).toBeHidden();
  await expect(page.getByRole('button', { name: DEMO_RESTAURANT_NAME })).toBeVisible();
});
