//! HTTP API of Piyola. Each feature module holds its handlers, request and response types, and queries.

mod app_links;
pub mod auth;
mod client_address;
pub mod clock;
pub mod commands;
pub mod config;
pub mod database;
pub mod entities;
pub mod error;
pub mod events;
mod extract;
mod health;
pub mod language;
pub mod limits;
pub mod mail;
mod middleware;
mod openapi;
mod pagination;
mod rate_limits;
mod reference;
pub mod router;
pub mod state;
pub mod validation;
mod worker_pool;
