//! Rating arithmetic. It works on counts per star, so no write has to read a restaurant's reviews.

use crate::entities::restaurant::{self, RatingDistribution};

pub const STARS_MAX: usize = 5;

impl RatingDistribution {
    /// Adds `count` ratings, or removes them when it is negative. `stars` lies in `1..=STARS_MAX`.
    pub fn add_ratings(&mut self, stars: i32, count: i32) {
        self.0[stars as usize - 1] += count;
    }

    pub fn count_ratings(&self) -> i32 {
        self.0.iter().sum()
    }

    /// Returns the mean rounded half up to one decimal, or `None` with no ratings.
    pub fn get_average(&self) -> Option<f64> {
        self.get_average_tenths()
            .map(|tenths| f64::from(tenths) / 10.0)
    }

    fn get_average_tenths(&self) -> Option<i32> {
        let rating_count = i64::from(self.count_ratings());
        let star_sum: i64 = (1..)
            .zip(self.0)
            .map(|(stars, count)| stars * i64::from(count))
            .sum();
        // floor(10 * star_sum / rating_count + 1/2), without floating point.
        let tenths = (20 * star_sum + rating_count).checked_div(2 * rating_count)?;
        Some(tenths as i32)
    }
}

/// Returns `restaurant` with `count` more ratings of `stars`.
pub fn adjust_rating(restaurant: &restaurant::Model, stars: i32, count: i32) -> restaurant::Model {
    let mut distribution = restaurant.rating_distribution.clone();
    distribution.add_ratings(stars, count);
    restaurant::Model {
        rating_tenths: distribution.get_average_tenths().unwrap_or(0),
        rating_count: distribution.count_ratings(),
        rating_distribution: distribution,
        ..restaurant.clone()
    }
}

#[cfg(test)]
mod tests {
    use proptest::array::uniform5;
    use proptest::prelude::*;

    use super::*;
    use crate::property_tests::build_seeded_config;

    /// Small counts reach the rounding boundaries; large ones would overflow 32-bit sums.
    fn generate_counts() -> impl Strategy<Value = [i32; 5]> {
        prop_oneof![uniform5(0..12), uniform5(0..400_000_000)]
            .prop_filter("at least one rating", |counts| *counts != [0; 5])
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn average_is_the_nearest_tenth_with_ties_rounded_up(counts in generate_counts()) {
            let tenths = i64::from(RatingDistribution(counts).get_average_tenths().unwrap());

            let [one, two, three, four, five] = counts.map(i64::from);
            let rating_count = one + two + three + four + five;
            let star_sum = one + 2 * two + 3 * three + 4 * four + 5 * five;
            let doubled_error = 2 * (tenths * rating_count - 10 * star_sum);
            prop_assert!(-rating_count < doubled_error && doubled_error <= rating_count);
        }

        #[test]
        fn five_stars_never_lower_the_average(counts in generate_counts()) {
            let mut distribution = RatingDistribution(counts);
            let previous_average = distribution.get_average();

            distribution.add_ratings(5, 1);

            prop_assert!(distribution.get_average() >= previous_average);
        }

        #[test]
        fn removing_every_rating_restores_the_unrated_row(
            ratings in prop::collection::vec(1..=5, 1..50),
        ) {
            let mut row = restaurant::Model::default();

            for count in [1, -1] {
                for &stars in &ratings {
                    row = adjust_rating(&row, stars, count);
                }
            }

            prop_assert_eq!(row, restaurant::Model::default());
        }
    }

    #[test]
    fn tie_that_binary_fractions_cannot_hold_rounds_up() {
        // 87 / 20 = 4.35, whose nearest f64 lies below the tie.
        assert_eq!(
            RatingDistribution([0, 0, 0, 13, 7]).get_average(),
            Some(4.4)
        );
    }
}
