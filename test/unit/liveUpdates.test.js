import { createEventSocket } from '../../services/eventSocket';
import { createFakeClock } from '../fakes/clock';
import { createTestRuntime, waitUntil } from '../support/testRuntime';

describe('with an open restaurant', () => {
  async function openRestaurant() {
    const harness = await createTestRuntime();
    const restaurant = harness.database.addRestaurant();
    const { catalogStore, restaurantStore } = await harness.launch();
    await restaurantStore.getState().loadRestaurant(restaurant.id);
    restaurantStore.getState().watchRestaurant(restaurant.id);
    await waitUntil(() =>
      expect(harness.server.listSubscriptions()).toEqual([{ restaurantIds: [restaurant.id] }]),
    );
    harness.database.addReview(restaurant, { stars: 4 });
    const getDetail = () => restaurantStore.getState().entries[restaurant.id].copy.restaurant;
    return { ...harness, catalogStore, getDetail, restaurantId: restaurant.id };
  }

  test('its event refreshes the detail and the summary', async () => {
    const { catalogStore, getDetail, restaurantId, server } = await openRestaurant();

    server.sendEvent({ type: 'restaurantChanged', restaurantId });

    await waitUntil(() => expect(getDetail().ratingAvg).toBe(4));
    await waitUntil(() => expect(catalogStore.getState().restaurants[0].ratingAvg).toBe(4));
  });

  test('a resync event refreshes it', async () => {
    const { getDetail, server } = await openRestaurant();

    server.sendEvent({ type: 'resync' });

    await waitUntil(() => expect(getDetail().ratingAvg).toBe(4));
  });

  test('a change that was missed while disconnected is fetched after the reconnect', async () => {
    const { adapters, getDetail, server } = await openRestaurant();
    server.dropSockets();
    await waitUntil(() => expect(adapters.clock.listPendingDelays()).toContain(1000));

    adapters.clock.advanceBy(1000);

    await waitUntil(() => expect(getDetail().ratingAvg).toBe(4));
  });

  test('the socket is open only in the foreground', async () => {
    const { emitForeground, server } = await openRestaurant();

    emitForeground(false);
    await waitUntil(() => expect(server.listSubscriptions()).toHaveLength(0));

    emitForeground(true);
    await waitUntil(() => expect(server.listSubscriptions()).toHaveLength(1));
  });
});

test.each([
  ['managedRestaurantChanged', ['manager', 'restaurants', 'list']],
  ['curatorQueueChanged', ['curator', 'restaurants']],
])('a %s event invalidates the query %j', async (type, queryKey) => {
  const { database, launch, server } = await createTestRuntime();
  const { queryClient, sessionStore } = await launch();
  const session = database.createSession();
  await sessionStore.getState().startSession(session);
  await waitUntil(() =>
    expect(server.listSubscriptions()).toMatchObject([{ token: session.token }]),
  );
  queryClient.setQueryData(queryKey, []);

  server.sendEvent({ type });

  await waitUntil(() => expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true));
});

describe('the event socket', () => {
  function subscribe(restaurantIds) {
    const clock = createFakeClock();
    const sockets = [];
    function createWebSocket(url) {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    }
    createEventSocket({
      adapters: { clock, createWebSocket },
      serverUrl: 'https://piyola.test',
      onEvent() {},
    }).setSubscription({ restaurantIds });
    return { clock, sockets };
  }

  function openIdleSocket() {
    const { clock, sockets } = subscribe(['id']);
    sockets[0].onopen();
    sockets[0].onmessage({ data: '{"type":"subscribed"}' });
    clock.advanceBy(30_000);
    return { clock, socket: sockets[0] };
  }

  test('stays closed with nothing to watch', () => {
    expect(subscribe([]).sockets).toEqual([]);
  });

  test('uses wss for an https server', () => {
    expect(subscribe(['id']).sockets[0].url).toBe('wss://piyola.test/events');
  });

  test('sends a ping after 30 idle seconds', () => {
    expect(openIdleSocket().socket.send).toHaveBeenLastCalledWith('{"type":"ping"}');
  });

  test('closes when a ping has no reply for 10 seconds', () => {
    const { clock, socket } = openIdleSocket();

    clock.advanceBy(10_000);

    expect(socket.close).toHaveBeenCalled();
  });

  test('stays open after a pong', () => {
    const { clock, socket } = openIdleSocket();

    socket.onmessage({ data: '{"type":"pong"}' });
    clock.advanceBy(10_000);

    expect(socket.close).not.toHaveBeenCalled();
  });

  test('doubles its reconnect delay up to 32 seconds', () => {
    const { clock, sockets } = subscribe(['id']);

    const delays = Array.from({ length: 7 }, () => {
      sockets.at(-1).onclose();
      const [delayMs] = clock.listPendingDelays();
      clock.advanceBy(delayMs);
      return delayMs / 1000;
    });

    expect(delays).toEqual([1, 2, 4, 8, 16, 32, 32]);
  });
});
