use serde_json::{Value, json};

use crate::support::{ProblemAssertions, TestApp, TestRestaurant, build_question, read_json};

async fn create_restaurant_with_question(app: &TestApp, question: Value) -> TestRestaurant<'_> {
    let restaurant = app.create_approved_restaurant(json!({})).await;
    restaurant.create_active_questionnaire(&[question]).await;
    restaurant
}

/// A required question whose id is `q`.
fn build_required_question(question_type: &str, display_condition: &str) -> Value {
    let overrides = json!({
        "required": true,
        "displayCondition": display_condition,
        "options": ["Lunch", "Dinner"],
        "optionLabels": [{ "ru": "Обед" }, { "ru": "Ужин" }],
    });
    build_question("q", question_type, overrides)
}

/// Posts `review` and returns its answers as the manager sees them.
async fn store_answers(restaurant: &TestRestaurant<'_>, review: Value) -> Value {
    restaurant.create_review(review).await;
    read_json(restaurant.get_as_manager("/reviews")).await["items"][0]["answers"].take()
}

#[tokio::test]
async fn answer_of_each_type_reaches_the_manager() {
    let app = TestApp::new().await;
    let cases = [
        ("stars", json!(3), json!(3)),
        ("yesno", json!(false), json!(false)),
        ("choice", json!("Dinner"), json!("Dinner")),
        ("text", json!(" Too salty "), json!("Too salty")),
    ];

    for (question_type, answer, expected) in cases {
        let question = build_required_question(question_type, "always");
        let restaurant = create_restaurant_with_question(&app, question).await;
        let stored = store_answers(&restaurant, json!({ "answers": { "q": answer } })).await;
        assert_eq!(stored, json!({ "q": expected }));
    }
}

#[tokio::test]
async fn required_question_needs_an_answer_that_is_not_blank() {
    let app = TestApp::new().await;
    let question = build_required_question("text", "always");
    let restaurant = create_restaurant_with_question(&app, question).await;

    for answers in [json!(null), json!({ "q": null }), json!({ "q": "  " })] {
        let response = restaurant.post_review(json!({ "answers": answers })).await;
        response.assert_field_error(json!({ "field": "answers.q", "code": "required" }));
    }
}

#[tokio::test]
async fn blank_answer_to_an_optional_question_is_dropped() {
    let app = TestApp::new().await;
    let question = build_question("q", "text", json!({}));
    let restaurant = create_restaurant_with_question(&app, question).await;

    let stored = store_answers(&restaurant, json!({ "answers": { "q": " " } })).await;

    assert_eq!(stored, json!({}));
}

#[tokio::test]
async fn answer_that_the_question_does_not_allow_is_refused() {
    let app = TestApp::new().await;
    let cases = [
        ("stars", json!(6), "invalid"),
        ("stars", json!(4.5), "invalid"),
        ("stars", json!("4"), "invalid"),
        ("yesno", json!(1), "invalid"),
        ("text", json!(true), "invalid"),
        ("choice", json!("Обед"), "unknown"),
    ];

    for (question_type, answer, code) in cases {
        let question = build_required_question(question_type, "always");
        let restaurant = create_restaurant_with_question(&app, question).await;
        let response = restaurant
            .post_review(json!({ "answers": { "q": answer } }))
            .await;
        response.assert_field_error(json!({ "field": "answers.q", "code": code }));
    }
}

#[tokio::test]
async fn text_answer_has_at_most_500_characters() {
    let app = TestApp::new().await;
    let question = build_question("q", "text", json!({}));
    let restaurant = create_restaurant_with_question(&app, question).await;

    let review = json!({ "answers": { "q": "я".repeat(501) } });
    let response = restaurant.post_review(review).await;

    response.assert_field_error(json!({ "field": "answers.q", "code": "too_long", "limit": 500 }));
}

#[tokio::test]
async fn unknown_question_id_is_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    let review = json!({ "answers": { "wait_time": 3 } });
    let response = restaurant.post_review(review).await;

    response.assert_field_error(json!({ "field": "answers.wait_time", "code": "unknown" }));
}

#[tokio::test]
async fn conditional_question_is_required_when_it_is_shown() {
    let app = TestApp::new().await;

    for (condition, stars) in [("lowRating", 3), ("highRating", 4)] {
        let question = build_required_question("text", condition);
        let restaurant = create_restaurant_with_question(&app, question).await;
        let response = restaurant.post_review(json!({ "stars": stars })).await;
        response.assert_field_error(json!({ "field": "answers.q", "code": "required" }));
    }
}

#[tokio::test]
async fn question_that_is_not_shown_is_not_required() {
    let app = TestApp::new().await;

    for (condition, stars) in [("lowRating", 4), ("highRating", 3)] {
        let question = build_required_question("text", condition);
        let restaurant = create_restaurant_with_question(&app, question).await;
        let review = json!({ "stars": stars, "answers": { "q": null } });
        assert_eq!(store_answers(&restaurant, review).await, json!({}));
    }
}

#[tokio::test]
async fn answer_to_a_question_that_is_not_shown_is_dropped() {
    let app = TestApp::new().await;

    for (condition, stars) in [("lowRating", 4), ("highRating", 3)] {
        let question = build_required_question("text", condition);
        let restaurant = create_restaurant_with_question(&app, question).await;
        let review = json!({ "stars": stars, "answers": { "q": "Cold" } });
        assert_eq!(store_answers(&restaurant, review).await, json!({}));
    }
}

#[tokio::test]
async fn review_is_validated_against_the_formerly_active_version_that_it_names() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let old_questions = [build_required_question("yesno", "always")];
    let old_id = restaurant.create_active_questionnaire(&old_questions).await;
    let new_questions = [build_required_question("stars", "always")];
    restaurant.create_active_questionnaire(&new_questions).await;

    let review = json!({ "questionnaireId": old_id, "answers": { "q": true } });
    let stored = store_answers(&restaurant, review).await;

    assert_eq!(stored, json!({ "q": true }));
}

#[tokio::test]
async fn version_that_is_foreign_or_was_never_active_is_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let inactive_id = restaurant.create_questionnaire(&[]).await;
    let other = app.create_approved_restaurant(json!({})).await;
    let foreign_id = other.create_active_questionnaire(&[]).await;

    for id in [inactive_id, foreign_id] {
        let response = restaurant
            .post_review(json!({ "questionnaireId": id }))
            .await;
        response.assert_field_error(json!({ "field": "questionnaireId", "code": "unknown" }));
    }
}
