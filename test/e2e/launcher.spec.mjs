import fs from 'node:fs';
import { expect, test } from '@playwright/test';
import { ensureDemoData } from '../../dev/launcher/demoData.mjs';
import { findLanAddress } from '../../dev/launcher/network.mjs';
import { getDatabasePath } from '../../dev/launcher/paths.mjs';

test('interrupted seeding leaves no data directory', async () => {
  const dataDirectory = test.info().outputPath('data');

  const seeding = ensureDemoData({
    executablePath: process.env.E2E_SERVER_EXECUTABLE,
    dataDirectory,
    onProgress() {
      throw new Error('interrupted');
    },
  });

  await expect(seeding).rejects.toThrow('interrupted');
  expect(fs.existsSync(dataDirectory)).toBe(false);
});

test('seeding leaves an existing database unchanged', async () => {
  const dataDirectory = test.info().outputPath();
  fs.writeFileSync(getDatabasePath(dataDirectory), 'existing');

  await ensureDemoData({ executablePath: process.env.E2E_SERVER_EXECUTABLE, dataDirectory });

  expect(fs.readFileSync(getDatabasePath(dataDirectory), 'utf8')).toBe('existing');
});

test('the LAN address is not a loopback, container or IPv6 address', () => {
  const address = findLanAddress({
    lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
    docker0: [{ address: '172.17.0.1', family: 'IPv4', internal: false }],
    wlan0: [
      { address: 'fe80::1', family: 'IPv6', internal: false },
      { address: '192.168.1.20', family: 'IPv4', internal: false },
    ],
  });

  expect(address).toBe('192.168.1.20');
});
