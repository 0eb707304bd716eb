//! Why a row of a menu file cannot be imported.

use serde::Serialize;
use utoipa::ToSchema;

use crate::limits;

const REPORTED_VALUE_MAX_LENGTH: usize = 120;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportField)]
pub enum Field {
    Section,
    Name,
    Description,
    Price,
    Weight,
    Unit,
}

impl Field {
    /// The greatest length of a text field, or the greatest value of a numeric one.
    pub fn get_limit(self) -> Option<usize> {
        match self {
            Self::Section => Some(limits::SECTION_TITLE_MAX_LENGTH),
            Self::Name => Some(limits::ITEM_NAME_MAX_LENGTH),
            Self::Description => Some(limits::ITEM_DESCRIPTION_MAX_LENGTH),
            Self::Price => Some(limits::PRICE_MAX_UZS),
            Self::Weight => Some(limits::WEIGHT_MAX),
            Self::Unit => None,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = ImportErrorCode)]
pub enum ErrorCode {
    Required,
    Invalid,
    TooLong,
    TooLarge,
    MultiplePrices,
    PriceRange,
    PricePerUnit,
    PriceInThousands,
    AmbiguousMatch,
}

#[derive(Clone, Serialize, ToSchema)]
#[schema(as = ImportLocation)]
pub struct Location {
    /// Present when the menu is spread over several sheets.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub sheet: Option<String>,
    /// The row number that a spreadsheet program shows.
    pub row: usize,
}

#[derive(Clone, Serialize, ToSchema)]
#[schema(as = ImportCellError)]
pub struct CellError {
    field: Field,
    code: ErrorCode,
    /// The start of the cell's text.
    value: String,
    /// Present with `too_long` and `too_large`.
    #[serde(skip_serializing_if = "Option::is_none")]
    limit: Option<usize>,
}

impl CellError {
    pub fn new(field: Field, code: ErrorCode, value: &str) -> Self {
        let exceeds_limit = matches!(code, ErrorCode::TooLong | ErrorCode::TooLarge);
        Self {
            field,
            code,
            value: value.chars().take(REPORTED_VALUE_MAX_LENGTH).collect(),
            limit: field.get_limit().filter(|_| exceeds_limit),
        }
    }
}

/// The first fault of a row.
#[derive(Serialize, ToSchema)]
#[schema(as = ImportRowError)]
pub struct RowError {
    #[serde(flatten)]
    pub location: Location,
    #[serde(flatten)]
    pub cause: CellError,
}
