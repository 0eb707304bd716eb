import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { renderPrintSheet } from '../../Pages/Tables/printSheet';
import { addTable } from '../../dev/fakeServer/tableRoutes';
import { fillField, pressButton, pressDialogButton, pressRadio } from '../support/interactions';
import { testLoadStates } from '../support/loadStates';
import { prepareManagerScreen } from '../support/managerScreen';

async function prepareTables(labels = ['T1', 'T2'], restaurantOverrides = {}) {
  const app = await prepareManagerScreen('Tables', restaurantOverrides);
  labels.forEach((label) => addTable(app.restaurant, label));
  return app;
}

async function openTables(labels, restaurantOverrides) {
  const app = await prepareTables(labels, restaurantOverrides);
  await app.openScreen();
  return app;
}

const listCardLabels = (html) => [...html.matchAll(/<h2.*>(.*)<\/h2>/g)].map((match) => match[1]);

async function waitForArgument(mockFunction) {
  await waitFor(() => expect(mockFunction).toHaveBeenCalled());
  return mockFunction.mock.lastCall[0];
}

testLoadStates({
  prepareApp: prepareTables,
  getRoute: ({ restaurantPath }) => `GET ${restaurantPath}/tables`,
  contentText: '2 tables',
});

test('a restaurant without tables gets T1 to T40 from one number', async () => {
  const { restaurant } = await openTables([]);
  await pressButton('Add a range');
  await fillField('To', '40');
  await screen.findByText('40 new tables: T1, T2, …, T40');

  await pressDialogButton('Add');

  expect(await screen.findByText('40 tables')).toBeOnTheScreen();
  expect(restaurant.tables.map(({ label }) => label)).toEqual(
    Array.from({ length: 40 }, (_, index) => `T${index + 1}`),
  );
});

test('a range that ends before its start names the minimum', async () => {
  await openTables();
  await pressButton('Add a range');
  await fillField('To', '1');

  await pressDialogButton('Add');

  expect(await screen.findByText('At least 3')).toBeOnTheScreen();
});

test('a failed save keeps the range and gives the cause', async () => {
  const { server } = await openTables();
  await pressButton('Add a range');
  await fillField('To', '12');
  server.dropRequests();

  await pressDialogButton('Add');

  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('12')).toBeOnTheScreen();
});

test('a single table takes the next number and is previewed', async () => {
  await openTables();
  await pressButton('Add a table');

  await pressDialogButton('Add');

  expect(await screen.findByRole('img', { name: 'QR code of table T3' })).toBeOnTheScreen();
});

test('a label in use is refused', async () => {
  const { server, restaurantPath } = await openTables();
  const errors = [{ field: 'labels[0]', code: 'duplicate' }];
  server.failRequests(`POST ${restaurantPath}/tables`, {
    status: 422,
    code: 'validation_failed',
    errors,
  });
  await pressButton('Add a table');
  await fillField('Table label', 'T1');

  await pressDialogButton('Add');

  expect(await screen.findByText('This is already in use')).toBeOnTheScreen();
});

test("the preview encodes the selected table's URL", async () => {
  const { restaurant } = await openTables();

  await pressRadio('T2');

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(restaurant.tables[1].url);
});

test('a table can be renamed from its selected tile', async () => {
  await openTables();
  await pressRadio('T1');
  await pressButton('Rename table');
  await fillField('Table label', 'Terrace');

  await pressDialogButton('Save');

  expect(await screen.findByRole('radio', { name: 'Terrace' })).toBeOnTheScreen();
});

test('a table is deleted after a confirmation', async () => {
  const { restaurant } = await openTables();
  await pressButton('Actions for table T1');
  await pressButton('Delete table');

  await pressDialogButton('Delete');

  expect(await screen.findByText('1 table')).toBeOnTheScreen();
  expect(restaurant.tables).toMatchObject([{ label: 'T2' }]);
});

test('a draft says when its codes start to work', async () => {
  await openTables(['T1'], { status: 'draft' });

  expect(
    await screen.findByText(/They work once the restaurant is in the guide/),
  ).toBeOnTheScreen();
});

test('Print all prints a card per table', async () => {
  const { adapters } = await openTables();

  await pressButton('Print all');

  expect(listCardLabels(await waitForArgument(adapters.printer.printHtml))).toEqual(['T1', 'T2']);
});

test('one card is shared as a PDF named after its table', async () => {
  const { adapters } = await openTables();
  await pressButton('Actions for table T1');

  await pressButton('Share this card as a PDF');

  const { html, fileName } = await waitForArgument(adapters.printer.sharePdf);
  expect(listCardLabels(html)).toEqual(['T1']);
  expect(fileName).toBe('T1 - Anhor.pdf');
});

test('a failed print job is reported', async () => {
  const { adapters } = await openTables();
  adapters.printer.printHtml.mockRejectedValue(new Error('No print service'));

  await pressButton('Print all');

  expect(await screen.findByText(/^Could not print/)).toBeOnTheScreen();
});

test('the sheet refers to no file or host', async () => {
  const html = await renderPrintSheet('Anhor', [{ label: 'T1', url: 'https://piyola.test/r/1' }]);

  const schemes = [...html.matchAll(/(?:url\(|src=|href=)['"]?(#|[^:]*)/g)].map(
    (match) => match[1],
  );
  expect(new Set(schemes)).toEqual(new Set(['data', '#']));
});
