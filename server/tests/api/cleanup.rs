use std::fs::{self, File};
use std::path::PathBuf;

use chrono::TimeDelta;
use piyola_server::cleanup::delete_expired_data;
use piyola_server::clock::Clock;
use piyola_server::entities::user::Role;
use piyola_server::entities::{session, verification_code};
use piyola_server::photos::PHOTO_DIRECTORY_NAME;
use sea_orm::{EntityTrait, PaginatorTrait};
use serde_json::json;
use uuid::Uuid;

use crate::support::TestApp;

const ONE_SECOND: TimeDelta = TimeDelta::seconds(1);

async fn run_cleanup_after_one_second(app: &TestApp) {
    app.clock.advance_by(ONE_SECOND);
    delete_expired_data(&app.state).await.unwrap();
}

/// Creates a directory among the photos, unless it exists, and dates it by the test's clock.
fn touch_photo_directory(app: &TestApp, name: &str) -> PathBuf {
    let data_directory = &app.state.config.data_directory;
    let directory = data_directory.join(PHOTO_DIRECTORY_NAME).join(name);
    fs::create_dir_all(&directory).unwrap();
    let handle = File::open(&directory).unwrap();
    handle.set_modified(app.clock.now().into()).unwrap();
    directory
}

#[tokio::test]
async fn only_expired_sessions_are_deleted() {
    let app = TestApp::new().await;
    app.create_user(Role::Manager).await;
    app.clock.advance_by(TimeDelta::days(30) - ONE_SECOND);
    let recent_manager = app.create_user(Role::Manager).await;

    run_cleanup_after_one_second(&app).await;

    let session_count = session::Entity::find().count(&app.state.database.reader);
    assert_eq!(session_count.await.unwrap(), 1);
    recent_manager
        .client
        .get("/manager/restaurants")
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn only_expired_codes_are_deleted() {
    let app = TestApp::new().await;
    app.request_code("/auth/register", "expired@piyola.test")
        .await;
    app.clock.advance_by(TimeDelta::minutes(15) - ONE_SECOND);
    app.request_code("/auth/register", "recent@piyola.test")
        .await;

    run_cleanup_after_one_second(&app).await;

    let codes = verification_code::Entity::find().all(&app.state.database.reader);
    let emails: Vec<String> = codes
        .await
        .unwrap()
        .into_iter()
        .map(|code| code.email)
        .collect();
    assert_eq!(emails, ["recent@piyola.test"]);
}

#[tokio::test]
async fn only_unattached_photos_of_7_days_are_deleted() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let unattached_id = restaurant.manager.create_photo().await;
    let cover_id = restaurant.manager.create_photo().await;
    let dish_photo_id = restaurant.manager.create_photo().await;
    restaurant
        .update_profile(json!({ "photos": [cover_id] }))
        .await;
    let section_id = restaurant.create_section("Mains").await;
    restaurant
        .create_item(&section_id, json!({ "photo": dish_photo_id }))
        .await;
    app.clock.advance_by(ONE_SECOND);
    let younger_id = restaurant.manager.create_photo().await;
    app.clock.advance_by(TimeDelta::days(7) - ONE_SECOND * 2);

    run_cleanup_after_one_second(&app).await;

    for (id, expected_status) in [
        (unattached_id, 404),
        (cover_id, 200),
        (dish_photo_id, 200),
        (younger_id, 200),
    ] {
        let response = app.diner.get(&format!("/photos/{id}/large.jpg")).await;
        assert_eq!(response.status_code(), expected_status);
    }
}

#[tokio::test]
async fn only_photo_directories_without_a_row_for_7_days_are_deleted() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let cover_id = restaurant.manager.create_photo().await;
    restaurant
        .update_profile(json!({ "photos": [cover_id] }))
        .await;
    let cover_directory = touch_photo_directory(&app, &cover_id);
    let unrelated_directory = touch_photo_directory(&app, "lost+found");
    let old_orphan_directory = touch_photo_directory(&app, &Uuid::new_v4().to_string());
    app.clock.advance_by(ONE_SECOND);
    let recent_orphan_directory = touch_photo_directory(&app, &Uuid::new_v4().to_string());
    app.clock.advance_by(TimeDelta::days(7) - ONE_SECOND * 2);

    run_cleanup_after_one_second(&app).await;

    assert!(!old_orphan_directory.exists());
    assert!(recent_orphan_directory.exists());
    assert!(cover_directory.exists());
    assert!(unrelated_directory.exists());
}

#[tokio::test]
async fn photo_directories_older_than_the_database_are_kept() {
    let app = TestApp::new().await;
    let directory = touch_photo_directory(&app, &Uuid::new_v4().to_string());
    app.clock.advance_by(TimeDelta::days(30));
    app.create_draft(json!({})).await;

    run_cleanup_after_one_second(&app).await;

    assert!(directory.exists());
}
