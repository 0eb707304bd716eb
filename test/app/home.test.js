import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildDailyHours } from '../../dev/fakeServer/builders';
import { MINUTE_MS } from '../../utils/tashkentTime';
import { expectCards, getList, openHome, pullToRefresh, toggleFilter } from '../support/home';
import { pressButton, pressRadio } from '../support/interactions';
import { createTestApp } from '../support/testApp';

const CHANGES_ROUTE = 'GET /restaurants/changes';
const OFFLINE_BANNER = 'Offline — showing saved data from 12:00';

describe('states', () => {
  test('a skeleton shows until the first page arrives', async () => {
    const { launch, server } = await createTestApp();
    server.delayRequests(CHANGES_ROUTE);

    await launch();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('an empty guide says so', async () => {
    const { launch } = await createTestApp();

    await launch();

    expect(await screen.findByText('No places here yet')).toBeVisible();
  });

  test('a first launch with no connection recovers through Retry', async () => {
    const { launch, server } = await createTestApp();
    server.database.addRestaurant({ name: 'Anor' });
    const restoreConnection = server.dropRequests();
    await launch();
    await screen.findByText('No connection');

    restoreConnection();
    await pressButton('Retry');

    await expectCards(['Anor']);
  });

  test.each(['dropRequests', 'serveCaptivePortal'])(
    'after %s, cached cards show under the banner',
    async (fault) => {
      const { adapters, launch, server } = await openHome({ name: 'Anor' });
      server[fault]();
      adapters.clock.advanceBy(30 * MINUTE_MS);

      await launch();

      expect(await screen.findByText(OFFLINE_BANNER)).toBeVisible();
      await expectCards(['Anor']);
    },
  );

  test('the banner leaves when the connection returns', async () => {
    const { adapters, launch, server } = await openHome({ name: 'Anor' });
    const restoreConnection = server.dropRequests();
    await launch();
    await screen.findByText(OFFLINE_BANNER);

    restoreConnection();
    adapters.network.emitConnect();

    await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen());
  });

  test('pulling down fetches new restaurants', async () => {
    const { server } = await openHome({ name: 'Anor' });
    server.database.addRestaurant({ name: 'Bodom' });

    await pullToRefresh();

    await expectCards(['Anor', 'Bodom']);
  });

  test('a failed refresh gives its cause', async () => {
    const { server } = await openHome({ name: 'Anor' });
    server.failRequests(CHANGES_ROUTE);

    await pullToRefresh();

    expect(await screen.findByText(/The server has a problem/)).toBeVisible();
  });
});

describe('a card', () => {
  test('shows the name, rating, category, district and status', async () => {
    await openHome({ name: 'Anor' });

    expect(screen.getByRole('button', { name: /Anor/ })).toHaveTextContent(
      /Anor.*4\.8 \(100\)Uzbek · Yunusobod · TashkentOpen$/,
    );
  });

  test('updates its badge on a minute tick without rendering the list', async () => {
    const { advanceClock } = await openHome({ hours: buildDailyHours('09:00-12:31') });
    const { refreshControl } = getList().props;

    await advanceClock(MINUTE_MS);

    expect(screen.getByText('Closes soon')).toBeVisible();
    // Each render of the screen creates a new refreshControl element.
    expect(getList().props.refreshControl === refreshControl).toBe(true);
  });
});

describe('filters', () => {
  test('a category chip keeps its category', async () => {
    await openHome({ name: 'Anor' }, { name: 'Bodom', categoryId: 'grill' });

    await pressRadio('Grill');

    await expectCards(['Bodom']);
  });

  test.each([
    ['a rating just below it', { ratingAvg: 2.9 }],
    ['an unrated restaurant', { ratingAvg: null, ratingCount: 0 }],
  ])('a minimum rating excludes %s', async (_description, rating) => {
    await openHome({ name: 'Anor', ratingAvg: 3 }, { name: 'Bodom', ...rating });

    await pressButton('Any rating');
    await pressRadio('3+');

    await expectCards(['Anor']);
  });

  test('Open now excludes closed restaurants and those with unknown hours', async () => {
    await openHome(
      { name: 'Anor', hours: buildDailyHours('09:00-12:01') },
      { name: 'Bodom', hours: buildDailyHours('12:01-20:00') },
      { name: 'Gilos', hours: null },
    );

    await toggleFilter('Open now');

    await expectCards(['Anor']);
  });

  test('Open now follows the clock', async () => {
    const { advanceClock } = await openHome(
      { name: 'Anor', hours: buildDailyHours('09:00-12:01') },
      { name: 'Bodom', hours: buildDailyHours('12:01-20:00') },
    );
    await toggleFilter('Open now');

    await advanceClock(MINUTE_MS);

    await expectCards(['Bodom']);
  });

  test('Clear filters ends the no-match state', async () => {
    await openHome({ name: 'Anor' });
    await pressRadio('Grill');
    await screen.findByText('No places match these filters');

    await pressButton('Clear filters');

    await expectCards(['Anor']);
  });

  test('the chosen city survives a restart', async () => {
    const { launch } = await openHome({ name: 'Anor' }, { name: 'Bodom', cityId: 'khiva' });
    await pressButton(/Where to eat/);
    await pressRadio('Khiva');

    await launch();

    await expectCards(['Bodom']);
  });

  test('a search with no match in the city can be widened to the country', async () => {
    const { enterSearchText } = await openHome(
      { name: 'Anor' },
      { name: 'Bodom', cityId: 'khiva' },
    );
    await pressButton(/Where to eat/);
    await pressRadio('Khiva');
    await enterSearchText('anor');

    await pressButton('Search all Uzbekistan');

    await expectCards(['Anor']);
  });
});

describe('Nearest', () => {
  const FAR_RESTAURANT = { name: 'Anor', lat: 41.348, lng: 69.228761 };
  const NEAR_RESTAURANT = { name: 'Bodom', lat: 41.3342, lng: 69.228761 };

  async function refuseLocation() {
    const app = await openHome(FAR_RESTAURANT, NEAR_RESTAURANT);
    app.adapters.location.requestPermission.mockResolvedValue(false);
    await toggleFilter('Nearest');
    await screen.findByText('Location is off');
    return app;
  }

  test('orders the cards by distance', async () => {
    await openHome(FAR_RESTAURANT, NEAR_RESTAURANT);

    await toggleFilter('Nearest');

    await expectCards(['Bodom', 'Anor']);
  });

  test('shows the distance on each card', async () => {
    await openHome(FAR_RESTAURANT, NEAR_RESTAURANT);

    await toggleFilter('Nearest');

    expect(await screen.findByText(/· 850\sm$/)).toBeVisible();
    expect(screen.getByText(/· 2\.4\skm$/)).toBeVisible();
  });

  test('links to the system settings after a refusal', async () => {
    const { adapters } = await refuseLocation();

    await pressButton(/Location is off/);

    expect(adapters.linkOpener.openSystemSettings).toHaveBeenCalled();
  });

  test('applies on return from the system settings', async () => {
    const { adapters } = await refuseLocation();
    adapters.location.hasPermission.mockResolvedValue(true);

    adapters.appState.emitForeground(true);

    await expectCards(['Bodom', 'Anor']);
  });
});

describe('favourites', () => {
  test('the empty list explains the heart', async () => {
    await openHome({ name: 'Anor' });

    await toggleFilter('Favourites');

    expect(await screen.findByText('No favourites yet')).toBeVisible();
  });

  test('a favourite survives a restart', async () => {
    const { launch } = await openHome({ name: 'Anor' }, { name: 'Bodom' });
    await fireEventAsync.press(screen.getAllByLabelText('Add to favourites')[1]);

    await launch();
    await toggleFilter('Favourites');

    await expectCards(['Bodom']);
  });
});
