/** Tells whether `pruneDirectory(directoryPath, keptNames)` deletes the file at `path`. */
export function isPrunedPath(path, directoryPath, keptNames) {
  const [entryName] = path.slice(directoryPath.length + 1).split('/');
  return path.startsWith(`${directoryPath}/`) && !keptNames.has(entryName);
}
