import { expect, test } from './fixtures.mjs';

test('onboarding', async ({ captureScreen, openApp, page, t }) => {
  await openApp({ settings: { isOnboarded: false } });

  await expect(page.getByText(t('onboarding.tagline'))).toBeVisible();
  await captureScreen('onboarding');
});

test('settings', async ({ captureScreen, openApp, page, t }) => {
  await openApp();
  await page.getByRole('link', { name: t('settings.title') }).click();
  await expect(page.getByText(t('settings.themes.system'))).toBeVisible();
  await captureScreen('settings');

  await page.getByRole('button', { name: t('settings.theme') }).click();
  await expect(page.getByRole('radio', { name: t('settings.themes.dark') })).toBeInViewport();
  await captureScreen('settings-theme');
});
