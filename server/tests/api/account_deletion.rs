use axum_test::{TestResponse, TestServer};
use image::{ImageFormat, RgbImage};
use piyola_server::entities::user::Role;
use serde_json::json;
use tokio::io::{AsyncReadExt, AsyncWriteExt};

use crate::support::{PASSWORD, ProblemAssertions, TestApp, encode_image, read_json};

async fn delete_account(client: &TestServer, password: &str) -> TestResponse {
    client
        .delete("/account")
        .json(&json!({ "password": password }))
        .await
}

#[tokio::test]
async fn deletion_revokes_the_session() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;

    let response = delete_account(&manager.client, PASSWORD).await;

    response.assert_status_no_content();
    manager
        .client
        .get("/manager/restaurants")
        .await
        .assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn deleted_account_cannot_log_in() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;

    delete_account(&manager.client, PASSWORD).await;

    app.post_login(&manager.email, PASSWORD)
        .await
        .assert_problem(401, "invalid_credentials");
}

#[tokio::test]
async fn deletion_removes_only_that_managers_restaurants_from_the_catalog() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let other_restaurant = app.create_approved_restaurant(json!({})).await;

    delete_account(&restaurant.manager.client, PASSWORD).await;

    let changes = read_json(app.diner.get("/restaurants/changes")).await;
    assert_eq!(changes["removedIds"], json!([restaurant.id]));
    assert_eq!(changes["items"][0]["id"], other_restaurant.id);
}

#[tokio::test]
async fn deletion_removes_attached_and_unattached_photos() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let attached_id = restaurant.manager.create_photo().await;
    let unattached_id = restaurant.manager.create_photo().await;
    restaurant
        .update_profile(json!({ "photos": [attached_id] }))
        .await;

    delete_account(&restaurant.manager.client, PASSWORD).await;

    for id in [attached_id, unattached_id] {
        app.diner
            .get(&format!("/photos/{id}/small.jpg"))
            .await
            .assert_problem(404, "not_found");
    }
}

#[tokio::test]
async fn deletion_notifies_diners() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let mut client = app.subscribe_to_events(&[&restaurant.id], None).await;

    delete_account(&restaurant.manager.client, PASSWORD).await;

    let expected = json!({ "type": "restaurantChanged", "restaurantId": restaurant.id });
    assert_eq!(client.take_messages().await, [expected]);
}

#[tokio::test]
async fn deletion_ends_private_events() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let mut client = app
        .subscribe_to_events(&[], Some(&restaurant.manager.token))
        .await;

    delete_account(&restaurant.manager.client, PASSWORD).await;

    assert_eq!(
        client.take_messages().await,
        [json!({ "type": "unauthorized" })]
    );
}

#[tokio::test]
async fn wrong_password_deletes_nothing() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let response = delete_account(&restaurant.manager.client, "wrong").await;

    response.assert_field_error(json!({ "field": "password", "code": "incorrect" }));
    restaurant.get_as_manager("").await.assert_status_ok();
}

#[tokio::test]
async fn wrong_passwords_count_as_failed_logins() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;

    for _ in 0..10 {
        delete_account(&manager.client, "wrong").await;
    }

    delete_account(&manager.client, PASSWORD)
        .await
        .assert_problem(429, "rate_limited");
}

#[tokio::test]
async fn write_authenticated_before_the_deletion_is_unauthorized() {
    let app = TestApp::new().await;
    let server = app.start_http_server();
    let profile = json!({ "name": "Chinor" }).to_string().into_bytes();
    let photo = encode_image(RgbImage::new(8, 8), ImageFormat::Png);

    for (path, body) in [
        ("/manager/restaurants", profile),
        ("/manager/photos", photo),
    ] {
        let manager = app.create_user(Role::Manager).await;
        let mut stream = manager.start_post(&server, path, body.len()).await;
        delete_account(&manager.client, PASSWORD).await;

        stream.write_all(&body).await.unwrap();

        let mut status_line = [0; 12];
        stream.read_exact(&mut status_line).await.unwrap();
        assert_eq!(str::from_utf8(&status_line), Ok("HTTP/1.1 401"), "{path}");
    }
}
