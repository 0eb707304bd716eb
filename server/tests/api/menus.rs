use axum::http::StatusCode;
use axum_test::TestRequest;
use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};

use crate::support::{
    ProblemAssertions, TestApp, TestRestaurant, build_item, collect_field, read_json,
};

/// Returns the menu that diners see.
async fn read_menu(restaurant: &TestRestaurant<'_>) -> Value {
    read_json(restaurant.get_as_diner("")).await["menu"].take()
}

async fn read_updated_at(restaurant: &TestRestaurant<'_>) -> DateTime<Utc> {
    let detail = read_json(restaurant.get_as_diner("")).await;
    detail["updatedAt"].as_str().unwrap().parse().unwrap()
}

fn put_order(restaurant: &TestRestaurant, order: &[(&str, &[&str])]) -> TestRequest {
    let sections = order
        .iter()
        .map(|(id, item_ids)| json!({ "id": id, "itemIds": item_ids }));
    let body = json!({ "sections": Value::from_iter(sections) });
    restaurant.put_as_manager("/menu/order").json(&body)
}

#[tokio::test]
async fn new_item_is_public_immediately() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let section_id = restaurant.create_section("Mains").await;
    let details = json!({ "description": "With quail eggs", "weight": 350.5, "unit": "g" });

    let response = restaurant.post_item(&section_id, details.clone()).await;

    response.assert_status(StatusCode::CREATED);
    response.assert_json_contains(&build_item(details));
    response.assert_json(&read_menu(&restaurant).await[0]["items"][0]);
}

#[tokio::test]
async fn manager_reads_a_drafts_menu_in_creation_order() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let section_id = restaurant.create_section("Soups").await;
    restaurant.create_section("Mains").await;
    for name in ["Shurpa", "Lagman"] {
        restaurant
            .create_item(&section_id, json!({ "name": name }))
            .await;
    }

    let menu = read_json(restaurant.get_as_manager("/menu")).await["items"].take();

    assert_eq!(collect_field(&menu, "title"), ["Soups", "Mains"]);
    assert_eq!(
        collect_field(&menu[0]["items"], "name"),
        ["Shurpa", "Lagman"]
    );
}

#[tokio::test]
async fn renamed_section_keeps_its_items() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let section_id = restaurant.create_section("Mains").await;
    let item_id = restaurant.create_item(&section_id, json!({})).await;

    let request = restaurant
        .manager
        .client
        .put(&format!("/manager/sections/{section_id}"));
    let section = read_json(request.json(&json!({ "title": " Hot dishes " }))).await;

    assert_eq!(section["title"], "Hot dishes");
    assert_eq!(collect_field(&section["items"], "id"), [item_id]);
    assert_eq!(read_menu(&restaurant).await, json!([section]));
}

#[tokio::test]
async fn updated_item_is_public_immediately() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let section_id = restaurant.create_section("Mains").await;
    let item_id = restaurant.create_item(&section_id, json!({})).await;
    assert_eq!(
        read_menu(&restaurant).await[0]["items"][0]["available"],
        true
    );

    let request = restaurant
        .manager
        .client
        .put(&format!("/manager/items/{item_id}"));
    read_json(request.json(&build_item(json!({ "available": false })))).await;

    assert_eq!(
        read_menu(&restaurant).await[0]["items"][0]["available"],
        false
    );
}

#[tokio::test]
async fn deleting_an_item_closes_the_gap_in_positions() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    restaurant.create_large_section(3).await;
    let item_id = read_menu(&restaurant).await[0]["items"][1]["id"].take();

    let path = format!("/manager/items/{}", item_id.as_str().unwrap());
    restaurant
        .manager
        .client
        .delete(&path)
        .await
        .assert_status_no_content();

    let items = read_menu(&restaurant).await[0]["items"].take();
    assert_eq!(collect_field(&items, "name"), ["Dish 0", "Dish 2"]);
    assert_eq!(collect_field(&items, "position"), [0, 1]);
}

#[tokio::test]
async fn deleting_a_section_closes_the_gap_in_positions() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let section_id = restaurant.create_large_section(2).await;
    restaurant.create_section("Drinks").await;

    let path = format!("/manager/sections/{section_id}");
    restaurant
        .manager
        .client
        .delete(&path)
        .await
        .assert_status_no_content();

    let menu = read_menu(&restaurant).await;
    assert_eq!(collect_field(&menu, "title"), ["Drinks"]);
    assert_eq!(collect_field(&menu, "position"), [0]);
}

#[tokio::test]
async fn menu_edit_raises_updated_at_even_when_the_clock_steps_back() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let previous_time = read_updated_at(&restaurant).await;
    app.clock.advance_by(TimeDelta::minutes(-5));

    restaurant.create_section("Mains").await;

    assert!(read_updated_at(&restaurant).await > previous_time);
}

#[tokio::test]
async fn order_rearranges_sections_and_moves_items_between_them() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let soups = restaurant.create_section("Soups").await;
    let mains = restaurant.create_section("Mains").await;
    let lagman = restaurant.create_item(&soups, json!({})).await;
    let shurpa = restaurant.create_item(&soups, json!({})).await;
    let plov = restaurant.create_item(&mains, json!({})).await;

    let response = put_order(
        &restaurant,
        &[(&mains, &[&lagman, &plov]), (&soups, &[&shurpa])],
    )
    .await;

    let menu = read_menu(&restaurant).await;
    assert_eq!(collect_field(&menu, "title"), ["Mains", "Soups"]);
    assert_eq!(collect_field(&menu[0]["items"], "id"), [lagman, plov]);
    assert_eq!(collect_field(&menu[1]["items"], "position"), [0]);
    response.assert_json(&json!({ "items": menu }));
}

#[tokio::test]
async fn order_must_name_each_own_section_and_item_once() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let section = restaurant.create_section("Mains").await;
    let item = restaurant.create_item(&section, json!({})).await;
    let other = app.create_draft(json!({})).await;
    let foreign_section = other.create_section("Mains").await;
    let foreign_item = other.create_item(&foreign_section, json!({})).await;
    let orders: [&[(&str, &[&str])]; 6] = [
        &[],
        &[(&section, &[])],
        &[(&section, &[&item, &item])],
        &[(&section, &[&item]), (&section, &[])],
        &[(&section, &[&foreign_item])],
        &[(&foreign_section, &[&item])],
    ];

    for order in orders {
        let response = put_order(&restaurant, order).await;
        response.assert_field_error(json!({ "field": "sections", "code": "invalid" }));
    }
}

#[tokio::test]
async fn item_value_past_a_limit_names_the_field_and_the_limit() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let section_id = restaurant.create_section("Mains").await;
    let cases = [
        ("name", json!("a".repeat(121)), "too_long", 120),
        ("description", json!("a".repeat(501)), "too_long", 500),
        ("priceUzs", json!(-1), "too_small", 0),
        ("priceUzs", json!(100_000_001), "too_large", 100_000_000),
        (
            "priceUzs",
            json!(45_000_000_000_i64),
            "too_large",
            100_000_000,
        ),
        ("weight", json!(100_001), "too_large", 100_000),
    ];

    for (field, value, code, limit) in cases {
        let response = restaurant
            .post_item(&section_id, json!({ field: value }))
            .await;
        response.assert_field_error(json!({ "field": field, "code": code, "limit": limit }));
    }
}

#[tokio::test]
async fn invalid_item_value_names_the_field() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let section_id = restaurant.create_section("Mains").await;

    for (field, value) in [
        ("priceUzs", json!(45.5)),
        ("weight", json!(0)),
        ("unit", json!("kg")),
    ] {
        let response = restaurant
            .post_item(&section_id, json!({ field: value }))
            .await;
        response.assert_field_error(json!({ "field": field, "code": "invalid" }));
    }
}

#[tokio::test]
async fn blank_section_title_is_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let request = restaurant.post_as_manager("/sections");
    let response = request.json(&json!({ "title": " " })).await;

    response.assert_field_error(json!({ "field": "title", "code": "required" }));
}

#[tokio::test]
async fn menu_has_at_most_100_sections() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    for _ in 0..100 {
        restaurant.create_section("Mains").await;
    }

    let request = restaurant.post_as_manager("/sections");
    let response = request.json(&json!({ "title": "Extra" })).await;

    response.assert_field_error(json!({ "field": "sections", "code": "too_many", "limit": 100 }));
}

#[tokio::test]
async fn menu_has_at_most_2000_items_across_its_sections() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    restaurant.create_large_section(1_999).await;
    let section_id = restaurant.create_section("Drinks").await;
    restaurant.create_item(&section_id, json!({})).await;

    let response = restaurant.post_item(&section_id, json!({})).await;

    response.assert_field_error(json!({ "field": "items", "code": "too_many", "limit": 2000 }));
}
