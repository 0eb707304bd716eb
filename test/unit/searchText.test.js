import * as fc from 'fast-check';
import cases from '../../server/rules/search-cases.json';
import { createMatcher, createSearchKey } from '../../utils/searchText';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const isMatch = (query, text) => createMatcher(query)(createSearchKey(text));
const listPrefixes = (text) => [...text].map((_, index) => text.slice(0, index + 1));

const wordArbitrary = fc.stringMatching(/^[a-zа-щ][a-zа-яёўқғҳáǵıńóúöğşçʻ']{0,9}$/);

describe.each(cases.equivalentSpellings.map((group) => [group[0], group]))('%s', (_, group) => {
  test('is found in every spelling by every other', () => {
    for (const query of group) {
      expect(group.filter((text) => isMatch(query, text))).toEqual(group);
    }
  });
});

test.each(cases.matches)('$query finds $text', ({ query, text }) => {
  expect(isMatch(query, text)).toBe(true);
});

test.each(cases.mismatches)('$query does not find $text', ({ query, text }) => {
  expect(isMatch(query, text)).toBe(false);
});

test('a blank query matches every key', () => {
  expect(['Manti', '', null].map((text) => isMatch('  ', text))).toEqual([true, true, true]);
});

test('every prefix of a word finds the word', () => {
  const property = fc.property(wordArbitrary, (word) => {
    expect(listPrefixes(word).filter((prefix) => !isMatch(prefix, word))).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('concatenated keys match their words in any order', () => {
  const property = fc.property(fc.array(wordArbitrary, { minLength: 1 }), (words) => {
    const searchKey = words.map((word) => createSearchKey(word)).join('');
    expect(createMatcher([...words].reverse().join(' '))(searchKey)).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any text with a word in it finds itself', () => {
  const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (suffix) => {
    expect(isMatch(`a${suffix}`, `a${suffix}`)).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
