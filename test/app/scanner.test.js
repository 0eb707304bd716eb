import { randomUUID } from 'node:crypto';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { scanCode } from '../fakes/camera';
import {
  openTab,
  pressButton,
  pressControl,
  pressRadio,
  returnFromBackground,
} from '../support/interactions';
import { createTableLinkApp, DISH_NAME, TABLE_TOKEN } from '../support/tableLinks';

const FOREIGN_CODE_MESSAGE = "This code isn't a restaurant code";

async function createScannerApp() {
  const app = await createTableLinkApp();

  async function openScanner() {
    await app.launch();
    await openTab('Scan');
  }

  return { ...app, openScanner };
}

describe('the camera', () => {
  test('a refusal leads to the system settings', async () => {
    const { adapters, openScanner } = await createScannerApp();
    adapters.camera.requestPermission.mockResolvedValue(false);
    await openScanner();

    await pressButton('Open settings');

    expect(adapters.linkOpener.openSystemSettings).toHaveBeenCalled();
  });

  test('starts once it has been allowed in the settings', async () => {
    const { adapters, openScanner } = await createScannerApp();
    adapters.camera.requestPermission.mockResolvedValue(false);
    await openScanner();
    await screen.findByText('Allow camera access');

    await returnFromBackground(adapters);

    expect(await screen.findByTestId('camera')).toBeVisible();
  });

  test('stays off while the permission dialog is open', async () => {
    const { adapters, openScanner } = await createScannerApp();
    adapters.camera.requestPermission.mockReturnValue(new Promise(() => {}));

    await openScanner();

    expect(await screen.findByText('Scan the table code')).toBeVisible();
    expect(screen.queryByTestId('camera')).toBeNull();
  });

  test('can be started again after an error', async () => {
    const { openScanner } = await createScannerApp();
    await openScanner();
    await fireEventAsync(await screen.findByTestId('camera'), 'error');

    await pressButton('Retry');

    expect(await screen.findByTestId('camera')).toBeVisible();
  });

  test('is released on another tab', async () => {
    const { openScanner } = await createScannerApp();
    await openScanner();
    await screen.findByTestId('camera');

    await openTab('Settings');

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  test('has a torch', async () => {
    const { openScanner } = await createScannerApp();
    await openScanner();

    await pressControl('switch', 'Torch');

    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
  });
});

describe('a table code', () => {
  test('opens the menu', async () => {
    const { openScanner, tableUrl } = await createScannerApp();
    await openScanner();

    await scanCode(tableUrl);

    expect(await screen.findByText(DISH_NAME)).toBeVisible();
  });

  test('attaches its table to the review', async () => {
    const { openScanner, server, tableUrl } = await createScannerApp();
    await openScanner();
    await scanCode(tableUrl);

    await pressButton('Rate this place');
    await pressRadio('4 stars');
    await pressButton('Send review');

    await screen.findByText('Thank you');
    expect(server.findRequests('POST /reviews')[0].body.tableToken).toBe(TABLE_TOKEN);
  });

  test('is handled once, however many frames show it', async () => {
    const { adapters, openScanner, restaurantId, server, tableUrl } = await createScannerApp();
    const endDelay = server.delayRequests(`GET /restaurants/${restaurantId}`);
    await openScanner();

    await scanCode(tableUrl);
    await screen.findByText('Opening the menu…');
    await scanCode(tableUrl);
    endDelay();

    await screen.findByText(DISH_NAME);
    expect(adapters.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  test('works again after going back', async () => {
    const { openScanner, tableUrl } = await createScannerApp();
    await openScanner();
    await scanCode(tableUrl);
    await pressButton('Back');

    await scanCode(tableUrl);

    expect(await screen.findByText(DISH_NAME)).toBeVisible();
  });

  test('opens nothing once the diner has left the scanner', async () => {
    const { adapters, openScanner, restaurantId, server, tableUrl } = await createScannerApp();
    const endDelay = server.delayRequests(`GET /restaurants/${restaurantId}`);
    await openScanner();
    await scanCode(tableUrl);

    await openTab('Settings');
    endDelay();

    await waitFor(async () =>
      expect((await adapters.keyValueStore.getAllKeys()).join()).toContain(restaurantId),
    );
    expect(screen.getByText('Language')).toBeVisible();
    expect(adapters.haptics.signalSuccess).not.toHaveBeenCalled();
  });

  test('opens a cached menu offline', async () => {
    const { openScanner, server, tableUrl } = await createScannerApp();
    await openScanner();
    await scanCode(tableUrl);
    await screen.findByText(DISH_NAME);
    server.dropRequests();
    await openScanner();

    await scanCode(tableUrl);

    expect(await screen.findByText(DISH_NAME)).toBeVisible();
  });

  test('opens straight after a foreign code', async () => {
    const { openScanner, tableUrl } = await createScannerApp();
    await openScanner();
    await scanCode('WIFI:S:Choyxona;;');

    await scanCode(tableUrl);

    expect(await screen.findByText(DISH_NAME)).toBeVisible();
  });
});

describe('messages', () => {
  test('a link on another origin is not a restaurant code', async () => {
    const { openScanner, restaurantId } = await createScannerApp();
    await openScanner();

    await scanCode(`https://other.example/r/${restaurantId}`);

    expect(await screen.findByText(FOREIGN_CODE_MESSAGE)).toBeVisible();
  });

  test('an unknown restaurant is not found', async () => {
    const { openScanner, server } = await createScannerApp();
    await openScanner();

    await scanCode(`${server.url}/r/${randomUUID()}`);

    expect(await screen.findByRole('alert', { name: 'Restaurant not found' })).toBeVisible();
  });

  test('an uncached restaurant needs a connection', async () => {
    const { openScanner, server, tableUrl } = await createScannerApp();
    server.dropRequests();
    await openScanner();

    await scanCode(tableUrl);

    expect(await screen.findByRole('alert', { name: 'Connect to open this place' })).toBeVisible();
  });

  test('a failed code is tried again only after its message has gone', async () => {
    const { adapters, openScanner, restaurantId, server, tableUrl } = await createScannerApp();
    const route = `GET /restaurants/${restaurantId}`;
    const endFault = server.failRequests(route);
    await openScanner();
    await scanCode(tableUrl);
    await screen.findByRole('alert');
    await scanCode(tableUrl);
    expect(screen.getByRole('alert')).toBeVisible();
    endFault();

    await act(async () => adapters.clock.advanceBy(4000));
    await scanCode(tableUrl);

    await screen.findByText(DISH_NAME);
    expect(
      server.findRequests(route).filter(({ response }) => response?.status === 500),
    ).toHaveLength(1);
  });
});
