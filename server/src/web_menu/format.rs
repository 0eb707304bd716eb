//! Prices, weights, counts and hours as text.

use super::strings::Strings;
use crate::entities::restaurant::OpeningInterval;
use crate::menus::{MenuItem, get_unit_label};

const THIN_SPACE: char = '\u{2009}';

impl Strings {
    pub fn format_price(&self, price_uzs: i32) -> String {
        let mut digits = price_uzs.to_string();
        for index in (1..digits.len()).rev().skip(2).step_by(3) {
            digits.insert(index, THIN_SPACE);
        }
        format!("{digits} {}", self.currency)
    }

    /// Returns `None` unless the item has both a weight and a unit.
    pub fn format_weight(&self, item: &MenuItem) -> Option<String> {
        let amount = item
            .weight?
            .to_string()
            .replace('.', self.decimal_separator);
        let unit = get_unit_label(item.unit?, self.language);
        Some(format!("{amount} {unit}"))
    }

    pub fn format_review_count(&self, review_count: i32) -> String {
        match review_count {
            0 => self.no_reviews.to_owned(),
            _ => format!("{review_count} {}", (self.get_review_noun)(review_count)),
        }
    }

    /// Returns one day's intervals, one per line.
    pub fn format_intervals(&self, intervals: &[OpeningInterval]) -> String {
        match intervals {
            [] => self.closed.to_owned(),
            [interval] if interval.open == "00:00" && interval.close == "00:00" => {
                self.open_all_day.to_owned()
            }
            _ => intervals
                .iter()
                .map(|interval| format!("{} – {}", interval.open, interval.close))
                .collect::<Vec<_>>()
                .join("\n"),
        }
    }
}
