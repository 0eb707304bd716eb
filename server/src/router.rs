//! Joins the features' routes and wraps them in the shared middleware.

use axum::Router;
use axum::http::header;
use tower_http::compression::CompressionLayer;
use tower_http::cors::{AllowOrigin, Any, CorsLayer};
use utoipa::openapi::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::config::Config;
use crate::error::ApiError;
use crate::openapi::complete_document;
use crate::state::SharedState;

pub type ApiRouter = OpenApiRouter<SharedState>;

fn build_api_routes() -> ApiRouter {
    ApiRouter::new()
        .merge(crate::auth::build_routes())
        .merge(crate::health::build_routes())
        .merge(crate::reference::build_routes())
}

pub fn build_openapi() -> OpenApi {
    complete_document(build_api_routes().into_openapi())
}

pub fn build_router(state: SharedState) -> Router {
    Router::from(build_api_routes())
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .layer(CompressionLayer::new())
        .layer(build_cors_layer(&state.config))
        .with_state(state)
}

fn build_cors_layer(config: &Config) -> CorsLayer {
    let origins = config
        .cors_allowed_origins
        .iter()
        .filter_map(|origin| origin.0.parse().ok());
    CorsLayer::new()
        .allow_origin(AllowOrigin::list(origins))
        .allow_methods(Any)
        .allow_headers([
            header::AUTHORIZATION,
            header::CONTENT_TYPE,
            header::IF_NONE_MATCH,
        ])
        .expose_headers([header::ETAG])
}
