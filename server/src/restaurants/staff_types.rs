//! The parts that the manager's and the curator's responses share.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::restaurant::{self, PhotoIds, RestaurantStatus, WeeklyHours};

/// What identifies a restaurant of any status, and its state of approval.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RestaurantOverview {
    id: Uuid,
    name: String,
    #[schema(required)]
    category_id: Option<String>,
    #[schema(required)]
    city_id: Option<String>,
    #[schema(required)]
    district: Option<String>,
    #[schema(required)]
    address: Option<String>,
    status: RestaurantStatus,
    #[schema(required)]
    reject_reason: Option<String>,
    #[schema(required)]
    hide_reason: Option<String>,
    /// Rises with every edit of the profile, the menu or the active questionnaire.
    revision: i64,
    #[schema(required)]
    first_approved_at: Option<DateTime<Utc>>,
    #[schema(required)]
    rating_avg: Option<f64>,
    rating_count: i32,
    updated_at: DateTime<Utc>,
}

impl From<restaurant::Model> for RestaurantOverview {
    fn from(restaurant: restaurant::Model) -> Self {
        Self {
            id: restaurant.id,
            name: restaurant.name,
            category_id: restaurant.category_id,
            city_id: restaurant.city_id,
            district: restaurant.district,
            address: restaurant.address,
            status: restaurant.status,
            reject_reason: restaurant.reject_reason,
            hide_reason: restaurant.hide_reason,
            revision: restaurant.revision,
            first_approved_at: restaurant.first_approved_at,
            rating_avg: restaurant.rating_distribution.get_average(),
            rating_count: restaurant.rating_count,
            updated_at: restaurant.updated_at,
        }
    }
}

/// The fields of the profile that `RestaurantOverview` leaves out.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfileDetails {
    #[schema(required)]
    description: Option<String>,
    #[schema(required)]
    lat: Option<f64>,
    #[schema(required)]
    lng: Option<f64>,
    #[schema(required)]
    phone: Option<String>,
    #[schema(required)]
    hours: Option<WeeklyHours>,
    photos: PhotoIds,
    #[schema(required)]
    service_charge_percent: Option<i32>,
}

impl From<restaurant::Model> for ProfileDetails {
    fn from(restaurant: restaurant::Model) -> Self {
        Self {
            description: restaurant.description,
            lat: restaurant.lat,
            lng: restaurant.lng,
            phone: restaurant.phone,
            hours: restaurant.hours,
            photos: restaurant.photos,
            service_charge_percent: restaurant.service_charge_percent,
        }
    }
}
