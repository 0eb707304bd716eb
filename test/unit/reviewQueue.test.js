import { ApiError } from '../../config/httpClient';
import { getPendingStatus } from '../../utils/reviewRules';
import { MINUTE_MS } from '../../utils/tashkentTime';
import { buildDraft, createQueueHarness, flushPromises } from '../support/reviewQueueHarness';

const neverSettle = () => new Promise(() => {});
const failWith = (code) => () => Promise.reject(new ApiError({ code }));

let harness;
beforeEach(async () => {
  harness = createQueueHarness();
  await harness.launch();
});

/** Submits a review whose attempts fail until `harness.restoreServer` is called. */
async function queueReview(overrides, code = 'offline') {
  const draft = buildDraft(overrides);
  harness.post.mockImplementation(failWith(code));
  await harness.submit(draft);
  return draft;
}

async function exhaustAttempts() {
  for (let count = 0; count < 12; count += 1) await harness.advanceBy(5 * MINUTE_MS);
}

describe('submitting', () => {
  test('a sent review leaves the queue', async () => {
    await harness.submit(buildDraft());

    expect(harness.getQueue().pendingReviews).toEqual([]);
    expect(harness.getSender().outcome).toBe('sent');
  });

  test('each restaurant gets its own device id', async () => {
    await harness.submit(buildDraft({ restaurantId: 'first' }));
    await harness.submit(buildDraft({ restaurantId: 'second' }));

    const [first, second] = harness.serverReviews;
    expect(second.deviceUid).not.toBe(first.deviceUid);
  });

  test("a restaurant's device id survives a restart", async () => {
    await harness.submit(buildDraft({ restaurantId: 'first' }));
    await harness.submit(buildDraft({ restaurantId: 'second' }));

    await harness.launch();
    await harness.submit(buildDraft({ restaurantId: 'first' }));

    const [first, , firstAgain] = harness.serverReviews;
    expect(firstAgain.deviceUid).toBe(first.deviceUid);
  });

  test('a review that cannot be stored is not sent', async () => {
    harness.keyValueStore.maxBytes = 0;

    await expect(harness.submit(buildDraft())).rejects.toMatchObject({ code: 'storage_full' });

    expect(harness.post).not.toHaveBeenCalled();
  });

  test.each(['duplicate_review', 'validation_failed'])(
    '%s goes to the open form and leaves the queue',
    async (code) => {
      await expect(queueReview({}, code)).rejects.toMatchObject({ code });

      expect(harness.getQueue().pendingReviews).toEqual([]);
    },
  );

  test('a 422 that arrives after the form has closed keeps the review', async () => {
    const draft = buildDraft();
    harness.post.mockImplementation(failWith('validation_failed'));
    const unlockReview = harness.getSender().lockReview(draft.id);

    const submission = harness.getSender().submitReview(draft);
    unlockReview();
    await submission;

    expect(harness.getQueue().pendingReviews).toMatchObject([{ lastError: 'validation_failed' }]);
  });

  test('the form does not wait for the attempt while the app is offline', async () => {
    harness.setOffline();
    harness.post.mockImplementation(neverSettle);

    await harness.submit(buildDraft());

    expect(harness.getSender().outcome).toBe('queued');
  });
});

describe('retrying', () => {
  test.each(['offline', 'internal_error', 'rate_limited', 'not_found'])(
    '%s is retried after 5 s, 30 s and then every 5 min, for 10 attempts',
    async (code) => {
      await queueReview({}, code);

      const delays = [];
      for (let count = 0; count < 12; count += 1) {
        delays.push(...harness.clock.listPendingDelays());
        await harness.advanceBy(delays.at(-1));
      }

      expect(delays).toEqual([5000, 30_000, ...Array(7).fill(5 * MINUTE_MS)]);
      expect(harness.post).toHaveBeenCalledTimes(10);
    },
  );

  test('after the last attempt the review stays as not sent', async () => {
    await queueReview();

    await exhaustAttempts();

    expect(harness.getQueue().pendingReviews.map(getPendingStatus)).toEqual(['notSent']);
  });

  test.each([
    ['Retry', (localId) => harness.getSender().retryReview(localId)],
    ['a launch', () => harness.launch()],
    ['a reconnect', () => harness.reconnect()],
  ])('%s starts a new round of 10 attempts', async (_name, startRound) => {
    const { id } = await queueReview();
    await exhaustAttempts();

    await startRound(id);
    await exhaustAttempts();

    expect(harness.post).toHaveBeenCalledTimes(20);
  });

  test('a reconnect during an attempt sends no second request', async () => {
    await queueReview();
    harness.post.mockClear().mockImplementation(neverSettle);

    await harness.reconnect();
    await harness.reconnect();

    expect(harness.post).toHaveBeenCalledTimes(1);
  });

  test('a 409 in the background is shown and leaves the queue', async () => {
    await queueReview();
    harness.post.mockImplementation(failWith('duplicate_review'));

    await harness.reconnect();

    expect(harness.getToast()).toMatchObject({ error: { code: 'duplicate_review' } });
    expect(harness.getQueue().pendingReviews).toEqual([]);
  });

  test('a deleted review is not sent', async () => {
    const { id } = await queueReview();
    harness.restoreServer();

    await harness.getQueue().deleteReview(id);
    await exhaustAttempts();
    await harness.launch();

    expect(harness.serverReviews).toEqual([]);
  });
});

describe('editing', () => {
  test('a review is not sent until its form closes', async () => {
    const { id } = await queueReview();
    const unlockReview = harness.getSender().lockReview(id);
    harness.restoreServer();

    await harness.reconnect();
    expect(harness.serverReviews).toEqual([]);

    unlockReview();
    await flushPromises();
    expect(harness.serverReviews).toHaveLength(1);
  });

  test('an edit that gets a 422 stays in the queue', async () => {
    const draft = await queueReview();

    await expect(queueReview({ ...draft, stars: 2 }, 'validation_failed')).rejects.toThrow();

    expect(harness.getQueue().pendingReviews).toMatchObject([{ payload: { stars: 2 } }]);
  });

  test('an edit of a review that had already arrived says so', async () => {
    const draft = buildDraft({ stars: 4 });
    harness.loseResponses(failWith('offline'));
    await harness.submit(draft);
    harness.restoreServer();

    await harness.submit({ ...draft, stars: 2 });

    expect(harness.getSender().outcome).toBe('sentEarlier');
  });

  test.each([
    [201, 'sent'],
    [200, 'sentEarlier'],
  ])('an edit of only the answers with status %i has the outcome %s', async (status, outcome) => {
    const draft = await queueReview({ answers: { hot: true } });
    const { id, stars, comment } = draft;
    harness.post.mockResolvedValue({ status, data: { id, stars, comment } });

    await harness.submit({ ...draft, answers: { hot: false } });

    expect(harness.getSender().outcome).toBe(outcome);
  });
});

describe('process termination', () => {
  test.each([
    ['before the request arrives', () => harness.post.mockImplementation(neverSettle)],
    ['before the response arrives', () => harness.loseResponses(neverSettle)],
    [
      'before the result is stored',
      () => {
        const { setItem } = harness.keyValueStore;
        jest
          .spyOn(harness.keyValueStore, 'setItem')
          .mockImplementationOnce(setItem)
          .mockImplementationOnce(neverSettle);
      },
    ],
  ])('%s ends with exactly one review', async (_step, stallStep) => {
    stallStep();
    harness.submit(buildDraft());
    await flushPromises();

    harness.restoreServer();
    await harness.launch();

    expect(harness.serverReviews).toHaveLength(1);
    expect(harness.getQueue().pendingReviews).toEqual([]);
    expect(harness.getToast()).toEqual({ message: 'Thank you. Your review of Chinor was sent.' });
  });
});

describe('after a failed read of the stored queue', () => {
  let getItem;
  beforeEach(async () => {
    await queueReview({ restaurantId: 'stored' });
    getItem = jest.spyOn(harness.keyValueStore, 'getItem').mockRejectedValue(new Error('locked'));
    await harness.launch();
  });

  test('nothing is written while reads keep failing', async () => {
    const storedText = harness.keyValueStore.entries.get('reviewQueue');

    await harness.reconnect();
    await expect(harness.submit(buildDraft())).rejects.toMatchObject({ code: 'storage_full' });

    expect(harness.keyValueStore.entries.get('reviewQueue')).toBe(storedText);
  });

  test('a new review is stored beside the earlier one', async () => {
    getItem.mockRestore();

    await queueReview({ restaurantId: 'new' });
    await harness.launch();

    expect(harness.getQueue().pendingReviews).toMatchObject([
      { payload: { restaurantId: 'new' } },
      { payload: { restaurantId: 'stored' } },
    ]);
  });

  test('a second review of the same restaurant is refused', async () => {
    getItem.mockRestore();

    await expect(queueReview({ restaurantId: 'stored' })).rejects.toMatchObject({
      code: 'duplicate_review',
    });
  });

  test('a reconnect reads the queue again and sends it', async () => {
    getItem.mockRestore();
    harness.restoreServer();

    await harness.reconnect();

    expect(harness.serverReviews).toMatchObject([{ restaurantId: 'stored' }]);
  });
});

test('a review that is sent while another is being stored does not return to the queue', async () => {
  await queueReview({ restaurantId: 'first' });
  harness.restoreServer();
  let finishWrite;
  jest.spyOn(harness.keyValueStore, 'setItem').mockReturnValueOnce(
    new Promise((resolve) => {
      finishWrite = resolve;
    }),
  );

  const submission = harness.submit(buildDraft({ restaurantId: 'second' }));
  await flushPromises();
  await harness.advanceBy(5000);
  finishWrite();
  await submission;

  expect(harness.getQueue().pendingReviews).toEqual([]);
});
