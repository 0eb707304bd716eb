use compact_str::CompactString;
use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, Default, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "restaurants")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub owner_id: Uuid,
    pub status: RestaurantStatus,
    /// Rises with every edit by the manager, menu edits included.
    pub revision: i64,
    /// The catalog's sequence at the last public change; 0 before the first approval.
    pub change_sequence: i64,
    /// Ten times the average rating; 0 with no reviews.
    pub rating_tenths: i32,
    pub rating_count: i32,
    pub rating_distribution: RatingDistribution,
    pub item_count: i64,
    /// The approximate size of the public detail response, uncompressed.
    pub estimated_byte_count: i64,
    /// The number of distinct photos in the profile and the menu.
    pub photo_count: i64,
    /// The total size of those photos' small files.
    pub photo_byte_count: i64,
    pub name: String,
    pub category_id: Option<String>,
    pub city_id: Option<String>,
    pub district: Option<String>,
    pub address: Option<String>,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    pub phone: Option<String>,
    pub hours: Option<WeeklyHours>,
    pub photos: PhotoIds,
    pub service_charge_percent: Option<i32>,
    pub description: Option<String>,
    pub reject_reason: Option<String>,
    pub hide_reason: Option<String>,
    /// When the status last became `Pending`.
    pub submitted_at: Option<DateTimeUtc>,
    pub first_approved_at: Option<DateTimeUtc>,
    pub created_at: DateTimeUtc,
    pub updated_at: DateTimeUtc,
}

impl Model {
    pub fn is_approved(&self) -> bool {
        self.status == RestaurantStatus::Approved
    }
}

#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Eq,
    EnumIter,
    DeriveActiveEnum,
    Serialize,
    Deserialize,
    ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum RestaurantStatus {
    #[default]
    Draft,
    Pending,
    Approved,
    Rejected,
    Hidden,
}

/// Photo ids, cover first.
#[derive(
    Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult, ToSchema,
)]
pub struct PhotoIds(pub Vec<Uuid>);

/// Counts of the reviews with 1 to 5 stars, in that order, without hidden reviews.
#[derive(
    Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult, ToSchema,
)]
pub struct RatingDistribution(pub [i32; 5]);

/// Opening intervals per day, in Tashkent time. A day without intervals is closed.
#[derive(
    Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult, ToSchema,
)]
#[serde(default, deny_unknown_fields)]
pub struct WeeklyHours {
    pub mon: Vec<OpeningInterval>,
    pub tue: Vec<OpeningInterval>,
    pub wed: Vec<OpeningInterval>,
    pub thu: Vec<OpeningInterval>,
    pub fri: Vec<OpeningInterval>,
    pub sat: Vec<OpeningInterval>,
    pub sun: Vec<OpeningInterval>,
}

/// Times as `HH:mm`. A `close` at or before `open` lies on the next day.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct OpeningInterval {
    #[schema(value_type = String)]
    pub open: CompactString,
    #[schema(value_type = String)]
    pub close: CompactString,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
