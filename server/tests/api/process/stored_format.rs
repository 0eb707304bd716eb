//! Every later release must read `tests/fixtures/data-1.0.0`, which release 1.0.0 wrote.
//! Never regenerate it: when a migration changes the format, add a fixture beside it.

use std::path::Path;
use std::process::Command;

use serde_json::{Value, json};

use super::harness::{Client, Deployment, MANAGER_EMAIL, build_review};
use crate::support::{collect_field, get_id};

fn copy_fixture() -> Deployment {
    let fixture = Path::new(env!("CARGO_MANIFEST_DIR")).join("tests/fixtures/data-1.0.0");
    let deployment = Deployment::new();
    let mut copy = Command::new("cp");
    copy.arg("-R").args([&fixture, &deployment.data_directory]);
    assert!(copy.status().unwrap().success());
    deployment
}

fn get_restaurant(diner: &Client) -> Value {
    let id = get_id(&diner.get("/restaurants").expect_json()["items"][0]);
    diner.get(&format!("/restaurants/{id}")).expect_json()
}

#[test]
fn fixture_has_a_row_in_every_table() {
    let deployment = copy_fixture();

    let tables = deployment.run_sql("SELECT name FROM sqlite_schema WHERE type = 'table'");

    assert!(tables.contains(&"reviews".to_owned()));
    for table in tables {
        let rows = deployment.run_sql(&format!("SELECT 'row' FROM {table}"));
        assert!(!rows.is_empty(), "{table}");
    }
}

#[test]
fn diner_reads_the_profile_menu_and_questionnaire() {
    let deployment = copy_fixture();
    let server = deployment.start_server();

    let restaurant = get_restaurant(&server.create_client());

    assert_eq!(restaurant["name"], "Chinor");
    assert_eq!(
        restaurant["hours"]["mon"],
        json!([{ "open": "18:00", "close": "02:00" }])
    );
    assert_eq!(restaurant["menu"][0]["items"][0]["priceUzs"], 45_000);
    let question_types = collect_field(&restaurant["questionnaire"]["questions"], "type");
    assert_eq!(question_types, ["stars", "yesno", "choice", "text"]);
}

#[test]
fn photo_is_served() {
    let deployment = copy_fixture();
    let server = deployment.start_server();
    let diner = server.create_client();
    let restaurant = get_restaurant(&diner);

    let photo = diner.get(&format!(
        "/photos/{}/large.jpg",
        restaurant["photos"][0].as_str().unwrap()
    ));

    assert_eq!(image::load_from_memory(&photo.body).unwrap().width(), 16);
}

#[test]
fn search_finds_the_dish() {
    let deployment = copy_fixture();
    let server = deployment.start_server();

    let results = server
        .create_client()
        .get("/restaurants?q=lagman")
        .expect_json();

    assert_eq!(results["items"][0]["matchedItems"][0]["name"], "Лагман");
}

#[test]
fn catalog_reports_the_deleted_restaurant() {
    let deployment = copy_fixture();
    let server = deployment.start_server();

    let changes = server
        .create_client()
        .get("/restaurants/changes")
        .expect_json();

    assert_eq!(changes["removedIds"].as_array().unwrap().len(), 1);
}

#[test]
fn diner_reads_the_review() {
    let deployment = copy_fixture();
    let server = deployment.start_server();
    let diner = server.create_client();
    let id = get_id(&get_restaurant(&diner));

    let reviews = diner
        .get(&format!("/restaurants/{id}/reviews"))
        .expect_json();

    assert_eq!(reviews["items"][0]["comment"], "Mazali");
}

#[test]
fn manager_reads_the_table_and_the_answers_of_the_review() {
    let deployment = copy_fixture();
    let server = deployment.start_server();
    let manager = server.create_client().sign_in(MANAGER_EMAIL);
    let id = get_id(&get_restaurant(&manager));
    // The inbox covers recent days only.
    deployment
        .run_sql("UPDATE reviews SET created_at = date('now', '-1 day') || substr(created_at, 11)");

    let inbox = manager
        .get(&format!("/manager/restaurants/{id}/reviews"))
        .expect_json();

    assert_eq!(inbox["items"][0]["tableLabel"], "T5");
    let expected_answers =
        json!({ "food": 5, "again": true, "drink": "tea", "note": "More shade" });
    assert_eq!(inbox["items"][0]["answers"], expected_answers);
}

#[test]
fn new_review_joins_the_stored_rating() {
    let deployment = copy_fixture();
    let server = deployment.start_server();
    let diner = server.create_client();
    let mut review = build_review(&get_id(&get_restaurant(&diner)), 5);
    review["answers"] = json!({ "food": 5 });

    diner.post("/reviews", &review).expect_json();

    assert_eq!(get_restaurant(&diner)["ratingAvg"], 4.5);
}
