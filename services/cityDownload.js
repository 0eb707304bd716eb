import { addSearchKey } from '../utils/catalog';
import { createCopy, getSummary, listPhotoIds } from '../utils/restaurantCopies';
import { fetchReferenceData } from './api/catalog';
import { fetchCityPage, fetchSmallPhoto } from './api/publicRestaurants';

const PARALLEL_PHOTO_COUNT = 4;
/** On Android a timeout covers the whole transfer, and a page holds up to 1 MB before compression. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

/**
 * Writes a city's restaurants, and its small photos when `hasPhotos`, as generation `generation`.
 * Resolves to `{restaurantIds, photoIds, byteCount}`. `onProgress` receives a fraction of 1.
 *
 * @param {{cityId: string, generation: number, hasPhotos: boolean}} city
 */
export async function downloadCity({ client, clock, files }, city, { signal, onProgress }) {
  const { cityId, hasPhotos } = city;
  const requestOptions = { signal, timeout: DOWNLOAD_TIMEOUT_MS };
  const summaries = [];
  const dishKeysById = {};
  const photoIds = new Set();
  let menuByteCount = 0;
  let photoByteCount = 0;

  function reportProgress(menuFraction, photoFraction) {
    const doneByteCount = menuByteCount * menuFraction + photoByteCount * photoFraction;
    onProgress(Math.min(doneByteCount / (menuByteCount + photoByteCount) || 0, 1));
  }

  async function saveRestaurant(restaurant) {
    const copy = createCopy(restaurant, clock.now());
    await files.getFile(city, restaurant.id).write(copy);
    summaries.push(addSearchKey(getSummary(restaurant)));
    dishKeysById[restaurant.id] = copy.dishKeys.join('');
    if (hasPhotos) listPhotoIds(restaurant).forEach((photoId) => photoIds.add(photoId));
  }

  async function downloadRestaurants() {
    let cursor = null;
    do {
      const page = await fetchCityPage(client, cityId, { cursor, ...requestOptions });
      menuByteCount = page.estimatedBytes;
      photoByteCount = hasPhotos ? page.estimatedPhotoBytes : 0;
      for (const restaurant of page.items) await saveRestaurant(restaurant);
      reportProgress(summaries.length / page.totalCount, 0);
      cursor = page.nextCursor;
    } while (cursor);
  }

  async function downloadPhoto(photoId) {
    const bytes = await fetchSmallPhoto(client, photoId, requestOptions);
    if (bytes) await files.writePhoto(cityId, photoId, bytes);
  }

  async function downloadMissingPhotos() {
    const missingIds = [...photoIds].filter((photoId) => !files.findPhotoUri(cityId, photoId));
    while (missingIds.length > 0) {
      reportProgress(1, 1 - missingIds.length / photoIds.size);
      await Promise.all(missingIds.splice(0, PARALLEL_PHOTO_COUNT).map(downloadPhoto));
    }
  }

  const referenceData = await fetchReferenceData(client, signal);
  await downloadRestaurants();
  await files.getFile(city, 'catalog').write({ summaries, ...referenceData });
  await files.getFile(city, 'dishKeys').write(dishKeysById);
  await downloadMissingPhotos();
  return {
    restaurantIds: Object.keys(dishKeysById),
    photoIds: [...photoIds],
    byteCount: menuByteCount + photoByteCount,
  };
}
