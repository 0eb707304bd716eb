//! The reviews that a manager reads, with their answers and tables.

use axum::Json;
use axum::extract::State;
use chrono::{DateTime, NaiveTime, TimeDelta, Utc};
use garde::Validate;
use sea_orm::{ColumnTrait, ConnectionTrait, QueryFilter, Select, SelectExt};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::moderation::can_report;
use super::public::PublicReview;
use super::queries::{build_newest_first_keyset, select_listed_reviews};
use crate::auth::Manager;
use crate::clock::TASHKENT_OFFSET;
use crate::entities::review::{self, Answers, ReviewStatus};
use crate::entities::table_code;
use crate::error::{ApiError, ApiResult};
use crate::extract::{PathId, ValidQuery};
use crate::pagination::{Page, PageQuery};
use crate::restaurants::queries::find_owned_restaurant;
use crate::state::SharedState;
use crate::table_codes::select_tables;
use crate::validation::Violation;

const ALLOWED_PERIOD_DAYS: [i64; 3] = [7, 30, 90];
const DEFAULT_PERIOD_DAYS: i64 = 30;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ManagerReview {
    #[serde(flatten)]
    review: PublicReview,
    status: ReviewStatus,
    can_report: bool,
    answers: Answers,
    #[schema(required)]
    questionnaire_id: Option<Uuid>,
    /// `null` also after the table was deleted.
    #[schema(required)]
    table_id: Option<Uuid>,
    #[schema(required)]
    table_label: Option<String>,
}

impl From<review::Model> for ManagerReview {
    fn from(review: review::Model) -> Self {
        Self {
            review: PublicReview::from(&review),
            status: review.status,
            can_report: can_report(&review),
            answers: review.answers,
            questionnaire_id: review.questionnaire_id,
            table_id: review.table_id,
            table_label: review.table_label,
        }
    }
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct InboxFilter {
    /// 7, 30 (the default) or 90 calendar days in Tashkent time, today included.
    #[garde(inner(custom(check_period)))]
    period_days: Option<i64>,
    /// One of the restaurant's tables.
    #[garde(skip)]
    table_id: Option<Uuid>,
}

fn check_period(day_count: &i64, (): &()) -> garde::Result {
    if !ALLOWED_PERIOD_DAYS.contains(day_count) {
        return Err(Violation::Invalid.into());
    }
    Ok(())
}

impl InboxFilter {
    /// Selects the matching reviews. Another manager's restaurant or table is a 404.
    pub async fn select_reviews(
        &self,
        database: &impl ConnectionTrait,
        owner_id: Uuid,
        restaurant_id: Uuid,
        now: DateTime<Utc>,
    ) -> ApiResult<Select<review::Entity>> {
        find_owned_restaurant(database, owner_id, restaurant_id).await?;
        let query = select_listed_reviews(restaurant_id)
            .filter(review::Column::CreatedAt.gte(self.get_period_start(now)));
        let Some(table_id) = self.table_id else {
            return Ok(query);
        };
        let table_query = select_tables(restaurant_id).filter(table_code::Column::Id.eq(table_id));
        if !table_query.exists(database).await? {
            return Err(ApiError::NotFound);
        }
        Ok(query.filter(review::Column::TableId.eq(table_id)))
    }

    fn get_period_start(&self, now: DateTime<Utc>) -> DateTime<Utc> {
        let time_since_midnight = now.with_timezone(&TASHKENT_OFFSET).time() - NaiveTime::MIN;
        let earlier_day_count = self.period_days.unwrap_or(DEFAULT_PERIOD_DAYS) - 1;
        now - time_since_midnight - TimeDelta::days(earlier_day_count)
    }
}

/// Lists a period's reviews, newest first and without hidden ones.
#[utoipa::path(
    get,
    path = "/manager/restaurants/{id}/reviews",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path), InboxFilter, PageQuery),
    responses((status = OK, body = Page<ManagerReview>)),
)]
pub async fn list_manager_reviews(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
    ValidQuery(filter): ValidQuery<InboxFilter>,
    ValidQuery(page_query): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<ManagerReview>>> {
    let snapshot = state.database.begin_read().await?;
    let query = filter
        .select_reviews(&snapshot, manager.id, id, state.clock.now())
        .await?;
    let page = page_query
        .fetch_page(&snapshot, query, build_newest_first_keyset())
        .await?;
    Ok(Json(page))
}
