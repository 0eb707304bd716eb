use axum_test::TestServer;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use super::test_app::TestUser;

const CONTINUE_RESPONSE: &[u8] = b"HTTP/1.1 100 Continue\r\n\r\n";

impl TestUser {
    /// Sends the head of a POST. Returns once `server` has authenticated it and waits for its body.
    pub async fn start_post(
        &self,
        server: &TestServer,
        path: &str,
        byte_count: usize,
    ) -> TcpStream {
        let server_url = server.server_address().unwrap();
        let mut stream = TcpStream::connect(server_url.authority()).await.unwrap();
        let token = &self.token;
        let head = format!(
            "POST {path} HTTP/1.1\r\nHost: piyola.test\r\nAuthorization: Bearer {token}\r\n\
             Content-Type: application/json\r\nContent-Length: {byte_count}\r\n\
             Expect: 100-continue\r\n\r\n"
        );
        stream.write_all(head.as_bytes()).await.unwrap();
        let mut response = [0; CONTINUE_RESPONSE.len()];
        stream.read_exact(&mut response).await.unwrap();
        assert_eq!(response, CONTINUE_RESPONSE);
        stream
    }
}
