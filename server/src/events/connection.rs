//! One client's subscription, and the loop that serves it.

use anyhow::{Context, ensure};
use axum::extract::ws::{Message, WebSocket};
use tokio::sync::broadcast::error::RecvError;
use tokio::time::{Instant, timeout_at};
use uuid::Uuid;

use super::Event;
use super::messages::{ClientMessage, ServerMessage};
use crate::auth::CurrentSession;
use crate::auth::sessions::authenticate_token;
use crate::entities::user::Role;
use crate::error::{ApiError, ApiResult};
use crate::state::SharedState;

const SUBSCRIPTION_MAX_COUNT: usize = 20;

pub struct Connection {
    state: SharedState,
    restaurant_ids: Vec<Uuid>,
    session: Option<CurrentSession>,
}

impl Connection {
    pub fn new(state: SharedState) -> Self {
        Self {
            state,
            restaurant_ids: Vec::new(),
            session: None,
        }
    }

    pub async fn serve_socket(mut self, socket: WebSocket) {
        if let Err(error) = self.exchange_messages(socket).await {
            // The error's source is left out: a JSON error can quote the client's token.
            tracing::debug!("event socket closed: {error}");
        }
    }

    async fn exchange_messages(&mut self, mut socket: WebSocket) -> anyhow::Result<()> {
        let mut events = self.state.events.create_receiver();
        let idle_timeout = self.state.config.event_idle_timeout;
        let mut idle_deadline = Instant::now() + idle_timeout;
        loop {
            let replies = tokio::select! {
                frame = timeout_at(idle_deadline, socket.recv()) => {
                    idle_deadline = Instant::now() + idle_timeout;
                    match frame?.transpose().context("cannot read a frame")? {
                        Some(Message::Text(text)) => self.handle_message(&text).await?,
                        Some(_) => continue,
                        None => return Ok(()),
                    }
                }
                event = events.recv() => match event {
                    Err(RecvError::Lagged(_)) => vec![ServerMessage::Resync],
                    event => Vec::from_iter(self.handle_event(event?).await?),
                },
            };
            for reply in replies {
                let frame = Message::text(serde_json::to_string(&reply)?);
                timeout_at(idle_deadline, socket.send(frame)).await??;
            }
        }
    }

    async fn handle_message(&mut self, text: &str) -> anyhow::Result<Vec<ServerMessage>> {
        match serde_json::from_str(text).context("invalid client message")? {
            ClientMessage::Ping => Ok(vec![ServerMessage::Pong]),
            ClientMessage::Subscribe {
                restaurant_ids,
                token,
            } => {
                ensure!(
                    restaurant_ids.len() <= SUBSCRIPTION_MAX_COUNT,
                    "restaurantIds has more than {SUBSCRIPTION_MAX_COUNT} entries"
                );
                self.restaurant_ids = restaurant_ids;
                self.session = None;
                if let Some(token) = token
                    && !self.load_session(token).await?
                {
                    return Ok(vec![ServerMessage::Unauthorized, ServerMessage::Subscribed]);
                }
                Ok(vec![ServerMessage::Subscribed])
            }
        }
    }

    /// Returns what this client may learn of `event`.
    async fn handle_event(&mut self, event: Event) -> ApiResult<Option<ServerMessage>> {
        if let Event::RestaurantChanged { restaurant_id } = event {
            let is_subscribed = self.restaurant_ids.contains(&restaurant_id);
            return Ok(is_subscribed.then_some(ServerMessage::RestaurantChanged { restaurant_id }));
        }
        let Some(CurrentSession { token, user }) = &self.session else {
            return Ok(None);
        };
        let private_message = match event {
            Event::ManagedRestaurantChanged {
                restaurant_id,
                owner_id,
            } if owner_id == user.id => {
                Some(ServerMessage::ManagedRestaurantChanged { restaurant_id })
            }
            Event::CuratorQueueChanged if user.role == Role::Curator => {
                Some(ServerMessage::CuratorQueueChanged)
            }
            Event::SessionRevoked { user_id } if user_id == user.id => None,
            _ => return Ok(None),
        };
        // Checked for every private event, since a session can also expire,
        // and a lagging receiver can miss `SessionRevoked`.
        if self.load_session(token.clone()).await? {
            Ok(private_message)
        } else {
            Ok(Some(ServerMessage::Unauthorized))
        }
    }

    /// Replaces the connection's session with that of `token`, and returns whether there is one.
    async fn load_session(&mut self, token: String) -> ApiResult<bool> {
        self.session = match authenticate_token(&self.state, &token).await {
            Ok(user) => Some(CurrentSession { token, user }),
            Err(ApiError::Unauthorized) => None,
            Err(error) => return Err(error),
        };
        Ok(self.session.is_some())
    }
}
