import { act, screen } from '@testing-library/react-native';
import { pressButton } from './interactions';

/**
 * Defines the tests of a screen's loading, error and offline states.
 * @param {object} options
 * @param {() => Promise<object>} options.prepareApp Resolves to a test app with `openScreen()`.
 * @param {(app: object) => string} options.getRoute The request that the screen depends on.
 * @param {string} options.contentText A text of the loaded screen.
 */
export function testLoadStates({ prepareApp, getRoute, contentText }) {
  test('a skeleton shows while the screen loads', async () => {
    const app = await prepareApp();
    app.server.delayRequests(getRoute(app));

    await app.openScreen();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('a failed load gives its cause and can be retried', async () => {
    const app = await prepareApp();
    const endFault = app.server.failRequests(getRoute(app));
    await app.openScreen();
    await screen.findByText('Could not load this');
    await screen.findByText(/The server has a problem/);
    endFault();

    await pressButton('Retry');

    expect(await screen.findByText(contentText)).toBeVisible();
  });

  test('offline, the content stays under a banner', async () => {
    const { adapters, server, openScreen } = await prepareApp();
    await openScreen();
    await screen.findByText(contentText);
    server.dropRequests();

    await act(async () => adapters.network.emitConnect());

    expect(await screen.findByText(/^Offline — showing saved data/)).toBeVisible();
    expect(screen.getByText(contentText)).toBeVisible();
  });
}
