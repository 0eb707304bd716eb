use axum::Json;
use axum::body::{Body, HttpBody};
use axum::extract::State;
use axum::http::StatusCode;
use http_body_util::BodyExt;
use sea_orm::{ActiveModelTrait, ConnectionTrait, IntoActiveModel};
use serde::Serialize;
use tokio::io::{AsyncSeekExt, AsyncWriteExt};
use utoipa::ToSchema;
use uuid::Uuid;

use super::attachments::count_unattached_photos;
use super::store::PhotoStore;
use crate::auth::Manager;
use crate::entities::photo;
use crate::error::{ApiError, ApiResult};
use crate::limits::{PHOTO_MAX_BYTES, UNATTACHED_PHOTO_MAX_COUNT};
use crate::state::{AppState, SharedState};
use crate::validation::ensure_count_within;

#[derive(Serialize, ToSchema)]
pub struct Photo {
    id: Uuid,
}

/// Stores a JPEG, PNG or WebP image. It is deleted after 7 days unless a restaurant uses it.
#[utoipa::path(
    post,
    path = "/manager/photos",
    tag = "manager",
    security(("session" = [])),
    request_body(description = "The image file", content(("image/jpeg"), ("image/png"), ("image/webp"))),
    responses((status = CREATED, body = Photo)),
)]
pub async fn create_photo(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    body: Body,
) -> ApiResult<(StatusCode, Json<Photo>)> {
    let upload = spool_body(&state.photo_store, body).await?;
    check_quota(&state.database.reader, manager.id).await?;
    // The task outlives a cancelled request, which would otherwise leave files without a row.
    let task = tokio::spawn(async move { save_photo(&state, manager.id, upload).await });
    let id = task.await.map_err(anyhow::Error::from)??;
    Ok((StatusCode::CREATED, Json(Photo { id })))
}

/// Copies `body` to a temporary file, so that uploads that wait for a worker hold no memory.
async fn spool_body(store: &PhotoStore, mut body: Body) -> ApiResult<std::fs::File> {
    check_byte_count(body.size_hint().lower())?;
    let mut file = tokio::fs::File::from_std(store.create_temporary_file()?);
    let mut byte_count = 0;
    while let Some(frame) = body.frame().await {
        let frame = frame.map_err(|error| ApiError::MalformedRequest(error.to_string()))?;
        if let Some(chunk) = frame.data_ref() {
            byte_count += chunk.len() as u64;
            check_byte_count(byte_count)?;
            file.write_all(chunk).await?;
        }
    }
    file.flush().await?;
    file.rewind().await?;
    Ok(file.into_std().await)
}

fn check_byte_count(byte_count: u64) -> ApiResult<()> {
    if byte_count > PHOTO_MAX_BYTES as u64 {
        return Err(ApiError::PayloadTooLarge {
            max_bytes: PHOTO_MAX_BYTES,
        });
    }
    Ok(())
}

async fn check_quota(database: &impl ConnectionTrait, owner_id: Uuid) -> ApiResult<()> {
    let photo_count = count_unattached_photos(database, owner_id).await? as usize;
    ensure_count_within("photos", photo_count + 1, UNATTACHED_PHOTO_MAX_COUNT)
}

/// Writes the files before the row, so that every row has its files.
async fn save_photo(state: &AppState, owner_id: Uuid, upload: std::fs::File) -> ApiResult<Uuid> {
    let id = Uuid::new_v4();
    let photo = photo::Model {
        id,
        owner_id,
        small_byte_count: state.photo_store.save_files(id, upload).await? as i64,
        created_at: state.clock.now(),
    };
    if let Err(error) = insert_photo(state, photo).await {
        state.photo_store.delete_files(&[id]).await;
        return Err(error);
    }
    Ok(id)
}

async fn insert_photo(state: &AppState, photo: photo::Model) -> ApiResult<()> {
    let transaction = state.database.begin_write().await?;
    // Concurrent uploads may have used the quota up while this one was decoded.
    check_quota(&transaction, photo.owner_id).await?;
    photo.into_active_model().insert(&transaction).await?;
    Ok(transaction.commit().await?)
}
