use axum::http::Method;
use serde_json::json;

use super::api_document::list_operations;
use super::scenario::{COMMENT, DEVICE_UID, Scenario, TABLE_LABEL, TEXT_ANSWER};
use crate::support::{PASSWORD, TestApp, get_id, read_json};

const PUBLISHED_TEXTS: [&str; 4] = ["Chinor", "Mirobod", "Plov", COMMENT];

/// Returns the headers and bodies of all public reads of the restaurant, searches included.
async fn read_public_responses(app: &TestApp, scenario: &Scenario<'_>) -> String {
    let mut responses = Vec::new();
    for operation in list_operations(|operation| {
        operation.method == Method::GET && !operation.requires_session()
    }) {
        let mut request = scenario.build_request(&operation).await;
        for search_text in ["", "chinor", "plov"] {
            request.query = vec![("q", search_text.to_owned())];
            let response = request.send_with(&app.diner).await;
            responses.push(format!(
                "{} {:?} {}",
                operation.id,
                response.headers(),
                response.text()
            ));
        }
    }
    responses.join("\n")
}

fn find_texts<'a>(responses: &str, texts: &[&'a str]) -> Vec<&'a str> {
    texts
        .iter()
        .copied()
        .filter(|text| responses.contains(text))
        .collect()
}

#[track_caller]
fn assert_absent(responses: &str, private_texts: &[&str]) {
    assert_eq!(find_texts(responses, private_texts), Vec::<&str>::new());
}

#[tokio::test]
async fn approved_restaurant_reveals_no_owner_table_answer_or_device() {
    let app = TestApp::new().await;
    let scenario = Scenario::create_approved(&app).await;
    let owner_email = &scenario.restaurant.manager.email;
    let owner_id = get_id(&read_json(app.post_login(owner_email, PASSWORD)).await["user"]);
    let review_operation = &list_operations(|operation| operation.id == "create_review")[0];
    let review_request = scenario.build_request(review_operation).await;

    let mut responses = read_json(review_request.send_with(&app.diner))
        .await
        .to_string();
    responses += &read_public_responses(&app, &scenario).await;

    assert_eq!(find_texts(&responses, &PUBLISHED_TEXTS), PUBLISHED_TEXTS);
    let (table_id, table_token) = (
        get_id(&scenario.table),
        scenario.table["token"].as_str().unwrap(),
    );
    assert_absent(&responses, &[owner_email, &owner_id]);
    assert_absent(&responses, &[&table_id, table_token, TABLE_LABEL]);
    assert_absent(
        &responses,
        &[TEXT_ANSWER, "\"answers\"", DEVICE_UID, "deviceUid"],
    );
}

#[tokio::test]
async fn restaurant_that_was_never_approved_reveals_not_even_its_id() {
    let app = TestApp::new().await;
    let scenario = Scenario::create_draft(&app).await;

    let mut responses = read_public_responses(&app, &scenario).await;
    scenario.restaurant.post_as_manager("/submit").await;
    responses += &read_public_responses(&app, &scenario).await;
    scenario.restaurant.apply_decision("reject").await;
    responses += &read_public_responses(&app, &scenario).await;
    scenario.restaurant.delete_restaurant().await;
    responses += &read_public_responses(&app, &scenario).await;

    assert_absent(&responses, &PUBLISHED_TEXTS);
    assert_absent(&responses, &[&scenario.restaurant.id, &scenario.photo_id]);
}

#[tokio::test]
async fn restaurant_that_left_the_guide_reveals_no_content() {
    let app = TestApp::new().await;
    let scenario = Scenario::create_approved(&app).await;
    // Fills the response cache.
    read_public_responses(&app, &scenario).await;

    scenario.restaurant.apply_decision("hide").await;
    let mut responses = read_public_responses(&app, &scenario).await;
    scenario.restaurant.apply_decision("restore").await;
    scenario
        .restaurant
        .update_profile(json!({ "name": "Yangi Chinor" }))
        .await;
    responses += &read_public_responses(&app, &scenario).await;

    assert_absent(&responses, &PUBLISHED_TEXTS);
}
