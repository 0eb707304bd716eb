//! Single-use codes that prove control of an e-mail address.

use std::time::Duration;

use rand::RngExt;
use sea_orm::sea_query::{Expr, ExprTrait, OnConflict};
use sea_orm::{ColumnTrait, DatabaseTransaction, EntityTrait, IntoActiveModel, QueryFilter};

use crate::entities::verification_code::{CodePurpose, Column, Entity, Model};
use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::state::AppState;
use crate::validation::Violation;

pub const CODE_LIFETIME: Duration = Duration::from_mins(15);
const MAX_ATTEMPT_COUNT: i32 = 5;

pub fn build_invalid_code_error() -> ApiError {
    ApiError::for_field("code", Violation::Invalid)
}

/// Stores the hash of a new 6-digit code in place of the previous one, and returns the code.
pub async fn issue_code(
    state: &AppState,
    email: &str,
    purpose: CodePurpose,
    language: Language,
) -> ApiResult<String> {
    let limiter = &state.rate_limits.mailed_codes;
    limiter.consume_quota(email.to_owned()).await?;

    let code = format!("{:06}", rand::rng().random_range(0..1_000_000));
    let row = Model {
        email: email.to_owned(),
        purpose,
        // A fast hash of six digits could be reversed by enumeration.
        code_hash: state.password_hasher.hash_password(code.clone()).await?,
        language,
        failed_attempt_count: 0,
        expires_at: state.clock.now() + CODE_LIFETIME,
    };
    let replace_previous = OnConflict::columns([Column::Email, Column::Purpose])
        .update_columns([
            Column::CodeHash,
            Column::Language,
            Column::FailedAttemptCount,
            Column::ExpiresAt,
        ])
        .to_owned();
    Entity::insert(row.into_active_model())
        .on_conflict(replace_previous)
        .exec_without_returning(&state.database.writer)
        .await?;
    Ok(code)
}

/// Returns the row that `code` matches, to be passed to `consume_code`.
pub async fn verify_code(
    state: &AppState,
    email: &str,
    purpose: CodePurpose,
    code: String,
) -> ApiResult<Model> {
    // The attempt is counted before the comparison, so that parallel guesses share the limit.
    let row = Entity::update_many()
        .col_expr(
            Column::FailedAttemptCount,
            Expr::col(Column::FailedAttemptCount).add(1),
        )
        .filter(Column::Email.eq(email))
        .filter(Column::Purpose.eq(purpose))
        .filter(Column::FailedAttemptCount.lt(MAX_ATTEMPT_COUNT))
        .filter(Column::ExpiresAt.gt(state.clock.now()))
        .exec_with_returning(&state.database.writer)
        .await?
        .pop();
    let code_hash = row.as_ref().map(|row| row.code_hash.clone());
    let is_correct = state
        .password_hasher
        .verify_password(code, code_hash)
        .await?;
    row.filter(|_| is_correct)
        .ok_or_else(build_invalid_code_error)
}

/// Deletes a verified code. Fails when another request has used or replaced it since.
pub async fn consume_code(transaction: &DatabaseTransaction, row: &Model) -> ApiResult<()> {
    let result = Entity::delete_many()
        .filter(Column::Email.eq(&row.email))
        .filter(Column::CodeHash.eq(&row.code_hash))
        .exec(transaction)
        .await?;
    if result.rows_affected == 0 {
        return Err(build_invalid_code_error());
    }
    Ok(())
}
