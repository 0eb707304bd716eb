import { createStore } from 'zustand';

/** The question that the confirmation dialog shows. */
export function createConfirmationStore() {
  let resolveAnswer;

  return createStore((set) => ({
    request: null,

    /**
     * Resolves to whether the user confirmed.
     * @param {{title: string, message?: string, confirmLabel: string, cancelLabel?: string}} request
     */
    requestConfirmation(request) {
      resolveAnswer?.(false);
      set({ request });
      return new Promise((resolve) => {
        resolveAnswer = resolve;
      });
    },

    submitAnswer(isConfirmed) {
      set({ request: null });
      resolveAnswer?.(isConfirmed);
    },
  }));
}
