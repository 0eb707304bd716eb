-- A restaurant's reviews are scattered over the table. With these columns in the index, the
-- feedback summary reads consecutive pages.
DROP INDEX reviews_by_restaurant;
CREATE INDEX reviews_by_restaurant
    ON reviews (restaurant_id, created_at, id, status, stars, questionnaire_id, answers);
