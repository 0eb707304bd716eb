use piyola_server::entities::user::Role;
use serde_json::json;

use crate::support::{PASSWORD, ProblemAssertions, TestApp};

#[tokio::test]
async fn login_returns_the_user() {
    let app = TestApp::new().await;
    let curator = app.create_user(Role::Curator).await;

    let response = app.post_login(&curator.email, PASSWORD).await;

    response
        .assert_json_contains(&json!({ "user": { "email": curator.email, "role": "curator" } }));
}

#[tokio::test]
async fn login_ignores_case_and_surrounding_spaces_in_the_email() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;
    let typed_email = format!(" {} ", manager.email.to_uppercase());

    let response = app.post_login(&typed_email, PASSWORD).await;

    response.assert_status_ok();
}

#[tokio::test]
async fn wrong_password_and_unknown_email_get_the_same_response() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;

    let wrong_password = app.post_login(&manager.email, "wrong password").await;
    let unknown_email = app.post_login("unknown@piyola.test", PASSWORD).await;

    wrong_password.assert_problem(401, "invalid_credentials");
    assert_eq!(unknown_email.text(), wrong_password.text());
}

#[tokio::test]
async fn password_beyond_the_bcrypt_maximum_is_incorrect() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;

    let response = app.post_login(&manager.email, &"x".repeat(100)).await;

    response.assert_problem(401, "invalid_credentials");
}
