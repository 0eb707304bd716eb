//! User queries.

use chrono::{DateTime, Utc};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DbErr, EntityTrait, IntoActiveModel,
    QueryFilter, SelectExt, SqlErr,
};
use uuid::Uuid;

use crate::entities::user::{self, Role};
use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::validation::Violation;

pub struct NewUser {
    pub email: String,
    pub password_hash: String,
    pub role: Role,
    pub language: Language,
}

pub async fn insert_user(
    connection: &impl ConnectionTrait,
    new_user: NewUser,
    now: DateTime<Utc>,
) -> ApiResult<user::Model> {
    let user = user::Model {
        id: Uuid::new_v4(),
        email: new_user.email,
        password_hash: new_user.password_hash,
        role: new_user.role,
        language: new_user.language,
        created_at: now,
    };
    let result = user.into_active_model().insert(connection).await;
    result.map_err(|error| match error.sql_err() {
        Some(SqlErr::UniqueConstraintViolation(_)) => {
            ApiError::for_field("email", Violation::Duplicate)
        }
        _ => error.into(),
    })
}

pub async fn find_user_by_email(
    connection: &impl ConnectionTrait,
    email: &str,
) -> Result<Option<user::Model>, DbErr> {
    user::Entity::find()
        .filter(user::Column::Email.eq(email))
        .one(connection)
        .await
}

/// Fails with a 401 when the account was deleted after its request was authenticated.
/// A transaction calls it before it inserts a row that refers to `user_id`.
pub async fn ensure_user_exists(
    transaction: &impl ConnectionTrait,
    user_id: Uuid,
) -> ApiResult<()> {
    if !user::Entity::find_by_id(user_id)
        .exists(transaction)
        .await?
    {
        return Err(ApiError::Unauthorized);
    }
    Ok(())
}
