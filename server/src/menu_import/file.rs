//! Turns an XLSX or CSV file into sheets of non-empty cells.

use std::io::{self, Cursor, Read};

use calamine::{Data, Reader, SheetType, SheetVisible, Xlsx};
use chardetng::{EncodingDetector, Iso2022JpDetection, Utf8Detection};
use zip::ZipArchive;

use super::header::find_header;
use crate::error::{ApiError, ApiResult};
use crate::limits::{MENU_FILE_MAX_ROW_COUNT, MENU_FILE_MAX_UNPACKED_BYTES};
use crate::validation::Violation;

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
const CSV_DELIMITERS: [u8; 3] = *b"\t;,";
/// Columns further right are ignored, like any extra column.
const COLUMN_MAX_COUNT: usize = 100;
/// Longer text is cut. It is still too long for every field, and costs less to parse.
const CELL_MAX_LENGTH: usize = 1_000;
const UNPACKED_SIZE_ERROR: ApiError = ApiError::UnpackedFileTooLarge {
    max_bytes: MENU_FILE_MAX_UNPACKED_BYTES,
};

pub struct Sheet {
    pub name: String,
    pub rows: Vec<Row>,
}

pub struct Row {
    /// Counts from 1, empty rows included.
    pub number: usize,
    pub cells: Vec<Cell>,
}

impl Row {
    pub fn get_cell(&self, column_index: usize) -> Option<&Cell> {
        self.cells
            .iter()
            .find(|cell| cell.column_index == column_index)
    }
}

#[derive(PartialEq)]
pub struct Cell {
    pub column_index: usize,
    /// Trimmed and not empty.
    pub text: String,
    /// The exact value of a numeric XLSX cell.
    pub number: Option<f64>,
}

pub fn read_sheets(bytes: &[u8]) -> ApiResult<Vec<Sheet>> {
    if bytes.starts_with(ZIP_SIGNATURE) {
        check_unpacked_size(bytes)?;
        read_xlsx(bytes)
    } else {
        Ok(vec![read_csv(bytes)?])
    }
}

/// Collects cells into rows and enforces the limits across all sheets of a file.
#[derive(Default)]
struct RowCollector {
    rows: Vec<Row>,
    row_count: usize,
    text_byte_count: usize,
}

impl RowCollector {
    fn add_cell(&mut self, row_number: usize, cell: Cell) -> ApiResult<()> {
        // Many cells can refer to one long shared string, so the archive's size does not bound this.
        self.text_byte_count += cell.text.len();
        if self.text_byte_count > MENU_FILE_MAX_UNPACKED_BYTES {
            return Err(UNPACKED_SIZE_ERROR);
        }
        let text: String = cell.text.trim().chars().take(CELL_MAX_LENGTH).collect();
        if text.is_empty() || cell.column_index >= COLUMN_MAX_COUNT {
            return Ok(());
        }
        let cell = Cell { text, ..cell };
        match self.rows.last_mut() {
            Some(row) if row.number == row_number => row.cells.push(cell),
            _ if self.row_count == MENU_FILE_MAX_ROW_COUNT => {
                let limit = MENU_FILE_MAX_ROW_COUNT;
                return Err(ApiError::for_field("rows", Violation::TooMany { limit }));
            }
            _ => {
                self.row_count += 1;
                self.rows.push(Row {
                    number: row_number,
                    cells: vec![cell],
                });
            }
        }
        Ok(())
    }

    fn finish_sheet(&mut self, name: String) -> Sheet {
        let rows = std::mem::take(&mut self.rows);
        Sheet { name, rows }
    }
}

fn convert_read_error(error: impl ToString) -> ApiError {
    ApiError::UnreadableFile(error.to_string())
}

/// Inflates every entry, because the sizes that an archive declares can be wrong.
fn check_unpacked_size(bytes: &[u8]) -> ApiResult<()> {
    let mut archive = ZipArchive::new(Cursor::new(bytes)).map_err(convert_read_error)?;
    let mut remaining_bytes = MENU_FILE_MAX_UNPACKED_BYTES as u64;
    for index in 0..archive.len() {
        let entry = archive.by_index(index).map_err(convert_read_error)?;
        let byte_count = io::copy(&mut entry.take(remaining_bytes + 1), &mut io::sink())
            .map_err(convert_read_error)?;
        remaining_bytes = remaining_bytes
            .checked_sub(byte_count)
            .ok_or(UNPACKED_SIZE_ERROR)?;
    }
    Ok(())
}

/// Streams the cells, because a `Range` allocates the whole rectangle of a sparse sheet.
fn read_xlsx(bytes: &[u8]) -> ApiResult<Vec<Sheet>> {
    let mut workbook = Xlsx::new(Cursor::new(bytes)).map_err(convert_read_error)?;
    let mut collector = RowCollector::default();
    let mut sheets = Vec::new();
    let mut visible_sheets = workbook.sheets_metadata().to_vec();
    visible_sheets.retain(|sheet| {
        sheet.typ == SheetType::WorkSheet && sheet.visible == SheetVisible::Visible
    });
    for sheet in visible_sheets {
        let mut reader = workbook
            .worksheet_cells_reader(&sheet.name)
            .map_err(convert_read_error)?;
        while let Some(cell) = reader.next_cell().map_err(convert_read_error)? {
            let (row_index, column_index) = cell.get_position();
            let value = Data::from(cell.get_value().clone());
            let cell = convert_xlsx_cell(column_index as usize, value);
            collector.add_cell(row_index as usize + 1, cell)?;
        }
        sheets.push(collector.finish_sheet(sheet.name));
    }
    Ok(sheets)
}

fn convert_xlsx_cell(column_index: usize, value: Data) -> Cell {
    let (text, number) = match value {
        // Rounding removes the floating-point error of a formula such as 45000 * 1.1.
        Data::Float(number) => (((number * 100.0).round() / 100.0).to_string(), Some(number)),
        // Excel turns a typed "10-15" into a date, whose serial number looks like a price.
        Data::DateTime(date) => {
            let (year, month, day, ..) = date.to_ymd_hms_milli();
            (format!("{year}-{month:02}-{day:02}"), None)
        }
        other => (other.to_string(), None),
    };
    Cell {
        column_index,
        text,
        number,
    }
}

/// The delimiter is the one with which the file has a header.
fn read_csv(bytes: &[u8]) -> ApiResult<Sheet> {
    let mut detector = EncodingDetector::new(Iso2022JpDetection::Deny);
    detector.feed(bytes, true);
    let encoding = detector.guess(Some(b"uz"), Utf8Detection::Allow);
    let (text, ..) = encoding.decode(bytes);
    if text.contains('\0') {
        return Err(convert_read_error("the content is binary"));
    }
    let text = text.replace("\r\n", "\n").replace('\r', "\n") + "\n\n";

    let mut error = ApiError::HeaderNotFound;
    for delimiter in CSV_DELIMITERS {
        match parse_csv(&text, delimiter) {
            Ok(sheet) if find_header(&sheet.rows).is_some() => return Ok(sheet),
            Ok(_) => {}
            Err(parse_error) => error = parse_error,
        }
    }
    Err(error)
}

/// Every line of `text` ends in `\n`, and the last line is empty.
fn parse_csv(text: &str, delimiter: u8) -> ApiResult<Sheet> {
    let mut reader = csv::ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());
    let mut collector = RowCollector::default();
    let mut record = csv::StringRecord::new();
    let mut quoted_newline_count = 0;
    while reader
        .read_record(&mut record)
        .map_err(convert_read_error)?
    {
        // The reader skips empty lines, which a spreadsheet program numbers.
        quoted_newline_count += record.as_slice().matches('\n').count();
        let row_number = reader.position().line() as usize - 1 - quoted_newline_count;
        // Only a field whose quote is never closed, which swallows every later row, reaches the end.
        if reader.position().byte() == text.len() as u64 {
            let row_number = row_number + 1;
            return Err(convert_read_error(format!(
                "row {row_number} has an unclosed quote"
            )));
        }
        for (column_index, text) in record.iter().enumerate() {
            let cell = Cell {
                column_index,
                text: text.to_owned(),
                number: None,
            };
            collector.add_cell(row_number, cell)?;
        }
    }
    Ok(collector.finish_sheet(String::new()))
}
