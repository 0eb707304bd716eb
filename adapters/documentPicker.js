import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const documentPicker = {
  /**
   * Resolves to `{name, uri, size}`, or `null` if cancelled. Every file type is offered, because
   * Android apps give a CSV file many different MIME types.
   */
  async pickDocument() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    return assets?.[0] ?? null;
  },

  readBytes: (uri) => new File(uri).arrayBuffer(),
};
