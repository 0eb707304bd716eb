/** Converts `counts` to whole percentages that add up to 100, by the largest remainder method. */
export function calculatePercentages(counts) {
  const total = counts.reduce((sum, count) => sum + count, 0);
  if (total === 0) return counts.map(() => 0);

  const percentages = counts.map((count) => Math.floor((100 * count) / total));
  const shortfall = 100 - percentages.reduce((sum, percentage) => sum + percentage, 0);
  const getRemainder = (index) => (100 * counts[index]) % total;
  const roundedUpIndexes = [...counts.keys()]
    .sort((first, second) => getRemainder(second) - getRemainder(first))
    .slice(0, shortfall);
  return percentages.map(
    (percentage, index) => percentage + (roundedUpIndexes.includes(index) ? 1 : 0),
  );
}

/** Pairs a review's answers with the questions of the version answered, in that version's order. */
export function listReviewAnswers({ answers, questionnaireId }, versions) {
  const questions = versions.find(({ id }) => id === questionnaireId)?.questions ?? [];
  return questions
    .filter((question) => Object.hasOwn(answers, question.id))
    .map((question) => ({ question, value: answers[question.id] }));
}

/** Tells whether diners are no longer asked the question of `result` in this wording. */
export function isQuestionRetired(result, versions) {
  const activeVersion = versions.find((version) => version.active);
  return activeVersion !== undefined && !result.versions.includes(activeVersion.version);
}
