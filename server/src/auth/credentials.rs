//! The rules for e-mail addresses and new passwords.

use garde::Validate;
use serde::{Deserialize, Deserializer};

use crate::limits::{PASSWORD_MAX_BYTES, PASSWORD_MIN_LENGTH};
use crate::validation::{Violation, check_length};

#[derive(Validate)]
pub struct NewCredentials {
    #[garde(email)]
    pub email: String,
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

pub fn check_password(password: &str, context: &()) -> garde::Result {
    if password.len() > PASSWORD_MAX_BYTES {
        return Err(Violation::TooLong {
            limit: PASSWORD_MAX_BYTES,
        }
        .into());
    }
    check_length(PASSWORD_MIN_LENGTH, PASSWORD_MAX_BYTES)(password, context)
}
