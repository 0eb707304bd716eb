//! Tests of the HTTP API. They share one binary, because each test binary links the whole server.

mod errors;
mod login;
mod reference;
mod settings;
mod support;
