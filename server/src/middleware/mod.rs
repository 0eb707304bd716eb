//! Middleware that `router` wraps around every route.

mod panics;
mod request_log;
mod upload_budget;
mod write_limit;

pub use self::panics::convert_panic;
pub use self::request_log::log_request;
pub use self::upload_budget::{UploadBudget, limit_upload_memory};
pub use self::write_limit::limit_anonymous_writes;
