//! The HTML menu that a table code opens without the app. It has no script, sets no cookie and
//! loads nothing from another host.

mod accept_language;
mod format;
mod pages;
mod strings;

use std::sync::LazyLock;

use askama::Template;
use axum::extract::{RawQuery, State};
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::{AppendHeaders, Html, IntoResponse, Response};
use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use chrono::Datelike;
use sha2::{Digest, Sha256};
use utoipa_axum::routes;
use uuid::Uuid;

use self::accept_language::{negotiate_language, parse_language_tag};
use self::pages::{MenuPage, NotFoundPage, PageOptions};
use self::strings::get_strings;
use crate::clock::TASHKENT_OFFSET;
use crate::error::{ApiError, ApiResult};
use crate::extract::PathId;
use crate::response_cache::{CacheableRequest, DataScope};
use crate::router::ApiRouter;
use crate::state::{AppState, SharedState};
use crate::table_codes::TOKEN_LENGTH;

const STYLESHEET: &str = include_str!("../../templates/web_menu/style.css");

/// Browsers hash the parsed text, in which every line ending is LF.
static STYLESHEET_HASH: LazyLock<String> =
    LazyLock::new(|| BASE64_STANDARD.encode(Sha256::digest(STYLESHEET.replace("\r\n", "\n"))));

static CONTENT_SECURITY_POLICY: LazyLock<String> = LazyLock::new(|| {
    let hash = STYLESHEET_HASH.as_str();
    format!(
        "default-src 'none'; style-src 'sha256-{hash}'; img-src 'self' data:; \
         base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    )
});

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_web_menu))
}

/// Returns an approved restaurant's menu as a web page.
#[utoipa::path(
    get,
    path = "/r/{id}",
    tag = "public",
    params(
        ("id" = Uuid, Path),
        ("t" = Option<String>, Query, description = "A table token, which the link to the app keeps."),
        ("language" = Option<String>, Query, description = "Overrides `Accept-Language`."),
    ),
    responses(
        (status = OK, content_type = "text/html"),
        (status = NOT_MODIFIED),
        (status = NOT_FOUND, content_type = "text/html"),
    ),
)]
async fn get_web_menu(
    State(state): State<SharedState>,
    request: CacheableRequest,
    path_id: ApiResult<PathId>,
    RawQuery(query): RawQuery,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let options = parse_page_options(&query.unwrap_or_default(), &headers);
    let result = match path_id {
        Ok(PathId(id)) => get_menu_response(&state, request, id, &options).await,
        Err(error) => Err(error),
    };
    let response = match result {
        Err(ApiError::NotFound) => (
            StatusCode::NOT_FOUND,
            render_page(&NotFoundPage::new(&options))?,
        )
            .into_response(),
        result => result?,
    };
    let page_headers = AppendHeaders([
        (
            header::CONTENT_SECURITY_POLICY,
            CONTENT_SECURITY_POLICY.as_str(),
        ),
        // The URL holds the table token, which the map sites must not receive.
        (header::REFERRER_POLICY, "no-referrer"),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
        (header::VARY, "accept-language"),
    ]);
    Ok((page_headers, response).into_response())
}

/// Ignores an invalid parameter, so that a damaged link still opens the menu.
fn parse_page_options(query: &str, headers: &HeaderMap) -> PageOptions {
    let find_parameter = |name: &str| {
        let mut pairs = url::form_urlencoded::parse(query.as_bytes());
        pairs.find_map(|(key, value)| (key == name).then(|| value.into_owned()))
    };
    PageOptions {
        language: find_parameter("language")
            .and_then(|tag| parse_language_tag(&tag))
            .unwrap_or_else(|| negotiate_language(headers)),
        table_token: find_parameter("t").filter(|token| {
            token.len() == TOKEN_LENGTH && token.bytes().all(|byte| byte.is_ascii_alphanumeric())
        }),
    }
}

/// The cache key holds the whole URL, so a page with a table token is served only for that token.
async fn get_menu_response(
    state: &AppState,
    mut request: CacheableRequest,
    id: Uuid,
    options: &PageOptions,
) -> ApiResult<Response> {
    let today = state
        .clock
        .now()
        .with_timezone(&TASHKENT_OFFSET)
        .date_naive();
    let language_code = get_strings(options.language).language_code;
    // A 304 carries the current policy, which would block the stylesheet of an older page.
    request.variant = format!("{language_code}-{today}-{}", *STYLESHEET_HASH);
    let build_page = |snapshot| async move {
        let public_url = &state.config.public_url;
        render_page(&MenuPage::load(&snapshot, id, options, today.weekday(), public_url).await?)
    };
    request
        .get_response(DataScope::Restaurant(id), build_page)
        .await
}

fn render_page(page: &impl Template) -> ApiResult<Html<String>> {
    Ok(Html(page.render().map_err(anyhow::Error::from)?))
}
