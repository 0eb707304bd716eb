//! Reads one page of matching restaurants with their matching items.

use sea_orm::{ConnectionTrait, DatabaseTransaction, FromQueryResult, QueryResult, raw_sql};
use serde::Serialize;
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;

use super::document::{Document, MatchedItem};
use super::query::Tier;
use super::text::{Term, parse_terms};
use crate::entities::restaurant::{self, PhotoIds, RatingDistribution, WeeklyHours};
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::restaurants::public_types::RestaurantSummary;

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

/// The columns of `restaurants` that a summary needs.
#[derive(FromQueryResult)]
struct SummaryColumns {
    id: Uuid,
    name: String,
    category_id: Option<String>,
    city_id: Option<String>,
    district: Option<String>,
    lat: Option<f64>,
    lng: Option<f64>,
    photos: PhotoIds,
    hours: Option<WeeklyHours>,
    rating_distribution: RatingDistribution,
}

impl From<SummaryColumns> for RestaurantSummary {
    fn from(columns: SummaryColumns) -> Self {
        Self::from(restaurant::Model {
            id: columns.id,
            name: columns.name,
            category_id: columns.category_id,
            city_id: columns.city_id,
            district: columns.district,
            lat: columns.lat,
            lng: columns.lng,
            photos: columns.photos,
            hours: columns.hours,
            rating_count: columns.rating_distribution.count_ratings(),
            rating_distribution: columns.rating_distribution,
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
    let mut matches: Vec<Match> = Vec::new();
    let mut batch_size = page_query.get_row_limit();
    while let Some((tier, last_sort_key)) = position
        && matches.len() <= page_query.get_page_size()
    {
        let fts_query = tier.build_fts_query(terms) + &fts_filter;
        // A tier's query also finds the matches of the earlier tiers, which need no second reading.
        let matched_keys: Value = matches.iter().map(|entry| entry.sort_key).collect();
        let row_limit = batch_size - matches.len() as u64;
        // The rowid is the document's sort_key, (50 - rating_tenths) << 32 | id, so its upper bound
        // applies the minimum rating.
        let statement = raw_sql!(
            Sqlite,
            "SELECT sort_key, document.name_key, document.details_key, document.item_keys, item_ids,
                 item_values, restaurants.id, name, restaurants.category_id, restaurants.city_id,
                 district, lat, lng, photos, hours, rating_distribution
             FROM search_index({fts_query})
             CROSS JOIN search_documents AS document ON document.id = search_index.rowid & 0xFFFFFFFF
             CROSS JOIN restaurants ON restaurants.id = restaurant_id
             WHERE search_index.rowid > {last_sort_key}
                 AND search_index.rowid < ((51 - {filter.min_rating_tenths}) << 32)
                 AND search_index.rowid NOT IN (SELECT value FROM json_each({matched_keys}))
                 AND status = 'approved'
             ORDER BY search_index.rowid
             LIMIT {row_limit}"
        );
        let rows = snapshot.query_all_raw(statement).await?;
        if let Some(last_row) = rows.get(row_limit as usize - 1) {
            position = Some((tier, Document::from_row(last_row)?.sort_key));
            batch_size = (batch_size * 2).min(BATCH_MAX_SIZE);
        } else {
            position = tier.get_next().map(|next_tier| (next_tier, 0));
        }
        for row in &rows {
            matches.extend(read_match(row, terms, tier)?);
        }
    }
    Ok(matches)
}

fn read_match(row: &QueryResult, terms: &[Term], tier: Tier) -> ApiResult<Option<Match>> {
    let document = Document::from_row(row)?;
    let Some(matched_items) = document.find_matched_items(terms, tier)? else {
        return Ok(None);
    };
    Ok(Some(Match {
        tier,
        sort_key: document.sort_key,
        result: SearchResult {
            summary: SummaryColumns::from_query_result(row, "")?.into(),
            matched_items,
        },
    }))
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
