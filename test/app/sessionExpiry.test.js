import { screen, waitFor } from '@testing-library/react-native';
import { VALID_CODE, VALID_PASSWORD } from '../../dev/fakeServer/accountRoutes';
import { fillField, pressButton, returnFromBackground } from '../support/interactions';
import { openRestaurantEditor, saveRestaurant } from '../support/restaurantEditor';
import { openSignedInArea, signIn } from '../support/signedInArea';
import { createTestApp } from '../support/testApp';

const DESCRIPTION = 'Osh is ready at 11.';

const findSignInPrompt = () => screen.findByRole('heading', { name: 'Your session has ended' });

async function saveWithExpiredSession() {
  const app = await openRestaurantEditor('About');
  await fillField('Description', DESCRIPTION);
  const profileRoute = `GET /manager/restaurants/${app.restaurant.id}`;
  await waitFor(() => expect(app.server.findRequests(profileRoute)).not.toEqual([]));
  app.server.database.usersByToken.clear();
  await pressButton('Save');
  await findSignInPrompt();
  return app;
}

async function openDashboardWithExpiredSession() {
  const app = await createTestApp({ role: 'manager' });
  app.server.database.addRestaurant({ name: 'Anhor' });
  const endFault = app.server.failRequests('GET /manager/restaurants', {
    status: 401,
    code: 'unauthorized',
  });
  await app.launch();
  await openSignedInArea();
  await findSignInPrompt();
  return { endFault };
}

test('the unsaved form can be saved after signing in again', async () => {
  const { restaurant } = await saveWithExpiredSession();

  await signIn('manager@piyola.test');
  await saveRestaurant();

  expect(restaurant.description).toBe(DESCRIPTION);
});

test('a password reset also returns to the unsaved form', async () => {
  await saveWithExpiredSession();

  await pressButton('Forgot your password?');
  await pressButton('Send code');
  await fillField('Code', VALID_CODE);
  await fillField('New password', VALID_PASSWORD);
  await pressButton('Save password');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
});

test('another manager sees nothing of the previous one', async () => {
  await saveWithExpiredSession();

  await signIn('other@piyola.test');

  expect(await screen.findByText('Add your first restaurant')).toBeVisible();
  expect(screen.queryByDisplayValue(DESCRIPTION, { includeHiddenElements: true })).toBeNull();
});

test('closing sign-in returns to the unsaved form', async () => {
  await saveWithExpiredSession();

  await pressButton('Close');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
});

test('saving again reopens a closed sign-in', async () => {
  await saveWithExpiredSession();
  await pressButton('Close');

  await pressButton('Save');

  expect(await findSignInPrompt()).toBeVisible();
});

test.each([
  ['manager@piyola.test', 1],
  ['other@piyola.test', 0],
])('a dialog interrupted by sign-in as %s shows %i times', async (email, expectedCount) => {
  const { adapters, server, launch } = await createTestApp({ role: 'manager' });
  server.database.addRestaurant({ name: 'Anhor' });
  await launch();
  await openSignedInArea();
  await pressButton('More actions: Anhor');
  await pressButton('Delete restaurant');
  server.database.usersByToken.clear();
  await returnFromBackground(adapters);

  await signIn(email);

  await waitFor(() => expect(screen.queryByLabelText('Password')).toBeNull());
  expect(screen.queryAllByText('Delete “Anhor”?')).toHaveLength(expectedCount);
});

test('a screen that could not load offers sign-in', async () => {
  await openDashboardWithExpiredSession();
  await pressButton('Close');

  await pressButton('Sign in');

  expect(await findSignInPrompt()).toBeVisible();
});

test('a screen that could not load does so after sign-in', async () => {
  const { endFault } = await openDashboardWithExpiredSession();
  endFault();

  await signIn('manager@piyola.test');

  expect(await screen.findByRole('button', { name: 'Profile: Anhor' })).toBeVisible();
});

test('an upload that got a 401 can be retried after sign-in', async () => {
  const { server } = await openRestaurantEditor('Photos');
  const endFault = server.failRequests('POST /manager/photos', {
    status: 401,
    code: 'unauthorized',
  });
  await pressButton('Add photos');
  await findSignInPrompt();
  endFault();

  await signIn('manager@piyola.test');
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeVisible();
});
