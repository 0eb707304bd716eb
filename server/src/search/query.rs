//! Builds FTS5 queries from search terms.

use sea_orm::sea_query::Expr;
use serde::{Deserialize, Serialize};

use super::text::{Term, parse_terms};

/// Where a restaurant holds all words of a query. An earlier tier ranks higher.
#[derive(Clone, Copy, PartialEq, Serialize, Deserialize)]
pub enum Tier {
    Name,
    /// The name, the category and the district.
    Profile,
    /// The profile and one menu item.
    Menu,
}

impl Tier {
    pub fn get_next(self) -> Option<Self> {
        match self {
            Self::Name => Some(Self::Profile),
            Self::Profile => Some(Self::Menu),
            Self::Menu => None,
        }
    }

    /// Returns an FTS5 query for the documents that hold all of `terms` in this tier's columns.
    /// `terms` must not be empty.
    pub fn build_fts_query(self, terms: &[Term]) -> String {
        let columns = match self {
            Self::Name => "{name_key}",
            Self::Profile => "{name_key details_key}",
            Self::Menu => "{name_key details_key item_keys}",
        };
        let conditions: Vec<String> = terms.iter().map(format_term).collect();
        format!("{columns} : ({})", conditions.join(" AND "))
    }
}

/// Readings hold only letters and digits, so quoting them needs no escaping.
fn format_term(term: &Term) -> String {
    let prefixes = term.prefixes.iter().map(|prefix| format!("\"{prefix}\"*"));
    let synonyms = term.synonyms.iter().map(|synonym| format!("\"{synonym}\""));
    let alternatives: Vec<String> = prefixes.chain(synonyms).collect();
    format!("({})", alternatives.join(" OR "))
}

/// Returns a condition on `restaurants` of any status: the name, category and district match `text`.
pub fn build_profile_condition(text: &str) -> Expr {
    let terms = parse_terms(text);
    if terms.is_empty() {
        return Expr::val(false);
    }
    Expr::cust_with_values(
        "restaurants.id IN (
             SELECT restaurant_id
             FROM search_index(?) CROSS JOIN search_documents ON sort_key = search_index.rowid
         )",
        [Tier::Profile.build_fts_query(&terms)],
    )
}
