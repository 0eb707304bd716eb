import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

export const photoPicker = {
  /** Resolves to the chosen files' URIs; none if cancelled. The picker needs no permission. */
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map((asset) => asset.uri);
  },

  /** Resolves to the URI of a JPEG copy of at most `MAX_SIDE_PX` on its long side. */
  async resizePhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    // The decoded image gives the size after EXIF rotation; the picker's own figures can be 0.
    let image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > MAX_SIDE_PX) {
      image.release();
      context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
      image = await context.renderAsync();
    }
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    context.release();
    return jpeg.uri;
  },

  readBytes: (uri) => new File(uri).arrayBuffer(),
};
