//! Works out what an import would change, and writes it.

use std::collections::HashMap;

use sea_orm::sea_query::OnConflict;
use sea_orm::{ActiveModelTrait, DatabaseTransaction, DbErr, EntityTrait, IntoActiveModel};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::entries::Entry;
use super::matching::{ItemMatcher, fold_text};
use super::price::PLAUSIBLE_PRICE_MIN_UZS;
use super::row_error::{CellError, ErrorCode, Field, RowError};
use crate::entities::menu_item::{self, WeightUnit};
use crate::entities::menu_section;
use crate::error::ApiResult;
use crate::limits::{ITEM_MAX_COUNT, SECTION_MAX_COUNT};
use crate::menus::{MenuItem, MenuSection};
use crate::validation::ensure_count_within;

/// Keeps a statement under SQLite's limit on bound parameters.
const WRITE_BATCH_SIZE: usize = 200;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportedSection {
    title: String,
    is_new: bool,
    items: Vec<ImportedItem>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ImportedItem {
    row: usize,
    action: ImportAction,
    name: String,
    /// Empty when the item has none.
    description: String,
    price_uzs: i32,
    /// The stored price; `null` for a new item.
    #[schema(required)]
    previous_price_uzs: Option<i32>,
    #[schema(required)]
    weight: Option<f64>,
    #[schema(required)]
    unit: Option<WeightUnit>,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ImportAction {
    Add,
    Update,
    Unchanged,
}

struct PlannedSection {
    model: menu_section::Model,
    folded_title: String,
    is_new: bool,
    item_count: i32,
    imported_items: Vec<ImportedItem>,
}

#[derive(Default)]
pub struct ImportPlan {
    restaurant_id: Uuid,
    /// The section of new items that the file puts in none.
    default_section_title: &'static str,
    /// The stored sections, then the new ones.
    sections: Vec<PlannedSection>,
    /// Has an entry for every stored and every new item.
    section_index_by_item: HashMap<Uuid, usize>,
    changed_items: Vec<menu_item::Model>,
    errors: Vec<RowError>,
}

impl ImportPlan {
    /// Fails when the menu would exceed its limits.
    pub fn new(
        restaurant_id: Uuid,
        menu: &[MenuSection],
        entries: &[Entry],
        default_section_title: &'static str,
    ) -> ApiResult<Self> {
        let mut plan = Self {
            restaurant_id,
            default_section_title,
            ..Self::default()
        };
        for section in menu {
            plan.add_section(Some(section.id), &section.title, &section.items);
        }
        let mut matcher = ItemMatcher::new(menu, entries);
        for entry in entries {
            if let Err(cause) = plan.add_entry(entry, &mut matcher) {
                let location = entry.location.clone();
                plan.errors.push(RowError { location, cause });
            }
            ensure_count_within("sections", plan.sections.len(), SECTION_MAX_COUNT)?;
            ensure_count_within("items", plan.section_index_by_item.len(), ITEM_MAX_COUNT)?;
        }
        Ok(plan)
    }

    fn add_entry(&mut self, entry: &Entry, matcher: &mut ItemMatcher) -> Result<(), CellError> {
        let values = entry.values.as_ref().map_err(CellError::clone)?;
        let stored_item = matcher.match_entry(entry, values)?;
        let previous_price_uzs = stored_item.map(|item| item.price_uzs);
        if (1..PLAUSIBLE_PRICE_MIN_UZS).contains(&values.price_uzs)
            && previous_price_uzs != Some(values.price_uzs)
        {
            let value = values.price_uzs.to_string();
            return Err(CellError::new(
                Field::Price,
                ErrorCode::PriceInThousands,
                &value,
            ));
        }

        let action = match stored_item {
            Some(item) if values.matches_all_fields(item) => ImportAction::Unchanged,
            Some(_) => ImportAction::Update,
            None => ImportAction::Add,
        };
        let (section_index, item) = match stored_item {
            Some(item) => (self.section_index_by_item[&item.id], item.clone()),
            None => self.append_item(entry),
        };
        let item = values.merge_into(item);
        let section = &mut self.sections[section_index];
        section.imported_items.push(ImportedItem {
            row: entry.location.row,
            action,
            name: item.name.clone(),
            description: item.description.clone().unwrap_or_default(),
            price_uzs: item.price_uzs,
            previous_price_uzs,
            weight: item.weight,
            unit: item.unit,
        });
        if action != ImportAction::Unchanged {
            self.changed_items
                .push(convert_to_row(item, section.model.id));
        }
        Ok(())
    }

    /// Returns the index of the entry's section, and a new item at its end with only a name.
    fn append_item(&mut self, entry: &Entry) -> (usize, MenuItem) {
        let title = entry.section_title.as_deref();
        let section_index = self.find_or_add_section(title.unwrap_or(self.default_section_title));
        let section = &mut self.sections[section_index];
        let item = MenuItem {
            id: Uuid::new_v4(),
            position: section.item_count,
            name: entry.name.clone(),
            available: true,
            ..MenuItem::default()
        };
        section.item_count += 1;
        self.section_index_by_item.insert(item.id, section_index);
        (section_index, item)
    }

    fn find_or_add_section(&mut self, title: &str) -> usize {
        let folded_title = fold_text(title);
        let mut sections = self.sections.iter();
        sections
            .position(|section| section.folded_title == folded_title)
            .unwrap_or_else(|| self.add_section(None, title, &[]))
    }

    /// Returns the section's index. A new section has no `stored_id`.
    fn add_section(&mut self, stored_id: Option<Uuid>, title: &str, items: &[MenuItem]) -> usize {
        let index = self.sections.len();
        self.section_index_by_item
            .extend(items.iter().map(|item| (item.id, index)));
        self.sections.push(PlannedSection {
            model: menu_section::Model {
                id: stored_id.unwrap_or_else(Uuid::new_v4),
                restaurant_id: self.restaurant_id,
                title: title.to_owned(),
                position: index as i32,
            },
            folded_title: fold_text(title),
            is_new: stored_id.is_none(),
            item_count: items.len() as i32,
            imported_items: Vec::new(),
        });
        index
    }

    pub fn has_changes(&self) -> bool {
        !self.changed_items.is_empty()
    }

    pub fn has_errors(&self) -> bool {
        !self.errors.is_empty()
    }

    pub async fn write_changes(&self, transaction: &DatabaseTransaction) -> Result<(), DbErr> {
        use menu_item::Column::{Description, Id, PriceUzs, Unit, Weight};

        for section in self.sections.iter().filter(|section| section.is_new) {
            let model = section.model.clone().into_active_model();
            model.insert(transaction).await?;
        }
        let mut on_conflict = OnConflict::column(Id);
        on_conflict.update_columns([PriceUzs, Description, Weight, Unit]);
        for batch in self.changed_items.chunks(WRITE_BATCH_SIZE) {
            let models = batch.iter().map(|item| item.clone().into_active_model());
            menu_item::Entity::insert_many(models)
                .on_conflict(on_conflict.clone())
                .exec_without_returning(transaction)
                .await?;
        }
        Ok(())
    }

    /// Returns the sections that the file has rows for, in menu order, and the invalid rows.
    pub fn into_preview(self) -> (Vec<ImportedSection>, Vec<RowError>) {
        let sections = self
            .sections
            .into_iter()
            .filter(|section| !section.imported_items.is_empty())
            .map(|section| ImportedSection {
                title: section.model.title,
                is_new: section.is_new,
                items: section.imported_items,
            });
        (sections.collect(), self.errors)
    }
}

fn convert_to_row(item: MenuItem, section_id: Uuid) -> menu_item::Model {
    menu_item::Model {
        id: item.id,
        section_id,
        position: item.position,
        name: item.name,
        price_uzs: item.price_uzs,
        available: item.available,
        weight: item.weight,
        unit: item.unit,
        photo_id: item.photo,
        description: item.description,
    }
}
