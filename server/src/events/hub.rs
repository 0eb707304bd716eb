//! The broadcast channel, and the caps on its subscribers.

use std::sync::Arc;

use moka::future::Cache;
use moka::policy::EvictionPolicy;
use tokio::sync::{OwnedSemaphorePermit, Semaphore, broadcast};
use uuid::Uuid;

use crate::client_address::ClientAddress;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};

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
    connection_permits: Arc<Semaphore>,
    permits_by_address: Cache<ClientAddress, Arc<Semaphore>>,
}

impl EventHub {
    pub fn new(config: &Config) -> Self {
        let max_connections = config.max_event_connections.get();
        Self {
            sender: broadcast::Sender::new(CHANNEL_CAPACITY),
            connection_permits: Arc::new(Semaphore::new(max_connections as usize)),
            permits_by_address: Cache::builder()
                .max_capacity(max_connections.into())
                .eviction_policy(EvictionPolicy::lru())
                .build(),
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

    /// Returns the permits that a connection holds while it is open.
    pub(super) async fn reserve_connection(
        &self,
        client_address: ClientAddress,
    ) -> ApiResult<(OwnedSemaphorePermit, OwnedSemaphorePermit)> {
        let new_permits = async { Arc::new(Semaphore::new(MAX_CONNECTIONS_PER_ADDRESS)) };
        let address_permits = self
            .permits_by_address
            .get_with(client_address, new_permits)
            .await;
        let address_permit = address_permits.try_acquire_owned().ok();
        let server_permit = Arc::clone(&self.connection_permits)
            .try_acquire_owned()
            .ok();
        address_permit
            .zip(server_permit)
            .ok_or(ApiError::ServerBusy)
    }
}
