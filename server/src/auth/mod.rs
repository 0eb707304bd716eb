//! Accounts and sessions.

mod account_deletion;
pub mod codes;
pub mod credentials;
mod extractors;
mod login;
pub mod password;
mod password_reset;
mod registration;
pub mod sessions;
pub mod users;

use utoipa_axum::routes;

pub use self::extractors::{Curator, CurrentSession, Manager};
use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(login::create_login))
        .routes(routes!(login::revoke_session))
        .routes(routes!(registration::request_registration))
        .routes(routes!(registration::confirm_registration))
        .routes(routes!(password_reset::request_password_reset))
        .routes(routes!(password_reset::confirm_password_reset))
        .routes(routes!(account_deletion::delete_account))
}
