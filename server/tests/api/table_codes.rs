use axum::http::StatusCode;
use axum_test::TestRequest;
use serde_json::{Value, json};

use crate::support::{
    ProblemAssertions, TestApp, TestRestaurant, collect_field, get_id, read_json,
};

fn build_path(table: &Value) -> String {
    format!("/manager/tables/{}", get_id(table))
}

fn put_label(restaurant: &TestRestaurant, table: &Value, label: &str) -> TestRequest {
    let request = restaurant.manager.client.put(&build_path(table));
    request.json(&json!({ "label": label }))
}

async fn list_labels(restaurant: &TestRestaurant<'_>) -> Vec<Value> {
    let list = read_json(restaurant.get_as_manager("/tables")).await;
    collect_field(&list["items"], "label")
}

/// Returns `[tableId, tableLabel]` of the restaurant's only review.
async fn read_review_table(restaurant: &TestRestaurant<'_>) -> Value {
    let inbox = read_json(restaurant.get_as_manager("/reviews")).await;
    let review = inbox["items"].get(0).unwrap();
    json!([review["tableId"], review["tableLabel"]])
}

async fn create_reviewed_table(restaurant: &TestRestaurant<'_>) -> Value {
    let table = restaurant.create_table("T5").await;
    restaurant
        .create_review(json!({ "tableToken": table["token"] }))
        .await;
    table
}

#[tokio::test]
async fn code_links_to_the_restaurant_with_an_eight_character_token() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let response = restaurant.post_tables(json!(["T1"])).await;

    response.assert_status(StatusCode::CREATED);
    let table = response.json::<Value>()["items"][0].take();
    let token = table["token"].as_str().unwrap();
    assert_eq!(token.len(), 8);
    assert_eq!(
        table["url"],
        format!("https://piyola.test/r/{}?t={token}", restaurant.id)
    );
}

#[tokio::test]
async fn tables_are_listed_in_creation_order() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    read_json(restaurant.post_tables(json!(["T9", " T10 "]))).await;
    restaurant.create_table("Bar").await;

    assert_eq!(list_labels(&restaurant).await, ["T9", "T10", "Bar"]);
}

#[tokio::test]
async fn duplicate_label_refuses_the_whole_batch() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    restaurant.create_table("T1").await;

    for labels in [["T2", "T1 "], ["T2", "T2"]] {
        let response = restaurant.post_tables(json!(labels)).await;
        response.assert_field_error(json!({ "field": "labels[1]", "code": "duplicate" }));
    }

    assert_eq!(list_labels(&restaurant).await, ["T1"]);
}

#[tokio::test]
async fn label_has_at_most_20_characters() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let response = restaurant.post_tables(json!(["a".repeat(21)])).await;

    response.assert_field_error(json!({ "field": "labels[0]", "code": "too_long", "limit": 20 }));
}

#[tokio::test]
async fn restaurant_has_at_most_500_tables() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let labels = (1..=500).map(|number| format!("T{number}")).collect();
    read_json(restaurant.post_tables(labels)).await;

    let response = restaurant.post_tables(json!(["Extra"])).await;

    response.assert_field_error(json!({ "field": "labels", "code": "too_many", "limit": 500 }));
}

#[tokio::test]
async fn renaming_keeps_the_token() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let table = restaurant.create_table("T1").await;

    for label in ["T1", "Terrace"] {
        let response = put_label(&restaurant, &table, label).await;
        response.assert_json_contains(&json!({ "label": label, "token": table["token"] }));
    }
}

#[tokio::test]
async fn renaming_to_another_tables_label_is_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let table = restaurant.create_table("T1").await;
    restaurant.create_table("T2").await;

    let response = put_label(&restaurant, &table, "T2").await;

    response.assert_field_error(json!({ "field": "label", "code": "duplicate" }));
}

#[tokio::test]
async fn review_carries_the_table_of_its_token() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    let table = create_reviewed_table(&restaurant).await;

    assert_eq!(
        read_review_table(&restaurant).await,
        json!([table["id"], "T5"])
    );
}

#[tokio::test]
async fn token_of_another_restaurant_attaches_no_table() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let table = app.create_draft(json!({})).await.create_table("T5").await;

    restaurant
        .create_review(json!({ "tableToken": table["token"] }))
        .await;

    assert_eq!(read_review_table(&restaurant).await, json!([null, null]));
}

#[tokio::test]
async fn past_reviews_show_a_renamed_tables_new_label() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let table = create_reviewed_table(&restaurant).await;

    read_json(put_label(&restaurant, &table, "Terrace")).await;

    assert_eq!(
        read_review_table(&restaurant).await,
        json!([table["id"], "Terrace"])
    );
}

#[tokio::test]
async fn past_reviews_keep_a_deleted_tables_label() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let table = create_reviewed_table(&restaurant).await;

    let response = restaurant.manager.client.delete(&build_path(&table)).await;

    response.assert_status_no_content();
    assert_eq!(read_review_table(&restaurant).await, json!([null, "T5"]));
}
