import { photoPicker as phonePhotoPicker } from '../../adapters/photoPicker';

/** Picking and resizing work in a browser. Their results are blob URLs instead of files. */
export const photoPicker = {
  ...phonePhotoPicker,
  // A browser's file dialog has no selection limit.
  pickPhotos: async (maxCount) => (await phonePhotoPicker.pickPhotos(maxCount)).slice(0, maxCount),
  readBytes: async (uri) => (await fetch(uri)).arrayBuffer(),
};
