//! The WebSocket's wire format.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ClientMessage {
    /// Replaces the subscription.
    #[serde(rename_all = "camelCase")]
    Subscribe {
        /// At most 20.
        #[serde(default)]
        restaurant_ids: Vec<Uuid>,
        /// A session token, for manager and curator events.
        token: Option<String>,
    },
    Ping,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ServerMessage {
    Subscribed,
    Pong,
    /// Events were missed: refetch everything.
    Resync,
    /// The token is invalid or revoked. Public events continue.
    Unauthorized,
    /// The public data of a subscribed restaurant changed, or it left the guide.
    #[serde(rename_all = "camelCase")]
    RestaurantChanged {
        restaurant_id: Uuid,
    },
    /// For its manager: the restaurant's status or reviews changed.
    #[serde(rename_all = "camelCase")]
    ManagedRestaurantChanged {
        restaurant_id: Uuid,
    },
    CuratorQueueChanged,
}
