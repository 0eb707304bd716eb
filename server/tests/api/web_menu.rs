use axum_test::TestRequest;
use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use chrono::TimeDelta;
use serde_json::json;
use sha2::{Digest, Sha256};
use uuid::Uuid;

use crate::support::TestApp;

fn get_page(app: &TestApp, id: &str, query: &str) -> TestRequest {
    app.diner.get(&format!("/r/{id}{query}"))
}

#[tokio::test]
async fn page_shows_the_profile() {
    let app = TestApp::new().await;
    let profile = json!({ "phone": "90 123 45 67", "serviceChargePercent": 12 });
    let restaurant = app.create_approved_restaurant(profile).await;
    for stars in [4, 5] {
        restaurant.create_review(json!({ "stars": stars })).await;
    }

    let response = get_page(&app, &restaurant.id, "?language=ru").await;

    response.assert_text_contains("<h1>Chinor</h1>");
    response.assert_text_contains("4.5</b>");
    response.assert_text_contains("2 отзыва · Узбекская");
    response.assert_text_contains("12 Nukus Street, Mirobod, Ташкент");
    response.assert_text_contains("href=\"tel:+998901234567\"");
    response.assert_text_contains("rtext=~41.3,69.28");
    response.assert_text_contains("destination=41.3,69.28");
    response.assert_text_contains("Обслуживание 12%");
}

#[tokio::test]
async fn item_shows_its_price_weight_availability_and_lazy_small_photo() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let section_id = restaurant.create_section("Osh").await;
    let photo_id = restaurant.manager.create_photo().await;
    let item = json!({ "priceUzs": 1_200_000, "weight": 0.5, "unit": "pcs", "available": false, "photo": photo_id });
    restaurant.create_item(&section_id, item).await;

    let response = get_page(&app, &restaurant.id, "?language=uz").await;

    response.assert_text_contains("<b>1\u{2009}200\u{2009}000 soʻm</b>");
    response.assert_text_contains("0,5 dona");
    response.assert_text_contains("Hozir yoʻq");
    response.assert_text_contains(format!(
        "src=\"/photos/{photo_id}/small.jpg\" loading=\"lazy\""
    ));
}

#[tokio::test]
async fn digits_of_a_weight_are_grouped() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let section_id = restaurant.create_section("Osh").await;
    let item = json!({ "weight": 12_000.5, "unit": "g" });
    restaurant.create_item(&section_id, item).await;

    let response = get_page(&app, &restaurant.id, "?language=en").await;

    response.assert_text_contains("12\u{2009}000.5 g");
}

#[tokio::test]
async fn equal_opening_and_closing_times_show_as_24_hours() {
    let app = TestApp::new().await;
    let hours = json!({ "mon": [{ "open": "06:00", "close": "06:00" }] });
    let restaurant = app
        .create_approved_restaurant(json!({ "hours": hours }))
        .await;

    let response = get_page(&app, &restaurant.id, "?language=en").await;

    response.assert_text_contains("24 hours from 06:00");
}

#[tokio::test]
async fn menu_edit_shows_on_the_next_request() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    get_page(&app, &restaurant.id, "")
        .await
        .assert_text_contains("Меню ещё не добавлено");

    restaurant.import_menu("name,price\nManti,38000").await;

    get_page(&app, &restaurant.id, "")
        .await
        .assert_text_contains("<h3>Manti</h3>");
}

#[tokio::test]
async fn today_changes_at_midnight_in_tashkent() {
    let app = TestApp::new().await;
    let hours = json!({ "mon": [{ "open": "09:00", "close": "23:00" }] });
    let restaurant = app
        .create_approved_restaurant(json!({ "hours": hours }))
        .await;

    for (day, intervals) in [("Monday", "09:00 – 23:00"), ("Tuesday", "Closed")] {
        let response = get_page(&app, &restaurant.id, "?language=en").await;
        response.assert_text_contains(format!(
            r#"<tr aria-current="date"><th scope="row">{day}</th><td class="intervals">{intervals}<"#
        ));
        app.clock.advance_by(TimeDelta::hours(12));
    }
}

#[tokio::test]
async fn language_comes_from_the_switch_then_from_accept_language() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let cases = [
        ("", "uz-Latn-UZ,ru;q=0.8", "uz"),
        ("", "de, en;q=0.5, KAA;q=0.9", "kaa"),
        ("", "ru-RU,en", "ru"),
        ("", "ja,ru;q=0", "en"),
        ("?language=kaa", "ru", "kaa"),
        ("?language=unknown", "uz", "uz"),
    ];

    for (query, header, expected) in cases {
        let response = get_page(&app, &restaurant.id, query)
            .add_header("accept-language", header)
            .await;
        response.assert_text_contains(format!("<html lang=\"{expected}\">"));
    }
}

#[tokio::test]
async fn language_switch_and_app_link_keep_the_table_token() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    let response = get_page(&app, &restaurant.id, "?t=Table123").await;

    response.assert_text_contains("href=\"?language=kaa&#38;t=Table123\"");
    response.assert_text_contains(format!("href=\"piyola://r/{}?t=Table123\"", restaurant.id));
}

#[tokio::test]
async fn table_token_never_reaches_another_visitor() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    get_page(&app, &restaurant.id, "?t=Table123").await;

    for query in ["", "?t=Table456"] {
        assert!(
            !get_page(&app, &restaurant.id, query)
                .await
                .text()
                .contains("Table123")
        );
    }
}

#[tokio::test]
async fn malformed_table_token_is_dropped() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    let response = get_page(&app, &restaurant.id, "?t=a%26b%3D%22cde").await;

    response.assert_text_contains(format!("href=\"piyola://r/{}\"", restaurant.id));
}

#[tokio::test]
async fn open_graph_tags_have_absolute_urls_without_the_token() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let photo_id = restaurant.manager.create_photo().await;
    restaurant
        .update_profile(json!({ "photos": [photo_id] }))
        .await;

    let response = get_page(&app, &restaurant.id, "?t=Table123").await;

    response.assert_text_contains(format!(
        r#""og:url" content="https://piyola.test/r/{}""#,
        restaurant.id
    ));
    response.assert_text_contains(format!(
        r#""og:image" content="https://piyola.test/photos/{photo_id}/medium.jpg""#
    ));
}

#[tokio::test]
async fn managers_text_is_escaped() {
    let app = TestApp::new().await;
    let markup = "\"><script>";
    let profile = json!({ "name": markup, "address": markup, "description": markup });
    let restaurant = app.create_approved_restaurant(profile).await;
    let section_id = restaurant.create_section(markup).await;
    restaurant
        .create_item(
            &section_id,
            json!({ "name": markup, "description": markup }),
        )
        .await;

    let response = get_page(&app, &restaurant.id, "").await;

    response.assert_text_contains("<h3>&#34;&#62;&#60;script&#62;</h3>");
    assert!(!response.text().contains("<script"));
}

#[tokio::test]
async fn policy_allows_only_the_inline_stylesheet_and_own_images() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    let response = get_page(&app, &restaurant.id, "").await;

    let html = response.text();
    let (_, after_start_tag) = html.split_once("<style>").unwrap();
    let (stylesheet, _) = after_start_tag.split_once("</style>").unwrap();
    let hash = BASE64_STANDARD.encode(Sha256::digest(stylesheet));
    let policy = response.header("content-security-policy");
    let expected_start =
        format!("default-src 'none'; style-src 'sha256-{hash}'; img-src 'self' data:;");
    assert!(policy.to_str().unwrap().starts_with(&expected_start));
}

#[tokio::test]
async fn page_sends_no_referrer() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    let response = get_page(&app, &restaurant.id, "").await;

    response.assert_header("referrer-policy", "no-referrer");
}

#[tokio::test]
async fn unknown_and_unapproved_restaurants_get_the_same_page() {
    let app = TestApp::new().await;
    let pending = app.create_pending_restaurant(json!({})).await;
    let hidden = app.create_approved_restaurant(json!({})).await;
    get_page(&app, &hidden.id, "?language=en")
        .await
        .assert_status_ok();
    hidden.apply_decision("hide").await;
    let expected = get_page(&app, &Uuid::new_v4().to_string(), "?language=en").await;
    expected.assert_text_contains("<h1>Restaurant not found</h1>");

    for id in [&pending.id, &hidden.id, "not-a-uuid"] {
        let response = get_page(&app, id, "?language=en").await;
        response.assert_status_not_found();
        response.assert_text(expected.text());
    }
}
