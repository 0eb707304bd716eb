import { Image } from 'expo-image';
import { imageCache } from '../../adapters/imageCache';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(async () => true), clearMemoryCache: jest.fn(async () => true) },
}));

test('clearing covers the memory cache and the disk cache', async () => {
  await imageCache.clearImages();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
