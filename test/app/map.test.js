import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { TASHKENT_CENTER } from '../../constants/map';
import { dragMap, getMapProps, pressMap } from '../fakes/MapView';
import { openTab, pressButton, pressControl, returnFromBackground } from '../support/interactions';
import { createTestApp } from '../support/testApp';

const DINER_POSITION = { lat: 41.326543, lng: 69.228761 };
const NEARBY_RESTAURANT = { name: 'Chorsu Somsa', lat: 41.33, lng: 69.235 };
const LOCATION_BAR = 'Turn on location to see places near you';

async function createMapApp() {
  const app = await createTestApp();
  app.adapters.location.getPosition.mockResolvedValue(DINER_POSITION);

  async function openMap() {
    await app.launch();
    await openTab('Map');
  }

  return { ...app, database: app.server.database, openMap };
}

const findMarker = async (name) => within(await screen.findByTestId('map')).findByLabelText(name);

const pressMarker = async (name) => fireEventAsync.press(await findMarker(name));

const expectCenter = (center) => waitFor(() => expect(getMapProps().camera.center).toEqual(center));

describe('location', () => {
  test('nothing is asked before the map is opened', async () => {
    const { adapters, launch } = await createMapApp();

    await launch();

    expect(adapters.location.requestPermission).not.toHaveBeenCalled();
  });

  test('the map centres on a diner who allows it', async () => {
    const { openMap } = await createMapApp();

    await openMap();

    await expectCenter(DINER_POSITION);
    expect(await findMarker('You are here')).toBeVisible();
  });

  describe('when refused', () => {
    async function openRefusedMap() {
      const app = await createMapApp();
      app.adapters.location.requestPermission.mockResolvedValue(false);
      await app.openMap();
      await screen.findByText(LOCATION_BAR);
      return app;
    }

    test('the map centres on Tashkent', async () => {
      await openRefusedMap();

      await expectCenter(TASHKENT_CENTER);
    });

    test('the bar opens the system settings', async () => {
      const { adapters } = await openRefusedMap();

      await pressButton(LOCATION_BAR);

      expect(adapters.linkOpener.openSystemSettings).toHaveBeenCalled();
    });

    test('the bar goes away once the diner has allowed it in the settings', async () => {
      const { adapters } = await openRefusedMap();
      adapters.location.hasPermission.mockResolvedValue(true);

      await returnFromBackground(adapters);

      await expectCenter(DINER_POSITION);
      expect(screen.queryByText(LOCATION_BAR)).toBeNull();
    });

    test('returning to the app does not ask again', async () => {
      const { adapters } = await openRefusedMap();

      await returnFromBackground(adapters);

      expect(adapters.location.requestPermission).toHaveBeenCalledTimes(1);
    });
  });

  test('with location services off, the bar asks for a position again', async () => {
    const { adapters, openMap } = await createMapApp();
    adapters.location.getPosition.mockRejectedValueOnce(new Error('Location services are off'));
    await openMap();

    await pressButton(LOCATION_BAR);

    await expectCenter(DINER_POSITION);
  });

  test('returning to the app leaves the map where it is', async () => {
    const { adapters, openMap } = await createMapApp();
    await openMap();
    await expectCenter(DINER_POSITION);
    adapters.location.hasPermission.mockResolvedValue(true);
    adapters.location.getPosition.mockResolvedValue({ lat: 41.3, lng: 69.3 });

    await returnFromBackground(adapters);

    await waitFor(() =>
      expect(getMapProps().markers).toMatchObject([
        { kind: 'user', position: { lat: 41.3, lng: 69.3 } },
      ]),
    );
    expect(getMapProps().camera.center).toEqual(DINER_POSITION);
  });

  test('the recentre button moves to the current position', async () => {
    const { adapters, openMap } = await createMapApp();
    await openMap();
    await expectCenter(DINER_POSITION);
    adapters.location.getPosition.mockResolvedValue({ lat: 41.3, lng: 69.3 });

    await pressButton('Show my location');

    await expectCenter({ lat: 41.3, lng: 69.3 });
  });

  test('a diner abroad can go to Uzbekistan', async () => {
    const { adapters, openMap } = await createMapApp();
    adapters.location.getPosition.mockResolvedValue({ lat: 52.52, lng: 13.4 });
    await openMap();

    await pressButton('Go to Uzbekistan');

    await expectCenter(TASHKENT_CENTER);
  });

  test("no request carries the diner's coordinates", async () => {
    const { database, openMap, server } = await createMapApp();
    database.addRestaurant(NEARBY_RESTAURANT);
    await openMap();
    await findMarker('You are here');

    await openTab('Places');
    await pressControl('checkbox', 'Nearest');
    await openTab('Map');
    await pressMarker('Chorsu Somsa');
    await fireEventAsync.press(await screen.findByTestId('mini-card'));
    await screen.findByText(/Amir Temur/);

    const sentData = server.requests.map(({ url, headers, body }) => ({ url, headers, body }));
    expect(JSON.stringify(sentData)).not.toMatch(/41[.,]3|69[.,]2/);
  });
});

describe('pins', () => {
  test('only the visible area has pins', async () => {
    const { database, openMap } = await createMapApp();
    database.addRestaurant(NEARBY_RESTAURANT);
    database.addRestaurant({ name: 'Xiva Terrasa', lat: 41.378, lng: 60.36 });
    await openMap();
    await findMarker('Chorsu Somsa');

    await dragMap({ center: { lat: 41.378, lng: 60.36 }, zoom: 14 });

    expect(await findMarker('Xiva Terrasa')).toBeVisible();
    expect(within(screen.getByTestId('map')).queryByLabelText('Chorsu Somsa')).toBeNull();
  });

  test('a pin shows the rating and the icon of the category', async () => {
    const { database, openMap } = await createMapApp();
    database.addRestaurant({
      ...NEARBY_RESTAURANT,
      categoryId: 'teahouse',
      ratingAvg: 4,
      ratingCount: 2,
    });

    await openMap();

    await findMarker('Chorsu Somsa');
    expect(getMapProps().markers.at(-1)).toMatchObject({ label: '4.0', icon: 'tea' });
  });

  test('a cluster zooms in to its restaurants', async () => {
    const { database, openMap } = await createMapApp();
    database.addRestaurant(NEARBY_RESTAURANT);
    database.addRestaurant({ name: 'Chorsu Kabob', lat: 41.3305, lng: 69.2355 });
    await openMap();

    await pressMarker('2 places');

    expect(await findMarker('Chorsu Kabob')).toBeVisible();
  });

  test('restaurants at the same coordinates each get a mini-card', async () => {
    const { database, openMap } = await createMapApp();
    database.addRestaurant(NEARBY_RESTAURANT);
    database.addRestaurant({ ...NEARBY_RESTAURANT, name: 'Chorsu Kabob' });
    await openMap();

    await pressMarker('2 places');

    await waitFor(() => expect(screen.getAllByTestId('mini-card')).toHaveLength(2));
  });

  test('a pin that the mini-card would cover moves to the centre', async () => {
    const { database, openMap } = await createMapApp();
    database.addRestaurant({ ...NEARBY_RESTAURANT, lat: 41.31 });
    await openMap();

    await pressMarker('Chorsu Somsa');

    await expectCenter({ lat: 41.31, lng: NEARBY_RESTAURANT.lng });
  });

  test('an empty area leads to the nearest restaurant', async () => {
    const { database, openMap } = await createMapApp();
    database.addRestaurant({ lat: 41.378, lng: 60.36 });
    database.addRestaurant({ lat: 39.65, lng: 66.97 });
    await openMap();

    await pressButton('Show the nearest place');

    await expectCenter({ lat: 39.65, lng: 66.97 });
  });
});

describe('the mini-card', () => {
  async function openMiniCard() {
    const app = await createMapApp();
    const restaurant = app.database.addRestaurant({
      ...NEARBY_RESTAURANT,
      ratingAvg: 4.5,
      ratingCount: 2,
    });
    await app.openMap();
    await pressMarker('Chorsu Somsa');
    return { ...app, restaurant, card: await screen.findByTestId('mini-card') };
  }

  test('summarises the restaurant', async () => {
    const { card } = await openMiniCard();

    expect(card).toHaveTextContent(/Chorsu Somsa.*Uzbek · Yunusobod · 650\sm.*Open.*4\.5 \(2\)/);
  });

  test('opens the restaurant', async () => {
    const { card } = await openMiniCard();

    await fireEventAsync.press(card);

    expect(await screen.findByRole('button', { name: 'Directions' })).toBeVisible();
  });

  test('closes on a tap on the map', async () => {
    await openMiniCard();

    await pressMap(DINER_POSITION);

    expect(screen.queryByTestId('mini-card')).toBeNull();
  });

  test('closes when the restaurant leaves the guide', async () => {
    const { adapters, database, restaurant } = await openMiniCard();
    database.updateRestaurant(restaurant, { status: 'hidden' });

    await returnFromBackground(adapters);

    await waitFor(() => expect(screen.queryAllByTestId('mini-card').length).toBe(0));
  });
});

describe('states', () => {
  test('the first sync shows as loading', async () => {
    const { openMap, server } = await createMapApp();
    server.delayRequests('GET /restaurants/changes');

    await openMap();

    expect(await screen.findByText('Loading places…')).toBeVisible();
  });

  test('an empty guide says so', async () => {
    const { openMap } = await createMapApp();

    await openMap();

    expect(await screen.findByText('There are no places in the guide yet')).toBeVisible();
  });

  test('a failed first sync can be repeated', async () => {
    const { database, openMap, server } = await createMapApp();
    database.addRestaurant(NEARBY_RESTAURANT);
    const endFault = server.failRequests('GET /restaurants/changes');
    await openMap();
    const errorBar = await screen.findByRole('button', { name: /The server has a problem/ });
    endFault();

    await fireEventAsync.press(errorBar);

    expect(await findMarker('Chorsu Somsa')).toBeVisible();
  });

  test('offline, the cached pins show under the banner', async () => {
    const { database, openMap, server } = await createMapApp();
    database.addRestaurant(NEARBY_RESTAURANT);
    await openMap();
    await findMarker('Chorsu Somsa');
    server.dropRequests();

    await openMap();

    expect(await findMarker('Chorsu Somsa')).toBeVisible();
    expect(await screen.findByText('Offline — showing saved data from 12:00')).toBeVisible();
  });

  test("the logo links to the tile provider's site", async () => {
    const { adapters, openMap } = await createMapApp();
    await openMap();

    await pressControl('link', 'Open Yandex Maps');

    expect(adapters.linkOpener.openUrl).toHaveBeenCalledWith(adapters.tileSource.websiteUrl);
  });

  test('a build without a key shows pins with no tiles and no logo', async () => {
    const { adapters, database, openMap } = await createMapApp();
    adapters.tileSource = null;
    database.addRestaurant(NEARBY_RESTAURANT);

    await openMap();

    expect(await findMarker('Chorsu Somsa')).toBeVisible();
    expect(getMapProps().tileLayer).toBeNull();
    expect(screen.queryByLabelText('Open Yandex Maps')).toBeNull();
  });
});
