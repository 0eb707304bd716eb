//! Menu sections and items. Positions count from 0 and have no gaps.

mod items;
mod order;
mod queries;
mod sections;
mod unit_labels;

use utoipa_axum::routes;

pub use self::queries::{MenuItem, MenuSection, load_menu, load_menus, select_items};
pub use self::unit_labels::get_unit_label;
use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(sections::get_menu))
        .routes(routes!(sections::create_section))
        .routes(routes!(sections::update_section, sections::delete_section))
        .routes(routes!(items::create_item))
        .routes(routes!(items::update_item, items::delete_item))
        .routes(routes!(order::update_menu_order))
}
