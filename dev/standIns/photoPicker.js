import { photoPicker as phonePhotoPicker } from '../../adapters/photoPicker';

/** Picking and resizing work in a browser. Their results are blob URLs instead of files. */
export const photoPicker = {
  ...phonePhotoPicker,
  readBytes: async (uri) => (await fetch(uri)).arrayBuffer(),
};
