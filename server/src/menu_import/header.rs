//! Finds the header row and the column of each field.

use super::file::{Cell, Row};
use super::price::CURRENCY_WORDS;
use super::row_error::Field;
use super::vocabulary::Vocabulary;
use super::weight::{Unit, find_unit};
use crate::search::text::normalize_words;

/// At most this many non-empty rows stand above the header.
const HEADER_MAX_INDEX: usize = 50;
const TITLE_MAX_LENGTH: usize = 80;

/// The first field that a title names wins: "Category name" is a section and "Unit price" a price.
static FIELD_WORDS: [(Field, Vocabulary); 6] = [
    (
        Field::Price,
        Vocabulary::new(
            "price prices цена цены стоимость narx narxi narxlar narxlari baha bahası nırq nırqı",
        ),
    ),
    (
        Field::Section,
        Vocabulary::new(
            "section category group раздел раздела категория категории группа группы \
             boʻlim boʻlimi turkum turkumi toifa toifasi guruh kategoriyasi",
        ),
    ),
    (
        Field::Description,
        Vocabulary::new(
            "description ingredients описание состав tavsif tavsifi taʼrif taʼrifi tarkib tarkibi \
             sıpatlama sıpatlaması quramı",
        ),
    ),
    (
        Field::Unit,
        Vocabulary::new("unit units ед изм единица единицы измерения birlik birligi"),
    ),
    (
        Field::Weight,
        Vocabulary::new(
            "weight volume portion вес выход объем объём масса граммовка порция vazn vazni ogʻirlik \
             ogʻirligi hajm hajmi salmaq salmaǵı awırlıǵı kólem kólemi",
        ),
    ),
    (
        Field::Name,
        Vocabulary::new("name title название наименование nom nomi nomlanishi atı atama ataması"),
    ),
];

/// These title the name column too, but lose to a column that is titled "Name".
static DISH_WORDS: Vocabulary = Vocabulary::new(
    "item dish product блюдо блюда товар позиция taom taomlar ovqat mahsulot taǵam taǵamlar",
);

pub struct Column {
    pub index: usize,
    /// The unit in a title such as "Weight, g".
    pub unit: Option<Unit>,
    field: Field,
    /// The number of other words in the title. "Price" has none, and so wins over "Cost price".
    qualifier_count: usize,
}

pub struct Header {
    columns: Vec<Column>,
}

impl Header {
    pub fn get_columns(&self, field: Field) -> impl Iterator<Item = &Column> {
        let columns = self.columns.iter();
        columns.filter(move |column| column.field == field)
    }

    pub fn has_column(&self, field: Field) -> bool {
        self.get_columns(field).next().is_some()
    }

    /// Returns the row's non-empty cells for `field`. Equally good titles give it several columns.
    pub fn get_cells<'a>(
        &'a self,
        row: &'a Row,
        field: Field,
    ) -> impl Iterator<Item = (&'a Cell, &'a Column)> {
        self.get_columns(field)
            .filter_map(|column| Some((row.get_cell(column.index)?, column)))
    }

    pub fn get_text<'a>(&'a self, row: &'a Row, field: Field) -> Option<&'a str> {
        let (cell, _) = self.get_cells(row, field).next()?;
        Some(&cell.text)
    }
}

/// Finds the first row that titles both a name column and a price column.
/// Returns the header and the rows under it, without repeats of the header.
pub fn find_header(rows: &[Row]) -> Option<(Header, Vec<&Row>)> {
    let (index, mut header) = rows
        .iter()
        .take(HEADER_MAX_INDEX + 1)
        .map(parse_header)
        .enumerate()
        .find(|(_, header)| header.has_column(Field::Name) && header.has_column(Field::Price))?;
    let mut body_rows = rows[index + 1..].iter().peekable();
    if let Some(unit_row) = body_rows.next_if(|row| row.cells.iter().all(is_unit_cell)) {
        for column in &mut header.columns {
            if let Some(cell) = unit_row.get_cell(column.index) {
                column.unit = find_unit(&normalize_words(&cell.text)).or(column.unit);
            }
        }
    }
    let body_rows = body_rows.filter(|row| row.cells != rows[index].cells);
    Some((header, body_rows.collect()))
}

fn is_unit_cell(cell: &Cell) -> bool {
    has_title_length(cell) && normalize_words(&cell.text).iter().all(is_unit_word)
}

fn is_unit_word(word: &String) -> bool {
    CURRENCY_WORDS.contains(word) || find_unit(std::slice::from_ref(word)).is_some()
}

fn has_title_length(cell: &Cell) -> bool {
    cell.text.chars().count() <= TITLE_MAX_LENGTH
}

fn parse_header(row: &Row) -> Header {
    let mut candidates: Vec<Column> = row.cells.iter().filter_map(parse_title).collect();
    candidates.sort_by_key(|column| column.qualifier_count);
    let mut header = Header {
        columns: Vec::new(),
    };
    for candidate in candidates {
        let best_column = header.get_columns(candidate.field).next();
        if best_column.is_none_or(|best| best.qualifier_count == candidate.qualifier_count) {
            header.columns.push(candidate);
        }
    }
    header
}

fn parse_title(cell: &Cell) -> Option<Column> {
    if !has_title_length(cell) {
        return None;
    }
    let words = normalize_words(&cell.text);
    let field = match FIELD_WORDS
        .iter()
        .find(|(_, list)| list.contains_any(&words))
    {
        Some((field, _)) => *field,
        None if DISH_WORDS.contains_any(&words) => Field::Name,
        None => return None,
    };
    let is_qualifier = |word: &&String| {
        !FIELD_WORDS.iter().any(|(_, list)| list.contains(word)) && !is_unit_word(word)
    };
    Some(Column {
        index: cell.column_index,
        unit: find_unit(&words),
        field,
        qualifier_count: words.iter().filter(is_qualifier).count(),
    })
}
