import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { createStoredValue } from '../../services/storedValue';
import { MINUTE_MS } from '../../utils/tashkentTime';
import { openTab, pressButton, pressDialogButton } from '../support/interactions';
import { ALREADY_RATED, openRateScreen, sendReview } from '../support/restaurantSteps';

test('a 409 shows that the place is already rated', async () => {
  const { server } = await openRateScreen();
  server.failRequests('POST /reviews', { status: 409, code: 'duplicate_review' });

  await sendReview();

  expect(await screen.findByText(ALREADY_RATED)).toBeOnTheScreen();
});

describe('a review whose response was lost', () => {
  async function resendReview() {
    const { adapters, server } = await openRateScreen();
    const endFault = server.dropResponses('POST /reviews');
    await sendReview();
    await screen.findByText('Will send when online');
    endFault();
    adapters.clock.advanceBy(5000);
    return server;
  }

  test('is announced as sent, not as already rated', async () => {
    await resendReview();

    expect(await screen.findByText(/Your review of Chinor Osh Markazi was sent/)).toBeOnTheScreen();
    expect(screen.queryByText(ALREADY_RATED)).toBeNull();
  });

  test('is stored once', async () => {
    const server = await resendReview();
    await screen.findByText(/was sent/);

    expect(server.database.reviews).toHaveLength(1);
  });
});

describe('a queued review', () => {
  async function queueReview(startFault = (server) => server.dropRequests()) {
    const app = await openRateScreen();
    const endFault = startFault(app.server);
    await sendReview({ comment: 'Tasty' });
    await fireEventAsync.press(await screen.findByText('Will send when online'));
    return { ...app, endFault };
  }

  async function openUnsentReviews(launch) {
    await launch();
    await openTab('Settings');
    await pressButton(/Unsent reviews/);
  }

  test('shows in Reviews after a restart', async () => {
    const { openRestaurant } = await queueReview();

    await openRestaurant('Reviews');

    expect(await screen.findByText('Tasty')).toBeOnTheScreen();
    expect(screen.getByText('Will send when online')).toBeOnTheScreen();
  });

  test('is offered for editing instead of a second review', async () => {
    await queueReview();

    await pressButton('Rate this place');
    await screen.findByText(ALREADY_RATED);
    await pressButton('Edit review');

    expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Tasty');
  });

  async function exhaustAttempts() {
    const { adapters, server, endFault } = await queueReview((fakeServer) =>
      fakeServer.failRequests('POST /reviews'),
    );
    await openTab('Reviews');
    const storedQueue = createStoredValue(adapters.keyValueStore, 'reviewQueue');
    for (let attempts = 2; attempts <= 10; attempts += 1) {
      adapters.clock.advanceBy(5 * MINUTE_MS);
      await waitFor(async () =>
        expect(await storedQueue.read()).toMatchObject({ pendingReviews: [{ attempts }] }),
      );
    }
    return { server, endFault };
  }

  test('is "Not sent", with the cause, after 10 attempts', async () => {
    await exhaustAttempts();

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
    expect(screen.getByText(/The server has a problem/)).toBeOnTheScreen();
  });

  test('is sent by Retry after its last attempt', async () => {
    const { server, endFault } = await exhaustAttempts();
    await screen.findByText('Not sent');

    endFault();
    await pressButton('Retry');

    await waitFor(() => expect(server.database.reviews).toMatchObject([{ comment: 'Tasty' }]));
  });

  test('names its restaurant when a 409 refuses it in the background', async () => {
    const { adapters, server, endFault } = await queueReview();
    endFault();
    server.failRequests('POST /reviews', { status: 409, code: 'duplicate_review' });

    adapters.clock.advanceBy(5000);

    await screen.findByText(ALREADY_RATED);
    const toast = screen.UNSAFE_getByProps({ role: 'status' });
    expect(within(toast).getByText('Chinor Osh Markazi')).toBeOnTheScreen();
  });

  test('can be edited from Settings', async () => {
    const { server, launch, endFault } = await queueReview();
    await openUnsentReviews(launch);

    await pressButton('Edit');
    endFault();
    await sendReview({ stars: 2 });

    await waitFor(() =>
      expect(server.database.reviews).toMatchObject([{ stars: 2, comment: 'Tasty' }]),
    );
  });

  test('can be deleted from Settings', async () => {
    const { launch } = await queueReview();
    await openUnsentReviews(launch);

    await pressButton('Delete');
    await pressDialogButton('Delete');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });

  test('returns after a failed read of the queue', async () => {
    const { adapters, launch } = await queueReview();
    const { getItem } = adapters.keyValueStore;
    const failingRead = jest
      .spyOn(adapters.keyValueStore, 'getItem')
      .mockImplementation((key) =>
        key === 'reviewQueue' ? Promise.reject(new Error('database is locked')) : getItem(key),
      );
    await openUnsentReviews(launch);
    await screen.findByText(/Nothing has been deleted/);

    failingRead.mockRestore();
    await pressButton('Retry');

    expect(await screen.findByText('Tasty')).toBeOnTheScreen();
  });
});
