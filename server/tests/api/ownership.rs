//! Another manager's resource is a 404, however it is addressed.

use axum::http::Method;
use piyola_server::entities::user::Role;
use serde_json::json;

use crate::support::{ProblemAssertions, TestApp, build_item, build_profile, get_id};

#[tokio::test]
async fn another_managers_id_in_the_path_is_not_found() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let section_id = restaurant.create_section("Mains").await;
    let item_id = restaurant.create_item(&section_id, json!({})).await;
    let table_id = get_id(&restaurant.create_table("T1").await);
    let version_id = restaurant.create_questionnaire(&[]).await;
    let other_manager = app.create_user(Role::Manager).await;
    let id = &restaurant.id;
    let routes = [
        (Method::GET, format!("restaurants/{id}")),
        (Method::PUT, format!("restaurants/{id}")),
        (Method::POST, format!("restaurants/{id}/submit")),
        (Method::GET, format!("restaurants/{id}/menu")),
        (Method::PUT, format!("restaurants/{id}/menu/order")),
        (Method::POST, format!("restaurants/{id}/sections")),
        (Method::GET, format!("restaurants/{id}/questionnaires")),
        (Method::POST, format!("restaurants/{id}/questionnaires")),
        (Method::GET, format!("restaurants/{id}/tables")),
        (Method::POST, format!("restaurants/{id}/tables")),
        (Method::GET, format!("restaurants/{id}/feedback")),
        (Method::GET, format!("restaurants/{id}/reviews")),
        (
            Method::POST,
            format!("questionnaires/{version_id}/activate"),
        ),
        (Method::PUT, format!("sections/{section_id}")),
        (Method::POST, format!("sections/{section_id}/items")),
        (Method::PUT, format!("items/{item_id}")),
        (Method::PUT, format!("tables/{table_id}")),
        (Method::DELETE, format!("tables/{table_id}")),
        (Method::DELETE, format!("items/{item_id}")),
        (Method::DELETE, format!("sections/{section_id}")),
        (Method::DELETE, format!("restaurants/{id}")),
    ];
    // Valid for every route, as the owner's success shows.
    let body = build_profile(build_item(json!({
        "title": "Soups",
        "sections": [{ "id": section_id, "itemIds": [item_id] }],
        "questions": [],
        "labels": ["T2"],
        "label": "T3",
    })));

    for (method, route) in routes {
        let path = format!("/manager/{route}");
        let request = other_manager.client.method(method.clone(), &path);
        request.json(&body).await.assert_problem(404, "not_found");
        let request = restaurant.manager.client.method(method, &path);
        request.json(&body).await.assert_status_success();
    }
}

#[tokio::test]
async fn another_managers_photo_is_refused_in_a_profile() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let photo_id = app.create_user(Role::Manager).await.create_photo().await;

    let response = restaurant
        .put_profile(json!({ "photos": [photo_id] }))
        .await;

    response.assert_field_error(json!({ "field": "photos[0]", "code": "unknown" }));
}

#[tokio::test]
async fn another_managers_photo_is_refused_on_an_item() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let section_id = restaurant.create_section("Mains").await;
    let item_id = restaurant.create_item(&section_id, json!({})).await;
    let photo_id = app.create_user(Role::Manager).await.create_photo().await;
    let item = build_item(json!({ "photo": photo_id }));

    let update = restaurant
        .manager
        .client
        .put(&format!("/manager/items/{item_id}"));
    for request in [update.json(&item), restaurant.post_item(&section_id, item)] {
        request
            .await
            .assert_field_error(json!({ "field": "photo", "code": "unknown" }));
    }
}

#[tokio::test]
async fn another_restaurants_table_is_not_found_as_an_inbox_filter() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let other = app.create_draft(json!({})).await;
    let table_id = get_id(&other.create_table("T1").await);

    for route in ["reviews", "feedback"] {
        let request = restaurant.get_as_manager(&format!("/{route}?tableId={table_id}"));
        request.await.assert_problem(404, "not_found");
    }
}
