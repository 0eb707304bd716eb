// Starts the real server on the demo data, an SMTP sink that prints mail, a tile server and Expo.
//   --localhost    listens on loopback only, so a phone cannot connect
//   --server-only  does not start Expo
// REACT_NATIVE_PACKAGER_HOSTNAME overrides the detected LAN address.
// To reset the demo, delete dev/.data.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ensureDemoData, readDemoTables } from '../launcher/demoData.mjs';
import { getAppVariables, startExpo } from '../launcher/expo.mjs';
import { findFreePort, findLanAddress, LOOPBACK_ADDRESS } from '../launcher/network.mjs';
import { ROOT_DIRECTORY } from '../launcher/paths.mjs';
import { buildServer, startServer } from '../launcher/server.mjs';
import { printMessage, startSmtpSink } from '../launcher/smtpSink.mjs';
import { TEST_LOGINS } from '../launcher/testLogins.mjs';
import { startTileServer } from '../tileServer/index.mjs';

const SERVER_PORT = 8080;
const EXPO_PORT = 8081;
const PREVIEW_TABLE_LABEL = 'T5';
const PREVIEW_TABLE_COUNT = 3;
const COLUMN_WIDTH = 22;

const { values: options } = parseArgs({
  options: { localhost: { type: 'boolean' }, 'server-only': { type: 'boolean' } },
});

// Child processes are terminated by the exit event, which an unhandled signal would skip.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit());
}

const lanAddress = options.localhost
  ? undefined
  : (process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress());
const publicHost = lanAddress ?? LOOPBACK_ADDRESS;
const bindHost = lanAddress ? '0.0.0.0' : LOOPBACK_ADDRESS;
const dataDirectory = path.join(ROOT_DIRECTORY, 'dev', '.data');

console.log('Building the server. The first build takes a few minutes.');
const executablePath = await buildServer();
await ensureDemoData({
  executablePath,
  dataDirectory,
  onProgress: ({ name, completedCount, totalCount }) =>
    console.log(`Seeding the demo: ${completedCount}/${totalCount} ${name}`),
});

const expoPort = await findFreePort({ preferredPort: EXPO_PORT, host: bindHost });
const smtpSink = await startSmtpSink({ onMessage: printMessage });
const server = await startServer({
  executablePath,
  dataDirectory,
  smtpUrl: smtpSink.url,
  preferredPort: SERVER_PORT,
  bindHost,
  publicHost,
  allowedOrigins: ['localhost', LOOPBACK_ADDRESS, publicHost].map(
    (host) => `http://${host}:${expoPort}`,
  ),
});
const demoTables = readDemoTables(dataDirectory, server.url)
  .filter(({ label }) => label === PREVIEW_TABLE_LABEL)
  .slice(0, PREVIEW_TABLE_COUNT);

const services = [server];
const urlRows = [
  ['Server', server.url],
  ['Table link', demoTables[0].url],
];
if (!options['server-only']) {
  const tileServer = await startTileServer({ bindHost, publicHost });
  const appVariables = getAppVariables({
    serverUrl: server.url,
    tileServerUrl: tileServer.url,
    demoTables,
  });
  services.push(startExpo({ publicHost, port: expoPort, appVariables }));
  urlRows.push(['Browser preview', `http://localhost:${expoPort}`]);
  if (lanAddress) urlRows.push(['Phone (Expo Go)', `exp://${lanAddress}:${expoPort}`]);
}

printSection('Piyola is running. Mail is printed here. Ctrl-C stops everything.', urlRows);
printSection(
  'Test logins (Settings > Manager sign-in)',
  Object.values(TEST_LOGINS).map(({ role, email, password }) => [role, email, password]),
);

process.exit((await Promise.race(services.map(({ exited }) => exited))) ?? 1);

function printSection(title, rows) {
  console.log(`\n${title}`);
  for (const cells of rows) {
    const line = cells.map((cell) => cell.padEnd(COLUMN_WIDTH)).join('');
    console.log(`  ${line.trimEnd()}`);
  }
}
