use sea_orm::ConnectionTrait;
use serde_json::{Value, json};

use crate::support::{ProblemAssertions, TestApp, collect_field, read_json};

const PATH: &str = "/restaurants/changes";

fn build_next_path(page: &Value) -> String {
    format!("{PATH}?cursor={}", page["cursor"].as_str().unwrap())
}

/// Reads the whole catalog and returns the path of the next sync.
async fn sync_catalog(app: &TestApp) -> String {
    build_next_path(&read_json(app.diner.get(PATH)).await)
}

#[tokio::test]
async fn unchanged_catalog_returns_nothing_and_the_same_cursor() {
    let app = TestApp::new().await;
    app.create_approved_restaurant(json!({})).await;
    let first_page = read_json(app.diner.get(PATH)).await;

    let response = app.diner.get(&build_next_path(&first_page)).await;

    let cursor = &first_page["cursor"];
    response
        .assert_json(&json!({ "items": [], "removedIds": [], "cursor": cursor, "hasMore": false }));
}

#[tokio::test]
async fn new_review_resends_only_its_restaurant() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    app.create_approved_restaurant(json!({})).await;
    let next_path = sync_catalog(&app).await;

    restaurant.create_review(json!({ "stars": 4 })).await;

    let page = read_json(app.diner.get(&next_path)).await;
    assert_eq!(collect_field(&page["items"], "ratingAvg"), [4.0]);
}

#[tokio::test]
async fn edit_of_a_summary_field_is_a_change() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let next_path = sync_catalog(&app).await;

    restaurant
        .update_profile(json!({ "district": "Olmazor" }))
        .await;

    let page = read_json(app.diner.get(&next_path)).await;
    assert_eq!(collect_field(&page["items"], "district"), ["Olmazor"]);
}

#[tokio::test]
async fn edit_outside_the_summary_is_no_change() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let next_path = sync_catalog(&app).await;

    restaurant
        .update_profile(json!({ "description": "New" }))
        .await;
    restaurant.create_section("Mains").await;

    let page = read_json(app.diner.get(&next_path)).await;
    assert_eq!(page["items"], json!([]));
}

#[tokio::test]
async fn hidden_renamed_and_deleted_restaurants_are_removed() {
    let app = TestApp::new().await;
    let hidden = app.create_approved_restaurant(json!({})).await;
    let deleted = app.create_approved_restaurant(json!({})).await;
    let renamed = app.create_approved_restaurant(json!({})).await;
    let next_path = sync_catalog(&app).await;

    hidden.apply_decision("hide").await;
    deleted.delete_restaurant().await;
    renamed.update_profile(json!({ "name": "Other" })).await;

    let page = read_json(app.diner.get(&next_path)).await;
    assert_eq!(
        page["removedIds"],
        json!([hidden.id, deleted.id, renamed.id])
    );
}

#[tokio::test]
async fn restored_restaurant_returns() {
    let app = TestApp::new().await;
    let restaurant = app.create_restaurant_with_status("hidden").await;
    let next_path = sync_catalog(&app).await;

    restaurant.apply_decision("restore").await;

    let page = read_json(app.diner.get(&next_path)).await;
    assert_eq!(collect_field(&page["items"], "id"), [restaurant.id]);
}

#[tokio::test]
async fn restaurant_that_was_never_approved_is_never_named() {
    let app = TestApp::new().await;
    app.create_restaurant_with_status("rejected").await;
    app.create_draft(json!({})).await.delete_restaurant().await;

    let page = read_json(app.diner.get(PATH)).await;

    assert_eq!(page["removedIds"], json!([]));
}

#[tokio::test]
async fn pages_interleave_updates_and_deletions_without_loss() {
    let app = TestApp::new().await;
    let first = app.create_approved_restaurant(json!({})).await;
    let deleted = app.create_approved_restaurant(json!({})).await;
    deleted.delete_restaurant().await;
    let last = app.create_approved_restaurant(json!({})).await;

    let first_page = read_json(app.diner.get(&format!("{PATH}?limit=2"))).await;
    let last_page = read_json(app.diner.get(&build_next_path(&first_page))).await;

    assert_eq!(collect_field(&first_page["items"], "id"), [first.id]);
    assert_eq!(first_page["removedIds"], json!([deleted.id]));
    assert_eq!(first_page["hasMore"], true);
    assert_eq!(collect_field(&last_page["items"], "id"), [last.id]);
    assert_eq!(last_page["hasMore"], false);
}

#[tokio::test]
async fn cursor_of_another_epoch_has_expired() {
    let app = TestApp::new().await;
    let next_path = sync_catalog(&TestApp::new().await).await;

    let response = app.diner.get(&next_path).await;

    response.assert_problem(410, "cursor_expired");
}

#[tokio::test]
async fn cursor_beyond_the_current_sequence_has_expired() {
    let app = TestApp::new().await;
    app.create_approved_restaurant(json!({})).await;
    let next_path = sync_catalog(&app).await;
    let writer = &app.state.database.writer;
    let statement = "UPDATE catalog_state SET change_sequence = 0";
    writer.execute_unprepared(statement).await.unwrap();

    let response = app.diner.get(&next_path).await;

    response.assert_problem(410, "cursor_expired");
}
