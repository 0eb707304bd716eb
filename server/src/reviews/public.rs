//! The reviews that diners read.

use axum::Json;
use axum::response::Response;
use chrono::{DateTime, Utc};
use sea_orm::{DerivePartialModel, Order};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{NEWEST_FIRST_COLUMNS, select_listed_reviews};
use crate::entities::review;
use crate::error::ApiResult;
use crate::extract::{PathId, ValidQuery};
use crate::pagination::{Keyset, Page, PageQuery};
use crate::response_cache::{CacheableRequest, DataScope};

// The index `reviews_by_restaurant` holds these columns, so a page reads no table row.
#[derive(Serialize, ToSchema, DerivePartialModel)]
#[sea_orm(entity = "review::Entity")]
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
        let keyset = Keyset::new(
            NEWEST_FIRST_COLUMNS,
            Order::Desc,
            |review: &PublicReview| (review.created_at, review.id),
        );
        let query = select_listed_reviews(id);
        let page: Page<PublicReview> = page_query.fetch_page(&snapshot, query, keyset).await?;
        Ok(Json(page))
    };
    request
        .get_response(DataScope::Restaurant(id), build_page)
        .await
}
