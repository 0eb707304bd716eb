//! Tests that run the real executable, on loopback.

mod backup;
mod commands;
mod concurrent_writes;
mod harness;
mod logs;
mod shutdown;
mod smtp_outage;
mod stored_format;
