import { screen, waitFor } from '@testing-library/react-native';
import { VALID_CODE, VALID_PASSWORD } from '../../dev/fakeServer/accountRoutes';
import { fillField, openTab, pressButton } from '../support/interactions';
import { openSignedInArea, signIn } from '../support/signedInArea';
import { createTestApp } from '../support/testApp';

const EMAIL = 'aziz@piyola.test';

const findDashboard = () => screen.findByRole('heading', { name: 'My restaurants' });

const findSignInRow = () => screen.findByRole('button', { name: /Manager sign-in/ });

async function openSignIn() {
  const app = await createTestApp();
  await app.launch();
  await openTab('Settings');
  await pressButton(/Manager sign-in/);
  return app;
}

async function requestCode(linkName) {
  const app = await openSignIn();
  await fillField('E-mail', ` ${EMAIL} `);
  await pressButton(linkName);
  await pressButton('Send code');
  await screen.findByText('Check your e-mail');
  return app;
}

async function submitCode(code, buttonName) {
  await fillField('Code', code);
  await fillField('New password', VALID_PASSWORD);
  await pressButton(buttonName);
}

async function openAccountSheet() {
  const app = await createTestApp({ role: 'manager' });
  await app.launch();
  await openSignedInArea();
  await pressButton('Account');
  return app;
}

describe('sign-in', () => {
  test('a manager lands on the Dashboard', async () => {
    await openSignIn();

    await signIn(EMAIL);

    expect(await findDashboard()).toBeVisible();
  });

  test('a curator lands on the Curator Queue', async () => {
    await openSignIn();

    await signIn('curator@piyola.test');

    expect(await screen.findByRole('heading', { name: /queue/i })).toBeVisible();
  });

  test('going back from the Dashboard skips the sign-in screen', async () => {
    await openSignIn();
    await signIn(EMAIL);
    await findDashboard();

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('the session survives a restart', async () => {
    const { launch } = await openSignIn();
    await signIn(EMAIL);
    await findDashboard();

    await launch();
    await openSignedInArea();

    expect(await screen.findByText('Add your first restaurant')).toBeVisible();
  });

  test('a wrong password is reported', async () => {
    await openSignIn();

    await signIn(EMAIL, 'wrong-password');

    expect(await screen.findByText('The e-mail or password is incorrect.')).toBeVisible();
  });

  test('a malformed e-mail is reported under its field', async () => {
    await openSignIn();

    await signIn('aziz');

    expect(await screen.findByText(/such as name@example.com/)).toBeVisible();
  });

  test('the password can be shown', async () => {
    await openSignIn();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('mailed codes', () => {
  test('the code is requested for the trimmed e-mail, in the interface language', async () => {
    const { server } = await requestCode(/Create account/);

    const [request] = server.findRequests('POST /auth/register');
    expect(request.body).toEqual({ email: EMAIL, language: 'en' });
  });

  test('registration accepts a code pasted with spaces', async () => {
    await requestCode(/Create account/);

    await submitCode(` ${VALID_CODE.slice(0, 3)} ${VALID_CODE.slice(3)}\n`, 'Create account');

    expect(await findDashboard()).toBeVisible();
  });

  test('a password reset signs the manager in', async () => {
    await requestCode('Forgot your password?');

    await submitCode(VALID_CODE, 'Save password');

    expect(await findDashboard()).toBeVisible();
  });

  test('a wrong code is reported and the password stays', async () => {
    await requestCode(/Create account/);

    await submitCode('000000', 'Create account');

    expect(await screen.findByText(/The code is wrong or has expired/)).toBeVisible();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(VALID_PASSWORD);
  });

  test('a new code can be requested', async () => {
    const { server } = await requestCode('Forgot your password?');

    await pressButton('Send a new code');

    expect(await screen.findByText('A new code is on its way')).toBeVisible();
    expect(server.findRequests('POST /auth/reset')).toHaveLength(2);
  });

  test('a refused resend gives the cause', async () => {
    const { server } = await requestCode(/Create account/);
    server.failRequests('POST /auth/register', { status: 429, code: 'rate_limited' });

    await pressButton('Send a new code');

    expect(await screen.findByText(/Too many attempts/)).toBeVisible();
  });

  test('a mistyped e-mail can be corrected', async () => {
    await requestCode(/Create account/);

    await pressButton('Change e-mail');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });
});

describe('sign-out and deletion', () => {
  test('sign-out revokes the token', async () => {
    const { server } = await openAccountSheet();
    const [token] = server.database.usersByToken.keys();

    await pressButton('Sign out');

    await waitFor(() => expect(server.findRequests('POST /auth/logout')).toHaveLength(1));
    const [request] = server.findRequests('POST /auth/logout');
    expect(request.headers.authorization).toBe(`Bearer ${token}`);
  });

  test('sign-out works offline', async () => {
    const { adapters, server } = await openAccountSheet();
    server.dropRequests();

    await pressButton('Sign out');

    expect(await findSignInRow()).toBeVisible();
    expect(adapters.tokenStore.entries.size).toBe(0);
  });

  test('deleting the account ends the session', async () => {
    const { adapters } = await openAccountSheet();
    await pressButton('Delete account');

    await fillField('Password', VALID_PASSWORD);
    await pressButton('Delete permanently');

    expect(await findSignInRow()).toBeVisible();
    expect(adapters.tokenStore.entries.size).toBe(0);
  });

  test('deletion reports a wrong password', async () => {
    await openAccountSheet();
    await pressButton('Delete account');

    await fillField('Password', 'wrong-password');
    await pressButton('Delete permanently');

    expect(await screen.findByText('This is incorrect')).toBeVisible();
  });
});
