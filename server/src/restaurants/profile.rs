//! The profile that a manager saves, and its rules.

use std::sync::LazyLock;

use garde::Validate;
use regex::Regex;
use sea_orm::{ConnectionTrait, EntityTrait, SelectExt};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::border::is_in_uzbekistan;
use crate::entities::restaurant::{self, PhotoIds, WeeklyHours};
use crate::entities::{category, city};
use crate::error::ApiResult;
use crate::limits::{
    ADDRESS_MAX_LENGTH, DISTRICT_MAX_LENGTH, PHOTO_MAX_COUNT, RESTAURANT_DESCRIPTION_MAX_LENGTH,
    RESTAURANT_NAME_MAX_LENGTH, RESTAURANT_NAME_MIN_LENGTH, SERVICE_CHARGE_MAX_PERCENT,
};
use crate::photos::is_photo_owner;
use crate::validation::{
    FieldError, Violation, check_count, check_length, check_range, ensure_no_errors,
    trim_optional_text, trim_text,
};

const PHONE_PREFIX: &str = "+998";
const PHONE_DIGIT_COUNT: usize = 9;
/// A label such as `tel:`, and the trunk prefix 8 if it stands apart: 88 is an operator code.
static PHONE_LEAD_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"^[^0-9+]*(8[^0-9])?").expect("the pattern is valid"));

/// A draft needs only `name`. Submitting also needs the category, city, district, address and a
/// pin inside Uzbekistan.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RestaurantRequest {
    #[serde(deserialize_with = "trim_text")]
    #[garde(custom(check_length(RESTAURANT_NAME_MIN_LENGTH, RESTAURANT_NAME_MAX_LENGTH)))]
    name: String,
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[garde(skip)]
    category_id: Option<String>,
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[garde(skip)]
    city_id: Option<String>,
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[garde(inner(custom(check_length(0, DISTRICT_MAX_LENGTH))))]
    district: Option<String>,
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[garde(inner(custom(check_length(0, RESTAURANT_DESCRIPTION_MAX_LENGTH))))]
    description: Option<String>,
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[garde(inner(custom(check_length(0, ADDRESS_MAX_LENGTH))))]
    address: Option<String>,
    #[garde(range(min = -90.0, max = 90.0))]
    lat: Option<f64>,
    #[garde(range(min = -180.0, max = 180.0))]
    lng: Option<f64>,
    /// Nine digits, with or without `+998`, spaces, dashes and brackets.
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[garde(inner(custom(check_phone)))]
    phone: Option<String>,
    #[garde(dive)]
    hours: Option<WeeklyHours>,
    /// Ids of the manager's uploads, cover first.
    #[garde(inner(custom(check_count(0, PHOTO_MAX_COUNT))))]
    photos: Option<Vec<Uuid>>,
    #[garde(inner(custom(check_range(0, SERVICE_CHARGE_MAX_PERCENT))))]
    service_charge_percent: Option<i32>,
}

impl RestaurantRequest {
    /// Returns `restaurant` with this profile in place of its own.
    pub fn apply_profile(self, restaurant: restaurant::Model) -> restaurant::Model {
        restaurant::Model {
            name: self.name,
            category_id: self.category_id,
            city_id: self.city_id,
            district: self.district,
            description: self.description,
            address: self.address,
            lat: self.lat,
            lng: self.lng,
            phone: self.phone.as_deref().and_then(normalize_phone),
            hours: self.hours,
            photos: PhotoIds(self.photos.unwrap_or_default()),
            service_charge_percent: self.service_charge_percent,
            ..restaurant
        }
    }
}

fn check_phone(text: &str, (): &()) -> garde::Result {
    normalize_phone(text).ok_or(Violation::Invalid)?;
    Ok(())
}

/// Returns `+998` and nine digits.
fn normalize_phone(text: &str) -> Option<String> {
    let compact: String = PHONE_LEAD_PATTERN
        .replace(text, "")
        .chars()
        .filter(|&character| character.is_alphanumeric() || character == '+')
        .collect();
    let (prefix, digits) =
        compact.split_at_checked(compact.len().checked_sub(PHONE_DIGIT_COUNT)?)?;
    let is_valid = matches!(prefix, "" | "0" | "998" | "00998" | PHONE_PREFIX)
        && digits.bytes().all(|byte| byte.is_ascii_digit());
    is_valid.then(|| format!("{PHONE_PREFIX}{digits}"))
}

/// Checks that the category and the city exist, and that the photos are the owner's.
pub async fn check_references(
    database: &impl ConnectionTrait,
    restaurant: &restaurant::Model,
) -> ApiResult<()> {
    let mut errors = Vec::new();
    if let Some(id) = &restaurant.category_id
        && !category::Entity::find_by_id(id).exists(database).await?
    {
        errors.push(FieldError::new("categoryId", Violation::Unknown));
    }
    if let Some(id) = &restaurant.city_id
        && !city::Entity::find_by_id(id).exists(database).await?
    {
        errors.push(FieldError::new("cityId", Violation::Unknown));
    }
    let PhotoIds(photo_ids) = &restaurant.photos;
    for (index, photo_id) in photo_ids.iter().enumerate() {
        let field = format!("photos[{index}]");
        if photo_ids[..index].contains(photo_id) {
            errors.push(FieldError::new(field, Violation::Duplicate));
        } else if !is_photo_owner(database, restaurant.owner_id, *photo_id).await? {
            errors.push(FieldError::new(field, Violation::Unknown));
        }
    }
    ensure_no_errors(errors)
}

/// Checks what a pending, approved or hidden restaurant must have.
pub fn check_completeness(restaurant: &restaurant::Model) -> ApiResult<()> {
    let required_fields = [
        ("categoryId", restaurant.category_id.is_some()),
        ("cityId", restaurant.city_id.is_some()),
        ("district", restaurant.district.is_some()),
        ("address", restaurant.address.is_some()),
        ("lat", restaurant.lat.is_some()),
        ("lng", restaurant.lng.is_some()),
    ];
    let mut errors: Vec<_> = required_fields
        .into_iter()
        .filter(|(_, is_present)| !is_present)
        .map(|(field, _)| FieldError::new(field, Violation::Required))
        .collect();
    if let (Some(lat), Some(lng)) = (restaurant.lat, restaurant.lng)
        && !is_in_uzbekistan(lat, lng)
    {
        errors.push(FieldError::new("lat", Violation::OutsideUzbekistan));
    }
    ensure_no_errors(errors)
}
