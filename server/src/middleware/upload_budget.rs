use std::time::Duration;

use axum::body::{Body, HttpBody};
use axum::extract::{Request, State};
use axum::middleware::Next;
use axum::response::Response;
use tower_http::timeout::TimeoutBody;

use crate::capacity::CapacityLimits;
use crate::client_address::ClientAddress;
use crate::error::ApiResult;
use crate::extract::JSON_MAX_BYTES;
use crate::limits::PHOTO_MAX_BYTES;
use crate::state::SharedState;

/// The bytes that uploads in progress may occupy. A photo is the largest upload.
pub const UPLOAD_BUDGET: CapacityLimits = CapacityLimits {
    total: 8 * PHOTO_MAX_BYTES,
    per_address: 3 * PHOTO_MAX_BYTES,
    wait_timeout: Duration::from_secs(10),
};
const BODY_IDLE_TIMEOUT: Duration = Duration::from_secs(30);

/// Reserves an upload's declared size before its body is read. Only manager routes take uploads.
pub async fn limit_upload_memory(
    State(state): State<SharedState>,
    client_address: ClientAddress,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    let declared_bytes = request.body().size_hint().upper().unwrap_or(u64::MAX);
    if declared_bytes <= JSON_MAX_BYTES as u64 || !request.uri().path().starts_with("/manager/") {
        return Ok(next.run(request).await);
    }
    let byte_count = declared_bytes.min(PHOTO_MAX_BYTES as u64) as u32;
    let budget = &state.upload_budget;
    let _reservation = budget.reserve_amount(client_address, byte_count).await?;
    let request = request.map(|body| Body::new(TimeoutBody::new(BODY_IDLE_TIMEOUT, body)));
    Ok(next.run(request).await)
}
