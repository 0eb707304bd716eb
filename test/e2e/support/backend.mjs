import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createApiClient } from '../../../dev/launcher/apiClient.mjs';
import { readDemoTables } from '../../../dev/launcher/demoData.mjs';
import { startServer } from '../../../dev/launcher/server.mjs';
import { startSmtpSink } from '../../../dev/launcher/smtpSink.mjs';
import { TEST_LOGINS } from '../../../dev/launcher/testLogins.mjs';

/** Starts the real server and an SMTP sink on a private copy of the demo data. */
export async function startBackend() {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'piyola-e2e-'));
  fs.cpSync(process.env.E2E_DEMO_DIRECTORY, dataDirectory, { recursive: true });
  const smtpSink = await startSmtpSink();
  const server = await startServer({
    executablePath: process.env.E2E_SERVER_EXECUTABLE,
    dataDirectory,
    smtpUrl: smtpSink.url,
    allowedOrigins: [process.env.E2E_PREVIEW_URL],
  });
  const diner = createApiClient(server.url);

  /** `loginName` is a key of dev/testLogins.json. */
  function createSession(loginName) {
    const { email, password } = TEST_LOGINS[loginName];
    return diner.post('/auth/login', { email, password });
  }

  return {
    url: server.url,
    dataDirectory,
    demoTables: readDemoTables(dataDirectory, server.url),
    smtpSink,
    diner,
    createSession,
    createClient: async (loginName) =>
      createApiClient(server.url, (await createSession(loginName)).token),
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
