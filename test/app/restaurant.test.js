import { randomUUID } from 'node:crypto';
import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildHours } from '../../dev/fakeServer/builders';
import { MINUTE_MS } from '../../utils/tashkentTime';
import { pressButton } from '../support/interactions';
import { createRestaurantApp } from '../support/restaurantSteps';

describe('loading', () => {
  test('a skeleton shows while the restaurant loads', async () => {
    const { server, restaurant, openRestaurant } = await createRestaurantApp();
    server.delayRequests(`GET /restaurants/${restaurant.id}`);

    await openRestaurant();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('a delayed restaurant replaces the skeleton', async () => {
    const { server, restaurant, openRestaurant } = await createRestaurantApp();
    const endDelay = server.delayRequests(`GET /restaurants/${restaurant.id}`);
    await openRestaurant();
    await screen.findByRole('progressbar', { name: 'Loading' });

    endDelay();

    expect(await screen.findByText(/Amir Temur koʻchasi 108, Yunusobod/)).toBeOnTheScreen();
  });

  test('an uncached restaurant asks for a connection', async () => {
    const { server, restaurant, openRestaurant } = await createRestaurantApp();
    server.dropRequests(`GET /restaurants/${restaurant.id}`);

    await openRestaurant();

    expect(await screen.findByText('Connect to open this place')).toBeOnTheScreen();
  });

  test('Retry loads the restaurant after a server failure', async () => {
    const { server, restaurant, openRestaurant } = await createRestaurantApp();
    const endFailure = server.failRequests(`GET /restaurants/${restaurant.id}`);
    await openRestaurant();
    await screen.findByText(/The server has a problem/);

    endFailure();
    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });

  test('a cached restaurant that has left the guide is not found', async () => {
    const { adapters, server, restaurant, openRestaurant } = await createRestaurantApp();
    await openRestaurant('Menu');

    server.database.updateRestaurant(restaurant, { status: 'hidden' });
    adapters.network.emitConnect();

    expect(await screen.findByText('Restaurant not found')).toBeOnTheScreen();
  });

  test.each(['About', 'Menu', 'Reviews'])('%s shows the banner offline', async (tabName) => {
    const { server, openRestaurant } = await createRestaurantApp();
    await openRestaurant('Reviews');
    await screen.findByText('No reviews yet');
    server.dropRequests();

    await openRestaurant(tabName);

    expect(await screen.findByText('Offline — showing saved data from 12:00')).toBeOnTheScreen();
  });

  test('Back leaves the restaurant from any tab', async () => {
    const { openRestaurant } = await createRestaurantApp();
    await openRestaurant('Reviews');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Chinor Osh Markazi/ })).toBeOnTheScreen();
  });
});

describe('About', () => {
  test('the week table marks the day that it is in Tashkent', async () => {
    const { openRestaurant } = await createRestaurantApp({}, { now: '2027-01-04T20:00:00Z' });

    await openRestaurant();

    expect(await screen.findByLabelText(/^Today, Tuesday/)).toBeOnTheScreen();
  });

  test('the week table labels equal opening and closing times as 24 hours', async () => {
    const { openRestaurant } = await createRestaurantApp({
      hours: buildHours({ fri: ['06:00-06:00'] }),
    });

    await openRestaurant();

    expect(await screen.findByText('24 hours from 06:00')).toBeOnTheScreen();
  });

  test('the open status changes while the screen is open', async () => {
    const { adapters, openRestaurant } = await createRestaurantApp({
      hours: buildHours({ mon: ['09:00-12:10'], wed: ['10:00-22:00'] }),
    });
    await openRestaurant();
    await screen.findByText('Closes soon · closes at 12:10');

    adapters.clock.advanceBy(10 * MINUTE_MS);

    expect(await screen.findByText('Closed · opens at 10:00 on Wednesday')).toBeOnTheScreen();
  });

  test('a restaurant without hours says that they are unknown', async () => {
    const { openRestaurant } = await createRestaurantApp({ hours: null });

    await openRestaurant('About');

    expect(screen.getByText('Hours unknown')).toBeOnTheScreen();
    expect(screen.queryByText('Monday')).toBeNull();
  });

  test('the description has its own heading', async () => {
    const { openRestaurant } = await createRestaurantApp({ description: 'Plov on firewood' });

    await openRestaurant();

    expect(await screen.findByRole('heading', { name: 'About this place' })).toBeOnTheScreen();
  });

  test('Call dials the stored number', async () => {
    const { adapters, openRestaurant } = await createRestaurantApp({ phone: '+998710000101' });
    await openRestaurant();

    await pressButton('Call');

    expect(adapters.linkOpener.openUrl).toHaveBeenCalledWith('tel:+998710000101');
  });

  test('there is no Call button without a number', async () => {
    const { openRestaurant } = await createRestaurantApp({ phone: null });

    await openRestaurant('About');

    expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  });

  test('a gallery photo opens in the viewer', async () => {
    const { openRestaurant } = await createRestaurantApp({ photos: [randomUUID(), randomUUID()] });
    await openRestaurant();

    await pressButton('Photo 1 of 2');

    expect(await screen.findByRole('img', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
  });

  async function openViewer() {
    const { openRestaurant } = await createRestaurantApp({ photos: [randomUUID()] });
    await openRestaurant();
    await pressButton('Photo 1 of 1');
    return screen.findByRole('img', { name: 'Photo 1 of 1' });
  }

  test('the viewer accepts a pinch', async () => {
    await openViewer();

    expect(getByGestureTestId('pinch').config.enabled).toBe(true);
  });

  test('a photo in the viewer takes the aspect ratio of its file', async () => {
    const photo = await openViewer();
    const [image] = within(photo).UNSAFE_getAllByType(Image);

    await fireEventAsync(image, 'load', { source: { width: 1600, height: 800 } });

    expect(photo.props.style.width / photo.props.style.height).toBe(2);
  });
});

describe.each([
  {
    mapApp: 'Yandex Maps',
    appUrl: 'yandexmaps://maps.yandex.ru/?rtext=~41.3386,69.2852&rtt=auto',
    webUrl: 'https://yandex.uz/maps/?rtext=~41.3386,69.2852&rtt=auto',
  },
  {
    mapApp: 'Google Maps',
    appUrl: Platform.select({
      android: 'google.navigation:q=41.3386,69.2852',
      ios: 'comgooglemaps://?daddr=41.3386,69.2852',
    }),
    webUrl: 'https://www.google.com/maps/dir/?api=1&destination=41.3386,69.2852',
  },
])('directions in $mapApp', ({ mapApp, appUrl, webUrl }) => {
  async function requestDirections(arrangeOpenUrl) {
    const { adapters, openRestaurant } = await createRestaurantApp();
    arrangeOpenUrl?.(adapters.linkOpener.openUrl);
    await openRestaurant();
    await pressButton('Directions');
    await pressButton(mapApp);
    return adapters.linkOpener.openUrl.mock.calls.flat();
  }

  test('open the app when it is installed', async () => {
    expect(await requestDirections()).toEqual([appUrl]);
  });

  test('fall back to the web page', async () => {
    const urls = await requestDirections((openUrl) => openUrl.mockRejectedValueOnce(new Error()));

    expect(urls).toEqual([appUrl, webUrl]);
  });

  test('report a phone without a browser', async () => {
    await requestDirections((openUrl) => openUrl.mockRejectedValue(new Error()));

    expect(await screen.findByText('No app on this phone can open this.')).toBeOnTheScreen();
  });
});
