import limits from '../constants/limits.json';
import { checkLength } from './fieldRules';

const ANSWER_CHECKS = {
  stars: (value) => typeof value === 'number',
  yesno: (value) => typeof value === 'boolean',
  choice: (value, question) => question.options.includes(value),
  text: (value) => typeof value === 'string',
};

/** Returns `null` for no answer, and for one that fits only another version of the question. */
export function getAnswer(question, answers) {
  const value = answers[question.id];
  return ANSWER_CHECKS[question.type](value, question) ? value : null;
}

/** Returns a `{code, limit}` as the server would, or `undefined`. */
export function findAnswerViolation(question, answers) {
  const answer = getAnswer(question, answers);
  if (question.type === 'text') {
    return checkLength(question.required ? 1 : 0, limits.textAnswerMaxLength)(answer ?? '');
  }
  return question.required && answer === null ? { code: 'required' } : undefined;
}

/** Returns the answers to `questions` as they are sent: trimmed, and without blanks. */
export function collectAnswers(questions, answers) {
  const entries = questions.map((question) => {
    const answer = getAnswer(question, answers);
    return [question.id, question.type === 'text' ? answer?.trim() || null : answer];
  });
  return Object.fromEntries(entries.filter(([, answer]) => answer !== null));
}
