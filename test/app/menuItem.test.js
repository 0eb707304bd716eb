import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressDialogButton, pressRadio } from '../support/interactions';
import { launchMenuEditor, listStoredNames } from '../support/menuEditor';
import { getFirstItem } from '../support/menus';
import { signIn } from '../support/signedInArea';

async function launchNewItem({ price = '6000' } = {}) {
  const app = await launchMenuEditor();
  await pressButton('Add item: Choy');
  await fillField('Name', 'Qora choy');
  await fillField('Price', price);
  return { ...app, section: app.restaurant.menu[1] };
}

async function launchStoredItem() {
  const app = await launchMenuEditor();
  await pressButton(/^Toʻy oshi, /);
  return app;
}

const findNewItemRow = () => screen.findByRole('button', { name: /^Qora choy, / });

test('a new item is stored with the price and weight as they were meant', async () => {
  const { section } = await launchNewItem({ price: '6.000' });
  await fillField('Portion size', '0,5');
  await pressRadio('l');

  await pressButton('Save');

  await findNewItemRow();
  expect(section.items[1]).toMatchObject({ priceUzs: 6000, weight: 500, unit: 'ml' });
});

test('an ambiguous price gets a message', async () => {
  await launchNewItem({ price: '6000 / 9000' });

  await pressButton('Save');

  expect(await screen.findByText(/This is more than one price/)).toBeOnTheScreen();
});

test('a price that looks like thousands is stored only after a confirmation', async () => {
  const { section } = await launchNewItem({ price: '45' });

  await pressButton('Save');
  await screen.findByText(/^Is the price really 45/);
  expect(section.items).toHaveLength(1);
  await pressDialogButton(/^Yes, 45/);

  await findNewItemRow();
  expect(section.items[1].priceUzs).toBe(45);
});

test('"Save, add next" opens an empty form in the same section', async () => {
  await launchNewItem();

  await pressButton('Save, add next');

  await screen.findByText('Saved: Qora choy');
  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
  expect(screen.getByRole('button', { name: 'Section: Choy' })).toBeOnTheScreen();
});

test('a failed save keeps the input and shows the cause', async () => {
  const { server } = await launchNewItem();
  server.dropRequests();

  await pressButton('Save');

  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Qora choy');
});

test('saving again after a lost response stores one item, with the latest input', async () => {
  const { server, section } = await launchNewItem();
  const endFault = server.dropResponses(`POST /manager/sections/${section.id}/items`);
  await pressButton('Save');
  await screen.findByText(/The server cannot be reached/);
  endFault();
  await fillField('Price', '7000');

  await pressButton('Save');

  await screen.findByText('Saved: Qora choy');
  expect(section.items.map((item) => item.priceUzs)).toEqual([5000, 7000]);
});

test('saving again after a failure keeps an older item of the same name', async () => {
  const { server, section } = await launchNewItem();
  await fillField('Name', 'Koʻk choy');
  const endFault = server.dropRequests();
  await pressButton('Save');
  await screen.findByText(/The server cannot be reached/);
  endFault();

  await pressButton('Save');

  await screen.findByText('Saved: Koʻk choy');
  expect(section.items.map((item) => item.priceUzs)).toEqual([5000, 6000]);
});

test('the form can be saved after an expired session is renewed', async () => {
  const { server } = await launchNewItem();
  server.database.usersByToken.clear();
  await pressButton('Save');

  await signIn('manager@piyola.test');
  await pressButton('Save');

  expect(await findNewItemRow()).toBeOnTheScreen();
});

test('leaving with unsaved input asks first', async () => {
  await launchNewItem();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an uploaded photo is stored with the item', async () => {
  const { server, section } = await launchNewItem();
  await pressButton(/Add a photo/);
  await screen.findByText('Replace photo');

  await pressButton('Save');

  await findNewItemRow();
  const [upload] = server.findRequests('POST /manager/photos');
  expect(section.items[1].photo).toBe(upload.response.body.id);
});

test('the item is not saved while its photo uploads', async () => {
  const { server } = await launchNewItem();
  server.delayRequests('POST /manager/photos');
  await pressButton(/Add a photo/);

  await pressButton('Save');

  expect(await screen.findByText(/The photo is not uploaded yet/)).toBeOnTheScreen();
});

test('the list shows an edited price', async () => {
  await launchStoredItem();

  await fillField('Price', '47 000');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Toʻy oshi, 47/ })).toBeOnTheScreen();
});

test('choosing another section moves the item', async () => {
  const { restaurant } = await launchStoredItem();

  await pressButton('Section: Osh');
  await pressRadio('Choy');
  await pressButton('Save');

  await waitFor(() => expect(listStoredNames(restaurant)[1]).toEqual(['Koʻk choy', 'Toʻy oshi']));
});

test('a confirmed deletion removes the item', async () => {
  const { restaurant } = await launchStoredItem();

  await pressButton('Delete item');
  await pressDialogButton('Delete');

  await waitFor(() => expect(getFirstItem(restaurant).name).toBe('Choyxona oshi'));
  expect(screen.queryByText('Toʻy oshi')).toBeNull();
});
