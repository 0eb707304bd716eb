import { screen, waitFor } from '@testing-library/react-native';
import { EXPORTED_MENU_BYTES } from '../../dev/fakeServer/menuRoutes';
import { pressButton } from '../support/interactions';
import { launchMenuEditor } from '../support/menuEditor';

const NEW_ITEM = {
  row: 2,
  action: 'add',
  name: 'Patir',
  description: '',
  priceUzs: 8000,
  previousPriceUzs: null,
  weight: null,
  unit: null,
};
const RANGE_ERROR = { row: 3, field: 'price', code: 'price_range', value: '30-40 000' };

async function launchImport({ items = [NEW_ITEM], errors = [], menu } = {}) {
  const app = await launchMenuEditor({ menu });
  const fileContent = { sections: [{ title: 'Non', isNew: true, items }], errors };
  app.adapters.documentPicker.readBytes.mockResolvedValue(Buffer.from(JSON.stringify(fileContent)));
  await pressButton('Import and export');
  return { ...app, importRoute: `POST ${app.restaurantPath}/menu/import` };
}

test('the preview shows a changed price', async () => {
  await launchImport({
    items: [{ ...NEW_ITEM, action: 'update', priceUzs: 900, previousPriceUzs: 800 }],
  });

  await pressButton('Choose a file');

  expect(await screen.findByText(/^800 → 900/)).toBeOnTheScreen();
});

test('the preview stores nothing', async () => {
  const { restaurant } = await launchImport({ menu: [] });

  await pressButton('Choose a file');

  await screen.findByText('Patir');
  expect(restaurant.menu).toEqual([]);
});

test('a confirmed import shows in the menu editor', async () => {
  await launchImport({ menu: [] });
  await pressButton('Choose a file');

  await pressButton('Import');

  expect(await screen.findByRole('switch', { name: 'Available: Patir' })).toBeOnTheScreen();
});

test('an invalid row shows its location and cause', async () => {
  await launchImport({ errors: [{ ...RANGE_ERROR, sheet: 'Bar' }] });

  await pressButton('Choose a file');

  expect(await screen.findByText('Bar · Row 3 · Price')).toBeOnTheScreen();
  expect(screen.getByText('This is a range. Enter one exact price')).toBeOnTheScreen();
});

test('invalid rows can be skipped', async () => {
  await launchImport({ errors: [RANGE_ERROR] });
  await pressButton('Choose a file');

  await pressButton('Skip 1 row and import');

  expect(await screen.findByText('Menu imported: 1 added, 0 updated')).toBeOnTheScreen();
});

test('a file that changes nothing cannot be imported', async () => {
  await launchImport({ items: [{ ...NEW_ITEM, action: 'unchanged' }] });

  await pressButton('Choose a file');

  expect(await screen.findByText('Nothing to change')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

test('progress shows while the file is checked', async () => {
  const { server, importRoute } = await launchImport();
  server.delayRequests(importRoute);

  await pressButton('Choose a file');

  expect(await screen.findByRole('progressbar', { name: 'Checking the file' })).toBeOnTheScreen();
});

test('a file over the size limit is refused before it is read', async () => {
  const { documentPicker } = (await launchImport()).adapters;
  documentPicker.pickDocument.mockResolvedValue({ name: 'menu.xlsx', size: 6_000_000 });

  await pressButton('Choose a file');

  expect(await screen.findByText(/The file is larger than 5\sMB/)).toBeOnTheScreen();
  expect(documentPicker.readBytes).not.toHaveBeenCalled();
});

test('a check that failed offline can be retried with the same file', async () => {
  const { server, importRoute } = await launchImport();
  const endFault = server.dropRequests(importRoute);
  await pressButton('Choose a file');
  await screen.findByText(/The server cannot be reached/);

  endFault();
  await pressButton('Retry');

  expect(await screen.findByText('Patir')).toBeOnTheScreen();
});

test('a failed import keeps the preview and shows the cause', async () => {
  const { server, importRoute } = await launchImport();
  await pressButton('Choose a file');
  await screen.findByText('Patir');
  server.failRequests(importRoute);

  await pressButton('Import');

  expect(await screen.findByText(/The server has a problem/)).toBeOnTheScreen();
  expect(screen.getByText('Patir')).toBeOnTheScreen();
});

test('the export is shared under the name of the restaurant', async () => {
  const { shareBytes } = (await launchImport()).adapters.fileSharer;

  await pressButton(/Export the menu/);

  await waitFor(() => expect(shareBytes).toHaveBeenCalled());
  const [{ fileName, bytes }] = shareBytes.mock.lastCall;
  expect(fileName).toBe('Menu Anhor.xlsx');
  expect(Buffer.from(bytes)).toEqual(EXPORTED_MENU_BYTES);
});

test("a failed export shows the server's cause", async () => {
  const { server, restaurantPath } = await launchImport();
  server.failRequests(`GET ${restaurantPath}/menu/export`, { status: 503, code: 'server_busy' });

  await pressButton(/Export the menu/);

  expect(await screen.findByText(/The server is busy/)).toBeOnTheScreen();
});

test('the export of an empty menu is offered as the template', async () => {
  await launchImport({ menu: [] });

  expect(await screen.findByText('Get the template')).toBeOnTheScreen();
});
