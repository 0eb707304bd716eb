import { TEST_LOGINS } from '../../dev/launcher/testLogins.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  expectDashboard,
  getField,
  readMailedCode,
  registerManager,
  signIn,
} from './support/managerSteps.mjs';
import { clickButton, openSignedInArea } from './support/signedInArea.mjs';

const NEW_LOGIN = { email: 'dilnoza@piyola.test', password: 'koʻk choy 2027' };
const CHANGED_LOGIN = { email: TEST_LOGINS.manager.email, password: 'a new password' };

test('a manager registers with the mailed code', async ({ backend, openApp, page, t }) => {
  await openApp();

  await registerManager(page, t, backend, NEW_LOGIN);

  const { user } = await backend.diner.post('/auth/login', NEW_LOGIN);
  expect(user.role).toBe('manager');
});

test('a manager resets the password by mailed code', async ({ backend, openApp, page, t }) => {
  await openApp();
  await openSignedInArea(page, t, 'signedOut');
  await getField(page, 'E-mail').fill(CHANGED_LOGIN.email.toUpperCase());

  await clickButton(page, 'Forgot your password?');
  await clickButton(page, 'Send code');
  await getField(page, 'Code').fill(await readMailedCode(backend, CHANGED_LOGIN.email));
  await getField(page, 'New password').fill(CHANGED_LOGIN.password);
  await clickButton(page, 'Save password');

  await expectDashboard(page, t);
  const { user } = await backend.diner.post('/auth/login', CHANGED_LOGIN);
  expect(user.email).toBe(CHANGED_LOGIN.email);
});

test('an unsaved form survives a revoked session', async ({ backend, openAppAs, page, t }) => {
  await openAppAs('manager');
  await clickButton(page, 'New restaurant');
  await getField(page, 'Name').fill('Yangi Choyxona');
  await backend.diner.post('/auth/reset', { email: CHANGED_LOGIN.email, language: 'en' });
  const code = await readMailedCode(backend, CHANGED_LOGIN.email);
  await backend.diner.post('/auth/reset/confirm', { ...CHANGED_LOGIN, code });

  await clickButton(page, 'Save draft');
  await signIn(page, t, CHANGED_LOGIN);

  await expect(getField(page, 'Name')).toHaveValue('Yangi Choyxona');
});

test('a manager deletes the account', async ({ backend, openAppAs, page }) => {
  await openAppAs('manager');

  await clickButton(page, 'Account');
  await clickButton(page, 'Delete account');
  await getField(page, 'Password').fill(TEST_LOGINS.manager.password);
  await clickButton(page, 'Delete permanently');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(backend.createSession('manager')).rejects.toMatchObject({ status: 401 });
});
