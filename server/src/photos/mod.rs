//! Uploaded photos. Their ids are random, and anyone who has a URL can load it.

mod attachments;
mod download;
mod processing;
mod store;
mod upload;

use utoipa_axum::routes;

pub use self::attachments::{
    attach_used_photos, delete_restaurant_photos, delete_unattached_photos, is_photo_owner,
    list_photo_ids,
};
pub use self::store::{PHOTO_DIRECTORY_NAME, PhotoStore};
use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(upload::create_photo))
        .routes(routes!(download::get_photo_file))
}
