use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{ProblemAssertions, TestApp, TestRestaurant, collect_field, read_json};

/// Returns a restaurant with a five-star and a one-star review, and the id of the latter.
async fn create_reviewed_restaurant(app: &TestApp) -> (TestRestaurant<'_>, String) {
    let restaurant = app.create_approved_restaurant(json!({})).await;
    restaurant.create_review(json!({ "stars": 5 })).await;
    let review_id = restaurant.create_review(json!({ "stars": 1 })).await;
    (restaurant, review_id)
}

/// Returns the number of reviews that diners can read, and the average that they see.
async fn read_public_rating(restaurant: &TestRestaurant<'_>) -> (usize, Option<f64>) {
    let reviews = read_json(restaurant.get_as_diner("/reviews")).await;
    let detail = read_json(restaurant.get_as_diner("")).await;
    (
        reviews["items"].as_array().unwrap().len(),
        detail["ratingAvg"].as_f64(),
    )
}

async fn read_curator_list(restaurant: &TestRestaurant<'_>, query: &str) -> Value {
    let path = format!("/curator/reviews?{query}");
    read_json(restaurant.curator.client.get(&path)).await
}

#[tokio::test]
async fn reported_review_stays_listed_and_counted() {
    let app = TestApp::new().await;
    let (restaurant, review_id) = create_reviewed_restaurant(&app).await;

    restaurant.report_review(&review_id).await;

    assert_eq!(read_public_rating(&restaurant).await, (2, Some(3.0)));
}

#[tokio::test]
async fn reported_review_enters_the_curators_queue_without_private_fields() {
    let app = TestApp::new().await;
    let (restaurant, review_id) = create_reviewed_restaurant(&app).await;

    restaurant.report_review(&review_id).await;

    let expected_review = json!({
        "id": review_id,
        "stars": 1,
        "comment": null,
        "createdAt": "2027-01-04T07:00:00Z",
        "status": "reported",
        "restaurantId": restaurant.id,
        "restaurantName": "Chinor",
        "moderatedAt": null,
    });
    assert_eq!(
        read_curator_list(&restaurant, "status=reported").await,
        json!({ "items": [expected_review], "nextCursor": null, "totalCount": 1 })
    );
}

#[tokio::test]
async fn hidden_review_leaves_the_list_and_the_average() {
    let app = TestApp::new().await;
    let (restaurant, review_id) = create_reviewed_restaurant(&app).await;

    restaurant.hide_review(&review_id).await;

    assert_eq!(read_public_rating(&restaurant).await, (1, Some(5.0)));
}

#[tokio::test]
async fn hiding_twice_subtracts_once() {
    let app = TestApp::new().await;
    let (restaurant, review_id) = create_reviewed_restaurant(&app).await;

    restaurant.hide_review(&review_id).await;
    restaurant.hide_review(&review_id).await;

    assert_eq!(read_public_rating(&restaurant).await, (1, Some(5.0)));
}

#[tokio::test]
async fn hiding_the_only_review_clears_the_average() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let review_id = restaurant.create_review(json!({})).await;

    restaurant.hide_review(&review_id).await;

    assert_eq!(read_public_rating(&restaurant).await, (0, None));
}

#[tokio::test]
async fn restoring_undoes_hiding() {
    let app = TestApp::new().await;
    let (restaurant, review_id) = create_reviewed_restaurant(&app).await;
    restaurant.hide_review(&review_id).await;

    read_json(restaurant.post_review_decision(&review_id, "restore")).await;

    assert_eq!(read_public_rating(&restaurant).await, (2, Some(3.0)));
}

#[tokio::test]
async fn kept_or_hidden_review_cannot_be_reported_again() {
    let app = TestApp::new().await;

    for action in ["keep", "hide"] {
        let (restaurant, review_id) = create_reviewed_restaurant(&app).await;
        restaurant.report_review(&review_id).await;
        read_json(restaurant.post_review_decision(&review_id, action)).await;

        restaurant.report_review(&review_id).await;

        let queue = read_curator_list(&restaurant, "status=reported").await;
        assert_eq!(queue["totalCount"], 0, "{action}");
    }
}

#[tokio::test]
async fn keeping_does_not_restore_a_hidden_review() {
    let app = TestApp::new().await;
    let (restaurant, review_id) = create_reviewed_restaurant(&app).await;
    restaurant.hide_review(&review_id).await;

    let response = restaurant.post_review_decision(&review_id, "keep").await;

    response.assert_problem(409, "invalid_status");
}

#[tokio::test]
async fn curator_lists_one_restaurants_reviews_with_the_hidden_ones() {
    let app = TestApp::new().await;
    create_reviewed_restaurant(&app).await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let review_id = restaurant.create_review(json!({})).await;
    restaurant.hide_review(&review_id).await;

    let list = read_curator_list(&restaurant, &format!("restaurantId={}", restaurant.id)).await;

    assert_eq!(collect_field(&list["items"], "status"), ["hidden"]);
}

#[tokio::test]
async fn total_count_follows_the_status_and_the_restaurant() {
    let app = TestApp::new().await;
    let (other, hidden_id) = create_reviewed_restaurant(&app).await;
    other.hide_review(&hidden_id).await;
    let (restaurant, reported_id) = create_reviewed_restaurant(&app).await;
    restaurant.report_review(&reported_id).await;
    let cases = [
        ("", 4),
        ("status=visible", 2),
        ("status=hidden", 1),
        (&format!("restaurantId={}", other.id), 2),
        (&format!("restaurantId={}&status=visible", restaurant.id), 1),
    ];

    for (query, expected_count) in cases {
        let list = read_curator_list(&restaurant, query).await;
        assert_eq!(list["totalCount"], expected_count, "{query}");
    }
}

#[tokio::test]
async fn unknown_review_cannot_be_reported() {
    let app = TestApp::new().await;

    let path = format!("/reviews/{}/report", Uuid::new_v4());

    app.diner.post(&path).await.assert_problem(404, "not_found");
}
