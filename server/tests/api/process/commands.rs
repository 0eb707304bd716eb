use std::os::unix::fs::PermissionsExt;

use serde_json::{Value, json};

use super::harness::{CURATOR_EMAIL, Deployment, assert_failure};
use crate::support::PASSWORD;

#[test]
fn create_user_reads_the_password_without_its_line_ending() {
    let deployment = Deployment::new();

    deployment.create_user(
        " Curator@Piyola.test",
        "curator",
        &format!("{PASSWORD}\r\n"),
    );

    let server = deployment.start_server();
    let credentials = json!({ "email": CURATOR_EMAIL, "password": PASSWORD });
    let session = server
        .create_client()
        .post("/auth/login", &credentials)
        .expect_json();
    assert_eq!(session["user"]["role"], "curator");
}

#[test]
fn create_user_refuses_an_existing_email() {
    let deployment = Deployment::new();
    deployment.create_user(CURATOR_EMAIL, "manager", PASSWORD);

    let output = deployment.create_user(CURATOR_EMAIL, "curator", PASSWORD);

    assert_failure(&output, "email is already in use");
}

#[test]
fn create_user_names_invalid_input() {
    let deployment = Deployment::new();

    for (email, standard_input, expected_message) in [
        ("curator", PASSWORD, "email is invalid"),
        (CURATOR_EMAIL, "short\n", "password is shorter than 8"),
        (CURATOR_EMAIL, "", "standard input holds no password"),
    ] {
        assert_failure(
            &deployment.create_user(email, "curator", standard_input),
            expected_message,
        );
    }
}

#[test]
fn print_openapi_needs_no_settings() {
    let deployment = Deployment::new();

    let output = deployment
        .build_command("print-openapi")
        .env_clear()
        .output()
        .unwrap();

    let document: Value = serde_json::from_slice(&output.stdout).unwrap();
    assert!(document["paths"]["/auth/login"]["post"].is_object());
}

#[test]
fn serve_names_an_invalid_smtp_url_without_its_password() {
    let deployment = Deployment::new();
    let smtp_url = deployment
        .smtp_sink
        .url
        .replace("smtp://", "imap://user:secret@");

    let output = deployment
        .build_command("serve")
        .env("SMTP_URL", smtp_url)
        .output()
        .unwrap();

    assert_failure(&output, "SMTP_URL is invalid");
    assert!(!String::from_utf8_lossy(&output.stderr).contains("secret"));
}

#[test]
fn serve_creates_a_data_directory_that_other_users_cannot_read() {
    let deployment = Deployment::new();

    deployment.start_server();

    let permissions = deployment.data_directory.metadata().unwrap().permissions();
    assert_eq!(permissions.mode() & 0o777, 0o700);
}

#[test]
fn database_from_a_newer_release_is_refused() {
    let deployment = Deployment::new();
    deployment.start_server();
    deployment.run_sql("INSERT INTO seaql_migrations VALUES ('9999_add_bookings', 0)");

    for output in [
        deployment.create_user(CURATOR_EMAIL, "curator", PASSWORD),
        deployment.create_backup(&Deployment::new()),
        deployment.build_command("serve").output().unwrap(),
    ] {
        assert_failure(&output, "the database was written by a newer release");
    }
}

#[test]
fn serve_deletes_expired_data_at_start_up() {
    let deployment = Deployment::new();
    let request = json!({ "email": CURATOR_EMAIL, "language": "en" });
    deployment
        .start_server()
        .create_client()
        .post("/auth/reset", &request);
    deployment.run_sql("UPDATE verification_codes SET expires_at = '2020-01-01T00:00:00+00:00'");

    let server = deployment.start_server();

    assert!(
        server
            .wait_for_log("deleted expired data")
            .contains("code_count=1")
    );
}
