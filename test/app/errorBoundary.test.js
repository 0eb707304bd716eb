import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../support/interactions';
import { createRestaurantApp } from '../support/restaurantSteps';

let consoleErrorSpy;

// React logs each error that a boundary catches.
beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => consoleErrorSpy.mockRestore());

function FailingMapView() {
  throw new Error('MapView failed to render');
}

async function openFailingScreen() {
  const app = await createRestaurantApp({ name: 'Anhor' });
  app.adapters.MapView = FailingMapView;
  await app.launch();
  await screen.findByText('Anhor');
  await openTab('Map');
  return app;
}

test('a rendering error shows the crash screen', async () => {
  await openFailingScreen();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('"Start again" returns to the list with its data', async () => {
  const { server } = await openFailingScreen();
  server.dropRequests();

  await pressButton('Start again');

  expect(await screen.findByText('Anhor')).toBeOnTheScreen();
});
