use axum::extract::rejection::PathRejection;
use axum::extract::{Path, Request, State};
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use tower::ServiceExt;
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
    responses(
        (status = OK, content_type = "image/jpeg"),
        (status = PARTIAL_CONTENT, content_type = "image/jpeg"),
        (status = NOT_MODIFIED),
    ),
)]
pub async fn get_photo_file(
    State(state): State<SharedState>,
    path: Result<Path<(Uuid, PhotoSize)>, PathRejection>,
    request: Request,
) -> ApiResult<Response> {
    let Path((id, size)) = path.map_err(|_| ApiError::NotFound)?;
    let service = ServeFile::new(state.photo_store.get_file_path(id, size));
    let Ok(response) = service.oneshot(request).await;
    match response.status() {
        StatusCode::NOT_FOUND => Err(ApiError::NotFound),
        StatusCode::OK | StatusCode::PARTIAL_CONTENT | StatusCode::NOT_MODIFIED => {
            Ok(([(header::CACHE_CONTROL, IMMUTABLE_CACHE_CONTROL)], response).into_response())
        }
        _ => Ok(response.into_response()),
    }
}
