import { differenceInDays } from 'date-fns/differenceInDays';
import { summarizeRatings } from './database';
import { buildPage, pickFields } from './responses';
import { PUBLIC_REVIEW_FIELDS } from './reviewRoutes';

export const REVIEW_WORKBOOK_BYTES = Buffer.from('review workbook');

const MANAGER_FIELDS = ['status', 'answers', 'questionnaireId', 'tableId', 'tableLabel'];

const buildManagerView = (review) => ({
  ...pickFields(review, [...PUBLIC_REVIEW_FIELDS, ...MANAGER_FIELDS]),
  canReport: review.status === 'visible' && review.moderatedAt === null,
});

export function addFeedbackRoutes(router, database) {
  const listReviews = ({ params, query }) =>
    database
      .listVisibleReviews(params.id)
      .filter(({ tableId }) => !query.tableId || tableId === query.tableId)
      .filter(
        ({ createdAt }) =>
          differenceInDays(database.getTimestamp(), createdAt) < Number(query.periodDays),
      );

  router.get('/manager/restaurants/:id/feedback', (request, response) => {
    const { questionResults } = database.findRestaurant(request.params.id);
    response.json({ ...summarizeRatings(listReviews(request)), questions: questionResults });
  });

  router.get('/manager/restaurants/:id/reviews', (request, response) => {
    response.json(buildPage(listReviews(request).map(buildManagerView), request.query));
  });

  router.get('/manager/restaurants/:id/reviews/export', (_request, response) => {
    response.type('xlsx').send(REVIEW_WORKBOOK_BYTES);
  });
}
