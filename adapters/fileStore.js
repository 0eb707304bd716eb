import { Directory, File, Paths } from 'expo-file-system';

/** Files in the document directory, which the system never evicts. Paths are relative to it. */
export const fileStore = {
  /** Returns `null` when the file does not exist. */
  findUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  /** Resolves to `null` when the file does not exist. */
  async readText(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  },

  /**
   * Creates missing directories. `path` never holds a partly written file.
   * @param {string | Uint8Array} content
   */
  async writeFile(path, content) {
    const partialFile = new File(Paths.document, `${path}.partial`);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(content);
    await partialFile.move(new File(Paths.document, path), { overwrite: true });
  },

  /** Deletes each file and subdirectory of `directoryPath` whose name is not in the Set `keptNames`. */
  async pruneDirectory(directoryPath, keptNames) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return;
    for (const entry of directory.list()) {
      if (!keptNames.has(entry.name)) entry.delete();
    }
  },
};
