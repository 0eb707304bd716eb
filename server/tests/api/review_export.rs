use chrono::TimeDelta;
use serde_json::json;

use crate::support::{TestApp, TestRestaurant, build_question, read_xlsx_rows};

async fn read_export(restaurant: &TestRestaurant<'_>, query: &str) -> Vec<Vec<String>> {
    read_xlsx_rows(
        &restaurant
            .get_as_manager(&format!("/reviews/export{query}"))
            .await,
    )
}

fn collect_comments(rows: &[Vec<String>]) -> Vec<&str> {
    rows[1..].iter().map(|row| row[3].as_str()).collect()
}

#[tokio::test]
async fn review_has_its_stars_table_and_comment_as_text() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let table = restaurant.create_table("T5").await;
    restaurant
        .create_review(json!({ "stars": 4, "tableToken": table["token"], "comment": "=1+1" }))
        .await;

    let rows = read_export(&restaurant, "").await;

    assert_eq!(rows[0], ["Date", "Stars", "Table", "Comment"]);
    assert_eq!(rows[1][1..], ["4", "T5", "=1+1"]);
}

#[tokio::test]
async fn date_is_in_tashkent_time() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    restaurant.create_review(json!({})).await;

    let rows = read_export(&restaurant, "").await;

    // The serial number of 4 January 2027, 12:00.
    assert_eq!(rows[1][0], "46391.5");
}

#[tokio::test]
async fn each_question_has_a_translated_column() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let choice = json!({ "prompt": { "ru": "Когда?" }, "options": ["lunch", "dinner"], "optionLabels": [{ "ru": "Обед" }, { "ru": "Ужин" }] });
    let questions = [
        build_question(
            "food",
            "stars",
            json!({ "prompt": { "en": "Food", "ru": "Еда" } }),
        ),
        build_question(
            "again",
            "yesno",
            json!({ "prompt": { "ru": "Вернётесь?" } }),
        ),
        build_question("meal", "choice", choice),
        build_question("wish", "text", json!({ "prompt": { "uz": "Taklif" } })),
    ];
    restaurant.create_active_questionnaire(&questions).await;
    let answers = json!({ "food": 3, "again": false, "meal": "dinner", "wish": "=A1" });
    restaurant
        .create_review(json!({ "answers": answers }))
        .await;

    let rows = read_export(&restaurant, "?language=ru").await;

    assert_eq!(rows[0][4..], ["Еда", "Вернётесь?", "Когда?", "Taklif"]);
    assert_eq!(rows[1][4..], ["3", "Нет", "Ужин", "=A1"]);
}

#[tokio::test]
async fn only_unchanged_questions_share_a_column_across_versions() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    for (prompt, stars) in [("Speed", 1), ("Service", 2)] {
        let questions = [
            build_question("first", "stars", json!({ "prompt": { "en": "Food" } })),
            build_question("second", "stars", json!({ "prompt": { "en": prompt } })),
        ];
        restaurant.create_active_questionnaire(&questions).await;
        restaurant
            .create_review(json!({ "answers": { "first": stars, "second": stars } }))
            .await;
        app.clock.advance_by(TimeDelta::minutes(1));
    }

    let rows = read_export(&restaurant, "").await;

    assert_eq!(rows[0][4..], ["Food", "Service", "Speed"]);
    assert_eq!(rows[1][4..], ["2", "2", ""]);
    assert_eq!(rows[2][4..], ["1", "", "1"]);
}

#[tokio::test]
async fn review_before_the_period_is_left_out() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    restaurant.create_review(json!({ "comment": "Old" })).await;
    app.clock.advance_by(TimeDelta::days(7));
    restaurant.create_review(json!({ "comment": "New" })).await;

    let rows = read_export(&restaurant, "?periodDays=7").await;

    assert_eq!(collect_comments(&rows), ["New"]);
}

#[tokio::test]
async fn hidden_review_is_left_out() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    restaurant
        .create_review(json!({ "comment": "Visible" }))
        .await;
    let hidden_id = restaurant
        .create_review(json!({ "comment": "Hidden" }))
        .await;
    restaurant.hide_review(&hidden_id).await;

    let rows = read_export(&restaurant, "").await;

    assert_eq!(collect_comments(&rows), ["Visible"]);
}
