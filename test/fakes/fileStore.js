import { isPrunedPath } from '../../dev/standIns/prunedPaths';

/** The document directory in memory. `files` is open to tests. */
export function createFakeFileStore() {
  const files = new Map();
  return {
    files,
    findUri: (path) => (files.has(path) ? `file:///documents/${path}` : null),
    readText: async (path) => files.get(path) ?? null,
    async writeFile(path, content) {
      files.set(path, content);
    },
    async pruneDirectory(directoryPath, keptNames) {
      for (const path of files.keys()) {
        if (isPrunedPath(path, directoryPath, keptNames)) files.delete(path);
      }
    },
  };
}
