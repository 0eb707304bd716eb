import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const fileSharer = {
  /**
   * Opens the system's share sheet with a file. The file stays in the cache directory, because
   * the receiving app can read it after the sheet has closed.
   * @param {{fileName: string, mimeType: string, bytes: Uint8Array}} file
   */
  async shareBytes({ fileName, mimeType, bytes }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
