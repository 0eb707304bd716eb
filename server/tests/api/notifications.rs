//! Who learns of which change, by event and by mail.

use piyola_server::entities::user::Role;
use serde_json::json;

use crate::support::{TestApp, TestRestaurant, find_code};

/// Runs `action` and returns the event types that reach the restaurant's diners, manager and curator.
async fn collect_event_types(
    app: &TestApp,
    restaurant: &TestRestaurant<'_>,
    action: impl IntoFuture,
) -> Vec<String> {
    let clients = [
        app.subscribe_to_events(&[&restaurant.id], None).await,
        app.subscribe_to_events(&[], Some(&restaurant.manager.token))
            .await,
        app.subscribe_to_events(&[], Some(&restaurant.curator.token))
            .await,
    ];
    action.await;
    let mut messages = Vec::new();
    for mut client in clients {
        messages.extend(client.take_messages().await);
    }
    messages
        .iter()
        .map(|message| message["type"].as_str().unwrap().to_owned())
        .collect()
}

const PUBLIC: &str = "restaurantChanged";
const MANAGER: &str = "managedRestaurantChanged";
const CURATOR: &str = "curatorQueueChanged";

#[tokio::test]
async fn draft_edit_notifies_nobody() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let types = collect_event_types(&app, &restaurant, restaurant.create_section("Soups")).await;

    assert!(types.is_empty(), "{types:?}");
}

#[tokio::test]
async fn submission_notifies_no_diner() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let types = collect_event_types(&app, &restaurant, restaurant.post_as_manager("/submit")).await;

    assert_eq!(types, [MANAGER, CURATOR]);
}

#[tokio::test]
async fn entering_and_leaving_the_guide_notifies_everybody() {
    let app = TestApp::new().await;
    let restaurant = app.create_pending_restaurant(json!({})).await;

    for action in ["approve", "hide", "restore"] {
        let types = collect_event_types(&app, &restaurant, restaurant.apply_decision(action)).await;
        assert_eq!(types, [PUBLIC, MANAGER, CURATOR], "{action}");
    }
}

#[tokio::test]
async fn deletion_notifies_everybody() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    let types = collect_event_types(&app, &restaurant, restaurant.delete_restaurant()).await;

    assert_eq!(types, [PUBLIC, MANAGER, CURATOR]);
}

#[tokio::test]
async fn menu_edit_notifies_diners() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    let types = collect_event_types(&app, &restaurant, restaurant.create_section("Soups")).await;

    assert_eq!(types, [PUBLIC]);
}

#[tokio::test]
async fn new_review_notifies_diners_and_the_manager() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    let types = collect_event_types(&app, &restaurant, restaurant.create_review(json!({}))).await;

    assert_eq!(types, [PUBLIC, MANAGER]);
}

#[tokio::test]
async fn review_of_a_restaurant_that_is_pending_again_notifies_no_diner() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    restaurant
        .update_profile(json!({ "name": "Renamed" }))
        .await;

    let types = collect_event_types(&app, &restaurant, restaurant.create_review(json!({}))).await;

    assert_eq!(types, [MANAGER]);
}

#[tokio::test]
async fn report_notifies_no_diner() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let review_id = restaurant.create_review(json!({})).await;

    let types = collect_event_types(&app, &restaurant, restaurant.report_review(&review_id)).await;

    assert_eq!(types, [MANAGER, CURATOR]);
}

#[tokio::test]
async fn hiding_a_review_notifies_everybody() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let review_id = restaurant.create_review(json!({})).await;

    let types = collect_event_types(&app, &restaurant, restaurant.hide_review(&review_id)).await;

    assert_eq!(types, [PUBLIC, MANAGER, CURATOR]);
}

#[tokio::test]
async fn diner_and_another_manager_learn_nothing_of_an_unapproved_restaurant() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let other_manager = app.create_user(Role::Manager).await;

    for token in [None, Some(other_manager.token.as_str())] {
        let mut client = app.subscribe_to_events(&[&restaurant.id], token).await;
        restaurant.post_as_manager("/submit").await;
        restaurant.apply_decision("reject").await;
        assert!(client.take_messages().await.is_empty());
    }
}

#[tokio::test]
async fn each_decision_mails_the_manager() {
    let app = TestApp::new().await;
    let restaurant = app.create_pending_restaurant(json!({})).await;
    let other_restaurant = app.create_pending_restaurant(json!({})).await;

    for (restaurant, action, expected_text) in [
        (&restaurant, "approve", "“Chinor” is approved"),
        (&restaurant, "hide", "“Chinor” is hidden"),
        (&restaurant, "restore", "“Chinor” is approved"),
        (&other_restaurant, "reject", "“Chinor” was not approved"),
    ] {
        restaurant.apply_decision(action).await;
        let mail = app.take_only_mail().await;
        assert_eq!(mail.recipient, restaurant.manager.email);
        assert!(mail.body.starts_with(expected_text), "{}", mail.body);
    }
}

#[tokio::test]
async fn decision_is_mailed_in_the_managers_language() {
    let app = TestApp::new().await;
    let restaurant = app.create_pending_restaurant(json!({})).await;
    let email = &restaurant.manager.email;
    // Confirming a code stores the language of its request.
    app.diner
        .post("/auth/reset")
        .json(&json!({ "email": email, "language": "uz" }))
        .await;
    let code = find_code(&app.take_only_mail().await.body).unwrap();
    app.post_confirmation("/auth/reset", email, &code).await;

    restaurant
        .post_as_curator("/reject")
        .json(&json!({ "reason": "Rasm yoʻq" }))
        .await;

    let mail = app.take_only_mail().await;
    assert_eq!(mail.subject, "Piyola: restoraningiz tasdiqlanmadi");
    assert!(mail.body.starts_with("«Chinor» tasdiqlanmadi."));
    assert!(mail.body.ends_with("Sabab: Rasm yoʻq"));
}

#[tokio::test]
async fn decision_mail_has_the_name_and_the_reason_as_typed() {
    let app = TestApp::new().await;
    let restaurant = app
        .create_pending_restaurant(json!({ "name": "<b>Osh & Non</b>" }))
        .await;

    restaurant
        .post_as_curator("/reject")
        .json(&json!({ "reason": "<i>No photo</i>" }))
        .await;

    let mail = app.take_only_mail().await;
    assert!(mail.body.starts_with("“<b>Osh & Non</b>”"), "{}", mail.body);
    assert!(mail.body.ends_with(": <i>No photo</i>"), "{}", mail.body);
}
