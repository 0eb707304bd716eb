/** Picks one photo. The bytes of a file are its URI, so a test can tell uploads apart. */
export function createFakePhotoPicker() {
  return {
    pickPhotos: jest.fn(async () => ['file:///gallery/osh.heic']),
    resizePhoto: jest.fn(async (uri) => `${uri}.jpg`),
    readBytes: async (uri) => Buffer.from(uri),
  };
}
