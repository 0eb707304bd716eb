//! The rules for weekly hours.

use std::ops::Range;

use chrono::{NaiveTime, Timelike};
use garde::{Path, Report, Validate};

use crate::entities::restaurant::{OpeningInterval, WeeklyHours};
use crate::validation::{Violation, check_count, report_failure};

const INTERVAL_MAX_COUNT: usize = 2;
const MINUTES_PER_DAY: u32 = 24 * 60;
const TIME_FORMAT: &str = "%H:%M";

impl Validate for WeeklyHours {
    type Context = ();

    fn validate_into(&self, (): &(), parent: &mut dyn FnMut() -> Path, report: &mut Report) {
        let days = [
            ("mon", &self.mon),
            ("tue", &self.tue),
            ("wed", &self.wed),
            ("thu", &self.thu),
            ("fri", &self.fri),
            ("sat", &self.sat),
            ("sun", &self.sun),
        ];
        for (day, intervals) in days {
            report_failure(report, parent().join(day), check_day(intervals));
        }
    }
}

fn check_day(intervals: &[OpeningInterval]) -> garde::Result {
    check_count(0, INTERVAL_MAX_COUNT)(intervals, &())?;
    let ranges: Option<Vec<_>> = intervals.iter().map(parse_interval).collect();
    match ranges.ok_or(Violation::Invalid)?.as_slice() {
        [first, second] if first.start < second.end && second.start < first.end => {
            Err(Violation::Overlapping.into())
        }
        _ => Ok(()),
    }
}

/// Returns minutes since the start of the opening day.
fn parse_interval(interval: &OpeningInterval) -> Option<Range<u32>> {
    let open = parse_minute_of_day(&interval.open)?;
    let close = parse_minute_of_day(&interval.close)?;
    let day_offset = if close <= open { MINUTES_PER_DAY } else { 0 };
    Some(open..close + day_offset)
}

fn parse_minute_of_day(text: &str) -> Option<u32> {
    let time = NaiveTime::parse_from_str(text, TIME_FORMAT).ok()?;
    // chrono also parses unpadded forms such as `9:5`.
    let is_canonical = time.format(TIME_FORMAT).to_string() == text;
    is_canonical.then(|| time.hour() * 60 + time.minute())
}
