use std::io::Cursor;

use axum_test::{TestRequest, TestResponse};
use calamine::{Reader, Xlsx};
use rust_xlsxwriter::Workbook;
use serde_json::Value;

use super::json::read_json;
use super::restaurants::TestRestaurant;

/// Builds a workbook from each sheet's name and comma-separated rows.
pub fn build_xlsx(sheets: &[(&str, &str)]) -> Workbook {
    let mut workbook = Workbook::new();
    for (name, rows) in sheets {
        let sheet = workbook.add_worksheet().set_name(*name).unwrap();
        let cells = rows.lines().map(|row| row.split(','));
        sheet.write_row_matrix(0, 0, cells).unwrap();
    }
    workbook
}

/// Returns the text of the first sheet's cells. A formula would give its result instead.
pub fn read_xlsx_rows(response: &TestResponse) -> Vec<Vec<String>> {
    response.assert_status_ok();
    let mut workbook = Xlsx::new(Cursor::new(response.as_bytes())).unwrap();
    let range = workbook.worksheet_range_at(0).unwrap().unwrap();
    range
        .rows()
        .map(|row| row.iter().map(ToString::to_string).collect())
        .collect()
}

/// Returns an array of `fields` for every entry of the array `entries`.
pub fn pick_fields(entries: &Value, fields: &[&str]) -> Value {
    let pick_values =
        |entry: &Value| Value::from_iter(fields.iter().map(|field| entry[field].clone()));
    entries
        .as_array()
        .unwrap()
        .iter()
        .map(pick_values)
        .collect()
}

/// Returns an array of `fields` for every item of every section.
pub fn pick_item_fields(sections: &Value, fields: &[&str]) -> Value {
    let sections = sections.as_array().unwrap().iter();
    let items = sections.flat_map(|section| section["items"].as_array().unwrap().clone());
    pick_fields(&items.collect(), fields)
}

impl TestRestaurant<'_> {
    pub fn post_import(&self, query: &str, file: impl AsRef<[u8]>) -> TestRequest {
        self.post_as_manager(&format!("/menu/import{query}"))
            .bytes(file.as_ref().to_vec().into())
    }

    /// Imports a file that must have no invalid rows.
    pub async fn import_menu(&self, file: impl AsRef<[u8]>) -> Value {
        let result = read_json(self.post_import("", file)).await;
        assert_eq!(result["applied"], true, "{result}");
        result
    }

    pub async fn preview_import(&self, file: impl AsRef<[u8]>) -> Value {
        read_json(self.post_import("?dryRun=true", file)).await
    }

    /// Returns an array of `fields` for every stored item.
    pub async fn read_item_fields(&self, fields: &[&str]) -> Value {
        pick_item_fields(
            &read_json(self.get_as_manager("/menu")).await["items"],
            fields,
        )
    }
}
