// Runs the review stores without sockets, so that a test controls every step of an attempt.
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createStore } from 'zustand';
import { createReviewQueueStore } from '../../stores/reviewQueueStore';
import { createReviewSenderStore, startReviewSender } from '../../stores/reviewSenderStore';
import { createToastStore } from '../../stores/toastStore';
import { createFakeClock } from '../fakes/clock';
import { createFakeKeyValueStore } from '../fakes/keyValueStore';

export const flushPromises = () => setImmediate();

export const buildDraft = (overrides) => ({
  id: randomUUID(),
  restaurantId: 'chinor',
  restaurantName: 'Chinor',
  questionnaire: null,
  stars: 4,
  answers: {},
  comment: null,
  tableToken: null,
  ...overrides,
});

export function createQueueHarness() {
  const clock = createFakeClock();
  const keyValueStore = createFakeKeyValueStore();
  const serverReviews = [];
  let runtime;
  let stopSender;

  async function storeReview(_path, payload) {
    const findReview = () => serverReviews.find(({ id }) => id === payload.id);
    if (!findReview()) serverReviews.push({ ...payload, createdAt: '2027-01-04T07:00:00Z' });
    return { data: findReview() };
  }
  const post = jest.fn(storeReview);

  return {
    clock,
    keyValueStore,
    post,
    serverReviews,
    getQueue: () => runtime.reviewQueueStore.getState(),
    getSender: () => runtime.reviewSenderStore.getState(),
    getToast: () => runtime.toastStore.getState().toast,
    setOffline: () => runtime.connectionStore.setState({ isOffline: true }),
    restoreServer: () => post.mockImplementation(storeReview),
    /** The server stores each review, and the app gets the result of `respond` instead. */
    loseResponses: (respond) =>
      post.mockImplementation((path, payload) => storeReview(path, payload).then(respond)),

    /** Starts the stores afresh on the same storage. */
    async launch() {
      stopSender?.();
      runtime = {
        adapters: { clock, createUuid: randomUUID },
        client: { post },
        durableStore: keyValueStore,
        connectionStore: createStore(() => ({ isOffline: false, reconnectCount: 0 })),
        restaurantStore: createStore(() => ({ refreshRestaurant() {} })),
        settingsStore: createStore(() => ({ language: 'en' })),
        tableStore: createStore(() => ({ forgetTable() {} })),
        toastStore: createToastStore(),
      };
      runtime.reviewQueueStore = createReviewQueueStore(runtime);
      runtime.reviewSenderStore = createReviewSenderStore(runtime);
      await runtime.reviewQueueStore.getState().load();
      stopSender = startReviewSender(runtime);
      await flushPromises();
    },

    /** Submits `draft` from a form that stays open until the result. */
    async submit(draft) {
      const { lockReview, submitReview } = runtime.reviewSenderStore.getState();
      const unlockReview = lockReview(draft.id);
      await submitReview(draft).finally(unlockReview);
    },

    async advanceBy(durationMs) {
      clock.advanceBy(durationMs);
      await flushPromises();
    },

    async reconnect() {
      runtime.connectionStore.setState((state) => ({ reconnectCount: state.reconnectCount + 1 }));
      await flushPromises();
    },
  };
}
