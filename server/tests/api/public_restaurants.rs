use std::collections::HashSet;

use serde_json::{Value, json};

use crate::support::{ProblemAssertions, TestApp, collect_page_field, read_json, read_pages};

async fn create_rated_restaurant(app: &TestApp, name: &str, ratings: &[i32]) {
    let restaurant = app
        .create_approved_restaurant(json!({ "name": name }))
        .await;
    for stars in ratings {
        restaurant.create_review(json!({ "stars": stars })).await;
    }
}

async fn list_names(app: &TestApp, query: &str) -> Vec<Value> {
    let pages = read_pages(&app.diner, &format!("/restaurants?{query}")).await;
    collect_page_field(&pages, "name")
}

#[tokio::test]
async fn summary_has_exactly_the_public_fields() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let photos = [
        restaurant.manager.create_photo().await,
        restaurant.manager.create_photo().await,
    ];
    restaurant.update_profile(json!({ "photos": photos })).await;

    let response = app.diner.get("/restaurants").await;

    let expected_summary = json!({
        "id": restaurant.id,
        "name": "Chinor",
        "categoryId": "uzbek",
        "cityId": "tashkent",
        "district": "Mirobod",
        "lat": 41.3,
        "lng": 69.28,
        "coverPhoto": photos[0],
        "hours": null,
        "ratingAvg": null,
        "ratingCount": 0,
    });
    response.assert_json(&json!({ "items": [expected_summary], "nextCursor": null }));
}

#[tokio::test]
async fn detail_adds_exactly_the_public_fields_to_the_summary() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let summary = read_json(app.diner.get("/restaurants")).await["items"][0].take();

    let detail = read_json(restaurant.get_as_diner("")).await;

    let fields = detail.as_object().unwrap().keys().map(String::as_str);
    let added_fields: HashSet<_> = fields.filter(|name| summary.get(name).is_none()).collect();
    let expected_fields = [
        "address",
        "description",
        "menu",
        "phone",
        "photos",
        "questionnaire",
        "ratingDistribution",
        "serviceChargePercent",
        "updatedAt",
    ];
    assert_eq!(added_fields, HashSet::from(expected_fields));
}

#[tokio::test]
async fn list_is_ordered_by_rating_then_by_review_count() {
    let app = TestApp::new().await;
    create_rated_restaurant(&app, "Unrated", &[]).await;
    create_rated_restaurant(&app, "Good", &[4]).await;
    create_rated_restaurant(&app, "Best", &[5]).await;
    create_rated_restaurant(&app, "Popular", &[4, 4]).await;

    let names = list_names(&app, "limit=1").await;

    assert_eq!(names, ["Best", "Popular", "Good", "Unrated"]);
}

#[tokio::test]
async fn pages_of_equally_rated_restaurants_repeat_and_skip_none() {
    let app = TestApp::new().await;
    for _ in 0..4 {
        app.create_approved_restaurant(json!({})).await;
    }

    let pages = read_pages(&app.diner, "/restaurants?limit=2").await;

    let ids: HashSet<_> = collect_page_field(&pages, "id").into_iter().collect();
    assert_eq!((pages.len(), ids.len()), (2, 4));
}

#[tokio::test]
async fn minimum_rating_leaves_out_lower_and_unrated_restaurants() {
    let app = TestApp::new().await;
    create_rated_restaurant(&app, "4.6", &[5, 5, 5, 4, 4]).await;
    create_rated_restaurant(&app, "3.2", &[3, 3, 3, 3, 4]).await;
    create_rated_restaurant(&app, "Unrated", &[]).await;

    assert_eq!(list_names(&app, "minRating=4").await, ["4.6"]);
}

#[tokio::test]
async fn minimum_rating_compares_the_rounded_average() {
    let app = TestApp::new().await;
    create_rated_restaurant(&app, "4.67", &[5, 5, 4]).await;

    assert_eq!(list_names(&app, "minRating=4.7").await, ["4.67"]);
}

#[tokio::test]
async fn category_and_city_filters_combine() {
    let app = TestApp::new().await;
    for (name, category, city) in [
        ("Both", "cafe", "khiva"),
        ("Category", "cafe", "nukus"),
        ("City", "fish", "khiva"),
    ] {
        let profile = json!({ "name": name, "categoryId": category, "cityId": city });
        app.create_approved_restaurant(profile).await;
    }

    assert_eq!(list_names(&app, "category=cafe&city=khiva").await, ["Both"]);
}

#[tokio::test]
async fn blank_filter_matches_everything() {
    let app = TestApp::new().await;
    app.create_approved_restaurant(json!({})).await;

    assert_eq!(list_names(&app, "category=&city=").await, ["Chinor"]);
}

#[tokio::test]
async fn malformed_query_value_names_its_parameter() {
    let app = TestApp::new().await;

    for (field, value) in [
        ("minRating", "high"),
        ("minRating", "NaN"),
        ("limit", "-1"),
        ("cursor", "abc"),
    ] {
        let response = app
            .diner
            .get(&format!("/restaurants?{field}={value}"))
            .await;
        response.assert_field_error(json!({ "field": field, "code": "invalid" }));
    }
}

#[tokio::test]
async fn page_size_is_at_most_200() {
    let app = TestApp::new().await;

    let response = app.diner.get("/restaurants?limit=201").await;

    response.assert_field_error(json!({ "field": "limit", "code": "too_large", "limit": 200 }));
}

#[tokio::test]
async fn id_that_is_not_a_uuid_is_not_found() {
    let app = TestApp::new().await;

    let response = app.diner.get("/restaurants/chinor").await;

    response.assert_problem(404, "not_found");
}
