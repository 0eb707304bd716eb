import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { buildQuestion, buildQuestionnaire } from '../../dev/fakeServer/builders';
import { createTableStore } from '../../stores/tableStore';
import { DAY_MS } from '../../utils/tashkentTime';
import {
  expireDoubleTapGuard,
  fillField,
  openTab,
  pressButton,
  pressRadio,
} from '../support/interactions';
import {
  ALREADY_RATED,
  chooseStars,
  createRestaurantApp,
  openRateScreen,
  sendReview,
} from '../support/restaurantSteps';

async function getSentPayload(server) {
  await screen.findByText('Thank you');
  return server.findRequests('POST /reviews').at(-1).body;
}

describe('the form', () => {
  test('answers of all four types are sent', async () => {
    const { server } = await openRateScreen([
      { id: 'served.hot', required: true },
      { id: 'speed', type: 'stars', prompt: { en: 'Speed' } },
      { id: 'best', type: 'choice', options: ['a', 'b'], optionLabels: [{ en: 'Food' }, {}] },
      { id: 'idea', type: 'text', prompt: { en: 'Ideas' } },
    ]);

    await pressRadio('No');
    await fireEventAsync.press(within(screen.getByLabelText('Speed')).getByLabelText('2 stars'));
    await pressRadio('Food');
    await fillField('Ideas', ' More tea ');
    await sendReview();

    expect((await getSentPayload(server)).answers).toEqual({
      'served.hot': false,
      speed: 2,
      best: 'a',
      idea: 'More tea',
    });
  });

  test.each([
    ['  Tasty \n', 'Tasty'],
    ['   ', null],
  ])('the comment %j is sent as %j', async (comment, expected) => {
    const { server } = await openRateScreen();

    await sendReview({ comment });

    expect((await getSentPayload(server)).comment).toBe(expected);
  });

  test('stars are required', async () => {
    await openRateScreen();

    await pressButton('Send review');

    expect(await screen.findByText('Choose 1 to 5 stars')).toBeOnTheScreen();
  });

  test('an unanswered required question stops the review', async () => {
    const { server } = await openRateScreen([{ required: true }]);

    await sendReview();

    expect(await screen.findByText('Answer this question')).toBeOnTheScreen();
    expect(server.findRequests('POST /reviews')).toEqual([]);
  });

  test('a comment past the limit names the limit', async () => {
    await openRateScreen();

    await sendReview({ comment: 'a'.repeat(1001) });

    expect(await screen.findByText(/^At most 1\D+000 characters$/)).toBeOnTheScreen();
  });

  test('a hidden question is not required', async () => {
    await openRateScreen([{ required: true, displayCondition: 'lowRating' }]);

    await sendReview({ stars: 5 });

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });

  test('the answer to a question that other stars hide is not sent', async () => {
    const { server } = await openRateScreen([{ required: true, displayCondition: 'lowRating' }]);
    await chooseStars(2);
    await pressRadio('No');

    await sendReview({ stars: 5 });

    expect((await getSentPayload(server)).answers).toEqual({});
  });

  test('closing a started review asks first', async () => {
    await openRateScreen();
    await fillField('Comment', 'Tasty');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a full disk keeps the form and says so', async () => {
    const { adapters } = await openRateScreen();
    adapters.keyValueStore.maxBytes = 0;

    await sendReview({ comment: 'Tasty' });

    expect(await screen.findByText(/Could not save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Tasty');
  });

  test('a full cache does not block a review', async () => {
    const { adapters, openRestaurant } = await createRestaurantApp({
      description: 'ы'.repeat(1000),
    });
    await openRestaurant();
    await pressButton('Rate this place');
    adapters.keyValueStore.maxBytes = adapters.keyValueStore.countUsedBytes();

    await sendReview();

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });
});

describe('the confirmation', () => {
  test('ignores the second tap of a double tap', async () => {
    await openRateScreen();
    await sendReview();

    await fireEventAsync.press(await screen.findByText('Thank you'));

    expect(screen.getByText('Thank you')).toBeOnTheScreen();
  });

  test('closes on a later tap', async () => {
    const { adapters } = await openRateScreen();
    await sendReview();
    const title = await screen.findByText('Thank you');
    await expireDoubleTapGuard(adapters);

    await fireEventAsync.press(title);

    expect(screen.queryByText('Thank you')).toBeNull();
  });
});

describe('after a 422 for an outdated questionnaire', () => {
  async function sendOutdatedReview() {
    const app = await openRateScreen();
    const question = buildQuestion({ id: 'hot', required: true });
    app.restaurant.questionnaire = buildQuestionnaire({ questions: [question] });
    const endFault = app.server.failRequests('POST /reviews', {
      status: 422,
      code: 'validation_failed',
      errors: [{ field: 'answers.hot', code: 'required' }],
    });
    await sendReview({ comment: 'Tasty' });
    return { ...app, endFault };
  }

  test('the new required question is marked', async () => {
    await sendOutdatedReview();

    expect(await screen.findByText('Answer this question')).toBeOnTheScreen();
  });

  test('the review can be completed for the new version', async () => {
    const { server, restaurant, endFault } = await sendOutdatedReview();
    await screen.findByText('Answer this question');
    endFault();

    await pressRadio('Yes');
    await pressButton('Send review');

    expect(await getSentPayload(server)).toMatchObject({
      questionnaireId: restaurant.questionnaire.id,
      answers: { hot: true },
      comment: 'Tasty',
    });
  });
});

describe('a scanned table', () => {
  async function openAtTable(tabName) {
    const app = await createRestaurantApp();
    const { adapters, restaurant } = app;
    const tableStore = createTableStore({ adapters, durableStore: adapters.keyValueStore });
    await tableStore.getState().rememberTable(restaurant.id, 'table005');
    await app.openRestaurant(tabName);
    return app;
  }

  test('is sent with the review', async () => {
    const { server } = await openAtTable('Menu');
    await pressButton('Rate this place');

    await sendReview();

    expect((await getSentPayload(server)).tableToken).toBe('table005');
  });

  test('is detached after one review', async () => {
    await openAtTable('Menu');
    await screen.findByText('Table attached');
    await pressButton('Rate this place');

    await sendReview();

    await screen.findByText('Thank you');
    await waitFor(() => expect(screen.queryByText('Table attached')).toBeNull());
  });

  test('can be removed', async () => {
    const { server } = await openAtTable();
    await pressButton('Rate this place');

    await pressButton('Table attached. Remove');
    await sendReview();

    expect((await getSentPayload(server)).tableToken).toBeNull();
  });

  test('is not part of a shared link', async () => {
    const { adapters, server, restaurant } = await openAtTable();

    await pressButton('Share');

    expect(adapters.linkSharer.shareLink).toHaveBeenCalledWith({
      title: restaurant.name,
      url: `${server.url}/r/${restaurant.id}`,
    });
  });
});

describe('after a sent review', () => {
  async function rateRestaurant() {
    const app = await openRateScreen();
    await sendReview({ stars: 4, comment: 'Tasty' });
    await screen.findByText('Thank you');
    return app;
  }

  test.each([
    ['comment', 'Tasty'],
    ['new average', '4.0'],
  ])('the Reviews tab shows the %s', async (_description, expectedText) => {
    await rateRestaurant();

    await openTab('Reviews');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('the Home card shows the new average', async () => {
    await rateRestaurant();

    await pressButton('Back');

    expect(await screen.findByText('4.0 (1)')).toBeOnTheScreen();
  });

  test('the form stays closed', async () => {
    await rateRestaurant();

    await pressButton('Rate this place');

    expect(await screen.findByText(ALREADY_RATED)).toBeOnTheScreen();
  });

  test('the form stays closed after a restart', async () => {
    const { openRestaurant } = await rateRestaurant();
    await openRestaurant();

    await pressButton('Rate this place');

    expect(await screen.findByText(ALREADY_RATED)).toBeOnTheScreen();
    expect(screen.getByText('You can rate it again after 5 January, 12:00.')).toBeOnTheScreen();
  });

  test('the form opens again after 24 hours', async () => {
    const { adapters } = await rateRestaurant();
    adapters.clock.advanceBy(DAY_MS);

    await pressButton('Rate this place');

    expect(await screen.findByRole('button', { name: 'Send review' })).toBeOnTheScreen();
  });
});
