use serde_json::json;

use crate::support::{
    ProblemAssertions, TestApp, collect_field, collect_page_field, read_json, read_pages,
};

const PATH: &str = "/cities/tashkent/restaurants";

#[tokio::test]
async fn each_item_equals_the_restaurants_own_response() {
    let app = TestApp::new().await;
    for title in ["Soups", "Salads"] {
        let restaurant = app.create_approved_restaurant(json!({})).await;
        let section_id = restaurant.create_section(title).await;
        restaurant.create_item(&section_id, json!({})).await;
        restaurant.create_active_questionnaire(&[]).await;
    }

    let page = read_json(app.diner.get(PATH)).await;

    for index in 0..2 {
        let item = &page["items"][index];
        let path = format!("/restaurants/{}", item["id"].as_str().unwrap());
        app.diner.get(&path).await.assert_json(item);
    }
}

#[tokio::test]
async fn pages_and_total_cover_only_the_city() {
    let app = TestApp::new().await;
    for city in ["tashkent", "tashkent", "tashkent", "khiva"] {
        app.create_approved_restaurant(json!({ "cityId": city }))
            .await;
    }

    let pages = read_pages(&app.diner, &format!("{PATH}?limit=2")).await;

    assert_eq!(collect_page_field(&pages, "cityId"), ["tashkent"; 3]);
    assert_eq!(collect_field(&json!(pages), "totalCount"), [3, 3]);
}

#[tokio::test]
async fn photo_totals_count_each_small_file_once() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let photo_id = restaurant.manager.create_photo().await;
    restaurant
        .update_profile(json!({ "photos": [photo_id] }))
        .await;
    let section_id = restaurant.create_section("Mains").await;
    restaurant
        .create_item(&section_id, json!({ "photo": photo_id }))
        .await;

    let response = app.diner.get(PATH).await;

    let file = app
        .diner
        .get(&format!("/photos/{photo_id}/small.jpg"))
        .await;
    let byte_count = file.as_bytes().len();
    response.assert_json_contains(&json!({ "photoCount": 1, "estimatedPhotoBytes": byte_count }));
}

#[tokio::test]
async fn size_estimate_is_within_a_fifth_of_the_response() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    restaurant.create_large_section(200).await;

    let page = read_json(app.diner.get(PATH)).await;

    let ratio = page["estimatedBytes"].as_f64().unwrap() / page.to_string().len() as f64;
    assert!((0.8..1.2).contains(&ratio), "ratio is {ratio}");
}

#[tokio::test]
async fn large_menus_shorten_the_page() {
    let app = TestApp::new().await;
    for _ in 0..4 {
        let restaurant = app.create_approved_restaurant(json!({})).await;
        restaurant.create_large_section(2_000).await;
    }

    let pages = read_pages(&app.diner, PATH).await;

    assert_eq!(pages.len(), 2);
    assert_eq!(collect_page_field(&pages, "id").len(), 4);
}

#[tokio::test]
async fn city_without_restaurants_has_zero_totals() {
    let app = TestApp::new().await;

    let response = app.diner.get(PATH).await;

    response
        .assert_json_contains(&json!({ "totalCount": 0, "estimatedBytes": 0, "photoCount": 0 }));
}

#[tokio::test]
async fn unknown_city_is_not_found() {
    let app = TestApp::new().await;

    let response = app.diner.get("/cities/atlantis/restaurants").await;

    response.assert_problem(404, "not_found");
}
