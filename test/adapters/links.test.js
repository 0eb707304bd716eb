import { Linking } from 'react-native';
import { appLinks } from '../../adapters/appLinks';
import { linkOpener } from '../../adapters/linkOpener';

test('opening a URL rejects when no app handles it', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expect(linkOpener.openUrl('yandexmaps://maps')).rejects.toThrow('No Activity found');
});

test("the system settings open on the app's page", async () => {
  await linkOpener.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the initial URL is the one that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('piyola://r/1');

  expect(await appLinks.getInitialUrl()).toBe('piyola://r/1');
});

test('a subscriber receives the URL of each link', () => {
  const listener = jest.fn();
  appLinks.subscribeToUrl(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: 'piyola://r/1' });

  expect(listener).toHaveBeenCalledWith('piyola://r/1');
});
