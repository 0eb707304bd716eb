use axum::extract::State;
use axum::response::Response;
use rust_xlsxwriter::{Worksheet, XlsxError};

use super::ExportQuery;
use super::workbook::{XLSX_CONTENT_TYPE, build_xlsx_response, write_header, write_text};
use crate::auth::Manager;
use crate::error::ApiResult;
use crate::extract::{PathId, ValidQuery};
use crate::language::Language;
use crate::menus::{MenuSection, get_unit_label, load_menu};
use crate::restaurants::queries::find_owned_restaurant;
use crate::state::SharedState;

const COLUMN_WIDTHS: [u8; 6] = [22, 32, 56, 14, 10, 12];

fn get_column_titles(language: Language) -> [&'static str; 6] {
    match language {
        Language::Kaa => [
            "Bólim",
            "Ataması",
            "Sıpatlama",
            "Bahası",
            "Salmaǵı",
            "Birlik",
        ],
        Language::Uz => ["Boʻlim", "Nomi", "Tavsif", "Narxi", "Vazni", "Birlik"],
        Language::Ru => ["Раздел", "Название", "Описание", "Цена", "Вес", "Единица"],
        Language::En => ["Section", "Name", "Description", "Price", "Weight", "Unit"],
    }
}

/// Returns the menu as a file that the import reads. An empty menu gives the template.
#[utoipa::path(
    get,
    path = "/manager/restaurants/{id}/menu/export",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path), ExportQuery),
    responses((status = OK, content_type = XLSX_CONTENT_TYPE)),
)]
pub(super) async fn export_menu(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
    ValidQuery(query): ValidQuery<ExportQuery>,
) -> ApiResult<Response> {
    let snapshot = state.database.begin_read().await?;
    find_owned_restaurant(&snapshot, manager.id, id).await?;
    let menu = load_menu(&snapshot, id).await?;
    snapshot.commit().await?;
    let language = query.language.unwrap_or(manager.language);
    build_xlsx_response(&state, "menu.xlsx", move |sheet| {
        write_menu(sheet, &menu, language)
    })
    .await
}

fn write_menu(
    sheet: &mut Worksheet,
    menu: &[MenuSection],
    language: Language,
) -> Result<(), XlsxError> {
    write_header(
        sheet,
        get_column_titles(language).into_iter().zip(COLUMN_WIDTHS),
    )?;
    let mut row_index = 1;
    for section in menu {
        if section.items.is_empty() {
            write_text(sheet, row_index, 0, Some(&section.title))?;
            row_index += 1;
        }
        for item in &section.items {
            write_text(sheet, row_index, 0, Some(&section.title))?;
            write_text(sheet, row_index, 1, Some(&item.name))?;
            write_text(sheet, row_index, 2, item.description.as_deref())?;
            sheet.write(row_index, 3, item.price_uzs)?;
            sheet.write(row_index, 4, item.weight)?;
            sheet.write(
                row_index,
                5,
                item.unit.map(|unit| get_unit_label(unit, language)),
            )?;
            row_index += 1;
        }
    }
    Ok(())
}
