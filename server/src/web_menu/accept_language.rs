//! Chooses the page's language from the `Accept-Language` header.

use axum::http::{HeaderMap, header};
use sea_orm::Iterable;

use super::strings::get_strings;
use crate::language::Language;

/// Returns the language of a tag such as `uz-Latn-UZ`.
pub fn parse_language_tag(tag: &str) -> Option<Language> {
    let code = tag.trim().split('-').next()?;
    Language::iter()
        .find(|language| code.eq_ignore_ascii_case(get_strings(*language).language_code))
}

/// A browser that lists only other languages is a traveller's, and gets English.
pub fn negotiate_language(headers: &HeaderMap) -> Language {
    let Some(value) = headers.get(header::ACCEPT_LANGUAGE) else {
        return Language::default();
    };
    let mut best_language = Language::En;
    let mut best_quality = 0.0;
    for entry in value.to_str().unwrap_or_default().split(',') {
        let (tag, weight) = entry.split_once(';').unwrap_or((entry, "q=1"));
        let quality: f32 = weight
            .trim()
            .trim_start_matches("q=")
            .parse()
            .unwrap_or(0.0);
        if let Some(language) = parse_language_tag(tag)
            && quality > best_quality
        {
            best_language = language;
            best_quality = quality;
        }
    }
    best_language
}
