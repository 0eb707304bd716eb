//! Reads whole menus.

use std::collections::HashMap;

use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder, Select};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::menu_item::{self, WeightUnit};
use crate::entities::menu_section;
use crate::error::ApiResult;

#[derive(Serialize, ToSchema)]
pub struct MenuSection {
    pub id: Uuid,
    pub title: String,
    pub position: i32,
    pub items: Vec<MenuItem>,
}

impl MenuSection {
    pub fn new(section: menu_section::Model, mut items: Vec<menu_item::Model>) -> Self {
        items.sort_by_key(|item| item.position);
        Self {
            id: section.id,
            title: section.title,
            position: section.position,
            items: items.into_iter().map(MenuItem::from).collect(),
        }
    }
}

#[derive(Clone, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MenuItem {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub description: Option<String>,
    pub price_uzs: i32,
    #[schema(required)]
    pub weight: Option<f64>,
    #[schema(required)]
    pub unit: Option<WeightUnit>,
    #[schema(required)]
    pub photo: Option<Uuid>,
    pub available: bool,
    pub position: i32,
}

impl From<menu_item::Model> for MenuItem {
    fn from(item: menu_item::Model) -> Self {
        Self {
            id: item.id,
            name: item.name,
            description: item.description,
            price_uzs: item.price_uzs,
            weight: item.weight,
            unit: item.unit,
            photo: item.photo_id,
            available: item.available,
            position: item.position,
        }
    }
}

pub fn select_items(restaurant_ids: &[Uuid]) -> Select<menu_item::Entity> {
    menu_item::Entity::find()
        .inner_join(menu_section::Entity)
        .filter(menu_section::Column::RestaurantId.is_in(restaurant_ids.to_vec()))
}

/// Returns menus by restaurant id, in two queries. A restaurant without sections has no entry.
pub async fn load_menus(
    snapshot: &impl ConnectionTrait,
    restaurant_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, Vec<MenuSection>>> {
    let sections = menu_section::Entity::find()
        .filter(menu_section::Column::RestaurantId.is_in(restaurant_ids.to_vec()))
        .order_by_asc(menu_section::Column::RestaurantId)
        .order_by_asc(menu_section::Column::Position)
        .all(snapshot)
        .await?;
    let mut items_by_section: HashMap<Uuid, Vec<menu_item::Model>> = HashMap::new();
    for item in select_items(restaurant_ids).all(snapshot).await? {
        items_by_section
            .entry(item.section_id)
            .or_default()
            .push(item);
    }

    let mut menus: HashMap<Uuid, Vec<MenuSection>> = HashMap::new();
    for section in sections {
        let items = items_by_section.remove(&section.id).unwrap_or_default();
        let menu = menus.entry(section.restaurant_id).or_default();
        menu.push(MenuSection::new(section, items));
    }
    Ok(menus)
}

pub async fn load_menu(
    snapshot: &impl ConnectionTrait,
    restaurant_id: Uuid,
) -> ApiResult<Vec<MenuSection>> {
    let mut menus = load_menus(snapshot, &[restaurant_id]).await?;
    Ok(menus.remove(&restaurant_id).unwrap_or_default())
}
