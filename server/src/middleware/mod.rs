//! Middleware that `router` wraps around every route.

mod accept_encoding;
mod panics;
mod request_log;
mod upload_budget;
mod write_limit;

pub use self::accept_encoding::normalize_accept_encoding;
pub use self::panics::convert_panic;
pub use self::request_log::log_request;
pub use self::upload_budget::{UPLOAD_BUDGET, limit_upload_memory};
pub use self::write_limit::limit_anonymous_writes;
