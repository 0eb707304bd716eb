//! The feed from which phones keep their copy of the catalog current.

use anyhow::Context;
use axum::Json;
use axum::response::Response;
use sea_orm::{
    ColumnTrait, DatabaseTransaction, EntityTrait, QueryFilter, QueryOrder, QuerySelect,
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::public_types::RestaurantSummary;
use crate::entities::{catalog_state, restaurant, restaurant_tombstone};
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidQuery;
use crate::pagination::{PageQuery, encode_cursor};
use crate::response_cache::{CacheableRequest, DataScope};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CatalogChanges {
    /// Restaurants that entered the guide or changed.
    items: Vec<RestaurantSummary>,
    /// Restaurants that left the guide.
    removed_ids: Vec<Uuid>,
    /// The `cursor` of the next request, also when `hasMore` is false.
    cursor: String,
    has_more: bool,
}

struct Change {
    sequence: i64,
    restaurant_id: Uuid,
    /// `None` for a removal.
    summary: Option<RestaurantSummary>,
}

/// Lists what changed in the catalog since `cursor`, or the whole catalog without one.
#[utoipa::path(
    get,
    path = "/restaurants/changes",
    tag = "public",
    params(PageQuery),
    responses((status = OK, body = CatalogChanges), (status = NOT_MODIFIED)),
)]
pub async fn list_catalog_changes(
    request: CacheableRequest,
    ValidQuery(page_query): ValidQuery<PageQuery>,
) -> ApiResult<Response> {
    request
        .get_response(DataScope::Catalog, |snapshot| {
            build_page(snapshot, page_query)
        })
        .await
}

async fn build_page(
    snapshot: DatabaseTransaction,
    page_query: PageQuery,
) -> ApiResult<Json<CatalogChanges>> {
    let catalog = catalog_state::Entity::find().one(&snapshot).await?;
    let catalog = catalog.context("catalog_state has no row")?;
    let (epoch, synced_sequence) = page_query.decode_cursor()?.unwrap_or((catalog.epoch, 0));
    if epoch != catalog.epoch || synced_sequence > catalog.change_sequence {
        return Err(ApiError::CursorExpired);
    }

    let mut changes = fetch_changes(&snapshot, synced_sequence, page_query.get_row_limit()).await?;
    let has_more = changes.len() > page_query.get_page_size();
    changes.truncate(page_query.get_page_size());
    let last_sequence = changes
        .last()
        .map_or(synced_sequence, |change| change.sequence);

    let mut page = CatalogChanges {
        items: Vec::new(),
        removed_ids: Vec::new(),
        cursor: encode_cursor(&(epoch, last_sequence)),
        has_more,
    };
    for change in changes {
        match change.summary {
            Some(summary) => page.items.push(summary),
            None => page.removed_ids.push(change.restaurant_id),
        }
    }
    Ok(Json(page))
}

/// Returns at least the first `row_limit` changes after `sequence`, oldest first. A restaurant
/// that was never approved has sequence 0, so it is never among them.
async fn fetch_changes(
    snapshot: &DatabaseTransaction,
    sequence: i64,
    row_limit: u64,
) -> ApiResult<Vec<Change>> {
    let restaurants = restaurant::Entity::find()
        .filter(restaurant::Column::ChangeSequence.gt(sequence.max(0)))
        .order_by_asc(restaurant::Column::ChangeSequence)
        .limit(row_limit)
        .all(snapshot)
        .await?;
    let tombstones = restaurant_tombstone::Entity::find()
        .filter(restaurant_tombstone::Column::ChangeSequence.gt(sequence))
        .order_by_asc(restaurant_tombstone::Column::ChangeSequence)
        .limit(row_limit)
        .all(snapshot)
        .await?;

    let updates = restaurants.into_iter().map(|restaurant| Change {
        sequence: restaurant.change_sequence,
        restaurant_id: restaurant.id,
        summary: restaurant.is_approved().then(|| restaurant.into()),
    });
    let deletions = tombstones.into_iter().map(|tombstone| Change {
        sequence: tombstone.change_sequence,
        restaurant_id: tombstone.restaurant_id,
        summary: None,
    });
    let mut changes: Vec<Change> = updates.chain(deletions).collect();
    changes.sort_by_key(|change| change.sequence);
    Ok(changes)
}
