//! The error type of every handler, sent as an RFC 9457 problem document.

use std::time::Duration;

use axum::Json;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use axum_extra::TypedHeader;
use axum_extra::headers::RetryAfter;
use sea_orm::{ConnAcquireErr, DbErr};
use serde::Serialize;
use utoipa::ToSchema;

use crate::validation::{FieldError, Violation};

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";
const BUSY_RETRY_AFTER_SECONDS: u64 = 5;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    MalformedRequest(String),
    #[error("a valid Bearer session token is required")]
    Unauthorized,
    #[error("email or password is incorrect")]
    InvalidCredentials,
    #[error("the account's role may not call this route")]
    Forbidden,
    #[error("resource not found")]
    NotFound,
    #[error("the route does not accept this method")]
    MethodNotAllowed,
    #[error("deviceUid already reviewed restaurantId in the last 24 hours")]
    DuplicateReview,
    #[error("revision is not the restaurant's current revision")]
    StaleRevision,
    #[error("the resource's status does not allow this action")]
    InvalidStatus,
    #[error("cursor belongs to another history of the catalog; sync again without it")]
    CursorExpired,
    #[error("the request body is not a valid JPEG, PNG or WebP image")]
    UnsupportedImage,
    #[error("HEIF (HEIC) images are not supported; send JPEG, PNG or WebP")]
    HeifNotSupported,
    #[error("the image exceeds {max_megapixels} megapixels at 4 bytes per pixel")]
    ImageTooLarge { max_megapixels: usize },
    #[error("the request body exceeds {max_bytes} bytes")]
    PayloadTooLarge { max_bytes: usize },
    #[error("the unpacked file exceeds {max_bytes} bytes")]
    UnpackedFileTooLarge { max_bytes: usize },
    #[error("cannot read the file as XLSX or CSV: {0}")]
    UnreadableFile(String),
    #[error("no row of the file titles both a name column and a price column")]
    HeaderNotFound,
    #[error("Content-Type must be application/json")]
    UnsupportedMediaType,
    #[error("{}", .0.iter().map(FieldError::to_string).collect::<Vec<_>>().join("; "))]
    Validation(Vec<FieldError>),
    #[error("rate limit exceeded; retry after {retry_after_seconds} s")]
    RateLimited { retry_after_seconds: u64 },
    #[error("the server is at capacity; retry later")]
    ServerBusy,
    /// The source is logged and never sent.
    #[error("internal error")]
    Internal(#[from] anyhow::Error),
}

impl ApiError {
    /// A 422 for one field.
    pub fn for_field(field: impl Into<String>, violation: Violation) -> Self {
        Self::Validation(vec![FieldError::new(field, violation)])
    }

    fn get_retry_after(&self) -> Option<RetryAfter> {
        let seconds = match self {
            Self::RateLimited {
                retry_after_seconds,
            } => *retry_after_seconds,
            Self::ServerBusy => BUSY_RETRY_AFTER_SECONDS,
            _ => return None,
        };
        Some(RetryAfter::delay(Duration::from_secs(seconds)))
    }

    fn get_status_and_code(&self) -> (StatusCode, &'static str) {
        match self {
            Self::MalformedRequest(_) => (StatusCode::BAD_REQUEST, "malformed_request"),
            Self::Unauthorized => (StatusCode::UNAUTHORIZED, "unauthorized"),
            Self::InvalidCredentials => (StatusCode::UNAUTHORIZED, "invalid_credentials"),
            Self::Forbidden => (StatusCode::FORBIDDEN, "forbidden"),
            Self::NotFound => (StatusCode::NOT_FOUND, "not_found"),
            Self::MethodNotAllowed => (StatusCode::METHOD_NOT_ALLOWED, "method_not_allowed"),
            Self::DuplicateReview => (StatusCode::CONFLICT, "duplicate_review"),
            Self::StaleRevision => (StatusCode::CONFLICT, "stale_revision"),
            Self::InvalidStatus => (StatusCode::CONFLICT, "invalid_status"),
            Self::CursorExpired => (StatusCode::GONE, "cursor_expired"),
            Self::UnsupportedImage => (StatusCode::UNSUPPORTED_MEDIA_TYPE, "unsupported_image"),
            Self::HeifNotSupported => (StatusCode::UNSUPPORTED_MEDIA_TYPE, "heif_not_supported"),
            Self::ImageTooLarge { .. } => (StatusCode::PAYLOAD_TOO_LARGE, "image_too_large"),
            Self::PayloadTooLarge { .. } => (StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large"),
            Self::UnpackedFileTooLarge { .. } => {
                (StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large")
            }
            Self::UnreadableFile(_) => (StatusCode::UNPROCESSABLE_ENTITY, "unreadable_file"),
            Self::HeaderNotFound => (StatusCode::UNPROCESSABLE_ENTITY, "header_not_found"),
            Self::UnsupportedMediaType => {
                (StatusCode::UNSUPPORTED_MEDIA_TYPE, "unsupported_media_type")
            }
            Self::Validation(_) => (StatusCode::UNPROCESSABLE_ENTITY, "validation_failed"),
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, "rate_limited"),
            Self::ServerBusy => (StatusCode::SERVICE_UNAVAILABLE, "server_busy"),
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, "internal_error"),
        }
    }
}

impl From<DbErr> for ApiError {
    fn from(error: DbErr) -> Self {
        match error {
            DbErr::ConnectionAcquire(ConnAcquireErr::Timeout) => Self::ServerBusy,
            _ => Self::Internal(error.into()),
        }
    }
}

impl From<std::io::Error> for ApiError {
    fn from(error: std::io::Error) -> Self {
        Self::Internal(error.into())
    }
}

#[derive(Serialize, ToSchema)]
pub struct Problem {
    #[serde(rename = "type")]
    problem_type: &'static str,
    title: &'static str,
    status: u16,
    detail: String,
    /// A stable identifier that clients translate.
    code: &'static str,
    /// Present when `code` is `validation_failed`.
    #[serde(skip_serializing_if = "Vec::is_empty")]
    errors: Vec<FieldError>,
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        if let Self::Internal(source) = &self {
            tracing::error!("request failed: {source:#}");
        }
        let (status, code) = self.get_status_and_code();
        let retry_after = self.get_retry_after().map(TypedHeader);
        let problem = Problem {
            problem_type: "about:blank",
            title: status.canonical_reason().unwrap_or_default(),
            status: status.as_u16(),
            detail: self.to_string(),
            code,
            errors: match self {
                Self::Validation(errors) => errors,
                _ => Vec::new(),
            },
        };
        (
            status,
            retry_after,
            [(header::CONTENT_TYPE, PROBLEM_CONTENT_TYPE)],
            Json(problem),
        )
            .into_response()
    }
}
