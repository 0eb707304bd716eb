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

/// Makes glibc return freed memory to the system. By default, each thread's arena keeps what its
/// largest photo, export or menu needed.
#[cfg(all(target_os = "linux", target_env = "gnu"))]
fn configure_allocator() {
    use std::thread;
    use std::time::Duration;

    const MMAP_THRESHOLD_BYTES: i32 = 1024 * 1024;
    const TRIM_INTERVAL: Duration = Duration::from_secs(5);

    // SAFETY: `mallopt` takes no pointers, and no other thread has started yet.
    unsafe {
        libc::mallopt(libc::M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES);
        libc::mallopt(libc::M_TRIM_THRESHOLD, 2 * MMAP_THRESHOLD_BYTES);
    }
    // Only `malloc_trim` releases the free pages that lie between live allocations.
    thread::spawn(|| {
        loop {
            thread::sleep(TRIM_INTERVAL);
            // SAFETY: `malloc_trim` takes no pointers and is thread-safe.
            unsafe { libc::malloc_trim(0) };
        }
    });
}
