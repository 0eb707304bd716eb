use axum_test::{TestResponse, TestServer, TestWebSocket};
use serde_json::{Value, json};
use uuid::Uuid;

use piyola_server::events::Event;
use piyola_server::state::SharedState;

use super::TestApp;

/// A subscribed WebSocket client.
pub struct EventClient {
    pub socket: TestWebSocket,
    /// The server's answers to `subscribe`, before `subscribed`.
    pub handshake_messages: Vec<Value>,
    /// An extra subscription whose event marks the end of `take_messages`.
    marker_id: Uuid,
    state: SharedState,
}

impl TestApp {
    /// Serves the router on a loopback port, which WebSockets need.
    pub fn start_http_server(&self) -> TestServer {
        TestServer::builder()
            .http_transport()
            .build(self.router.clone())
    }

    pub async fn request_event_socket(&self) -> TestResponse {
        self.start_http_server().get_websocket("/events").await
    }

    pub async fn subscribe_to_events(
        &self,
        restaurant_ids: &[&str],
        token: Option<&str>,
    ) -> EventClient {
        let mut client = EventClient {
            socket: self.request_event_socket().await.into_websocket().await,
            handshake_messages: Vec::new(),
            marker_id: Uuid::new_v4(),
            state: self.state.clone(),
        };
        client.replace_subscription(restaurant_ids, token).await;
        client
    }
}

impl EventClient {
    pub async fn replace_subscription(&mut self, restaurant_ids: &[&str], token: Option<&str>) {
        let marker_id = self.marker_id.to_string();
        let restaurant_ids = [restaurant_ids, &[&marker_id]].concat();
        let message =
            json!({ "type": "subscribe", "restaurantIds": restaurant_ids, "token": token });
        self.socket.send_json(&message).await;
        self.handshake_messages = self.receive_until(json!({ "type": "subscribed" })).await;
    }

    /// Returns the messages for every event published since the previous call.
    pub async fn take_messages(&mut self) -> Vec<Value> {
        let restaurant_id = self.marker_id;
        self.state
            .events
            .publish_event(Event::RestaurantChanged { restaurant_id });
        self.receive_until(json!({ "type": "restaurantChanged", "restaurantId": restaurant_id }))
            .await
    }

    async fn receive_until(&mut self, last_message: Value) -> Vec<Value> {
        let mut messages = Vec::new();
        loop {
            let message: Value = self.socket.receive_json().await;
            if message == last_message {
                return messages;
            }
            messages.push(message);
        }
    }
}
