use chrono::TimeDelta;
use serde_json::json;

use crate::support::{ProblemAssertions, TestApp, collect_field, read_json};

#[tokio::test]
async fn submitting_makes_a_draft_pending() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let submitted = read_json(restaurant.post_as_manager("/submit")).await;

    assert_eq!(submitted["status"], "pending");
}

#[tokio::test]
async fn submitting_names_every_missing_field() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    read_json(
        restaurant
            .put_as_manager("")
            .json(&json!({ "name": "Chinor" })),
    )
    .await;

    let response = restaurant.post_as_manager("/submit").await;

    response.assert_problem(422, "validation_failed");
    let problem: serde_json::Value = response.json();
    assert_eq!(
        collect_field(&problem["errors"], "field"),
        ["categoryId", "cityId", "district", "address", "lat", "lng"]
    );
}

#[tokio::test]
async fn pin_outside_uzbekistan_cannot_be_submitted() {
    let app = TestApp::new().await;
    let restaurant = app
        .create_draft(json!({ "lat": 38.56, "lng": 68.78 }))
        .await;

    let response = restaurant.post_as_manager("/submit").await;

    response.assert_field_error(json!({ "field": "lat", "code": "outside_uzbekistan" }));
}

#[tokio::test]
async fn center_of_every_city_is_a_valid_pin() {
    let app = TestApp::new().await;
    let restaurant = app.create_pending_restaurant(json!({})).await;
    let cities = read_json(app.diner.get("/cities")).await;

    for city in cities["items"].as_array().unwrap() {
        let pin = json!({ "lat": city["lat"], "lng": city["lng"] });
        assert_eq!(
            restaurant.put_profile(pin).await.status_code(),
            200,
            "{}",
            city["id"]
        );
    }
}

#[tokio::test]
async fn diners_see_only_an_approved_restaurant() {
    let app = TestApp::new().await;

    for status in ["draft", "pending", "rejected", "hidden"] {
        let restaurant = app.create_restaurant_with_status(status).await;
        for suffix in ["", "/reviews"] {
            restaurant
                .get_as_diner(suffix)
                .await
                .assert_problem(404, "not_found");
        }
        for path in [
            "/restaurants",
            "/restaurants/changes",
            "/cities/tashkent/restaurants",
        ] {
            let list = read_json(app.diner.get(path)).await;
            assert_eq!(list["items"], json!([]), "{status} in {path}");
        }
    }
}

#[tokio::test]
async fn approval_shows_the_restaurant_to_diners() {
    let app = TestApp::new().await;
    let restaurant = app.create_pending_restaurant(json!({})).await;

    restaurant.apply_decision("approve").await;

    restaurant.get_as_diner("").await.assert_status_ok();
}

#[tokio::test]
async fn manager_sees_the_reason_for_a_rejection_or_hiding() {
    let app = TestApp::new().await;

    for (status, field) in [("rejected", "rejectReason"), ("hidden", "hideReason")] {
        let restaurant = app.create_restaurant_with_status(status).await;
        let response = restaurant.get_as_manager("").await;
        response.assert_json_contains(&json!({ "status": status, field: "Wrong address" }));
    }
}

#[tokio::test]
async fn blank_reason_is_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_pending_restaurant(json!({})).await;

    let request = restaurant.post_as_curator("/reject");
    let response = request.json(&json!({ "reason": "  " })).await;

    response.assert_field_error(json!({ "field": "reason", "code": "required" }));
}

#[tokio::test]
async fn resubmitting_clears_the_reject_reason() {
    let app = TestApp::new().await;
    let restaurant = app.create_restaurant_with_status("rejected").await;

    let response = restaurant.post_as_manager("/submit").await;

    response.assert_json_contains(&json!({ "status": "pending", "rejectReason": null }));
}

#[tokio::test]
async fn restoring_clears_the_hide_reason() {
    let app = TestApp::new().await;
    let restaurant = app.create_restaurant_with_status("hidden").await;

    let response = restaurant.post_decision("restore").await;

    response.assert_json_contains(&json!({ "status": "approved", "hideReason": null }));
}

#[tokio::test]
async fn new_name_or_address_returns_an_approved_restaurant_to_pending() {
    let app = TestApp::new().await;

    for field in ["name", "address"] {
        let restaurant = app.create_approved_restaurant(json!({})).await;
        let saved = restaurant.update_profile(json!({ field: "Changed" })).await;
        assert_eq!(saved["status"], "pending", "{field}");
    }
}

#[tokio::test]
async fn other_edits_keep_a_restaurant_approved() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    let edit = json!({ "name": " Chinor ", "district": "Chilonzor", "categoryId": "cafe" });
    let saved = restaurant.update_profile(edit).await;

    assert_eq!(saved["status"], "approved");
}

#[tokio::test]
async fn new_name_keeps_every_status_but_approved() {
    let app = TestApp::new().await;

    for status in ["draft", "pending", "rejected", "hidden"] {
        let restaurant = app.create_restaurant_with_status(status).await;
        let saved = restaurant.update_profile(json!({ "name": "Other" })).await;
        assert_eq!(saved["status"], status);
    }
}

#[tokio::test]
async fn submitted_restaurant_cannot_lose_a_required_field() {
    let app = TestApp::new().await;

    for status in ["pending", "approved", "hidden"] {
        let restaurant = app.create_restaurant_with_status(status).await;
        let response = restaurant.put_profile(json!({ "district": " " })).await;
        response.assert_field_error(json!({ "field": "district", "code": "required" }));
    }
}

#[tokio::test]
async fn submitted_restaurant_cannot_be_submitted_again() {
    let app = TestApp::new().await;

    for status in ["pending", "approved", "hidden"] {
        let restaurant = app.create_restaurant_with_status(status).await;
        let response = restaurant.post_as_manager("/submit").await;
        response.assert_problem(409, "invalid_status");
    }
}

#[tokio::test]
async fn decision_that_does_not_fit_the_status_is_refused() {
    let app = TestApp::new().await;
    let cases: [(&str, &[&str]); 5] = [
        ("draft", &["approve", "reject", "hide", "restore"]),
        ("rejected", &["approve", "reject", "hide", "restore"]),
        ("pending", &["hide", "restore"]),
        ("approved", &["approve", "reject", "restore"]),
        ("hidden", &["approve", "reject", "hide"]),
    ];

    for (status, actions) in cases {
        let restaurant = app.create_restaurant_with_status(status).await;
        for action in actions {
            let response = restaurant.post_decision(action).await;
            response.assert_problem(409, "invalid_status");
        }
    }
}

#[tokio::test]
async fn decision_on_an_outdated_revision_is_refused() {
    let app = TestApp::new().await;

    for (status, suffix) in [("pending", "/approve"), ("hidden", "/restore")] {
        let restaurant = app.create_restaurant_with_status(status).await;
        let reviewed = read_json(restaurant.get_as_manager("")).await;
        restaurant.create_section("Added after the review").await;

        let body = json!({ "revision": reviewed["revision"] });
        let response = restaurant.post_as_curator(suffix).json(&body).await;

        response.assert_problem(409, "stale_revision");
    }
}

#[tokio::test]
async fn second_approval_keeps_the_first_approval_time() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    restaurant.update_profile(json!({ "name": "Other" })).await;
    app.clock.advance_by(TimeDelta::days(1));

    let approved = restaurant.apply_decision("approve").await;

    assert_eq!(approved["firstApprovedAt"], "2027-01-04T07:00:00Z");
}
