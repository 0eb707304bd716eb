import { createStoredValue } from './storedValue';

const ROOT_DIRECTORY = 'saved-cities';
const PHOTO_DIRECTORY_NAME = 'photos';

const getPhotoDirectory = (cityId) => `${ROOT_DIRECTORY}/${cityId}/${PHOTO_DIRECTORY_NAME}`;
const getPhotoName = (photoId) => `${photoId}.jpg`;
const getPhotoPath = (cityId, photoId) => `${getPhotoDirectory(cityId)}/${getPhotoName(photoId)}`;

/**
 * The files of saved cities. Each download fills a new `CITY/GENERATION/` directory, so the earlier
 * one stays whole until the download ends. Photos never change, so generations share `CITY/photos/`.
 */
export function createSavedCityFiles(fileStore) {
  const textStore = {
    getItem: (path) => fileStore.readText(path).catch(() => null),
    setItem: (path, text) => fileStore.writeFile(path, text),
  };

  return {
    /** @param {string} name A restaurant's id for its copy, `catalog` or `dishKeys`. */
    getFile: ({ cityId, generation }, name) =>
      createStoredValue(textStore, `${ROOT_DIRECTORY}/${cityId}/${generation}/${name}.json`),

    findPhotoUri: (cityId, photoId) => fileStore.findUri(getPhotoPath(cityId, photoId)),
    writePhoto: (cityId, photoId, bytes) =>
      fileStore.writeFile(getPhotoPath(cityId, photoId), bytes),

    prunePhotos: (cityId, keptPhotoIds) =>
      fileStore.pruneDirectory(getPhotoDirectory(cityId), new Set(keptPhotoIds.map(getPhotoName))),

    pruneGenerations: (cityId, keptGeneration) =>
      fileStore.pruneDirectory(
        `${ROOT_DIRECTORY}/${cityId}`,
        new Set([String(keptGeneration), PHOTO_DIRECTORY_NAME]),
      ),

    pruneCities: (keptCityIds) => fileStore.pruneDirectory(ROOT_DIRECTORY, new Set(keptCityIds)),
  };
}
