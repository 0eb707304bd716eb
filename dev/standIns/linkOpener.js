/** Behaves like a phone with a browser and a dialler but no map app. */
export const linkOpener = {
  async openUrl(url) {
    if (!/^(https?|tel):/.test(url)) throw new Error(`No app handles url ${url}`);
    window.open(url, '_blank', 'noopener');
  },
  async openSystemSettings() {
    window.alert(
      "On a phone this opens the system settings. Here, use the browser's site settings.",
    );
  },
};
