use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use sea_orm::sea_query::ExprTrait;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, PaginatorTrait,
    QueryFilter, Set,
};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::items::select_section_items;
use super::queries::{MenuSection, load_menu};
use crate::auth::Manager;
use crate::entities::menu_section::{self, Column};
use crate::entities::restaurant;
use crate::error::{ApiError, ApiResult};
use crate::extract::{PathId, ValidJson};
use crate::limits::{SECTION_MAX_COUNT, SECTION_TITLE_MAX_LENGTH};
use crate::pagination::List;
use crate::restaurants::mutations::commit_menu_change;
use crate::restaurants::queries::find_owned_restaurant;
use crate::state::SharedState;
use crate::validation::{check_length, ensure_count_within, trim_text};

#[derive(Deserialize, Validate, ToSchema)]
pub struct SectionRequest {
    #[serde(deserialize_with = "trim_text")]
    #[garde(custom(check_length(1, SECTION_TITLE_MAX_LENGTH)))]
    title: String,
}

/// Returns the menu of one of the manager's restaurants.
#[utoipa::path(
    get,
    path = "/manager/restaurants/{id}/menu",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = List<MenuSection>)),
)]
pub async fn get_menu(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
) -> ApiResult<Json<List<MenuSection>>> {
    let snapshot = state.database.begin_read().await?;
    find_owned_restaurant(&snapshot, manager.id, id).await?;
    let items = load_menu(&snapshot, id).await?;
    Ok(Json(List { items }))
}

/// Adds a section at the end of the menu.
#[utoipa::path(
    post,
    path = "/manager/restaurants/{id}/sections",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = SectionRequest,
    responses((status = CREATED, body = MenuSection)),
)]
pub async fn create_section(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
    ValidJson(request): ValidJson<SectionRequest>,
) -> ApiResult<(StatusCode, Json<MenuSection>)> {
    let transaction = state.database.begin_write().await?;
    let restaurant = find_owned_restaurant(&transaction, manager.id, id).await?;
    let section_count = menu_section::Entity::find()
        .filter(Column::RestaurantId.eq(id))
        .count(&transaction)
        .await?;
    ensure_count_within("sections", section_count as usize + 1, SECTION_MAX_COUNT)?;
    let section = menu_section::Model {
        id: Uuid::new_v4(),
        restaurant_id: id,
        title: request.title,
        position: section_count as i32,
    };
    let section = section.into_active_model().insert(&transaction).await?;
    commit_menu_change(&state, transaction, &restaurant).await?;
    Ok((
        StatusCode::CREATED,
        Json(MenuSection::new(section, Vec::new())),
    ))
}

/// Renames a section.
#[utoipa::path(
    put,
    path = "/manager/sections/{id}",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = SectionRequest,
    responses((status = OK, body = MenuSection)),
)]
pub async fn update_section(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
    ValidJson(request): ValidJson<SectionRequest>,
) -> ApiResult<Json<MenuSection>> {
    let transaction = state.database.begin_write().await?;
    let (section, restaurant) = find_owned_section(&transaction, manager.id, id).await?;
    let mut section = section.into_active_model();
    section.title = Set(request.title);
    let section = section.update(&transaction).await?;
    let items = select_section_items(id).all(&transaction).await?;
    commit_menu_change(&state, transaction, &restaurant).await?;
    Ok(Json(MenuSection::new(section, items)))
}

/// Deletes a section with its items.
#[utoipa::path(
    delete,
    path = "/manager/sections/{id}",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
pub async fn delete_section(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
) -> ApiResult<StatusCode> {
    let transaction = state.database.begin_write().await?;
    let (section, restaurant) = find_owned_section(&transaction, manager.id, id).await?;
    menu_section::Entity::delete_by_id(id)
        .exec(&transaction)
        .await?;
    menu_section::Entity::update_many()
        .col_expr(Column::Position, Column::Position.into_expr().sub(1))
        .filter(Column::RestaurantId.eq(restaurant.id))
        .filter(Column::Position.gt(section.position))
        .exec(&transaction)
        .await?;
    commit_menu_change(&state, transaction, &restaurant).await?;
    Ok(StatusCode::NO_CONTENT)
}

pub async fn find_owned_section(
    database: &impl ConnectionTrait,
    owner_id: Uuid,
    id: Uuid,
) -> ApiResult<(menu_section::Model, restaurant::Model)> {
    let section = menu_section::Entity::find_by_id(id).one(database).await?;
    let section = section.ok_or(ApiError::NotFound)?;
    let restaurant = find_owned_restaurant(database, owner_id, section.restaurant_id).await?;
    Ok((section, restaurant))
}
