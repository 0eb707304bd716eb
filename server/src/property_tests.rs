//! Settings of the property tests.

use proptest::test_runner::{Config, RngSeed};

/// Every run tries the same cases.
pub fn build_seeded_config() -> Config {
    Config {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..Config::default()
    }
}
