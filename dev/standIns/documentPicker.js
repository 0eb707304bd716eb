import { documentPicker as phoneDocumentPicker } from '../../adapters/documentPicker';
import { photoPicker } from './photoPicker';

/** Picking works in a browser. Its result is a URL instead of a file. */
export const documentPicker = { ...phoneDocumentPicker, readBytes: photoPicker.readBytes };
