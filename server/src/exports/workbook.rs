//! A workbook of one table, sent as a download.

use axum::http::header;
use axum::response::{IntoResponse, Response};
use rust_xlsxwriter::{Format, Workbook, Worksheet, XlsxError};

use crate::error::ApiResult;
use crate::state::AppState;

pub const XLSX_CONTENT_TYPE: &str =
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
const HEADER_BACKGROUND_COLOR: u32 = 0xFB_E9_EC;

/// Runs `write_sheet` on a spreadsheet worker.
pub async fn build_xlsx_response(
    state: &AppState,
    file_name: &str,
    write_sheet: impl FnOnce(&mut Worksheet) -> Result<(), XlsxError> + Send + 'static,
) -> ApiResult<Response> {
    let job = || {
        let mut workbook = Workbook::new();
        write_sheet(workbook.add_worksheet())?;
        anyhow::Ok(workbook.save_to_buffer()?)
    };
    let bytes = state.spreadsheet_workers.run_job(job).await??;
    let disposition = format!("attachment; filename=\"{file_name}\"");
    let headers = [
        (header::CONTENT_TYPE, XLSX_CONTENT_TYPE),
        (header::CONTENT_DISPOSITION, &disposition),
    ];
    Ok((headers, bytes).into_response())
}

/// Writes the first row from each column's title and width in characters.
pub fn write_header<'a>(
    sheet: &mut Worksheet,
    columns: impl Iterator<Item = (&'a str, u8)>,
) -> Result<(), XlsxError> {
    let format = Format::new()
        .set_bold()
        .set_text_wrap()
        .set_background_color(HEADER_BACKGROUND_COLOR);
    for (index, (title, width)) in (0..).zip(columns) {
        sheet.write_string_with_format(0, index, title, &format)?;
        sheet.set_column_width(index, width)?;
    }
    sheet.set_freeze_panes(1, 0)?;
    Ok(())
}

/// Writes a user's text. It stays text when it starts with `=`, also after the cell is edited.
pub fn write_text(
    sheet: &mut Worksheet,
    row_index: u32,
    column_index: u16,
    text: Option<&str>,
) -> Result<(), XlsxError> {
    let text = text.unwrap_or_default();
    if text.starts_with(['=', '+', '-', '@']) {
        let format = Format::new().set_quote_prefix();
        sheet.write_string_with_format(row_index, column_index, text, &format)?;
    } else {
        sheet.write_string(row_index, column_index, text)?;
    }
    Ok(())
}
