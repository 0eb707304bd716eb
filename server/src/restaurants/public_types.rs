//! What diners see of an approved restaurant.

use chrono::{DateTime, Utc};
use sea_orm::ConnectionTrait;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::find_restaurant;
use crate::entities::restaurant::{self, PhotoIds, RatingDistribution, WeeklyHours};
use crate::error::{ApiError, ApiResult};
use crate::menus::{MenuSection, load_menus};
use crate::questionnaires::{PublicQuestionnaire, load_active_questionnaires};

/// What the list and the map show.
#[derive(PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RestaurantSummary {
    pub id: Uuid,
    pub name: String,
    pub category_id: String,
    pub city_id: String,
    pub district: String,
    pub lat: f64,
    pub lng: f64,
    #[schema(required)]
    pub cover_photo: Option<Uuid>,
    /// `null` when the hours are unknown.
    #[schema(required)]
    pub hours: Option<WeeklyHours>,
    /// `null` with no reviews.
    #[schema(required)]
    pub rating_avg: Option<f64>,
    pub rating_count: i32,
}

/// The defaults are never used: an approved restaurant has passed `check_completeness`.
impl From<restaurant::Model> for RestaurantSummary {
    fn from(restaurant: restaurant::Model) -> Self {
        Self {
            id: restaurant.id,
            name: restaurant.name,
            category_id: restaurant.category_id.unwrap_or_default(),
            city_id: restaurant.city_id.unwrap_or_default(),
            district: restaurant.district.unwrap_or_default(),
            lat: restaurant.lat.unwrap_or_default(),
            lng: restaurant.lng.unwrap_or_default(),
            cover_photo: restaurant.photos.0.first().copied(),
            hours: restaurant.hours,
            rating_avg: restaurant.rating_distribution.get_average(),
            rating_count: restaurant.rating_count,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RestaurantDetail {
    #[serde(flatten)]
    pub summary: RestaurantSummary,
    #[schema(required)]
    pub description: Option<String>,
    pub address: String,
    #[schema(required)]
    pub phone: Option<String>,
    pub photos: PhotoIds,
    #[schema(required)]
    pub service_charge_percent: Option<i32>,
    pub rating_distribution: RatingDistribution,
    pub menu: Vec<MenuSection>,
    #[schema(required)]
    pub questionnaire: Option<PublicQuestionnaire>,
    /// Rises with every edit, menu edits included.
    pub updated_at: DateTime<Utc>,
}

/// Adds menus and questionnaires to `restaurants` in three queries.
pub async fn load_restaurant_details(
    snapshot: &impl ConnectionTrait,
    restaurants: Vec<restaurant::Model>,
) -> ApiResult<Vec<RestaurantDetail>> {
    let ids: Vec<Uuid> = restaurants.iter().map(|restaurant| restaurant.id).collect();
    let mut menus = load_menus(snapshot, &ids).await?;
    let mut questionnaires = load_active_questionnaires(snapshot, &ids).await?;
    let details = restaurants.into_iter().map(|restaurant| RestaurantDetail {
        summary: restaurant.clone().into(),
        description: restaurant.description,
        address: restaurant.address.unwrap_or_default(),
        phone: restaurant.phone,
        photos: restaurant.photos,
        service_charge_percent: restaurant.service_charge_percent,
        rating_distribution: restaurant.rating_distribution,
        menu: menus.remove(&restaurant.id).unwrap_or_default(),
        questionnaire: questionnaires.remove(&restaurant.id),
        updated_at: restaurant.updated_at,
    });
    Ok(details.collect())
}

/// A restaurant that is not approved is a 404.
pub async fn load_restaurant_detail(
    snapshot: &impl ConnectionTrait,
    id: Uuid,
) -> ApiResult<RestaurantDetail> {
    let restaurant = find_restaurant(snapshot, id).await?;
    if !restaurant.is_approved() {
        return Err(ApiError::NotFound);
    }
    Ok(load_restaurant_details(snapshot, vec![restaurant])
        .await?
        .remove(0))
}
