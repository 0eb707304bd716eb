//! Word lists that match in any case and script.

use std::sync::OnceLock;

use crate::search::text::normalize_words;

pub struct Vocabulary {
    text: &'static str,
    words: OnceLock<Vec<String>>,
}

impl Vocabulary {
    /// `text` holds the words, separated by spaces.
    pub const fn new(text: &'static str) -> Self {
        Self {
            text,
            words: OnceLock::new(),
        }
    }

    /// `word` is a result of `normalize_words`.
    pub fn contains(&self, word: &String) -> bool {
        let words = self.words.get_or_init(|| normalize_words(self.text));
        words.contains(word)
    }

    pub fn contains_any(&self, words: &[String]) -> bool {
        words.iter().any(|word| self.contains(word))
    }
}
