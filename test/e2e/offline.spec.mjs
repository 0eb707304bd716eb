import { runCommand } from '../../dev/launcher/processes.mjs';
import { startServer } from '../../dev/launcher/server.mjs';
import { createTermezRestaurant } from './support/apiSteps.mjs';
import { openRestaurant, openRestaurantTab } from './support/dinerSteps.mjs';
import { expect, test as baseTest } from './support/fixtures.mjs';

const RESTAURANT_NAME = 'Chinor Osh Markazi';

const test = baseTest.extend({
  /** A second server, on a backup that is taken before the test starts. */
  restoredServer: async ({ backend }, provide, testInfo) => {
    const executablePath = process.env.E2E_SERVER_EXECUTABLE;
    const dataDirectory = testInfo.outputPath('backup');
    await runCommand(executablePath, ['create-backup', dataDirectory], {
      env: { DATA_DIRECTORY: backend.dataDirectory },
    });
    const server = await startServer({
      executablePath,
      dataDirectory,
      smtpUrl: backend.smtpSink.url,
      allowedOrigins: [process.env.E2E_PREVIEW_URL],
    });
    await provide(server);
    await server.stop();
  },
});

async function fetchFirstItem(backend) {
  const { id } = await backend.findRestaurant(RESTAURANT_NAME);
  return (await backend.diner.get(`/restaurants/${id}`)).menu[0].items[0];
}

async function openMenu(page, t) {
  await openRestaurant(page, RESTAURANT_NAME);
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
  const lostCard = page.getByRole('button', { name: 'Chinor Termiz' });
  await expect(lostCard).toBeVisible();

  await page.route(`${backend.url}/**`, (route) =>
    route.continue({ url: route.request().url().replace(backend.url, restoredServer.url) }),
  );
  await page.evaluate(() => window.dispatchEvent(new Event('online')));

  await expect(lostCard).toBeHidden();
  await expect(page.getByRole('button', { name: RESTAURANT_NAME })).toBeVisible();
});
