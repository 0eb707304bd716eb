use std::any::Any;

use anyhow::anyhow;
use axum::response::{IntoResponse, Response};

use crate::error::ApiError;

/// For `CatchPanicLayer`. The panic hook has already written the message to standard error.
pub fn convert_panic(_payload: Box<dyn Any + Send>) -> Response {
    ApiError::Internal(anyhow!("the handler panicked")).into_response()
}
