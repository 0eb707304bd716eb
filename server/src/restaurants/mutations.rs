//! The last step of every write to a restaurant, its menu, its questionnaire or its reviews.

use chrono::TimeDelta;
use sea_orm::{
    ActiveModelTrait, ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait, IntoActiveModel,
    Iterable, ModelTrait, QueryResult, Statement, raw_sql,
};
use uuid::Uuid;

use super::public_types::RestaurantSummary;
use crate::entities::{restaurant, restaurant_tombstone};
use crate::error::ApiResult;
use crate::notifications::Notifications;
use crate::photos::{attach_used_photos, delete_restaurant_photos};
use crate::search::index_restaurant;
use crate::state::AppState;

/// The typical JSON size of a profile with its hours and questionnaire.
const PROFILE_ESTIMATED_BYTES: i64 = 2_000;
/// The JSON size of a menu item without its name and description.
const ITEM_OVERHEAD_BYTES: i64 = 170;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum ChangeKind {
    /// The manager saved the profile, which can also return the restaurant to pending.
    Profile,
    Menu,
    /// Another version became active.
    Questionnaire,
    /// The manager submitted, or a curator approved, rejected, hid or restored.
    Status,
    NewReview,
    /// A review was reported, hidden, kept or restored.
    ReviewStatus,
}

/// Saves `restaurant` with the values that derive from the change, and commits `transaction`.
/// `previous` is the row as `transaction` read it.
pub async fn commit_change(
    state: &AppState,
    transaction: DatabaseTransaction,
    previous: &restaurant::Model,
    mut restaurant: restaurant::Model,
    kind: ChangeKind,
) -> ApiResult<restaurant::Model> {
    let is_content_edit = matches!(kind, ChangeKind::Profile | ChangeKind::Menu);
    let is_manager_edit = is_content_edit || kind == ChangeKind::Questionnaire;
    if is_content_edit {
        refresh_content_totals(&transaction, &mut restaurant).await?;
        index_restaurant(&transaction, &restaurant).await?;
    }
    if is_manager_edit {
        restaurant.revision += 1;
    }
    if is_manager_edit || kind == ChangeKind::Status {
        // Phones keep the newer of two copies, so the time rises even when the clock steps back.
        let earliest_time = previous.updated_at + TimeDelta::milliseconds(1);
        restaurant.updated_at = state.clock.now().max(earliest_time);
    }
    if get_public_summary(previous) != get_public_summary(&restaurant) {
        restaurant.change_sequence = increment_change_sequence(&transaction).await?;
    }
    save_changed_columns(&transaction, previous, &restaurant).await?;
    let notifications =
        Notifications::for_change(&transaction, previous, &restaurant, kind).await?;
    notifications.commit_and_send(state, transaction).await?;
    Ok(restaurant)
}

/// Commits a `transaction` that changed sections or items of `restaurant`.
pub async fn commit_menu_change(
    state: &AppState,
    transaction: DatabaseTransaction,
    restaurant: &restaurant::Model,
) -> ApiResult<()> {
    commit_change(
        state,
        transaction,
        restaurant,
        restaurant.clone(),
        ChangeKind::Menu,
    )
    .await?;
    Ok(())
}

/// Deletes `restaurant` with everything that belongs to it. Returns the ids of the photos whose
/// files the caller deletes after the commit.
pub async fn delete_restaurant_rows(
    transaction: &DatabaseTransaction,
    restaurant: &restaurant::Model,
) -> ApiResult<Vec<Uuid>> {
    if restaurant.first_approved_at.is_some() {
        let tombstone = restaurant_tombstone::Model {
            restaurant_id: restaurant.id,
            change_sequence: increment_change_sequence(transaction).await?,
        };
        tombstone.into_active_model().insert(transaction).await?;
    }
    let photo_ids = delete_restaurant_photos(transaction, restaurant.id).await?;
    restaurant::Entity::delete_by_id(restaurant.id)
        .exec(transaction)
        .await?;
    Ok(photo_ids)
}

fn get_public_summary(restaurant: &restaurant::Model) -> Option<RestaurantSummary> {
    restaurant.is_approved().then(|| restaurant.clone().into())
}

async fn increment_change_sequence(transaction: &DatabaseTransaction) -> Result<i64, DbErr> {
    let statement = raw_sql!(
        Sqlite,
        "UPDATE catalog_state SET change_sequence = change_sequence + 1 RETURNING change_sequence"
    );
    fetch_only_row(transaction, statement)
        .await?
        .try_get_by_index(0)
}

/// Stores the totals on the row, so that sizing a city's download reads no menu.
async fn refresh_content_totals(
    transaction: &DatabaseTransaction,
    restaurant: &mut restaurant::Model,
) -> Result<(), DbErr> {
    attach_used_photos(transaction, restaurant).await?;
    let id = restaurant.id;
    let statement = raw_sql!(
        Sqlite,
        "SELECT * FROM (
             SELECT count(*), ifnull(sum(octet_length(name) + ifnull(octet_length(description), 0)), 0)
             FROM menu_items JOIN menu_sections ON menu_sections.id = section_id
             WHERE restaurant_id = {id}
         ), (
             SELECT count(photo_id), ifnull(sum(small_byte_count), 0)
             FROM restaurant_photos JOIN photos ON photos.id = photo_id
             WHERE restaurant_id = {id}
         )"
    );
    let (item_count, text_byte_count, photo_count, photo_byte_count): (i64, i64, i64, i64) =
        fetch_only_row(transaction, statement)
            .await?
            .try_get_many_by_index()?;
    restaurant.item_count = item_count;
    restaurant.estimated_byte_count =
        PROFILE_ESTIMATED_BYTES + item_count * ITEM_OVERHEAD_BYTES + text_byte_count;
    restaurant.photo_count = photo_count;
    restaurant.photo_byte_count = photo_byte_count;
    Ok(())
}

async fn fetch_only_row(
    transaction: &DatabaseTransaction,
    statement: Statement,
) -> Result<QueryResult, DbErr> {
    let row = transaction.query_one_raw(statement).await?;
    row.ok_or_else(|| DbErr::RecordNotFound("the statement returned no row".to_owned()))
}

/// SQLite rewrites the index entries of every assigned column, so equal values are left out.
async fn save_changed_columns(
    transaction: &DatabaseTransaction,
    previous: &restaurant::Model,
    restaurant: &restaurant::Model,
) -> Result<(), DbErr> {
    let mut row = previous.clone().into_active_model();
    for column in restaurant::Column::iter() {
        let value = restaurant.get(column);
        if value != previous.get(column) {
            row.set(column, value);
        }
    }
    if row.is_changed() {
        row.update(transaction).await?;
    }
    Ok(())
}
