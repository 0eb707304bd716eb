import { addSearchKey } from '../utils/catalog';
import { SEARCH_RULES_VERSION } from '../utils/searchText';
import { createStoredValue } from './storedValue';

/** Keeps a chunk of the longest summaries far below the 2 MB that Android can read back. */
const CHUNK_SIZE = 250;
const CHUNK_KEY_PREFIX = 'catalogChunk:';

/**
 * The restaurant summaries, in chunks, and a manifest with the sync cursor. A restaurant stays in
 * its chunk, so a change rewrites only that one. Changes apply in memory until `writeCatalog`.
 */
export function createCatalogStorage(keyValueStore) {
  const storedManifest = createStoredValue(keyValueStore, 'catalog');
  const getStoredChunk = (index) => createStoredValue(keyValueStore, CHUNK_KEY_PREFIX + index);
  const chunkIndexesById = new Map();
  const dirtyChunkIndexes = new Set();
  let chunks = [];
  let isStoredDataObsolete = false;

  function updateChunk(index, summaries) {
    chunks[index] = summaries;
    dirtyChunkIndexes.add(index);
  }

  function upsertSummary(summary) {
    if (!chunkIndexesById.has(summary.id)) {
      if (chunks.length === 0 || chunks.at(-1).length >= CHUNK_SIZE) chunks.push([]);
      chunkIndexesById.set(summary.id, chunks.length - 1);
    } else {
      removeFromChunk(summary.id);
    }
    const index = chunkIndexesById.get(summary.id);
    chunks[index].push(summary);
    dirtyChunkIndexes.add(index);
  }

  function removeFromChunk(restaurantId) {
    const index = chunkIndexesById.get(restaurantId);
    updateChunk(
      index,
      chunks[index].filter(({ id }) => id !== restaurantId),
    );
  }

  async function removeObsoleteData() {
    if (!isStoredDataObsolete) return;
    await storedManifest.remove();
    for (const key of await keyValueStore.getAllKeys()) {
      if (key.startsWith(CHUNK_KEY_PREFIX)) await keyValueStore.removeItem(key);
    }
    isStoredDataObsolete = false;
  }

  return {
    listSummaries: () => chunks.flat(),

    /** Resolves to the manifest or `null`. When a chunk is lost, the manifest has no cursor. */
    async readCatalog() {
      const record = await storedManifest.read();
      if (!record) return null;
      const { chunkCount, searchRulesVersion, ...manifest } = record;
      const readChunk = (_, index) =>
        getStoredChunk(index)
          .read()
          .catch(() => null);
      const storedChunks = await Promise.all(Array.from({ length: chunkCount }, readChunk));

      chunks = storedChunks.filter(Array.isArray);
      chunks.forEach((chunk, index) => {
        chunk.forEach(({ id }) => chunkIndexesById.set(id, index));
        if (searchRulesVersion !== SEARCH_RULES_VERSION)
          updateChunk(index, chunk.map(addSearchKey));
      });
      const isIntact = chunks.length === chunkCount;
      return isIntact ? manifest : { ...manifest, cursor: null, isComplete: false };
    },

    applyChanges({ items, removedIds }) {
      items.map(addSearchKey).forEach(upsertSummary);
      for (const restaurantId of removedIds.filter((id) => chunkIndexesById.has(id))) {
        removeFromChunk(restaurantId);
        chunkIndexesById.delete(restaurantId);
      }
    },

    /** Forgets every summary. The stored ones stay until `removeObsoleteData` or `writeCatalog`. */
    resetCatalog() {
      chunks = [];
      chunkIndexesById.clear();
      dirtyChunkIndexes.clear();
      isStoredDataObsolete = true;
    },

    removeObsoleteData,

    /** Writes `manifest` last, so that its cursor is never ahead of the stored summaries. */
    async writeCatalog(manifest) {
      await removeObsoleteData();
      for (const index of [...dirtyChunkIndexes].sort((first, second) => first - second)) {
        await getStoredChunk(index).write(chunks[index]);
        dirtyChunkIndexes.delete(index);
      }
      await storedManifest.write({
        ...manifest,
        chunkCount: chunks.length,
        searchRulesVersion: SEARCH_RULES_VERSION,
      });
    },
  };
}
