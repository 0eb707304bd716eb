import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  createApiClient,
  createAuthenticatedClient,
  createSession,
} from '../../../dev/launcher/apiClient.mjs';
import { readDemoTables } from '../../../dev/launcher/demoData.mjs';
import { startServer } from '../../../dev/launcher/server.mjs';
import { startSmtpSink } from '../../../dev/launcher/smtpSink.mjs';
import { TEST_LOGINS } from '../../../dev/launcher/testLogins.mjs';

/** An approved demo restaurant of the `manager` login, with a menu, tables and reviews. */
export const DEMO_RESTAURANT_NAME = 'Chinor Osh Markazi';

/** Starts the real server, and lets the preview call it. */
export function startTestServer({ dataDirectory, smtpUrl }) {
  return startServer({
    executablePath: process.env.E2E_SERVER_EXECUTABLE,
    dataDirectory,
    smtpUrl,
    allowedOrigins: [process.env.E2E_PREVIEW_URL],
  });
}

/** Starts the real server and an SMTP sink on a private copy of the demo data. */
export async function startBackend() {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'piyola-e2e-'));
  fs.cpSync(process.env.E2E_DEMO_DIRECTORY, dataDirectory, { recursive: true });
  const smtpSink = await startSmtpSink();
  const server = await startTestServer({ dataDirectory, smtpUrl: smtpSink.url });
  const diner = createApiClient(server.url);

  return {
    url: server.url,
    dataDirectory,
    demoTables: readDemoTables(dataDirectory, server.url),
    smtpSink,
    diner,
    /** `loginName` is a key of dev/testLogins.json. */
    createSession: (loginName) => createSession(server.url, TEST_LOGINS[loginName]),
    createClient: (loginName) => createAuthenticatedClient(server.url, TEST_LOGINS[loginName]),
    async findRestaurant(name) {
      const { items } = await diner.get('/restaurants?limit=200');
      return items.find((restaurant) => restaurant.name === name);
    },
    async stop() {
      await server.stop();
      await smtpSink.stop();
      fs.rmSync(dataDirectory, { recursive: true });
    },
  };
}
