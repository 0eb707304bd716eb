//! Seeded JSON values that lean towards boundaries.

use rand::rngs::StdRng;
use rand::seq::{IndexedRandom, IteratorRandom};
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};
use uuid::Uuid;

use super::api_document::resolve_reference;

const EDGE_TEXTS: [&str; 22] = [
    "",
    " ",
    "\0",
    "a\0b",
    "'",
    "\"",
    "\\",
    "%",
    "*",
    "..",
    "a\r\nb",
    "<script>",
    "=1+1",
    "a OR (b",
    "NaN",
    "-1",
    "1e999",
    "24:00",
    "Чойхона",
    "İıǵ\u{301}",
    "🍵",
    "\u{202e}\u{ffff}",
];
const EDGE_INTEGERS: [i64; 13] = [
    i64::MIN,
    -2_147_483_648,
    -1,
    0,
    1,
    5,
    7,
    30,
    90,
    201,
    2_147_483_647,
    4_294_967_296,
    i64::MAX,
];
const EDGE_NUMBERS: [f64; 8] = [
    f64::MIN,
    -0.0,
    f64::MIN_POSITIVE,
    0.5,
    4.5,
    41.3,
    181.0,
    f64::MAX,
];

pub struct ValueGenerator {
    pub random: StdRng,
    /// Ids that exist, each of which is also tried where another kind is expected.
    known_ids: Vec<String>,
}

impl ValueGenerator {
    pub fn new(seed: u64, known_ids: Vec<String>) -> Self {
        Self {
            random: StdRng::seed_from_u64(seed),
            known_ids,
        }
    }

    pub fn generate_text(&mut self) -> String {
        let text = *self.choose_entry(&EDGE_TEXTS);
        text.repeat(*self.choose_entry(&[1, 1, 1, 2, 20, 300]))
    }

    pub fn generate_id(&mut self) -> String {
        if self.random.random() {
            self.known_ids.choose(&mut self.random).unwrap().clone()
        } else {
            Uuid::from_u128(self.random.random()).to_string()
        }
    }

    /// Returns a value that has the types of `schema`.
    pub fn generate_value(&mut self, schema: &Value) -> Value {
        let schema = resolve_reference(schema);
        if let Some(values) = schema["enum"].as_array() {
            return self.choose_entry(values).clone();
        }
        if let Some(alternatives) = schema["oneOf"].as_array() {
            let alternative = self.choose_entry(alternatives);
            return self.generate_value(alternative);
        }
        let type_name = match &schema["type"] {
            Value::Array(type_names) => self.choose_entry(type_names),
            type_name => type_name,
        };
        match type_name.as_str() {
            Some("object") => self.generate_object(schema),
            Some("array") => (0..self.random.random_range(0..4))
                .map(|_| self.generate_value(&schema["items"]))
                .collect(),
            Some("string") if schema["format"] == "uuid" => json!(self.generate_id()),
            Some("string") => json!(self.generate_text()),
            Some("integer") => json!(self.choose_entry(&EDGE_INTEGERS)),
            Some("number") => json!(self.choose_entry(&EDGE_NUMBERS)),
            Some("boolean") => json!(self.random.random::<bool>()),
            _ => Value::Null,
        }
    }

    /// Changes one part of `value`, so that the rest of a valid body still passes validation.
    pub fn mutate_value(&mut self, value: &mut Value) {
        if self.random.random_bool(0.1) {
            *value = self
                .choose_entry(&[
                    json!(null),
                    json!([]),
                    json!({}),
                    json!(true),
                    json!(1),
                    json!("x"),
                ])
                .clone();
            return;
        }
        match value {
            Value::Object(fields) => {
                let field = fields.values_mut().choose(&mut self.random).unwrap();
                self.mutate_value(field);
            }
            Value::Array(entries) if self.random.random_bool(0.2) => entries.extend_from_within(..),
            Value::Array(entries) => {
                let entry = entries.iter_mut().choose(&mut self.random).unwrap();
                self.mutate_value(entry);
            }
            Value::String(text) if Uuid::parse_str(text).is_ok() => *text = self.generate_id(),
            Value::String(text) => *text = self.generate_text(),
            _ if self.random.random() => *value = json!(self.choose_entry(&EDGE_INTEGERS)),
            _ => *value = json!(self.choose_entry(&EDGE_NUMBERS)),
        }
    }

    pub fn choose_entry<'a, T>(&mut self, entries: &'a [T]) -> &'a T {
        entries.choose(&mut self.random).unwrap()
    }

    fn generate_object(&mut self, schema: &Value) -> Value {
        let mut object = json!({});
        for (name, property) in schema["properties"].as_object().into_iter().flatten() {
            let is_required = schema["required"]
                .as_array()
                .is_some_and(|names| names.contains(&json!(name)));
            if is_required || self.random.random() {
                object[name] = self.generate_value(property);
            }
        }
        object
    }
}
