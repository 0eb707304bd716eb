use std::process::ExitCode;

use clap::Parser;
use piyola_server::commands::Command;

fn main() -> ExitCode {
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    configure_allocator();
    run_command()
}

#[tokio::main]
async fn run_command() -> ExitCode {
    match Command::parse().run().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

/// Makes glibc return large buffers to the system. By default it raises both thresholds after the
/// first decoded photo is freed, and then keeps tens of megabytes for each thread.
#[cfg(all(target_os = "linux", target_env = "gnu"))]
fn configure_allocator() {
    const MMAP_THRESHOLD_BYTES: i32 = 1024 * 1024;
    // SAFETY: `mallopt` takes no pointers, and no other thread has started yet.
    unsafe {
        libc::mallopt(libc::M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES);
        libc::mallopt(libc::M_TRIM_THRESHOLD, 2 * MMAP_THRESHOLD_BYTES);
    }
}
