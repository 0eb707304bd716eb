//! Search of restaurant names, categories, districts and dishes. See docs/search.md.

mod document;
mod index;
mod query;
mod results;
pub mod text;

pub use self::index::{index_outdated_restaurants, index_restaurant};
pub use self::query::build_profile_condition;
pub use self::results::{SearchFilter, SearchResult, search_restaurants};
