//! Reports, and a curator's decisions on reviews.

use std::collections::HashMap;

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use garde::Validate;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, DatabaseTransaction, EntityTrait, IntoActiveModel,
    PaginatorTrait, QueryFilter, QuerySelect, QueryTrait, Set,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::public::PublicReview;
use super::queries::build_newest_first_keyset;
use super::rating::adjust_rating;
use crate::auth::Curator;
use crate::entities::restaurant;
use crate::entities::review::ReviewStatus::{Hidden, Reported, Visible};
use crate::entities::review::{self, Column, ReviewStatus};
use crate::error::{ApiError, ApiResult};
use crate::extract::{PathId, ValidQuery};
use crate::pagination::{CountedPage, Page, PageQuery};
use crate::restaurants::mutations::{ChangeKind, commit_change};
use crate::restaurants::queries::find_restaurant;
use crate::state::{AppState, SharedState};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CuratorReview {
    #[serde(flatten)]
    review: PublicReview,
    status: ReviewStatus,
    restaurant_id: Uuid,
    restaurant_name: String,
    #[schema(required)]
    moderated_at: Option<DateTime<Utc>>,
}

impl CuratorReview {
    fn new(review: &review::Model, restaurant_name: String) -> Self {
        Self {
            review: review.into(),
            status: review.status,
            restaurant_id: review.restaurant_id,
            restaurant_name,
            moderated_at: review.moderated_at,
        }
    }
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
#[into_params(parameter_in = Query)]
pub struct CuratorReviewFilter {
    status: Option<ReviewStatus>,
    restaurant_id: Option<Uuid>,
}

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

/// Lists reviews of any status, newest first.
#[utoipa::path(
    get,
    path = "/curator/reviews",
    tag = "curator",
    security(("session" = [])),
    params(CuratorReviewFilter, PageQuery),
    responses((status = OK, body = CountedPage<CuratorReview>)),
)]
pub async fn list_curator_reviews(
    State(state): State<SharedState>,
    _: Curator,
    ValidQuery(filter): ValidQuery<CuratorReviewFilter>,
    ValidQuery(page_query): ValidQuery<PageQuery>,
) -> ApiResult<Json<CountedPage<CuratorReview>>> {
    let query = review::Entity::find()
        .apply_if(filter.status, |query, status| {
            query.filter(Column::Status.eq(status))
        })
        .apply_if(filter.restaurant_id, |query, id| {
            query.filter(Column::RestaurantId.eq(id))
        });
    let snapshot = state.database.begin_read().await?;
    let total_count = query.clone().count(&snapshot).await?;
    let page: Page<review::Model> = page_query
        .fetch_page(&snapshot, query, build_newest_first_keyset())
        .await?;
    let names = load_restaurant_names(&snapshot, &page.items).await?;
    let reviews = page.items.iter();
    let page = Page {
        items: reviews
            .map(|review| CuratorReview::new(review, names[&review.restaurant_id].clone()))
            .collect(),
        next_cursor: page.next_cursor,
    };
    Ok(Json(CountedPage::new(page, total_count)))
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

async fn load_restaurant_names(
    snapshot: &DatabaseTransaction,
    reviews: &[review::Model],
) -> ApiResult<HashMap<Uuid, String>> {
    let ids: Vec<Uuid> = reviews.iter().map(|review| review.restaurant_id).collect();
    let names: Vec<(Uuid, String)> = restaurant::Entity::find()
        .select_only()
        .columns([restaurant::Column::Id, restaurant::Column::Name])
        .filter(restaurant::Column::Id.is_in(ids))
        .into_tuple()
        .all(snapshot)
        .await?;
    Ok(names.into_iter().collect())
}
