//! The four interface languages, and text translated into them.

use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::validation::trim_optional_text;

#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Eq,
    Hash,
    EnumIter,
    DeriveActiveEnum,
    Serialize,
    Deserialize,
    ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum Language {
    Kaa,
    Uz,
    #[default]
    Ru,
    En,
}

#[derive(
    Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult, ToSchema,
)]
#[serde(default)]
pub struct Translations {
    #[serde(
        deserialize_with = "trim_optional_text",
        skip_serializing_if = "Option::is_none"
    )]
    pub kaa: Option<String>,
    #[serde(
        deserialize_with = "trim_optional_text",
        skip_serializing_if = "Option::is_none"
    )]
    pub uz: Option<String>,
    #[serde(
        deserialize_with = "trim_optional_text",
        skip_serializing_if = "Option::is_none"
    )]
    pub ru: Option<String>,
    #[serde(
        deserialize_with = "trim_optional_text",
        skip_serializing_if = "Option::is_none"
    )]
    pub en: Option<String>,
}

impl Translations {
    /// Returns the text in `language`, else in Russian, else in Uzbek, else in any language.
    pub fn get_text(&self, language: Language) -> Option<&str> {
        let preferred = match language {
            Language::Kaa => &self.kaa,
            Language::Uz => &self.uz,
            Language::Ru => &self.ru,
            Language::En => &self.en,
        };
        [preferred, &self.ru, &self.uz, &self.kaa, &self.en]
            .into_iter()
            .find_map(Option::as_deref)
    }
}
