//! The index follows every write.

use piyola_server::search::index_outdated_restaurants;
use sea_orm::ConnectionTrait;
use serde_json::json;

use crate::support::{TestApp, TestRestaurant, build_item, read_json};

/// Panics when the statement fails.
async fn execute_sql(app: &TestApp, sql: &str) {
    app.state
        .database
        .writer
        .execute_unprepared(sql)
        .await
        .unwrap();
}

async fn assert_index_matches_documents(app: &TestApp) {
    execute_sql(
        app,
        "INSERT INTO search_index (search_index, rank) VALUES ('integrity-check', 1)",
    )
    .await;
}

/// Creates Anor and Behi, both unrated and serving manti, and returns Behi.
async fn create_second_ranked_restaurant(app: &TestApp) -> TestRestaurant<'_> {
    app.create_restaurant_with_items(json!({ "name": "Anor" }), &["Manti"])
        .await;
    app.create_restaurant_with_items(json!({ "name": "Behi" }), &["Manti"])
        .await
}

#[tokio::test]
async fn renamed_item_is_found_only_by_its_new_name() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let section_id = restaurant.create_section("Menyu").await;
    let item_id = restaurant
        .create_item(&section_id, json!({ "name": "Manti" }))
        .await;
    assert_eq!(app.search_names("manti").await, ["Chinor"]);

    let request = restaurant
        .manager
        .client
        .put(&format!("/manager/items/{item_id}"));
    request.json(&build_item(json!({ "name": "Somsa" }))).await;

    assert!(app.search_names("manti").await.is_empty());
    assert_eq!(app.search_names("somsa").await, ["Chinor"]);
}

#[tokio::test]
async fn matched_item_shows_its_new_price() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    restaurant.import_menu("name,price\nManti,38000").await;

    restaurant.import_menu("name,price\nManti,41000").await;

    let page = read_json(app.get_search("manti")).await;
    assert_eq!(page["items"][0]["matchedItems"][0]["priceUzs"], 41_000);
}

#[tokio::test]
async fn items_of_a_deleted_section_are_not_found() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let section_id = restaurant.create_section("Menyu").await;
    restaurant
        .create_item(&section_id, json!({ "name": "Manti" }))
        .await;

    restaurant
        .manager
        .client
        .delete(&format!("/manager/sections/{section_id}"))
        .await;

    assert!(app.search_names("manti").await.is_empty());
}

#[tokio::test]
async fn imported_items_are_found() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    restaurant.import_menu("name,price\nManti,38000").await;

    assert_eq!(app.search_names("манты").await, ["Chinor"]);
}

#[tokio::test]
async fn changed_district_is_found() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    restaurant
        .update_profile(json!({ "district": "Sergeli" }))
        .await;

    assert_eq!(app.search_names("sergeli").await, ["Chinor"]);
}

#[tokio::test]
async fn new_review_raises_the_rank() {
    let app = TestApp::new().await;
    let restaurant = create_second_ranked_restaurant(&app).await;

    restaurant.create_review(json!({ "stars": 5 })).await;

    assert_eq!(app.search_names("manti").await, ["Behi", "Anor"]);
}

#[tokio::test]
async fn hiding_a_review_restores_the_rank() {
    let app = TestApp::new().await;
    let restaurant = create_second_ranked_restaurant(&app).await;
    let review_id = restaurant.create_review(json!({ "stars": 5 })).await;
    // Fills the response cache.
    app.search_names("manti").await;

    restaurant.hide_review(&review_id).await;

    assert_eq!(app.search_names("manti").await, ["Anor", "Behi"]);
    assert_index_matches_documents(&app).await;
}

#[tokio::test]
async fn deleted_restaurant_leaves_the_index() {
    let app = TestApp::new().await;
    let restaurant = app
        .create_restaurant_with_items(json!({}), &["Manti"])
        .await;

    restaurant.delete_restaurant().await;

    assert!(app.search_names("manti").await.is_empty());
    assert_index_matches_documents(&app).await;
}

#[tokio::test]
async fn missing_and_outdated_documents_are_rebuilt() {
    let app = TestApp::new().await;
    app.create_restaurant_with_items(json!({}), &["Manti"])
        .await;

    for sql in [
        "DELETE FROM search_documents",
        "UPDATE search_documents SET rules_version = 0, item_keys = ''",
    ] {
        execute_sql(&app, sql).await;
        index_outdated_restaurants(&app.state.database)
            .await
            .unwrap();
        assert_eq!(app.search_names("manti").await, ["Chinor"], "{sql}");
    }
}
