//! Field errors, and the garde rules that request types declare.

use std::fmt;

use garde::Validate;
use heck::ToLowerCamelCase;
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

/// What is wrong with a value.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, thiserror::Error)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum Violation {
    #[error("is required")]
    Required,
    #[error("is shorter than {limit}")]
    TooShort { limit: usize },
    #[error("is longer than {limit}")]
    TooLong { limit: usize },
    #[error("is less than {limit}")]
    TooSmall { limit: usize },
    #[error("is greater than {limit}")]
    TooLarge { limit: usize },
    #[error("has fewer than {limit} entries")]
    TooFew { limit: usize },
    #[error("has more than {limit} entries")]
    TooMany { limit: usize },
    #[error("is outside Uzbekistan")]
    OutsideUzbekistan,
    #[error("has overlapping intervals")]
    Overlapping,
    #[error("is invalid")]
    Invalid,
    #[error("refers to nothing that exists")]
    Unknown,
    #[error("is already in use")]
    Duplicate,
    #[error("is incorrect")]
    Incorrect,
}

/// garde errors hold only a message, so a violation passes through garde as JSON.
impl From<Violation> for garde::Error {
    fn from(violation: Violation) -> Self {
        Self::new(serde_json::json!(violation).to_string())
    }
}

#[derive(Debug, PartialEq, Eq, Serialize, ToSchema)]
pub struct FieldError {
    /// The path of the value in the request, such as `questions[2].prompt`.
    field: String,
    #[serde(flatten)]
    violation: Violation,
}

impl FieldError {
    pub fn new(field: impl Into<String>, violation: Violation) -> Self {
        Self {
            field: field.into(),
            violation,
        }
    }

    fn from_garde(path: &garde::Path, error: &garde::Error) -> Self {
        // garde's built-in rules, such as `email`, report prose.
        let violation = serde_json::from_str(error.message()).unwrap_or(Violation::Invalid);
        let path = path.to_string();
        let segments: Vec<String> = path
            .split('.')
            .map(|segment| {
                let (name, indexes) = segment.split_at(segment.find('[').unwrap_or(segment.len()));
                name.to_lower_camel_case() + indexes
            })
            .collect();
        Self::new(segments.join("."), violation)
    }
}

impl fmt::Display for FieldError {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{} {}", self.field, self.violation)
    }
}

pub fn validate_input(input: &impl Validate<Context = ()>) -> ApiResult<()> {
    input.validate().map_err(|report| {
        let errors = report
            .iter()
            .map(|(path, error)| FieldError::from_garde(path, error));
        ApiError::Validation(errors.collect())
    })
}

/// Fails with a 422 unless `errors` is empty.
pub fn ensure_no_errors(errors: Vec<FieldError>) -> ApiResult<()> {
    if errors.is_empty() {
        Ok(())
    } else {
        Err(ApiError::Validation(errors))
    }
}

/// Fails with `too_many` on `field` when `count`, which includes the new entries, exceeds `limit`.
pub fn ensure_count_within(field: &str, count: usize, limit: usize) -> ApiResult<()> {
    if count > limit {
        return Err(ApiError::for_field(field, Violation::TooMany { limit }));
    }
    Ok(())
}

/// For hand-written `Validate` implementations: adds a rule's failure to `report` under `path`.
pub fn report_failure(report: &mut garde::Report, path: garde::Path, result: garde::Result) {
    if let Err(error) = result {
        report.append(path, error);
    }
}

/// Rule: the text has `min` to `max` code points.
pub fn check_length(min: usize, max: usize) -> impl Fn(&str, &()) -> garde::Result {
    move |text, ()| match text.chars().count() {
        0 if min > 0 => Err(Violation::Required.into()),
        length if length < min => Err(Violation::TooShort { limit: min }.into()),
        length if length > max => Err(Violation::TooLong { limit: max }.into()),
        _ => Ok(()),
    }
}

/// Rule: the list has `min` to `max` entries.
pub fn check_count<T>(min: usize, max: usize) -> impl Fn(&[T], &()) -> garde::Result {
    move |entries, ()| match entries.len() {
        count if count < min => Err(Violation::TooFew { limit: min }.into()),
        count if count > max => Err(Violation::TooMany { limit: max }.into()),
        _ => Ok(()),
    }
}

/// Rule: the number lies in `min..=max`.
pub fn check_range<T: Copy + Into<f64>>(
    min: usize,
    max: usize,
) -> impl Fn(&T, &()) -> garde::Result {
    move |number, ()| match (*number).into() {
        value if value.is_nan() => Err(Violation::Invalid.into()),
        value if value < min as f64 => Err(Violation::TooSmall { limit: min }.into()),
        value if value > max as f64 => Err(Violation::TooLarge { limit: max }.into()),
        _ => Ok(()),
    }
}

/// For `deserialize_with`: removes surrounding white space.
pub fn trim_text<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(String::deserialize(deserializer)?.trim().to_owned())
}

/// For `deserialize_with`: removes the white space around each entry.
pub fn trim_texts<'de, D: Deserializer<'de>>(deserializer: D) -> Result<Vec<String>, D::Error> {
    let texts = Vec::<String>::deserialize(deserializer)?;
    Ok(texts.iter().map(|text| text.trim().to_owned()).collect())
}

/// For `deserialize_with`: removes surrounding white space, and reads blank text as `None`.
pub fn trim_optional_text<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    let text = Option::<String>::deserialize(deserializer)?.unwrap_or_default();
    Ok(Some(text.trim().to_owned()).filter(|text| !text.is_empty()))
}
