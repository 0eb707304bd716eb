//! Live updates. An event names what changed and carries no content; clients refetch.

mod connection;
mod hub;
mod messages;

use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::{State, WebSocketUpgrade};
use axum::response::Response;
use utoipa::OpenApi;
use utoipa_axum::routes;

use self::connection::Connection;
pub use self::hub::{Event, EventHub};
use self::messages::{ClientMessage, ServerMessage};
use crate::client_address::ClientAddress;
use crate::error::{ApiError, ApiResult};
use crate::router::ApiRouter;
use crate::state::SharedState;

const MESSAGE_MAX_BYTES: usize = 4 * 1024;

#[derive(OpenApi)]
#[openapi(components(schemas(ClientMessage, ServerMessage)))]
struct MessageSchemas;

pub fn build_routes() -> ApiRouter {
    ApiRouter::with_openapi(MessageSchemas::openapi()).routes(routes!(open_event_socket))
}

/// Opens the WebSocket of live updates.
///
/// Text frames hold a `ClientMessage` or a `ServerMessage` as JSON. The server closes the socket
/// after an invalid message, a message over 4 KB, or 90 seconds without a message.
#[utoipa::path(get, path = "/events", tag = "public", responses((status = SWITCHING_PROTOCOLS)))]
async fn open_event_socket(
    State(state): State<SharedState>,
    client_address: ClientAddress,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade.map_err(|rejection| ApiError::MalformedRequest(rejection.body_text()))?;
    let reservation = state.events.reserve_connection(client_address).await?;
    Ok(upgrade
        .read_buffer_size(MESSAGE_MAX_BYTES)
        .max_frame_size(MESSAGE_MAX_BYTES)
        .max_message_size(MESSAGE_MAX_BYTES)
        .on_upgrade(async move |socket| {
            let _reservation = reservation;
            Connection::new(state).serve_socket(socket).await;
        }))
}
