import { createStore } from 'zustand';
import { createStoredValue } from '../services/storedValue';
import { createTaskQueue } from '../utils/tasks';

/**
 * @typedef {object} PendingReview
 * @property {string} localId Equal to `payload.id`.
 * @property {import('../services/api/schema').components['schemas']['ReviewRequest']} payload
 * @property {string} restaurantName
 * @property {object | null} questionnaire The answered version, so that editing needs no cache.
 * @property {boolean} isPrivateEdit An edit changed at most the answers and the table.
 * @property {number} attempts The failures of the current round.
 * @property {string | null} lastError The code of the latest failure.
 */

const createQueueError = (code, cause) =>
  Object.assign(new Error(`The review queue was not changed: ${code}`, { cause }), { code });

function throwStorageError(cause) {
  throw createQueueError('storage_full', cause);
}

/** A restaurant has at most one pending review. */
export const findPendingReview = ({ pendingReviews }, restaurantId) =>
  pendingReviews.find(({ payload }) => payload.restaurantId === restaurantId);

const excludeReview = ({ pendingReviews }, localId) =>
  pendingReviews.filter((pendingReview) => pendingReview.localId !== localId);

/**
 * What the phone stores about its reviews. It is one stored value, so every change is atomic.
 * reviewSenderStore does the sending.
 */
export function createReviewQueueStore({ adapters, durableStore }) {
  const storedQueue = createStoredValue(durableStore, 'reviewQueue');
  const runExclusively = createTaskQueue();

  const writeQueue = ({ pendingReviews, deviceUids, lastReviewTimes }) =>
    storedQueue.write({ pendingReviews, deviceUids, lastReviewTimes });

  return createStore((set, get) => {
    async function readQueue() {
      if (!get().isLoaded) set({ ...(await storedQueue.read()), isLoaded: true });
    }

    /** Stores a change, then shows it. Nothing is written until the stored queue has been read. */
    const commitChange = (getChanges) =>
      runExclusively(async () => {
        await readQueue().catch(throwStorageError);
        const changes = getChanges(get());
        await writeQueue({ ...get(), ...changes }).catch(throwStorageError);
        set(changes);
      });

    /** Records an attempt's result. If the write fails, the next launch repeats the attempt. */
    const recordResult = (getChanges) =>
      runExclusively(async () => {
        set(getChanges);
        await writeQueue(get()).catch(() => {});
      });

    return {
      /** False after a failed read, when the stored queue may hold more than this state. */
      isLoaded: false,
      /** @type {PendingReview[]} Newest first. */
      pendingReviews: [],
      /** One random id per restaurant id, so that the server cannot link a diner's visits. */
      deviceUids: {},
      /** The server's `createdAt` of the latest sent review, by restaurant id. */
      lastReviewTimes: {},

      load: () => runExclusively(readQueue).catch(() => {}),

      /**
       * Adds a review, or replaces the one with the same `id`. Rejects with the code
       * `storage_full`, or `duplicate_review` when the restaurant has another pending review.
       */
      saveReview: ({ restaurantName, questionnaire, isPrivateEdit, ...review }) =>
        commitChange((queue) => {
          const pendingReviews = excludeReview(queue, review.id);
          if (findPendingReview({ pendingReviews }, review.restaurantId)) {
            throw createQueueError('duplicate_review');
          }
          const deviceUid = queue.deviceUids[review.restaurantId] ?? adapters.createUuid();
          const pendingReview = {
            localId: review.id,
            payload: { ...review, questionnaireId: questionnaire?.id ?? null, deviceUid },
            restaurantName,
            questionnaire,
            isPrivateEdit,
            attempts: 0,
            lastError: null,
          };
          return {
            pendingReviews: [pendingReview, ...pendingReviews],
            deviceUids: { ...queue.deviceUids, [review.restaurantId]: deviceUid },
          };
        }),

      /** Rejects with the code `storage_full`, since the next launch would send the review. */
      deleteReview: (localId) =>
        commitChange((queue) => ({ pendingReviews: excludeReview(queue, localId) })),

      /** @param {{attempts: number, lastError?: string}} changes */
      recordAttempts: (localId, changes) =>
        recordResult((queue) => ({
          pendingReviews: queue.pendingReviews.map((pendingReview) =>
            pendingReview.localId === localId ? { ...pendingReview, ...changes } : pendingReview,
          ),
        })),

      recordSent: ({ id, restaurantId }, createdAt) =>
        recordResult((queue) => ({
          pendingReviews: excludeReview(queue, id),
          lastReviewTimes: { ...queue.lastReviewTimes, [restaurantId]: createdAt },
        })),

      recordRefused: (localId) =>
        recordResult((queue) => ({ pendingReviews: excludeReview(queue, localId) })),
    };
  });
}
