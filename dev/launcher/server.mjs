import { setTimeout as delay } from 'node:timers/promises';
import { findFreePort, LOOPBACK_ADDRESS } from './network.mjs';
import { runCommand, startProcess } from './processes.mjs';

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;
const RATE_LIMIT_PER_MINUTE = 1_000_000;

/** Builds the server, showing Cargo's progress, and returns the path of its executable. */
export async function buildServer({ profile = 'dev' } = {}) {
  const output = await runCommand('cargo', [
    'build',
    '--manifest-path=server/Cargo.toml',
    `--profile=${profile}`,
    '--message-format=json-render-diagnostics',
  ]);
  const messages = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return messages.find(({ executable, target }) => executable && target.name === 'piyola-server')
    .executable;
}

/** Creates an account, and the database if `dataDirectory` has none. */
export async function createUser({ executablePath, dataDirectory, email, password, role }) {
  await runCommand(executablePath, ['create-user', '--email', email, '--role', role], {
    env: { DATA_DIRECTORY: dataDirectory },
    input: `${password}\n`,
  });
}

/**
 * Starts the server and resolves when it answers `GET /health`.
 *
 * @param {object} options
 * @param {string} options.executablePath The result of `buildServer`.
 * @param {string} options.dataDirectory
 * @param {string} options.smtpUrl The `url` of an SMTP sink.
 * @param {number} [options.preferredPort] Any free port is used when it is absent or taken.
 * @param {string} [options.bindHost]
 * @param {string} [options.publicHost] The host in the returned `url` and in table codes.
 * @param {string[]} [options.allowedOrigins] Browser origins that may call the API.
 * @param {Record<string, string>} [options.env] Overrides any of the server's variables.
 */
export async function startServer({
  executablePath,
  dataDirectory,
  smtpUrl,
  preferredPort,
  bindHost = LOOPBACK_ADDRESS,
  publicHost = LOOPBACK_ADDRESS,
  allowedOrigins = [],
  env,
}) {
  const port = await findFreePort({ preferredPort, host: bindHost });
  const url = `http://${publicHost}:${port}`;
  const { child, exited, stop } = startProcess(executablePath, ['serve'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      DATA_DIRECTORY: dataDirectory,
      BIND_ADDRESS: `${bindHost}:${port}`,
      PUBLIC_URL: url,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Piyola <no-reply@piyola.test>',
      RATE_LIMIT_PER_MINUTE,
      CORS_ALLOWED_ORIGINS: allowedOrigins.join(','),
      RUST_LOG: process.env.RUST_LOG ?? 'warn',
      ...env,
    },
  });
  try {
    await waitUntilHealthy(`http://${LOOPBACK_ADDRESS}:${port}/health`, child);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, pid: child.pid, exited, stop };
}

async function waitUntilHealthy(healthUrl, child) {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!signal.aborted) {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) {
      throw new Error(`The server exited during start-up with status ${exitStatus}`);
    }
    const response = await fetch(healthUrl, { signal }).catch(() => null);
    if (response?.ok) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`${healthUrl} did not answer within ${START_TIMEOUT_MS} ms`);
}
