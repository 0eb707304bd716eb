//! Weights, volumes and piece counts as people type them.

use super::number::extract_numbers;
use super::row_error::ErrorCode;
use super::vocabulary::Vocabulary;
use crate::entities::menu_item::WeightUnit;
use crate::limits::WEIGHT_MAX;
use crate::search::text::normalize_words;

static GRAM_WORDS: Vocabulary = Vocabulary::new("g gr gram grams грамма граммов");
static KILOGRAM_WORDS: Vocabulary = Vocabulary::new("kg kilo kilogram kilosi");
static MILLILITRE_WORDS: Vocabulary = Vocabulary::new("ml millilitr");
static LITRE_WORDS: Vocabulary = Vocabulary::new("l litr litre litres liter liters литра литров");
pub static PIECE_WORDS: Vocabulary =
    Vocabulary::new("pc pcs piece pieces portion dona ta шт штука штуки штук порц порция porciya");

/// A unit as written in the file.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Unit {
    pub base: WeightUnit,
    /// True for kilograms and litres.
    pub is_thousandfold: bool,
}

#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct Weight {
    pub amount: Option<f64>,
    pub unit: Option<WeightUnit>,
}

/// Returns the unit that one of `words`, a result of `normalize_words`, names.
pub fn find_unit(words: &[String]) -> Option<Unit> {
    let units = [
        (&GRAM_WORDS, WeightUnit::G, false),
        (&KILOGRAM_WORDS, WeightUnit::G, true),
        (&MILLILITRE_WORDS, WeightUnit::Ml, false),
        (&LITRE_WORDS, WeightUnit::Ml, true),
        (&PIECE_WORDS, WeightUnit::Pcs, false),
    ];
    let (_, base, is_thousandfold) = units.into_iter().find(|unit| unit.0.contains_any(words))?;
    Some(Unit {
        base,
        is_thousandfold,
    })
}

/// Reads a unit's name. Text without a word, such as a dash, is no unit.
pub fn parse_unit(text: &str) -> Result<Option<Unit>, ErrorCode> {
    let words = normalize_words(text);
    match words.len() {
        0 => Ok(None),
        1 => find_unit(&words).map(Some).ok_or(ErrorCode::Invalid),
        _ => Err(ErrorCode::Invalid),
    }
}

/// Reads an amount and its unit. `default_unit` applies when `text` names none.
pub fn parse_weight(text: &str, default_unit: Option<Unit>) -> Result<Weight, ErrorCode> {
    let (numbers, remainder) = extract_numbers(text);
    let unit = parse_unit(&remainder)?.or(default_unit);
    let is_thousandfold = unit.is_some_and(|unit| unit.is_thousandfold);
    let number_text = text.trim_end_matches(|character: char| !character.is_ascii_digit());
    match numbers[..] {
        [] => Ok(Weight {
            amount: None,
            unit: unit.map(|unit| unit.base),
        }),
        [_] if text.starts_with(['-', '.', ',']) => Err(ErrorCode::Invalid),
        // "1,250 kg" is 1250 g, although "1,250 g" is too.
        [amount] if is_thousandfold && amount >= 1000.0 && number_text.contains(['.', ',']) => {
            convert_weight(amount / 1000.0, unit)
        }
        [amount] => convert_weight(amount, unit),
        _ => Err(ErrorCode::Invalid),
    }
}

/// Converts `amount` to the base unit and checks its range.
pub fn convert_weight(amount: f64, unit: Option<Unit>) -> Result<Weight, ErrorCode> {
    let amount = match unit {
        Some(unit) if unit.is_thousandfold => (amount * 1000.0).round(),
        _ => amount,
    };
    if amount > WEIGHT_MAX as f64 {
        Err(ErrorCode::TooLarge)
    } else if amount >= 0.0 {
        Ok(Weight {
            // Accounting programs write 0 for an item without a weight.
            amount: (amount > 0.0).then_some(amount),
            unit: unit.map(|unit| unit.base),
        })
    } else {
        Err(ErrorCode::Invalid)
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_tests::build_seeded_config;

    fn build_weight(amount: impl Into<f64>, unit: WeightUnit) -> Weight {
        Weight {
            amount: Some(amount.into()),
            unit: Some(unit),
        }
    }

    #[test]
    fn typed_weights_convert_to_base_units() {
        let cases = [
            ("350 г", 350, WeightUnit::G),
            ("350ГР.", 350, WeightUnit::G),
            ("1,250 g", 1250, WeightUnit::G),
            ("1,250 kg", 1250, WeightUnit::G),
            ("0,5 л", 500, WeightUnit::Ml),
            ("0.330L", 330, WeightUnit::Ml),
            ("1 000 мл", 1000, WeightUnit::Ml),
            ("1 dona", 1, WeightUnit::Pcs),
            ("5 дана", 5, WeightUnit::Pcs),
        ];
        for (text, amount, unit) in cases {
            assert_eq!(
                parse_weight(text, None),
                Ok(build_weight(amount, unit)),
                "{text}"
            );
        }
    }

    #[test]
    fn ambiguous_weights_are_invalid() {
        for text in ["250/50 г", "300-350 g", "12 oz", "katta", "-5 g", ".5 l"] {
            assert_eq!(parse_weight(text, None), Err(ErrorCode::Invalid), "{text}");
        }
    }

    #[test]
    fn dash_and_zero_are_no_weight() {
        for text in ["-", "—", "0"] {
            assert_eq!(parse_weight(text, None), Ok(Weight::default()), "{text}");
        }
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn kilograms_convert_to_exact_grams(
            grams in 1..100_000,
            separator in "[.,]",
            suffix in " ?(kg|кг|KG)",
        ) {
            let text = format!("{}{separator}{:03}{suffix}", grams / 1000, grams % 1000);
            prop_assert_eq!(parse_weight(&text, None), Ok(build_weight(grams, WeightUnit::G)));
        }

        #[test]
        fn accepted_weight_is_within_the_limit(text in "[0-9 .,-]{0,8}(g|kg|л|dona)?") {
            let amount = parse_weight(&text, None).unwrap_or_default().amount;
            prop_assert!(amount.is_none_or(|amount| amount > 0.0 && amount <= WEIGHT_MAX as f64));
        }
    }
}
