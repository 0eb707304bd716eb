//! The server's side of the search rules in docs/search.md. utils/searchText.js is the app's.

use std::cmp::Reverse;
use std::collections::{BTreeMap, HashMap};
use std::sync::LazyLock;

use memchr::memchr_iter;
use memchr::memmem::Finder;
use serde::Deserialize;

static RULES: LazyLock<Rules> = LazyLock::new(|| {
    let file = serde_json::from_str(include_str!("../../rules/search.json"));
    Rules::from_file(file.expect("rules/search.json is invalid"))
});

static SYNONYM_GROUPS: LazyLock<Vec<Vec<String>>> = LazyLock::new(|| {
    let groups = RULES.synonyms.iter();
    groups
        .map(|group| list_readings(&group.join(" ")))
        .collect()
});

#[derive(Deserialize)]
struct RulesFile {
    version: i32,
    letters: BTreeMap<String, String>,
    sounds: BTreeMap<String, Vec<String>>,
    synonyms: Vec<Vec<String>>,
}

struct Rules {
    version: i32,
    latin_by_letter: HashMap<char, String>,
    /// Each spelling with its sounds, longest spelling first.
    sounds: Vec<(String, Vec<String>)>,
    synonyms: Vec<Vec<String>>,
}

impl Rules {
    fn from_file(file: RulesFile) -> Self {
        let mut latin_by_letter = HashMap::new();
        for (latin, letters) in file.letters {
            latin_by_letter.extend(letters.chars().map(|letter| (letter, latin.clone())));
        }
        let mut sounds = Vec::from_iter(file.sounds);
        sounds.sort_by_key(|(spelling, _)| Reverse(spelling.len()));
        Self {
            version: file.version,
            latin_by_letter,
            sounds,
            synonyms: file.synonyms,
        }
    }
}

/// A stored search key is valid only for the version that created it.
pub fn get_rules_version() -> i32 {
    RULES.version
}

/// Returns the readings of the text's words, with a space on each side of each.
/// Concatenating two keys gives a key for both texts.
pub fn create_search_key(text: &str) -> String {
    format!(" {} ", list_readings(text).join(" "))
}

/// Returns one reading per word, which is the same in Latin and in Cyrillic.
pub fn normalize_words(text: &str) -> Vec<String> {
    let words = split_words(text);
    words.iter().map(|word| read_word(word, None)).collect()
}

/// One word of a query.
pub struct Term {
    /// The term matches a reading that starts with one of these.
    pub prefixes: Vec<String>,
    /// The term matches a reading that equals one of these.
    pub synonyms: Vec<String>,
    /// One finder per substring of a search key that is a match.
    finders: Vec<Finder<'static>>,
}

impl Term {
    fn from_word(word: &str) -> Self {
        let readings = get_readings(word);
        let mut prefixes = readings.clone();
        prefixes.extend(get_completions(word).flat_map(|completion| get_readings(&completion)));
        prefixes.sort();
        prefixes.dedup_by(|longer, shorter| longer.starts_with(shorter.as_str()));

        let synonyms: Vec<String> = SYNONYM_GROUPS
            .iter()
            .filter(|group| readings.iter().any(|reading| group.contains(reading)))
            .flatten()
            .filter(|synonym| !prefixes.iter().any(|prefix| synonym.starts_with(prefix)))
            .cloned()
            .collect();

        let finders = prefixes
            .iter()
            .map(|prefix| format!(" {prefix}"))
            .chain(synonyms.iter().map(|synonym| format!(" {synonym} ")))
            .map(|substring| Finder::new(&substring).into_owned())
            .collect();
        Self {
            prefixes,
            synonyms,
            finders,
        }
    }

    pub fn matches_key(&self, search_key: &str) -> bool {
        let mut finders = self.finders.iter();
        finders.any(|finder| finder.find(search_key.as_bytes()).is_some())
    }

    /// Returns the sorted indexes of the matching lines of `search_keys`, which has a key per line.
    /// One search of the whole text is several times faster than one search per line.
    pub fn find_matching_lines(&self, search_keys: &[u8]) -> Vec<usize> {
        let mut line_indexes = Vec::new();
        for finder in &self.finders {
            let (mut line_index, mut previous_offset) = (0, 0);
            for offset in finder.find_iter(search_keys) {
                line_index += memchr_iter(b'\n', &search_keys[previous_offset..offset]).count();
                previous_offset = offset;
                line_indexes.push(line_index);
            }
        }
        line_indexes.sort_unstable();
        line_indexes.dedup();
        line_indexes
    }
}

/// Returns one term per word of `query`. Punctuation only separates words.
pub fn parse_terms(query: &str) -> Vec<Term> {
    let mut words = split_words(query);
    words.sort();
    words.dedup();
    words.iter().map(|word| Term::from_word(word)).collect()
}

fn split_words(text: &str) -> Vec<String> {
    let mut latin_text = String::with_capacity(text.len());
    for character in text.to_lowercase().chars() {
        match RULES.latin_by_letter.get(&character) {
            Some(latin) => latin_text.push_str(latin),
            None => latin_text.push(character),
        }
    }
    latin_text
        .split(|character: char| !character.is_alphanumeric() && character != '\'')
        .filter(|word| !read_word(word, None).is_empty())
        .map(str::to_owned)
        .collect()
}

/// Reads every spelling as its first sound, except the `(spelling, sound)` of `variation`.
fn read_word(word: &str, variation: Option<(&str, &str)>) -> String {
    let mut letters = Vec::with_capacity(word.len());
    let mut remainder = word;
    while let Some(letter) = remainder.chars().next() {
        let mut rules = RULES.sounds.iter();
        if let Some((spelling, sounds)) = rules.find(|rule| remainder.starts_with(&rule.0)) {
            let sound = match variation {
                Some((varied_spelling, sound)) if varied_spelling == spelling => sound,
                _ => &sounds[0],
            };
            letters.extend(sound.chars());
            remainder = &remainder[spelling.len()..];
        } else {
            letters.push(letter);
            remainder = &remainder[letter.len_utf8()..];
        }
    }
    letters.dedup_by(|next, previous| next == previous && next.is_ascii_lowercase());
    letters.into_iter().collect()
}

/// Returns the word's main reading, and one more for each other sound of an ambiguous spelling.
fn get_readings(word: &str) -> Vec<String> {
    let mut readings = vec![read_word(word, None)];
    for (spelling, sounds) in &RULES.sounds {
        if sounds.len() > 1 && word.contains(spelling) {
            let other_sounds = sounds[1..].iter();
            readings.extend(other_sounds.map(|sound| read_word(word, Some((spelling, sound)))));
        }
    }
    readings
}

fn list_readings(text: &str) -> Vec<String> {
    let words = split_words(text);
    words.iter().flat_map(|word| get_readings(word)).collect()
}

/// Completes each spelling that the word may end in the middle of: "buk" gives "bukh".
fn get_completions(word: &str) -> impl Iterator<Item = String> {
    RULES
        .sounds
        .iter()
        .flat_map(|(spelling, _)| {
            let boundaries = spelling.char_indices().skip(1);
            boundaries.map(|(index, _)| spelling.split_at(index))
        })
        .filter(move |(typed, _)| word.ends_with(typed))
        .map(move |(_, untyped)| format!("{word}{untyped}"))
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_tests::build_seeded_config;

    const WORD_PATTERN: &str = "[a-zа-щ][a-zа-яёўқғҳáǵıńóúöğşçʻ']{0,9}";

    #[derive(Deserialize)]
    #[serde(rename_all = "camelCase")]
    struct Cases {
        equivalent_spellings: Vec<Vec<String>>,
        matches: Vec<Case>,
        mismatches: Vec<Case>,
    }

    #[derive(Deserialize)]
    struct Case {
        query: String,
        text: String,
    }

    fn read_cases() -> Cases {
        serde_json::from_str(include_str!("../../rules/search-cases.json")).unwrap()
    }

    fn is_match(query: &str, text: &str) -> bool {
        let terms = parse_terms(query);
        let search_key = create_search_key(text);
        !terms.is_empty() && terms.iter().all(|term| term.matches_key(&search_key))
    }

    #[test]
    fn equivalent_spellings_find_each_other() {
        for group in read_cases().equivalent_spellings {
            for query in &group {
                for text in &group {
                    assert!(is_match(query, text), "{query} must find {text}");
                }
            }
        }
    }

    #[test]
    fn shared_matches_are_found() {
        for Case { query, text } in read_cases().matches {
            assert!(is_match(&query, &text), "{query} must find {text}");
        }
    }

    #[test]
    fn shared_mismatches_are_not_found() {
        for Case { query, text } in read_cases().mismatches {
            assert!(!is_match(&query, &text), "{query} must not find {text}");
        }
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn every_prefix_of_a_word_finds_the_word(word in WORD_PATTERN, length in 1..=10_usize) {
            let prefix: String = word.chars().take(length).collect();
            prop_assert!(is_match(&prefix, &word));
        }

        #[test]
        fn words_match_in_any_order(first in WORD_PATTERN, second in WORD_PATTERN) {
            let (query, text) = (format!("{second} {first}"), format!("{first}, {second}"));
            prop_assert!(is_match(&query, &text));
        }

        #[test]
        fn matching_lines_are_those_whose_key_matches(
            query in "[aoshk]{1,3}",
            names in prop::collection::vec("[aoshk ]{0,12}", 0..20),
        ) {
            let keys: Vec<String> = names.iter().map(|name| create_search_key(name)).collect();
            let term = Term::from_word(&query);

            let line_indexes = term.find_matching_lines(keys.join("\n").as_bytes());

            let expected_indexes = (0..keys.len()).filter(|&index| term.matches_key(&keys[index]));
            prop_assert_eq!(line_indexes, Vec::from_iter(expected_indexes));
        }

        #[test]
        fn prefixes_hold_only_letters_and_digits(query in any::<String>()) {
            for prefix in parse_terms(&query).iter().flat_map(|term| &term.prefixes) {
                prop_assert!(!prefix.is_empty() && prefix.chars().all(char::is_alphanumeric));
            }
        }
    }
}
