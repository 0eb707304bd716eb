use piyola_server::entities::user::Role;
use serde_json::{Value, json};

use crate::support::{NEW_PASSWORD, ProblemAssertions, TestApp, find_code};

const ROUTE: &str = "/auth/register";
const EMAIL: &str = "aziza@piyola.test";

#[tokio::test]
async fn confirmation_signs_a_new_manager_in() {
    let app = TestApp::new().await;
    let code = app.request_code(ROUTE, EMAIL).await;

    let response = app.post_confirmation(ROUTE, EMAIL, &code).await;

    response.assert_json_contains(&json!({ "user": { "email": EMAIL, "role": "manager" } }));
    let session: Value = response.json();
    let logout = app.diner.post("/auth/logout");
    logout
        .authorization_bearer(session["token"].as_str().unwrap())
        .await
        .assert_status_no_content();
}

#[tokio::test]
async fn registered_password_signs_in() {
    let app = TestApp::new().await;
    let code = app.request_code(ROUTE, EMAIL).await;

    app.post_confirmation(ROUTE, EMAIL, &code).await;

    app.post_login(EMAIL, NEW_PASSWORD).await.assert_status_ok();
}

#[tokio::test]
async fn email_is_trimmed_and_case_insensitive() {
    let app = TestApp::new().await;
    let code = app.request_code(ROUTE, " Aziza@Piyola.test").await;

    let response = app
        .post_confirmation(ROUTE, "AZIZA@piyola.test ", &code)
        .await;

    response.assert_json_contains(&json!({ "user": { "email": EMAIL } }));
}

#[tokio::test]
async fn role_in_the_body_is_ignored() {
    let app = TestApp::new().await;
    let code = app.request_code(ROUTE, EMAIL).await;
    let body = json!({ "email": EMAIL, "code": code, "password": NEW_PASSWORD, "role": "curator" });

    let response = app.diner.post("/auth/register/confirm").json(&body).await;

    response.assert_json_contains(&json!({ "user": { "role": "manager" } }));
}

#[tokio::test]
async fn existing_account_gets_a_reminder_without_a_code() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;

    app.post_code_request(ROUTE, &manager.email).await;

    let mail = app.take_only_mail().await;
    assert_eq!(mail.subject, "Piyola: you already have an account");
    assert_eq!(find_code(&mail.body), None);
}

#[tokio::test]
async fn email_with_a_second_header_is_refused() {
    let app = TestApp::new().await;

    let response = app
        .post_code_request(ROUTE, "a@piyola.test\r\nBcc: b@piyola.test")
        .await;

    response.assert_field_error(json!({ "field": "email", "code": "invalid" }));
}

#[tokio::test]
async fn password_outside_the_limits_is_refused() {
    let app = TestApp::new().await;
    let code = app.request_code(ROUTE, EMAIL).await;

    for (password, expected_code, limit) in [
        ("я".repeat(7), "too_short", 8),
        ("я".repeat(36), "too_long", 71),
    ] {
        let body = json!({ "email": EMAIL, "code": code, "password": password });
        let response = app.diner.post("/auth/register/confirm").json(&body).await;
        response.assert_field_error(
            json!({ "field": "password", "code": expected_code, "limit": limit }),
        );
    }
}

#[tokio::test]
async fn refused_password_keeps_the_code_valid() {
    let app = TestApp::new().await;
    let code = app.request_code(ROUTE, EMAIL).await;

    for password in ["я".repeat(7), "я".repeat(36)] {
        let body = json!({ "email": EMAIL, "code": code, "password": password });
        app.diner.post("/auth/register/confirm").json(&body).await;
    }

    app.post_confirmation(ROUTE, EMAIL, &code)
        .await
        .assert_status_ok();
}
