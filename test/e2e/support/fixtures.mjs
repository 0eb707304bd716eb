import { createRequire } from 'node:module';
import { test as baseTest, expect } from '@playwright/test';
import { startBackend } from './backend.mjs';
import { openSignedInArea } from './signedInArea.mjs';

const { createTranslator } = createRequire(import.meta.url)('../../../utils/translation');

export { expect };

export const test = baseTest.extend({
  language: ['en', { option: true }],

  t: ({ language }, provide) => provide(createTranslator(language).t),

  backend: async ({ page }, provide) => {
    const backend = await startBackend();
    await provide(backend);
    await page.close();
    await backend.stop();
  },

  /**
   * `openApp({settings, loginName, path, hasTiles})` opens the preview. `settings: null` is a fresh
   * install; `loginName` starts signed in. An uncaught error in the page fails the test.
   */
  openApp: async ({ backend, language, page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));

    await provide(async ({ settings = {}, loginName, path = '/', hasTiles = true } = {}) => {
      const storedValues = {
        ...(settings && { settings: { language, isOnboarded: true, ...settings } }),
        ...(loginName && { session: await backend.createSession(loginName) }),
      };
      await page.addInitScript(preparePage, {
        devSettings: {
          serverUrl: backend.url,
          demoTables: backend.demoTables,
          tileServerUrl: hasTiles ? process.env.E2E_TILE_SERVER_URL : null,
        },
        storedValues,
      });
      await page.goto(process.env.E2E_PREVIEW_URL + path);
    });
    expect(pageErrors).toEqual([]);
  },

  /** `openAppAs('manager')` opens the Dashboard, and `openAppAs('curator')` the Curator Queue. */
  openAppAs: ({ openApp, page, t }, provide) =>
    provide(async (role) => {
      await openApp({ loginName: role });
      await openSignedInArea(page, t, role);
    }),
});

/** Runs in the page before every load. Storage is filled once, so that a reload is a restart. */
function preparePage({ devSettings, storedValues }) {
  if (window !== window.top) return;
  window.piyolaDevSettings = devSettings;
  if (localStorage.length > 0) return;
  for (const [key, value] of Object.entries(storedValues)) {
    localStorage.setItem(key, JSON.stringify({ version: 1, value }));
  }
}
