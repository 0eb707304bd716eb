import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';

function createStoreHook(storeName) {
  return function useRuntimeStore(selector) {
    return useStore(useRuntime()[storeName], selector);
  };
}

export const useAppLinkStore = createStoreHook('appLinkStore');
export const useCatalogStore = createStoreHook('catalogStore');
export const useClockStore = createStoreHook('clockStore');
export const useConfirmationStore = createStoreHook('confirmationStore');
export const useConnectionStore = createStoreHook('connectionStore');
export const useFavoriteStore = createStoreHook('favoriteStore');
export const useLocationStore = createStoreHook('locationStore');
export const useRestaurantStore = createStoreHook('restaurantStore');
export const useReviewQueueStore = createStoreHook('reviewQueueStore');
export const useReviewSenderStore = createStoreHook('reviewSenderStore');
export const useSavedCityStore = createStoreHook('savedCityStore');
export const useSessionStore = createStoreHook('sessionStore');
export const useSettingsStore = createStoreHook('settingsStore');
export const useTableStore = createStoreHook('tableStore');
export const useToastStore = createStoreHook('toastStore');
