use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::{
    ProblemAssertions, TestApp, TestRestaurant, build_question, collect_field, get_id, read_json,
};

/// Activates a version whose only question has the id `q`, then posts one review per answer.
async fn collect_answers(
    restaurant: &TestRestaurant<'_>,
    question_type: &str,
    overrides: Value,
    answers: Value,
) {
    let question = build_question("q", question_type, overrides);
    restaurant.create_active_questionnaire(&[question]).await;
    for answer in answers.as_array().unwrap() {
        restaurant
            .create_review(json!({ "answers": { "q": answer } }))
            .await;
        restaurant.app.clock.advance_by(TimeDelta::minutes(1));
    }
}

async fn read_results(restaurant: &TestRestaurant<'_>) -> Value {
    read_json(restaurant.get_as_manager("/feedback")).await["questions"].take()
}

/// Asserts that the review list and the summary both hold `expected_count` reviews for `query`.
async fn assert_review_count(restaurant: &TestRestaurant<'_>, query: &str, expected_count: usize) {
    let list = read_json(restaurant.get_as_manager(&format!("/reviews?{query}"))).await;
    let summary = read_json(restaurant.get_as_manager(&format!("/feedback?{query}"))).await;
    assert_eq!(
        list["items"].as_array().unwrap().len(),
        expected_count,
        "{query}"
    );
    assert_eq!(summary["ratingCount"], expected_count, "{query}");
}

#[tokio::test]
async fn summary_has_the_average_and_the_distribution() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    for stars in [5, 4, 4] {
        restaurant.create_review(json!({ "stars": stars })).await;
    }

    let response = restaurant.get_as_manager("/feedback").await;

    response.assert_json(&json!({
        "ratingAvg": 4.3,
        "ratingCount": 3,
        "ratingDistribution": [0, 0, 0, 2, 1],
        "questions": [],
    }));
}

#[tokio::test]
async fn summary_counts_reviews_beyond_one_batch() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    restaurant.insert_reviews(2_001).await;

    let summary = read_json(restaurant.get_as_manager("/feedback")).await;

    assert_eq!(summary["ratingCount"], 2_001);
}

#[tokio::test]
async fn review_leaves_the_period_at_midnight_in_tashkent() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    restaurant.create_review(json!({})).await;

    // From Monday 12:00 to Sunday 23:59.
    app.clock
        .advance_by(TimeDelta::days(6) + TimeDelta::minutes(12 * 60 - 1));
    assert_review_count(&restaurant, "periodDays=7", 1).await;

    app.clock.advance_by(TimeDelta::minutes(1));
    assert_review_count(&restaurant, "periodDays=7", 0).await;
}

#[tokio::test]
async fn period_is_30_days_by_default() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    restaurant.create_review(json!({})).await;

    app.clock.advance_by(TimeDelta::days(29));
    assert_review_count(&restaurant, "", 1).await;

    app.clock.advance_by(TimeDelta::days(1));
    assert_review_count(&restaurant, "", 0).await;
}

#[tokio::test]
async fn period_of_90_days_includes_older_reviews() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    restaurant.create_review(json!({})).await;

    app.clock.advance_by(TimeDelta::days(29));
    // A request extends the manager's session.
    read_json(restaurant.get_as_manager("")).await;
    app.clock.advance_by(TimeDelta::days(1));

    assert_review_count(&restaurant, "periodDays=90", 1).await;
}

#[tokio::test]
async fn other_period_is_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let response = restaurant.get_as_manager("/feedback?periodDays=14").await;

    response.assert_field_error(json!({ "field": "periodDays", "code": "invalid" }));
}

#[tokio::test]
async fn table_filter_leaves_out_other_reviews() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let table = restaurant.create_table("T5").await;
    restaurant
        .create_review(json!({ "tableToken": table["token"] }))
        .await;
    restaurant.create_review(json!({})).await;

    assert_review_count(&restaurant, &format!("tableId={}", get_id(&table)), 1).await;
}

#[tokio::test]
async fn hidden_review_is_left_out() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let review_id = restaurant.create_review(json!({})).await;

    restaurant.hide_review(&review_id).await;

    assert_review_count(&restaurant, "", 0).await;
}

#[tokio::test]
async fn only_an_unreported_review_can_be_reported() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let reported_id = restaurant.create_review(json!({})).await;
    restaurant.report_review(&reported_id).await;
    app.clock.advance_by(TimeDelta::minutes(1));
    restaurant.create_review(json!({})).await;

    let list = read_json(restaurant.get_as_manager("/reviews")).await;

    assert_eq!(collect_field(&list["items"], "canReport"), [true, false]);
}

#[tokio::test]
async fn stars_question_averages_only_the_given_answers() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    collect_answers(&restaurant, "stars", json!({}), json!([5, 2, null])).await;

    let results = read_results(&restaurant).await;
    assert_eq!(results[0]["average"], 3.5);
    assert_eq!(results[0]["answerCount"], 2);
    assert_eq!(
        collect_field(&results[0]["counts"], "count"),
        [0, 1, 0, 0, 1]
    );
}

#[tokio::test]
async fn yes_no_question_counts_both_values() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    collect_answers(&restaurant, "yesno", json!({}), json!([false, true, false])).await;

    let expected = json!([{ "value": true, "count": 1 }, { "value": false, "count": 2 }]);
    assert_eq!(read_results(&restaurant).await[0]["counts"], expected);
}

#[tokio::test]
async fn choice_question_counts_every_option() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let options = json!({ "options": ["Lunch", "Dinner"] });

    collect_answers(&restaurant, "choice", options, json!(["Dinner"])).await;

    let expected = json!([{ "value": "Lunch", "count": 0 }, { "value": "Dinner", "count": 1 }]);
    assert_eq!(read_results(&restaurant).await[0]["counts"], expected);
}

#[tokio::test]
async fn text_question_has_the_newest_20_answers() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let answers = (1..=21).map(|number| number.to_string());

    collect_answers(&restaurant, "text", json!({}), answers.clone().collect()).await;

    let results = read_results(&restaurant).await;
    let expected: Vec<String> = answers.rev().take(20).collect();
    assert_eq!(collect_field(&results[0]["texts"], "text"), expected);
    assert_eq!(results[0]["answerCount"], 21);
}

#[tokio::test]
async fn unchanged_question_is_merged_across_versions() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    collect_answers(&restaurant, "stars", json!({}), json!([5])).await;
    collect_answers(&restaurant, "stars", json!({}), json!([4])).await;

    let results = read_results(&restaurant).await;
    assert_eq!(collect_field(&results, "versions"), [json!([1, 2])]);
    assert_eq!(results[0]["average"], 4.5);
}

#[tokio::test]
async fn reworded_question_has_separate_results() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let new_prompt = json!({ "prompt": { "en": "How was the tea?" } });

    collect_answers(&restaurant, "stars", json!({}), json!([5])).await;
    collect_answers(&restaurant, "stars", new_prompt, json!([1])).await;

    let results = read_results(&restaurant).await;
    assert_eq!(collect_field(&results, "average"), [1.0, 5.0]);
}

#[tokio::test]
async fn unanswered_question_is_listed_only_while_it_is_active() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    collect_answers(&restaurant, "stars", json!({}), json!([])).await;
    collect_answers(&restaurant, "text", json!({}), json!([])).await;

    let results = read_results(&restaurant).await;
    assert_eq!(collect_field(&results, "versions"), [json!([2])]);
}
