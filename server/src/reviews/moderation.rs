//! Reports, and a curator's decisions on reviews.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::{ActiveModelTrait, DatabaseTransaction, EntityTrait, IntoActiveModel, Set};
use uuid::Uuid;

use super::curator::CuratorReview;
use super::rating::adjust_rating;
use crate::auth::Curator;
use crate::entities::review::ReviewStatus::{Hidden, Reported, Visible};
use crate::entities::review::{self, ReviewStatus};
use crate::error::{ApiError, ApiResult};
use crate::extract::PathId;
use crate::restaurants::mutations::{ChangeKind, commit_change};
use crate::restaurants::queries::find_restaurant;
use crate::state::{AppState, SharedState};

/// A review that a curator has decided on cannot be reported again.
pub fn can_report(review: &review::Model) -> bool {
    review.status == Visible && review.moderated_at.is_none()
}

/// Puts a review in the curators' queue. It stays listed and counted until it is hidden.
#[utoipa::path(
    post,
    path = "/reviews/{id}/report",
    tag = "public",
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
pub async fn report_review(
    State(state): State<SharedState>,
    PathId(id): PathId,
) -> ApiResult<StatusCode> {
    let transaction = state.database.begin_write().await?;
    let review = find_review(&transaction, id).await?;
    if can_report(&review) {
        commit_review_status(&state, transaction, review, Reported).await?;
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Removes any review from the lists and the rating.
#[utoipa::path(
    post,
    path = "/curator/reviews/{id}/hide",
    tag = "curator",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = CuratorReview)),
)]
pub async fn hide_review(
    State(state): State<SharedState>,
    _: Curator,
    PathId(id): PathId,
) -> ApiResult<Json<CuratorReview>> {
    moderate_review(&state, id, &[Visible, Reported, Hidden], Hidden).await
}

/// Dismisses a report.
#[utoipa::path(
    post,
    path = "/curator/reviews/{id}/keep",
    tag = "curator",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = CuratorReview)),
)]
pub async fn keep_review(
    State(state): State<SharedState>,
    _: Curator,
    PathId(id): PathId,
) -> ApiResult<Json<CuratorReview>> {
    moderate_review(&state, id, &[Reported, Visible], Visible).await
}

/// Undoes hiding.
#[utoipa::path(
    post,
    path = "/curator/reviews/{id}/restore",
    tag = "curator",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = CuratorReview)),
)]
pub async fn restore_review(
    State(state): State<SharedState>,
    _: Curator,
    PathId(id): PathId,
) -> ApiResult<Json<CuratorReview>> {
    moderate_review(&state, id, &[Hidden, Visible], Visible).await
}

/// `allowed_statuses` includes `status` itself, so that a retried request succeeds.
async fn moderate_review(
    state: &AppState,
    id: Uuid,
    allowed_statuses: &[ReviewStatus],
    status: ReviewStatus,
) -> ApiResult<Json<CuratorReview>> {
    let transaction = state.database.begin_write().await?;
    let review = find_review(&transaction, id).await?;
    if !allowed_statuses.contains(&review.status) {
        return Err(ApiError::InvalidStatus);
    }
    commit_review_status(state, transaction, review, status)
        .await
        .map(Json)
}

/// Saves the review's `status` and the rating that results, and commits `transaction`.
async fn commit_review_status(
    state: &AppState,
    transaction: DatabaseTransaction,
    review: review::Model,
    status: ReviewStatus,
) -> ApiResult<CuratorReview> {
    let previous = find_restaurant(&transaction, review.restaurant_id).await?;
    let count_change = i32::from(status != Hidden) - i32::from(review.status != Hidden);
    let restaurant = adjust_rating(&previous, review.stars, count_change);

    let mut row = review.into_active_model();
    row.status = Set(status);
    if status != Reported {
        row.moderated_at = Set(Some(state.clock.now()));
    }
    let review = row.update(&transaction).await?;
    commit_change(
        state,
        transaction,
        &previous,
        restaurant,
        ChangeKind::ReviewStatus,
    )
    .await?;
    Ok(CuratorReview::new(&review, previous.name))
}

async fn find_review(transaction: &DatabaseTransaction, id: Uuid) -> ApiResult<review::Model> {
    let review = review::Entity::find_by_id(id).one(transaction).await?;
    review.ok_or(ApiError::NotFound)
}
