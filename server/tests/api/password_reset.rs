use piyola_server::entities::user::Role;
use serde_json::json;

use crate::support::{NEW_PASSWORD, PASSWORD, ProblemAssertions, TestApp};

async fn reset_password(app: &TestApp, email: &str) {
    let code = app.request_code("/auth/reset", email).await;
    app.post_confirmation("/auth/reset", email, &code)
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn reset_replaces_the_password() {
    let app = TestApp::new().await;
    let curator = app.create_user(Role::Curator).await;

    reset_password(&app, &curator.email).await;

    app.post_login(&curator.email, PASSWORD)
        .await
        .assert_problem(401, "invalid_credentials");
    app.post_login(&curator.email, NEW_PASSWORD)
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn reset_revokes_the_sessions_of_that_account_only() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;
    let other_manager = app.create_user(Role::Manager).await;

    reset_password(&app, &manager.email).await;

    manager
        .client
        .post("/auth/logout")
        .await
        .assert_problem(401, "unauthorized");
    other_manager
        .client
        .post("/auth/logout")
        .await
        .assert_status_no_content();
}

#[tokio::test]
async fn reset_ends_private_events() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;
    let mut client = app.subscribe_to_events(&[], Some(&manager.token)).await;

    reset_password(&app, &manager.email).await;

    assert_eq!(
        client.take_messages().await,
        [json!({ "type": "unauthorized" })]
    );
}

#[tokio::test]
async fn reset_clears_the_failed_login_limit() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;
    for _ in 0..10 {
        app.post_login(&manager.email, "forgotten").await;
    }

    reset_password(&app, &manager.email).await;

    app.post_login(&manager.email, NEW_PASSWORD)
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn unknown_email_gets_no_mail() {
    let app = TestApp::new().await;

    app.post_code_request("/auth/reset", "unknown@piyola.test")
        .await;

    assert!(app.take_mail().await.is_empty());
}
