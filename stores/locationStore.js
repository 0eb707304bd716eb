import { createStore } from 'zustand';

/** The phone's position. It is kept in memory only and is part of no request. */
export function createLocationStore({ adapters }) {
  return createStore((set) => ({
    /** @type {'unknown' | 'granted' | 'denied' | 'unavailable'} */
    status: 'unknown',
    /** @type {{lat: number, lng: number} | null} */
    position: null,

    /**
     * Resolves to `{status, position}`. `unavailable` means that permission is granted but the
     * phone gives no position. With `mayPrompt: false`, no permission dialog is shown.
     */
    async updatePosition({ mayPrompt = true } = {}) {
      const { location } = adapters;
      const isGranted = await (mayPrompt ? location.requestPermission() : location.hasPermission());
      const position = isGranted
        ? await location.getPosition({ mayPrompt }).catch(() => null)
        : null;
      const grantedStatus = position ? 'granted' : 'unavailable';
      const result = { status: isGranted ? grantedStatus : 'denied', position };
      set(result);
      return result;
    },
  }));
}
