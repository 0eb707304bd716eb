//! What a curator reads about restaurants.

use axum::Json;
use axum::extract::State;
use garde::Validate;
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, Order, PaginatorTrait, QueryFilter, QueryTrait,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::queries::find_restaurant;
use super::staff_types::{ProfileDetails, RestaurantOverview};
use crate::auth::Curator;
use crate::entities::restaurant::{self, Column, RestaurantStatus};
use crate::entities::user;
use crate::error::{ApiError, ApiResult};
use crate::extract::{PathId, ValidQuery};
use crate::limits::SEARCH_TEXT_MAX_LENGTH;
use crate::menus::{MenuSection, load_menu};
use crate::pagination::{CountedPage, Keyset, PageQuery};
use crate::search::build_profile_condition;
use crate::state::SharedState;
use crate::validation::{check_length, trim_optional_text};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CuratorRestaurant {
    #[serde(flatten)]
    overview: RestaurantOverview,
    #[schema(required)]
    cover_photo: Option<Uuid>,
}

impl From<restaurant::Model> for CuratorRestaurant {
    fn from(restaurant: restaurant::Model) -> Self {
        Self {
            cover_photo: restaurant.photos.0.first().copied(),
            overview: restaurant.into(),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CuratorRestaurantDetail {
    #[serde(flatten)]
    restaurant: CuratorRestaurant,
    #[serde(flatten)]
    details: ProfileDetails,
    menu: Vec<MenuSection>,
    owner_email: String,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CuratorRestaurantFilter {
    #[garde(skip)]
    status: Option<RestaurantStatus>,
    /// Words to find in the name, category and district, in any script.
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[garde(inner(custom(check_length(0, SEARCH_TEXT_MAX_LENGTH))))]
    q: Option<String>,
}

/// Lists restaurants of any status by name.
///
/// With `status=pending`, those that were approved before come first, then the longest waiting.
#[utoipa::path(
    get,
    path = "/curator/restaurants",
    tag = "curator",
    security(("session" = [])),
    params(CuratorRestaurantFilter, PageQuery),
    responses((status = OK, body = CountedPage<CuratorRestaurant>)),
)]
pub async fn list_curator_restaurants(
    State(state): State<SharedState>,
    _: Curator,
    ValidQuery(filter): ValidQuery<CuratorRestaurantFilter>,
    ValidQuery(page_query): ValidQuery<PageQuery>,
) -> ApiResult<Json<CountedPage<CuratorRestaurant>>> {
    let query = restaurant::Entity::find()
        .apply_if(filter.status, |query, status| {
            query.filter(Column::Status.eq(status))
        })
        .apply_if(filter.q, |query, text| {
            query.filter(build_profile_condition(&text))
        });
    let snapshot = state.database.begin_read().await?;
    let total_count = query.clone().count(&snapshot).await?;
    let page = if filter.status == Some(RestaurantStatus::Pending) {
        let columns = [
            Column::FirstApprovedAt.is_null(),
            Column::SubmittedAt.into_expr(),
            Column::Id.into_expr(),
        ];
        let keyset = Keyset::new(columns, Order::Asc, |row: &restaurant::Model| {
            (row.first_approved_at.is_none(), row.submitted_at, row.id)
        });
        page_query.fetch_page(&snapshot, query, keyset).await?
    } else {
        let columns = [Column::Name, Column::Id];
        let keyset = Keyset::new(columns, Order::Asc, |row: &restaurant::Model| {
            (row.name.clone(), row.id)
        });
        page_query.fetch_page(&snapshot, query, keyset).await?
    };
    Ok(Json(CountedPage::new(page, total_count)))
}

/// Returns a restaurant of any status with its menu and its owner's e-mail address.
#[utoipa::path(
    get,
    path = "/curator/restaurants/{id}",
    tag = "curator",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = CuratorRestaurantDetail)),
)]
pub async fn get_curator_restaurant(
    State(state): State<SharedState>,
    _: Curator,
    PathId(id): PathId,
) -> ApiResult<Json<CuratorRestaurantDetail>> {
    load_curator_detail(&state.database.begin_read().await?, id).await
}

pub async fn load_curator_detail(
    snapshot: &impl ConnectionTrait,
    id: Uuid,
) -> ApiResult<Json<CuratorRestaurantDetail>> {
    let restaurant = find_restaurant(snapshot, id).await?;
    let owner = user::Entity::find_by_id(restaurant.owner_id)
        .one(snapshot)
        .await?;
    Ok(Json(CuratorRestaurantDetail {
        restaurant: restaurant.clone().into(),
        details: restaurant.into(),
        menu: load_menu(snapshot, id).await?,
        owner_email: owner.ok_or(ApiError::NotFound)?.email,
    }))
}
