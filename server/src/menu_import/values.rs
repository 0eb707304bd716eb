//! Parses and validates the cells of an item's row.

use super::file::Row;
use super::header::Header;
use super::price::parse_price;
use super::row_error::{CellError, ErrorCode, Field};
use super::weight::{Weight, convert_weight, parse_unit, parse_weight};
use crate::entities::menu_item::WeightUnit;
use crate::menus::MenuItem;

/// A field is `None` when the file has no column for it.
pub struct ItemValues {
    pub price_uzs: i32,
    pub description: Option<Option<String>>,
    pub weight: Option<Option<f64>>,
    pub unit: Option<Option<WeightUnit>>,
}

impl ItemValues {
    /// Returns `item` with the fields that the file sets.
    pub fn merge_into(&self, item: MenuItem) -> MenuItem {
        MenuItem {
            price_uzs: self.price_uzs,
            description: self.description.clone().unwrap_or(item.description),
            weight: self.weight.unwrap_or(item.weight),
            unit: self.unit.unwrap_or(item.unit),
            ..item
        }
    }

    pub fn matches_weight(&self, item: &MenuItem) -> bool {
        self.weight.is_none_or(|weight| weight == item.weight)
            && self.unit.is_none_or(|unit| unit == item.unit)
    }

    pub fn matches_all_fields(&self, item: &MenuItem) -> bool {
        let description = self.description.as_ref();
        self.price_uzs == item.price_uzs
            && self.matches_weight(item)
            && description.is_none_or(|description| *description == item.description)
    }
}

pub fn parse_values(
    row: &Row,
    header: &Header,
    section_title: Option<&str>,
) -> Result<ItemValues, CellError> {
    let name = header.get_text(row, Field::Name);
    let description = header.get_text(row, Field::Description);
    if name.is_none() {
        return Err(CellError::new(Field::Name, ErrorCode::Required, ""));
    }
    check_text_length(Field::Section, section_title)?;
    check_text_length(Field::Name, name)?;
    check_text_length(Field::Description, description)?;

    let price_uzs = read_price(row, header)?;
    let Weight { amount, unit } = read_weight(row, header)?;
    let has_weight_column = header.has_column(Field::Weight);
    // A bare number in a file without a unit column keeps the stored unit.
    let sets_unit =
        unit.is_some() || header.has_column(Field::Unit) || (has_weight_column && amount.is_none());
    Ok(ItemValues {
        price_uzs,
        description: header
            .has_column(Field::Description)
            .then(|| description.map(str::to_owned)),
        weight: has_weight_column.then_some(amount),
        unit: sets_unit.then_some(unit),
    })
}

fn check_text_length(field: Field, text: Option<&str>) -> Result<(), CellError> {
    match (text, field.get_limit()) {
        (Some(text), Some(limit)) if text.chars().nth(limit).is_some() => {
            Err(CellError::new(field, ErrorCode::TooLong, text))
        }
        _ => Ok(()),
    }
}

fn read_price(row: &Row, header: &Header) -> Result<i32, CellError> {
    let cells: Vec<_> = header.get_cells(row, Field::Price).collect();
    let texts: Vec<&str> = cells.iter().map(|(cell, _)| cell.text.as_str()).collect();
    let text = texts.join(" / ");
    let result = match cells[..] {
        [(_, column)] if column.unit.is_some_and(|unit| unit.base != WeightUnit::Pcs) => {
            Err(ErrorCode::PricePerUnit)
        }
        _ => parse_price(&text),
    };
    result.map_err(|code| CellError::new(Field::Price, code, &text))
}

fn read_weight(row: &Row, header: &Header) -> Result<Weight, CellError> {
    let unit_text = header.get_text(row, Field::Unit).unwrap_or_default();
    let unit =
        parse_unit(unit_text).map_err(|code| CellError::new(Field::Unit, code, unit_text))?;
    match header.get_cells(row, Field::Weight).next() {
        Some((cell, column)) => match cell.number {
            Some(amount) => convert_weight(amount, unit.or(column.unit)),
            None => parse_weight(&cell.text, unit.or(column.unit)),
        }
        .map_err(|code| CellError::new(Field::Weight, code, &cell.text)),
        // A price list that says only "kg" sells the item by the kilogram.
        None if unit.is_some_and(|unit| unit.is_thousandfold) => Err(CellError::new(
            Field::Price,
            ErrorCode::PricePerUnit,
            unit_text,
        )),
        None => Ok(Weight {
            amount: None,
            unit: unit.map(|unit| unit.base),
        }),
    }
}
