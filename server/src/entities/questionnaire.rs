use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::language::Translations;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "questionnaires")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub restaurant_id: Uuid,
    pub version: i32,
    pub active: bool,
    pub first_activated_at: Option<DateTimeUtc>,
    pub created_at: DateTimeUtc,
    pub questions: Questions,
}

#[derive(
    Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult, ToSchema,
)]
pub struct Questions(pub Vec<Question>);

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Question {
    pub id: String,
    #[serde(rename = "type")]
    pub question_type: QuestionType,
    pub prompt: Translations,
    /// The values that a `choice` answer may take.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub options: Option<Vec<String>>,
    /// Translations of `options`, one per entry.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub option_labels: Option<Vec<Translations>>,
    #[serde(default)]
    pub required: bool,
    #[serde(default)]
    pub display_condition: DisplayCondition,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum QuestionType {
    Stars,
    YesNo,
    Choice,
    Text,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum DisplayCondition {
    #[default]
    Always,
    /// Shown for 1 to 3 stars.
    LowRating,
    /// Shown for 4 or 5 stars.
    HighRating,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
