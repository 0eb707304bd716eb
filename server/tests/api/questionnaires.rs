use axum::http::StatusCode;
use serde_json::{Value, json};

use crate::support::{
    ProblemAssertions, TestApp, build_question, collect_field, merge_json, read_json,
};

fn build_choice(overrides: Value) -> Value {
    let options = json!({ "options": ["Lunch", "Dinner"] });
    build_question("meal", "choice", merge_json(options, overrides))
}

#[tokio::test]
async fn new_version_is_inactive() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    let response = restaurant
        .post_questionnaire(&[build_choice(json!({}))])
        .await;

    response.assert_status(StatusCode::CREATED);
    response.assert_json_contains(&json!({ "version": 1, "active": false }));
    let detail = read_json(restaurant.get_as_diner("")).await;
    assert_eq!(detail["questionnaire"], Value::Null);
}

#[tokio::test]
async fn diners_get_the_active_version() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let questions = [build_choice(json!({
        "optionLabels": [{ "ru": "Обед" }, {}],
        "required": true,
        "displayCondition": "highRating",
    }))];

    let id = restaurant.create_active_questionnaire(&questions).await;

    let detail = read_json(restaurant.get_as_diner("")).await;
    assert_eq!(
        detail["questionnaire"],
        json!({ "id": id, "version": 1, "questions": questions })
    );
}

#[tokio::test]
async fn activating_a_version_deactivates_the_other() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let first_id = restaurant.create_active_questionnaire(&[]).await;
    restaurant.create_active_questionnaire(&[]).await;

    restaurant.activate_questionnaire(&first_id).await;

    let list = read_json(restaurant.get_as_manager("/questionnaires")).await;
    assert_eq!(collect_field(&list["items"], "version"), [2, 1]);
    assert_eq!(collect_field(&list["items"], "active"), [false, true]);
}

#[tokio::test]
async fn activating_the_active_version_changes_nothing() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let id = restaurant.create_active_questionnaire(&[]).await;
    let expected = read_json(restaurant.get_as_manager("")).await;

    restaurant.activate_questionnaire(&id).await;

    restaurant.get_as_manager("").await.assert_json(&expected);
}

#[tokio::test]
async fn options_of_another_question_type_are_dropped() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let question = build_choice(json!({ "type": "yesno" }));
    let version = read_json(restaurant.post_questionnaire(&[question])).await;

    assert_eq!(version["questions"][0].get("options"), None);
}

#[tokio::test]
async fn invalid_question_names_the_field() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let cases = [
        (json!({ "id": "" }), "id", "required"),
        (json!({ "type": "slider" }), "type", "invalid"),
        (json!({ "prompt": { "en": " " } }), "prompt", "required"),
        (json!({ "options": ["A", " "] }), "options[1]", "required"),
        (json!({ "options": ["A", "A "] }), "options[1]", "duplicate"),
        (json!({ "optionLabels": [{}] }), "optionLabels", "invalid"),
    ];

    for (overrides, field, code) in cases {
        let response = restaurant
            .post_questionnaire(&[build_choice(overrides)])
            .await;
        let field = format!("questions[0].{field}");
        response.assert_field_error(json!({ "field": field, "code": code }));
    }
}

#[tokio::test]
async fn question_past_a_limit_names_the_field_and_the_limit() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let cases = [
        ("prompt", json!({ "uz": "a".repeat(201) }), "too_long", 200),
        ("options", json!(null), "too_few", 2),
        ("options", json!(["A"]), "too_few", 2),
        ("options", json!(vec!["A"; 9]), "too_many", 8),
    ];

    for (field, value, code, limit) in cases {
        let question = build_choice(json!({ field: value }));
        let response = restaurant.post_questionnaire(&[question]).await;
        let field = format!("questions[0].{field}");
        response.assert_field_error(json!({ "field": field, "code": code, "limit": limit }));
    }
}

#[tokio::test]
async fn repeated_question_id_is_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let questions = [build_choice(json!({})), build_choice(json!({}))];
    let response = restaurant.post_questionnaire(&questions).await;

    response.assert_field_error(json!({ "field": "questions[1].id", "code": "duplicate" }));
}

#[tokio::test]
async fn eleventh_question_is_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let questions: Vec<_> = (0..11)
        .map(|index| build_question(&format!("q{index}"), "stars", json!({})))
        .collect();

    let response = restaurant.post_questionnaire(&questions).await;

    response.assert_field_error(json!({ "field": "questions", "code": "too_many", "limit": 10 }));
}
