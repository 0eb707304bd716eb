//! Prices, weights, counts and hours as text.

use super::strings::Strings;
use crate::entities::restaurant::OpeningInterval;
use crate::menus::{MenuItem, get_unit_label};

const THIN_SPACE: char = '\u{2009}';

fn group_digits(digits: &str) -> String {
    let mut text = digits.to_owned();
    for index in (1..digits.len()).rev().skip(2).step_by(3) {
        text.insert(index, THIN_SPACE);
    }
    text
}

impl Strings {
    pub fn format_price(&self, price_uzs: i32) -> String {
        format!("{} {}", group_digits(&price_uzs.to_string()), self.currency)
    }

    /// Returns `None` unless the item has both a weight and a unit.
    pub fn format_weight(&self, item: &MenuItem) -> Option<String> {
        let weight = item.weight?.to_string();
        let amount = match weight.split_once('.') {
            Some((integer, fraction)) => group_digits(integer) + self.decimal_separator + fraction,
            None => group_digits(&weight),
        };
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
            [interval] if interval.open == interval.close => {
                self.open_all_day_from.replace("{time}", &interval.open)
            }
            _ => intervals
                .iter()
                .map(|interval| format!("{} – {}", interval.open, interval.close))
                .collect::<Vec<_>>()
                .join("\n"),
        }
    }
}
