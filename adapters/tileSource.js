import { TILE_SCALE } from '../constants/map';

// The default projection is elliptical, which puts the imagery about 21 km off in Tashkent.
const TILES_URL = `https://tiles.api-maps.yandex.ru/v1/tiles/?l=map&projection=web_mercator&scale=${TILE_SCALE}&x={x}&y={y}&z={z}`;

/**
 * Describes the Yandex Tiles API. Returns `null` for a build without a key.
 *
 * @param {{apiKey: string, logoUri: string}} [settings] `extra.yandexTiles` of the app config.
 */
export function createTileSource(settings) {
  if (!settings) return null;
  return {
    logoUri: settings.logoUri,
    websiteUrl: 'https://yandex.uz/maps/',

    getLayer(language) {
      // The API has no Uzbek or Karakalpak labels.
      const locale = language === 'en' ? 'en_RU' : 'ru_RU';
      const apiKey = encodeURIComponent(settings.apiKey);
      return { id: locale, urlTemplate: `${TILES_URL}&lang=${locale}&apikey=${apiKey}` };
    },
  };
}
