//! XLSX exports of a menu and of the Feedback Inbox.

mod menu;
mod reviews;
mod workbook;

use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::routes;

use crate::language::Language;
use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(menu::export_menu))
        .routes(routes!(reviews::export_reviews))
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
struct ExportQuery {
    /// The language of the column titles; the manager's by default.
    #[garde(skip)]
    language: Option<Language>,
}
