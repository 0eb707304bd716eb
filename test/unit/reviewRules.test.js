import { buildQuestion } from '../../dev/fakeServer/builders';
import { collectAnswers, findAnswerViolation, getAnswer } from '../../utils/answers';
import { getOptionLabel, isQuestionShown } from '../../utils/questions';
import { getNextReviewTime } from '../../utils/reviewRules';

test.each([
  ['always', [null, 1, 2, 3, 4, 5]],
  ['lowRating', [1, 2, 3]],
  ['highRating', [4, 5]],
])('a question with the condition %s is shown for %j stars', (displayCondition, expected) => {
  const shownStars = [null, 1, 2, 3, 4, 5].filter((stars) =>
    isQuestionShown({ displayCondition }, stars),
  );

  expect(shownStars).toEqual(expected);
});

test.each([
  [[{ en: 'Food', ru: 'Еда' }], 'Еда'],
  [[{}], 'food'],
  [undefined, 'food'],
])('an option with the labels %j reads "%s" in Karakalpak', (optionLabels, expected) => {
  expect(getOptionLabel({ options: ['food'], optionLabels }, 'food', 'kaa')).toBe(expected);
});

test.each([
  ['yesno', 'false', false, undefined],
  ['yesno', 'nothing', undefined, { code: 'required' }],
  ['text', 'spaces', ' \n ', { code: 'required' }],
  ['text', '500 emoji', '😋'.repeat(500), undefined],
  ['text', '501 letters', 'a'.repeat(501), { code: 'too_long', limit: 500 }],
  ['choice', 'a removed option', 'Room', { code: 'required' }],
])('a required %s question answered with %s', (type, _name, answer, expected) => {
  const question = buildQuestion({ id: 'first', type, required: true, options: ['Food'] });

  expect(findAnswerViolation(question, { first: answer })).toEqual(expected);
});

test('a question whose id is an Object method starts unanswered', () => {
  expect(getAnswer(buildQuestion({ id: 'constructor' }), {})).toBeNull();
});

test('answers are sent trimmed, without blanks and only for the given questions', () => {
  const questions = [
    buildQuestion({ id: 'hot' }),
    buildQuestion({ id: 'idea', type: 'text' }),
    buildQuestion({ id: 'blank', type: 'text' }),
  ];

  const answers = collectAnswers(questions, { hot: false, idea: ' Tea ', blank: ' ', hidden: 3 });

  expect(answers).toEqual({ hot: false, idea: 'Tea' });
});

test.each([
  ['2027-01-05T06:59:59Z', Date.parse('2027-01-05T07:00:00Z')],
  ['2027-01-05T07:00:00Z', null],
  ['2027-01-04T06:55:00Z', Date.parse('2027-01-05T07:00:00Z')],
  ['2026-01-04T07:00:00Z', null],
])('the 24-hour limit of a review from 4 January, 07:00 on a phone at %s', (now, expected) => {
  expect(getNextReviewTime('2027-01-04T07:00:00Z', Date.parse(now))).toBe(expected);
});
