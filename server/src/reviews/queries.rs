use chrono::{DateTime, Utc};
use sea_orm::{ColumnTrait, EntityTrait, Order, QueryFilter, Select};
use uuid::Uuid;

use crate::entities::review::{self, Column, ReviewStatus};
use crate::pagination::Keyset;

pub const NEWEST_FIRST_COLUMNS: [Column; 2] = [Column::CreatedAt, Column::Id];

/// Selects the reviews that are listed and counted: all but the hidden ones.
pub fn select_listed_reviews(restaurant_id: Uuid) -> Select<review::Entity> {
    review::Entity::find()
        .filter(Column::RestaurantId.eq(restaurant_id))
        .filter(Column::Status.ne(ReviewStatus::Hidden))
}

pub fn build_newest_first_keyset() -> Keyset<review::Model, (DateTime<Utc>, Uuid)> {
    Keyset::new(NEWEST_FIRST_COLUMNS, Order::Desc, |review| {
        (review.created_at, review.id)
    })
}
