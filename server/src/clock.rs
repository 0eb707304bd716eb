//! The source of the current time, replaced in tests.

use chrono::{DateTime, FixedOffset, Utc};

/// Uzbekistan has one time zone and no daylight saving time.
pub const TASHKENT_OFFSET: FixedOffset = FixedOffset::east_opt(5 * 60 * 60).unwrap();

pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now()
    }
}
