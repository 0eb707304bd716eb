use std::net::TcpStream;

use rustix::process::Signal;
use serde_json::json;
use uuid::Uuid;

use super::harness::{Deployment, MANAGER_EMAIL};
use crate::support::{PASSWORD, find_code};

#[test]
fn log_names_the_method_route_and_status_of_a_request() {
    let deployment = Deployment::new();
    let server = deployment.start_server();

    server.create_client().post(
        "/auth/register",
        &json!({ "email": MANAGER_EMAIL, "language": "en" }),
    );
    server.send_signal(Signal::TERM);

    let (_, log) = server.wait_for_exit();
    assert!(
        log.contains(r#"method=POST route="/auth/register" status=202"#),
        "{log}"
    );
}

#[test]
fn trace_log_holds_no_private_value() {
    let deployment = Deployment::new();
    let server = deployment.start_server();
    let mut client = server.create_client();

    client.post(
        "/auth/register",
        &json!({ "email": MANAGER_EMAIL, "language": "en" }),
    );
    let code = find_code(&deployment.smtp_sink.wait_for_message()).unwrap();
    let confirmation = json!({ "email": MANAGER_EMAIL, "code": code, "password": PASSWORD });
    let token = client
        .post("/auth/register/confirm", &confirmation)
        .expect_text_field("token");
    client.token = Some(token.clone());
    client.get("/manager/restaurants");
    client.get("/restaurants?q=private");
    client.get(&format!("/r/{}?t=private", Uuid::new_v4()));
    client.get("/private");
    let stream = TcpStream::connect(&server.address).unwrap();
    let (mut socket, _) =
        tungstenite::client(format!("ws://{}/events", server.address), stream).unwrap();
    socket
        .send(json!({ "type": token }).to_string().into())
        .unwrap();
    socket.read().unwrap_err();
    server.send_signal(Signal::TERM);

    let (_, log) = server.wait_for_exit();
    // A timestamp's microseconds could equal the code.
    let messages: String = log
        .lines()
        .map(|line| line.split_once(' ').map_or(line, |(_, message)| message))
        .collect();
    assert!(
        messages.contains("/auth/register"),
        "the requests are missing from {log}"
    );
    for private_value in [
        "127.0.0.1",
        "private",
        MANAGER_EMAIL,
        PASSWORD,
        &token,
        &code,
    ] {
        assert!(
            !messages.contains(private_value),
            "{private_value} is in {log}"
        );
    }
}
