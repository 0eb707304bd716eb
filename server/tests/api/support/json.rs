use axum_test::{TestResponse, TestServer};
use serde_json::Value;

/// Sends `request`, asserts a 2xx status and returns the body.
pub async fn read_json(request: impl IntoFuture<Output = TestResponse>) -> Value {
    let response = request.await;
    response.assert_status_success();
    response.json()
}

/// Follows `nextCursor` from `path` and returns every page.
pub async fn read_pages(client: &TestServer, path: &str) -> Vec<Value> {
    let mut pages = vec![read_json(client.get(path)).await];
    while let Some(cursor) = pages.last().unwrap()["nextCursor"].as_str() {
        pages.push(read_json(client.get(path).add_query_param("cursor", cursor)).await);
    }
    pages
}

/// Returns `base` with the top-level fields of `overrides`.
pub fn merge_json(mut base: Value, overrides: Value) -> Value {
    for (name, value) in overrides.as_object().unwrap() {
        base[name] = value.clone();
    }
    base
}

pub fn get_id(resource: &Value) -> String {
    resource["id"].as_str().unwrap().to_owned()
}

/// Returns `field` of every entry of the array `entries`.
pub fn collect_field(entries: &Value, field: &str) -> Vec<Value> {
    let entries = entries.as_array().unwrap();
    entries.iter().map(|entry| entry[field].clone()).collect()
}

/// Returns `field` of every item on every page.
pub fn collect_page_field(pages: &[Value], field: &str) -> Vec<Value> {
    pages
        .iter()
        .flat_map(|page| collect_field(&page["items"], field))
        .collect()
}
