import { screen, waitFor } from '@testing-library/react-native';
import { STARTER_QUESTIONS } from '../../constants/starterQuestions';
import { buildQuestion } from '../../dev/fakeServer/builders';
import { addQuestionnaireVersion } from '../../dev/fakeServer/questionnaireRoutes';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  pressRadio,
} from '../support/interactions';
import { testLoadStates } from '../support/loadStates';
import { prepareManagerScreen } from '../support/managerScreen';
import { activateDragHandle, listSortableNames } from '../support/sortableLists';

const HOT_QUESTION = buildQuestion({ prompt: { en: 'Was it hot?', ru: 'Было горячим?' } });
const CAUSE_QUESTION = buildQuestion({
  type: 'text',
  prompt: { en: 'What went wrong?' },
  displayCondition: 'lowRating',
});

/** `versions` lists the questions of each stored version, oldest first. The last one is active. */
async function prepareEditor(versions = [[HOT_QUESTION, CAUSE_QUESTION]]) {
  const app = await prepareManagerScreen('Questions', { status: 'draft' });
  const { server, restaurant, restaurantPath } = app;
  for (const questions of versions) {
    restaurant.questionnaire = addQuestionnaireVersion(server.database, restaurant, questions);
  }
  return { ...app, path: `${restaurantPath}/questionnaires` };
}

async function launchEditor(versions) {
  const app = await prepareEditor(versions);
  await app.openScreen();
  return app;
}

async function publishVersion(version) {
  await pressButton('Publish');
  await screen.findByText(`Diners answer version ${version}.`);
}

testLoadStates({
  prepareApp: prepareEditor,
  getRoute: ({ path }) => `GET ${path}`,
  contentText: 'Was it hot?',
});

test('a load that failed offline can be retried', async () => {
  const { server, path, openScreen } = await prepareEditor();
  const endFault = server.dropRequests(`GET ${path}`);
  await openScreen();
  await screen.findByText('No connection');

  endFault();
  await pressButton('Retry');

  expect(await screen.findByText('Was it hot?')).toBeOnTheScreen();
});

test('the starter questions become the first active version', async () => {
  const { restaurant } = await launchEditor([]);

  await pressButton('Use the starter questions');
  await publishVersion(1);

  expect(restaurant.questionnaire.questions).toEqual(STARTER_QUESTIONS);
});

test('a choice question is published with its translations and settings', async () => {
  const { restaurant } = await launchEditor([]);
  await pressButton('Add question');
  await pressRadio('One choice');
  await fillField('Question', 'Which tea?');
  await fillField('Option 1', 'Green');
  await fillField('Option 2', 'Black');
  await pressControl('tab', 'Oʻzbekcha');
  await fillField('Question', 'Qaysi choy?');
  await fillField('Option 1', 'Koʻk');
  await pressRadio('After 4–5 stars');
  await pressControl('switch', 'Required');

  await pressButton('Done');
  await publishVersion(1);

  expect(restaurant.questionnaire.questions).toMatchObject([
    {
      prompt: { en: 'Which tea?', uz: 'Qaysi choy?' },
      optionLabels: [{ en: 'Green', uz: 'Koʻk' }, { en: 'Black' }],
      required: true,
      displayCondition: 'highRating',
    },
  ]);
});

test('a question without a prompt is refused', async () => {
  await launchEditor([]);
  await pressButton('Add question');

  await pressButton('Done');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});

test('empty options do not block a question that is no longer a choice', async () => {
  await launchEditor([]);
  await pressButton('Add question');
  await fillField('Question', 'Any wishes?');
  await pressRadio('One choice');
  await pressButton('Done');

  await pressRadio('Text');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Move: Any wishes?' })).toBeOnTheScreen();
});

test('editing one question leaves the other identical in the next version', async () => {
  const { restaurant } = await launchEditor();
  await pressButton(/^What went wrong/);
  await fillField('Question', 'What can we do better?');
  await pressButton('Done');

  await publishVersion(2);

  expect(restaurant.questionnaire.questions[0]).toEqual(HOT_QUESTION);
});

test('an eleventh question cannot be added', async () => {
  await launchEditor([Array.from({ length: 10 }, () => buildQuestion())]);

  expect(await screen.findByRole('button', { name: 'Add question' })).toBeDisabled();
});

test('a question can be moved without dragging', async () => {
  await launchEditor();

  await activateDragHandle('What went wrong?');
  await pressButton('Move up');

  expect(listSortableNames()).toEqual(['What went wrong?', 'Was it hot?']);
});

test('publishing after the last question is deleted turns the questions off', async () => {
  const { restaurant } = await launchEditor([[HOT_QUESTION]]);
  await pressButton(/^Was it hot/);
  await pressButton('Delete question');
  await pressDialogButton('Delete');

  await pressButton('Publish');

  await waitFor(() => expect(restaurant.questionnaire.questions).toEqual([]));
});

test('a failed publication keeps the draft and shows the cause', async () => {
  const { server, path } = await launchEditor([]);
  await pressButton('Use the starter questions');
  server.failRequests(`POST ${path}`);

  await pressButton('Publish');

  expect(await screen.findByText(/The server has a problem/)).toBeOnTheScreen();
  expect(screen.getByText('How was the food?')).toBeOnTheScreen();
});

test('publishing again after a lost response stores no second version', async () => {
  const { server, restaurant, path } = await launchEditor([]);
  await pressButton('Use the starter questions');
  const endFault = server.dropResponses(`POST ${path}`);
  await pressButton('Publish');
  await screen.findByText(/The server cannot be reached/);

  endFault();
  await publishVersion(1);

  expect(restaurant.questionnaireVersions).toHaveLength(1);
});

test('leaving an unpublished draft asks first', async () => {
  await launchEditor([]);
  await pressButton('Use the starter questions');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the preview shows a conditional question only after a matching rating', async () => {
  await launchEditor();
  await pressButton('Preview');
  await pressRadio('5 stars');
  expect(screen.queryByText('What went wrong?')).toBeNull();

  await pressRadio('2 stars');

  expect(screen.getByText('What went wrong?')).toBeOnTheScreen();
});

test('the preview shows another language', async () => {
  await launchEditor();
  await pressButton('Preview');

  await pressControl('tab', 'Русский');

  expect(screen.getByText('Было горячим?')).toBeOnTheScreen();
});

test('an activated older version becomes the one in the editor', async () => {
  await launchEditor([[CAUSE_QUESTION], [HOT_QUESTION]]);
  await pressButton('Versions');

  await pressButton('Make active: Version 1');
  await screen.findByText('Version 1 is now active');
  await pressButton('Back');

  await screen.findByText('Diners answer version 1.');
  expect(listSortableNames()).toEqual(['What went wrong?']);
});
