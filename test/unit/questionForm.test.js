import { LANGUAGES } from '../../constants/languages';
import { STARTER_QUESTIONS } from '../../constants/starterQuestions';
import {
  buildQuestion,
  buildQuestionFormValues,
  checkOption,
  checkPrompt,
  listCompleteLanguages,
  reuseStoredQuestions,
} from '../../utils/questionForm';

const CHOICE = STARTER_QUESTIONS.find(({ type }) => type === 'choice');
const UNLABELLED_CHOICE = { ...CHOICE, id: 'unlabelled', optionLabels: undefined };

function editQuestion(question, changes) {
  return buildQuestion(question.id, { ...buildQuestionFormValues(question, 'uz'), ...changes });
}

test.each([...STARTER_QUESTIONS, UNLABELLED_CHOICE])(
  'the question $id is published identically after an edit without changes',
  (question) => {
    expect(reuseStoredQuestions([editQuestion(question)], [question])[0]).toBe(question);
  },
);

test('a changed question is not replaced by its stored version', () => {
  const changedQuestion = editQuestion(CHOICE, { required: true });

  expect(reuseStoredQuestions([changedQuestion], [CHOICE])[0]).toBe(changedQuestion);
});

test.each(STARTER_QUESTIONS)('the question $id is complete in every language', (question) => {
  expect(listCompleteLanguages(buildQuestionFormValues(question, 'en'))).toEqual(LANGUAGES);
});

test('a blank translation is dropped', () => {
  const { prompt } = editQuestion(CHOICE, { prompt: { uz: 'Qaysi?', ru: ' ' } });

  expect(prompt).toEqual({ uz: 'Qaysi?' });
});

test('a translation is trimmed', () => {
  const { prompt } = editQuestion(CHOICE, { prompt: { uz: ' Qaysi? ' } });

  expect(prompt).toEqual({ uz: 'Qaysi?' });
});

test('a question that is no longer a choice loses its options', () => {
  expect(editQuestion(CHOICE, { type: 'text' })).not.toHaveProperty('options');
});

test('a prompt that is too long names its language', () => {
  const violation = checkPrompt({ en: 'Why?', ru: 'я'.repeat(201) });

  expect(violation).toEqual({ code: 'too_long', limit: 200, language: 'ru' });
});

test('options that read the same in one language are duplicates', () => {
  const options = [{ labels: { en: 'Tea', ru: 'Чай' } }, { labels: { en: 'Chai', ru: 'Чай ' } }];

  expect(checkOption(options, 1)).toEqual({ code: 'duplicate_option', language: 'ru' });
});
