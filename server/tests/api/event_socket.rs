//! The WebSocket's protocol and caps.

use std::net::TcpStream;
use std::time::Duration;

use chrono::TimeDelta;
use piyola_server::config::Config;
use piyola_server::entities::user::Role;
use piyola_server::events::Event;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{ProblemAssertions, TestApp, build_variables};

/// Sends `messages` on a new socket. Returns whether the server closes it without an answer.
async fn closes_socket_after(app: &TestApp, messages: Vec<Value>) -> bool {
    let server = app.start_http_server();
    let address = server.server_address().unwrap().authority().to_owned();
    // axum-test's client panics on a closed socket, so this one is tungstenite's.
    let exchange = tokio::task::spawn_blocking(move || {
        let stream = TcpStream::connect(&address).unwrap();
        let (mut socket, _) =
            tungstenite::client(format!("ws://{address}/events"), stream).unwrap();
        for message in messages {
            socket.send(message.to_string().into()).unwrap();
        }
        socket.read().is_err()
    });
    exchange.await.unwrap()
}

#[tokio::test]
async fn ping_gets_a_pong() {
    let app = TestApp::new().await;
    let mut client = app.subscribe_to_events(&[], None).await;

    client.socket.send_json(&json!({ "type": "ping" })).await;

    client
        .socket
        .assert_receive_json(&json!({ "type": "pong" }))
        .await;
}

#[tokio::test]
async fn subscription_replaces_the_previous_one() {
    let app = TestApp::new().await;
    let (old_id, new_id) = (Uuid::new_v4(), Uuid::new_v4());
    let curator = app.create_user(Role::Curator).await;
    let mut client = app
        .subscribe_to_events(&[&old_id.to_string()], Some(&curator.token))
        .await;

    client
        .replace_subscription(&[&new_id.to_string()], None)
        .await;
    app.state.events.publish_event(Event::CuratorQueueChanged);
    for restaurant_id in [old_id, new_id] {
        app.state
            .events
            .publish_event(Event::RestaurantChanged { restaurant_id });
    }

    let expected = json!({ "type": "restaurantChanged", "restaurantId": new_id });
    assert_eq!(client.take_messages().await, [expected]);
}

#[tokio::test]
async fn invalid_token_is_unauthorized() {
    let app = TestApp::new().await;

    let client = app.subscribe_to_events(&[], Some("invalid")).await;

    assert_eq!(
        client.handshake_messages,
        [json!({ "type": "unauthorized" })]
    );
}

#[tokio::test]
async fn public_events_continue_after_an_invalid_token() {
    let app = TestApp::new().await;
    let restaurant_id = Uuid::new_v4();
    let mut client = app
        .subscribe_to_events(&[&restaurant_id.to_string()], Some("invalid"))
        .await;

    app.state
        .events
        .publish_event(Event::RestaurantChanged { restaurant_id });

    let expected = json!({ "type": "restaurantChanged", "restaurantId": restaurant_id });
    assert_eq!(client.take_messages().await, [expected]);
}

#[tokio::test]
async fn logout_ends_private_events() {
    let app = TestApp::new().await;
    let curator = app.create_user(Role::Curator).await;
    let mut client = app.subscribe_to_events(&[], Some(&curator.token)).await;

    curator.client.post("/auth/logout").await;
    app.state.events.publish_event(Event::CuratorQueueChanged);

    assert_eq!(
        client.take_messages().await,
        [json!({ "type": "unauthorized" })]
    );
}

#[tokio::test]
async fn session_expiry_ends_private_events() {
    let app = TestApp::new().await;
    let curator = app.create_user(Role::Curator).await;
    let mut client = app.subscribe_to_events(&[], Some(&curator.token)).await;

    app.clock.advance_by(TimeDelta::days(30));
    app.state.events.publish_event(Event::CuratorQueueChanged);

    assert_eq!(
        client.take_messages().await,
        [json!({ "type": "unauthorized" })]
    );
}

#[tokio::test]
async fn client_that_missed_events_is_told_to_resync() {
    let app = TestApp::new().await;
    let mut client = app.subscribe_to_events(&[], None).await;

    // The test's runtime has one thread, so the connection cannot run during this loop.
    for _ in 0..2_000 {
        app.state.events.publish_event(Event::CuratorQueueChanged);
    }

    assert_eq!(client.take_messages().await, [json!({ "type": "resync" })]);
}

#[tokio::test]
async fn connection_beyond_the_cap_is_refused() {
    let app = TestApp::with_variables(&[("MAX_EVENT_CONNECTIONS", "1")]).await;
    let _first_client = app.subscribe_to_events(&[], None).await;

    let response = app.request_event_socket().await;

    response.assert_problem(503, "server_busy");
    response.assert_contains_header("retry-after");
}

#[tokio::test]
async fn idle_socket_is_closed() {
    let app = TestApp::with_config(Config {
        event_idle_timeout: Duration::ZERO,
        ..Config::from_variables(&build_variables(&[])).unwrap()
    })
    .await;

    assert!(closes_socket_after(&app, Vec::new()).await);
}

#[tokio::test]
async fn idle_timeout_frees_the_connection() {
    let variables = build_variables(&[("MAX_EVENT_CONNECTIONS", "1")]);
    let app = TestApp::with_config(Config {
        event_idle_timeout: Duration::ZERO,
        ..Config::from_variables(&variables).unwrap()
    })
    .await;
    closes_socket_after(&app, Vec::new()).await;

    let response = app.request_event_socket().await;

    response.assert_status_switching_protocols();
}

#[tokio::test]
async fn message_over_4_kb_closes_the_socket() {
    let app = TestApp::new().await;
    let build_ping = |length| vec![json!({ "type": "ping", "padding": "x".repeat(length) })];

    assert!(!closes_socket_after(&app, build_ping(4_000)).await);
    assert!(closes_socket_after(&app, build_ping(4_096)).await);
}

#[tokio::test]
async fn subscription_to_more_than_20_restaurants_closes_the_socket() {
    let app = TestApp::new().await;
    let build_subscription = |id_count| {
        vec![json!({ "type": "subscribe", "restaurantIds": vec![Uuid::nil(); id_count] })]
    };

    assert!(!closes_socket_after(&app, build_subscription(20)).await);
    assert!(closes_socket_after(&app, build_subscription(21)).await);
}

#[tokio::test]
async fn request_without_an_upgrade_is_a_problem_document() {
    let app = TestApp::new().await;

    app.diner
        .get("/events")
        .await
        .assert_problem(400, "malformed_request");
}
