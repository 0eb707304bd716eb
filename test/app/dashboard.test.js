import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { Photo } from '../../Components/Photo';
import limits from '../../constants/limits.json';
import { pressButton, pressDialogButton } from '../support/interactions';
import { testLoadStates } from '../support/loadStates';
import { openSignedInArea } from '../support/signedInArea';
import { createTestApp } from '../support/testApp';

async function prepareDashboard(...overridesList) {
  const app = await createTestApp({ role: 'manager' });
  const [restaurant] = overridesList.map((overrides) =>
    app.server.database.addRestaurant({ name: 'Anhor', ...overrides }),
  );
  async function openScreen() {
    await app.launch();
    await openSignedInArea();
  }
  return { ...app, restaurant, openScreen };
}

async function openDashboard(...overridesList) {
  const app = await prepareDashboard(...overridesList);
  await app.openScreen();
  await screen.findByRole('button', { name: 'New restaurant' });
  return app;
}

async function requestDeletion() {
  await pressButton('More actions: Anhor');
  await pressButton('Delete restaurant');
}

testLoadStates({
  prepareApp: () => prepareDashboard({}),
  getRoute: () => 'GET /manager/restaurants',
  contentText: 'Anhor',
});

test('a manager without restaurants is asked to add one', async () => {
  const { openScreen } = await prepareDashboard();

  await openScreen();

  expect(await screen.findByText('Add your first restaurant')).toBeVisible();
});

describe.each([
  ['draft', 'Draft'],
  ['pending', 'Pending'],
  ['approved', 'Approved'],
  ['rejected', 'Rejected'],
  ['hidden', 'Hidden'],
])('a restaurant with status %s', (status, label) => {
  test('has its badge', async () => {
    await openDashboard({ status });

    expect(screen.getByText(label)).toBeVisible();
  });

  test('has all five tiles', async () => {
    await openDashboard({ status });

    const tileName = /^(Profile|Menu|Questions|Tables|Feedback): Anhor$/;
    expect(screen.getAllByRole('button', { name: tileName })).toHaveLength(5);
  });
});

test.each([
  { status: 'rejected', rejectReason: 'The pin is in the river.' },
  { status: 'hidden', hideReason: 'The pin is in the river.' },
])('a $status restaurant shows the reason', async (overrides) => {
  await openDashboard(overrides);

  expect(screen.getByText(/The pin is in the river/)).toBeVisible();
});

test('the first photo is the cover', async () => {
  const photos = [randomUUID(), randomUUID()];

  await openDashboard({ status: 'draft', photos });

  expect(screen.UNSAFE_getByType(Photo).props.photoId).toBe(photos[0]);
});

test('an incomplete draft shows its progress instead of Submit', async () => {
  await openDashboard({ status: 'draft', lat: null, lng: null });

  expect(screen.getByText('2 of 4')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Submit for approval' })).toBeNull();
});

test('the next task of a draft opens its editor step', async () => {
  await openDashboard({ status: 'draft', lat: null, lng: null });

  await pressButton(/Next: place the pin on the map/);

  expect(await screen.findByRole('tab', { name: 'Address' })).toBeSelected();
});

test.each([
  ['draft', 'Submit for approval'],
  ['rejected', 'Submit again'],
])('a complete %s restaurant can be submitted', async (status, buttonName) => {
  await openDashboard({ status });

  await pressButton(buttonName);

  expect(await screen.findByText('Pending')).toBeVisible();
});

test('a refused submission gives the cause', async () => {
  const { restaurant, server } = await openDashboard({ status: 'draft' });
  server.failRequests(`POST /manager/restaurants/${restaurant.id}/submit`, {
    status: 422,
    code: 'validation_failed',
    errors: [{ field: 'lat', code: 'outside_uzbekistan' }],
  });

  await pressButton('Submit for approval');

  expect(await screen.findByText('The pin must be in Uzbekistan')).toBeVisible();
});

test('a confirmed deletion removes the restaurant', async () => {
  const { server } = await openDashboard({});
  await requestDeletion();

  await pressDialogButton('Delete');

  expect(await screen.findByText('Add your first restaurant')).toBeVisible();
  expect(server.database.restaurants).toEqual([]);
});

test('a failed deletion keeps the restaurant and gives the cause', async () => {
  const { restaurant, server } = await openDashboard({});
  server.failRequests(`DELETE /manager/restaurants/${restaurant.id}`);
  await requestDeletion();

  await pressDialogButton('Delete');

  expect(await screen.findByText(/The server has a problem/)).toBeVisible();
  expect(screen.getByText('Anhor')).toBeVisible();
});

test('New restaurant is disabled at the limit', async () => {
  await openDashboard(...Array(limits.restaurantMaxCount).fill({ status: 'draft' }));

  expect(screen.getByRole('button', { name: 'New restaurant' })).toBeDisabled();
});
