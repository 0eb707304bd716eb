import { screen } from '@testing-library/react-native';
import { getMapProps, pressMap } from '../fakes/MapView';
import {
  expireDoubleTapGuard,
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
  pressRadio,
} from '../support/interactions';
import {
  openNewRestaurant,
  openRestaurantEditor,
  saveRestaurant,
} from '../support/restaurantEditor';
import { openSignedInArea } from '../support/signedInArea';
import { createTestApp } from '../support/testApp';

const PIN = { lat: 41.379, lng: 60.36 };

const findOfflineMessage = () => screen.findByText(/The server cannot be reached/);

async function fillRequiredFields() {
  await fillField('Name', 'Anhor');
  await pressRadio('Teahouse');
  await pressButton('Next');
  await pressButton(/^City/);
  await pressRadio('Khiva');
  await fillField('District', 'Ichan qalʼa');
  await fillField('Street and building', 'Polvon qori 4');
  await pressMap(PIN);
  await pressButton('Next');
  await pressButton('Next');
}

async function pressSubmit(adapters) {
  await screen.findByRole('button', { name: 'Submit' });
  await expireDoubleTapGuard(adapters);
  await pressButton('Submit');
}

test('categories that failed to load can be retried', async () => {
  const { server, launch } = await createTestApp({ role: 'manager' });
  const endFault = server.failRequests('GET /categories');
  await launch();
  await openSignedInArea();
  await pressButton('New restaurant');
  await screen.findByText(/The server has a problem/);
  endFault();

  await pressButton('Retry');

  expect(await screen.findByRole('radio', { name: 'Teahouse' })).toBeVisible();
});

describe('saving', () => {
  test('a draft with only a name appears on the Dashboard', async () => {
    await openNewRestaurant();

    await fillField('Name', ' Anhor ');
    await saveRestaurant();

    expect(await screen.findByRole('button', { name: 'Profile: Anhor' })).toBeVisible();
  });

  test.each([
    ['Phone', '(90) 123-45-67', { phone: '+998901234567' }],
    ['Service charge', '12%', { serviceChargePercent: 12 }],
  ])('the field "%s" accepts "%s"', async (label, text, expectedFields) => {
    const { restaurant } = await openRestaurantEditor('About');

    await fillField(label, text);
    await saveRestaurant();

    expect(restaurant).toMatchObject(expectedFields);
  });

  test('an invalid value on another step opens that step', async () => {
    await openRestaurantEditor('About');
    await fillField('Phone', '123');
    await pressControl('tab', 'Hours');

    await pressButton('Save');

    expect(await screen.findByText(/Enter 9 digits/)).toBeVisible();
  });

  test('a failed save keeps the input and gives the cause', async () => {
    const { server } = await openNewRestaurant();
    server.dropRequests();

    await fillField('Name', 'Anhor');
    await pressButton('Save draft');

    expect(await findOfflineMessage()).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anhor');
  });

  test.each(['dropRequests', 'dropResponses'])(
    'a retry after %s leaves one restaurant',
    async (faultName) => {
      const { server } = await openNewRestaurant();
      const endFault = server[faultName]('POST /manager/restaurants');
      await fillField('Name', 'Anhor');
      await pressButton('Save draft');
      await findOfflineMessage();
      endFault();

      await fillField('Name', 'Anhor Choyxonasi');
      await saveRestaurant();

      expect(server.database.restaurants).toMatchObject([{ name: 'Anhor Choyxonasi' }]);
    },
  );

  test('leaving with unsaved changes asks first', async () => {
    await openNewRestaurant();
    await fillField('Name', 'Anhor');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('submitting', () => {
  test('a new restaurant is submitted from the last step', async () => {
    const { adapters, server } = await openNewRestaurant();

    await fillRequiredFields();
    await pressSubmit(adapters);

    expect(await screen.findByText('Pending')).toBeVisible();
    expect(server.database.restaurants).toMatchObject([
      { name: 'Anhor', categoryId: 'teahouse', cityId: 'khiva', hours: null, ...PIN },
    ]);
  });

  test('a double tap on Next does not reach Submit', async () => {
    await openRestaurantEditor('Hours', { status: 'draft' });

    await pressButton('Next');

    expect(await screen.findByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  test('Next stays on a step with a missing field', async () => {
    await openNewRestaurant();
    await fillField('Name', 'Anhor');

    await pressButton('Next');

    expect(await screen.findByText('This is required')).toBeVisible();
    expect(screen.getByRole('tab', { name: 'About' })).toBeSelected();
  });

  test('the bottom bar names the invalid fields', async () => {
    await openRestaurantEditor('Address', {
      status: 'draft',
      district: null,
      lat: null,
      lng: null,
    });

    await pressButton('Next');

    expect(await screen.findByText('Check: District, Pin on the map')).toBeVisible();
  });

  test('filling in a missing field removes its error', async () => {
    await openRestaurantEditor('Address', { status: 'draft', lat: null, lng: null });
    await pressButton('Next');
    await screen.findByText('This is required');

    await pressMap(PIN);

    expect(screen.queryByText(/This is required|^Check:/)).toBeNull();
  });

  test('Submit leads to the step of a missing field', async () => {
    const { adapters } = await openRestaurantEditor('Photos', { status: 'draft', district: null });

    await pressSubmit(adapters);

    expect(await screen.findByText('This is required')).toBeVisible();
    expect(screen.getByRole('tab', { name: 'Address' })).toBeSelected();
  });

  test('a pin that the server refuses is marked on its step', async () => {
    const { adapters, restaurant, server } = await openRestaurantEditor('Photos', {
      status: 'draft',
    });
    server.failRequests(`POST /manager/restaurants/${restaurant.id}/submit`, {
      status: 422,
      code: 'validation_failed',
      errors: [{ field: 'lat', code: 'outside_uzbekistan' }],
    });

    await pressSubmit(adapters);

    expect(await screen.findByText('The pin must be in Uzbekistan')).toBeVisible();
    expect(screen.getByRole('tab', { name: 'Address' })).toBeSelected();
  });

  test('a submission whose response was lost is not sent twice', async () => {
    const { adapters, restaurant, server } = await openRestaurantEditor('Photos', {
      status: 'draft',
    });
    const submitRoute = `POST /manager/restaurants/${restaurant.id}/submit`;
    server.dropResponses(submitRoute);
    await pressSubmit(adapters);
    await findOfflineMessage();

    await pressButton(/^(Submit|Save)$/);

    expect(await screen.findByText('Pending')).toBeVisible();
    expect(server.findRequests(submitRoute)).toHaveLength(1);
  });

  test('leaving after a failed submission of a saved draft asks nothing', async () => {
    const { adapters, restaurant, server } = await openRestaurantEditor('Address', {
      status: 'draft',
    });
    server.dropRequests(`POST /manager/restaurants/${restaurant.id}/submit`);
    await fillField('District', 'Chilonzor');
    await pressControl('tab', 'Photos');
    await pressSubmit(adapters);
    await findOfflineMessage();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'New restaurant' })).toBeVisible();
  });

  test('a rejected restaurant shows the reason in the editor', async () => {
    await openRestaurantEditor('Address', { status: 'rejected', rejectReason: 'Wrong street.' });

    expect(screen.getByText('Wrong street.')).toBeVisible();
  });
});

describe('an approved restaurant', () => {
  test('a new name is saved after the warning is confirmed', async () => {
    const { restaurant } = await openRestaurantEditor('About');
    await fillField('Name', 'Yangi Chinor');
    await pressButton('Save');
    await screen.findByText(/leaves the guide and its table codes stop working/);

    await pressDialogButton('Save and submit');

    await screen.findByText('Saved');
    expect(restaurant.name).toBe('Yangi Chinor');
  });

  test('cancelling the warning keeps a new address in the form, unsent', async () => {
    const { restaurant, server } = await openRestaurantEditor('Address');
    await fillField('Street and building', 'Navoiy 1');
    await pressButton('Save');

    await pressDialogButton('Cancel');

    await screen.findByRole('button', { name: 'Save', busy: false });
    expect(screen.getByLabelText('Street and building')).toHaveDisplayValue('Navoiy 1');
    expect(server.findRequests(`PUT /manager/restaurants/${restaurant.id}`)).toEqual([]);
  });

  test('a saved change is in the Places list without a refresh', async () => {
    await openRestaurantEditor('Address');
    await fillField('District', 'Chilonzor');
    await saveRestaurant();

    await pressButton('Back');
    await openTab('Places');

    expect(await screen.findByText(/Chilonzor/)).toBeOnTheScreen();
  });

  test('spaces around the name cause no warning', async () => {
    const { restaurant } = await openRestaurantEditor('About');

    await fillField('Name', `${restaurant.name} `);
    await pressButton('Save');

    expect(await screen.findByText('Saved')).toBeVisible();
  });
});

describe('the pin', () => {
  test('without a pin, the map shows the chosen city', async () => {
    await openRestaurantEditor('Address', { status: 'draft', lat: null, lng: null });

    await pressButton(/^City/);
    await pressRadio('Khiva');

    expect(getMapProps().camera.center).toEqual({ lat: 41.3783, lng: 60.3639 });
  });

  test('the current position places the pin', async () => {
    const { adapters, restaurant } = await openRestaurantEditor('Address');
    adapters.location.getPosition.mockResolvedValue(PIN);

    await pressButton('Use my current position');
    await saveRestaurant();

    expect(restaurant).toMatchObject(PIN);
  });

  test('a refused location permission links to the system settings', async () => {
    const { adapters } = await openRestaurantEditor('Address');
    adapters.location.requestPermission.mockResolvedValue(false);

    await pressButton('Use my current position');
    await pressButton('Open settings');

    expect(adapters.linkOpener.openSystemSettings).toHaveBeenCalled();
  });

  test('a position that cannot be found is reported', async () => {
    const { adapters } = await openRestaurantEditor('Address');
    adapters.location.getPosition.mockRejectedValue(new Error('Location services are disabled'));

    await pressButton('Use my current position');

    expect(await screen.findByText(/Your position could not be found/)).toBeVisible();
  });
});
