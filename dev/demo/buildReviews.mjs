import { COMMENTS, DISH_COMMENTS, TEXT_ANSWERS } from './content/comments.mjs';
import { createRandom } from './random.mjs';

const COMMENT_PROBABILITY = 0.85;
const TABLE_PROBABILITY = 0.75;
const OPTIONAL_ANSWER_PROBABILITY = 0.7;
/** Reported reviews are inserted before this many newer ones. */
const REPORTED_REVIEW_OFFSET = 14;

/**
 * Returns a restaurant's reviews, oldest first, as the content fields of `POST /reviews` and the
 * final `status`. Each questionnaire version gets an equal, consecutive part of them.
 */
export function buildReviews(restaurant, tables, questionnaires) {
  const random = createRandom(restaurant.profile.name);
  const commentPools = buildCommentPools(random, restaurant);
  const starValues = restaurant.ratingDistribution.flatMap((count, index) =>
    Array(count).fill(index + 1),
  );
  // No comment is used twice, and reversing gives the comments to the newest reviews.
  const reviews = random
    .shuffleItems(starValues)
    .map((stars) => ({
      stars,
      status: 'visible',
      comment: random.nextBoolean(COMMENT_PROBABILITY) ? commentPools[stars].pop() : undefined,
    }))
    .reverse()
    .toSpliced(-REPORTED_REVIEW_OFFSET, 0, ...restaurant.reportedReviews);

  return reviews.map((review, index) => {
    const questionnaire =
      questionnaires[Math.floor((index / reviews.length) * questionnaires.length)];
    return {
      ...review,
      tableToken: random.nextBoolean(TABLE_PROBABILITY)
        ? random.pickItem(tables)?.token
        : undefined,
      questionnaireId: questionnaire?.id,
      answers: buildAnswers(random, questionnaire?.questions ?? [], review.stars),
    };
  });
}

/** Returns the shuffled comments for each star value. They name only dishes on the menu. */
function buildCommentPools(random, { menu }) {
  const dishComments = Object.values(menu)
    .flat()
    .flatMap((key) => DISH_COMMENTS[key] ?? []);
  const negativeComments = random.shuffleItems(COMMENTS.negative);
  return {
    1: negativeComments,
    2: negativeComments,
    3: random.shuffleItems(COMMENTS.neutral),
    4: random.shuffleItems(COMMENTS.good),
    5: random.shuffleItems([...COMMENTS.excellent, ...dishComments]),
  };
}

export function buildAnswers(random, questions, stars) {
  const ratingCondition = stars >= 4 ? 'highRating' : 'lowRating';
  const answerGenerators = {
    stars: () => Math.min(5, Math.max(1, stars + random.pickItem([-1, 0, 0, 1]))),
    yesno: () => random.nextBoolean(stars * 0.185),
    // Squaring favours the first options, so the results have a clear ranking.
    choice: ({ options }) => options[Math.floor(random.nextFloat() ** 2 * options.length)],
    text: () => random.pickItem(TEXT_ANSWERS[ratingCondition]),
  };
  return Object.fromEntries(
    questions
      .filter(({ displayCondition }) => ['always', ratingCondition].includes(displayCondition))
      .filter(({ required }) => required || random.nextBoolean(OPTIONAL_ANSWER_PROBABILITY))
      .map((question) => [question.id, answerGenerators[question.type](question)]),
  );
}
