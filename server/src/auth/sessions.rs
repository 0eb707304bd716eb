//! Bearer sessions. The database holds only the hash of a token.

use chrono::{DateTime, TimeDelta, Utc};
use rand::distr::{Alphanumeric, SampleString};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DbErr, EntityTrait, IntoActiveModel,
    QueryFilter,
};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use crate::entities::{session, user};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub const SESSION_IDLE_TIMEOUT: TimeDelta = TimeDelta::days(30);
/// `last_used_at` is written at most this often, so that most requests cause no write.
const LAST_USED_WRITE_INTERVAL: TimeDelta = TimeDelta::hours(1);
const TOKEN_LENGTH: usize = 43;

fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}

/// Stores a new session and returns its token.
pub async fn create_session(
    connection: &impl ConnectionTrait,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> Result<String, DbErr> {
    let token = Alphanumeric.sample_string(&mut rand::rng(), TOKEN_LENGTH);
    let session = session::Model {
        token_hash: hash_token(&token),
        user_id,
        last_used_at: now,
    };
    session.into_active_model().insert(connection).await?;
    Ok(token)
}

pub async fn delete_session(connection: &impl ConnectionTrait, token: &str) -> Result<(), DbErr> {
    session::Entity::delete_by_id(hash_token(token))
        .exec(connection)
        .await?;
    Ok(())
}

pub async fn delete_user_sessions(
    connection: &impl ConnectionTrait,
    user_id: Uuid,
) -> Result<(), DbErr> {
    session::Entity::delete_many()
        .filter(session::Column::UserId.eq(user_id))
        .exec(connection)
        .await?;
    Ok(())
}

/// Returns the user of an unexpired session, and extends the session.
pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<user::Model> {
    let now = state.clock.now();
    let row = session::Entity::find_by_id(hash_token(token))
        .filter(session::Column::LastUsedAt.gt(now - SESSION_IDLE_TIMEOUT))
        .find_also_related(user::Entity)
        .one(&state.database.reader)
        .await?;
    let Some((session, Some(user))) = row else {
        return Err(ApiError::Unauthorized);
    };
    if now - session.last_used_at >= LAST_USED_WRITE_INTERVAL {
        session::Entity::update_many()
            .col_expr(session::Column::LastUsedAt, now.into())
            .filter(session::Column::TokenHash.eq(session.token_hash))
            .exec(&state.database.writer)
            .await?;
    }
    Ok(user)
}
