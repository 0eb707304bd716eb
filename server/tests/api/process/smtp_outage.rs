use serde_json::json;

use super::harness::Deployment;
use crate::support::{PASSWORD, find_code};

#[test]
fn code_requested_during_an_outage_arrives_after_it_and_works() {
    let deployment = Deployment::new();
    deployment.smtp_sink.set_available(false);
    let server = deployment.start_server();
    let client = server.create_client();
    let email = "aziza@piyola.test";

    let response = client.post(
        "/auth/register",
        &json!({ "email": email, "language": "en" }),
    );
    assert_eq!(response.status, 202);
    server.wait_for_log("cannot send mail, retrying");
    deployment.smtp_sink.set_available(true);

    let code = find_code(&deployment.smtp_sink.wait_for_message()).unwrap();
    let confirmation = json!({ "email": email, "code": code, "password": PASSWORD });
    assert_eq!(
        client.post("/auth/register/confirm", &confirmation).status,
        200
    );
}
