//! Matches a query's terms against one row of `search_documents`.

use anyhow::Context;
use bstr::ByteSlice;
use sea_orm::QueryResult;
use sea_orm::sqlx::Row;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::query::Tier;
use super::text::Term;

const MATCHED_ITEM_MAX_COUNT: usize = 3;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MatchedItem {
    id: Uuid,
    name: String,
    price_uzs: i32,
}

/// Borrows its columns from the row: they hold a whole menu, of which a result needs three items.
pub struct Document<'row> {
    pub sort_key: i64,
    name_key: &'row str,
    details_key: &'row str,
    item_keys: &'row [u8],
    item_ids: &'row [u8],
    item_values: &'row [u8],
}

impl<'row> Document<'row> {
    pub fn from_row(row: &'row QueryResult) -> anyhow::Result<Self> {
        let row = row.try_as_sqlite_row().context("row is not from SQLite")?;
        Ok(Self {
            sort_key: row.try_get("sort_key")?,
            name_key: row.try_get("name_key")?,
            details_key: row.try_get("details_key")?,
            item_keys: row.try_get("item_keys")?,
            item_ids: row.try_get("item_ids")?,
            item_values: row.try_get("item_values")?,
        })
    }

    /// Returns the first items that match `terms`. Returns `None` when the restaurant belongs to
    /// a tier before `tier`, or when the terms are spread over several items, which an index of
    /// whole restaurants cannot tell.
    pub fn find_matched_items(
        &self,
        terms: &[Term],
        tier: Tier,
    ) -> anyhow::Result<Option<Vec<MatchedItem>>> {
        let all_terms: Vec<&Term> = terms.iter().collect();
        let mut item_terms = all_terms.clone();
        item_terms.retain(|term| !term.matches_key(self.name_key));
        let is_name_match = item_terms.is_empty();
        item_terms.retain(|term| !term.matches_key(self.details_key));
        let best_tier = match (is_name_match, item_terms.is_empty()) {
            (true, _) => Tier::Name,
            (false, true) => Tier::Profile,
            (false, false) => Tier::Menu,
        };
        if best_tier != tier {
            return Ok(None);
        }

        let mut item_indexes = self.find_item_indexes(&all_terms);
        if item_indexes.is_empty() && tier == Tier::Menu && item_terms.len() < all_terms.len() {
            item_indexes = self.find_item_indexes(&item_terms);
        }
        if item_indexes.is_empty() && tier == Tier::Menu {
            return Ok(None);
        }
        item_indexes.truncate(MATCHED_ITEM_MAX_COUNT);
        let items = item_indexes.into_iter().map(|index| self.read_item(index));
        Ok(Some(items.collect::<anyhow::Result<_>>()?))
    }

    /// Returns the sorted indexes of the items that match all of `terms`.
    fn find_item_indexes(&self, terms: &[&Term]) -> Vec<usize> {
        terms
            .iter()
            .map(|term| term.find_matching_lines(self.item_keys))
            .reduce(|mut indexes, other_indexes| {
                indexes.retain(|index| other_indexes.binary_search(index).is_ok());
                indexes
            })
            .unwrap_or_default()
    }

    fn read_item(&self, index: usize) -> anyhow::Result<MatchedItem> {
        let (ids, _) = self.item_ids.as_chunks();
        let line = self.item_values.lines().nth(index);
        let json = line.with_context(|| format!("item_values has no line {index}"))?;
        let (name, price_uzs) = serde_json::from_slice(json)?;
        Ok(MatchedItem {
            id: Uuid::from_bytes(ids[index]),
            name,
            price_uzs,
        })
    }
}
