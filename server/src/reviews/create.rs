//! Stores a diner's review.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use garde::Validate;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, DatabaseTransaction, EntityTrait, IntoActiveModel, QueryFilter,
    SelectExt,
};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::answers::{SubmittedAnswers, validate_answers};
use super::public::PublicReview;
use super::rating::{STARS_MAX, adjust_rating};
use crate::entities::restaurant::{self, RestaurantStatus};
use crate::entities::review::{self, Answers, ReviewStatus};
use crate::entities::{questionnaire, table_code};
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidJson;
use crate::limits::COMMENT_MAX_LENGTH;
use crate::questionnaires::select_published_versions;
use crate::restaurants::mutations::{ChangeKind, commit_change};
use crate::restaurants::queries::find_restaurant;
use crate::state::SharedState;
use crate::table_codes::select_tables;
use crate::validation::{Violation, check_length, check_range, trim_optional_text};

const DUPLICATE_WINDOW: TimeDelta = TimeDelta::hours(24);

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ReviewRequest {
    /// Chosen by the client, so that a retry stores nothing twice.
    id: Uuid,
    restaurant_id: Uuid,
    device_uid: Uuid,
    #[garde(custom(check_range(1, STARS_MAX)))]
    stars: i32,
    /// An unknown token attaches no table.
    table_token: Option<String>,
    /// The version that the diner answered; the active one by default.
    questionnaire_id: Option<Uuid>,
    #[schema(value_type = Option<Answers>)]
    answers: Option<SubmittedAnswers>,
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[garde(inner(custom(check_length(0, COMMENT_MAX_LENGTH))))]
    comment: Option<String>,
}

/// Stores a review. A device may review a restaurant once in 24 hours.
#[utoipa::path(
    post,
    path = "/reviews",
    tag = "public",
    request_body = ReviewRequest,
    responses(
        (status = CREATED, body = PublicReview),
        (status = OK, body = PublicReview, description = "The review was stored before"),
    ),
)]
pub async fn create_review(
    State(state): State<SharedState>,
    ValidJson(request): ValidJson<ReviewRequest>,
) -> ApiResult<(StatusCode, Json<PublicReview>)> {
    let transaction = state.database.begin_write().await?;
    if let Some(review) = find_stored_review(&transaction, &request).await? {
        return Ok((StatusCode::OK, Json(review.into())));
    }
    let previous = find_restaurant(&transaction, request.restaurant_id).await?;
    if !accepts_reviews(&previous) {
        return Err(ApiError::NotFound);
    }
    let now = state.clock.now();
    if has_recent_review(&transaction, &request, now).await? {
        return Err(ApiError::DuplicateReview);
    }

    let review = build_review(&transaction, request, now).await?;
    let review = review.into_active_model().insert(&transaction).await?;
    let restaurant = adjust_rating(&previous, review.stars, 1);
    commit_change(
        &state,
        transaction,
        &previous,
        restaurant,
        ChangeKind::NewReview,
    )
    .await?;
    Ok((StatusCode::CREATED, Json(review.into())))
}

async fn find_stored_review(
    transaction: &DatabaseTransaction,
    request: &ReviewRequest,
) -> ApiResult<Option<review::Model>> {
    let review = review::Entity::find_by_id(request.id)
        .one(transaction)
        .await?;
    // Review ids are public, so only the author's retry may read a review that is now hidden.
    if review
        .as_ref()
        .is_some_and(|review| review.device_uid != request.device_uid)
    {
        return Err(ApiError::for_field("id", Violation::Duplicate));
    }
    Ok(review)
}

/// A restaurant that is pending again still accepts reviews, so that queued ones arrive.
fn accepts_reviews(restaurant: &restaurant::Model) -> bool {
    let is_pending = restaurant.status == RestaurantStatus::Pending;
    restaurant.is_approved() || (is_pending && restaurant.first_approved_at.is_some())
}

async fn has_recent_review(
    transaction: &DatabaseTransaction,
    request: &ReviewRequest,
    now: DateTime<Utc>,
) -> ApiResult<bool> {
    let query = review::Entity::find()
        .filter(review::Column::DeviceUid.eq(request.device_uid))
        .filter(review::Column::RestaurantId.eq(request.restaurant_id))
        .filter(review::Column::CreatedAt.gt(now - DUPLICATE_WINDOW));
    Ok(query.exists(transaction).await?)
}

async fn build_review(
    transaction: &DatabaseTransaction,
    request: ReviewRequest,
    now: DateTime<Utc>,
) -> ApiResult<review::Model> {
    let table = find_table(transaction, &request).await?;
    let (table_id, table_label) = table.map(|table| (table.id, table.label)).unzip();
    let version = find_answered_version(transaction, &request).await?;
    let (questionnaire_id, questions) = version.map(|row| (row.id, row.questions.0)).unzip();
    let answers = validate_answers(
        &questions.unwrap_or_default(),
        request.stars,
        request.answers.unwrap_or_default(),
    )?;
    Ok(review::Model {
        id: request.id,
        restaurant_id: request.restaurant_id,
        table_id,
        table_label,
        questionnaire_id,
        device_uid: request.device_uid,
        stars: request.stars,
        status: ReviewStatus::Visible,
        created_at: now,
        moderated_at: None,
        answers,
        comment: request.comment,
    })
}

async fn find_table(
    transaction: &DatabaseTransaction,
    request: &ReviewRequest,
) -> ApiResult<Option<table_code::Model>> {
    let Some(token) = &request.table_token else {
        return Ok(None);
    };
    let query = select_tables(request.restaurant_id).filter(table_code::Column::Token.eq(token));
    Ok(query.one(transaction).await?)
}

async fn find_answered_version(
    transaction: &DatabaseTransaction,
    request: &ReviewRequest,
) -> ApiResult<Option<questionnaire::Model>> {
    let condition = match request.questionnaire_id {
        Some(id) => questionnaire::Column::Id.eq(id),
        None => questionnaire::Column::Active.into_expr(),
    };
    let query = select_published_versions(request.restaurant_id).filter(condition);
    let version = query.one(transaction).await?;
    if version.is_none() && request.questionnaire_id.is_some() {
        return Err(ApiError::for_field("questionnaireId", Violation::Unknown));
    }
    Ok(version)
}
