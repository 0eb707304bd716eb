use std::process::ExitCode;

use clap::Parser;
use mimalloc::MiMalloc;
use piyola_server::commands::Command;
use tokio::runtime;

/// Also replaces `malloc` for SQLite, whose rows are freed on another thread than their own.
#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

/// The worker pools occupy at most 3 of these threads, and the rest read and write photo files.
/// Tokio's default starts one per concurrent download, each with a heap of its own.
const BLOCKING_THREAD_MAX_COUNT: usize = 8;

fn main() -> ExitCode {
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
