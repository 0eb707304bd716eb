use axum::http::StatusCode;
use axum::http::header::{
    ACCEPT_ENCODING, CACHE_CONTROL, CONTENT_ENCODING, ETAG, IF_NONE_MATCH, VARY,
};
use piyola_server::entities::user::Role;
use serde_json::json;

use crate::support::{PASSWORD, ProblemAssertions, TestApp, TestRestaurant, read_json};

fn list_cached_paths(restaurant: &TestRestaurant) -> [String; 4] {
    let id = &restaurant.id;
    [
        "/restaurants".to_owned(),
        "/restaurants/changes".to_owned(),
        format!("/restaurants/{id}"),
        format!("/restaurants/{id}/reviews"),
    ]
}

/// Asserts that a client that revalidates `path` after `write` gets a different body.
async fn assert_write_is_visible(app: &TestApp, path: &str, write: impl Future) {
    let before = app.diner.get(path).await;

    write.await;

    let request = app.diner.get(path);
    let after = request.add_header(IF_NONE_MATCH, before.header(ETAG)).await;
    after.assert_status_ok();
    assert_ne!(after.text(), before.text(), "{path}");
}

#[tokio::test]
async fn matching_etag_gets_304_without_a_body() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    for path in list_cached_paths(&restaurant) {
        let etag = app.diner.get(&path).await.header(ETAG);
        let response = app.diner.get(&path).add_header(IF_NONE_MATCH, &etag).await;
        response.assert_status(StatusCode::NOT_MODIFIED);
        response.assert_header(ETAG, etag);
        response.assert_text("");
    }
}

#[tokio::test]
async fn repeated_request_runs_only_the_version_query() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    for path in list_cached_paths(&restaurant) {
        read_json(app.diner.get(&path)).await;
        let statements = app.record_statements(app.diner.get(&path)).await;
        assert_eq!(statements.len(), 1, "{path}");
    }
}

#[tokio::test]
async fn new_review_shows_on_every_cached_route() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    for path in list_cached_paths(&restaurant) {
        assert_write_is_visible(&app, &path, restaurant.create_review(json!({}))).await;
    }
}

#[tokio::test]
async fn hidden_review_leaves_every_cached_route() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    for path in list_cached_paths(&restaurant) {
        let review_id = restaurant.create_review(json!({})).await;
        assert_write_is_visible(&app, &path, restaurant.hide_review(&review_id)).await;
    }
}

#[tokio::test]
async fn every_kind_of_edit_shows_in_the_detail() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let section_id = restaurant.create_section("Mains").await;
    let path = format!("/restaurants/{}", restaurant.id);

    let profile = json!({ "description": "New" });
    assert_write_is_visible(&app, &path, restaurant.update_profile(profile)).await;
    assert_write_is_visible(&app, &path, restaurant.create_section("Soups")).await;
    assert_write_is_visible(&app, &path, restaurant.create_item(&section_id, json!({}))).await;
    assert_write_is_visible(&app, &path, restaurant.create_active_questionnaire(&[])).await;
}

#[tokio::test]
async fn review_of_another_restaurant_keeps_the_etag() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let other = app.create_approved_restaurant(json!({})).await;
    let etag = restaurant.get_as_diner("").await.header(ETAG);

    other.create_review(json!({})).await;

    restaurant.get_as_diner("").await.assert_header(ETAG, etag);
}

#[tokio::test]
async fn hidden_restaurant_is_not_served_from_the_cache() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let etag = restaurant.get_as_diner("").await.header(ETAG);

    restaurant.apply_decision("hide").await;

    let request = restaurant.get_as_diner("").add_header(IF_NONE_MATCH, etag);
    request.await.assert_problem(404, "not_found");
}

#[tokio::test]
async fn each_client_gets_an_encoding_that_it_accepts() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    let compressed = restaurant
        .get_as_diner("")
        .add_header(ACCEPT_ENCODING, "gzip")
        .await;
    let plain = restaurant.get_as_diner("").await;

    assert_eq!(
        compressed
            .iter_headers_by_name(CONTENT_ENCODING)
            .collect::<Vec<_>>(),
        ["gzip"]
    );
    assert!(
        compressed
            .iter_headers_by_name(VARY)
            .any(|value| value == "accept-encoding")
    );
    assert!(compressed.as_bytes().len() < plain.as_bytes().len());
    plain.assert_json_contains(&json!({ "name": "Chinor" }));
}

#[tokio::test]
async fn public_response_may_be_stored_for_revalidation() {
    let app = TestApp::new().await;

    let response = app.diner.get("/restaurants").await;

    response.assert_header(CACHE_CONTROL, "no-cache");
}

#[tokio::test]
async fn manager_response_must_not_be_stored() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;

    let response = manager.client.get("/manager/restaurants").await;

    response.assert_header(CACHE_CONTROL, "no-store");
}

#[tokio::test]
async fn session_token_must_not_be_stored() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;

    let response = app.post_login(&manager.email, PASSWORD).await;

    response.assert_header(CACHE_CONTROL, "no-store");
}
