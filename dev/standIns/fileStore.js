import { isPrunedPath } from './prunedPaths';

const openCache = () => caches.open('files');
const getPath = (request) => new URL(request.url).pathname.slice(1);
const objectUrlsByPath = new Map();

/** Files in the browser's Cache Storage. */
export const fileStore = {
  findUri: (path) => objectUrlsByPath.get(path) ?? null,

  async readText(path) {
    const response = await (await openCache()).match(`/${path}`);
    return response ? response.text() : null;
  },

  async writeFile(path, content) {
    const blob = new Blob([content]);
    await (await openCache()).put(`/${path}`, new Response(blob));
    objectUrlsByPath.set(path, URL.createObjectURL(blob));
  },

  /** The app prunes at launch, so this is also where the kept files get their object URLs. */
  async pruneDirectory(directoryPath, keptNames) {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      const path = getPath(request);
      if (isPrunedPath(path, directoryPath, keptNames)) {
        objectUrlsByPath.delete(path);
        await cache.delete(request);
      } else if (!objectUrlsByPath.has(path)) {
        objectUrlsByPath.set(path, URL.createObjectURL(await (await cache.match(request)).blob()));
      }
    }
  },
};
