use axum::extract::Request;
use axum::http::HeaderValue;
use axum::http::header::ACCEPT_ENCODING;

/// Reduces `Accept-Encoding` to its gzip entry. Otherwise the compression layer would answer 406
/// to `identity;q=0` after the handler has committed, and the response cache would keep one copy
/// per spelling of the header.
pub async fn normalize_accept_encoding(mut request: Request) -> Request {
    let headers = request.headers_mut();
    if let Some(gzip_entry) = headers.remove(ACCEPT_ENCODING).and_then(find_gzip_entry) {
        headers.insert(ACCEPT_ENCODING, gzip_entry);
    }
    request
}

fn find_gzip_entry(value: HeaderValue) -> Option<HeaderValue> {
    let mut entries = value.to_str().ok()?.split(',').map(str::trim);
    entries
        .find(|entry| entry.starts_with("gzip"))?
        .parse()
        .ok()
}
