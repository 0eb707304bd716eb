mod assertions;
mod clock;
mod test_app;

pub use assertions::ProblemAssertions;
pub use test_app::{PASSWORD, TestApp, build_variables};
