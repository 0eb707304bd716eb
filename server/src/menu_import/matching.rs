//! Finds the stored item that a row of the file stands for.

use std::collections::{HashMap, HashSet};

use unicode_normalization::UnicodeNormalization;
use uuid::Uuid;

use super::entries::{Entry, collapse_whitespace};
use super::row_error::{CellError, ErrorCode, Field};
use super::values::ItemValues;
use crate::menus::{MenuItem, MenuSection};

/// The folded section title, or `None` for the whole menu, and the folded item name.
type ItemKey = (Option<String>, String);

/// Removes differences of case, spacing, apostrophe shape and Unicode form.
pub fn fold_text(text: &str) -> String {
    let text = text.replace(['ʻ', 'ʼ', '‘', '’', '`', '´'], "'");
    let text: String = collapse_whitespace(&text).nfkc().collect();
    // Í is the capital of the Karakalpak ı.
    text.to_lowercase().replace('í', "ı")
}

fn create_item_key(section_title: Option<&str>, name: &str) -> ItemKey {
    (section_title.map(fold_text), fold_text(name))
}

/// The stored items and the rows that share one key.
#[derive(Default)]
struct Group<'a> {
    items: Vec<&'a MenuItem>,
    /// Counts invalid rows too, so that skipping them does not change what the others match.
    row_count: usize,
    valid_rows: Vec<&'a ItemValues>,
    /// The items whose weight is on no row.
    unlisted_items: Vec<&'a MenuItem>,
}

impl<'a> Group<'a> {
    /// Returns the items that the row can stand for, and whether that leaves no doubt.
    fn find_candidates(&self, values: &ItemValues) -> (Vec<&'a MenuItem>, bool) {
        let mut candidates = self.items.clone();
        if self.row_count == 1 && candidates.len() <= 1 {
            return (candidates, true);
        }
        candidates.retain(|item| values.matches_weight(item));
        let is_weight_unique = self
            .valid_rows
            .iter()
            .filter(|row| (row.weight, row.unit) == (values.weight, values.unit))
            .count()
            == 1;
        // A missing weight on either side may be the other side's weight.
        let may_be_unlisted_item = candidates.is_empty()
            && self
                .unlisted_items
                .iter()
                .any(|item| item.weight.is_none() || values.weight.flatten().is_none());
        let is_certain = is_weight_unique && candidates.len() <= 1 && !may_be_unlisted_item;
        (candidates, is_certain)
    }
}

pub struct ItemMatcher<'a> {
    groups: HashMap<ItemKey, Group<'a>>,
    matched_ids: HashSet<Uuid>,
}

impl<'a> ItemMatcher<'a> {
    pub fn new(menu: &'a [MenuSection], entries: &'a [Entry]) -> Self {
        let mut groups: HashMap<ItemKey, Group> = HashMap::new();
        for entry in entries {
            let key = create_item_key(entry.section_title.as_deref(), &entry.name);
            let group = groups.entry(key).or_default();
            group.row_count += 1;
            group.valid_rows.extend(&entry.values);
        }
        for section in menu {
            for item in &section.items {
                for section_title in [Some(section.title.as_str()), None] {
                    let key = create_item_key(section_title, &item.name);
                    groups.entry(key).and_modify(|group| group.items.push(item));
                }
            }
        }
        for group in groups.values_mut() {
            let is_listed = |item| group.valid_rows.iter().any(|row| row.matches_weight(item));
            let items = group.items.iter().copied();
            group.unlisted_items = items.filter(|item| !is_listed(*item)).collect();
        }
        Self {
            groups,
            matched_ids: HashSet::new(),
        }
    }

    /// Returns the stored item of `entry`, or `None` for a new item. No item is returned twice.
    pub fn match_entry(
        &mut self,
        entry: &Entry,
        values: &ItemValues,
    ) -> Result<Option<&'a MenuItem>, CellError> {
        let key = create_item_key(entry.section_title.as_deref(), &entry.name);
        let (candidates, is_certain) = self.groups[&key].find_candidates(values);
        if is_certain && candidates.is_empty() {
            return Ok(None);
        }
        // A row that would change nothing is safe even among duplicates, so any export imports back.
        let item = candidates
            .into_iter()
            .filter(|item| is_certain || values.matches_all_fields(item))
            .find(|item| !self.matched_ids.contains(&item.id))
            .ok_or_else(|| CellError::new(Field::Name, ErrorCode::AmbiguousMatch, &entry.name))?;
        self.matched_ids.insert(item.id);
        Ok(Some(item))
    }
}
