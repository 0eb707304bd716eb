//! Categories and cities. Only migrations change them.

use axum::Json;
use axum::extract::State;
use sea_orm::{DerivePartialModel, EntityTrait, QueryOrder};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use crate::entities::{category, city};
use crate::error::ApiResult;
use crate::language::Translations;
use crate::pagination::List;
use crate::router::ApiRouter;
use crate::state::SharedState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_categories))
        .routes(routes!(list_cities))
}

#[derive(Serialize, ToSchema, DerivePartialModel)]
#[sea_orm(entity = "category::Entity")]
struct Category {
    id: String,
    names: Translations,
    /// A MaterialCommunityIcons name.
    icon: String,
}

#[derive(Serialize, ToSchema, DerivePartialModel)]
#[sea_orm(entity = "city::Entity")]
struct City {
    id: String,
    names: Translations,
    lat: f64,
    lng: f64,
}

/// Lists the restaurant categories in display order.
#[utoipa::path(get, path = "/categories", tag = "public", responses((status = OK, body = List<Category>)))]
async fn list_categories(State(state): State<SharedState>) -> ApiResult<Json<List<Category>>> {
    let query = category::Entity::find().order_by_asc(category::Column::Position);
    let items = query
        .into_partial_model()
        .all(&state.database.reader)
        .await?;
    Ok(Json(List { items }))
}

/// Lists the cities in display order.
#[utoipa::path(get, path = "/cities", tag = "public", responses((status = OK, body = List<City>)))]
async fn list_cities(State(state): State<SharedState>) -> ApiResult<Json<List<City>>> {
    let query = city::Entity::find().order_by_asc(city::Column::Position);
    let items = query
        .into_partial_model()
        .all(&state.database.reader)
        .await?;
    Ok(Json(List { items }))
}
