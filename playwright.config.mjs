import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/launcher/chromium.mjs';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

const defineScreenshotProject = (name, use) => ({
  name: `screenshots-${name}`,
  testDir: 'test/screenshots',
  use,
});

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.mjs',
  outputDir: 'build/test-results',
  reporter: 'list',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: PHONE,
    locale: 'en-GB',
    // Far from Tashkent, so that any use of the phone's own zone shows.
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    defineScreenshotProject('light', { colorScheme: 'light' }),
    defineScreenshotProject('dark', { colorScheme: 'dark', language: 'uz' }),
    defineScreenshotProject('ru', { viewport: SMALL_PHONE, language: 'ru' }),
    defineScreenshotProject('kaa', { viewport: SMALL_PHONE, language: 'kaa' }),
  ],
});
