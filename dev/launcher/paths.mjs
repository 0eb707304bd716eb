import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');

export function getDatabasePath(dataDirectory) {
  return path.join(dataDirectory, 'piyola.sqlite');
}
