//! Accounts and sessions.

pub mod credentials;
mod extractors;
mod login;
pub mod password;
pub mod sessions;
pub mod users;

use utoipa_axum::routes;

pub use self::extractors::{Curator, Manager};
use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(login::create_login))
}
