use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::{ActiveModelTrait, ConnectionTrait, IntoActiveModel};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::attachments::count_unattached_photos;
use super::processing::PhotoFiles;
use crate::auth::Manager;
use crate::auth::users::ensure_user_exists;
use crate::entities::photo;
use crate::error::ApiResult;
use crate::extract::RawBody;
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
    RawBody(upload): RawBody<PHOTO_MAX_BYTES>,
) -> ApiResult<(StatusCode, Json<Photo>)> {
    check_quota(&state.database.reader, manager.id).await?;
    let files = state.photo_store.encode_upload(upload).await?;
    // The task outlives a cancelled request, which would otherwise leave files without a row.
    let task = tokio::spawn(async move { save_photo(&state, manager.id, files).await });
    let id = task.await.map_err(anyhow::Error::from)??;
    Ok((StatusCode::CREATED, Json(Photo { id })))
}

async fn check_quota(database: &impl ConnectionTrait, owner_id: Uuid) -> ApiResult<()> {
    let photo_count = count_unattached_photos(database, owner_id).await? as usize;
    ensure_count_within("photos", photo_count + 1, UNATTACHED_PHOTO_MAX_COUNT)
}

/// Writes the files before the row, so that every row has its files.
async fn save_photo(state: &AppState, owner_id: Uuid, files: PhotoFiles) -> ApiResult<Uuid> {
    let id = Uuid::new_v4();
    let photo = photo::Model {
        id,
        owner_id,
        small_byte_count: files.small.len() as i64,
        created_at: state.clock.now(),
    };
    let result = async {
        state.photo_store.write_files(id, &files).await?;
        insert_photo(state, photo).await
    };
    if let Err(error) = result.await {
        state.photo_store.delete_files(&[id]).await;
        return Err(error);
    }
    Ok(id)
}

async fn insert_photo(state: &AppState, photo: photo::Model) -> ApiResult<()> {
    let transaction = state.database.begin_write().await?;
    ensure_user_exists(&transaction, photo.owner_id).await?;
    // Concurrent uploads may have used the quota up while this one was decoded.
    check_quota(&transaction, photo.owner_id).await?;
    photo.into_active_model().insert(&transaction).await?;
    Ok(transaction.commit().await?)
}
