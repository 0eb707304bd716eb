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
