use axum_test::TestResponse;
use chrono::TimeDelta;
use piyola_server::entities::user::Role;
use serde_json::json;

use crate::support::{PASSWORD, ProblemAssertions, TestApp};

const ONE_PER_MINUTE: (&str, &str) = ("RATE_LIMIT_PER_MINUTE", "1");
const BEHIND_PROXIES: (&str, &str) = ("TRUSTED_PROXIES", "127.0.0.1, 192.0.2.200");

async fn post_from(app: &TestApp, forwarded_for: &str) -> TestResponse {
    app.diner
        .post("/auth/logout")
        .add_header("x-forwarded-for", forwarded_for)
        .await
}

/// Returns whether two `X-Forwarded-For` values count as one client.
async fn shares_limit(variables: &[(&str, &str)], first: &str, second: &str) -> bool {
    let app = TestApp::with_variables(variables).await;
    post_from(&app, first).await;
    post_from(&app, second).await.status_code() == 429
}

async fn fail_logins(app: &TestApp, email: &str, attempt_count: usize) {
    for _ in 0..attempt_count {
        app.post_login(email, "wrong")
            .await
            .assert_problem(401, "invalid_credentials");
    }
}

#[tokio::test]
async fn address_gets_60_writes_by_default() {
    let app = TestApp::with_variables(&[("RATE_LIMIT_PER_MINUTE", "")]).await;
    for _ in 0..60 {
        app.diner
            .post("/auth/logout")
            .await
            .assert_status_unauthorized();
    }

    let response = app.diner.post("/reviews").await;

    response.assert_problem(429, "rate_limited");
    response.assert_header("retry-after", "60");
}

#[tokio::test]
async fn write_is_accepted_again_after_retry_after() {
    let app = TestApp::with_variables(&[ONE_PER_MINUTE]).await;
    app.diner.post("/auth/logout").await;
    app.diner
        .post("/auth/logout")
        .await
        .assert_header("retry-after", "60");

    app.clock.advance_by(TimeDelta::seconds(60));

    app.diner
        .post("/auth/logout")
        .await
        .assert_status_unauthorized();
}

#[tokio::test]
async fn reads_are_not_limited() {
    let app = TestApp::with_variables(&[ONE_PER_MINUTE]).await;

    app.diner.post("/auth/logout").await;

    app.diner.get("/cities").await.assert_status_ok();
}

#[tokio::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy() {
    assert!(shares_limit(&[ONE_PER_MINUTE], "192.0.2.1", "192.0.2.2").await);
}

#[tokio::test]
async fn client_is_the_last_forwarded_address_that_is_not_a_trusted_proxy() {
    for (first, second, expected_shared) in [
        ("192.0.2.1", "192.0.2.2", false),
        ("192.0.2.1, 192.0.2.200", "192.0.2.2, 192.0.2.200", false),
        ("192.0.2.8, 192.0.2.1", "192.0.2.9, 192.0.2.1", true),
        ("192.0.2.1", "not an address, 192.0.2.1", true),
        ("192.0.2.1", "::ffff:192.0.2.1", true),
    ] {
        let is_shared = shares_limit(&[ONE_PER_MINUTE, BEHIND_PROXIES], first, second).await;
        assert_eq!(is_shared, expected_shared, "{first} and {second}");
    }
}

#[tokio::test]
async fn ipv6_clients_are_counted_by_their_64_bit_prefix() {
    let variables = [ONE_PER_MINUTE, BEHIND_PROXIES];

    assert!(shares_limit(&variables, "2001:db8:0:1::1", "2001:db8:0:1::2").await);
    assert!(!shares_limit(&variables, "2001:db8:0:1::1", "2001:db8:0:2::1").await);
}

#[tokio::test]
async fn login_is_refused_after_ten_failures_with_or_without_an_account() {
    let app = TestApp::new().await;
    let known_email = app.create_user(Role::Manager).await.email;

    for email in [known_email.as_str(), "unknown@piyola.test"] {
        fail_logins(&app, email, 10).await;
        app.post_login(email, PASSWORD)
            .await
            .assert_problem(429, "rate_limited");
    }
}

#[tokio::test]
async fn ten_more_logins_are_allowed_after_15_minutes() {
    let app = TestApp::new().await;
    fail_logins(&app, "aziza@piyola.test", 10).await;

    app.clock.advance_by(TimeDelta::minutes(15));

    fail_logins(&app, "aziza@piyola.test", 10).await;
    app.post_login("aziza@piyola.test", "wrong")
        .await
        .assert_problem(429, "rate_limited");
}

#[tokio::test]
async fn successful_logins_do_not_count() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;

    for _ in 0..11 {
        app.post_login(&manager.email, PASSWORD)
            .await
            .assert_status_ok();
    }
}

#[tokio::test]
async fn failures_from_another_address_do_not_lock_the_owner_out() {
    let app = TestApp::with_variables(&[BEHIND_PROXIES]).await;
    let manager = app.create_user(Role::Manager).await;
    fail_logins(&app, &manager.email, 10).await;

    let response = app
        .diner
        .post("/auth/login")
        .add_header("x-forwarded-for", "192.0.2.1")
        .json(&json!({ "email": manager.email, "password": PASSWORD }))
        .await;

    response.assert_status_ok();
}

#[tokio::test]
async fn sixth_code_is_refused_with_or_without_an_account() {
    let app = TestApp::new().await;
    let known_email = app.create_user(Role::Manager).await.email;

    for email in [known_email.as_str(), "unknown@piyola.test"] {
        for _ in 0..5 {
            app.post_code_request("/auth/reset", email)
                .await
                .assert_status_success();
        }
        let response = app.post_code_request("/auth/register", email).await;
        response.assert_problem(429, "rate_limited");
        response.assert_header("retry-after", "3600");
    }
}

#[tokio::test]
async fn login_is_still_refused_in_the_last_second_of_15_minutes() {
    let app = TestApp::new().await;
    fail_logins(&app, "aziza@piyola.test", 10).await;

    app.clock.advance_by(TimeDelta::seconds(15 * 60 - 1));

    let response = app.post_login("aziza@piyola.test", "wrong").await;
    response.assert_problem(429, "rate_limited");
}

#[tokio::test]
async fn no_hour_holds_more_than_five_codes() {
    let app = TestApp::new().await;
    let mut accepted_minutes = Vec::new();

    for minute in (0..100).step_by(5) {
        let response = app
            .post_code_request("/auth/reset", "aziza@piyola.test")
            .await;
        if response.status_code().is_success() {
            accepted_minutes.push(minute);
        }
        app.clock.advance_by(TimeDelta::minutes(5));
    }

    assert_eq!(accepted_minutes, [0, 5, 10, 15, 20, 60, 65, 70, 75, 80]);
}
