// The app's side of the search rules in docs/search.md. server/src/search/text.rs is the server's.
import rules from '../server/rules/search.json';

/** A stored search key is valid only for the version that created it. */
export const SEARCH_RULES_VERSION = rules.version;

const LATIN_BY_LETTER = new Map(
  Object.entries(rules.letters).flatMap(([latin, letters]) =>
    [...letters].map((letter) => [letter, latin]),
  ),
);
const SPELLINGS = Object.keys(rules.sounds).sort((first, second) => second.length - first.length);
const AMBIGUOUS_SPELLINGS = SPELLINGS.filter((spelling) => rules.sounds[spelling].length > 1);
const SPELLING_PATTERN = new RegExp(SPELLINGS.join('|'), 'g');
const WORD_PATTERN = /[\p{L}\p{N}']+/gu;
const REPEATED_LETTER_PATTERN = /([a-z])\1+/g;
const SYNONYM_GROUPS = rules.synonyms.map((group) =>
  group.flatMap(splitWords).flatMap(getReadings),
);

function splitWords(text) {
  let latinText = '';
  for (const character of text.toLowerCase()) {
    latinText += LATIN_BY_LETTER.get(character) ?? character;
  }
  return latinText.match(WORD_PATTERN) ?? [];
}

/** Reads every spelling as its first sound, except `variedSpelling`, which is read as `sound`. */
function readWord(word, variedSpelling, sound) {
  return word
    .replace(SPELLING_PATTERN, (spelling) =>
      spelling === variedSpelling ? sound : rules.sounds[spelling][0],
    )
    .replace(REPEATED_LETTER_PATTERN, '$1');
}

/** Returns the word's main reading, and one more for each other sound of an ambiguous spelling. */
function getReadings(word) {
  const readings = [readWord(word)];
  for (const spelling of AMBIGUOUS_SPELLINGS) {
    if (word.includes(spelling)) {
      const otherSounds = rules.sounds[spelling].slice(1);
      readings.push(...otherSounds.map((sound) => readWord(word, spelling, sound)));
    }
  }
  return readings.filter(Boolean);
}

/** Completes each spelling that the word may end in the middle of: "buk" gives "bukh". */
function getCompletions(word) {
  const completions = [];
  for (const spelling of SPELLINGS) {
    for (let typedLength = 1; typedLength < spelling.length; typedLength += 1) {
      if (word.endsWith(spelling.slice(0, typedLength))) {
        completions.push(word + spelling.slice(typedLength));
      }
    }
  }
  return completions;
}

/** Returns the substrings of which a matching key holds at least one. */
function getKeySubstrings(word) {
  const readings = getReadings(word);
  const prefixes = [...readings, ...getCompletions(word).flatMap(getReadings)];
  const synonyms = SYNONYM_GROUPS.filter((group) =>
    readings.some((reading) => group.includes(reading)),
  ).flat();
  return [
    ...new Set([
      ...prefixes.map((prefix) => ` ${prefix}`),
      ...synonyms.map((synonym) => ` ${synonym} `),
    ]),
  ];
}

/**
 * Returns the readings of the text's words, with a space on each side of each.
 * Concatenating two keys gives a key for both texts.
 *
 * @param {string | null | undefined} text
 * @returns {string}
 */
export function createSearchKey(text) {
  const readings = splitWords(text ?? '').flatMap(getReadings);
  return ` ${readings.join(' ')} `;
}

/**
 * A key matches when every word of `query` starts one of its words or is a synonym of one.
 * A blank query matches every key, and a query of only punctuation matches none.
 *
 * @param {string} query
 * @returns {(searchKey: string) => boolean}
 */
export function createMatcher(query) {
  const terms = splitWords(query)
    .filter((word) => readWord(word) !== '')
    .map(getKeySubstrings);
  if (terms.length === 0) {
    const isBlank = query.trim() === '';
    return () => isBlank;
  }
  // Readings hold only letters and digits, so they need no escaping.
  const patterns = terms.map((substrings) => new RegExp(substrings.join('|')));
  return (searchKey) => patterns.every((pattern) => pattern.test(searchKey));
}
