//! Settings, read from environment variables and validated at start-up.

use std::collections::HashMap;
use std::fmt::Display;
use std::net::{IpAddr, SocketAddr};
use std::num::NonZeroU32;
use std::path::PathBuf;
use std::str::FromStr;
use std::time::Duration;

use anyhow::{Context, Result, anyhow, ensure};
use lettre::message::Mailbox;
use serde::Serialize;
use url::Url;

pub type Variables = HashMap<String, String>;

pub struct Config {
    pub data_directory: PathBuf,
    pub bind_address: SocketAddr,
    pub public_url: Origin,
    pub smtp_url: Url,
    pub mail_from: Mailbox,
    pub rate_limit_per_minute: NonZeroU32,
    pub cors_allowed_origins: Vec<Origin>,
    pub trusted_proxies: Vec<IpAddr>,
    pub max_event_connections: NonZeroU32,
    pub android_package_name: String,
    pub android_cert_fingerprints: Vec<CertificateFingerprint>,
    pub ios_app_id: Option<String>,
    /// Has no variable. Tests lower it.
    pub bcrypt_cost: u32,
    /// How long a WebSocket client may send nothing. Has no variable. Tests lower it.
    pub event_idle_timeout: Duration,
}

impl Config {
    pub fn from_variables(variables: &Variables) -> Result<Self> {
        Ok(Self {
            data_directory: read_data_directory(variables)?,
            bind_address: read_with_default(variables, "BIND_ADDRESS", "127.0.0.1:8080")?,
            public_url: read_required(variables, "PUBLIC_URL")?,
            smtp_url: read_required(variables, "SMTP_URL")?,
            mail_from: read_required(variables, "MAIL_FROM")?,
            rate_limit_per_minute: read_with_default(variables, "RATE_LIMIT_PER_MINUTE", "60")?,
            cors_allowed_origins: read_list(variables, "CORS_ALLOWED_ORIGINS")?,
            trusted_proxies: read_list(variables, "TRUSTED_PROXIES")?,
            max_event_connections: read_with_default(variables, "MAX_EVENT_CONNECTIONS", "5000")?,
            android_package_name: read_with_default(
                variables,
                "ANDROID_PACKAGE_NAME",
                "uz.piyola.app",
            )?,
            android_cert_fingerprints: read_list(variables, "ANDROID_CERT_FINGERPRINTS")?,
            ios_app_id: find_value(variables, "IOS_APP_ID").map(str::to_owned),
            bcrypt_cost: bcrypt::DEFAULT_COST,
            event_idle_timeout: Duration::from_secs(90),
        })
    }
}

pub fn read_data_directory(variables: &Variables) -> Result<PathBuf> {
    read_with_default(variables, "DATA_DIRECTORY", "data")
}

/// An http or https origin, without a trailing slash.
pub struct Origin(pub String);

impl FromStr for Origin {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> Result<Self> {
        let url = Url::parse(text)?;
        ensure!(
            matches!(url.scheme(), "http" | "https") && url.path() == "/" && url.query().is_none(),
            "expected an origin such as https://example.com, got {text}"
        );
        Ok(Self(url.origin().ascii_serialization()))
    }
}

/// A SHA-256 fingerprint as Android expects it: upper-case hexadecimal bytes joined by colons.
#[derive(Serialize)]
pub struct CertificateFingerprint(pub String);

impl FromStr for CertificateFingerprint {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> Result<Self> {
        let is_hex_byte =
            |part: &str| part.len() == 2 && part.bytes().all(|digit| digit.is_ascii_hexdigit());
        ensure!(
            text.split(':').count() == 32 && text.split(':').all(is_hex_byte),
            "expected 32 hexadecimal bytes joined by colons, got {text}"
        );
        Ok(Self(text.to_ascii_uppercase()))
    }
}

/// A blank variable counts as unset.
fn find_value<'a>(variables: &'a Variables, name: &str) -> Option<&'a str> {
    Some(variables.get(name)?.trim()).filter(|value| !value.is_empty())
}

fn parse_value<T: FromStr<Err: Display>>(name: &str, value: &str) -> Result<T> {
    value
        .parse()
        .map_err(|error| anyhow!("{name} is invalid: {error}"))
}

fn read_required<T: FromStr<Err: Display>>(variables: &Variables, name: &str) -> Result<T> {
    let value = find_value(variables, name).with_context(|| format!("{name} is not set"))?;
    parse_value(name, value)
}

fn read_with_default<T: FromStr<Err: Display>>(
    variables: &Variables,
    name: &str,
    default: &str,
) -> Result<T> {
    parse_value(name, find_value(variables, name).unwrap_or(default))
}

/// Reads a comma-separated list.
fn read_list<T: FromStr<Err: Display>>(variables: &Variables, name: &str) -> Result<Vec<T>> {
    find_value(variables, name)
        .unwrap_or_default()
        .split(',')
        .map(str::trim)
        .filter(|value| !value.is_empty())
        .map(|value| parse_value(name, value))
        .collect()
}
