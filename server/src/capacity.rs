//! A limited resource, of which one client address may hold only a share.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use moka::future::Cache;
use moka::policy::EvictionPolicy;
use tokio::sync::{AcquireError, OwnedSemaphorePermit, Semaphore};
use tokio::time::timeout;

use crate::client_address::ClientAddress;
use crate::error::{ApiError, ApiResult};

const MAX_ADDRESS_COUNT: u64 = 10_000;

pub struct CapacityLimits {
    pub total: usize,
    pub per_address: usize,
    /// How long a reservation waits for others to end.
    pub wait_timeout: Duration,
}

pub struct Capacity {
    limits: CapacityLimits,
    total_permits: Arc<Semaphore>,
    permits_by_address: Cache<ClientAddress, Arc<Semaphore>>,
}

/// Returns its amount when dropped.
pub struct Reservation {
    _address_permit: OwnedSemaphorePermit,
    _total_permit: OwnedSemaphorePermit,
}

impl Capacity {
    pub fn new(limits: CapacityLimits) -> Self {
        Self {
            total_permits: Arc::new(Semaphore::new(limits.total)),
            permits_by_address: Cache::builder()
                .max_capacity(MAX_ADDRESS_COUNT)
                .eviction_policy(EvictionPolicy::lru())
                .build(),
            limits,
        }
    }

    /// Fails with `ServerBusy` when `amount` is not free within the wait timeout.
    pub async fn reserve_amount(
        &self,
        address: ClientAddress,
        amount: u32,
    ) -> ApiResult<Reservation> {
        let new_permits = async { Arc::new(Semaphore::new(self.limits.per_address)) };
        let address_permits = self.permits_by_address.get_with(address, new_permits).await;
        let total_permits = Arc::clone(&self.total_permits);
        let reservation = async {
            Ok::<_, AcquireError>(Reservation {
                _address_permit: address_permits.acquire_many_owned(amount).await?,
                _total_permit: total_permits.acquire_many_owned(amount).await?,
            })
        };
        let result = timeout(self.limits.wait_timeout, reservation)
            .await
            .map_err(|_| ApiError::ServerBusy)?;
        Ok(result.context("the semaphore is closed")?)
    }
}

#[cfg(test)]
mod tests {
    use std::net::IpAddr;

    use super::*;

    fn build_capacity() -> Capacity {
        Capacity::new(CapacityLimits {
            total: 3,
            per_address: 2,
            wait_timeout: Duration::ZERO,
        })
    }

    fn build_address(host: u8) -> ClientAddress {
        IpAddr::from([192, 0, 2, host]).into()
    }

    #[tokio::test]
    async fn address_that_used_its_share_leaves_the_rest_to_others() {
        let capacity = build_capacity();

        let _share = capacity.reserve_amount(build_address(1), 2).await.unwrap();

        assert!(capacity.reserve_amount(build_address(1), 1).await.is_err());
        assert!(capacity.reserve_amount(build_address(2), 1).await.is_ok());
    }

    #[tokio::test]
    async fn amount_beyond_the_total_is_refused_until_a_reservation_ends() {
        let capacity = build_capacity();
        let share = capacity.reserve_amount(build_address(1), 2).await.unwrap();
        assert!(capacity.reserve_amount(build_address(2), 2).await.is_err());

        drop(share);

        assert!(capacity.reserve_amount(build_address(2), 2).await.is_ok());
    }
}
