import { randomUUID } from 'node:crypto';
import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Logo } from '../../Components/Logo';
import { buildHours, buildItem, buildSection } from '../../dev/fakeServer/builders';
import { MINUTE_MS } from '../../utils/tashkentTime';
import { fillField, pressButton, pressRadio } from '../support/interactions';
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

describe('Menu', () => {
  async function openMenu(items, restaurantOverrides) {
    const menu = [buildSection({ items: items.map(buildItem) })];
    const { openRestaurant } = await createRestaurantApp({ menu, ...restaurantOverrides });
    await openRestaurant('Menu');
  }

  const buildLargestMenu = () =>
    Array.from({ length: 20 }, (_section, sectionIndex) =>
      buildSection({
        title: `Section ${sectionIndex}`,
        items: Array.from({ length: 100 }, (_item, itemIndex) =>
          buildItem({ name: `Dish ${sectionIndex}-${itemIndex}` }),
        ),
      }),
    );

  test('a row shows the name, description, price and weight', async () => {
    await openMenu([{ name: 'Manti', description: 'Qovoqli', weight: 5, unit: 'pcs' }]);

    expect(await screen.findByRole('button', { name: /Manti/ })).toHaveTextContent(
      "MantiQovoqli45\u2009\u2060000 so'm5 pcs",
    );
  });

  test('only an unavailable dish is marked', async () => {
    await openMenu([{ name: 'Manti' }, { name: 'Somsa', available: false }]);

    expect(await screen.findByRole('button', { name: /Somsa/ })).toHaveTextContent(/Unavailable/);
    expect(screen.getByRole('button', { name: /Manti/ })).not.toHaveTextContent(/Unavailable/);
  });

  test('a dish opens its large photo', async () => {
    await openMenu([{ name: 'Manti', photo: randomUUID() }]);

    await pressButton(/Manti/);

    expect(await screen.findByRole('img', { name: 'Manti' })).toBeOnTheScreen();
  });

  test("a dish's photo opens in the viewer", async () => {
    await openMenu([{ name: 'Manti', photo: randomUUID() }], { photos: [] });
    await pressButton(/Manti/);

    await pressButton('Enlarge the photo');

    // The fake sheet has no portal, so it hides its sibling, the viewer, from queries.
    const photo = await screen.findByLabelText('Photo 1 of 1', { includeHiddenElements: true });
    expect(photo).toBeOnTheScreen();
  });

  test('a large photo that fails to load leaves its preview uncovered', async () => {
    await openMenu([{ name: 'Manti', photo: randomUUID() }]);
    await pressButton(/Manti/);
    const photo = within(await screen.findByRole('img', { name: 'Manti' }));

    await fireEventAsync(photo.UNSAFE_getAllByType(Image).at(-1), 'error');

    expect(photo.UNSAFE_getByType(Image).props.source.uri).toMatch(/small\.jpg$/);
    expect(photo.UNSAFE_queryAllByType(Logo).length).toBe(0);
  });

  test.each([
    [12, 'Service 12%'],
    [0, 'No service charge'],
  ])('a service charge of %i reads "%s"', async (serviceChargePercent, expected) => {
    await openMenu([{}], { serviceChargePercent });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a menu of empty sections has an empty state', async () => {
    await openMenu([]);

    expect(await screen.findByText('No menu yet')).toBeOnTheScreen();
  });

  test('the search keeps only the matching dishes', async () => {
    await openMenu([{ name: 'Lagʻmon' }, { name: 'Manti' }]);

    await pressButton('Search the menu');
    await fillField('Dish or ingredient', 'лагман');

    await waitFor(() => expect(screen.queryByText('Manti')).toBeNull());
    expect(screen.getByText('Lagʻmon')).toBeOnTheScreen();
  });

  test('a search without a match leads back to the whole menu', async () => {
    await openMenu([{ name: 'Manti' }]);
    await pressButton('Search the menu');
    await fillField('Dish or ingredient', 'sushi');

    await pressButton('Show the whole menu');

    expect(await screen.findByText('Manti')).toBeOnTheScreen();
  });

  test('a menu of 2,000 items mounts only the rows near the screen', async () => {
    await openMenu([], { menu: buildLargestMenu() });

    expect((await screen.findAllByText(/^Dish /)).length).toBeLessThan(30);
  });

  test('a chip of the strip jumps to its section', async () => {
    await openMenu([], { menu: buildLargestMenu() });

    await pressRadio('Section 15');

    expect(await screen.findByText('Dish 15-0')).toBeOnTheScreen();
  });

  test('a pressed chip of the strip is selected', async () => {
    await openMenu([], { menu: buildLargestMenu() });

    await pressRadio('Section 15');
    await screen.findByText('Dish 15-0');

    expect(screen.getByRole('radio', { name: 'Section 15' })).toBeChecked();
  });
});

describe('Reviews', () => {
  async function createReviewedApp(reviews) {
    const app = await createRestaurantApp();
    reviews.forEach((review) => app.server.database.addReview(app.restaurant, review));
    return { ...app, reviewsRoute: `GET /restaurants/${app.restaurant.id}/reviews` };
  }

  test('a review shows its stars, comment and date', async () => {
    const { openRestaurant } = await createReviewedApp([
      { stars: 5 },
      { stars: 2, comment: 'Slow', createdAt: '2027-01-03T07:00:00Z' },
    ]);

    await openRestaurant('Reviews');

    expect(await screen.findByText('Slow')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '2 stars' })).toBeOnTheScreen();
  });

  test('an average of 4.5 is drawn with a half star', async () => {
    const { openRestaurant } = await createRestaurantApp({ ratingAvg: 4.5, ratingCount: 2 });

    await openRestaurant('Reviews');

    await waitFor(() => expect(screen.UNSAFE_getByProps({ name: 'star-half' })).toBeTruthy());
  });

  test('a skeleton shows while the reviews load', async () => {
    const { server, reviewsRoute, openRestaurant } = await createReviewedApp([{}]);
    server.delayRequests(reviewsRoute);

    await openRestaurant('Reviews');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('Retry loads the reviews after a failure', async () => {
    const { server, reviewsRoute, openRestaurant } = await createReviewedApp([{ comment: 'Good' }]);
    const endFailure = server.failRequests(reviewsRoute);
    await openRestaurant('Reviews');
    await screen.findByText(/The server has a problem/);

    endFailure();
    await pressButton('Retry');

    expect(await screen.findByText('Good')).toBeOnTheScreen();
  });

  test('"Show more reviews" fetches the next page', async () => {
    const { server, reviewsRoute, openRestaurant } = await createReviewedApp(Array(21).fill({}));
    await openRestaurant('Reviews');

    await fireEventAsync.press(await screen.findByText('Show more reviews'));

    await waitFor(() => expect(screen.queryByText('Show more reviews')).toBeNull());
    expect(server.findRequests(reviewsRoute).at(-1).query.cursor).toBe('20');
  });

  async function reportReview() {
    const app = await createReviewedApp([{ comment: 'Buy followers' }]);
    await app.openRestaurant('Reviews');
    await pressButton('Review options');
    await pressButton(/Report this review/);
    await screen.findByText('Reported. A curator will check it.');
    return app;
  }

  test('a report reaches the server', async () => {
    const { server } = await reportReview();

    expect(server.database.reviews[0].status).toBe('reported');
  });

  test('a reported review stays listed', async () => {
    await reportReview();

    expect(screen.getByText('Buy followers')).toBeOnTheScreen();
  });

  test('a report that fails says why', async () => {
    const { server, openRestaurant } = await createReviewedApp([{}]);
    await openRestaurant('Reviews');
    await pressButton('Review options');
    server.dropRequests();

    await pressButton(/Report this review/);

    expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
  });
});
