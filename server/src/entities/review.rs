use std::collections::BTreeMap;

use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "reviews")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub restaurant_id: Uuid,
    pub table_id: Option<Uuid>,
    /// Outlives the table.
    pub table_label: Option<String>,
    pub questionnaire_id: Option<Uuid>,
    pub device_uid: Uuid,
    pub stars: i32,
    pub status: ReviewStatus,
    pub created_at: DateTimeUtc,
    /// When a curator last hid, kept or restored the review.
    pub moderated_at: Option<DateTimeUtc>,
    pub answers: Answers,
    pub comment: Option<String>,
}

/// A `Reported` review is listed and counted like a `Visible` one.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ReviewStatus {
    Visible,
    Reported,
    Hidden,
}

/// Answers by question id.
#[derive(
    Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult, ToSchema,
)]
pub struct Answers(pub BTreeMap<String, Answer>);

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(untagged)]
pub enum Answer {
    YesNo(bool),
    Stars(i32),
    /// Free text, or an entry of the question's `options`.
    Text(String),
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
