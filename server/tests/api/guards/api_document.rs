use std::sync::LazyLock;

use axum::http::Method;
use axum_test::TestResponse;
use piyola_server::router::build_openapi;
use serde_json::{Value, json};

const DOCUMENT_URL: &str = "urn:piyola:openapi";

static DOCUMENT: LazyLock<Value> = LazyLock::new(|| json!(build_openapi()));

pub fn resolve_reference(node: &Value) -> &Value {
    match node["$ref"].as_str() {
        Some(reference) => DOCUMENT.pointer(reference.trim_start_matches('#')).unwrap(),
        None => node,
    }
}

pub struct Operation {
    pub id: &'static str,
    pub method: Method,
    pub path: &'static str,
    pub definition: &'static Value,
}

/// Returns the operations that meet `condition`, of which there must be at least one.
pub fn list_operations(condition: impl Fn(&Operation) -> bool) -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path, definitions) in DOCUMENT["paths"].as_object().unwrap() {
        for (method, definition) in definitions.as_object().unwrap() {
            operations.push(Operation {
                id: definition["operationId"].as_str().unwrap(),
                method: method.to_uppercase().parse().unwrap(),
                path,
                definition,
            });
        }
    }
    operations.retain(condition);
    assert!(!operations.is_empty());
    operations
}

impl Operation {
    pub fn requires_session(&self) -> bool {
        self.definition["security"].is_array()
    }

    pub fn is_for_managers(&self) -> bool {
        self.path.starts_with("/manager/") || self.path == "/account"
    }

    pub fn is_for_curators(&self) -> bool {
        self.path.starts_with("/curator/")
    }

    pub fn get_json_body_schema(&self) -> &'static Value {
        &self.definition["requestBody"]["content"]["application/json"]["schema"]
    }

    pub fn list_query_parameters(&self) -> impl Iterator<Item = &'static Value> {
        let parameters = self.definition["parameters"]
            .as_array()
            .into_iter()
            .flatten();
        parameters.filter(|parameter| parameter["in"] == "query")
    }
}

/// Compares responses with the document. It compiles each schema once.
pub struct ResponseValidator {
    compiler: boon::Compiler,
    schemas: boon::Schemas,
}

impl ResponseValidator {
    pub fn new() -> Self {
        let mut compiler = boon::Compiler::new();
        compiler.enable_format_assertions();
        compiler
            .add_resource(DOCUMENT_URL, DOCUMENT.clone())
            .unwrap();
        Self {
            compiler,
            schemas: boon::Schemas::new(),
        }
    }

    /// Fails for a 5xx, and for a status, content type or body that `operation` does not declare.
    pub fn validate_response(
        &mut self,
        operation: &Operation,
        response: &TestResponse,
    ) -> Result<(), String> {
        let status = response.status_code();
        let responses = &operation.definition["responses"];
        let status_key = if status.is_client_error() && responses[status.as_str()].is_null() {
            "4XX"
        } else {
            status.as_str()
        };
        let declared = &responses[status_key];
        if status.is_server_error() || declared.is_null() {
            return Err(format!("unexpected status {status}"));
        }

        let contents = &resolve_reference(declared)["content"];
        if contents.is_null() && response.as_bytes().is_empty() {
            return Ok(());
        }
        let content_type = response.maybe_content_type().unwrap_or_default();
        let media_type = content_type.split(';').next().unwrap();
        if contents[media_type].is_null() {
            return Err(format!(
                "{status} has the undeclared content type {media_type:?}"
            ));
        }
        if !media_type.ends_with("json") {
            return Ok(());
        }

        let method = operation.method.as_str().to_lowercase();
        let inline_pointer = format!(
            "#/paths/{}/{method}/responses/{status_key}",
            escape_pointer(operation.path)
        );
        let response_pointer = declared["$ref"].as_str().unwrap_or(&inline_pointer);
        let schema_url = format!(
            "{DOCUMENT_URL}{response_pointer}/content/{}/schema",
            escape_pointer(media_type)
        );
        let schema = self
            .compiler
            .compile(&schema_url, &mut self.schemas)
            .unwrap();
        let body = response.json();
        self.schemas
            .validate(&body, schema)
            .map_err(|error| format!("{error:#}"))
    }
}

fn escape_pointer(key: &str) -> String {
    key.replace('/', "~1")
}
