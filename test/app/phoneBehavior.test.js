// What the shared components must do on a phone and a browser cannot show.
import { randomUUID } from 'node:crypto';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { fillField, openTab, pressButton } from '../support/interactions';
import { prepareManagerScreen } from '../support/managerScreen';
import { createTestApp } from '../support/testApp';

async function openSettingsRow(name) {
  const app = await createTestApp();
  await app.launch();
  await openTab('Settings');
  await pressButton(name);
  return app;
}

const queryDarkOption = () => screen.queryByLabelText('Dark', { includeHiddenElements: true });

test("VoiceOver's escape gesture closes a sheet", async () => {
  await openSettingsRow(/Theme/);

  await fireEventAsync(queryDarkOption(), 'accessibilityEscape');

  expect(queryDarkOption()).not.toBeOnTheScreen();
});

test('an app link closes an open sheet', async () => {
  const { adapters } = await openSettingsRow(/Theme/);
  await screen.findByLabelText('Dark');

  await act(async () => adapters.appLinks.emitUrl(`piyola://r/${randomUUID()}`));

  await screen.findByText('Restaurant not found');
  expect(queryDarkOption()).not.toBeOnTheScreen();
});

test('a dialog is confined to the space above the keyboard', async () => {
  const { openScreen } = await prepareManagerScreen('Tables');
  await openScreen();
  const readOpenKeyboard = (selectState) => selectState({ height: 260 });

  await useKeyboardState.withImplementation(readOpenKeyboard, async () => {
    await pressButton('Add a range');

    expect(screen.getByTestId('modal-wrapper')).toHaveStyle({ marginBottom: 260 });
  });
});

test('a field error is announced on iOS, which has no live regions', async () => {
  const { announceForAccessibilityWithOptions } = AccessibilityInfo;
  await openSettingsRow(/Manager sign-in/);
  await fillField('E-mail', 'aziz@piyola.test');

  await pressButton('Sign in');

  const { children: message } = (await screen.findByRole('alert')).props;
  const expectedCalls = Platform.OS === 'ios' ? [[message, { queue: true }]] : [];
  await waitFor(() =>
    expect(announceForAccessibilityWithOptions.mock.calls).toEqual(expectedCalls),
  );
});
