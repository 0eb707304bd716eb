//! Rate limits, held in memory only.

use std::collections::VecDeque;
use std::hash::Hash;
use std::sync::Arc;
use std::time::Duration;

use chrono::{DateTime, Utc};
use moka::future::Cache;
use moka::policy::EvictionPolicy;
use tokio::sync::Mutex;

use crate::client_address::ClientAddress;
use crate::clock::Clock;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};

const FAILED_LOGIN_QUOTA: Quota = Quota {
    max_count: 10,
    window: Duration::from_mins(15),
};
const MAILED_CODE_QUOTA: Quota = Quota {
    max_count: 5,
    window: Duration::from_hours(1),
};
const MAX_KEY_COUNT: u64 = 50_000;

/// At most `max_count` uses in any period as long as `window`.
struct Quota {
    max_count: usize,
    window: Duration,
}

pub struct RateLimits {
    pub anonymous_writes: KeyedLimiter<ClientAddress>,
    /// Per e-mail and address, so that a stranger cannot lock the account's owner out.
    pub failed_logins: KeyedLimiter<(String, ClientAddress)>,
    /// Per e-mail.
    pub mailed_codes: KeyedLimiter<String>,
}

impl RateLimits {
    pub fn new(config: &Config, clock: &Arc<dyn Clock>) -> Self {
        let write_quota = Quota {
            max_count: config.rate_limit_per_minute.get() as usize,
            window: Duration::from_mins(1),
        };
        Self {
            anonymous_writes: KeyedLimiter::new(write_quota, clock),
            failed_logins: KeyedLimiter::new(FAILED_LOGIN_QUOTA, clock),
            mailed_codes: KeyedLimiter::new(MAILED_CODE_QUOTA, clock),
        }
    }
}

/// When each counted use leaves the window, earliest first.
type ExpiryTimes = VecDeque<DateTime<Utc>>;

/// One sliding window per key. A token bucket would admit up to twice the quota in one window.
pub struct KeyedLimiter<Key> {
    quota: Quota,
    clock: Arc<dyn Clock>,
    expiry_times_by_key: Cache<Key, Arc<Mutex<ExpiryTimes>>>,
}

impl<Key: Hash + Eq + Send + Sync + 'static> KeyedLimiter<Key> {
    fn new(quota: Quota, clock: &Arc<dyn Clock>) -> Self {
        Self {
            clock: Arc::clone(clock),
            expiry_times_by_key: Cache::builder()
                .max_capacity(MAX_KEY_COUNT)
                .eviction_policy(EvictionPolicy::lru())
                .time_to_idle(quota.window)
                .build(),
            quota,
        }
    }

    /// Counts one use of `key`, or fails with `RateLimited`.
    pub async fn consume_quota(&self, key: Key) -> ApiResult<()> {
        let entry = self.expiry_times_by_key.entry(key).or_default().await;
        let mut expiry_times = entry.value().lock().await;
        let now = self.clock.now();
        while expiry_times.front().is_some_and(|&time| time <= now) {
            expiry_times.pop_front();
        }
        if expiry_times.len() >= self.quota.max_count {
            return Err(ApiError::RateLimited {
                retry_after_seconds: (expiry_times[0] - now).as_seconds_f64().ceil() as u64,
            });
        }
        expiry_times.push_back(now + self.quota.window);
        Ok(())
    }

    pub async fn reset_quota(&self, key: &Key) {
        self.expiry_times_by_key.invalidate(key).await;
    }
}
