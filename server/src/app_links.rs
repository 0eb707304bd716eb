//! The association files that let Android and iOS open table links in the app.

use axum::Json;
use axum::extract::State;
use serde_json::{Value, json};
use utoipa_axum::routes;

use crate::error::{ApiError, ApiResult};
use crate::router::ApiRouter;
use crate::state::SharedState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_android_association))
        .routes(routes!(get_apple_association))
}

/// Android's Digital Asset Links file; 404 without `ANDROID_CERT_FINGERPRINTS`.
#[utoipa::path(
    get,
    path = "/.well-known/assetlinks.json",
    tag = "public",
    responses((status = OK, body = Vec<Object>)),
)]
async fn get_android_association(State(state): State<SharedState>) -> ApiResult<Json<Value>> {
    let config = &state.config;
    if config.android_cert_fingerprints.is_empty() {
        return Err(ApiError::NotFound);
    }
    Ok(Json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": config.android_package_name,
            "sha256_cert_fingerprints": config.android_cert_fingerprints,
        },
    }])))
}

/// Apple's associated domains file; 404 without `IOS_APP_ID`.
#[utoipa::path(
    get,
    path = "/.well-known/apple-app-site-association",
    tag = "public",
    responses((status = OK, body = Object)),
)]
async fn get_apple_association(State(state): State<SharedState>) -> ApiResult<Json<Value>> {
    let app_id = state.config.ios_app_id.as_ref().ok_or(ApiError::NotFound)?;
    Ok(Json(json!({
        "applinks": { "details": [{ "appIDs": [app_id], "components": [{ "/": "/r/*" }] }] },
    })))
}
