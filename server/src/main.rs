use std::ffi::c_long;
use std::process::ExitCode;

use clap::Parser;
use mimalloc::MiMalloc;
use mimalloc::sys::{mi_option_generic_collect, mi_option_purge_delay};
use piyola_server::commands::Command;
use tokio::runtime;

/// Also replaces `malloc` for SQLite, whose rows are freed on another thread than their own.
#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

/// Delays the return of freed pages to the system. A shorter delay adds page faults.
const PURGE_DELAY_MS: c_long = 50;
/// The number of slow-path allocations after which a thread collects its freed pages.
const COLLECT_INTERVAL_ALLOCATION_COUNT: c_long = 1_000;

/// The worker pools occupy at most 3 of these threads, and the rest read and write photo files.
/// Tokio's default starts one per concurrent download, each with a heap of its own.
const BLOCKING_THREAD_MAX_COUNT: usize = 8;

fn main() -> ExitCode {
    mimalloc::option_set(mi_option_purge_delay, PURGE_DELAY_MS);
    mimalloc::option_set(mi_option_generic_collect, COLLECT_INTERVAL_ALLOCATION_COUNT);
    match run_command() {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

fn run_command() -> anyhow::Result<()> {
    runtime::Builder::new_multi_thread()
        .enable_all()
        .max_blocking_threads(BLOCKING_THREAD_MAX_COUNT)
        .build()?
        .block_on(Command::parse().run())
}
