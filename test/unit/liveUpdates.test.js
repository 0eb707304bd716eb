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

  test('the socket closes in the background', async () => {
    const { emitForeground, server } = await openRestaurant();

    emitForeground(false);

    await waitUntil(() => expect(server.listSubscriptions()).toHaveLength(0));
  });

  test('the socket reopens in the foreground', async () => {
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
