use std::sync::Arc;
use std::time::Duration;

use axum::body::{Body, HttpBody};
use axum::extract::{Request, State};
use axum::middleware::Next;
use axum::response::Response;
use tokio::sync::Semaphore;
use tokio::time::timeout;
use tower_http::timeout::TimeoutBody;

use crate::error::{ApiError, ApiResult};
use crate::extract::JSON_MAX_BYTES;

const UPLOAD_MAX_BYTES: usize = 12 * 1024 * 1024;
const BUDGET_BYTES: usize = 8 * UPLOAD_MAX_BYTES;
const BUDGET_WAIT_TIMEOUT: Duration = Duration::from_secs(5);
const BODY_IDLE_TIMEOUT: Duration = Duration::from_secs(30);

/// The memory that all uploads in progress may occupy, at one permit per byte.
#[derive(Clone)]
pub struct UploadBudget(Arc<Semaphore>);

impl Default for UploadBudget {
    fn default() -> Self {
        Self(Arc::new(Semaphore::new(BUDGET_BYTES)))
    }
}

/// Reserves an upload's declared size before its body is read. Only manager routes take uploads.
pub async fn limit_upload_memory(
    State(UploadBudget(budget)): State<UploadBudget>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    let declared_bytes = request.body().size_hint().upper().unwrap_or(u64::MAX);
    if declared_bytes <= JSON_MAX_BYTES as u64 || !request.uri().path().starts_with("/manager/") {
        return Ok(next.run(request).await);
    }
    let reserved_bytes = declared_bytes.min(UPLOAD_MAX_BYTES as u64) as u32;
    let _permits = timeout(BUDGET_WAIT_TIMEOUT, budget.acquire_many(reserved_bytes))
        .await
        .map_err(|_| ApiError::ServerBusy)?;
    let request = request.map(|body| Body::new(TimeoutBody::new(BODY_IDLE_TIMEOUT, body)));
    Ok(next.run(request).await)
}
