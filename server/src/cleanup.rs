//! The background task that deletes expired data.

use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, QueryOrder};
use tokio::time::sleep;
use uuid::Uuid;

use crate::auth::sessions::SESSION_IDLE_TIMEOUT;
use crate::entities::{photo, session, user, verification_code};
use crate::photos::{delete_unattached_photos, list_photo_ids};
use crate::state::{AppState, SharedState};

const CLEANUP_INTERVAL: Duration = Duration::from_hours(1);
const UNATTACHED_PHOTO_LIFETIME: TimeDelta = TimeDelta::days(7);

/// Cleans up at once, and then every hour.
pub async fn run_cleanup_task(state: SharedState) {
    loop {
        if let Err(error) = delete_expired_data(&state).await {
            tracing::error!("cleanup failed: {error}");
        }
        sleep(CLEANUP_INTERVAL).await;
    }
}

pub async fn delete_expired_data(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    let writer = &state.database.writer;
    let sessions = session::Entity::delete_many()
        .filter(session::Column::LastUsedAt.lte(now - SESSION_IDLE_TIMEOUT))
        .exec(writer)
        .await?;
    let codes = verification_code::Entity::delete_many()
        .filter(verification_code::Column::ExpiresAt.lte(now))
        .exec(writer)
        .await?;
    let photo_cutoff_time = now - UNATTACHED_PHOTO_LIFETIME;
    let is_expired_photo = photo::Column::CreatedAt.lte(photo_cutoff_time);
    let photo_ids = delete_unattached_photos(writer, is_expired_photo).await?;
    state.photo_store.delete_files(&photo_ids).await;
    let orphan_ids = find_orphan_photos(state, photo_cutoff_time).await?;
    state.photo_store.delete_files(&orphan_ids).await;
    tracing::info!(
        session_count = sessions.rows_affected,
        code_count = codes.rows_affected,
        photo_count = photo_ids.len(),
        orphan_directory_count = orphan_ids.len(),
        "deleted expired data"
    );
    Ok(())
}

/// A directory older than the first account belongs to another database, as when the server starts
/// before the database file has been restored, so it is kept.
async fn find_orphan_photos(
    state: &AppState,
    cutoff_time: DateTime<Utc>,
) -> anyhow::Result<Vec<Uuid>> {
    let reader = &state.database.reader;
    let users = user::Entity::find().order_by_asc(user::Column::CreatedAt);
    let Some(first_user) = users.one(reader).await? else {
        return Ok(Vec::new());
    };
    let stored_ids = list_photo_ids(reader).await?;
    let time_range = first_user.created_at.into()..=cutoff_time.into();
    let orphan_ids = state.photo_store.find_orphan_ids(&stored_ids, time_range);
    Ok(orphan_ids.await?)
}
