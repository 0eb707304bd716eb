//! Rate limits, held in memory only.

use std::hash::Hash;
use std::num::NonZeroU32;
use std::sync::Arc;
use std::time::Duration;

use chrono::DateTime;
use governor::clock::Clock as _;
use governor::middleware::NoOpMiddleware;
use governor::state::{InMemoryState, NotKeyed};
use governor::{Quota, RateLimiter};
use moka::future::Cache;
use moka::policy::EvictionPolicy;

use crate::client_address::ClientAddress;
use crate::clock::Clock;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};

/// 10 per 15 minutes.
const FAILED_LOGIN_QUOTA: Quota =
    Quota::per_hour(NonZeroU32::new(40).unwrap()).allow_burst(NonZeroU32::new(10).unwrap());
const MAILED_CODE_QUOTA: Quota = Quota::per_hour(NonZeroU32::new(5).unwrap());
const MAX_KEY_COUNT: u64 = 50_000;

pub struct RateLimits {
    pub anonymous_writes: KeyedLimiter<ClientAddress>,
    /// Per e-mail and address, so that a stranger cannot lock the account's owner out.
    pub failed_logins: KeyedLimiter<(String, ClientAddress)>,
    /// Per e-mail.
    pub mailed_codes: KeyedLimiter<String>,
}

impl RateLimits {
    pub fn new(config: &Config, clock: &Arc<dyn Clock>) -> Self {
        let write_quota = Quota::per_minute(config.rate_limit_per_minute);
        Self {
            anonymous_writes: KeyedLimiter::new(write_quota, clock),
            failed_logins: KeyedLimiter::new(FAILED_LOGIN_QUOTA, clock),
            mailed_codes: KeyedLimiter::new(MAILED_CODE_QUOTA, clock),
        }
    }
}

type Limiter = RateLimiter<NotKeyed, InMemoryState, LimiterClock, NoOpMiddleware<Duration>>;

/// One token bucket per key. They live in a cache because governor's own keyed store has no bound.
pub struct KeyedLimiter<Key> {
    quota: Quota,
    clock: LimiterClock,
    limiters: Cache<Key, Arc<Limiter>>,
}

impl<Key: Hash + Eq + Send + Sync + 'static> KeyedLimiter<Key> {
    fn new(quota: Quota, clock: &Arc<dyn Clock>) -> Self {
        Self {
            quota,
            clock: LimiterClock(Arc::clone(clock)),
            limiters: Cache::builder()
                .max_capacity(MAX_KEY_COUNT)
                .eviction_policy(EvictionPolicy::lru())
                .time_to_idle(quota.burst_size_replenished_in())
                .build(),
        }
    }

    /// Counts one use of `key`, or fails with `RateLimited`.
    pub async fn consume_quota(&self, key: Key) -> ApiResult<()> {
        let new_limiter =
            async { Arc::new(Limiter::direct_with_clock(self.quota, self.clock.clone())) };
        let limiter = self.limiters.get_with(key, new_limiter).await;
        limiter.check().map_err(|not_until| {
            let wait_time = not_until.wait_time_from(self.clock.now());
            ApiError::RateLimited {
                retry_after_seconds: wait_time.as_secs_f64().ceil().max(1.0) as u64,
            }
        })
    }

    pub async fn reset_quota(&self, key: &Key) {
        self.limiters.invalidate(key).await;
    }
}

/// Presents the server's clock to governor.
#[derive(Clone)]
struct LimiterClock(Arc<dyn Clock>);

impl governor::clock::Clock for LimiterClock {
    type Instant = Duration;

    fn now(&self) -> Duration {
        let since_epoch = self.0.now() - DateTime::UNIX_EPOCH;
        since_epoch.to_std().unwrap_or_default()
    }
}
