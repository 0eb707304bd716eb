import { screen, waitFor } from '@testing-library/react-native';
import { buildQuestion } from '../../dev/fakeServer/builders';
import { REVIEW_WORKBOOK_BYTES } from '../../dev/fakeServer/feedbackRoutes';
import { addQuestionnaireVersion } from '../../dev/fakeServer/questionnaireRoutes';
import { addTable } from '../../dev/fakeServer/tableRoutes';
import { pressButton, pressControl, pressRadio } from '../support/interactions';
import { sendLiveEvent } from '../support/liveEvents';
import { testLoadStates } from '../support/loadStates';
import { prepareManagerScreen } from '../support/managerScreen';

async function prepareInbox(reviews = [{ comment: 'Great osh' }]) {
  const app = await prepareManagerScreen('Feedback');
  const addReview = (overrides) => app.server.database.addReview(app.restaurant, overrides);
  const addVersion = (question) =>
    addQuestionnaireVersion(app.server.database, app.restaurant, [question]);
  reviews.forEach(addReview);
  return { ...app, addReview, addVersion };
}

async function openInbox(reviews) {
  const app = await prepareInbox(reviews);
  await app.openScreen();
  return app;
}

/** `counts` holds `[value, count]` pairs. */
function buildResult(question, { counts = [], texts = [], average = null }) {
  return {
    question: buildQuestion(question),
    versions: [1],
    answerCount: counts.reduce((sum, [, count]) => sum + count, texts.length),
    average,
    counts: counts.map(([value, count]) => ({ value, count })),
    texts: texts.map((text) => ({ text, createdAt: '2027-01-01T07:00:00Z' })),
  };
}

async function openResult(question, answers) {
  const { restaurant, openScreen } = await prepareInbox();
  restaurant.questionResults = [buildResult(question, answers)];
  await openScreen();
}

async function openInboxWithTables() {
  const app = await prepareInbox();
  const table = addTable(app.restaurant, 'T5');
  addTable(app.restaurant, 'T6');
  app.addReview({ comment: 'Cold tea', tableId: table.id, tableLabel: table.label });
  await app.openScreen();
  await screen.findByText('Great osh');
  return { ...app, table };
}

testLoadStates({
  prepareApp: prepareInbox,
  getRoute: ({ restaurantPath }) => `GET ${restaurantPath}/feedback`,
  contentText: 'Great osh',
});

test('the average follows the period', async () => {
  await openInbox([{ stars: 2, createdAt: '2026-12-20T07:00:00Z' }, { stars: 5 }]);
  await screen.findByText('3.5');

  await pressControl('tab', '7 days');

  expect(await screen.findByText('5.0')).toBeOnTheScreen();
});

test('an empty period offers the longest one', async () => {
  await openInbox([{ comment: 'Autumn visit', createdAt: '2026-11-01T07:00:00Z' }]);
  await screen.findByText('No reviews in this period');

  await pressButton('Show 90 days');

  expect(await screen.findByText('Autumn visit')).toBeOnTheScreen();
});

test('a yes/no question shows both shares', async () => {
  await openResult(
    { type: 'yesno' },
    {
      counts: [
        [true, 2],
        [false, 1],
      ],
    },
  );

  expect(await screen.findByText('Yes 67%')).toBeOnTheScreen();
  expect(screen.getByText('No 33%')).toBeOnTheScreen();
});

test('a choice question shows the share of each translated option', async () => {
  await openResult(
    { type: 'choice', options: ['Еда', 'Зал'], optionLabels: [{ en: 'Food' }, { en: 'Room' }] },
    {
      counts: [
        ['Еда', 3],
        ['Зал', 1],
      ],
    },
  );

  expect(await screen.findByLabelText('Food: 75%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Room: 25%')).toBeOnTheScreen();
});

test('a stars question shows its average', async () => {
  await openResult({ type: 'stars' }, { counts: [[3, 2]], average: 3 });

  expect(await screen.findByText('3.0')).toBeOnTheScreen();
});

test('text answers beyond the third show on request', async () => {
  await openResult({ type: 'text' }, { texts: ['First', 'Second', 'Third', 'Fourth'] });
  await screen.findByText('Third');
  expect(screen.queryByText('Fourth')).toBeNull();

  await pressButton('Show more');

  expect(screen.getByText('Fourth')).toBeOnTheScreen();
});

test('an answer is shown with the prompt of the version answered', async () => {
  const { restaurant, addReview, addVersion, openScreen } = await prepareInbox([]);
  const firstVersion = addVersion(buildQuestion({ id: 'q', prompt: { en: 'Was it hot?' } }));
  restaurant.questionnaire = addVersion(buildQuestion({ id: 'q', prompt: { en: 'Was it cold?' } }));
  addReview({ questionnaireId: firstVersion.id, answers: { q: false } });

  await openScreen();

  expect(await screen.findByText('Was it hot? No')).toBeOnTheScreen();
});

test("a table chip lists only that table's reviews", async () => {
  await openInboxWithTables();

  await pressRadio('T5');

  expect(await screen.findByText('Cold tea')).toBeOnTheScreen();
  expect(screen.queryByText('Great osh')).toBeNull();
});

test('a table without reviews says so', async () => {
  await openInboxWithTables();

  await pressRadio('T6');

  expect(await screen.findByText('No reviews from “T6” in this period')).toBeOnTheScreen();
});

test('the filter is cleared when its table is deleted elsewhere', async () => {
  const { server, restaurant } = await openInboxWithTables();
  await pressRadio('T6');
  restaurant.tables.pop();

  await sendLiveEvent(server, { type: 'resync' });

  expect(await screen.findByText('Great osh')).toBeOnTheScreen();
});

test('the next page is requested with its cursor', async () => {
  const { server, restaurantPath } = await openInbox(Array(51).fill({}));

  await pressButton('Show more');

  await waitFor(() =>
    expect(server.findRequests(`GET ${restaurantPath}/reviews`).at(-1).query.cursor).toBe('50'),
  );
});

test('a reported review stays listed with a badge', async () => {
  await openInbox();
  await pressButton('Review options');

  await pressButton(/^Report this review/);

  expect(await screen.findByText('Reported')).toBeOnTheScreen();
  expect(screen.getByText('Great osh')).toBeOnTheScreen();
});

test('a new review arrives live', async () => {
  const { server, restaurant, addReview } = await openInbox();
  await screen.findByText('Great osh');
  addReview({ comment: 'Just left' });

  await sendLiveEvent(server, { type: 'managedRestaurantChanged', restaurantId: restaurant.id });

  expect(await screen.findByText('Just left')).toBeOnTheScreen();
});

describe('the export', () => {
  async function exportTableReviews() {
    const app = await openInboxWithTables();
    await pressRadio('T5');
    await screen.findByText('Cold tea');
    await pressButton('Export to Excel');
    await waitFor(() => expect(app.adapters.fileSharer.shareBytes).toHaveBeenCalled());
    return app;
  }

  test('covers the period and table on screen', async () => {
    const { server, restaurantPath, table } = await exportTableReviews();

    const [{ query }] = server.findRequests(`GET ${restaurantPath}/reviews/export`);
    expect(query).toEqual({ periodDays: '30', tableId: table.id, language: 'en' });
  });

  test('is shared as a workbook named after its filters', async () => {
    const { adapters } = await exportTableReviews();

    const [{ fileName, bytes }] = adapters.fileSharer.shareBytes.mock.lastCall;
    expect(fileName).toBe('Feedback - 30 days - T5 - Anhor.xlsx');
    expect(Buffer.from(bytes)).toEqual(REVIEW_WORKBOOK_BYTES);
  });
});
