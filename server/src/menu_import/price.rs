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

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use serde_json::{Value, json};

    use super::*;
    use crate::property_tests::build_seeded_config;

    fn read_cases(kind: &str) -> Vec<Value> {
        let cases: Value =
            serde_json::from_str(include_str!("../../rules/price-cases.json")).unwrap();
        cases[kind].as_array().unwrap().clone()
    }

    #[test]
    fn valid_cases_give_their_price() {
        for case in read_cases("valid") {
            let result = parse_price(case["text"].as_str().unwrap());
            assert_eq!(json!(result), json!({ "Ok": case["priceUzs"] }), "{case}");
        }
    }

    #[test]
    fn invalid_cases_give_their_error() {
        for case in read_cases("invalid") {
            let result = parse_price(case["text"].as_str().unwrap());
            assert_eq!(json!(result), json!({ "Err": case["code"] }), "{case}");
        }
    }

    #[test]
    fn price_per_piece_is_the_price() {
        assert_eq!(parse_price("12 000 сум / шт."), Ok(12_000));
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn formatting_does_not_change_a_price(
            price_uzs in 1_000..1_000_000,
            separator in "[ \u{a0}\u{202f}.,']?",
            suffix in "([.,]00)? ?(soʻm|сум|UZS)?",
        ) {
            let text = format!("{}{separator}{:03}{suffix}", price_uzs / 1000, price_uzs % 1000);
            prop_assert_eq!(parse_price(&text), Ok(price_uzs));
        }

        #[test]
        fn two_prices_are_never_read_as_one(
            text in "[1-9][0-9]{0,2}[ .,]?[05]00( ?[-/;,] ?| |\n)[1-9][0-9]{0,2}[ .,]?[05]00",
        ) {
            prop_assert!(parse_price(&text).is_err());
        }

        #[test]
        fn accepted_price_is_within_the_limit(text in "[0-9 .,'-]{0,14}") {
            let price_uzs = parse_price(&text).unwrap_or(0);
            prop_assert!((0..=PRICE_MAX_UZS as i32).contains(&price_uzs));
        }
    }
}
