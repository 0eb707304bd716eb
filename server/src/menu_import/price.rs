//! Prices as people type them.

use super::number::extract_numbers;
use super::row_error::ErrorCode;
use super::vocabulary::Vocabulary;
use super::weight::{PIECE_WORDS, find_unit};
use crate::entities::menu_item::WeightUnit;
use crate::limits::PRICE_MAX_UZS;
use crate::search::text::normalize_words;

/// No dish costs less, so a lower price was probably written in thousands.
pub const PLAUSIBLE_PRICE_MIN_UZS: i32 = 500;

pub static CURRENCY_WORDS: Vocabulary = Vocabulary::new("soʻm soʻmda sum sums soum swm сумов uzs");
static RANGE_WORDS: Vocabulary = Vocabulary::new("от до from to dan soʻmdan sumnan gacha baslap");
static THOUSAND_WORDS: Vocabulary = Vocabulary::new("k ming mıń т тыс тысяч thousand");
static RATE_WORDS: Vocabulary = Vocabulary::new("за per");

/// Reads one whole amount in UZS. Anything ambiguous is an error.
pub fn parse_price(text: &str) -> Result<i32, ErrorCode> {
    let (numbers, remainder) = extract_numbers(text);
    let words = normalize_words(&remainder);
    let is_per_unit = find_unit(&words).is_some_and(|unit| unit.base != WeightUnit::Pcs);
    let is_open_range = RANGE_WORDS.contains_any(&words) || text.trim_end().ends_with('+');

    match numbers[..] {
        [] if text.trim().is_empty() => Err(ErrorCode::Required),
        [] => Err(ErrorCode::Invalid),
        _ if is_per_unit => Err(ErrorCode::PricePerUnit),
        _ if is_open_range => Err(ErrorCode::PriceRange),
        [_, _] if remainder.contains(['-', '–', '—', '…', '~']) => Err(ErrorCode::PriceRange),
        [_, _, ..] => Err(ErrorCode::MultiplePrices),
        [_] if THOUSAND_WORDS.contains_any(&words) => Err(ErrorCode::PriceInThousands),
        [amount] if is_price_label(&remainder, &words) => convert_amount(amount),
        [_] => Err(ErrorCode::Invalid),
    }
}

/// Whether the text around the amount only names the currency or says "per piece".
fn is_price_label(remainder: &str, words: &[String]) -> bool {
    let vocabularies = [&CURRENCY_WORDS, &RATE_WORDS, &PIECE_WORDS];
    let is_known_word = |word| vocabularies.iter().any(|list| list.contains(word));
    let is_known_character = |character: char| {
        character.is_alphabetic() || character.is_whitespace() || "./'‘’`´".contains(character)
    };
    words.iter().all(is_known_word) && remainder.chars().all(is_known_character)
}

fn convert_amount(amount: f64) -> Result<i32, ErrorCode> {
    if amount > PRICE_MAX_UZS as f64 {
        Err(ErrorCode::TooLarge)
    } else if amount.fract() == 0.0 {
        Ok(amount as i32)
    } else if amount < PLAUSIBLE_PRICE_MIN_UZS.into() {
        Err(ErrorCode::PriceInThousands)
    } else {
        Err(ErrorCode::Invalid)
    }
}
