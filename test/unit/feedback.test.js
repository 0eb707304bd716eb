import { calculatePercentages, isQuestionRetired, listReviewAnswers } from '../../utils/feedback';

const VERSIONS = [
  { id: 'second', version: 2, active: true, questions: [{ id: 'speed' }] },
  {
    id: 'first',
    version: 1,
    active: false,
    questions: [{ id: 'hot' }, { id: 'constructor' }, { id: 'note' }],
  },
];

test.each([
  [
    [47, 7],
    [87, 13],
  ],
  [
    [1, 1, 1],
    [34, 33, 33],
  ],
  [
    [7, 1],
    [88, 12],
  ],
  [
    [0, 1, 2],
    [0, 33, 67],
  ],
  [
    [0, 0],
    [0, 0],
  ],
])('the counts %j are the percentages %j', (counts, expectedPercentages) => {
  expect(calculatePercentages(counts)).toEqual(expectedPercentages);
});

test('answered questions are listed in the order of their version', () => {
  const review = { questionnaireId: 'first', answers: { note: 'Slow', hot: false } };

  expect(listReviewAnswers(review, VERSIONS)).toEqual([
    { question: { id: 'hot' }, value: false },
    { question: { id: 'note' }, value: 'Slow' },
  ]);
});

test('a review without a questionnaire has no answers', () => {
  expect(listReviewAnswers({ questionnaireId: null, answers: {} }, VERSIONS)).toEqual([]);
});

test.each([
  [[1], true],
  [[1, 2], false],
])('a question of the versions %j is retired: %s', (versions, expectedResult) => {
  expect(isQuestionRetired({ versions }, VERSIONS)).toBe(expectedResult);
});
