import fs from 'node:fs';
import path from 'node:path';
import { createPhotoRenderer } from '../demo/illustrations/photoRenderer.mjs';
import { seedRestaurants } from '../demo/seedRestaurants.mjs';
import { spreadReviewDates } from '../demo/spreadReviewDates.mjs';
import { createApiClient, createAuthenticatedClient } from './apiClient.mjs';
import { BUILD_DIRECTORY, getDatabasePath } from './paths.mjs';
import { createUser, startServer } from './server.mjs';
import { startSmtpSink } from './smtpSink.mjs';
import { TEST_LOGINS } from './testLogins.mjs';

const TABLES_FILE_NAME = 'demo-tables.json';
const PHOTO_CACHE_DIRECTORY = path.join(BUILD_DIRECTORY, 'demo-photos');

/**
 * Fills `dataDirectory` with the demo unless it has a database. Call it before `startServer`.
 *
 * The data is written to a sibling directory that is renamed at the end, so an interrupted run
 * leaves `dataDirectory` without a database and the next run starts again.
 * `onProgress` receives `{name, completedCount, totalCount}` after each restaurant.
 */
export async function ensureDemoData({ executablePath, dataDirectory, onProgress }) {
  if (fs.existsSync(getDatabasePath(dataDirectory))) return;

  const stagingDirectory = `${path.resolve(dataDirectory)}.partial`;
  fs.rmSync(stagingDirectory, { recursive: true, force: true });
  const tables = await seedThroughApi({
    executablePath,
    dataDirectory: stagingDirectory,
    onProgress,
  });
  // The server has stopped, so none of its cached responses keeps the old dates.
  spreadReviewDates(getDatabasePath(stagingDirectory), new Date());
  fs.writeFileSync(path.join(stagingDirectory, TABLES_FILE_NAME), JSON.stringify(tables, null, 2));
  fs.renameSync(stagingDirectory, dataDirectory);
}

/**
 * Returns the tables of the approved demo restaurants as `[{restaurantName, label, url}]`.
 * The server's address differs between runs, so each `url` gets the origin of `serverUrl`.
 */
export function readDemoTables(dataDirectory, serverUrl) {
  const tables = JSON.parse(fs.readFileSync(path.join(dataDirectory, TABLES_FILE_NAME), 'utf8'));
  return tables.map((table) => {
    const { pathname, search } = new URL(table.url);
    return { ...table, url: serverUrl + pathname + search };
  });
}

async function seedThroughApi({ executablePath, dataDirectory, onProgress }) {
  const smtpSink = await startSmtpSink();
  let server;
  try {
    server = await startServer({ executablePath, dataDirectory, smtpUrl: smtpSink.url });
    const clients = { diner: createApiClient(server.url) };
    for (const [name, login] of Object.entries(TEST_LOGINS)) {
      await createUser({ executablePath, dataDirectory, ...login });
      clients[name] = await createAuthenticatedClient(server.url, login);
    }
    const renderPhoto = createPhotoRenderer(PHOTO_CACHE_DIRECTORY);
    return await seedRestaurants({ clients, renderPhoto, onProgress });
  } finally {
    await server?.stop();
    await smtpSink.stop();
  }
}
