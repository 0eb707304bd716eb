import { buildQuestion } from '../../dev/fakeServer/builders';
import { collectAnswers, findAnswerViolation, getAnswer } from '../../utils/answers';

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

describe('collectAnswers', () => {
  const questions = [buildQuestion({ id: 'hot' }), buildQuestion({ id: 'idea', type: 'text' })];

  test.each([
    ['keeps the answer "no"', { hot: false }, { hot: false }],
    ['trims a text', { idea: ' Tea ' }, { idea: 'Tea' }],
    ['drops a blank text', { idea: ' ' }, {}],
    ['drops the answer to another question', { hidden: 3 }, {}],
  ])('%s', (_description, answers, expected) => {
    expect(collectAnswers(questions, answers)).toEqual(expected);
  });
});
