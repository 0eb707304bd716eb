//! The broadcast channel, and the caps on its subscribers.

use std::sync::Arc;
use std::time::Duration;

use tokio::sync::broadcast;
use uuid::Uuid;

use crate::capacity::{Capacity, CapacityLimits, Reservation};
use crate::client_address::ClientAddress;
use crate::config::Config;
use crate::error::ApiResult;

const CHANNEL_CAPACITY: usize = 1_024;
/// High, because a dining room or a mobile operator's customers share one address.
const MAX_CONNECTIONS_PER_ADDRESS: usize = 500;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Event {
    RestaurantChanged {
        restaurant_id: Uuid,
    },
    ManagedRestaurantChanged {
        restaurant_id: Uuid,
        owner_id: Uuid,
    },
    CuratorQueueChanged,
    /// At least one of the user's sessions ended.
    SessionRevoked {
        user_id: Uuid,
    },
}

#[derive(Clone)]
pub struct EventHub {
    sender: broadcast::Sender<Event>,
    connections: Arc<Capacity>,
}

impl EventHub {
    pub fn new(config: &Config) -> Self {
        Self {
            sender: broadcast::Sender::new(CHANNEL_CAPACITY),
            connections: Arc::new(Capacity::new(CapacityLimits {
                total: config.max_event_connections.get() as usize,
                per_address: MAX_CONNECTIONS_PER_ADDRESS,
                wait_timeout: Duration::ZERO,
            })),
        }
    }

    /// Call it after the commit, so that a client's refetch sees the change.
    pub fn publish_event(&self, event: Event) {
        // Sending fails only when no client is connected.
        self.sender.send(event).ok();
    }

    pub(super) fn create_receiver(&self) -> broadcast::Receiver<Event> {
        self.sender.subscribe()
    }

    pub(super) async fn reserve_connection(
        &self,
        address: ClientAddress,
    ) -> ApiResult<Reservation> {
        self.connections.reserve_amount(address, 1).await
    }
}
