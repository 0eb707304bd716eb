use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use piyola_server::clock::Clock;

/// A clock that moves only when a test advances it.
pub struct TestClock(Mutex<DateTime<Utc>>);

impl TestClock {
    /// Starts on Monday 4 January 2027 at 12:00 in Tashkent.
    pub fn new() -> Self {
        Self(Mutex::new("2027-01-04T07:00:00Z".parse().unwrap()))
    }

    pub fn advance_by(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}
