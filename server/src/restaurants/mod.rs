//! Restaurant profiles, as diners, managers and curators see them.

mod border;
mod catalog_changes;
mod city_download;
mod curator;
mod hours;
mod manager;
mod moderation;
pub mod mutations;
mod profile;
pub mod public;
pub mod public_types;
pub mod queries;
mod staff_types;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(public::list_restaurants))
        .routes(routes!(public::get_restaurant))
        .routes(routes!(catalog_changes::list_catalog_changes))
        .routes(routes!(city_download::list_city_restaurants))
        .routes(routes!(
            manager::list_manager_restaurants,
            manager::create_restaurant
        ))
        .routes(routes!(
            manager::get_manager_restaurant,
            manager::update_restaurant,
            manager::delete_restaurant
        ))
        .routes(routes!(manager::submit_restaurant))
        .routes(routes!(curator::list_curator_restaurants))
        .routes(routes!(curator::get_curator_restaurant))
        .routes(routes!(moderation::approve_restaurant))
        .routes(routes!(moderation::reject_restaurant))
        .routes(routes!(moderation::hide_restaurant))
        .routes(routes!(moderation::restore_restaurant))
}
