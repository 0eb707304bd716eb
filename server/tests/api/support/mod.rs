mod accounts;
mod assertions;
mod bulk_rows;
mod clock;
mod event_client;
mod json;
mod mail;
mod photos;
mod query_log;
mod restaurants;
mod test_app;

pub use accounts::{NEW_PASSWORD, find_code};
pub use assertions::ProblemAssertions;
pub use json::{collect_field, collect_page_field, get_id, merge_json, read_json, read_pages};
pub use photos::encode_image;
pub use restaurants::{TestRestaurant, build_item, build_profile, build_question};
pub use test_app::{PASSWORD, TestApp, build_variables};
