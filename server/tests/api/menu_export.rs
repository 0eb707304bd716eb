use serde_json::json;

use crate::support::{TestApp, pick_item_fields, read_xlsx_rows};

#[tokio::test]
async fn export_is_an_xlsx_attachment() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let response = restaurant.get_as_manager("/menu/export").await;

    response.assert_header("content-disposition", "attachment; filename=\"menu.xlsx\"");
}

#[tokio::test]
async fn empty_menu_exports_the_template() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;

    let response = restaurant.get_as_manager("/menu/export?language=uz").await;

    assert_eq!(
        read_xlsx_rows(&response),
        [["Boʻlim", "Nomi", "Tavsif", "Narxi", "Vazni", "Birlik"]]
    );
}

#[tokio::test]
async fn template_imports_as_an_empty_menu() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let template = restaurant.get_as_manager("/menu/export?language=uz").await;

    let result = restaurant.import_menu(template.as_bytes()).await;

    assert_eq!(result["sections"], json!([]));
}

#[tokio::test]
async fn text_that_starts_with_an_equals_sign_stays_text() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let section_id = restaurant.create_section("=A1").await;
    let item = json!({ "name": "=1+1", "description": "=SUM(D:D)", "weight": 350, "unit": "g" });
    restaurant.create_item(&section_id, item).await;

    let rows = read_xlsx_rows(&restaurant.get_as_manager("/menu/export").await);

    assert_eq!(rows[1], ["=A1", "=1+1", "=SUM(D:D)", "45000", "350", "g"]);
}

#[tokio::test]
async fn any_menu_imports_back_unchanged_in_every_language() {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    let items = [
        json!({}),
        json!({}),
        json!({ "priceUzs": 50_000 }),
        json!({ "name": "PLOV", "priceUzs": 0 }),
        json!({ "name": "Salfetka", "priceUzs": 200 }),
        json!({ "name": "Choy", "weight": 500, "unit": "ml" }),
        json!({ "name": "Choy", "weight": 500 }),
        json!({ "name": "Choy", "unit": "pcs" }),
        json!({ "name": "Zaʼfaron", "weight": 1.125, "unit": "g" }),
        json!({ "name": "Total", "priceUzs": 100_000_000 }),
        json!({ "name": "Name", "description": "Price" }),
        json!({ "name": "007", "description": "a\r\n\tb  <c> & _x0041_ \u{1} 🍵" }),
    ];
    let section_titles = ["Osh", "osh", "2027"];
    for title in section_titles {
        restaurant.create_section("Empty").await;
        let section_id = restaurant.create_section(title).await;
        for item in &items {
            restaurant.create_item(&section_id, item.clone()).await;
        }
    }

    for language in ["kaa", "uz", "ru", "en"] {
        let export = restaurant
            .get_as_manager(&format!("/menu/export?language={language}"))
            .await;
        let result = restaurant.import_menu(export.as_bytes()).await;

        let expected = vec![["unchanged"]; items.len() * section_titles.len()];
        assert_eq!(
            pick_item_fields(&result["sections"], &["action"]),
            json!(expected),
            "{language}"
        );
    }
}

#[tokio::test]
async fn export_copies_a_menu_to_another_restaurant() {
    let app = TestApp::new().await;
    let source = app.create_draft(json!({})).await;
    source
        .import_menu(include_bytes!("../fixtures/menu-import/clean.csv"))
        .await;
    let fields = [
        "name",
        "description",
        "priceUzs",
        "weight",
        "unit",
        "position",
    ];

    for language in ["kaa", "uz", "ru", "en"] {
        let export = source
            .get_as_manager(&format!("/menu/export?language={language}"))
            .await;
        let copy = app.create_draft(json!({})).await;
        copy.import_menu(export.as_bytes()).await;

        assert_eq!(
            copy.read_item_fields(&fields).await,
            source.read_item_fields(&fields).await
        );
    }
}
