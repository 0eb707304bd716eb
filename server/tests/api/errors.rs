use axum::Router;
use axum::routing::get;
use axum_test::TestServer;
use piyola_server::error::ApiError;
use piyola_server::router::apply_middleware;
use sea_orm::{ConnAcquireErr, DbErr};
use serde_json::json;

use crate::support::{ProblemAssertions, TestApp};

#[tokio::test]
async fn unknown_route_is_a_problem_document() {
    let app = TestApp::new().await;

    app.diner
        .get("/unknown")
        .await
        .assert_problem(404, "not_found");
}

#[tokio::test]
async fn wrong_method_is_a_problem_document() {
    let app = TestApp::new().await;

    app.diner
        .delete("/cities")
        .await
        .assert_problem(405, "method_not_allowed");
}

#[tokio::test]
async fn invalid_json_syntax_is_malformed() {
    let app = TestApp::new().await;

    let response = app
        .diner
        .post("/auth/login")
        .text("{")
        .content_type("application/json")
        .await;

    response.assert_problem(400, "malformed_request");
}

#[tokio::test]
async fn missing_field_is_named() {
    let app = TestApp::new().await;

    let response = app
        .diner
        .post("/auth/login")
        .json(&json!({ "password": "x" }))
        .await;

    response.assert_field_error(json!({ "field": "email", "code": "required" }));
}

#[tokio::test]
async fn field_of_the_wrong_type_is_named() {
    let app = TestApp::new().await;
    let body = json!({ "email": "a@piyola.test", "password": 1 });

    let response = app.diner.post("/auth/login").json(&body).await;

    response.assert_field_error(json!({ "field": "password", "code": "invalid" }));
}

#[tokio::test]
async fn json_body_over_256_kb_is_refused() {
    let app = TestApp::new().await;
    let body = json!({ "password": "x".repeat(256 * 1024) });

    let response = app.diner.post("/auth/login").json(&body).await;

    response.assert_problem(413, "payload_too_large");
}

#[tokio::test]
async fn panic_is_a_problem_document_without_its_message() {
    async fn raise_panic() {
        panic!("secret detail");
    }
    let app = TestApp::new().await;
    let routes = Router::new().route("/panic", get(raise_panic));
    let client = TestServer::new(apply_middleware(routes, app.state.clone()));

    let response = client.get("/panic").await;

    response.assert_problem(500, "internal_error");
    assert!(!response.text().contains("secret"));
}

#[test]
fn timeout_waiting_for_a_database_connection_is_server_busy() {
    let error = ApiError::from(DbErr::ConnectionAcquire(ConnAcquireErr::Timeout));

    assert!(matches!(error, ApiError::ServerBusy));
}
