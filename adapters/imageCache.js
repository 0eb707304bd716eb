import { Image } from 'expo-image';

export const imageCache = {
  clearImages: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
};
