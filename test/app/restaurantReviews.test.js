import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { createRestaurantApp } from '../support/restaurantSteps';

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
