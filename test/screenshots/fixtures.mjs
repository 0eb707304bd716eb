import path from 'node:path';
import { BUILD_DIRECTORY } from '../../dev/launcher/paths.mjs';
import { test as baseTest, expect } from '../e2e/support/fixtures.mjs';

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 24, bottom: 0 };

export { expect };

export const test = baseTest.extend({
  /** `captureScreen(name)` waits until the page is still and writes build/screenshots/VARIANT/NAME.png. */
  captureScreen: async ({ context, page, viewport }, provide, { project }) => {
    const devTools = await context.newCDPSession(page);
    const insets = viewport.width > 320 ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    const variant = project.name.replace('screenshots-', '');

    await provide(async (name) => {
      const filePath = path.join(BUILD_DIRECTORY, 'screenshots', variant, `${name}.png`);
      let previousImage = await page.screenshot();

      async function isImageUnchanged() {
        const image = await page.screenshot({ path: filePath, animations: 'disabled' });
        const isUnchanged = image.equals(previousImage);
        previousImage = image;
        return isUnchanged;
      }

      await expect.poll(isImageUnchanged).toBe(true);
    });
  },

  // Stops the skeletons' pulse, which would otherwise never be still.
  contextOptions: { reducedMotion: 'reduce' },
});
