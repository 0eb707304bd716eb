use std::net::IpAddr;
use std::time::Duration;

use piyola_server::entities::user::Role;
use piyola_server::limits::PHOTO_MAX_BYTES;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;
use tokio::time::timeout;

use crate::support::TestApp;

/// Sends the head of the largest upload, and returns once the server waits for its body.
async fn start_upload(server_address: &str, token: &str) -> TcpStream {
    let mut stream = TcpStream::connect(server_address).await.unwrap();
    let head = format!(
        "POST /manager/photos HTTP/1.1\r\nHost: piyola.test\r\nAuthorization: Bearer {token}\r\n\
         Content-Length: {PHOTO_MAX_BYTES}\r\nExpect: 100-continue\r\n\r\n"
    );
    stream.write_all(head.as_bytes()).await.unwrap();
    let mut status_line = [0; 12];
    stream.read_exact(&mut status_line).await.unwrap();
    assert_eq!(&status_line, b"HTTP/1.1 100");
    stream
}

#[tokio::test]
async fn uploads_hold_the_budget_until_they_are_abandoned() {
    let app = TestApp::new().await;
    let token = app.create_user(Role::Manager).await.token;
    let server = app.start_http_server();
    let server_url = server.server_address().unwrap();
    let client_address = IpAddr::from([127, 0, 0, 1]).into();
    let reserve_one_byte = || app.state.upload_budget.reserve_amount(client_address, 1);
    let mut uploads = Vec::new();

    for _ in 0..3 {
        uploads.push(start_upload(server_url.authority(), &token).await);
    }
    assert!(timeout(Duration::ZERO, reserve_one_byte()).await.is_err());

    drop(uploads);
    assert!(reserve_one_byte().await.is_ok());
}
