use chrono::TimeDelta;
use piyola_server::entities::user::Role;
use serde_json::{Value, json};

use crate::support::{TestApp, collect_page_field, read_json, read_pages};

async fn read_curator_pages(app: &TestApp, query: &str) -> Vec<Value> {
    let curator = app.create_user(Role::Curator).await;
    read_pages(&curator.client, &format!("/curator/restaurants?{query}")).await
}

#[tokio::test]
async fn queue_has_formerly_approved_restaurants_first_then_the_longest_waiting() {
    let app = TestApp::new().await;
    let renamed = app.create_approved_restaurant(json!({})).await;
    for name in ["Older", "Newer"] {
        app.create_pending_restaurant(json!({ "name": name })).await;
        app.clock.advance_by(TimeDelta::minutes(1));
    }
    renamed.update_profile(json!({ "name": "Renamed" })).await;

    let pages = read_curator_pages(&app, "status=pending&limit=1").await;

    assert_eq!(
        collect_page_field(&pages, "name"),
        ["Renamed", "Older", "Newer"]
    );
}

#[tokio::test]
async fn total_count_covers_every_page_of_the_status() {
    let app = TestApp::new().await;
    for status in ["pending", "pending", "approved"] {
        app.create_restaurant_with_status(status).await;
    }

    let pages = read_curator_pages(&app, "status=pending&limit=1").await;

    assert_eq!(pages[1]["totalCount"], 2);
}

#[tokio::test]
async fn list_without_a_status_has_every_restaurant_by_name() {
    let app = TestApp::new().await;
    app.create_approved_restaurant(json!({ "name": "Chinor" }))
        .await;
    app.create_draft(json!({ "name": "Anor" })).await;
    app.create_pending_restaurant(json!({ "name": "Bodom" }))
        .await;

    let pages = read_curator_pages(&app, "limit=2").await;

    assert_eq!(
        collect_page_field(&pages, "name"),
        ["Anor", "Bodom", "Chinor"]
    );
}

#[tokio::test]
async fn search_finds_a_restaurant_that_is_not_approved() {
    let app = TestApp::new().await;
    for name in ["Chinor", "Bodom"] {
        app.create_pending_restaurant(json!({ "name": name })).await;
    }

    let pages = read_curator_pages(&app, "q=bod").await;

    assert_eq!(collect_page_field(&pages, "name"), ["Bodom"]);
}

#[tokio::test]
async fn detail_has_the_pin_the_menu_and_the_owner() {
    let app = TestApp::new().await;
    let restaurant = app.create_pending_restaurant(json!({})).await;
    restaurant.create_section("Mains").await;

    let path = format!("/curator/restaurants/{}", restaurant.id);
    let detail = read_json(restaurant.curator.client.get(&path)).await;

    assert_eq!(detail["lat"], 41.3);
    assert_eq!(detail["menu"][0]["title"], "Mains");
    assert_eq!(detail["ownerEmail"], restaurant.manager.email);
}
