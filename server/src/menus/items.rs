use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use sea_orm::sea_query::ExprTrait;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, PaginatorTrait,
    QueryFilter, Select,
};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::MenuItem;
use super::sections::find_owned_section;
use crate::auth::Manager;
use crate::entities::menu_item::{self, Column, WeightUnit};
use crate::entities::restaurant;
use crate::error::{ApiError, ApiResult};
use crate::extract::{PathId, ValidJson};
use crate::limits::{
    ITEM_DESCRIPTION_MAX_LENGTH, ITEM_MAX_COUNT, ITEM_NAME_MAX_LENGTH, PRICE_MAX_UZS, WEIGHT_MAX,
};
use crate::photos::is_photo_owner;
use crate::restaurants::mutations::commit_menu_change;
use crate::state::SharedState;
use crate::validation::{
    Violation, check_length, check_range, ensure_count_within, trim_optional_text, trim_text,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ItemRequest {
    #[serde(deserialize_with = "trim_text")]
    #[garde(custom(check_length(1, ITEM_NAME_MAX_LENGTH)))]
    name: String,
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[garde(inner(custom(check_length(0, ITEM_DESCRIPTION_MAX_LENGTH))))]
    description: Option<String>,
    #[garde(custom(check_price))]
    price_uzs: i64,
    /// Greater than 0.
    #[garde(inner(custom(check_weight)))]
    weight: Option<f64>,
    #[garde(skip)]
    unit: Option<WeightUnit>,
    /// The id of one of the manager's uploads.
    #[garde(skip)]
    photo: Option<Uuid>,
    #[garde(skip)]
    available: bool,
}

impl ItemRequest {
    async fn check_photo(&self, database: &impl ConnectionTrait, owner_id: Uuid) -> ApiResult<()> {
        if let Some(photo_id) = self.photo
            && !is_photo_owner(database, owner_id, photo_id).await?
        {
            return Err(ApiError::for_field("photo", Violation::Unknown));
        }
        Ok(())
    }

    fn into_row(self, id: Uuid, section_id: Uuid, position: i32) -> menu_item::ActiveModel {
        let item = menu_item::Model {
            id,
            section_id,
            position,
            name: self.name,
            price_uzs: self.price_uzs as i32,
            available: self.available,
            weight: self.weight,
            unit: self.unit,
            photo_id: self.photo,
            description: self.description,
        };
        item.into_active_model().reset_all()
    }
}

/// Takes 64 bits, so that a price with a few zeros too many is `too_large` and not `invalid`.
fn check_price(price: &i64, (): &()) -> garde::Result {
    check_range(0, PRICE_MAX_UZS)(&(*price as f64), &())
}

fn check_weight(weight: &f64, (): &()) -> garde::Result {
    if *weight == 0.0 {
        return Err(Violation::Invalid.into());
    }
    check_range(0, WEIGHT_MAX)(weight, &())
}

/// Adds an item at the end of a section.
#[utoipa::path(
    post,
    path = "/manager/sections/{id}/items",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = ItemRequest,
    responses((status = CREATED, body = MenuItem)),
)]
pub async fn create_item(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
    ValidJson(request): ValidJson<ItemRequest>,
) -> ApiResult<(StatusCode, Json<MenuItem>)> {
    let transaction = state.database.begin_write().await?;
    let (section, restaurant) = find_owned_section(&transaction, manager.id, id).await?;
    ensure_count_within("items", restaurant.item_count as usize + 1, ITEM_MAX_COUNT)?;
    request.check_photo(&transaction, manager.id).await?;
    let position = select_section_items(section.id).count(&transaction).await?;
    let row = request.into_row(Uuid::new_v4(), section.id, position as i32);
    let item = row.insert(&transaction).await?;
    commit_menu_change(&state, transaction, &restaurant).await?;
    Ok((StatusCode::CREATED, Json(item.into())))
}

/// Replaces an item's fields.
#[utoipa::path(
    put,
    path = "/manager/items/{id}",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = ItemRequest,
    responses((status = OK, body = MenuItem)),
)]
pub async fn update_item(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
    ValidJson(request): ValidJson<ItemRequest>,
) -> ApiResult<Json<MenuItem>> {
    let transaction = state.database.begin_write().await?;
    let (item, restaurant) = find_owned_item(&transaction, manager.id, id).await?;
    request.check_photo(&transaction, manager.id).await?;
    let row = request.into_row(id, item.section_id, item.position);
    let item = row.update(&transaction).await?;
    commit_menu_change(&state, transaction, &restaurant).await?;
    Ok(Json(item.into()))
}

/// Deletes an item.
#[utoipa::path(
    delete,
    path = "/manager/items/{id}",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
pub async fn delete_item(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
) -> ApiResult<StatusCode> {
    let transaction = state.database.begin_write().await?;
    let (item, restaurant) = find_owned_item(&transaction, manager.id, id).await?;
    menu_item::Entity::delete_by_id(id)
        .exec(&transaction)
        .await?;
    menu_item::Entity::update_many()
        .col_expr(Column::Position, Column::Position.into_expr().sub(1))
        .filter(Column::SectionId.eq(item.section_id))
        .filter(Column::Position.gt(item.position))
        .exec(&transaction)
        .await?;
    commit_menu_change(&state, transaction, &restaurant).await?;
    Ok(StatusCode::NO_CONTENT)
}

pub fn select_section_items(section_id: Uuid) -> Select<menu_item::Entity> {
    menu_item::Entity::find().filter(Column::SectionId.eq(section_id))
}

async fn find_owned_item(
    database: &impl ConnectionTrait,
    owner_id: Uuid,
    id: Uuid,
) -> ApiResult<(menu_item::Model, restaurant::Model)> {
    let item = menu_item::Entity::find_by_id(id).one(database).await?;
    let item = item.ok_or(ApiError::NotFound)?;
    let (_, restaurant) = find_owned_section(database, owner_id, item.section_id).await?;
    Ok((item, restaurant))
}
