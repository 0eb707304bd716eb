import { randomUUID } from 'node:crypto';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { SEARCH_DEBOUNCE_MS } from '../../hooks/useDebouncedText';
import {
  expireDoubleTapGuard,
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
  pressRadio,
} from '../support/interactions';
import { sendLiveEvent } from '../support/liveEvents';
import { testLoadStates } from '../support/loadStates';
import { buildMenu } from '../support/menus';
import { openSignedInArea } from '../support/signedInArea';
import { createTestApp } from '../support/testApp';

const STALE_MESSAGE = 'The manager has just changed this restaurant. Check it again.';

async function prepareQueue(overrides) {
  const app = await createTestApp({ role: 'curator' });
  const restaurant = app.server.database.addRestaurant({
    name: 'Anhor',
    status: 'pending',
    ...overrides,
  });
  async function openScreen() {
    await app.launch();
    await openSignedInArea();
  }
  return { ...app, restaurant, openScreen };
}

async function preparePreview(overrides) {
  const app = await prepareQueue(overrides);
  async function openScreen() {
    await app.openScreen();
    await pressControl('tab', 'All places');
    await pressButton(/^Anhor/);
  }
  return { ...app, openScreen };
}

async function searchRestaurants({ clock }, text) {
  await pressControl('tab', 'All places');
  await fillField('Name, category or district', text);
  await act(async () => clock.advanceBy(SEARCH_DEBOUNCE_MS));
}

describe('pending restaurants', () => {
  testLoadStates({
    prepareApp: prepareQueue,
    getRoute: () => 'GET /curator/restaurants',
    contentText: 'Anhor',
  });

  test('an approved restaurant leaves the queue', async () => {
    const { restaurant, openScreen } = await prepareQueue();
    await openScreen();

    await pressButton('Approve: Anhor');

    expect(await screen.findByText('No restaurants are waiting')).toBeOnTheScreen();
    expect(restaurant.status).toBe('approved');
  });

  describe('after an approval, the next card', () => {
    async function approveFirstOfTwo() {
      const app = await prepareQueue();
      app.server.database.addRestaurant({ name: 'Bahor', status: 'pending' });
      await app.openScreen();
      await pressButton('Approve: Anhor');
      await screen.findByText('Pending · 1');
      return app;
    }

    test('ignores the second tap of a double tap', async () => {
      await approveFirstOfTwo();

      expect(screen.getByRole('button', { name: 'Approve: Bahor' })).toBeDisabled();
    });

    test('accepts a later tap', async () => {
      const { adapters } = await approveFirstOfTwo();
      await expireDoubleTapGuard(adapters);

      await pressButton('Approve: Bahor');

      expect(await screen.findByText('No restaurants are waiting')).toBeOnTheScreen();
    });
  });

  test('an approved restaurant is in the Places list without a refresh', async () => {
    const { openScreen } = await prepareQueue();
    await openScreen();
    await pressButton('Approve: Anhor');
    await screen.findByText('No restaurants are waiting');

    await pressButton('Back');
    await openTab('Places');

    expect(await screen.findByRole('button', { name: /^Anhor/ })).toBeOnTheScreen();
  });

  test('approving a stale revision opens the current preview and says why', async () => {
    const { restaurant, openScreen } = await prepareQueue();
    await openScreen();
    await screen.findByText('Anhor');
    Object.assign(restaurant, { revision: 2, description: 'Edited text' });

    await pressButton('Approve: Anhor');

    expect(await screen.findByText(STALE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Edited text')).toBeOnTheScreen();
  });

  test('a rejection needs a reason', async () => {
    const { openScreen } = await prepareQueue();
    await openScreen();
    await pressButton('Reject: Anhor');

    await pressDialogButton('Reject');

    expect(await screen.findByText('This is required')).toBeOnTheScreen();
  });

  test('a rejection stores its reason', async () => {
    const { restaurant, openScreen } = await prepareQueue();
    await openScreen();
    await pressButton('Reject: Anhor');
    await fillField('Reason', ' Wrong pin ');

    await pressDialogButton('Reject');

    await screen.findByText('No restaurants are waiting');
    expect(restaurant).toMatchObject({ status: 'rejected', rejectReason: 'Wrong pin' });
  });

  test('a failed rejection keeps the reason and gives the cause', async () => {
    const { server, openScreen } = await prepareQueue();
    await openScreen();
    await pressButton('Reject: Anhor');
    await fillField('Reason', 'Wrong pin');
    server.dropRequests();

    await pressDialogButton('Reject');

    expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Wrong pin')).toBeOnTheScreen();
  });

  test('a submission arrives live', async () => {
    const { server, openScreen } = await prepareQueue();
    await openScreen();
    await screen.findByText('Anhor');
    server.database.addRestaurant({ name: 'Bahor', status: 'pending' });

    await sendLiveEvent(server, { type: 'curatorQueueChanged' });

    expect(await screen.findByText('Bahor')).toBeOnTheScreen();
  });

  describe('a queue of 200', () => {
    async function openLongQueue() {
      const { server, openScreen } = await prepareQueue();
      for (let index = 1; index < 200; index += 1) {
        server.database.addRestaurant({ status: 'pending' });
      }
      await openScreen();
    }

    test('shows its total', async () => {
      await openLongQueue();

      expect(await screen.findByText('Pending · 200')).toBeOnTheScreen();
    });

    test('mounts only the first cards', async () => {
      await openLongQueue();

      expect((await screen.findAllByText('Approve')).length).toBeLessThan(25);
    });
  });
});

describe('preview', () => {
  testLoadStates({
    prepareApp: preparePreview,
    getRoute: ({ restaurant }) => `GET /curator/restaurants/${restaurant.id}`,
    contentText: 'Opening hours',
  });

  test('the profile has the photos, the pin and the hours', async () => {
    const { openScreen } = await preparePreview({ photos: [randomUUID(), randomUUID()] });

    await openScreen();

    expect(await screen.findAllByRole('button', { name: /^Photo/ })).toHaveLength(2);
    expect(screen.getByRole('img', { name: 'Restaurant location' })).toBeOnTheScreen();
    expect(screen.getAllByText(/^09:00/)).toHaveLength(7);
  });

  test('the menu tab lists the dishes', async () => {
    const { openScreen } = await preparePreview({ menu: buildMenu({ name: 'Manti' }) });
    await openScreen();

    await pressControl('tab', 'Menu · 1');

    expect(await screen.findByText('Manti')).toBeOnTheScreen();
  });

  test('after a 409 the reloaded revision can be approved', async () => {
    const { restaurant, openScreen } = await preparePreview();
    await openScreen();
    await screen.findByText('Opening hours');
    restaurant.revision = 2;
    await pressButton('Approve');
    await screen.findByText(STALE_MESSAGE);

    await pressButton('Approve');

    expect(await screen.findByText('All places')).toBeOnTheScreen();
    expect(restaurant.status).toBe('approved');
  });

  test('hiding a restaurant shows the reason', async () => {
    const { openScreen } = await preparePreview({ status: 'approved' });
    await openScreen();
    await pressButton('Hide');
    await fillField('Reason', 'Closed down');

    await pressDialogButton('Hide');

    expect(await screen.findByText('Hidden: Closed down')).toBeOnTheScreen();
  });

  test('a hidden restaurant can be restored', async () => {
    const { openScreen } = await preparePreview({ status: 'hidden', hideReason: 'Closed down' });
    await openScreen();

    await pressButton('Restore');

    expect(await screen.findByText('Approved')).toBeOnTheScreen();
  });

  test.each([
    ['visible', 'Hide', 'Restore'],
    ['hidden', 'Restore', 'Hide'],
  ])('a %s review offers %s, and then %s', async (status, buttonName, expectedButtonName) => {
    const { server, restaurant, openScreen } = await preparePreview({ status: 'approved' });
    server.database.addReview(restaurant, { status });
    await openScreen();
    await pressControl('tab', 'Reviews · 1');

    await pressButton(buttonName);

    expect(await screen.findByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
  });
});

test.each([
  ['Hide', 'hidden'],
  ['Keep', 'visible'],
])('%s makes a reported review %s and closes the report', async (buttonName, expectedStatus) => {
  const { server, restaurant, openScreen } = await prepareQueue();
  const review = server.database.addReview(restaurant, { status: 'reported' });
  await openScreen();
  await pressControl('tab', 'Reports · 1');

  await pressButton(buttonName);

  expect(await screen.findByText('No reported reviews')).toBeOnTheScreen();
  expect(review.status).toBe(expectedStatus);
});

test('a double tap on Keep does not decide the next report', async () => {
  const { server, restaurant, openScreen } = await prepareQueue();
  server.database.addReview(restaurant, { status: 'reported' });
  server.database.addReview(restaurant, { status: 'reported' });
  await openScreen();
  await pressControl('tab', 'Reports · 2');

  await fireEventAsync.press((await screen.findAllByRole('button', { name: 'Keep' }))[0]);

  await screen.findByText('Reports · 1');
  expect(screen.getByRole('button', { name: 'Keep' })).toBeDisabled();
});

describe('search', () => {
  test('text narrows the list', async () => {
    const { adapters, server, openScreen } = await prepareQueue();
    server.database.addRestaurant({ name: 'Bahor', status: 'hidden' });
    await openScreen();

    await searchRestaurants(adapters, 'Bah');

    await screen.findByText('Bahor');
    await waitFor(() => expect(screen.queryAllByText('Anhor').length).toBe(0));
  });

  test('a status without restaurants says so', async () => {
    const { openScreen } = await prepareQueue();
    await openScreen();
    await pressControl('tab', 'All places');

    await pressRadio('Hidden');

    expect(await screen.findByText('No restaurants found')).toBeOnTheScreen();
  });
});
