import { getField, signIn } from '../e2e/support/managerSteps.mjs';
import { clickButton, openSignedInArea } from '../e2e/support/signedInArea.mjs';
import { expect, test } from './fixtures.mjs';

test('sign-in, reset and registration', async ({ captureScreen, openApp, page, t }) => {
  await openApp();
  await openSignedInArea(page, t, 'signedOut');
  await captureScreen('account-sign-in');

  await signIn(page, t, { email: 'dilnoza.abdurahmonova@piyola.test', password: 'wrong' });
  await expect(page.getByText(t('errors.request.invalid_credentials'))).toBeVisible();
  await captureScreen('account-sign-in-error');

  await clickButton(page, t('account.forgotPassword'));
  await captureScreen('account-reset');

  await clickButton(page, t('common.back'));
  await page.getByRole('button', { name: t('account.register.invitation') }).click();
  await clickButton(page, t('account.code.send'));
  await expect(getField(page, t('account.code.label'))).toBeVisible();
  await captureScreen('account-code');

  await clickButton(page, t('account.register.confirm'));
  await captureScreen('account-code-invalid');
});

test('account deletion and an ended session', async ({ captureScreen, openApp, page, t }) => {
  await openApp({ loginName: 'manager' });
  await openSignedInArea(page, t);
  await clickButton(page, t('account.title'));
  await expect(page.getByText(t('account.deletion.title'))).toBeInViewport();
  await captureScreen('account-sheet');

  await clickButton(page, t('account.deletion.title'));
  await getField(page, t('account.password')).fill('password');
  await captureScreen('account-deletion');

  await page.route('**/account', (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorized' } }),
  );
  await clickButton(page, t('account.deletion.confirm'));
  await expect(page.getByText(t('account.expired.message'))).toBeVisible();
  await captureScreen('account-session-ended');
});
