//! A manager's own restaurants.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use sea_orm::{ActiveModelTrait, ConnectionTrait, IntoActiveModel, PaginatorTrait, QueryOrder};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::mutations::{ChangeKind, commit_change, delete_restaurant_rows};
use super::profile::{RestaurantRequest, check_completeness, check_references};
use super::queries::{find_owned_restaurant, select_owned_restaurants};
use super::staff_types::{ProfileDetails, RestaurantOverview};
use crate::auth::Manager;
use crate::auth::users::ensure_user_exists;
use crate::entities::restaurant::{self, RestaurantStatus};
use crate::error::{ApiError, ApiResult};
use crate::extract::{PathId, ValidJson};
use crate::limits::RESTAURANT_MAX_COUNT;
use crate::notifications::Notifications;
use crate::pagination::List;
use crate::questionnaires::load_active_questionnaires;
use crate::state::SharedState;
use crate::table_codes::count_tables;
use crate::validation::ensure_count_within;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ManagerRestaurant {
    #[serde(flatten)]
    overview: RestaurantOverview,
    #[serde(flatten)]
    details: ProfileDetails,
    item_count: i64,
    table_count: i64,
    /// Whether a questionnaire version is active.
    has_questionnaire: bool,
}

/// Lists the manager's restaurants, oldest first.
#[utoipa::path(
    get,
    path = "/manager/restaurants",
    tag = "manager",
    security(("session" = [])),
    responses((status = OK, body = List<ManagerRestaurant>)),
)]
pub async fn list_manager_restaurants(
    State(state): State<SharedState>,
    Manager(manager): Manager,
) -> ApiResult<Json<List<ManagerRestaurant>>> {
    let snapshot = state.database.begin_read().await?;
    let restaurants = select_owned_restaurants(manager.id)
        .order_by_asc(restaurant::Column::CreatedAt)
        .all(&snapshot)
        .await?;
    let items = load_manager_views(&snapshot, restaurants).await?;
    Ok(Json(List { items }))
}

/// Creates a draft.
#[utoipa::path(
    post,
    path = "/manager/restaurants",
    tag = "manager",
    security(("session" = [])),
    request_body = RestaurantRequest,
    responses((status = CREATED, body = ManagerRestaurant)),
)]
pub async fn create_restaurant(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    ValidJson(request): ValidJson<RestaurantRequest>,
) -> ApiResult<(StatusCode, Json<ManagerRestaurant>)> {
    let transaction = state.database.begin_write().await?;
    ensure_user_exists(&transaction, manager.id).await?;
    let owned_count = select_owned_restaurants(manager.id)
        .count(&transaction)
        .await?;
    ensure_count_within(
        "restaurants",
        owned_count as usize + 1,
        RESTAURANT_MAX_COUNT,
    )?;
    let draft = request.apply_profile(restaurant::Model {
        id: Uuid::new_v4(),
        owner_id: manager.id,
        created_at: state.clock.now(),
        ..restaurant::Model::default()
    });
    check_references(&transaction, &draft).await?;
    let inserted = draft
        .clone()
        .into_active_model()
        .insert(&transaction)
        .await?;
    let restaurant =
        commit_change(&state, transaction, &inserted, draft, ChangeKind::Profile).await?;
    let view = load_manager_view(&state.database.reader, restaurant).await?;
    Ok((StatusCode::CREATED, view))
}

/// Returns one of the manager's restaurants.
#[utoipa::path(
    get,
    path = "/manager/restaurants/{id}",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ManagerRestaurant)),
)]
pub async fn get_manager_restaurant(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
) -> ApiResult<Json<ManagerRestaurant>> {
    let snapshot = state.database.begin_read().await?;
    let restaurant = find_owned_restaurant(&snapshot, manager.id, id).await?;
    load_manager_view(&snapshot, restaurant).await
}

/// Replaces the profile. A new name or address returns an approved restaurant to pending.
#[utoipa::path(
    put,
    path = "/manager/restaurants/{id}",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = RestaurantRequest,
    responses((status = OK, body = ManagerRestaurant)),
)]
pub async fn update_restaurant(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
    ValidJson(request): ValidJson<RestaurantRequest>,
) -> ApiResult<Json<ManagerRestaurant>> {
    let transaction = state.database.begin_write().await?;
    let previous = find_owned_restaurant(&transaction, manager.id, id).await?;
    let mut restaurant = request.apply_profile(previous.clone());
    check_references(&transaction, &restaurant).await?;
    if !can_submit(restaurant.status) {
        check_completeness(&restaurant)?;
    }
    let needs_approval = restaurant.name != previous.name || restaurant.address != previous.address;
    if previous.is_approved() && needs_approval {
        mark_pending(&mut restaurant, state.clock.now());
    }
    let restaurant = commit_change(
        &state,
        transaction,
        &previous,
        restaurant,
        ChangeKind::Profile,
    )
    .await?;
    load_manager_view(&state.database.reader, restaurant).await
}

/// Submits a draft or a rejected restaurant for approval.
#[utoipa::path(
    post,
    path = "/manager/restaurants/{id}/submit",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ManagerRestaurant)),
)]
pub async fn submit_restaurant(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
) -> ApiResult<Json<ManagerRestaurant>> {
    let transaction = state.database.begin_write().await?;
    let previous = find_owned_restaurant(&transaction, manager.id, id).await?;
    if !can_submit(previous.status) {
        return Err(ApiError::InvalidStatus);
    }
    check_completeness(&previous)?;
    let mut restaurant = previous.clone();
    mark_pending(&mut restaurant, state.clock.now());
    let restaurant = commit_change(
        &state,
        transaction,
        &previous,
        restaurant,
        ChangeKind::Status,
    )
    .await?;
    load_manager_view(&state.database.reader, restaurant).await
}

/// Deletes a restaurant with its menu, questionnaires, tables, reviews and photos.
#[utoipa::path(
    delete,
    path = "/manager/restaurants/{id}",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
pub async fn delete_restaurant(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
) -> ApiResult<StatusCode> {
    let transaction = state.database.begin_write().await?;
    let restaurant = find_owned_restaurant(&transaction, manager.id, id).await?;
    let photo_ids = delete_restaurant_rows(&transaction, &restaurant).await?;
    let notifications = Notifications::for_deletion(&[restaurant]);
    notifications.commit_and_send(&state, transaction).await?;
    state.photo_store.delete_files(&photo_ids).await;
    Ok(StatusCode::NO_CONTENT)
}

fn can_submit(status: RestaurantStatus) -> bool {
    matches!(status, RestaurantStatus::Draft | RestaurantStatus::Rejected)
}

fn mark_pending(restaurant: &mut restaurant::Model, now: DateTime<Utc>) {
    restaurant.status = RestaurantStatus::Pending;
    restaurant.submitted_at = Some(now);
    restaurant.reject_reason = None;
}

async fn load_manager_views(
    database: &impl ConnectionTrait,
    restaurants: Vec<restaurant::Model>,
) -> ApiResult<Vec<ManagerRestaurant>> {
    let ids: Vec<Uuid> = restaurants.iter().map(|restaurant| restaurant.id).collect();
    let table_counts = count_tables(database, &ids).await?;
    let questionnaires = load_active_questionnaires(database, &ids).await?;
    let views = restaurants.into_iter().map(|restaurant| ManagerRestaurant {
        item_count: restaurant.item_count,
        table_count: table_counts.get(&restaurant.id).copied().unwrap_or(0),
        has_questionnaire: questionnaires.contains_key(&restaurant.id),
        overview: restaurant.clone().into(),
        details: restaurant.into(),
    });
    Ok(views.collect())
}

async fn load_manager_view(
    database: &impl ConnectionTrait,
    restaurant: restaurant::Model,
) -> ApiResult<Json<ManagerRestaurant>> {
    let mut views = load_manager_views(database, vec![restaurant]).await?;
    Ok(Json(views.remove(0)))
}
