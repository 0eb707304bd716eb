//! The list and the page of a restaurant.

use axum::Json;
use axum::extract::State;
use axum::response::{IntoResponse, Response};
use garde::Validate;
use sea_orm::{ColumnTrait, Order, QueryFilter, QueryTrait, Select};
use serde::Deserialize;
use utoipa::IntoParams;

use super::public_types::{RestaurantDetail, RestaurantSummary, load_restaurant_detail};
use super::queries::select_approved_restaurants;
use crate::entities::restaurant::{self, Column};
use crate::error::ApiResult;
use crate::extract::{PathId, ValidQuery};
use crate::limits::SEARCH_TEXT_MAX_LENGTH;
use crate::pagination::{Keyset, Page, PageQuery};
use crate::response_cache::{CacheableRequest, DataScope};
use crate::reviews::STARS_MAX;
use crate::search::{SearchFilter, SearchResult, search_restaurants};
use crate::state::SharedState;
use crate::validation::{check_length, check_range, trim_optional_text};

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct RestaurantFilter {
    /// A category id.
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[garde(skip)]
    category: Option<String>,
    /// A city id.
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[garde(skip)]
    city: Option<String>,
    /// The lowest `ratingAvg`. A value above 0 leaves out restaurants without reviews.
    #[garde(inner(custom(check_range(0, STARS_MAX))))]
    min_rating: Option<f64>,
    /// Words to find in the name, category, district and menu item names, in any script.
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[garde(inner(custom(check_length(0, SEARCH_TEXT_MAX_LENGTH))))]
    q: Option<String>,
}

impl RestaurantFilter {
    fn get_min_rating_tenths(&self) -> Option<i32> {
        self.min_rating.map(|rating| (rating * 10.0).ceil() as i32)
    }

    fn select_restaurants(self) -> Select<restaurant::Entity> {
        let min_tenths = self.get_min_rating_tenths();
        select_approved_restaurants()
            .apply_if(self.category, |query, id| {
                query.filter(Column::CategoryId.eq(id))
            })
            .apply_if(self.city, |query, id| query.filter(Column::CityId.eq(id)))
            .apply_if(min_tenths, |query, tenths| {
                query.filter(Column::RatingTenths.gte(tenths))
            })
    }
}

/// Lists approved restaurants, best rated first.
///
/// With `q`, name matches come first, then category and district matches, then menu matches.
#[utoipa::path(
    get,
    path = "/restaurants",
    tag = "public",
    params(RestaurantFilter, PageQuery),
    responses((status = OK, body = Page<SearchResult>), (status = NOT_MODIFIED)),
)]
pub async fn list_restaurants(
    State(state): State<SharedState>,
    request: CacheableRequest,
    ValidQuery(filter): ValidQuery<RestaurantFilter>,
    ValidQuery(page_query): ValidQuery<PageQuery>,
) -> ApiResult<Response> {
    if let Some(text) = &filter.q {
        // Not cached: a menu edit changes the results without changing the catalog's version.
        let search_filter = SearchFilter {
            min_rating_tenths: filter.get_min_rating_tenths().unwrap_or(0),
            category_id: filter.category,
            city_id: filter.city,
        };
        let snapshot = state.database.begin_read().await?;
        let page = search_restaurants(&snapshot, text, &search_filter, &page_query).await?;
        return Ok(Json(page).into_response());
    }
    let build_page = |snapshot| async move {
        let keyset = Keyset::new(
            [Column::RatingTenths, Column::RatingCount, Column::Id],
            Order::Desc,
            |row: &restaurant::Model| (row.rating_tenths, row.rating_count, row.id),
        );
        let query = filter.select_restaurants();
        let page: Page<RestaurantSummary> = page_query.fetch_page(&snapshot, query, keyset).await?;
        Ok(Json(page))
    };
    request.get_response(DataScope::Catalog, build_page).await
}

/// Returns an approved restaurant with its menu and active questionnaire.
#[utoipa::path(
    get,
    path = "/restaurants/{id}",
    tag = "public",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = RestaurantDetail), (status = NOT_MODIFIED)),
)]
pub async fn get_restaurant(request: CacheableRequest, PathId(id): PathId) -> ApiResult<Response> {
    let build_detail =
        |snapshot| async move { load_restaurant_detail(&snapshot, id).await.map(Json) };
    request
        .get_response(DataScope::Restaurant(id), build_detail)
        .await
}
