//! How an import changes a stored menu.

use serde_json::json;

use crate::support::{
    ProblemAssertions, TestApp, collect_field, pick_fields, pick_item_fields, read_json,
};

const TWO_TEA_SIZES: &str = "section,name,price,weight\nBar,Choy,6000,500 ml\nBar,Choy,9000,1 l";
const ONE_INVALID_ROW: &str = "name,price\nManti,38000\nSomsa,12";

#[tokio::test]
async fn new_items_follow_the_stored_ones() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    restaurant
        .import_menu("section,name,price\nOsh,Plov,45000")
        .await;

    restaurant
        .import_menu("section,name,price\nBar,Choy,6000\nOsh,Lagan,90000")
        .await;

    assert_eq!(
        restaurant
            .read_item_fields(&["name", "position", "available"])
            .await,
        json!([["Plov", 0, true], ["Lagan", 1, true], ["Choy", 0, true]])
    );
}

#[tokio::test]
async fn result_marks_the_new_sections() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    restaurant
        .import_menu("section,name,price\nOsh,Plov,45000")
        .await;

    let result = restaurant
        .import_menu("section,name,price\nBar,Choy,6000\nOsh,Lagan,90000")
        .await;

    assert_eq!(
        pick_fields(&result["sections"], &["title", "isNew"]),
        json!([["Osh", false], ["Bar", true]])
    );
}

#[tokio::test]
async fn dry_run_previews_each_action() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    restaurant
        .import_menu("name,price\nPlov,45000\nManti,38000")
        .await;

    let result = restaurant
        .preview_import("name,price\nPlov,45000\nManti,40000\nSomsa,12000")
        .await;

    assert_eq!(
        pick_item_fields(&result["sections"], &["row", "action", "previousPriceUzs"]),
        json!([
            [2, "unchanged", 45_000],
            [3, "update", 38_000],
            [4, "add", null]
        ])
    );
}

#[tokio::test]
async fn dry_run_changes_nothing() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    restaurant.import_menu("name,price\nManti,38000").await;

    let file = "name,price\nManti,40000\nSomsa,12000";
    let result = read_json(restaurant.post_import("?dryRun", file)).await;

    assert_eq!(result["applied"], false);
    assert_eq!(
        restaurant.read_item_fields(&["priceUzs"]).await,
        json!([[38_000]])
    );
}

#[tokio::test]
async fn invalid_row_stops_the_whole_import() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let result = read_json(restaurant.post_import("", ONE_INVALID_ROW)).await;

    assert_eq!(result["applied"], false);
    assert_eq!(restaurant.read_item_fields(&["name"]).await, json!([]));
}

#[tokio::test]
async fn invalid_rows_can_be_skipped() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let result = read_json(restaurant.post_import("?skipInvalidRows=true", ONE_INVALID_ROW)).await;

    assert_eq!(
        result["errors"],
        json!([{ "row": 3, "field": "price", "code": "price_in_thousands", "value": "12" }])
    );
    assert_eq!(
        restaurant.read_item_fields(&["name"]).await,
        json!([["Manti"]])
    );
}

#[tokio::test]
async fn update_keeps_what_the_file_has_no_column_for() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let section_id = restaurant.create_section("Osh").await;
    let photo_id = restaurant.manager.create_photo().await;
    let item = json!({ "photo": photo_id, "available": false, "description": "Devzira", "weight": 350, "unit": "g" });
    let item_id = restaurant.create_item(&section_id, item).await;

    restaurant.import_menu("name,price\nPlov,50000").await;

    let fields = [
        "id",
        "priceUzs",
        "photo",
        "available",
        "description",
        "weight",
        "unit",
    ];
    assert_eq!(
        restaurant.read_item_fields(&fields).await,
        json!([[item_id, 50_000, photo_id, false, "Devzira", 350.0, "g"]])
    );
}

#[tokio::test]
async fn empty_cell_clears_its_field() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    restaurant
        .import_menu("name,price,description,weight\nPlov,45000,Devzira,350 g")
        .await;

    restaurant
        .import_menu("name,price,description,weight\nPlov,45000,,")
        .await;

    assert_eq!(
        restaurant
            .read_item_fields(&["description", "weight", "unit"])
            .await,
        json!([[null, null, null]])
    );
}

#[tokio::test]
async fn match_ignores_case_spacing_apostrophes_and_unicode_form() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    restaurant
        .import_menu("section,name,price\nÍssı taǵam,Toʻy oshi,45000")
        .await;

    restaurant
        .import_menu("section,name,price\nÍSSÍ TAG\u{301}AM,to'y\u{a0} OSHI,50000")
        .await;

    assert_eq!(
        restaurant.read_item_fields(&["name", "priceUzs"]).await,
        json!([["Toʻy oshi", 50_000]])
    );
}

#[tokio::test]
async fn same_name_in_another_section_is_another_item() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    restaurant
        .import_menu("section,name,price\nPizza,Assorti,80000")
        .await;

    restaurant
        .import_menu("section,name,price\nGrill,Assorti,150000")
        .await;

    assert_eq!(
        restaurant.read_item_fields(&["priceUzs"]).await,
        json!([[80_000], [150_000]])
    );
}

#[tokio::test]
async fn repeated_name_matches_by_weight() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    restaurant.import_menu(TWO_TEA_SIZES).await;

    restaurant
        .import_menu("section,name,price,weight\nBar,Choy,10000,1000 ml\nBar,Choy,3000,200 ml")
        .await;

    assert_eq!(
        restaurant.read_item_fields(&["weight", "priceUzs"]).await,
        json!([[500.0, 6_000], [1000.0, 10_000], [200.0, 3_000]])
    );
}

#[tokio::test]
async fn repeated_name_without_a_weight_is_ambiguous() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    restaurant.import_menu(TWO_TEA_SIZES).await;

    for file in ["name,price\nChoy,7000", "name,price,weight\nChoy,7000,"] {
        let result = restaurant.preview_import(file).await;
        assert_eq!(
            collect_field(&result["errors"], "code"),
            ["ambiguous_match"],
            "{file}"
        );
    }
}

#[tokio::test]
async fn two_rows_for_one_item_are_ambiguous() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let result = restaurant
        .preview_import("name,price\nChoy,6000\nChoy,7000")
        .await;

    assert_eq!(
        collect_field(&result["errors"], "code"),
        ["ambiguous_match"; 2]
    );
}

#[tokio::test]
async fn skipped_row_does_not_pass_its_item_to_another_size() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    restaurant
        .import_menu("name,price,weight\nChoy,6000,500 ml")
        .await;

    let file = "name,price,weight\nChoy,?,500 ml\nChoy,9000,1 l";
    read_json(restaurant.post_import("?skipInvalidRows=true", file)).await;

    assert_eq!(
        restaurant.read_item_fields(&["weight", "priceUzs"]).await,
        json!([[500.0, 6_000], [1000.0, 9_000]])
    );
}

#[tokio::test]
async fn import_without_changes_keeps_the_revision() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    restaurant.import_menu(TWO_TEA_SIZES).await;
    let expected = read_json(restaurant.get_as_manager("")).await;

    restaurant.import_menu(TWO_TEA_SIZES).await;

    assert_eq!(read_json(restaurant.get_as_manager("")).await, expected);
}

#[tokio::test]
async fn item_limit_counts_stored_items() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let rows: Vec<String> = (0..2_000)
        .map(|index| format!("Taom {index},9000"))
        .collect();
    restaurant
        .import_menu(format!("name,price\n{}", rows.join("\n")))
        .await;

    let response = restaurant.post_import("", "name,price\nManti,38000").await;

    response.assert_field_error(json!({ "field": "items", "code": "too_many", "limit": 2_000 }));
}

#[tokio::test]
async fn sections_over_the_limit_are_refused() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let rows: Vec<String> = (0..101)
        .map(|index| format!("Boʻlim {index},Choy,9000"))
        .collect();

    let response = restaurant
        .post_import("", format!("section,name,price\n{}", rows.join("\n")))
        .await;

    response.assert_field_error(json!({ "field": "sections", "code": "too_many", "limit": 100 }));
}
