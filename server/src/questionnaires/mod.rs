//! Questionnaire versions. A version is immutable, and at most one per restaurant is active.

mod questions;

use std::collections::HashMap;

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use sea_orm::sea_query::Expr;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, PaginatorTrait,
    QueryFilter, QueryOrder, Select, Set,
};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use self::questions::QuestionnaireRequest;
use crate::auth::Manager;
use crate::entities::questionnaire::{self, Column, Questions};
use crate::error::{ApiError, ApiResult};
use crate::extract::{PathId, ValidJson};
use crate::pagination::List;
use crate::restaurants::mutations::{ChangeKind, commit_change};
use crate::restaurants::queries::find_owned_restaurant;
use crate::router::ApiRouter;
use crate::state::SharedState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_questionnaires, create_questionnaire))
        .routes(routes!(activate_questionnaire))
}

#[derive(Serialize, ToSchema)]
pub struct PublicQuestionnaire {
    id: Uuid,
    version: i32,
    questions: Questions,
}

impl From<questionnaire::Model> for PublicQuestionnaire {
    fn from(questionnaire: questionnaire::Model) -> Self {
        Self {
            id: questionnaire.id,
            version: questionnaire.version,
            questions: questionnaire.questions,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Questionnaire {
    #[serde(flatten)]
    content: PublicQuestionnaire,
    active: bool,
    created_at: DateTime<Utc>,
}

impl From<questionnaire::Model> for Questionnaire {
    fn from(questionnaire: questionnaire::Model) -> Self {
        Self {
            active: questionnaire.active,
            created_at: questionnaire.created_at,
            content: questionnaire.into(),
        }
    }
}

/// Lists a restaurant's questionnaire versions, newest first.
#[utoipa::path(
    get,
    path = "/manager/restaurants/{id}/questionnaires",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = List<Questionnaire>)),
)]
async fn list_questionnaires(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
) -> ApiResult<Json<List<Questionnaire>>> {
    let snapshot = state.database.begin_read().await?;
    find_owned_restaurant(&snapshot, manager.id, id).await?;
    let versions = select_versions(id).all(&snapshot).await?;
    Ok(Json(List::from_rows(versions)))
}

/// Creates the next version, which is inactive until it is activated.
#[utoipa::path(
    post,
    path = "/manager/restaurants/{id}/questionnaires",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = QuestionnaireRequest,
    responses((status = CREATED, body = Questionnaire)),
)]
async fn create_questionnaire(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
    ValidJson(request): ValidJson<QuestionnaireRequest>,
) -> ApiResult<(StatusCode, Json<Questionnaire>)> {
    let transaction = state.database.begin_write().await?;
    find_owned_restaurant(&transaction, manager.id, id).await?;
    let version_count = select_versions(id).count(&transaction).await?;
    let questionnaire = questionnaire::Model {
        id: Uuid::new_v4(),
        restaurant_id: id,
        version: version_count as i32 + 1,
        active: false,
        first_activated_at: None,
        created_at: state.clock.now(),
        questions: Questions(request.questions),
    };
    let questionnaire = questionnaire
        .into_active_model()
        .insert(&transaction)
        .await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(questionnaire.into())))
}

/// Makes a version the one that diners answer.
#[utoipa::path(
    post,
    path = "/manager/questionnaires/{id}/activate",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Questionnaire)),
)]
async fn activate_questionnaire(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
) -> ApiResult<Json<Questionnaire>> {
    let transaction = state.database.begin_write().await?;
    let questionnaire = questionnaire::Entity::find_by_id(id)
        .one(&transaction)
        .await?
        .ok_or(ApiError::NotFound)?;
    let restaurant =
        find_owned_restaurant(&transaction, manager.id, questionnaire.restaurant_id).await?;
    if questionnaire.active {
        return Ok(Json(questionnaire.into()));
    }

    questionnaire::Entity::update_many()
        .col_expr(Column::Active, Expr::val(false))
        .filter(Column::RestaurantId.eq(restaurant.id))
        .filter(Column::Active.into_expr())
        .exec(&transaction)
        .await?;
    let first_activated_at = questionnaire
        .first_activated_at
        .unwrap_or(state.clock.now());
    let mut row = questionnaire.into_active_model();
    row.active = Set(true);
    row.first_activated_at = Set(Some(first_activated_at));
    let questionnaire = row.update(&transaction).await?;
    let kind = ChangeKind::Questionnaire;
    commit_change(&state, transaction, &restaurant, restaurant.clone(), kind).await?;
    Ok(Json(questionnaire.into()))
}

fn select_versions(restaurant_id: Uuid) -> Select<questionnaire::Entity> {
    questionnaire::Entity::find()
        .filter(Column::RestaurantId.eq(restaurant_id))
        .order_by_desc(Column::Version)
}

/// Selects the versions that are or once were active, newest first.
pub fn select_published_versions(restaurant_id: Uuid) -> Select<questionnaire::Entity> {
    select_versions(restaurant_id).filter(Column::FirstActivatedAt.is_not_null())
}

/// Returns the active versions by restaurant id.
pub async fn load_active_questionnaires(
    database: &impl ConnectionTrait,
    restaurant_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, PublicQuestionnaire>> {
    let rows = questionnaire::Entity::find()
        .filter(Column::RestaurantId.is_in(restaurant_ids.to_vec()))
        .filter(Column::Active.into_expr())
        .all(database)
        .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.restaurant_id, row.into()))
        .collect())
}
