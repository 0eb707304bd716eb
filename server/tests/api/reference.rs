use serde_json::Value;

use crate::support::TestApp;

#[tokio::test]
async fn categories_and_cities_are_named_in_four_languages() {
    let app = TestApp::new().await;

    for (route, expected_count) in [("/categories", 10), ("/cities", 19)] {
        let body: Value = app.diner.get(route).await.json();
        let items = body["items"].as_array().unwrap();
        let translated_items = items
            .iter()
            .filter(|item| item["names"].as_object().unwrap().len() == 4);
        assert_eq!(translated_items.count(), expected_count, "{route}");
    }
}

#[tokio::test]
async fn cities_start_with_tashkent() {
    let app = TestApp::new().await;

    let body: Value = app.diner.get("/cities").await.json();

    assert_eq!(body["items"][0]["id"], "tashkent");
}
