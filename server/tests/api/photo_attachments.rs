use image::{ImageFormat, RgbImage};
use piyola_server::entities::user::Role;
use piyola_server::photos::delete_unattached_photos;
use sea_orm::Condition;
use serde_json::json;

use crate::support::{
    ProblemAssertions, TestApp, build_item, build_profile, encode_image, read_json,
};

async fn is_photo_served(app: &TestApp, id: &str) -> bool {
    let response = app.diner.get(&format!("/photos/{id}/small.jpg")).await;
    response.status_code().is_success()
}

#[tokio::test]
async fn profile_and_menu_photos_are_deleted_with_their_restaurant() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let cover_id = restaurant.manager.create_photo().await;
    restaurant
        .update_profile(json!({ "photos": [cover_id] }))
        .await;
    let dish_id = restaurant.manager.create_photo().await;
    let section_id = restaurant.create_section("Mains").await;
    restaurant
        .create_item(&section_id, json!({ "photo": dish_id }))
        .await;

    restaurant.delete_restaurant().await;

    assert!(!is_photo_served(&app, &cover_id).await);
    assert!(!is_photo_served(&app, &dish_id).await);
}

#[tokio::test]
async fn photo_that_another_restaurant_uses_outlives_the_deleted_one() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let photo_id = restaurant.manager.create_photo().await;
    let photos = json!({ "photos": [photo_id] });
    restaurant.update_profile(photos.clone()).await;
    let request = restaurant.manager.client.post("/manager/restaurants");
    read_json(request.json(&build_profile(photos))).await;

    restaurant.delete_restaurant().await;

    assert!(is_photo_served(&app, &photo_id).await);
}

#[tokio::test]
async fn unattached_upload_outlives_a_deleted_restaurant() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let photo_id = restaurant.manager.create_photo().await;

    restaurant.delete_restaurant().await;

    assert!(is_photo_served(&app, &photo_id).await);
}

#[tokio::test]
async fn replaced_photo_becomes_unattached() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let old_id = restaurant.manager.create_photo().await;
    let new_id = restaurant.manager.create_photo().await;
    restaurant
        .update_profile(json!({ "photos": [old_id] }))
        .await;

    restaurant
        .update_profile(json!({ "photos": [new_id] }))
        .await;

    let deleted_ids = delete_unattached_photos(&app.state.database.writer, Condition::all()).await;
    assert_eq!(json!(deleted_ids.unwrap()), json!([old_id]));
}

#[tokio::test]
async fn photo_repeated_in_a_profile_is_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let id = restaurant.manager.create_photo().await;

    let response = restaurant.put_profile(json!({ "photos": [id, id] })).await;

    response.assert_field_error(json!({ "field": "photos[1]", "code": "duplicate" }));
}

#[tokio::test]
async fn manager_has_at_most_200_unattached_photos() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let attached_id = restaurant.manager.create_photo().await;
    restaurant
        .update_profile(json!({ "photos": [attached_id] }))
        .await;
    for _ in 0..200 {
        restaurant.manager.create_photo().await;
    }

    let file = encode_image(RgbImage::new(8, 8), ImageFormat::Png);
    let response = restaurant.manager.post_photo(file).await;

    response.assert_field_error(json!({ "field": "photos", "code": "too_many", "limit": 200 }));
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
