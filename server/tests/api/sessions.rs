use chrono::TimeDelta;
use piyola_server::auth::sessions::authenticate_token;
use piyola_server::entities::session;
use piyola_server::entities::user::Role;
use sea_orm::EntityTrait;
use serde_json::Value;
use sha2::{Digest, Sha256};

use crate::support::{PASSWORD, ProblemAssertions, TestApp};

#[tokio::test]
async fn logout_revokes_the_token() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;

    manager
        .client
        .post("/auth/logout")
        .await
        .assert_status_no_content();

    manager
        .client
        .post("/auth/logout")
        .await
        .assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn logout_keeps_the_session_of_another_phone() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;
    let other_session: Value = app.post_login(&manager.email, PASSWORD).await.json();

    manager.client.post("/auth/logout").await;

    let other_token = other_session["token"].as_str().unwrap();
    assert!(authenticate_token(&app.state, other_token).await.is_ok());
}

#[tokio::test]
async fn session_expires_after_30_days_without_use() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;

    app.clock.advance_by(TimeDelta::days(30));

    manager
        .client
        .post("/auth/logout")
        .await
        .assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn use_extends_the_session() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;

    for _ in 0..2 {
        app.clock.advance_by(TimeDelta::days(29));
        assert!(authenticate_token(&app.state, &manager.token).await.is_ok());
    }
}

#[tokio::test]
async fn token_is_stored_as_a_hash() {
    let app = TestApp::new().await;

    let manager = app.create_user(Role::Manager).await;

    let rows = session::Entity::find()
        .all(&app.state.database.reader)
        .await
        .unwrap();
    assert_eq!(rows[0].token_hash, Sha256::digest(&manager.token).to_vec());
}
