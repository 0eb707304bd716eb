use std::io::{IsTerminal, stdout};
use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio::sync::oneshot;
use tokio::time::timeout;
use tracing::level_filters::LevelFilter;
use tracing_subscriber::EnvFilter;
use tracing_subscriber::filter::Targets;
use tracing_subscriber::prelude::*;

use crate::cleanup::run_cleanup_task;
use crate::clock::SystemClock;
use crate::config::Config;
use crate::mail::SmtpMailTransport;
use crate::router::build_router;
use crate::state::{AppState, SharedState};

const REQUEST_DRAIN_TIMEOUT: Duration = Duration::from_secs(20);
const MAIL_DRAIN_TIMEOUT: Duration = Duration::from_secs(3);

/// Serves until SIGINT or SIGTERM, then finishes the requests in flight and the queued mail.
/// WebSockets are not waited for: they close when the process exits.
pub async fn run_server() -> anyhow::Result<()> {
    let config = Config::from_variables(&std::env::vars().collect())?;
    let mail_transport = Arc::new(SmtpMailTransport::new(&config)?);
    init_logging();

    let bind_address = config.bind_address;
    let state = AppState::new(config, Arc::new(SystemClock), mail_transport).await?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let listener = TcpListener::bind(bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
    tracing::info!("listening on {}", listener.local_addr()?);

    tokio::spawn(run_cleanup_task(state.clone()));
    let (shutdown_sender, shutdown_receiver) = oneshot::channel();
    let server = tokio::spawn(serve_requests(listener, state.clone(), shutdown_receiver));
    tokio::select! {
        _ = interrupt.recv() => {}
        _ = terminate.recv() => {}
    }

    tracing::info!("shutting down");
    shutdown_sender.send(()).ok();
    match timeout(REQUEST_DRAIN_TIMEOUT, server).await {
        Ok(result) => result??,
        Err(_) => tracing::warn!("requests were still open after {REQUEST_DRAIN_TIMEOUT:?}"),
    }
    let mail_drain = timeout(MAIL_DRAIN_TIMEOUT, state.mail_queue.wait_until_empty());
    if mail_drain.await.is_err() {
        tracing::warn!("mail dropped: still undelivered after {MAIL_DRAIN_TIMEOUT:?}");
    }
    Ok(())
}

async fn serve_requests(
    listener: TcpListener,
    state: SharedState,
    shutdown_receiver: oneshot::Receiver<()>,
) -> std::io::Result<()> {
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!("cannot set TCP_NODELAY: {error}");
        }
    });
    let service = build_router(state).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(async {
            shutdown_receiver.await.ok();
        })
        .await
}

fn init_logging() {
    let configured_filter = EnvFilter::builder()
        .with_default_directive(LevelFilter::INFO.into())
        .from_env_lossy();
    // Below the info level, libraries log peer addresses, WebSocket frames and SQL values.
    let privacy_filter = Targets::new()
        .with_default(LevelFilter::INFO)
        .with_target(env!("CARGO_CRATE_NAME"), LevelFilter::TRACE);
    tracing_subscriber::registry()
        .with(tracing_subscriber::fmt::layer().with_ansi(stdout().is_terminal()))
        .with(configured_filter)
        .with(privacy_filter)
        .init();
}
