//! Reorders sections and items, and moves items between sections.

use std::collections::{HashMap, HashSet};

use axum::Json;
use axum::extract::State;
use garde::Validate;
use sea_orm::{ActiveModelTrait, DatabaseTransaction, Set, Unchanged};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{MenuSection, load_menu};
use crate::auth::Manager;
use crate::entities::{menu_item, menu_section};
use crate::error::{ApiError, ApiResult};
use crate::extract::{PathId, ValidJson};
use crate::pagination::List;
use crate::restaurants::mutations::commit_menu_change;
use crate::restaurants::queries::find_owned_restaurant;
use crate::state::SharedState;
use crate::validation::Violation;

#[derive(Deserialize, Validate, ToSchema)]
pub struct MenuOrderRequest {
    /// Names every section and every item of the menu exactly once.
    #[garde(skip)]
    sections: Vec<SectionOrder>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SectionOrder {
    id: Uuid,
    item_ids: Vec<Uuid>,
}

/// Sets the complete order of a menu.
#[utoipa::path(
    put,
    path = "/manager/restaurants/{id}/menu/order",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = MenuOrderRequest,
    responses((status = OK, body = List<MenuSection>)),
)]
pub async fn update_menu_order(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
    ValidJson(request): ValidJson<MenuOrderRequest>,
) -> ApiResult<Json<List<MenuSection>>> {
    let transaction = state.database.begin_write().await?;
    let restaurant = find_owned_restaurant(&transaction, manager.id, id).await?;
    let menu = load_menu(&transaction, id).await?;
    if !is_complete_order(&request.sections, &menu) {
        return Err(ApiError::for_field("sections", Violation::Invalid));
    }
    save_order(&transaction, &request.sections, &menu).await?;
    let items = load_menu(&transaction, id).await?;
    commit_menu_change(&state, transaction, &restaurant).await?;
    Ok(Json(List { items }))
}

fn is_complete_order(order: &[SectionOrder], menu: &[MenuSection]) -> bool {
    let stored_items = menu.iter().flat_map(|section| &section.items);
    is_permutation(
        order.iter().map(|section| section.id).collect(),
        menu.iter().map(|section| section.id).collect(),
    ) && is_permutation(
        order
            .iter()
            .flat_map(|section| section.item_ids.clone())
            .collect(),
        stored_items.map(|item| item.id).collect(),
    )
}

fn is_permutation(ids: Vec<Uuid>, stored_ids: HashSet<Uuid>) -> bool {
    ids.len() == stored_ids.len() && HashSet::from_iter(ids) == stored_ids
}

/// Writes only the rows that moved. `order` must be complete for `menu`.
async fn save_order(
    transaction: &DatabaseTransaction,
    order: &[SectionOrder],
    menu: &[MenuSection],
) -> ApiResult<()> {
    let stored_sections: HashMap<Uuid, &MenuSection> =
        menu.iter().map(|section| (section.id, section)).collect();
    for (section_index, section) in order.iter().enumerate() {
        if menu[section_index].id != section.id {
            let row = menu_section::ActiveModel {
                id: Unchanged(section.id),
                position: Set(section_index as i32),
                ..Default::default()
            };
            row.update(transaction).await?;
        }
        let stored_items = &stored_sections[&section.id].items;
        for (item_index, &item_id) in section.item_ids.iter().enumerate() {
            if stored_items.get(item_index).map(|item| item.id) != Some(item_id) {
                let row = menu_item::ActiveModel {
                    id: Unchanged(item_id),
                    section_id: Set(section.id),
                    position: Set(item_index as i32),
                    ..Default::default()
                };
                row.update(transaction).await?;
            }
        }
    }
    Ok(())
}
