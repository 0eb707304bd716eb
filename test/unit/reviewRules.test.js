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
  ['2027-01-05T06:59:59Z', Date.parse('2027-01-05T07:00:00Z')],
  ['2027-01-05T07:00:00Z', null],
  ['2027-01-04T06:55:00Z', Date.parse('2027-01-05T07:00:00Z')],
  ['2026-01-04T07:00:00Z', null],
])('the 24-hour limit of a review from 4 January, 07:00 on a phone at %s', (now, expected) => {
  expect(getNextReviewTime('2027-01-04T07:00:00Z', Date.parse(now))).toBe(expected);
});
