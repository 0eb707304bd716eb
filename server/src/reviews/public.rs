//! The reviews that diners read.

use axum::Json;
use axum::response::Response;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{build_newest_first_keyset, select_listed_reviews};
use crate::entities::review;
use crate::error::ApiResult;
use crate::extract::{PathId, ValidQuery};
use crate::pagination::{Page, PageQuery};
use crate::response_cache::{CacheableRequest, DataScope};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PublicReview {
    id: Uuid,
    stars: i32,
    #[schema(required)]
    comment: Option<String>,
    created_at: DateTime<Utc>,
}

impl From<&review::Model> for PublicReview {
    fn from(review: &review::Model) -> Self {
        Self {
            id: review.id,
            stars: review.stars,
            comment: review.comment.clone(),
            created_at: review.created_at,
        }
    }
}

impl From<review::Model> for PublicReview {
    fn from(review: review::Model) -> Self {
        Self::from(&review)
    }
}

/// Lists an approved restaurant's reviews, newest first.
#[utoipa::path(
    get,
    path = "/restaurants/{id}/reviews",
    tag = "public",
    params(("id" = Uuid, Path), PageQuery),
    responses((status = OK, body = Page<PublicReview>), (status = NOT_MODIFIED)),
)]
pub async fn list_reviews(
    request: CacheableRequest,
    PathId(id): PathId,
    ValidQuery(page_query): ValidQuery<PageQuery>,
) -> ApiResult<Response> {
    let build_page = |snapshot| async move {
        let page: Page<PublicReview> = page_query
            .fetch_page(
                &snapshot,
                select_listed_reviews(id),
                build_newest_first_keyset(),
            )
            .await?;
        Ok(Json(page))
    };
    request
        .get_response(DataScope::Restaurant(id), build_page)
        .await
}
