//! The reviews that a curator reads.

use std::collections::HashMap;

use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use garde::Validate;
use sea_orm::{
    ColumnTrait, DatabaseTransaction, DbErr, EntityTrait, PaginatorTrait, QueryFilter, QuerySelect,
    QueryTrait, Select,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::public::PublicReview;
use super::queries::build_newest_first_keyset;
use crate::auth::Curator;
use crate::entities::restaurant;
use crate::entities::review::ReviewStatus::{Hidden, Reported, Visible};
use crate::entities::review::{self, Column, ReviewStatus};
use crate::error::ApiResult;
use crate::extract::ValidQuery;
use crate::pagination::{CountedPage, Page, PageQuery};
use crate::state::SharedState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CuratorReview {
    #[serde(flatten)]
    review: PublicReview,
    status: ReviewStatus,
    restaurant_id: Uuid,
    restaurant_name: String,
    #[schema(required)]
    moderated_at: Option<DateTime<Utc>>,
}

impl CuratorReview {
    pub fn new(review: &review::Model, restaurant_name: String) -> Self {
        Self {
            review: review.into(),
            status: review.status,
            restaurant_id: review.restaurant_id,
            restaurant_name,
            moderated_at: review.moderated_at,
        }
    }
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
#[into_params(parameter_in = Query)]
pub struct CuratorReviewFilter {
    status: Option<ReviewStatus>,
    restaurant_id: Option<Uuid>,
}

/// Lists reviews of any status, newest first.
#[utoipa::path(
    get,
    path = "/curator/reviews",
    tag = "curator",
    security(("session" = [])),
    params(CuratorReviewFilter, PageQuery),
    responses((status = OK, body = CountedPage<CuratorReview>)),
)]
pub async fn list_curator_reviews(
    State(state): State<SharedState>,
    _: Curator,
    ValidQuery(filter): ValidQuery<CuratorReviewFilter>,
    ValidQuery(page_query): ValidQuery<PageQuery>,
) -> ApiResult<Json<CountedPage<CuratorReview>>> {
    let query = select_reviews(filter.status, filter.restaurant_id);
    let snapshot = state.database.begin_read().await?;
    let total_count = count_reviews(&snapshot, &filter).await?;
    let page: Page<review::Model> = page_query
        .fetch_page(&snapshot, query, build_newest_first_keyset())
        .await?;
    let names = load_restaurant_names(&snapshot, &page.items).await?;
    let reviews = page.items.iter();
    let page = Page {
        items: reviews
            .map(|review| CuratorReview::new(review, names[&review.restaurant_id].clone()))
            .collect(),
        next_cursor: page.next_cursor,
    };
    Ok(Json(CountedPage::new(page, total_count)))
}

fn select_reviews(
    status: Option<ReviewStatus>,
    restaurant_id: Option<Uuid>,
) -> Select<review::Entity> {
    review::Entity::find()
        .apply_if(status, |query, status| {
            query.filter(Column::Status.eq(status))
        })
        .apply_if(restaurant_id, |query, id| {
            query.filter(Column::RestaurantId.eq(id))
        })
}

/// Counts only the few reported and hidden rows; the visible ones follow from the stored ratings.
async fn count_reviews(
    snapshot: &DatabaseTransaction,
    filter: &CuratorReviewFilter,
) -> Result<u64, DbErr> {
    let count_rows = |status| select_reviews(Some(status), filter.restaurant_id).count(snapshot);
    let count_listed = || sum_rating_counts(snapshot, filter.restaurant_id);
    Ok(match filter.status {
        None => count_listed().await? + count_rows(Hidden).await?,
        Some(Visible) => count_listed().await? - count_rows(Reported).await?,
        Some(status) => count_rows(status).await?,
    })
}

async fn sum_rating_counts(
    snapshot: &DatabaseTransaction,
    restaurant_id: Option<Uuid>,
) -> Result<u64, DbErr> {
    let sum: Option<Option<i64>> = restaurant::Entity::find()
        .select_only()
        .expr(restaurant::Column::RatingCount.sum())
        .apply_if(restaurant_id, |query, id| {
            query.filter(restaurant::Column::Id.eq(id))
        })
        .into_tuple()
        .one(snapshot)
        .await?;
    Ok(sum.flatten().unwrap_or(0) as u64)
}

async fn load_restaurant_names(
    snapshot: &DatabaseTransaction,
    reviews: &[review::Model],
) -> ApiResult<HashMap<Uuid, String>> {
    let ids: Vec<Uuid> = reviews.iter().map(|review| review.restaurant_id).collect();
    let names: Vec<(Uuid, String)> = restaurant::Entity::find()
        .select_only()
        .columns([restaurant::Column::Id, restaurant::Column::Name])
        .filter(restaurant::Column::Id.is_in(ids))
        .into_tuple()
        .all(snapshot)
        .await?;
    Ok(names.into_iter().collect())
}
