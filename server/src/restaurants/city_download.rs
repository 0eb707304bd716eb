//! Every restaurant of a city with its menu, for use offline.

use axum::Json;
use axum::extract::rejection::PathRejection;
use axum::extract::{Path, State};
use sea_orm::sea_query::ExprTrait;
use sea_orm::{
    ColumnTrait, DatabaseTransaction, EntityTrait, FromQueryResult, Order, QueryFilter,
    QuerySelect, Select, SelectExt,
};
use serde::Serialize;
use utoipa::ToSchema;

use super::public_types::{RestaurantDetail, load_restaurant_details};
use super::queries::select_approved_restaurants;
use crate::entities::city;
use crate::entities::restaurant::{self, Column};
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidQuery;
use crate::pagination::{Keyset, Page, PageQuery, encode_cursor};
use crate::state::SharedState;

/// Bounds the server's memory, and lets a page arrive within the app's timeout on a weak network.
const PAGE_MAX_BYTES: i64 = 1024 * 1024;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CityRestaurants {
    items: Vec<RestaurantDetail>,
    /// `null` on the last page.
    #[schema(required)]
    next_cursor: Option<String>,
    #[serde(flatten)]
    totals: CityTotals,
}

/// Totals of the whole city, on every page.
#[derive(Default, Serialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
struct CityTotals {
    total_count: i64,
    /// The uncompressed size of all pages.
    estimated_bytes: i64,
    photo_count: i64,
    /// The size of all photos' small files.
    estimated_photo_bytes: i64,
}

/// Lists a city's approved restaurants in full. Large menus make a page shorter than `limit`.
#[utoipa::path(
    get,
    path = "/cities/{id}/restaurants",
    tag = "public",
    params(("id" = String, Path), PageQuery),
    responses((status = OK, body = CityRestaurants)),
)]
pub async fn list_city_restaurants(
    State(state): State<SharedState>,
    path: Result<Path<String>, PathRejection>,
    ValidQuery(page_query): ValidQuery<PageQuery>,
) -> ApiResult<Json<CityRestaurants>> {
    let Path(city_id) = path.map_err(|_| ApiError::NotFound)?;
    let snapshot = state.database.begin_read().await?;
    if !city::Entity::find_by_id(&city_id).exists(&snapshot).await? {
        return Err(ApiError::NotFound);
    }
    let query = select_approved_restaurants().filter(Column::CityId.eq(city_id));
    // Ids never change, so a review that arrives between two pages makes the download skip nothing.
    let keyset = Keyset::new([Column::Id], Order::Asc, |row: &restaurant::Model| row.id);
    let mut page = page_query
        .fetch_page(&snapshot, query.clone(), keyset)
        .await?;
    truncate_to_byte_limit(&mut page);
    Ok(Json(CityRestaurants {
        items: load_restaurant_details(&snapshot, page.items).await?,
        next_cursor: page.next_cursor,
        totals: fetch_totals(&snapshot, query).await?,
    }))
}

/// Ends the page with the restaurant that reaches `PAGE_MAX_BYTES`.
fn truncate_to_byte_limit(page: &mut Page<restaurant::Model>) {
    let mut byte_count = 0;
    let last_index = page.items.iter().position(|restaurant| {
        byte_count += restaurant.estimated_byte_count;
        byte_count >= PAGE_MAX_BYTES
    });
    if let Some(index) = last_index
        && index + 1 < page.items.len()
    {
        page.next_cursor = Some(encode_cursor(&page.items[index].id));
        page.items.truncate(index + 1);
    }
}

async fn fetch_totals(
    snapshot: &DatabaseTransaction,
    query: Select<restaurant::Entity>,
) -> ApiResult<CityTotals> {
    let totals = query
        .select_only()
        .column_as(Column::Id.count(), "total_count")
        .column_as(
            Column::EstimatedByteCount.sum().if_null(0),
            "estimated_bytes",
        )
        .column_as(Column::PhotoCount.sum().if_null(0), "photo_count")
        .column_as(
            Column::PhotoByteCount.sum().if_null(0),
            "estimated_photo_bytes",
        )
        .into_model()
        .one(snapshot)
        .await?;
    Ok(totals.unwrap_or_default())
}
