use std::time::Instant;

use axum::extract::{MatchedPath, Request};
use axum::middleware::Next;
use axum::response::Response;

/// Logs the route's pattern, never the URL, which can hold search text and table tokens.
/// Successful reads are most of the traffic, so they are logged at the debug level.
pub async fn log_request(request: Request, next: Next) -> Response {
    let method = request.method().clone();
    let matched_path = request.extensions().get::<MatchedPath>().cloned();
    let started_at = Instant::now();

    let response = next.run(request).await;

    let route = matched_path.as_ref().map_or("unknown", MatchedPath::as_str);
    let status = response.status().as_u16();
    let duration_ms = started_at.elapsed().as_millis();
    if method.is_safe() && status < 400 {
        tracing::debug!(%method, route, status, duration_ms);
    } else {
        tracing::info!(%method, route, status, duration_ms);
    }
    response
}
