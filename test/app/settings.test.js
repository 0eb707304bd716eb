import { screen } from '@testing-library/react-native';
import { darkTheme } from '../../constants/theme';
import { openTab, pressButton, pressRadio } from '../support/interactions';
import { createTestApp } from '../support/testApp';

async function openSettings() {
  const app = await createTestApp();
  await app.launch();
  await openTab('Settings');
  return app;
}

test('onboarding preselects the language of the phone', async () => {
  const { adapters, launch } = await createTestApp({ settings: null });
  adapters.getLocales.mockReturnValue([{ languageCode: 'de' }, { languageCode: 'uz' }]);

  await launch();

  expect(screen.getByRole('radio', { name: 'Oʻzbekcha' })).toBeChecked();
});

test('corrupt settings lead to onboarding', async () => {
  const { adapters, launch } = await createTestApp();
  await adapters.keyValueStore.setItem('settings', '{"vers');

  await launch();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeVisible();
});

test('the chosen language survives a restart', async () => {
  const { launch } = await openSettings();
  await pressButton(/Language/);
  await pressRadio('Qaraqalpaqsha');

  await launch();
  await openTab('Sazlawlar');

  expect(screen.getByText('Qaraqalpaqsha')).toBeVisible();
});

test('the dark theme applies at once', async () => {
  await openSettings();

  await pressButton(/Theme/);
  await pressRadio('Dark');

  expect(screen.getByText('Language')).toHaveStyle({ color: darkTheme.colors.textPrimary });
});

test('a setting that cannot be stored is reported', async () => {
  const { adapters } = await openSettings();
  jest.spyOn(adapters.keyValueStore, 'setItem').mockRejectedValue(new Error('disk is full'));

  await pressButton(/Theme/);
  await pressRadio('Dark');

  expect(await screen.findByText(/Could not save on this phone/)).toBeVisible();
});

test('settings show the app version', async () => {
  await openSettings();

  expect(screen.getByText(/^Piyola \d+\.\d+\.\d+$/)).toBeVisible();
});

test('the Privacy page says what leaves the phone', async () => {
  await openSettings();

  await pressButton('Privacy');

  expect(await screen.findByText(/Yandex sees .* which map area you view/)).toBeOnTheScreen();
  expect(screen.getByText(/search for places goes to our server/)).toBeOnTheScreen();
});
