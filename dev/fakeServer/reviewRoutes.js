import { buildPage, pickFields } from './responses';

export const PUBLIC_REVIEW_FIELDS = ['id', 'stars', 'comment', 'createdAt'];

export function addReviewRoutes(router, database) {
  const findReview = (id) => database.reviews.find((review) => review.id === id);

  router.get('/restaurants/:id/reviews', ({ params, query }, response) => {
    const reviews = database.listVisibleReviews(params.id);
    const publicReviews = reviews.map((review) => pickFields(review, PUBLIC_REVIEW_FIELDS));
    response.json(buildPage(publicReviews, query));
  });

  router.post('/reviews', ({ body }, response) => {
    const storedReview = findReview(body.id);
    const restaurant = database.findRestaurant(body.restaurantId);
    const review =
      storedReview ??
      database.addReview(restaurant, { ...body, createdAt: database.getTimestamp() });
    response.status(storedReview ? 200 : 201).json(pickFields(review, PUBLIC_REVIEW_FIELDS));
  });

  router.post('/reviews/:id/report', ({ params }, response) => {
    findReview(params.id).status = 'reported';
    response.sendStatus(204);
  });
}
