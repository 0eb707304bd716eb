//! One SeaORM entity per table. Handlers convert them to response types and never serialise them.

pub mod catalog_state;
pub mod category;
pub mod city;
pub mod menu_item;
pub mod menu_section;
pub mod photo;
pub mod questionnaire;
pub mod restaurant;
pub mod restaurant_photo;
pub mod restaurant_tombstone;
pub mod review;
pub mod session;
pub mod table_code;
pub mod user;
pub mod verification_code;
