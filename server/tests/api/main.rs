//! Tests of the HTTP API. They share one binary, because each test binary links the whole server.

mod app_links;
mod errors;
mod event_socket;
mod login;
mod mail;
mod mailed_codes;
mod password_reset;
mod process;
mod rate_limits;
mod reference;
mod registration;
mod sessions;
mod settings;
mod support;
