import { LANGUAGES } from '../../constants/languages';
import { messages } from '../../locales';
import { createTranslator, pickTranslation } from '../../utils/translation';

const PLURAL_FORMS = {
  kaa: ['other'],
  uz: ['other'],
  ru: ['one', 'few', 'many'],
  en: ['one', 'other'],
};

const isPlural = (node) => Object.keys(node).every((key) => /^(one|few|many|other)$/.test(key));

/** Lists `[key, message]`, where a message is a text or an object of plural forms. */
function listMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' || isPlural(value)
      ? [[prefix + key, value]]
      : listMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(language) {
  const findPlaceholders = (message) =>
    [...new Set(JSON.stringify(message).match(/%{\w+}/g))].sort();
  return Object.fromEntries(
    listMessages(messages[language]).map(([key, message]) => [key, findPlaceholders(message)]),
  );
}

test.each(['kaa', 'uz', 'ru'])('%s has the keys and placeholders of English', (language) => {
  expect(listPlaceholdersByKey(language)).toEqual(listPlaceholdersByKey('en'));
});

test.each(LANGUAGES)('every plural message in %s has the forms of that language', (language) => {
  const pluralMessages = listMessages(messages[language]).filter(
    ([, message]) => message.one || message.other,
  );

  for (const [key, message] of pluralMessages) {
    expect([key, Object.keys(message)]).toEqual([key, PLURAL_FORMS[language]]);
  }
});

test('Uzbek uses modifier letters, not apostrophes', () => {
  expect(JSON.stringify(messages.uz)).not.toMatch(/\w['‘’`]\w/);
});

test('Karakalpak has no Uzbek or Cyrillic letters', () => {
  expect(JSON.stringify(messages.kaa)).not.toMatch(/[ʻʼа-я]/i);
});

test.each([
  [1, '1 отзыв'],
  [3, '3 отзыва'],
  [5, '5 отзывов'],
  [11, '11 отзывов'],
  [21, '21 отзыв'],
  [112, '112 отзывов'],
])('Russian counts %i reviews as "%s"', (count, expected) => {
  expect(createTranslator('ru').t('common.reviewCount', { count })).toBe(expected);
});

test("a user's text is inserted into a message unchanged", () => {
  const { t } = createTranslator('en');

  expect(t('format.date', { day: '$& %{month}', month: 'May' })).toBe('$& %{month} May');
});

test.each([
  [{ kaa: 'K', uz: 'U', ru: 'R' }, 'K'],
  [{ uz: 'U', ru: 'R', en: 'E' }, 'R'],
  [{ uz: 'U', en: 'E' }, 'U'],
  [{ en: 'E' }, 'E'],
])('a Karakalpak reader of %j gets %s', (translations, expected) => {
  expect(pickTranslation(translations, 'kaa')).toBe(expected);
});
