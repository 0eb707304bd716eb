//! The photo rows, and which restaurants use each.

use std::collections::{BTreeSet, HashSet};

use sea_orm::sea_query::{Expr, IntoCondition};
use sea_orm::{
    ColumnTrait, ConnectionTrait, DbErr, EntityTrait, PaginatorTrait, QueryFilter, QuerySelect,
    SelectExt, Set,
};
use uuid::Uuid;

use crate::entities::{menu_item, photo, restaurant, restaurant_photo};
use crate::menus::select_items;

pub async fn list_photo_ids(database: &impl ConnectionTrait) -> Result<BTreeSet<Uuid>, DbErr> {
    let query = photo::Entity::find()
        .select_only()
        .column(photo::Column::Id);
    Ok(BTreeSet::from_iter(query.into_tuple().all(database).await?))
}

pub async fn is_photo_owner(
    database: &impl ConnectionTrait,
    owner_id: Uuid,
    photo_id: Uuid,
) -> Result<bool, DbErr> {
    photo::Entity::find_by_id(photo_id)
        .filter(photo::Column::OwnerId.eq(owner_id))
        .exists(database)
        .await
}

pub async fn count_unattached_photos(
    database: &impl ConnectionTrait,
    owner_id: Uuid,
) -> Result<u64, DbErr> {
    photo::Entity::find()
        .filter(photo::Column::OwnerId.eq(owner_id))
        .filter(build_unattached_condition())
        .count(database)
        .await
}

/// Attaches the photos of the restaurant's profile and menu to it, and detaches all others.
pub async fn attach_used_photos(
    transaction: &impl ConnectionTrait,
    restaurant: &restaurant::Model,
) -> Result<(), DbErr> {
    let item_photo_ids: Vec<Uuid> = select_items(&[restaurant.id])
        .select_only()
        .column(menu_item::Column::PhotoId)
        .filter(menu_item::Column::PhotoId.is_not_null())
        .into_tuple()
        .all(transaction)
        .await?;
    let mut used_ids: HashSet<Uuid> = item_photo_ids.into_iter().collect();
    used_ids.extend(&restaurant.photos.0);
    replace_attachments(transaction, restaurant.id, used_ids).await?;
    Ok(())
}

/// Deletes the rows of the photos that only this restaurant uses, and returns their ids.
pub async fn delete_restaurant_photos(
    transaction: &impl ConnectionTrait,
    restaurant_id: Uuid,
) -> Result<Vec<Uuid>, DbErr> {
    let detached_ids = replace_attachments(transaction, restaurant_id, HashSet::new()).await?;
    delete_unattached_photos(transaction, photo::Column::Id.is_in(detached_ids)).await
}

/// Deletes the rows of the unattached photos that meet `condition`. The caller passes the returned
/// ids to `PhotoStore::delete_files` after the commit.
pub async fn delete_unattached_photos(
    database: &impl ConnectionTrait,
    condition: impl IntoCondition,
) -> Result<Vec<Uuid>, DbErr> {
    let photos = photo::Entity::delete_many()
        .filter(condition)
        .filter(build_unattached_condition())
        .exec_with_returning(database)
        .await?;
    Ok(photos.into_iter().map(|photo| photo.id).collect())
}

fn build_unattached_condition() -> Expr {
    Expr::cust("NOT EXISTS (SELECT 1 FROM restaurant_photos WHERE photo_id = photos.id)")
}

/// Makes `photo_ids` the restaurant's attached photos, and returns the ids that were detached.
async fn replace_attachments(
    transaction: &impl ConnectionTrait,
    restaurant_id: Uuid,
    photo_ids: HashSet<Uuid>,
) -> Result<HashSet<Uuid>, DbErr> {
    let is_of_restaurant = restaurant_photo::Column::RestaurantId.eq(restaurant_id);
    let rows = restaurant_photo::Entity::find()
        .filter(is_of_restaurant.clone())
        .all(transaction)
        .await?;
    let attached_ids: HashSet<Uuid> = rows.into_iter().map(|row| row.photo_id).collect();

    let added_ids = &photo_ids - &attached_ids;
    let new_rows = added_ids
        .into_iter()
        .map(|photo_id| restaurant_photo::ActiveModel {
            restaurant_id: Set(restaurant_id),
            photo_id: Set(photo_id),
        });
    restaurant_photo::Entity::insert_many(new_rows)
        .exec_without_returning(transaction)
        .await?;

    let detached_ids = &attached_ids - &photo_ids;
    restaurant_photo::Entity::delete_many()
        .filter(is_of_restaurant)
        .filter(restaurant_photo::Column::PhotoId.is_in(detached_ids.clone()))
        .exec(transaction)
        .await?;
    Ok(detached_ids)
}
