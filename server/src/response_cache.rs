//! ETags, and a bounded cache of compressed public responses.
//!
//! Every request reads its data's version in one indexed query. That version is both the ETag and
//! a part of the cache key, so no write invalidates anything and a read after a write shows it.

use std::convert::Infallible;
use std::future::ready;
use std::sync::Arc;

use axum::body::{Body, Bytes};
use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{HeaderMap, Request, StatusCode, Uri, header};
use axum::response::{IntoResponse, Response};
use axum_extra::headers::{CacheControl, ETag, HeaderMapExt, IfNoneMatch};
use moka::future::Cache;
use moka::policy::EvictionPolicy;
use sea_orm::{ConnectionTrait, DatabaseTransaction, raw_sql};
use tower::{ServiceExt, service_fn};
use tower_http::compression::Compression;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::SharedState;

const CACHE_MAX_BYTES: u64 = 16 * 1024 * 1024;
/// The approximate size of an entry's headers and of moka's bookkeeping.
const ENTRY_OVERHEAD_BYTES: usize = 1536;

/// The data that a response is built from.
#[derive(Clone, Copy)]
pub enum DataScope {
    /// The summaries of all approved restaurants.
    Catalog,
    /// One restaurant with its menu, questionnaire and reviews. A 404 unless it is approved.
    Restaurant(Uuid),
}

impl DataScope {
    async fn read_version(self, database: &impl ConnectionTrait) -> ApiResult<String> {
        let statement = match self {
            Self::Catalog => raw_sql!(
                Sqlite,
                "SELECT hex(epoch) || '-' || change_sequence FROM catalog_state"
            ),
            Self::Restaurant(id) => raw_sql!(
                Sqlite,
                "SELECT hex(epoch) || '-' || restaurants.change_sequence || '-' || revision
                 FROM restaurants, catalog_state
                 WHERE restaurants.id = {id} AND status = 'approved'"
            ),
        };
        let row = database.query_one_raw(statement).await?;
        Ok(row.ok_or(ApiError::NotFound)?.try_get_by_index(0)?)
    }
}

#[derive(PartialEq, Eq, Hash)]
struct CacheKey {
    uri: String,
    accept_encoding: Vec<u8>,
    variant: String,
    version: String,
}

#[derive(Clone)]
struct BufferedResponse {
    status: StatusCode,
    headers: HeaderMap,
    body: Bytes,
}

impl BufferedResponse {
    async fn from_response(response: Response) -> Self {
        let (parts, body) = response.into_parts();
        let body = axum::body::to_bytes(body, usize::MAX)
            .await
            .expect("an in-memory body cannot fail");
        Self {
            status: parts.status,
            headers: parts.headers,
            // The copy drops the encoder's spare capacity, which the cache could not weigh.
            body: Bytes::copy_from_slice(&body),
        }
    }
}

pub struct ResponseCache(Cache<CacheKey, BufferedResponse>);

impl Default for ResponseCache {
    fn default() -> Self {
        let builder = Cache::builder()
            .max_capacity(CACHE_MAX_BYTES)
            .eviction_policy(EvictionPolicy::lru())
            .weigher(|key: &CacheKey, response: &BufferedResponse| {
                let byte_count = key.uri.len() + key.accept_encoding.len() + response.body.len();
                u32::try_from(byte_count + ENTRY_OVERHEAD_BYTES).unwrap_or(u32::MAX)
            });
        Self(builder.build())
    }
}

/// The extractor through which a public GET handler answers.
pub struct CacheableRequest {
    state: SharedState,
    uri: Uri,
    headers: HeaderMap,
    /// Whatever the response depends on besides the URL and the data, such as a language.
    /// It becomes part of the ETag, so it holds visible ASCII without quotes.
    pub variant: String,
}

impl FromRequestParts<SharedState> for CacheableRequest {
    type Rejection = Infallible;

    async fn from_request_parts(
        parts: &mut Parts,
        state: &SharedState,
    ) -> Result<Self, Infallible> {
        Ok(Self {
            state: Arc::clone(state),
            uri: parts.uri.clone(),
            headers: parts.headers.clone(),
            variant: String::new(),
        })
    }
}

impl CacheableRequest {
    /// Answers with a 304, with a cached response, or with the result of `build_response`.
    ///
    /// `build_response` must read only through the snapshot that it is given: waiting for a second
    /// connection can deadlock the pool. Concurrent misses share one call, and errors are not cached.
    pub async fn get_response<Build, T>(
        self,
        scope: DataScope,
        build_response: impl FnOnce(DatabaseTransaction) -> Build,
    ) -> ApiResult<Response>
    where
        Build: Future<Output = ApiResult<T>>,
        T: IntoResponse,
    {
        let version = scope.read_version(&self.state.database.reader).await?;
        if let Some(condition) = self.headers.typed_get::<IfNoneMatch>() {
            let etag = self.build_etag(&version)?;
            if !condition.precondition_passes(&etag) {
                return Ok((StatusCode::NOT_MODIFIED, build_cache_headers(etag)).into_response());
            }
        }

        let accept_encoding = self.headers.get(header::ACCEPT_ENCODING);
        let key = CacheKey {
            uri: self.uri.to_string(),
            accept_encoding: accept_encoding.map_or(Vec::new(), |value| value.as_bytes().to_vec()),
            variant: self.variant.clone(),
            version,
        };
        let build_entry = async {
            match Box::pin(self.build_from_snapshot(scope, build_response)).await {
                Ok(response) => Ok(BufferedResponse::from_response(response).await),
                Err(error) => Err(BufferedResponse::from_response(error.into_response()).await),
            }
        };
        let entry = self
            .state
            .response_cache
            .0
            .try_get_with(key, build_entry)
            .await;
        let response = entry.unwrap_or_else(Arc::unwrap_or_clone);
        Ok((response.status, response.headers, response.body).into_response())
    }

    async fn build_from_snapshot<Build, T>(
        &self,
        scope: DataScope,
        build_response: impl FnOnce(DatabaseTransaction) -> Build,
    ) -> ApiResult<Response>
    where
        Build: Future<Output = ApiResult<T>>,
        T: IntoResponse,
    {
        let snapshot = self.state.database.begin_read().await?;
        // A write may have committed since the key's version was read; the ETag must match the body.
        let etag = self.build_etag(&scope.read_version(&snapshot).await?)?;
        let response = (build_cache_headers(etag), build_response(snapshot).await?).into_response();
        Ok(self.compress_response(response).await)
    }

    fn build_etag(&self, version: &str) -> anyhow::Result<ETag> {
        let release = env!("CARGO_PKG_VERSION");
        Ok(format!("W/\"{release}-{version}-{}\"", self.variant).parse()?)
    }

    /// Compresses as the router's compression layer would, which then leaves the response alone.
    async fn compress_response(&self, response: Response) -> Response {
        let mut request = Request::new(response);
        if let Some(value) = self.headers.get(header::ACCEPT_ENCODING) {
            request
                .headers_mut()
                .insert(header::ACCEPT_ENCODING, value.clone());
        }
        let echo_service = service_fn(|request: Request<Response>| {
            ready(Ok::<_, Infallible>(request.into_body()))
        });
        let Ok(response) = Compression::new(echo_service).oneshot(request).await;
        response.map(Body::new)
    }
}

fn build_cache_headers(etag: ETag) -> HeaderMap {
    let mut headers = HeaderMap::new();
    headers.typed_insert(etag);
    headers.typed_insert(CacheControl::new().with_no_cache());
    headers
}
