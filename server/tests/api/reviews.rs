use axum::http::StatusCode;
use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{ProblemAssertions, TestApp, collect_page_field, read_json, read_pages};

fn build_device() -> Value {
    json!({ "deviceUid": Uuid::new_v4() })
}

#[tokio::test]
async fn new_review_is_returned_with_only_its_public_fields() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let id = Uuid::new_v4();

    let review = json!({ "id": id, "stars": 4, "comment": " Mazali \n" });
    let response = restaurant.post_review(review).await;

    let expected =
        json!({ "id": id, "stars": 4, "comment": "Mazali", "createdAt": "2027-01-04T07:00:00Z" });
    response.assert_status(StatusCode::CREATED);
    response.assert_json(&expected);
}

#[tokio::test]
async fn review_is_listed_as_it_was_returned() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let review = read_json(restaurant.post_review(json!({ "comment": " Mazali \n" }))).await;

    let list = read_json(restaurant.get_as_diner("/reviews")).await;

    assert_eq!(list["items"], json!([review]));
}

#[tokio::test]
async fn comment_of_only_spaces_is_dropped() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    let response = restaurant.post_review(json!({ "comment": " \n " })).await;

    response.assert_json_contains(&json!({ "comment": null }));
}

#[tokio::test]
async fn rating_is_the_mean_rounded_half_up() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    for stars in [5, 5, 5, 2] {
        restaurant.create_review(json!({ "stars": stars })).await;
    }

    let response = restaurant.get_as_diner("").await;
    response.assert_json_contains(&json!({
        "ratingAvg": 4.3,
        "ratingCount": 4,
        "ratingDistribution": [0, 1, 0, 0, 3],
    }));
}

#[tokio::test]
async fn reviews_are_paged_newest_first() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    // The steps give timestamps with 0, 3, 6 and again 0 fractional digits.
    for (stars, microseconds) in [(1, 0), (2, 500_000), (3, 1), (4, 499_999)] {
        app.clock.advance_by(TimeDelta::microseconds(microseconds));
        restaurant.create_review(json!({ "stars": stars })).await;
    }

    let path = format!("/restaurants/{}/reviews?limit=1", restaurant.id);
    let pages = read_pages(&app.diner, &path).await;

    assert_eq!(collect_page_field(&pages, "stars"), [4, 3, 2, 1]);
}

#[tokio::test]
async fn value_past_a_limit_names_the_field_and_the_limit() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let cases = [
        ("stars", json!(0), "too_small", 1),
        ("stars", json!(6), "too_large", 5),
        ("comment", json!("я".repeat(1001)), "too_long", 1000),
    ];

    for (field, value, code, limit) in cases {
        let response = restaurant.post_review(json!({ field: value })).await;
        response.assert_field_error(json!({ "field": field, "code": code, "limit": limit }));
    }
}

#[tokio::test]
async fn resending_a_stored_review_stores_nothing() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let review = json!({ "id": Uuid::new_v4(), "deviceUid": Uuid::new_v4() });
    let stored = read_json(restaurant.post_review(review.clone())).await;
    app.clock.advance_by(TimeDelta::minutes(5));

    let response = restaurant.post_review(review).await;

    response.assert_status_ok();
    response.assert_json(&stored);
    assert_eq!(
        read_json(restaurant.get_as_diner("")).await["ratingCount"],
        1
    );
}

#[tokio::test]
async fn another_device_cannot_read_a_hidden_review_by_resending_its_id() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let id = restaurant.create_review(json!({})).await;
    restaurant.hide_review(&id).await;

    let response = restaurant.post_review(json!({ "id": id })).await;

    response.assert_field_error(json!({ "field": "id", "code": "duplicate" }));
}

#[tokio::test]
async fn second_review_within_24_hours_is_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let device = build_device();
    restaurant.create_review(device.clone()).await;
    app.clock
        .advance_by(TimeDelta::hours(24) - TimeDelta::milliseconds(1));

    let response = restaurant.post_review(device).await;

    response.assert_problem(409, "duplicate_review");
}

#[tokio::test]
async fn second_review_after_24_hours_is_stored() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let device = build_device();
    restaurant.create_review(device.clone()).await;
    app.clock.advance_by(TimeDelta::hours(24));

    let response = restaurant.post_review(device).await;

    response.assert_status(StatusCode::CREATED);
}

#[tokio::test]
async fn hidden_review_counts_toward_the_daily_limit() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let device = build_device();
    let id = restaurant.create_review(device.clone()).await;
    restaurant.hide_review(&id).await;

    let response = restaurant.post_review(device).await;

    response.assert_problem(409, "duplicate_review");
}

#[tokio::test]
async fn daily_limit_is_per_restaurant() {
    let app = TestApp::new().await;
    let device = build_device();

    for _ in 0..2 {
        let restaurant = app.create_approved_restaurant(json!({})).await;
        let response = restaurant.post_review(device.clone()).await;
        response.assert_status(StatusCode::CREATED);
    }
}

#[tokio::test]
async fn restaurant_outside_the_guide_accepts_no_review() {
    let app = TestApp::new().await;

    for status in ["draft", "pending", "rejected", "hidden"] {
        let restaurant = app.create_restaurant_with_status(status).await;
        let response = restaurant.post_review(json!({})).await;
        response.assert_problem(404, "not_found");
    }
}

#[tokio::test]
async fn review_sent_while_pending_again_counts_after_approval() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    restaurant.update_profile(json!({ "name": "Other" })).await;

    restaurant.create_review(json!({ "stars": 3 })).await;

    restaurant.apply_decision("approve").await;
    assert_eq!(
        read_json(restaurant.get_as_diner("")).await["ratingAvg"],
        3.0
    );
}
