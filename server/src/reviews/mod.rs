//! Diners' reviews, the manager's inbox and moderation.

mod answers;
mod create;
mod curator;
mod feedback;
pub mod inbox;
mod moderation;
mod public;
pub mod queries;
mod rating;

use utoipa_axum::routes;

pub use self::rating::STARS_MAX;
use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(public::list_reviews))
        .routes(routes!(create::create_review))
        .routes(routes!(moderation::report_review))
        .routes(routes!(inbox::list_manager_reviews))
        .routes(routes!(feedback::get_feedback))
        .routes(routes!(curator::list_curator_reviews))
        .routes(routes!(moderation::hide_review))
        .routes(routes!(moderation::keep_review))
        .routes(routes!(moderation::restore_review))
}
