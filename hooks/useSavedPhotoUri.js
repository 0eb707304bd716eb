import { useMemo } from 'react';
import { useAdapters } from '../context/RuntimeContext';
import { createSavedCityFiles } from '../services/savedCityFiles';
import { useSavedCityStore } from './useStores';

/** Returns the URI of the photo's small size in a saved city, or `null`. */
export function useSavedPhotoUri(photoId) {
  const { fileStore } = useAdapters();
  const savedCities = useSavedCityStore((state) => state.savedCities);
  return useMemo(() => {
    const { findPhotoUri } = createSavedCityFiles(fileStore);
    return savedCities.map(({ cityId }) => findPhotoUri(cityId, photoId)).find(Boolean) ?? null;
  }, [fileStore, photoId, savedCities]);
}
