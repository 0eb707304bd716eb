import { createStore } from 'zustand';
import { createReview } from '../services/api/reviewSubmission';
import { getRetryDelay } from '../utils/reviewRules';
import { combineCleanups } from '../utils/tasks';
import { createTranslator } from '../utils/translation';
import { subscribeToReconnect } from './connectionStore';

/** Compares the fields that the server's response repeats. It has no answers and no table. */
const hasSamePublicFields = (first, second) =>
  first.stars === second.stars && first.comment === second.comment;

/**
 * Sends the reviews of reviewQueueStore. Every attempt of a review, edited or not, carries the same
 * id, so the server stores it once however often it arrives.
 */
export function createReviewSenderStore(runtime) {
  const { adapters, client, connectionStore, restaurantStore, tableStore, toastStore } = runtime;
  const getQueue = runtime.reviewQueueStore.getState;
  const runningAttempts = new Map();
  const retryCancellers = new Map();
  /** The review in the open form. Only the form sends it. */
  let lockedId = null;
  /** The queued payload at the time that the form opened; `undefined` for a new review. */
  let uneditedPayload;
  let isAttemptDeferred = false;

  const findReview = (localId) =>
    getQueue().pendingReviews.find((pendingReview) => pendingReview.localId === localId);

  function cancelRetry(localId) {
    retryCancellers.get(localId)?.();
    retryCancellers.delete(localId);
  }

  async function recordFailure(localId, error) {
    if (error.code === 'duplicate_review') return getQueue().recordRefused(localId);
    const attempts = findReview(localId).attempts + 1;
    const delay = getRetryDelay(attempts);
    if (delay !== null) {
      const cancelTimer = adapters.clock.schedule(() => sendInBackground(localId), delay);
      retryCancellers.set(localId, cancelTimer);
    }
    return getQueue().recordAttempts(localId, { attempts, lastError: error.code });
  }

  /** Resolves to `{error}` or `{outcome}`. `sentEarlier`: the version before an edit had arrived. */
  async function runAttempt({ localId, payload, isPrivateEdit }) {
    let review;
    try {
      review = await createReview(client, payload);
    } catch (error) {
      // The diner may have deleted the review in the meantime.
      if (findReview(localId)) await recordFailure(localId, error);
      return { error };
    }
    await getQueue().recordSent(payload, review.createdAt);
    restaurantStore.getState().refreshRestaurant(payload.restaurantId);
    const isSameVersion = isPrivateEdit ? review.isCreated : hasSamePublicFields(review, payload);
    return { outcome: isSameVersion ? 'sent' : 'sentEarlier' };
  }

  function sendReview(localId) {
    cancelRetry(localId);
    const attempt = runAttempt(findReview(localId)).finally(() => runningAttempts.delete(localId));
    runningAttempts.set(localId, attempt);
    return attempt;
  }

  function announceResult({ error, outcome }, restaurantName) {
    const { t } = createTranslator(runtime.settingsStore.getState().language);
    const { showTitledError, showToast } = toastStore.getState();
    if (outcome) showToast(t(`reviews.toast.${outcome}`, { name: restaurantName }));
    else if (error.code === 'duplicate_review') showTitledError(restaurantName, error);
  }

  async function sendInBackground(localId) {
    const pendingReview = findReview(localId);
    if (!pendingReview || runningAttempts.has(localId)) return;
    if (localId === lockedId) isAttemptDeferred = true;
    else announceResult(await sendReview(localId), pendingReview.restaurantName);
  }

  return createStore((set) => ({
    /** @type {'sent' | 'sentEarlier' | 'queued' | null} Shown over the screen after a submit. */
    outcome: null,
    hideOutcome: () => set({ outcome: null }),

    /** Defers background attempts while a form shows the review. Returns the unlock function. */
    lockReview(localId) {
      lockedId = localId;
      uneditedPayload = findReview(localId)?.payload;
      isAttemptDeferred = false;
      return () => {
        lockedId = null;
        if (isAttemptDeferred) sendInBackground(localId);
      };
    },

    /**
     * Stores the locked review and makes its first attempt. Rejects when the form has to show the
     * failure: `storage_full`, `duplicate_review` or `validation_failed`.
     */
    async submitReview(draft) {
      await runningAttempts.get(draft.id);
      const isEdit = Boolean(findReview(draft.id));
      const isPrivateEdit = Boolean(uneditedPayload) && hasSamePublicFields(uneditedPayload, draft);
      await getQueue().saveReview({ ...draft, isPrivateEdit });
      if (!isEdit) tableStore.getState().forgetTable(draft.restaurantId);

      const attempt = sendReview(draft.id);
      if (connectionStore.getState().isOffline) {
        // The diner does not wait for a request that is likely to time out.
        attempt.then((result) => announceResult(result, draft.restaurantName));
        set({ outcome: 'queued' });
        return;
      }

      const result = await attempt;
      if (lockedId !== draft.id) {
        announceResult(result, draft.restaurantName);
        return;
      }
      const errorCode = result.error?.code;
      // The open form holds the new review again, as it did before the submit.
      if (errorCode === 'validation_failed' && !isEdit) await getQueue().recordRefused(draft.id);
      if (['validation_failed', 'duplicate_review'].includes(errorCode)) throw result.error;
      set({ outcome: result.outcome ?? 'queued' });
    },

    /** Starts a new round of attempts. */
    async retryReview(localId) {
      await getQueue().recordAttempts(localId, { attempts: 0 });
      await sendInBackground(localId);
    },

    cancelRetries: () => [...retryCancellers.keys()].forEach(cancelRetry),
  }));
}

export function startReviewSender({ connectionStore, reviewQueueStore, reviewSenderStore }) {
  const { cancelRetries, retryReview } = reviewSenderStore.getState();

  function retryAllReviews() {
    const { isLoaded, load, pendingReviews } = reviewQueueStore.getState();
    if (isLoaded) pendingReviews.forEach(({ localId }) => retryReview(localId));
    else load();
  }

  retryAllReviews();
  return combineCleanups([
    reviewQueueStore.subscribe((queue, previousQueue) => {
      if (queue.isLoaded && !previousQueue.isLoaded) retryAllReviews();
    }),
    subscribeToReconnect(connectionStore, retryAllReviews),
    cancelRetries,
  ]);
}
