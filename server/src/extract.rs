//! Extractors that validate their input and reject with an `ApiError`.

use axum::Json;
use axum::body::Bytes;
use axum::extract::rejection::JsonRejection;
use axum::extract::{DefaultBodyLimit, FromRequest, FromRequestParts, Path, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use garde::Validate;
use serde::Deserializer;
use serde::de::DeserializeOwned;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::validation::{Violation, validate_input};

pub const JSON_MAX_BYTES: usize = 256 * 1024;

/// A JSON body that passed its garde rules.
pub struct ValidJson<T>(pub T);

impl<T: DeserializeOwned + Validate<Context = ()>, S: Send + Sync> FromRequest<S> for ValidJson<T> {
    type Rejection = ApiError;

    async fn from_request(mut request: Request, state: &S) -> ApiResult<Self> {
        DefaultBodyLimit::max(JSON_MAX_BYTES).apply(&mut request);
        let Json(value) = Json::<serde_json::Value>::from_request(request, state)
            .await
            .map_err(|rejection| match rejection {
                JsonRejection::MissingJsonContentType(_) => ApiError::UnsupportedMediaType,
                _ => convert_body_rejection(
                    rejection.status(),
                    rejection.body_text(),
                    JSON_MAX_BYTES,
                ),
            })?;
        deserialize_and_validate(value).map(Self)
    }
}

/// A query string that passed its garde rules.
pub struct ValidQuery<T>(pub T);

impl<T: DeserializeOwned + Validate<Context = ()>, S: Sync> FromRequestParts<S> for ValidQuery<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        let pairs = url::form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        deserialize_and_validate(serde_urlencoded::Deserializer::new(pairs)).map(Self)
    }
}

/// A file sent as the request body.
pub struct RawBody<const MAX_BYTES: usize>(pub Bytes);

impl<const MAX_BYTES: usize, S: Send + Sync> FromRequest<S> for RawBody<MAX_BYTES> {
    type Rejection = ApiError;

    async fn from_request(mut request: Request, state: &S) -> ApiResult<Self> {
        DefaultBodyLimit::max(MAX_BYTES).apply(&mut request);
        Bytes::from_request(request, state)
            .await
            .map(Self)
            .map_err(|rejection| {
                convert_body_rejection(rejection.status(), rejection.body_text(), MAX_BYTES)
            })
    }
}

/// The `{id}` of the route. Text that is not a UUID names no resource, so it is a 404.
pub struct PathId(pub Uuid);

impl<S: Send + Sync> FromRequestParts<S> for PathId {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let path = Path::from_request_parts(parts, state).await;
        path.map(|Path(id)| Self(id))
            .map_err(|_| ApiError::NotFound)
    }
}

fn convert_body_rejection(status: StatusCode, message: String, max_bytes: usize) -> ApiError {
    match status {
        StatusCode::PAYLOAD_TOO_LARGE => ApiError::PayloadTooLarge { max_bytes },
        _ => ApiError::MalformedRequest(message),
    }
}

fn deserialize_and_validate<'de, T>(deserializer: impl Deserializer<'de>) -> ApiResult<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
{
    let input = serde_path_to_error::deserialize(deserializer).map_err(|error| {
        let path = error.path().to_string();
        let message = error.inner().to_string();
        // serde reports a missing field at its parent's path, and names it only in the message.
        let missing_field = message
            .strip_prefix("missing field `")
            .map(|name| name.trim_end_matches('`'));
        match (path.as_str(), missing_field) {
            (".", Some(name)) => ApiError::for_field(name, Violation::Required),
            (_, Some(name)) => ApiError::for_field(format!("{path}.{name}"), Violation::Required),
            (".", None) => ApiError::MalformedRequest(message),
            (_, None) => ApiError::for_field(path, Violation::Invalid),
        }
    })?;
    validate_input(&input)?;
    Ok(input)
}
