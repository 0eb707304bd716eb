use std::io::ErrorKind;

use axum::extract::rejection::PathRejection;
use axum::extract::{Path, Request, State};
use axum::http::header;
use axum::response::{IntoResponse, Response};
use tower_http::services::ServeFile;
use uuid::Uuid;

use super::processing::PhotoSize;
use crate::error::{ApiError, ApiResult};
use crate::state::SharedState;

const IMMUTABLE_CACHE_CONTROL: &str = "public, max-age=31536000, immutable";

/// Returns a photo with at most 320, 800 or 1600 pixels on its long side.
#[utoipa::path(
    get,
    path = "/photos/{id}/{fileName}",
    tag = "public",
    params(("id" = Uuid, Path), ("fileName" = inline(PhotoSize), Path)),
    responses((status = OK, content_type = "image/jpeg")),
)]
pub async fn get_photo_file(
    State(state): State<SharedState>,
    path: Result<Path<(Uuid, PhotoSize)>, PathRejection>,
) -> ApiResult<Response> {
    let Path((id, size)) = path.map_err(|_| ApiError::NotFound)?;
    let mut service = ServeFile::new(state.photo_store.get_file_path(id, size));
    // The files are small and immutable, so the client's range and conditional headers are ignored.
    let response = match service.try_call(Request::new(())).await {
        Err(error) if error.kind() == ErrorKind::NotFound => return Err(ApiError::NotFound),
        result => result?,
    };
    let headers = [
        (header::CACHE_CONTROL, IMMUTABLE_CACHE_CONTROL),
        (header::ACCEPT_RANGES, "none"),
    ];
    Ok((headers, response).into_response())
}
