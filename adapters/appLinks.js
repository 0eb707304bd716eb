import { addEventListener, getInitialURL } from 'expo-linking';

export const appLinks = {
  /** Resolves to the URL that launched the app, or to `null`. */
  getInitialUrl: () => getInitialURL(),

  /** Calls `listener(url)` for each link that arrives while the app is running. */
  subscribeToUrl(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
