import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { photoPicker } from '../../adapters/photoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(size) {
  const image = {
    ...size,
    saveAsync: jest.fn(async ({ format }) => ({ uri: `file:///cache/copy.${format}` })),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('the picker is limited to maxCount photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a' }] });

  await photoPicker.pickPhotos(3);

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test('a cancelled picker gives no photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(3)).toEqual([]);
});

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 1600, height: 900 }, []],
])('a photo of %j is resized with %j', async (size, expectedCalls) => {
  const context = mockImage(size);

  await photoPicker.resizePhoto('file:///photo.jpg');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('a small HEIC photo is still saved as JPEG', async () => {
  mockImage({ width: 800, height: 600 });

  expect(await photoPicker.resizePhoto('file:///photo.heic')).toBe('file:///cache/copy.jpeg');
});
