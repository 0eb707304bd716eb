mod client;
mod deployment;
mod smtp_sink;

pub use client::{Client, build_review};
pub use deployment::{CURATOR_EMAIL, Deployment, MANAGER_EMAIL, assert_failure};

use std::time::Duration;

/// Turns a hang into a failure. No passing test waits this long.
const WAIT_TIMEOUT: Duration = Duration::from_secs(120);
