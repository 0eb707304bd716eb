//! How an import reads files as people save them.

use std::io::{Cursor, Write};

use rust_xlsxwriter::{ExcelDateTime, Format};
use serde_json::{Value, json};
use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use crate::support::{
    ProblemAssertions, TestApp, build_xlsx, collect_field, pick_fields, pick_item_fields, read_json,
};

const ITEM_FIELDS: [&str; 5] = ["name", "description", "priceUzs", "weight", "unit"];

fn read_fixture(file_name: &str) -> Vec<u8> {
    std::fs::read(format!("tests/fixtures/menu-import/{file_name}")).unwrap()
}

async fn post_file(file: impl AsRef<[u8]>) -> axum_test::TestResponse {
    let app = TestApp::new().await;
    let restaurant = app.create_draft(json!({})).await;
    restaurant.post_import("?dryRun=true", file).await
}

async fn preview_file(file: impl AsRef<[u8]>) -> Value {
    read_json(post_file(file)).await
}

/// Asserts that `file` holds only 350 g of plov for 45,000 in the section "Горячее".
async fn assert_plov_menu(file: impl AsRef<[u8]>) {
    let result = preview_file(&file).await;
    let context = format!("{} gave {result}", String::from_utf8_lossy(file.as_ref()));
    assert_eq!(result["errors"], json!([]), "{context}");
    assert_eq!(
        collect_field(&result["sections"], "title"),
        ["Горячее"],
        "{context}"
    );
    assert_eq!(
        pick_item_fields(&result["sections"], &ITEM_FIELDS),
        json!([["Плов", "", 45_000, 350.0, "g"]]),
        "{context}"
    );
}

#[tokio::test]
async fn samples_give_the_expected_menu() {
    let expected: Value = serde_json::from_slice(&read_fixture("expected.json")).unwrap();
    let mut expected_items = pick_item_fields(&expected["sections"], &ITEM_FIELDS);
    for item in expected_items.as_array_mut().unwrap() {
        // serde_json tells the weight 350 from 350.0.
        item[3] = json!(item[3].as_f64());
    }

    for file_name in ["clean.csv", "semicolon-title.csv", "section-rows.xlsx"] {
        let result = preview_file(read_fixture(file_name)).await;

        assert_eq!(result["errors"], expected["errors"], "{file_name}");
        assert_eq!(
            collect_field(&result["sections"], "title"),
            collect_field(&expected["sections"], "title")
        );
        assert_eq!(
            pick_item_fields(&result["sections"], &ITEM_FIELDS),
            expected_items
        );
    }
}

#[tokio::test]
async fn ambiguous_prices_are_row_errors() {
    let result = preview_file(read_fixture("invalid-rows.csv")).await;

    let expected = json!([
        [2, "multiple_prices"],
        [3, "price_range"],
        [4, "price_per_unit"],
        [5, "price_in_thousands"],
        [6, "required"]
    ]);
    assert_eq!(pick_fields(&result["errors"], &["row", "code"]), expected);
    assert_eq!(
        pick_item_fields(&result["sections"], &["name"]),
        json!([["Suzma"]])
    );
}

#[tokio::test]
async fn encodings_give_the_same_menu() {
    let text = "Раздел\tНазвание\tЦена\tВес\r\nГорячее\tПлов\t45000\t350 г\r\n";
    let text_with_bom = format!("\u{feff}{text}");

    assert_plov_menu(&text_with_bom).await;
    assert_plov_menu(encoding_rs::WINDOWS_1251.encode(text).0).await;
    for encode_unit in [u16::to_le_bytes, u16::to_be_bytes] {
        assert_plov_menu(Vec::from_iter(
            text_with_bom.encode_utf16().flat_map(encode_unit),
        ))
        .await;
    }
}

#[tokio::test]
async fn layouts_give_the_same_menu() {
    let files = [
        "PRICE (UZS),Weight (g),Item name,Category name\n45000,350,Плов,Горячее",
        "Бўлим;Таом номи;Нархи;Оғирлиги, кг\nГорячее;Плов;45.000;0,35",
        "Bólim,Ataması,Bahası,Salmaǵı,Ólshem birligi\nГорячее,,,,\n,Плов,45000,350,g",
        "Item code,Cost price,Section,Name,Price,Weight\n17,20000,Горячее,Плов,45000,350g",
        "Блюдо;Цена;Выход\nГорячее\nБлюдо;Цена;Выход\nПлов;45000;350 г\nИтого:;45000",
        "Блюдо;Цена;Выход;№\n;сум;г\n;;;Горячее\nПлов;45000;350;1\n;;;2",
    ];
    for file in files {
        assert_plov_menu(file).await;
    }
}

#[tokio::test]
async fn item_without_a_price_is_not_read_as_a_section() {
    let result = preview_file("name,price\nManti,38000\nOlivye,\nSuzma,12000").await;

    assert_eq!(
        pick_fields(&result["errors"], &["row", "code"]),
        json!([[3, "required"]])
    );
}

#[tokio::test]
async fn row_numbers_are_those_of_a_spreadsheet() {
    let result =
        preview_file("name,price,description\r\n\r\nManti,38000,\"a\r\nb\"\r\n\r\nSomsa,?").await;

    assert_eq!(collect_field(&result["errors"], "row"), [5]);
}

#[tokio::test]
async fn unclosed_quote_is_refused_with_its_row() {
    let response = post_file("name,price,description\nManti,38000,\"5 dona\nChoy,6000,").await;

    response.assert_problem(422, "unreadable_file");
    response.assert_text_contains("row 2 has an unclosed quote");
}

#[tokio::test]
async fn invalid_cell_names_its_field() {
    let long_name_file = format!("name,price\n{},9000", "ш".repeat(121));
    let cases = [
        (long_name_file.as_str(), json!(["name", "too_long", 120])),
        ("name,price\n,9000", json!(["name", "required", null])),
        (
            "name,price\nPlov,100000001",
            json!(["price", "too_large", 100_000_000]),
        ),
        (
            "name,small price,large price\nPlov,30000,45000",
            json!(["price", "multiple_prices", null]),
        ),
        (
            "name,price per kg\nJiz,180000",
            json!(["price", "price_per_unit", null]),
        ),
        (
            "name,price,unit\nJiz,180000,kg",
            json!(["price", "price_per_unit", null]),
        ),
        (
            "name,price,weight\nPlov,9000,250/50",
            json!(["weight", "invalid", null]),
        ),
        (
            "name,price,weight,unit\nPlov,9000,12,oz",
            json!(["unit", "invalid", null]),
        ),
    ];
    for (file, expected) in cases {
        let result = preview_file(file).await;
        assert_eq!(
            pick_fields(&result["errors"], &["field", "code", "limit"]),
            json!([expected])
        );
    }
}

#[tokio::test]
async fn visible_sheets_become_sections() {
    let mut workbook = build_xlsx(&[
        ("Notes", "Updated in January"),
        ("Oshxona", "name,price\nManti,38000"),
        ("Bar", "name,price\nChoy,6000"),
        ("Old", "name,price\nSomsa,5000"),
    ]);
    workbook
        .worksheet_from_name("Old")
        .unwrap()
        .set_hidden(true);

    let result = preview_file(workbook.save_to_buffer().unwrap()).await;

    assert_eq!(
        collect_field(&result["sections"], "title"),
        ["Oshxona", "Bar"]
    );
}

#[tokio::test]
async fn row_error_names_its_sheet() {
    let mut workbook = build_xlsx(&[
        ("Oshxona", "name,price\nManti,38000"),
        ("Bar", "name,price\nChoy,6000\nKofe,?"),
    ]);

    let result = preview_file(workbook.save_to_buffer().unwrap()).await;

    assert_eq!(
        pick_fields(&result["errors"], &["sheet", "row"]),
        json!([["Bar", 3]])
    );
}

#[tokio::test]
async fn floating_point_error_in_a_price_is_rounded() {
    let mut workbook = build_xlsx(&[("Menu", "name,price\nPlov")]);
    workbook.worksheets_mut()[0]
        .write(1, 1, 45_000.0 * 1.1)
        .unwrap();

    let result = preview_file(workbook.save_to_buffer().unwrap()).await;

    assert_eq!(
        pick_item_fields(&result["sections"], &["priceUzs"]),
        json!([[49_500]])
    );
}

#[tokio::test]
async fn date_is_not_a_price() {
    let mut workbook = build_xlsx(&[("Menu", "name,price\nPlov")]);
    let date = ExcelDateTime::from_ymd(2026, 10, 15).unwrap();
    let format = Format::new().set_num_format("dd-mmm");
    workbook.worksheets_mut()[0]
        .write_datetime_with_format(1, 1, date, &format)
        .unwrap();

    let result = preview_file(workbook.save_to_buffer().unwrap()).await;

    assert_eq!(
        pick_fields(&result["errors"], &["field", "value"]),
        json!([["price", "2026-10-15"]])
    );
}

#[tokio::test]
async fn cell_in_the_last_row_and_column_is_ignored() {
    let mut workbook = build_xlsx(&[(
        "Menu",
        "section,name,price,weight\nГорячее,Плов,45000,350 g",
    )]);
    workbook.worksheets_mut()[0]
        .write(1_048_575, 16_383, "x")
        .unwrap();

    assert_plov_menu(workbook.save_to_buffer().unwrap()).await;
}

#[tokio::test]
async fn file_without_a_header_is_refused() {
    for file in ["", "Plov,45000", "name,weight\nPlov,350"] {
        post_file(file)
            .await
            .assert_problem(422, "header_not_found");
    }
}

#[tokio::test]
async fn other_formats_and_damaged_files_are_refused() {
    let xls_start = b"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1\0\0\0\0";
    for file in [xls_start, &read_fixture("section-rows.xlsx")[..1_000]] {
        post_file(file).await.assert_problem(422, "unreadable_file");
    }
}

#[tokio::test]
async fn rows_over_the_limit_are_refused() {
    let response = post_file(format!("name,price\n{}", "Plov,45000\n".repeat(5_000))).await;

    response.assert_field_error(json!({ "field": "rows", "code": "too_many", "limit": 5_000 }));
}

#[tokio::test]
async fn file_over_the_size_limit_is_refused() {
    let response = post_file(vec![b' '; 5 * 1024 * 1024 + 1]).await;

    response.assert_problem(413, "payload_too_large");
}

#[tokio::test]
async fn archive_over_the_unpacked_limit_is_refused() {
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    archive
        .start_file("0.xml", SimpleFileOptions::default())
        .unwrap();
    archive.write_all(&vec![b' '; 1024 * 1024]).unwrap();
    for index in 1..=50 {
        archive
            .deep_copy_file("0.xml", &format!("{index}.xml"))
            .unwrap();
    }

    let response = post_file(archive.finish().unwrap().into_inner()).await;

    response.assert_problem(413, "payload_too_large");
}
