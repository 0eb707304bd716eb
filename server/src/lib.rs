//! HTTP API of Piyola. Each feature module holds its handlers, request and response types, and queries.

pub mod auth;
pub mod clock;
pub mod commands;
pub mod config;
pub mod database;
pub mod entities;
pub mod error;
mod extract;
mod health;
pub mod language;
pub mod limits;
mod openapi;
mod pagination;
mod reference;
pub mod router;
pub mod state;
pub mod validation;
mod worker_pool;
