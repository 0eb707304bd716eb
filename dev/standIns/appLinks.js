import { devSettings } from '../devSettings';

/** Treats the path of the preview's page as the link that launched the app. */
export const appLinks = {
  async getInitialUrl() {
    const url = devSettings.serverUrl + window.location.pathname + window.location.search;
    // A reload then equals a launch from the home screen.
    window.history.replaceState(null, '', '/');
    return url;
  },
  subscribeToUrl: () => () => {},
};
