import { createStore } from 'zustand';

/** The short message shown over the current screen. */
export function createToastStore() {
  return createStore((set) => ({
    /** @type {{message: string} | {error: {code: string}, title?: string} | null} */
    toast: null,
    showToast: (message) => set({ toast: { message } }),
    /** Shows the translated cause of `error`. */
    showError: (error) => set({ toast: { error } }),
    showTitledError: (title, error) => set({ toast: { title, error } }),
    hideToast: () => set({ toast: null }),
  }));
}
