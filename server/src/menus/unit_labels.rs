use crate::entities::menu_item::WeightUnit;
use crate::language::Language;

pub fn get_unit_label(unit: WeightUnit, language: Language) -> &'static str {
    match (unit, language) {
        (WeightUnit::G, Language::Ru) => "г",
        (WeightUnit::G, _) => "g",
        (WeightUnit::Ml, Language::Ru) => "мл",
        (WeightUnit::Ml, _) => "ml",
        (WeightUnit::Pcs, Language::Kaa) => "dana",
        (WeightUnit::Pcs, Language::Uz) => "dona",
        (WeightUnit::Pcs, Language::Ru) => "шт.",
        (WeightUnit::Pcs, Language::En) => "pcs",
    }
}
