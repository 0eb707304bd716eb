use axum::http::StatusCode;
use piyola_server::entities::user::Role;
use piyola_server::entities::{menu_item, menu_section, questionnaire, table_code};
use sea_orm::{EntityTrait, PaginatorTrait};
use serde_json::{Value, json};

use crate::support::{ProblemAssertions, TestApp, build_profile, collect_field, read_json};

fn build_monday_hours(intervals: &[(&str, &str)]) -> Value {
    let intervals = intervals
        .iter()
        .map(|(open, close)| json!({ "open": open, "close": close }));
    json!({ "hours": { "mon": Value::from_iter(intervals) } })
}

#[tokio::test]
async fn draft_needs_only_a_name() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;

    let request = manager.client.post("/manager/restaurants");
    let response = request.json(&json!({ "name": "  Chinor " })).await;

    response.assert_status(StatusCode::CREATED);
    response.assert_json_contains(&json!({
        "name": "Chinor",
        "status": "draft",
        "categoryId": null,
        "hours": null,
        "photos": [],
        "ratingAvg": null,
    }));
}

#[tokio::test]
async fn saved_profile_is_read_back() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let overrides = json!({ "description": "Since 1998", "serviceChargePercent": 12 });

    restaurant.update_profile(overrides.clone()).await;

    let response = restaurant.get_as_manager("").await;
    response.assert_json_contains(&build_profile(overrides));
}

#[tokio::test]
async fn absent_optional_field_is_cleared() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({ "description": "Old" })).await;

    restaurant.update_profile(json!({})).await;

    let response = restaurant.get_as_manager("").await;
    response.assert_json_contains(&json!({ "description": null }));
}

#[tokio::test]
async fn manager_lists_only_own_restaurants() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({ "name": "Own" })).await;
    app.create_draft(json!({ "name": "Other draft" })).await;
    app.create_approved_restaurant(json!({ "name": "Other" }))
        .await;

    let list = read_json(restaurant.manager.client.get("/manager/restaurants")).await;

    assert_eq!(collect_field(&list["items"], "name"), ["Own"]);
}

#[tokio::test]
async fn manager_view_counts_items_tables_and_questionnaire() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let section_id = restaurant.create_section("Mains").await;
    restaurant.create_item(&section_id, json!({})).await;
    restaurant.create_table("T1").await;
    restaurant.create_table("T2").await;
    restaurant.create_active_questionnaire(&[]).await;

    let response = restaurant.get_as_manager("").await;

    response.assert_json_contains(
        &json!({ "itemCount": 1, "tableCount": 2, "hasQuestionnaire": true }),
    );
}

#[tokio::test]
async fn value_past_a_limit_names_the_field_and_the_limit() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let cases = [
        ("name", json!("Ў"), "too_short", 2),
        ("name", json!("ў".repeat(81)), "too_long", 80),
        ("district", json!("a".repeat(81)), "too_long", 80),
        ("address", json!("a".repeat(201)), "too_long", 200),
        ("description", json!("a".repeat(1001)), "too_long", 1000),
        ("serviceChargePercent", json!(31), "too_large", 30),
        ("serviceChargePercent", json!(-1), "too_small", 0),
        ("photos", json!(vec![&restaurant.id; 11]), "too_many", 10),
    ];

    for (field, value, code, limit) in cases {
        let response = restaurant.put_profile(json!({ field: value })).await;
        response.assert_field_error(json!({ "field": field, "code": code, "limit": limit }));
    }
}

#[tokio::test]
async fn length_counts_code_points() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let response = restaurant
        .put_profile(json!({ "name": "🍵".repeat(80) }))
        .await;

    response.assert_status_ok();
}

#[tokio::test]
async fn unknown_category_or_city_is_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    for field in ["categoryId", "cityId"] {
        let response = restaurant.put_profile(json!({ field: "atlantis" })).await;
        response.assert_field_error(json!({ "field": field, "code": "unknown" }));
    }
}

#[tokio::test]
async fn latitude_beyond_the_pole_is_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let response = restaurant.put_profile(json!({ "lat": 91 })).await;

    response.assert_field_error(json!({ "field": "lat", "code": "invalid" }));
}

#[tokio::test]
async fn typed_phone_numbers_are_stored_in_one_form() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    for phone in [
        "+998998123456",
        "998 99 812 34 56",
        "(99) 812-34-56",
        "998123456",
        "8 99 812 34 56",
        "(0 99) 812 34 56",
        "00998 99 812 34 56",
        "Тел: +998 99 812 34 56",
        "\u{202a}+998\u{a0}99\u{a0}812‑34‑56\u{202c}",
    ] {
        let saved = restaurant.update_profile(json!({ "phone": phone })).await;
        assert_eq!(saved["phone"], "+998998123456", "{phone}");
    }
}

#[tokio::test]
async fn foreign_or_incomplete_phone_number_is_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    for phone in [
        "+7 901 234 56 78",
        "90 123 45 6",
        "+998 90 123 4",
        "88 123 45 678",
        "телефон",
        "901234567 ext",
    ] {
        let response = restaurant.put_profile(json!({ "phone": phone })).await;
        response.assert_field_error(json!({ "field": "phone", "code": "invalid" }));
    }
}

#[tokio::test]
async fn absent_day_is_returned_as_closed() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let saved = restaurant
        .update_profile(build_monday_hours(&[("09:00", "18:00")]))
        .await;

    assert_eq!(saved["hours"]["sun"], json!([]));
}

#[tokio::test]
async fn overnight_round_the_clock_and_touching_intervals_are_accepted() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let cases: [&[_]; 4] = [
        &[("18:00", "02:00")],
        &[("00:00", "00:00")],
        &[("09:00", "14:00"), ("14:00", "00:00")],
        &[("01:00", "03:00"), ("22:00", "02:00")],
    ];

    for intervals in cases {
        let profile = build_monday_hours(intervals);
        let saved = restaurant.update_profile(profile.clone()).await;
        assert_eq!(saved["hours"]["mon"], profile["hours"]["mon"]);
    }
}

#[tokio::test]
async fn overlapping_intervals_are_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let cases = [
        [("09:00", "15:00"), ("14:59", "20:00")],
        [("23:00", "23:30"), ("18:00", "02:00")],
        [("08:00", "08:00"), ("12:00", "13:00")],
    ];

    for intervals in cases {
        let response = restaurant.put_profile(build_monday_hours(&intervals)).await;
        response.assert_field_error(json!({ "field": "hours.mon", "code": "overlapping" }));
    }
}

#[tokio::test]
async fn time_that_is_not_hh_mm_is_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    for time in ["24:00", "9:00", "12:60", "12.30", ""] {
        let response = restaurant
            .put_profile(build_monday_hours(&[("08:00", time)]))
            .await;
        response.assert_field_error(json!({ "field": "hours.mon", "code": "invalid" }));
    }
}

#[tokio::test]
async fn third_interval_is_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let intervals = [("08:00", "09:00"), ("10:00", "11:00"), ("12:00", "13:00")];

    let response = restaurant.put_profile(build_monday_hours(&intervals)).await;

    response.assert_field_error(json!({ "field": "hours.mon", "code": "too_many", "limit": 2 }));
}

#[tokio::test]
async fn manager_has_at_most_fifty_restaurants() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;
    let profile = build_profile(json!({}));
    let post_restaurant = || manager.client.post("/manager/restaurants").json(&profile);
    for _ in 0..50 {
        read_json(post_restaurant()).await;
    }

    let response = post_restaurant().await;

    response.assert_field_error(json!({ "field": "restaurants", "code": "too_many", "limit": 50 }));
}

#[tokio::test]
async fn restaurant_is_deleted_with_its_content() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let section_id = restaurant.create_section("Mains").await;
    restaurant.create_item(&section_id, json!({})).await;
    restaurant.create_active_questionnaire(&[]).await;
    let table = restaurant.create_table("T1").await;
    restaurant
        .create_review(json!({ "tableToken": table["token"] }))
        .await;

    restaurant.delete_restaurant().await;

    restaurant
        .get_as_manager("")
        .await
        .assert_problem(404, "not_found");
    let reviews = read_json(restaurant.curator.client.get("/curator/reviews")).await;
    assert_eq!(reviews["items"], json!([]));
    let reader = &app.state.database.reader;
    let row_counts = [
        menu_section::Entity::find().count(reader).await,
        menu_item::Entity::find().count(reader).await,
        questionnaire::Entity::find().count(reader).await,
        table_code::Entity::find().count(reader).await,
    ];
    assert_eq!(row_counts.map(Result::unwrap), [0; 4]);
}
