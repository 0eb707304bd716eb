//! Reads the rows under a sheet's header as section titles and items.

use super::file::{Row, Sheet};
use super::header::{Header, find_header};
use super::row_error::{CellError, Field, Location};
use super::values::{ItemValues, parse_values};
use super::vocabulary::Vocabulary;
use crate::error::{ApiError, ApiResult};
use crate::limits::SECTION_TITLE_MAX_LENGTH;
use crate::search::text::normalize_words;

const ITEM_FIELDS: [Field; 4] = [Field::Name, Field::Price, Field::Description, Field::Weight];
static TOTAL_WORDS: Vocabulary = Vocabulary::new("total итого всего jami hammasi barlıǵı");

/// A row that stands for a menu item.
pub struct Entry {
    pub location: Location,
    /// `None` when the file puts the row in no section.
    pub section_title: Option<String>,
    pub name: String,
    pub values: Result<ItemValues, CellError>,
}

/// Reads every sheet that has a header. When there are several, each starts a section of its name.
pub fn read_entries(sheets: &[Sheet]) -> ApiResult<Vec<Entry>> {
    let menu_sheets: Vec<_> = sheets
        .iter()
        .filter_map(|sheet| Some((sheet, find_header(&sheet.rows)?)))
        .collect();
    if menu_sheets.is_empty() {
        return Err(ApiError::HeaderNotFound);
    }
    let has_several_sheets = menu_sheets.len() > 1;
    let mut entries = Vec::new();
    for (sheet, (header, mut rows)) in menu_sheets {
        rows.retain(|row| !is_total_row(row, &header));
        let sheet_name = has_several_sheets.then_some(sheet.name.as_str());
        entries.extend(read_rows(&rows, &header, sheet_name));
    }
    Ok(entries)
}

enum RowKind<'a> {
    Section(&'a str),
    /// Only the name column is filled: a section title, or an item without a price.
    NameOnly(&'a str),
    Item,
}

fn read_rows(rows: &[&Row], header: &Header, sheet_name: Option<&str>) -> Vec<Entry> {
    let title_column_index = find_title_column_index(rows, header);
    let mut rows = rows
        .iter()
        .filter_map(|row| Some((*row, classify_row(row, header, title_column_index)?)))
        .peekable();
    // A file that keeps its section titles in the name column starts with one.
    let has_titles_in_name_column = !header.has_column(Field::Section)
        && matches!(rows.peek(), Some((_, RowKind::NameOnly(_))));

    let mut entries = Vec::new();
    let mut section_title = sheet_name;
    while let Some((row, kind)) = rows.next() {
        let precedes_item = matches!(rows.peek(), Some((_, RowKind::Item)));
        match kind {
            RowKind::Section(title) => section_title = Some(title),
            RowKind::NameOnly(title) if has_titles_in_name_column && precedes_item => {
                section_title = Some(title);
            }
            RowKind::NameOnly(_) | RowKind::Item => {
                section_title = header.get_text(row, Field::Section).or(section_title);
                let name = header.get_text(row, Field::Name).unwrap_or_default();
                entries.push(Entry {
                    location: Location {
                        sheet: sheet_name.map(truncate_title),
                        row: row.number,
                    },
                    section_title: section_title.map(truncate_title),
                    name: collapse_whitespace(name),
                    values: parse_values(row, header, section_title),
                });
            }
        }
    }
    entries
}

/// Replaces line breaks, no-break spaces and runs of spaces with one space.
pub fn collapse_whitespace(text: &str) -> String {
    Vec::from_iter(text.split_whitespace()).join(" ")
}

/// Every row holds a copy of its section's title. `parse_values` reports a title that is too long.
fn truncate_title(title: &str) -> String {
    collapse_whitespace(title)
        .chars()
        .take(SECTION_TITLE_MAX_LENGTH)
        .collect()
}

/// Returns the extra column that holds section titles on rows of their own, as a title merged
/// across the table does. Later text to the right of the names is a note instead.
fn find_title_column_index(rows: &[&Row], header: &Header) -> Option<usize> {
    let name_index = header.get_columns(Field::Name).next()?.index;
    rows.iter().enumerate().find_map(|(row_index, row)| {
        let is_item = ITEM_FIELDS
            .iter()
            .any(|field| header.get_text(row, *field).is_some());
        let column_index = row
            .cells
            .iter()
            .find(|cell| has_letter(&cell.text))?
            .column_index;
        (!is_item && (row_index == 0 || column_index < name_index)).then_some(column_index)
    })
}

/// Returns `None` for a row that holds only a running number or extra columns.
fn classify_row<'a>(
    row: &'a Row,
    header: &'a Header,
    title_column_index: Option<usize>,
) -> Option<RowKind<'a>> {
    match ITEM_FIELDS.map(|field| header.get_text(row, field)) {
        [None, None, None, None] if header.has_column(Field::Section) => {
            header.get_text(row, Field::Section).map(RowKind::Section)
        }
        [None, None, None, None] => {
            let cell = row.get_cell(title_column_index?)?;
            has_letter(&cell.text).then_some(RowKind::Section(&cell.text))
        }
        [Some(name), None, None, None] => Some(RowKind::NameOnly(name)),
        _ => Some(RowKind::Item),
    }
}

/// Whether the row's only label is "Total". A row with both a section and a name is an item.
fn is_total_row(row: &Row, header: &Header) -> bool {
    if header.get_text(row, Field::Section).is_some() && header.get_text(row, Field::Name).is_some()
    {
        return false;
    }
    let mut labels = row.cells.iter().filter(|cell| has_letter(&cell.text));
    let (Some(label), None) = (labels.next(), labels.next()) else {
        return false;
    };
    let words = normalize_words(&label.text);
    matches!(&words[..], [word] if TOTAL_WORDS.contains(word))
}

fn has_letter(text: &str) -> bool {
    text.contains(char::is_alphabetic)
}
