//! A request's cost must not grow with the tables, so its statements seek in indexes and sort nothing.

use axum_test::TestServer;
use serde_json::json;

use crate::support::{TestApp, TestRestaurant, get_id, read_json};

#[track_caller]
fn assert_plan_seeks(plan: &str, expected_constraint: &str) {
    // catalog_state has one row, and the other two read no table.
    let constant_scans = ["SCAN catalog_state", "SCAN CONSTANT ROW", "SCAN sub_query"];
    let unbounded_step = plan.lines().find(|step| {
        (step.starts_with("SCAN") && !constant_scans.contains(step)) || step.contains("TEMP B-TREE")
    });
    assert_eq!(unbounded_step, None, "\n{plan}");
    assert!(
        plan.contains(expected_constraint),
        "no {expected_constraint} in\n{plan}"
    );
}

async fn explain_second_page(app: &TestApp, client: &TestServer, path: &str) -> String {
    let build_request = || client.get(path).add_query_param("limit", 1);
    let cursor = read_json(build_request()).await["nextCursor"].take();
    let request = build_request().add_query_param("cursor", cursor.as_str().unwrap());
    app.explain_request(request).await
}

/// Returns a restaurant with two reported reviews, and the id of their table.
async fn create_reviewed_restaurant(app: &TestApp) -> (TestRestaurant<'_>, String) {
    let restaurant = app.create_approved_restaurant(json!({})).await;
    let table = restaurant.create_table("T1").await;
    for _ in 0..2 {
        let review = json!({ "tableToken": table["token"] });
        let review_id = restaurant.create_review(review).await;
        restaurant.report_review(&review_id).await;
    }
    (restaurant, get_id(&table))
}

#[tokio::test]
async fn public_list_seeks_by_all_its_filters_and_the_cursor() {
    let app = TestApp::new().await;
    create_reviewed_restaurant(&app).await;
    create_reviewed_restaurant(&app).await;
    let cases = [
        ("", "status=?"),
        ("minRating=4", "status=? AND rating_tenths>?"),
        ("category=uzbek", "category_id=? AND status=?"),
        ("city=tashkent", "city_id=? AND status=?"),
        (
            "city=tashkent&category=uzbek",
            "city_id=? AND category_id=? AND status=?",
        ),
    ];

    for (query, constraint) in cases {
        let plan = explain_second_page(&app, &app.diner, &format!("/restaurants?{query}")).await;
        assert_plan_seeks(
            &plan,
            &format!("({constraint} AND (rating_tenths,rating_count,id)<"),
        );
    }
}

#[tokio::test]
async fn catalog_changes_seek_by_sequence() {
    let app = TestApp::new().await;

    let plan = app
        .explain_request(app.diner.get("/restaurants/changes"))
        .await;

    assert_plan_seeks(&plan, "restaurants_by_change (change_sequence>?)");
}

#[tokio::test]
async fn detail_reads_only_its_own_menu() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    let plan = app.explain_request(restaurant.get_as_diner("")).await;

    assert_plan_seeks(&plan, "menu_items_by_section (section_id=?)");
}

#[tokio::test]
async fn city_download_seeks_by_the_cursor() {
    let app = TestApp::new().await;
    for _ in 0..2 {
        app.create_approved_restaurant(json!({})).await;
    }

    let plan = explain_second_page(&app, &app.diner, "/cities/tashkent/restaurants").await;

    assert_plan_seeks(&plan, "(city_id=? AND status=? AND id>?)");
}

#[tokio::test]
async fn city_download_sums_its_totals_in_an_index() {
    let app = TestApp::new().await;
    for _ in 0..2 {
        app.create_approved_restaurant(json!({})).await;
    }

    let plan = explain_second_page(&app, &app.diner, "/cities/tashkent/restaurants").await;

    assert_plan_seeks(&plan, "COVERING INDEX restaurants_for_download");
}

#[tokio::test]
async fn city_download_runs_the_same_number_of_statements_for_any_page_size() {
    let app = TestApp::new().await;
    for _ in 0..3 {
        app.create_approved_restaurant(json!({})).await;
    }
    let get_page = |limit: u32| {
        app.diner
            .get(&format!("/cities/tashkent/restaurants?limit={limit}"))
    };

    let statements_for_one = app.record_statements(get_page(1)).await;
    let statements_for_three = app.record_statements(get_page(3)).await;

    assert_eq!(statements_for_three.len(), statements_for_one.len());
}

#[tokio::test]
async fn review_lists_seek_by_their_narrowest_filter_and_the_cursor() {
    let app = TestApp::new().await;
    let (restaurant, table_id) = create_reviewed_restaurant(&app).await;
    let (manager, curator) = (&restaurant.manager.client, &restaurant.curator.client);
    let id = &restaurant.id;
    let cases = [
        (
            &app.diner,
            format!("/restaurants/{id}/reviews"),
            "restaurant_id=?",
        ),
        (
            manager,
            format!("/manager/restaurants/{id}/reviews"),
            "restaurant_id=? AND created_at>?",
        ),
        (
            manager,
            format!("/manager/restaurants/{id}/reviews?tableId={table_id}"),
            "table_id=? AND created_at>?",
        ),
        (
            curator,
            "/curator/reviews?status=reported".to_owned(),
            "status=?",
        ),
        (
            curator,
            format!("/curator/reviews?restaurantId={id}"),
            "restaurant_id=?",
        ),
        (
            curator,
            format!("/curator/reviews?restaurantId={id}&status=reported"),
            "restaurant_id=? AND status=?",
        ),
    ];

    for (client, path, constraint) in cases {
        let plan = explain_second_page(&app, client, &path).await;
        assert_plan_seeks(&plan, &format!("({constraint} AND (created_at,id)<"));
    }
}

#[tokio::test]
async fn feedback_summary_reads_reviews_from_an_index_alone() {
    let app = TestApp::new().await;
    let (restaurant, _) = create_reviewed_restaurant(&app).await;
    let path = format!("/manager/restaurants/{}/feedback", restaurant.id);

    let plan = app
        .explain_request(restaurant.manager.client.get(&path))
        .await;

    assert_plan_seeks(&plan, "COVERING INDEX reviews_by_restaurant");
}

#[tokio::test]
async fn public_review_page_reads_reviews_from_an_index_alone() {
    let app = TestApp::new().await;
    let (restaurant, _) = create_reviewed_restaurant(&app).await;
    let path = format!("/restaurants/{}/reviews", restaurant.id);

    let plan = app.explain_request(app.diner.get(&path)).await;

    assert_plan_seeks(&plan, "COVERING INDEX reviews_by_restaurant");
}

#[tokio::test]
async fn search_seeks_its_documents_in_index_order() {
    let app = TestApp::new().await;
    app.create_approved_restaurant(json!({ "name": "Anor" }))
        .await;

    let plan = app.explain_request(app.get_search("anor")).await;

    assert!(
        plan.contains("document USING INTEGER PRIMARY KEY"),
        "{plan}"
    );
    assert!(!plan.contains("TEMP B-TREE"), "{plan}");
}

#[tokio::test]
async fn curator_restaurant_lists_read_in_index_order() {
    let app = TestApp::new().await;
    let (restaurant, _) = create_reviewed_restaurant(&app).await;

    for (status, expected_index) in [
        ("pending", "restaurants_by_queue_order"),
        ("hidden", "restaurants_by_status_and_name"),
    ] {
        app.create_restaurant_with_status(status).await;
        app.create_restaurant_with_status(status).await;
        let path = format!("/curator/restaurants?status={status}");
        let plan = explain_second_page(&app, &restaurant.curator.client, &path).await;
        assert_plan_seeks(&plan, expected_index);
    }
}

#[tokio::test]
async fn storing_a_review_reads_no_other_devices_review() {
    let app = TestApp::new().await;
    let restaurant = app.create_approved_restaurant(json!({})).await;

    let request = restaurant.post_review(json!({ "tableToken": "abcdefgh" }));
    let plan = app.explain_request(request).await;

    assert_plan_seeks(&plan, "(device_uid=? AND restaurant_id=? AND created_at>?)");
    assert!(!plan.contains("reviews_by_restaurant"), "{plan}");
}

#[tokio::test]
async fn unfiltered_review_list_seeks_by_the_cursor() {
    let app = TestApp::new().await;
    let (restaurant, _) = create_reviewed_restaurant(&app).await;

    let plan = explain_second_page(&app, &restaurant.curator.client, "/curator/reviews").await;

    assert!(plan.contains("reviews_by_date ((created_at,id)<"), "{plan}");
}
