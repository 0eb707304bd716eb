//! The rules for e-mail addresses, mailed codes and new passwords.

use garde::Validate;
use serde::{Deserialize, Deserializer};
use utoipa::ToSchema;

use crate::language::Language;
use crate::limits::{PASSWORD_MAX_BYTES, PASSWORD_MIN_LENGTH};
use crate::validation::{Violation, check_length};

#[derive(Validate)]
pub struct NewCredentials {
    #[garde(email)]
    pub email: String,
    #[garde(custom(check_password))]
    pub password: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct CodeRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(email)]
    pub email: String,
    /// The language of this mail, and of the account's later mail once the code is confirmed.
    #[garde(skip)]
    pub language: Language,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct CodeConfirmation {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(email)]
    pub email: String,
    /// The 6 mailed digits. White space is ignored.
    #[serde(deserialize_with = "deserialize_code")]
    #[garde(skip)]
    pub code: String,
    /// The new password.
    #[garde(custom(check_password))]
    pub password: String,
}

pub fn normalize_email(email: &str) -> String {
    email.trim().to_lowercase()
}

/// For `deserialize_with`.
pub fn deserialize_email<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(normalize_email(&String::deserialize(deserializer)?))
}

fn deserialize_code<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(String::deserialize(deserializer)?
        .split_whitespace()
        .collect())
}

fn check_password(password: &str, context: &()) -> garde::Result {
    if password.len() > PASSWORD_MAX_BYTES {
        return Err(Violation::TooLong {
            limit: PASSWORD_MAX_BYTES,
        }
        .into());
    }
    check_length(PASSWORD_MIN_LENGTH, PASSWORD_MAX_BYTES)(password, context)
}
