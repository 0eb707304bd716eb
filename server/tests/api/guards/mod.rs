//! Rules that hold for every operation. The tests list the operations from the OpenAPI document,
//! so a new route is covered as soon as it exists.

mod api_document;
mod generated_requests;
mod leaks;
mod other_manager;
mod roles;
mod scenario;
mod value_generator;
