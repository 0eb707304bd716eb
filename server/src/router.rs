//! Joins the features' routes and wraps them in the shared middleware.

use axum::Router;
use axum::http::{HeaderValue, header};
use axum::middleware::{from_fn, from_fn_with_state, map_request};
use tower::ServiceBuilder;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use tower_http::cors::{AllowOrigin, Any, CorsLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use utoipa::openapi::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::config::Config;
use crate::error::ApiError;
use crate::middleware::{
    convert_panic, limit_anonymous_writes, limit_upload_memory, log_request,
    normalize_accept_encoding,
};
use crate::openapi::complete_document;
use crate::state::SharedState;

pub type ApiRouter = OpenApiRouter<SharedState>;

fn build_api_routes() -> ApiRouter {
    ApiRouter::new()
        .merge(crate::app_links::build_routes())
        .merge(crate::auth::build_routes())
        .merge(crate::events::build_routes())
        .merge(crate::exports::build_routes())
        .merge(crate::health::build_routes())
        .merge(crate::menu_import::build_routes())
        .merge(crate::menus::build_routes())
        .merge(crate::photos::build_routes())
        .merge(crate::questionnaires::build_routes())
        .merge(crate::reference::build_routes())
        .merge(crate::restaurants::build_routes())
        .merge(crate::reviews::build_routes())
        .merge(crate::table_codes::build_routes())
        .merge(crate::web_menu::build_routes())
}

pub fn build_openapi() -> OpenApi {
    complete_document(build_api_routes().into_openapi())
}

pub fn build_router(state: SharedState) -> Router {
    apply_middleware(build_api_routes().into(), state)
}

/// A request passes through the layers from the first to the last.
pub fn apply_middleware(routes: Router<SharedState>, state: SharedState) -> Router {
    // One stack, because each `Router::layer` call adds a box that is cloned for every request.
    let layers = ServiceBuilder::new()
        .layer(build_cors_layer(&state.config))
        .layer(from_fn(log_request))
        .layer(CatchPanicLayer::custom(convert_panic))
        .layer(from_fn_with_state(state.clone(), limit_anonymous_writes))
        .layer(from_fn_with_state(state.clone(), limit_upload_memory))
        .layer(map_request(normalize_accept_encoding))
        .layer(CompressionLayer::new())
        // Without this header, a phone's HTTP cache keeps private responses on disk after sign-out.
        .layer(SetResponseHeaderLayer::if_not_present(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ));
    routes
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .layer(layers)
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
        .expose_headers([header::ETAG, header::RETRY_AFTER])
}
