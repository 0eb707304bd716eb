import { LANGUAGES } from '../constants/languages';
import limits from '../constants/limits.json';
import { checkLength } from './fieldRules';
import { getOptionLabel } from './questions';
import { pickTranslation } from './translation';

/** An option's stored value is its label in this language, or in the first fallback. */
const OPTION_VALUE_LANGUAGE = 'ru';

/** Gives every language a text, as a form field needs. */
export function fillTranslations(translations) {
  return Object.fromEntries(
    LANGUAGES.map((language) => [language, translations?.[language] ?? '']),
  );
}

/** Trims each text and drops the blank ones, as the API stores them. */
export function trimTranslations(translations) {
  const entries = LANGUAGES.map((language) => [language, translations[language]?.trim()]);
  return Object.fromEntries(entries.filter(([, text]) => text));
}

/** `question` is absent for a new one. An option without labels is shown as a text in `language`. */
export function buildQuestionFormValues(question, language) {
  const options = question?.options ?? Array(limits.choiceOptionMinCount).fill('');
  return {
    type: question?.type ?? 'stars',
    prompt: fillTranslations(question?.prompt),
    options: options.map((option, index) => {
      const labels = question?.optionLabels?.[index];
      const hasLabel = pickTranslation(labels, language) !== '';
      return { labels: fillTranslations(hasLabel ? labels : { [language]: option }) };
    }),
    required: question?.required ?? false,
    displayCondition: question?.displayCondition ?? 'always',
  };
}

/** Converts valid form values to the API's `Question`. */
export function buildQuestion(id, { type, prompt, options, required, displayCondition }) {
  const question = { id, type, prompt: trimTranslations(prompt), required, displayCondition };
  if (type !== 'choice') return question;
  const optionLabels = options.map(({ labels }) => trimTranslations(labels));
  const values = optionLabels.map((labels) => pickTranslation(labels, OPTION_VALUE_LANGUAGE));
  return { ...question, options: values, optionLabels };
}

/** Returns a violation, with the `language` of the text that breaks `maxLength`, or `undefined`. */
function checkTranslations(translations, maxLength) {
  const entries = Object.entries(trimTranslations(translations));
  if (entries.length === 0) return { code: 'required' };
  const [language] = entries.find(([, text]) => checkLength(0, maxLength)(text)) ?? [];
  return language && { code: 'too_long', limit: maxLength, language };
}

export const checkPrompt = (prompt) => checkTranslations(prompt, limits.promptMaxLength);

/** Checks the option at `index`, which must differ from each earlier one in every language. */
export function checkOption(options, index) {
  const getLabel = ({ labels }, language) => pickTranslation(trimTranslations(labels), language);
  const option = options[index];
  const isDuplicateIn = (language) =>
    options
      .slice(0, index)
      .some((other) => getLabel(other, language) === getLabel(option, language));
  const duplicateLanguages = LANGUAGES.filter(isDuplicateIn);

  const violation = checkTranslations(option.labels, limits.choiceOptionMaxLength);
  if (violation || duplicateLanguages.length === 0) return violation;
  const language = duplicateLanguages.find((candidate) => option.labels[candidate]?.trim());
  return { code: 'duplicate_option', language };
}

/** Lists the languages in which the prompt and every option of the form `values` have a text. */
export function listCompleteLanguages({ type, prompt, options }) {
  const texts = [prompt, ...(type === 'choice' ? options.map(({ labels }) => labels) : [])];
  return LANGUAGES.filter((language) => texts.every((text) => text[language].trim() !== ''));
}

/** Equal for two questions with one id that a diner cannot tell apart in any language. */
function serializeQuestion(question) {
  const { id, type, prompt, options = [], required, displayCondition } = question;
  const labels = options.map((option) =>
    LANGUAGES.map((language) => getOptionLabel(question, option, language)),
  );
  return JSON.stringify([id, type, fillTranslations(prompt), labels, required, displayCondition]);
}

export function areQuestionsEqual(firstQuestions, secondQuestions) {
  const serializeAll = (questions) => questions.map(serializeQuestion).join();
  return serializeAll(firstQuestions) === serializeAll(secondQuestions);
}

/**
 * Replaces each question that equals one of `storedQuestions` with that stored one. The inbox merges
 * results across versions only when a question is identical, down to its option values.
 */
export function reuseStoredQuestions(questions, storedQuestions) {
  return questions.map(
    (question) =>
      storedQuestions.find((stored) => areQuestionsEqual([stored], [question])) ?? question,
  );
}

/** Returns `question` with the texts that a reader of `language` sees, and no others. */
export function translateQuestion(question, language) {
  return {
    ...question,
    prompt: { [language]: pickTranslation(question.prompt, language) },
    optionLabels: question.options?.map((option) => ({
      [language]: getOptionLabel(question, option, language),
    })),
  };
}
