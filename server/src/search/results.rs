//! Reads one page of matching restaurants with their matching items.

use anyhow::Context;
use bstr::ByteSlice;
use sea_orm::{DatabaseTransaction, FromQueryResult, raw_sql};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::query::Tier;
use super::text::{Term, parse_terms};
use crate::entities::restaurant::{self, PhotoIds, RatingDistribution, WeeklyHours};
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::restaurants::public_types::RestaurantSummary;

const MATCHED_ITEM_MAX_COUNT: usize = 3;
const BATCH_MAX_SIZE: u64 = 500;

pub struct SearchFilter {
    pub category_id: Option<String>,
    pub city_id: Option<String>,
    pub min_rating_tenths: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SearchResult {
    #[serde(flatten)]
    summary: RestaurantSummary,
    /// Present with `q`: the first 3 matching items, or none when only the restaurant matched.
    #[schema(required = false)]
    matched_items: Vec<MatchedItem>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MatchedItem {
    id: Uuid,
    name: String,
    price_uzs: i32,
}

/// Returns approved restaurants by tier, and best rated first within a tier.
pub async fn search_restaurants(
    snapshot: &DatabaseTransaction,
    text: &str,
    filter: &SearchFilter,
    page_query: &PageQuery,
) -> ApiResult<Page<SearchResult>> {
    let matches = find_matches(snapshot, &parse_terms(text), filter, page_query).await?;
    Ok(page_query.build_page(matches, |entry| (entry.tier, entry.sort_key)))
}

struct Match {
    tier: Tier,
    sort_key: i64,
    result: SearchResult,
}

impl From<Match> for SearchResult {
    fn from(entry: Match) -> Self {
        entry.result
    }
}

/// A document that the index returned, with the columns of its restaurant's summary.
#[derive(FromQueryResult)]
struct Candidate {
    sort_key: i64,
    name_key: String,
    details_key: String,
    item_keys: Vec<u8>,
    item_ids: Vec<u8>,
    item_values: Vec<u8>,
    id: Uuid,
    name: String,
    category_id: Option<String>,
    city_id: Option<String>,
    district: Option<String>,
    lat: Option<f64>,
    lng: Option<f64>,
    photos: PhotoIds,
    hours: Option<WeeklyHours>,
    rating_count: i32,
    rating_distribution: RatingDistribution,
}

impl Candidate {
    /// Returns `None` when the restaurant belongs to an earlier tier, or when the terms are spread
    /// over several items, which an index of whole restaurants cannot tell.
    fn into_match(self, terms: &[Term], tier: Tier) -> ApiResult<Option<Match>> {
        let all_terms: Vec<&Term> = terms.iter().collect();
        let mut item_terms = all_terms.clone();
        item_terms.retain(|term| !term.matches_key(&self.name_key));
        let is_name_match = item_terms.is_empty();
        item_terms.retain(|term| !term.matches_key(&self.details_key));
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
        let items = item_indexes.into_iter().take(MATCHED_ITEM_MAX_COUNT);
        Ok(Some(Match {
            tier,
            sort_key: self.sort_key,
            result: SearchResult {
                matched_items: items
                    .map(|index| self.read_item(index))
                    .collect::<anyhow::Result<_>>()?,
                summary: self.into_summary(),
            },
        }))
    }

    /// Returns the sorted indexes of the items that match all of `terms`.
    fn find_item_indexes(&self, terms: &[&Term]) -> Vec<usize> {
        terms
            .iter()
            .map(|term| term.find_matching_lines(&self.item_keys))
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

    fn into_summary(self) -> RestaurantSummary {
        RestaurantSummary::from(restaurant::Model {
            id: self.id,
            name: self.name,
            category_id: self.category_id,
            city_id: self.city_id,
            district: self.district,
            lat: self.lat,
            lng: self.lng,
            photos: self.photos,
            hours: self.hours,
            rating_count: self.rating_count,
            rating_distribution: self.rating_distribution,
            ..restaurant::Model::default()
        })
    }
}

/// Reads the index in batches, tier by tier, until the page is full.
async fn find_matches(
    snapshot: &DatabaseTransaction,
    terms: &[Term],
    filter: &SearchFilter,
    page_query: &PageQuery,
) -> ApiResult<Vec<Match>> {
    let mut position = page_query.decode_cursor()?.or(Some((Tier::Name, 0)));
    let Some(fts_filter) = build_fts_filter(filter).filter(|_| !terms.is_empty()) else {
        return Ok(Vec::new());
    };
    let mut matches = Vec::new();
    let mut batch_size = page_query.get_row_limit();
    while let Some((tier, last_sort_key)) = position
        && matches.len() <= page_query.get_page_size()
    {
        let fts_query = tier.build_fts_query(terms) + &fts_filter;
        // The upper bound is the first sort_key below the minimum rating; see search_documents.
        let statement = raw_sql!(
            Sqlite,
            "SELECT sort_key, document.name_key, document.details_key, document.item_keys, item_ids,
                 item_values, restaurants.id, name, restaurants.category_id, restaurants.city_id,
                 district, lat, lng, photos, hours, rating_count, rating_distribution
             FROM search_index({fts_query})
             CROSS JOIN search_documents AS document ON sort_key = search_index.rowid
             CROSS JOIN restaurants ON restaurants.id = restaurant_id
             WHERE search_index.rowid > {last_sort_key}
                 AND search_index.rowid < ((51 - {filter.min_rating_tenths}) << 32)
                 AND status = 'approved'
             ORDER BY search_index.rowid
             LIMIT {batch_size}"
        );
        let candidates = Candidate::find_by_statement(statement)
            .all(snapshot)
            .await?;
        if let Some(last_candidate) = candidates.get(batch_size as usize - 1) {
            position = Some((tier, last_candidate.sort_key));
            batch_size = (batch_size * 2).min(BATCH_MAX_SIZE);
        } else {
            position = tier.get_next().map(|next_tier| (next_tier, 0));
        }
        for candidate in candidates {
            matches.extend(candidate.into_match(terms, tier)?);
        }
    }
    Ok(matches)
}

/// Returns conditions to append to an FTS5 query, or `None` when a value cannot be an id.
fn build_fts_filter(filter: &SearchFilter) -> Option<String> {
    let is_id_character = |character| matches!(character, 'a'..='z' | '0'..='9' | '-');
    [
        ("category_id", &filter.category_id),
        ("city_id", &filter.city_id),
    ]
    .into_iter()
    .filter_map(|(column, id)| Some((column, id.as_deref()?)))
    .map(|(column, id)| {
        let is_valid_id = id.chars().all(is_id_character);
        is_valid_id.then(|| format!(" AND {column} : \"{id}\""))
    })
    .collect()
}
