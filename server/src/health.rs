//! The route that monitors poll.

use axum::Json;
use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use crate::error::ApiResult;
use crate::router::ApiRouter;
use crate::state::SharedState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_health))
}

#[derive(Serialize, ToSchema)]
struct Health {
    version: &'static str,
}

/// Checks that the server can reach its database.
#[utoipa::path(get, path = "/health", tag = "public", responses((status = OK, body = Health)))]
async fn get_health(State(state): State<SharedState>) -> ApiResult<Json<Health>> {
    state.database.reader.ping().await?;
    Ok(Json(Health {
        version: env!("CARGO_PKG_VERSION"),
    }))
}
