use serde_json::{Value, json};

use crate::support::{
    ProblemAssertions, TestApp, collect_field, collect_page_field, read_json, read_pages,
};

const STATUSES: [&str; 5] = ["approved", "draft", "hidden", "pending", "rejected"];

/// Returns the names of the first result's matched items.
async fn read_matched_item_names(app: &TestApp, text: &str) -> Vec<Value> {
    let page = read_json(app.get_search(text)).await;
    collect_field(&page["items"][0]["matchedItems"], "name")
}

#[tokio::test]
async fn dish_is_found_in_another_script_with_its_price() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let section_id = restaurant.create_section("Menyu").await;
    let item = json!({ "name": "Uygʻur lagʻmoni", "priceUzs": 42_000 });
    let item_id = restaurant.create_item(&section_id, item).await;

    let page = read_json(app.get_search("лагман")).await;

    let expected = json!([{ "id": item_id, "name": "Uygʻur lagʻmoni", "priceUzs": 42_000 }]);
    assert_eq!(page["items"][0]["matchedItems"], expected);
}

#[tokio::test]
async fn index_agrees_with_the_shared_cases() {
    let cases: Value = serde_json::from_str(include_str!("../../rules/search-cases.json")).unwrap();
    let app = TestApp::new().await;
    for (kind, is_expected) in [("matches", true), ("mismatches", false)] {
        for case in cases[kind].as_array().unwrap() {
            let item_names = [case["text"].as_str().unwrap()];
            let restaurant = app
                .create_restaurant_with_items(json!({ "name": "Zz" }), &item_names)
                .await;

            let names = app.search_names(case["query"].as_str().unwrap()).await;

            assert_eq!(names == ["Zz"], is_expected, "{case}");
            restaurant.delete_restaurant().await;
        }
    }
}

#[tokio::test]
async fn name_ranks_above_category_and_category_above_dish() {
    let app = TestApp::new().await;
    let dish_match = app
        .create_restaurant_with_items(json!({ "name": "Anor" }), &["Qovurma baliq"])
        .await;
    dish_match.create_review(json!({ "stars": 5 })).await;
    app.create_approved_restaurant(json!({ "name": "Sohil", "categoryId": "fish" }))
        .await;
    app.create_approved_restaurant(json!({ "name": "Oltin baliq" }))
        .await;

    assert_eq!(
        app.search_names("baliq").await,
        ["Oltin baliq", "Sohil", "Anor"]
    );
}

#[tokio::test]
async fn category_and_district_match_in_any_language() {
    let app = TestApp::new().await;
    app.create_approved_restaurant(json!({ "categoryId": "bakery", "district": "Chilonzor" }))
        .await;

    assert_eq!(app.search_names("Чиланзар пекарня").await, ["Chinor"]);
}

#[tokio::test]
async fn name_match_alone_has_no_matched_items() {
    let app = TestApp::new().await;
    app.create_restaurant_with_items(json!({}), &["Manti"])
        .await;

    assert!(read_matched_item_names(&app, "chinor").await.is_empty());
}

#[tokio::test]
async fn matched_items_are_the_first_three() {
    let app = TestApp::new().await;
    let item_names = ["Toʻy oshi", "Manti", "Плов", "Palov", "Lagan osh"];
    app.create_restaurant_with_items(json!({}), &item_names)
        .await;

    assert_eq!(
        read_matched_item_names(&app, "pilaf").await,
        ["Toʻy oshi", "Плов", "Palov"]
    );
}

#[tokio::test]
async fn query_can_name_a_restaurant_and_a_dish() {
    let app = TestApp::new().await;
    app.create_restaurant_with_items(json!({}), &["Somsa", "Manti"])
        .await;

    assert_eq!(
        read_matched_item_names(&app, "manti chinor").await,
        ["Manti"]
    );
}

#[tokio::test]
async fn words_of_different_dishes_do_not_match() {
    let app = TestApp::new().await;
    for _ in 0..3 {
        app.create_restaurant_with_items(json!({}), &["Tandir goʻsht", "Koʻk somsa"])
            .await;
    }
    app.create_restaurant_with_items(json!({ "name": "Anor" }), &["Tandir somsa"])
        .await;

    let pages = read_pages(&app.diner, "/restaurants?q=tandir+somsa&limit=1").await;

    assert_eq!(pages.len(), 1);
    assert_eq!(collect_page_field(&pages, "name"), ["Anor"]);
}

#[tokio::test]
async fn pages_of_any_size_list_every_match_once() {
    let app = TestApp::new().await;
    for profile in [
        json!({ "name": "Anor" }),
        json!({ "name": "Sohil", "categoryId": "fish" }),
        json!({ "name": "Baliq 1" }),
        json!({ "name": "Behi" }),
        json!({ "name": "Baliq 2", "categoryId": "fish" }),
    ] {
        app.create_restaurant_with_items(profile, &["Qovurma baliq"])
            .await;
    }

    for limit in 1..=6 {
        let pages = read_pages(&app.diner, &format!("/restaurants?q=baliq&limit={limit}")).await;

        assert_eq!(
            collect_page_field(&pages, "name"),
            ["Baliq 1", "Baliq 2", "Sohil", "Anor", "Behi"],
            "limit={limit}"
        );
    }
}

#[tokio::test]
async fn result_holds_the_summary_of_the_list() {
    let app = TestApp::new().await;
    let restaurant = app
        .create_approved_restaurant(json!({ "name": "Anor" }))
        .await;
    restaurant.create_review(json!({ "stars": 5 })).await;
    restaurant.create_review(json!({ "stars": 2 })).await;
    let mut expected_items = read_json(app.diner.get("/restaurants")).await["items"].take();
    expected_items[0]["matchedItems"] = json!([]);

    let page = read_json(app.get_search("anor")).await;

    assert_eq!(page["items"], expected_items);
}

#[tokio::test]
async fn filters_narrow_a_search() {
    let app = TestApp::new().await;
    app.create_restaurant_with_items(json!({}), &["Manti"])
        .await;
    let profile = json!({ "name": "Anor", "cityId": "khiva", "categoryId": "fast-food" });
    let restaurant = app.create_restaurant_with_items(profile, &["Manti"]).await;
    restaurant.create_review(json!({ "stars": 4 })).await;
    let cases = [
        ("city", "khiva", vec!["Anor"]),
        ("category", "fast-food", vec!["Anor"]),
        ("minRating", "4", vec!["Anor"]),
        ("minRating", "4.1", vec![]),
        ("category", "fast", vec![]),
        ("city", "khiva\" OR \"tashkent", vec![]),
    ];

    for (name, value, expected) in cases {
        let page = read_json(app.get_search("manti").add_query_param(name, value)).await;
        assert_eq!(
            collect_field(&page["items"], "name"),
            expected,
            "{name}={value}"
        );
    }
}

#[tokio::test]
async fn query_syntax_is_text() {
    let app = TestApp::new().await;
    app.create_approved_restaurant(json!({ "name": "Not Near" }))
        .await;

    for text in [
        "NOT",
        "NEAR(not)",
        "\"near",
        "-near",
        "^not*",
        "{near}:",
        "near\0",
    ] {
        assert_eq!(app.search_names(text).await, ["Not Near"], "{text}");
    }
}

#[tokio::test]
async fn blank_query_lists_every_restaurant() {
    let app = TestApp::new().await;
    app.create_approved_restaurant(json!({})).await;

    assert_eq!(app.search_names("  ").await, ["Chinor"]);
}

#[tokio::test]
async fn query_over_the_limit_is_refused() {
    let app = TestApp::new().await;

    let response = app.get_search(&"ш".repeat(101)).await;

    response.assert_field_error(json!({ "field": "q", "code": "too_long", "limit": 100 }));
}

#[tokio::test]
async fn diners_find_only_approved_restaurants() {
    let app = TestApp::new().await;

    for status in STATUSES {
        let restaurant = app.create_restaurant_with_status(status).await;
        let page = read_json(app.get_search("chinor")).await;
        let expected_count = usize::from(status == "approved");
        assert_eq!(
            collect_field(&page["items"], "id").len(),
            expected_count,
            "{status}"
        );
        restaurant.delete_restaurant().await;
    }
}

#[tokio::test]
async fn curator_finds_every_status() {
    let app = TestApp::new().await;
    for status in STATUSES {
        app.create_restaurant_with_status(status).await;
    }
    let other = app
        .create_approved_restaurant(json!({ "name": "Anor" }))
        .await;

    let page = read_json(other.curator.client.get("/curator/restaurants?q=chinor")).await;

    let mut statuses = collect_field(&page["items"], "status");
    statuses.sort_by_key(Value::to_string);
    assert_eq!(statuses, STATUSES);
    assert_eq!(page["totalCount"], STATUSES.len());
}

#[tokio::test]
async fn curator_finds_names_in_another_script() {
    let app = TestApp::new().await;
    for name in ["Anor", "Chinor 1"] {
        app.create_approved_restaurant(json!({ "name": name }))
            .await;
    }
    let draft = app.create_draft(json!({ "name": "Chinor 2" })).await;

    let request = draft.curator.client.get("/curator/restaurants");
    let page = read_json(request.add_query_param("q", "ЧИНАР")).await;

    assert_eq!(
        collect_field(&page["items"], "name"),
        ["Chinor 1", "Chinor 2"]
    );
}

#[tokio::test]
async fn curator_query_of_only_punctuation_finds_nothing() {
    let app = TestApp::new().await;
    let draft = app.create_draft(json!({})).await;

    let page = read_json(draft.curator.client.get("/curator/restaurants?q=*")).await;

    assert_eq!(page["totalCount"], 0);
}
