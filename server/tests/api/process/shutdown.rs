use std::collections::HashSet;
use std::io::{BufRead, BufReader, Read, Write};
use std::net::TcpStream;
use std::sync::mpsc;
use std::thread;

use rustix::process::Signal;
use serde_json::json;

use super::harness::{Deployment, build_review};

const WRITER_COUNT: usize = 8;

/// Starts a server, and kills it under write load after `review_count` acknowledgements.
/// Returns the ids of all acknowledged reviews.
fn kill_during_writes(
    deployment: &Deployment,
    restaurant_id: &str,
    review_count: usize,
) -> Vec<String> {
    let server = deployment.start_server();
    let (sender, acknowledged_ids) = mpsc::channel();
    thread::scope(|scope| {
        for sender in vec![sender; WRITER_COUNT] {
            let diner = server.create_client();
            let post_review = move || {
                let review = build_review(restaurant_id, 4).to_string();
                diner.send_request("POST", "/reviews", review.as_bytes())
            };
            scope.spawn(move || {
                while let Ok(response) = post_review() {
                    sender.send(response.expect_text_field("id")).unwrap();
                }
            });
        }
        let mut review_ids: Vec<String> = acknowledged_ids.iter().take(review_count).collect();
        server.send_signal(Signal::KILL);
        assert_eq!(review_ids.len(), review_count);
        review_ids.extend(acknowledged_ids);
        review_ids
    })
}

/// Starts a server, and sends it SIGTERM while a registration is in flight.
/// Asserts a successful exit and returns the raw response.
fn terminate_during_registration(deployment: &Deployment) -> String {
    let server = deployment.start_server();
    let body = json!({ "email": "aziza@piyola.test", "language": "en" }).to_string();
    let mut stream = TcpStream::connect(&server.address).unwrap();
    let mut reader = BufReader::new(stream.try_clone().unwrap());
    let mut response = String::new();
    write!(
        stream,
        "POST /auth/register HTTP/1.1\r\nHost: piyola.test\r\nContent-Type: application/json\r\n\
         Content-Length: {}\r\nExpect: 100-continue\r\n\r\n",
        body.len()
    )
    .unwrap();
    // The interim response shows that the handler is waiting for the body.
    reader.read_line(&mut response).unwrap();

    server.send_signal(Signal::TERM);
    server.wait_for_log("shutting down");
    stream.write_all(body.as_bytes()).unwrap();

    reader.read_to_string(&mut response).unwrap();
    assert!(server.wait_for_exit().0.success());
    response
}

#[test]
fn acknowledged_reviews_survive_20_kills() {
    let deployment = Deployment::with_accounts();
    let restaurant_id = deployment
        .start_server()
        .create_client()
        .publish_restaurant()
        .id;

    let acknowledged_ids: HashSet<String> = (1..=20)
        .flat_map(|review_count| kill_during_writes(&deployment, &restaurant_id, review_count))
        .collect();

    let server = deployment.start_server();
    let diner = server.create_client();
    let stored_ids = HashSet::from_iter(diner.list_review_ids(&restaurant_id));
    let detail = diner
        .get(&format!("/restaurants/{restaurant_id}"))
        .expect_json();
    assert_eq!(&acknowledged_ids - &stored_ids, HashSet::new());
    assert_eq!(detail["ratingCount"], stored_ids.len());
    assert_eq!(deployment.run_sql("PRAGMA integrity_check"), ["ok"]);
}

#[test]
fn sigterm_finishes_a_request_in_flight() {
    let response = terminate_during_registration(&Deployment::new());

    assert!(response.contains("HTTP/1.1 202 Accepted"), "{response}");
}

#[test]
fn sigterm_sends_the_mail_of_a_request_in_flight() {
    let deployment = Deployment::new();

    terminate_during_registration(&deployment);

    let message = deployment.smtp_sink.wait_for_message();
    assert!(message.contains("To: aziza@piyola.test"), "{message}");
}

#[test]
fn open_event_socket_does_not_delay_shutdown() {
    let deployment = Deployment::new();
    let server = deployment.start_server();
    let stream = TcpStream::connect(&server.address).unwrap();
    let _socket = tungstenite::client(format!("ws://{}/events", server.address), stream).unwrap();

    server.send_signal(Signal::TERM);

    let (exit_status, log) = server.wait_for_exit();
    assert!(exit_status.success());
    assert!(!log.contains("still open"), "{log}");
}
