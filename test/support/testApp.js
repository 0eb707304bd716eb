import { cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { startFakeServer } from '../../dev/fakeServer';
import { createStoredValue } from '../../services/storedValue';
import { createFakeAdapters } from '../fakes';
import { findContractViolations } from './apiContract';

const runningServers = [];

afterEach(async () => {
  await cleanupAsync();
  for (const server of runningServers.splice(0)) {
    await server.close();
    expect(server.requests.flatMap(findContractViolations)).toEqual([]);
  }
});

/**
 * Prepares fake adapters and a fake server. Arrange them, then call `launch`. Calling it again
 * restarts the app on the same storage.
 *
 * @param {object} [options]
 * @param {object | null} [options.settings] Stored settings; `null` for a fresh install.
 * @param {'manager' | 'curator'} [options.role] Stores a session of this role.
 * @param {string} [options.now] The fake clock's start, in RFC 3339.
 */
export async function createTestApp({ settings = {}, role, now } = {}) {
  const adapters = createFakeAdapters({ now });
  const server = await startFakeServer(adapters.clock);
  runningServers.push(server);

  if (settings) {
    await createStoredValue(adapters.keyValueStore, 'settings').write({
      language: 'en',
      isOnboarded: true,
      ...settings,
    });
  }
  if (role) {
    await createStoredValue(adapters.tokenStore, 'session').write(
      server.database.createSession({ role }),
    );
  }

  async function launch() {
    await cleanupAsync();
    render(<App adapters={adapters} serverUrl={server.url} />);
    await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  }

  return { adapters, server, launch };
}
