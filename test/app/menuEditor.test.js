import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  pressRadio,
  returnFromBackground,
} from '../support/interactions';
import { testLoadStates } from '../support/loadStates';
import { launchMenuEditor, listStoredNames, prepareMenuEditor } from '../support/menuEditor';
import { buildMenu, getFirstItem } from '../support/menus';
import { activateDragHandle, listSortableNames } from '../support/sortableLists';

const findSwitch = (name, checked) =>
  screen.findByRole('switch', { name: `Available: ${name}`, checked });

const toggleAvailability = (name) => pressControl('switch', `Available: ${name}`);

const buildLongMenu = (itemCount) =>
  buildMenu(...Array.from({ length: itemCount }, (_, index) => ({ name: `Taom ${index + 1}` })));

describe('states', () => {
  testLoadStates({
    prepareApp: prepareMenuEditor,
    getRoute: ({ restaurantPath }) => `GET ${restaurantPath}/menu`,
    contentText: 'Toʻy oshi',
  });

  test('returning to the app offline keeps the menu under a banner', async () => {
    const { adapters, server } = await launchMenuEditor();
    await screen.findByText('Toʻy oshi');

    server.dropRequests();
    await returnFromBackground(adapters);

    expect(await screen.findByText(/^Offline — showing saved data/)).toBeOnTheScreen();
    expect(screen.getByText('Toʻy oshi')).toBeOnTheScreen();
  });

  test('a menu of 2,000 items mounts only the rows near the screen', async () => {
    await launchMenuEditor({ menu: buildLongMenu(2000) });

    expect((await screen.findAllByRole('switch')).length).toBeLessThan(30);
  });

  test('a search in Cyrillic finds an item far down the menu', async () => {
    await launchMenuEditor({ menu: buildLongMenu(300) });

    await fillField('Search the menu', 'таом 299');

    expect(await screen.findByText('Taom 299')).toBeOnTheScreen();
  });
});

describe('sections', () => {
  test('the first section replaces the empty state', async () => {
    await launchMenuEditor({ menu: [] });
    await screen.findByText('The menu is empty');

    await pressButton('Add section');
    await fillField('Section name', 'Salatlar');
    await pressDialogButton('Add');

    expect(await screen.findByRole('button', { name: 'Add item: Salatlar' })).toBeOnTheScreen();
  });

  test('a refused section keeps its name and shows the cause', async () => {
    const { server, restaurantPath } = await launchMenuEditor();
    const errors = [{ field: 'sections', code: 'too_many', limit: 100 }];
    server.failRequests(`POST ${restaurantPath}/sections`, {
      status: 422,
      code: 'validation_failed',
      errors,
    });

    await pressButton('Add section');
    await fillField('Section name', 'Salatlar');
    await pressDialogButton('Add');

    expect(await screen.findByText('There can be at most 100')).toBeOnTheScreen();
    expect(screen.getByLabelText('Section name')).toHaveDisplayValue('Salatlar');
  });

  test('adding a section again after a lost response stores it once', async () => {
    const { restaurant, server, restaurantPath } = await launchMenuEditor();
    const endFault = server.dropResponses(`POST ${restaurantPath}/sections`);
    await pressButton('Add section');
    await fillField('Section name', 'Salatlar');
    await pressDialogButton('Add');
    await screen.findByText(/The server cannot be reached/);
    endFault();

    await pressDialogButton('Add');

    await waitFor(() => expect(screen.queryByLabelText('Section name')).not.toBeOnTheScreen());
    expect(restaurant.menu.map(({ title }) => title)).toEqual(['Osh', 'Choy', 'Salatlar']);
  });

  test('a renamed section shows its new name', async () => {
    await launchMenuEditor();

    await pressButton('Section actions: Choy');
    await pressButton('Rename section');
    await fillField('Section name', 'Ichimliklar');
    await pressDialogButton('Save');

    expect(await screen.findByRole('heading', { name: 'Ichimliklar' })).toBeOnTheScreen();
  });

  test('the deletion warning counts the items of the section', async () => {
    await launchMenuEditor();
    await pressButton('Section actions: Osh');

    await pressButton('Delete section');

    expect(await screen.findByText(/Its 2 items are deleted too/)).toBeOnTheScreen();
  });

  test('a confirmed deletion removes the section', async () => {
    const { restaurant } = await launchMenuEditor();
    await pressButton('Section actions: Osh');
    await pressButton('Delete section');

    await pressDialogButton('Delete');

    await waitFor(() => expect(listStoredNames(restaurant)).toEqual([['Koʻk choy']]));
  });

  test('a section can be moved without dragging', async () => {
    const { restaurant } = await launchMenuEditor();

    await pressButton('Section actions: Choy');
    await pressButton('Move up');

    await waitFor(() => expect(restaurant.menu.map(({ title }) => title)).toEqual(['Choy', 'Osh']));
  });
});

describe('availability', () => {
  test('the switch changes before the server answers', async () => {
    const { server, restaurant } = await launchMenuEditor();
    server.delayRequests(`PUT /manager/items/${getFirstItem(restaurant).id}`);

    await toggleAvailability('Toʻy oshi');

    expect(await findSwitch('Toʻy oshi', false)).toBeOnTheScreen();
  });

  test('the switch changes no other field', async () => {
    const menu = buildMenu({ description: 'Devzira', weight: 350, unit: 'g' });
    const { restaurant } = await launchMenuEditor({ menu });
    const expectedItem = { ...getFirstItem(restaurant), available: false };

    await toggleAvailability('Toʻy oshi');

    await waitFor(() => expect(getFirstItem(restaurant)).toEqual(expectedItem));
  });

  test('the switch keeps a price that was changed on another phone', async () => {
    const { restaurant } = await launchMenuEditor();
    await findSwitch('Toʻy oshi', true);
    getFirstItem(restaurant).priceUzs = 50_000;

    await toggleAvailability('Toʻy oshi');

    await waitFor(() => expect(getFirstItem(restaurant).available).toBe(false));
    expect(getFirstItem(restaurant).priceUzs).toBe(50_000);
  });

  test('a failed change is undone with a message', async () => {
    const { server, restaurant } = await launchMenuEditor();
    server.failRequests(`PUT /manager/items/${getFirstItem(restaurant).id}`);

    await toggleAvailability('Toʻy oshi');

    expect(await screen.findByText(/The server has a problem/)).toBeOnTheScreen();
    expect(await findSwitch('Toʻy oshi', true)).toBeOnTheScreen();
  });

  test('undoing a failed change keeps a later one', async () => {
    const { server, restaurant } = await launchMenuEditor();
    server.failRequests(`PUT /manager/items/${getFirstItem(restaurant).id}`);

    await toggleAvailability('Toʻy oshi');
    await toggleAvailability('Koʻk choy');

    await waitFor(() => expect(restaurant.menu[1].items[0].available).toBe(false));
    expect(await findSwitch('Toʻy oshi', true)).toBeOnTheScreen();
    expect(await findSwitch('Koʻk choy', false)).toBeOnTheScreen();
  });

  test('two taps on a slow connection store the second value', async () => {
    const { server, restaurant } = await launchMenuEditor();
    const route = `PUT /manager/items/${getFirstItem(restaurant).id}`;
    const releaseRequests = server.delayRequests(route);
    await toggleAvailability('Toʻy oshi');
    await findSwitch('Toʻy oshi', false);

    await toggleAvailability('Toʻy oshi');
    releaseRequests();

    await waitFor(() =>
      expect(server.findRequests(route).map(({ body }) => body.available)).toEqual([false, true]),
    );
  });
});

describe('item order', () => {
  test('an item can be moved without dragging', async () => {
    const { restaurant } = await launchMenuEditor();

    await activateDragHandle('Toʻy oshi');
    await pressButton('Move down');

    await waitFor(() => expect(getFirstItem(restaurant).name).toBe('Choyxona oshi'));
    expect(listSortableNames()).toEqual(['Choyxona oshi', 'Toʻy oshi', 'Koʻk choy']);
  });

  test('an item moves to the end of another section', async () => {
    const { restaurant } = await launchMenuEditor();

    await activateDragHandle('Toʻy oshi');
    await pressButton('Move to another section');
    await pressRadio('Choy');

    await waitFor(() => expect(listStoredNames(restaurant)[1]).toEqual(['Koʻk choy', 'Toʻy oshi']));
  });

  test('a move in an outdated menu is undone with the cause', async () => {
    const { server, restaurantPath } = await launchMenuEditor();
    server.failRequests(`PUT ${restaurantPath}/menu/order`, {
      status: 422,
      code: 'validation_failed',
    });

    await activateDragHandle('Toʻy oshi');
    await pressButton('Move down');

    expect(await screen.findByText(/The menu was changed on another phone/)).toBeOnTheScreen();
    await waitFor(() => expect(listSortableNames()[0]).toBe('Toʻy oshi'));
  });
});
