//! Numbers with any of the usual group and decimal separators.

use std::sync::LazyLock;

use regex::Regex;

/// A separator before exactly three digits groups thousands. Any other dot or comma is decimal.
static NUMBER_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"([1-9][0-9]{0,2}(?:[\p{Zs}.,'’][0-9]{3})+|[0-9]+)(?:[.,]([0-9]+))?")
        .expect("NUMBER_PATTERN is invalid")
});

/// Returns the numbers in `text`, and the text with a space in place of each.
pub fn extract_numbers(text: &str) -> (Vec<f64>, String) {
    let numbers = NUMBER_PATTERN.captures_iter(text).filter_map(|captures| {
        let integer: String = captures[1].chars().filter(char::is_ascii_digit).collect();
        let fraction = captures.get(2).map_or("0", |digits| digits.as_str());
        format!("{integer}.{fraction}").parse::<f64>().ok()
    });
    let remainder = NUMBER_PATTERN.replace_all(text, " ");
    (numbers.collect(), remainder.into_owned())
}
