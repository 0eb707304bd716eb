import { openSettings, openURL } from 'expo-linking';

export const linkOpener = {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url) => openURL(url),
  openSystemSettings: () => openSettings(),
};
