import { createTileSource } from '../../adapters/tileSource';

test.each([
  ['en', 'en_RU'],
  ['ru', 'ru_RU'],
  ['uz', 'ru_RU'],
  ['kaa', 'ru_RU'],
])('the Yandex tiles for %s are in Web Mercator with %s labels', (language, expectedLocale) => {
  const { urlTemplate } = createTileSource({ apiKey: 'key', logoUri: '' }).getLayer(language);

  expect(Object.fromEntries(new URL(urlTemplate).searchParams)).toMatchObject({
    apikey: 'key',
    lang: expectedLocale,
    projection: 'web_mercator',
  });
});
