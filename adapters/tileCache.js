// On iOS the tiles are files in the current period's directory. On Android they are in the
// WebView's HTTP cache, which only a mounted WebView can clear: there the directory stays empty,
// and its absence tells the next WebView to clear that cache.
import { Directory, Paths } from 'expo-file-system';

/** Yandex's terms allow viewed tiles to be kept for 30 days. */
const RETENTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;
const ROOT_DIRECTORY_NAME = 'map-tiles';

const clearListeners = new Set();

function deleteTiles() {
  const rootDirectory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME);
  if (rootDirectory.exists) rootDirectory.delete();
  clearListeners.forEach((listener) => listener());
}

function getPeriodDirectory() {
  const periodIndex = Math.floor(Date.now() / RETENTION_PERIOD_MS);
  return new Directory(Paths.cache, ROOT_DIRECTORY_NAME, String(periodIndex));
}

export const tileCache = {
  clearTiles: async () => deleteTiles(),

  /** Tile files are named by their coordinates only, so each layer needs its own directory. */
  getLayerUri: (layerId) => new Directory(getPeriodDirectory(), layerId).uri,

  /** Clears the cache once per retention period. Each map calls it when it mounts. */
  deleteExpiredTiles() {
    const periodDirectory = getPeriodDirectory();
    if (periodDirectory.exists) return;
    try {
      deleteTiles();
      periodDirectory.create({ intermediates: true, idempotent: true });
    } catch {
      // The map must also open on a full disk. The next mount tries again.
    }
  },

  /** Calls `listener` whenever the cache is cleared. Returns a function that unsubscribes. */
  subscribeToClear(listener) {
    clearListeners.add(listener);
    return () => {
      clearListeners.delete(listener);
    };
  },
};
