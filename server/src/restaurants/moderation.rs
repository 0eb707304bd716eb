//! A curator's decisions on restaurants.

use axum::Json;
use axum::extract::State;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::curator::{CuratorRestaurantDetail, load_curator_detail};
use super::mutations::{ChangeKind, commit_change};
use super::queries::find_restaurant;
use crate::auth::Curator;
use crate::entities::restaurant::RestaurantStatus::{Approved, Hidden, Pending, Rejected};
use crate::error::{ApiError, ApiResult};
use crate::extract::{PathId, ValidJson};
use crate::limits::REASON_MAX_LENGTH;
use crate::state::{AppState, SharedState};
use crate::validation::{check_length, trim_text};

#[derive(Deserialize, Validate, ToSchema)]
pub struct RevisionRequest {
    /// The revision that the curator reviewed. Any other than the current one is a 409.
    #[garde(skip)]
    revision: i64,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ReasonRequest {
    /// Shown to the manager.
    #[serde(deserialize_with = "trim_text")]
    #[garde(custom(check_length(1, REASON_MAX_LENGTH)))]
    reason: String,
}

enum Decision {
    Approve(RevisionRequest),
    Reject(ReasonRequest),
    Hide(ReasonRequest),
    Restore(RevisionRequest),
}

/// Adds a pending restaurant to the guide.
#[utoipa::path(
    post,
    path = "/curator/restaurants/{id}/approve",
    tag = "curator",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = RevisionRequest,
    responses((status = OK, body = CuratorRestaurantDetail)),
)]
pub async fn approve_restaurant(
    State(state): State<SharedState>,
    _: Curator,
    PathId(id): PathId,
    ValidJson(request): ValidJson<RevisionRequest>,
) -> ApiResult<Json<CuratorRestaurantDetail>> {
    apply_decision(&state, id, Decision::Approve(request)).await
}

/// Returns a pending restaurant to its manager.
#[utoipa::path(
    post,
    path = "/curator/restaurants/{id}/reject",
    tag = "curator",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = ReasonRequest,
    responses((status = OK, body = CuratorRestaurantDetail)),
)]
pub async fn reject_restaurant(
    State(state): State<SharedState>,
    _: Curator,
    PathId(id): PathId,
    ValidJson(request): ValidJson<ReasonRequest>,
) -> ApiResult<Json<CuratorRestaurantDetail>> {
    apply_decision(&state, id, Decision::Reject(request)).await
}

/// Removes an approved restaurant from the guide.
#[utoipa::path(
    post,
    path = "/curator/restaurants/{id}/hide",
    tag = "curator",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = ReasonRequest,
    responses((status = OK, body = CuratorRestaurantDetail)),
)]
pub async fn hide_restaurant(
    State(state): State<SharedState>,
    _: Curator,
    PathId(id): PathId,
    ValidJson(request): ValidJson<ReasonRequest>,
) -> ApiResult<Json<CuratorRestaurantDetail>> {
    apply_decision(&state, id, Decision::Hide(request)).await
}

/// Returns a hidden restaurant to the guide.
#[utoipa::path(
    post,
    path = "/curator/restaurants/{id}/restore",
    tag = "curator",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = RevisionRequest,
    responses((status = OK, body = CuratorRestaurantDetail)),
)]
pub async fn restore_restaurant(
    State(state): State<SharedState>,
    _: Curator,
    PathId(id): PathId,
    ValidJson(request): ValidJson<RevisionRequest>,
) -> ApiResult<Json<CuratorRestaurantDetail>> {
    apply_decision(&state, id, Decision::Restore(request)).await
}

async fn apply_decision(
    state: &AppState,
    id: Uuid,
    decision: Decision,
) -> ApiResult<Json<CuratorRestaurantDetail>> {
    let transaction = state.database.begin_write().await?;
    let previous = find_restaurant(&transaction, id).await?;
    let mut restaurant = previous.clone();
    match (previous.status, decision) {
        (Pending, Decision::Approve(request)) | (Hidden, Decision::Restore(request)) => {
            if request.revision != previous.revision {
                return Err(ApiError::StaleRevision);
            }
            restaurant.status = Approved;
            restaurant.hide_reason = None;
            restaurant
                .first_approved_at
                .get_or_insert(state.clock.now());
        }
        (Pending, Decision::Reject(request)) => {
            restaurant.status = Rejected;
            restaurant.reject_reason = Some(request.reason);
        }
        (Approved, Decision::Hide(request)) => {
            restaurant.status = Hidden;
            restaurant.hide_reason = Some(request.reason);
        }
        _ => return Err(ApiError::InvalidStatus),
    }
    commit_change(
        state,
        transaction,
        &previous,
        restaurant,
        ChangeKind::Status,
    )
    .await?;
    load_curator_detail(&state.database.begin_read().await?, id).await
}
