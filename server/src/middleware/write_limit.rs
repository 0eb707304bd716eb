use axum::extract::{Request, State};
use axum::middleware::Next;
use axum::response::Response;

use crate::client_address::ClientAddress;
use crate::error::ApiResult;
use crate::state::SharedState;

const EXEMPT_PATH_PREFIXES: [&str; 2] = ["/manager/", "/curator/"];

/// Applies `RATE_LIMIT_PER_MINUTE` to every write that is not exempt, so a new route is covered.
pub async fn limit_anonymous_writes(
    State(state): State<SharedState>,
    client_address: ClientAddress,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    let path = request.uri().path();
    let is_exempt = request.method().is_safe()
        || EXEMPT_PATH_PREFIXES
            .iter()
            .any(|prefix| path.starts_with(prefix));
    if !is_exempt {
        let limiter = &state.rate_limits.anonymous_writes;
        limiter.consume_quota(client_address).await?;
    }
    Ok(next.run(request).await)
}
