use axum_test::TestResponse;
use chrono::TimeDelta;
use piyola_server::entities::user::Role;
use piyola_server::entities::verification_code;
use sea_orm::EntityTrait;
use serde_json::json;

use crate::support::{ProblemAssertions, TestApp};

const ROUTE: &str = "/auth/register";
const EMAIL: &str = "aziza@piyola.test";

#[track_caller]
fn assert_invalid_code(response: &TestResponse) {
    response.assert_field_error(json!({ "field": "code", "code": "invalid" }));
}

async fn confirm_after_wrong_attempts(attempt_count: usize) -> TestResponse {
    let app = TestApp::new().await;
    let code = app.request_code(ROUTE, EMAIL).await;
    for _ in 0..attempt_count {
        assert_invalid_code(&app.post_confirmation(ROUTE, EMAIL, "wrong").await);
    }
    app.post_confirmation(ROUTE, EMAIL, &code).await
}

async fn confirm_after_delay(delay: TimeDelta) -> TestResponse {
    let app = TestApp::new().await;
    let code = app.request_code(ROUTE, EMAIL).await;
    app.clock.advance_by(delay);
    app.post_confirmation(ROUTE, EMAIL, &code).await
}

#[tokio::test]
async fn code_works_after_four_wrong_attempts() {
    confirm_after_wrong_attempts(4).await.assert_status_ok();
}

#[tokio::test]
async fn code_is_invalidated_after_five_wrong_attempts() {
    assert_invalid_code(&confirm_after_wrong_attempts(5).await);
}

#[tokio::test]
async fn code_works_in_its_last_second() {
    confirm_after_delay(TimeDelta::seconds(15 * 60 - 1))
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn code_expires_after_15_minutes() {
    assert_invalid_code(&confirm_after_delay(TimeDelta::minutes(15)).await);
}

#[tokio::test]
async fn only_one_of_two_simultaneous_confirmations_succeeds() {
    let app = TestApp::new().await;
    let email = app.create_user(Role::Manager).await.email;
    let code = app.request_code("/auth/reset", &email).await;
    let confirm_code = || app.post_confirmation("/auth/reset", &email, &code);

    let (first, second) = tokio::join!(confirm_code(), confirm_code());

    let mut statuses = [first.status_code(), second.status_code()];
    statuses.sort();
    assert_eq!(statuses, [200, 422]);
}

#[tokio::test]
async fn new_code_replaces_an_invalidated_one() {
    let app = TestApp::new().await;
    app.request_code(ROUTE, EMAIL).await;
    for _ in 0..5 {
        app.post_confirmation(ROUTE, EMAIL, "wrong").await;
    }

    let code = app.request_code(ROUTE, EMAIL).await;

    app.post_confirmation(ROUTE, EMAIL, &code)
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn code_is_bound_to_its_email() {
    let app = TestApp::new().await;
    let code = app.request_code(ROUTE, EMAIL).await;

    assert_invalid_code(
        &app.post_confirmation(ROUTE, "other@piyola.test", &code)
            .await,
    );
}

#[tokio::test]
async fn white_space_in_a_pasted_code_is_ignored() {
    let app = TestApp::new().await;
    let code = app.request_code(ROUTE, EMAIL).await;
    let pasted_code = format!(" {} {}\n", &code[..3], &code[3..]);

    app.post_confirmation(ROUTE, EMAIL, &pasted_code)
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn code_is_stored_as_a_bcrypt_hash() {
    let app = TestApp::new().await;

    let code = app.request_code(ROUTE, EMAIL).await;

    let rows = verification_code::Entity::find()
        .all(&app.state.database.reader)
        .await
        .unwrap();
    assert!(bcrypt::verify(code, &rows[0].code_hash).unwrap());
}

#[tokio::test]
async fn responses_are_the_same_with_and_without_an_account() {
    let app = TestApp::new().await;
    let known_email = app.create_user(Role::Manager).await.email;

    for route in ["/auth/register", "/auth/reset"] {
        for email in [known_email.as_str(), "unknown@piyola.test"] {
            let response = app.post_code_request(route, email).await;
            assert_eq!(
                (response.status_code().as_u16(), response.text().as_str()),
                (202, "")
            );
            assert_invalid_code(&app.post_confirmation(route, email, "wrong").await);
        }
    }
}

/// Hashing and storing the code take nearly all of a request's time.
#[tokio::test]
async fn code_is_hashed_and_stored_with_and_without_an_account() {
    let app = TestApp::new().await;
    let known_email = app.create_user(Role::Manager).await.email;

    for route in ["/auth/register", "/auth/reset"] {
        app.post_code_request(route, &known_email).await;
        app.post_code_request(route, "unknown@piyola.test").await;
    }

    let rows = verification_code::Entity::find()
        .all(&app.state.database.reader)
        .await
        .unwrap();
    assert_eq!(rows.len(), 4);
}
