mod accounts;
mod assertions;
mod clock;
mod event_client;
mod mail;
mod test_app;

pub use accounts::{NEW_PASSWORD, find_code};
pub use assertions::ProblemAssertions;
pub use test_app::{PASSWORD, TestApp, build_variables};
