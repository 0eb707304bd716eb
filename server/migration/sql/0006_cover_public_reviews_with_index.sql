-- With the comment in the index, a public page of reviews reads consecutive pages instead of one
-- table page per review.
DROP INDEX reviews_by_restaurant;
CREATE INDEX reviews_by_restaurant
    ON reviews (restaurant_id, created_at, id, status, stars, questionnaire_id, answers, comment);
