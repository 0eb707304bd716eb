//! Look-ups that every feature starts from.

use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, Select};
use uuid::Uuid;

use crate::entities::restaurant::{self, RestaurantStatus};
use crate::error::{ApiError, ApiResult};

pub fn select_approved_restaurants() -> Select<restaurant::Entity> {
    restaurant::Entity::find().filter(restaurant::Column::Status.eq(RestaurantStatus::Approved))
}

pub fn select_owned_restaurants(owner_id: Uuid) -> Select<restaurant::Entity> {
    restaurant::Entity::find().filter(restaurant::Column::OwnerId.eq(owner_id))
}

/// Finds a restaurant of any status and owner.
pub async fn find_restaurant(
    database: &impl ConnectionTrait,
    id: Uuid,
) -> ApiResult<restaurant::Model> {
    let restaurant = restaurant::Entity::find_by_id(id).one(database).await?;
    restaurant.ok_or(ApiError::NotFound)
}

/// Another manager's restaurant is a 404, like one that does not exist.
pub async fn find_owned_restaurant(
    database: &impl ConnectionTrait,
    owner_id: Uuid,
    id: Uuid,
) -> ApiResult<restaurant::Model> {
    let restaurant = find_restaurant(database, id).await?;
    if restaurant.owner_id != owner_id {
        return Err(ApiError::NotFound);
    }
    Ok(restaurant)
}
