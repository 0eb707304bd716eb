//! A restaurant's tables and the links that their QR codes hold.

use std::collections::{HashMap, HashSet};

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use rand::distr::{Alphanumeric, SampleString};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, ModelTrait,
    QueryFilter, QueryOrder, QuerySelect, Select, Set,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::Manager;
use crate::config::Origin;
use crate::entities::review;
use crate::entities::table_code::{self, Column};
use crate::error::{ApiError, ApiResult};
use crate::extract::{PathId, ValidJson};
use crate::limits::{TABLE_LABEL_MAX_LENGTH, TABLE_MAX_COUNT};
use crate::pagination::List;
use crate::restaurants::queries::find_owned_restaurant;
use crate::router::ApiRouter;
use crate::state::SharedState;
use crate::validation::{
    FieldError, Violation, check_count, check_length, ensure_count_within, ensure_no_errors,
    trim_text, trim_texts,
};

pub const TOKEN_LENGTH: usize = 8;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_tables, create_tables))
        .routes(routes!(update_table, delete_table))
}

#[derive(Serialize, ToSchema)]
struct TableCode {
    id: Uuid,
    label: String,
    token: String,
    /// The content of the QR code.
    url: String,
}

impl TableCode {
    fn new(table: table_code::Model, Origin(origin): &Origin) -> Self {
        Self {
            url: format!("{origin}/r/{}?t={}", table.restaurant_id, table.token),
            id: table.id,
            label: table.label,
            token: table.token,
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
struct CreateTablesRequest {
    #[serde(deserialize_with = "trim_texts")]
    #[garde(
        custom(check_count(1, TABLE_MAX_COUNT)),
        inner(custom(check_length(1, TABLE_LABEL_MAX_LENGTH)))
    )]
    labels: Vec<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
struct UpdateTableRequest {
    #[serde(deserialize_with = "trim_text")]
    #[garde(custom(check_length(1, TABLE_LABEL_MAX_LENGTH)))]
    label: String,
}

/// Lists a restaurant's tables in creation order.
#[utoipa::path(
    get,
    path = "/manager/restaurants/{id}/tables",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = List<TableCode>)),
)]
async fn list_tables(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
) -> ApiResult<Json<List<TableCode>>> {
    let snapshot = state.database.begin_read().await?;
    find_owned_restaurant(&snapshot, manager.id, id).await?;
    let tables = load_tables(&snapshot, id).await?;
    Ok(build_list(tables, &state.config.public_url))
}

/// Adds one table per label, or none when a label is refused. Returns the new tables.
#[utoipa::path(
    post,
    path = "/manager/restaurants/{id}/tables",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = CreateTablesRequest,
    responses((status = CREATED, body = List<TableCode>)),
)]
async fn create_tables(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
    ValidJson(request): ValidJson<CreateTablesRequest>,
) -> ApiResult<(StatusCode, Json<List<TableCode>>)> {
    let transaction = state.database.begin_write().await?;
    find_owned_restaurant(&transaction, manager.id, id).await?;
    let stored_tables = load_tables(&transaction, id).await?;
    check_new_labels(&request.labels, &stored_tables)?;

    let first_position = stored_tables.last().map_or(0, |table| table.position + 1);
    let tables: Vec<_> = (first_position..)
        .zip(request.labels)
        .map(|(position, label)| table_code::Model {
            id: Uuid::new_v4(),
            restaurant_id: id,
            position,
            label,
            token: Alphanumeric.sample_string(&mut rand::rng(), TOKEN_LENGTH),
            created_at: state.clock.now(),
        })
        .collect();
    let rows = tables.iter().cloned().map(table_code::ActiveModel::from);
    table_code::Entity::insert_many(rows)
        .exec_without_returning(&transaction)
        .await?;
    transaction.commit().await?;
    Ok((
        StatusCode::CREATED,
        build_list(tables, &state.config.public_url),
    ))
}

/// Renames a table. Its token, and so its printed code, stays valid.
#[utoipa::path(
    put,
    path = "/manager/tables/{id}",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = UpdateTableRequest,
    responses((status = OK, body = TableCode)),
)]
async fn update_table(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
    ValidJson(request): ValidJson<UpdateTableRequest>,
) -> ApiResult<Json<TableCode>> {
    let transaction = state.database.begin_write().await?;
    let table = find_owned_table(&transaction, manager.id, id).await?;
    let table_with_label = select_tables(table.restaurant_id)
        .filter(Column::Label.eq(&request.label))
        .one(&transaction)
        .await?;
    if table_with_label.is_some_and(|other| other.id != id) {
        return Err(ApiError::for_field("label", Violation::Duplicate));
    }
    let mut row = table.into_active_model();
    row.label = Set(request.label);
    let table = row.update(&transaction).await?;
    review::Entity::update_many()
        .col_expr(review::Column::TableLabel, table.label.as_str().into())
        .filter(review::Column::TableId.eq(id))
        .exec(&transaction)
        .await?;
    transaction.commit().await?;
    Ok(Json(TableCode::new(table, &state.config.public_url)))
}

/// Deletes a table. Its reviews keep the label.
#[utoipa::path(
    delete,
    path = "/manager/tables/{id}",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
async fn delete_table(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
) -> ApiResult<StatusCode> {
    let transaction = state.database.begin_write().await?;
    let table = find_owned_table(&transaction, manager.id, id).await?;
    table.delete(&transaction).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

pub fn select_tables(restaurant_id: Uuid) -> Select<table_code::Entity> {
    table_code::Entity::find().filter(Column::RestaurantId.eq(restaurant_id))
}

/// Returns table counts by restaurant id. A restaurant without tables has no entry.
pub async fn count_tables(
    database: &impl ConnectionTrait,
    restaurant_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, i64>> {
    let counts: Vec<(Uuid, i64)> = table_code::Entity::find()
        .select_only()
        .column(Column::RestaurantId)
        .expr(Column::RestaurantId.count())
        .filter(Column::RestaurantId.is_in(restaurant_ids.to_vec()))
        .group_by(Column::RestaurantId)
        .into_tuple()
        .all(database)
        .await?;
    Ok(counts.into_iter().collect())
}

async fn load_tables(
    database: &impl ConnectionTrait,
    restaurant_id: Uuid,
) -> ApiResult<Vec<table_code::Model>> {
    let query = select_tables(restaurant_id).order_by_asc(Column::Position);
    Ok(query.all(database).await?)
}

async fn find_owned_table(
    database: &impl ConnectionTrait,
    owner_id: Uuid,
    id: Uuid,
) -> ApiResult<table_code::Model> {
    let table = table_code::Entity::find_by_id(id).one(database).await?;
    let table = table.ok_or(ApiError::NotFound)?;
    find_owned_restaurant(database, owner_id, table.restaurant_id).await?;
    Ok(table)
}

fn check_new_labels(labels: &[String], stored_tables: &[table_code::Model]) -> ApiResult<()> {
    ensure_count_within(
        "labels",
        stored_tables.len() + labels.len(),
        TABLE_MAX_COUNT,
    )?;
    let mut used_labels: HashSet<_> = stored_tables.iter().map(|table| &table.label).collect();
    let mut errors = Vec::new();
    for (index, label) in labels.iter().enumerate() {
        if !used_labels.insert(label) {
            errors.push(FieldError::new(
                format!("labels[{index}]"),
                Violation::Duplicate,
            ));
        }
    }
    ensure_no_errors(errors)
}

fn build_list(tables: Vec<table_code::Model>, origin: &Origin) -> Json<List<TableCode>> {
    let items = tables
        .into_iter()
        .map(|table| TableCode::new(table, origin))
        .collect();
    Json(List { items })
}
