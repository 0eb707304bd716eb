import { createStore } from 'zustand';
import { parseAppLink } from '../utils/restaurantLinks';

/** Holds an incoming link until the navigator can open it, which may be after onboarding. */
export function createAppLinkStore() {
  return createStore((set) => ({
    /** @type {{restaurantId: string, tableToken: string | null} | null} */
    pendingLink: null,
    clearPendingLink: () => set({ pendingLink: null }),
  }));
}

export function startAppLinkListener({ adapters, appLinkStore, serverUrl }) {
  function handleUrl(url) {
    const link = url && parseAppLink(url, serverUrl);
    if (link) appLinkStore.setState({ pendingLink: link });
  }

  adapters.appLinks.getInitialUrl().then(handleUrl);
  return adapters.appLinks.subscribeToUrl(handleUrl);
}
