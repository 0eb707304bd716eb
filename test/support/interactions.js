// What a user does. Each function waits for its element to appear.
import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../hooks/useDoubleTapGuard';

export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name) => pressControl('button', name);

export const pressRadio = (name) => pressControl('radio', name);

export async function pressDialogButton(name) {
  const dialog = (await screen.findAllByTestId('dialog')).at(-1);
  await fireEventAsync.press(await within(dialog).findByRole('button', { name }));
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name) {
  const bar = await screen.findByTestId('bottom-navigation-bar');
  // Paper's tab bar ignores presses until it has been measured.
  await fireEventAsync(bar, 'layout', { nativeEvent: { layout: { width: 400, height: 80 } } });
  await fireEventAsync.press(within(bar).getByLabelText(name));
}

/** Advances the fake clock past `DOUBLE_TAP_INTERVAL_MS`. */
export async function expireDoubleTapGuard({ clock }) {
  await act(async () => clock.advanceBy(DOUBLE_TAP_INTERVAL_MS));
}

/** Switches to another app, such as the system settings, and back. */
export async function returnFromBackground(adapters) {
  await act(async () => adapters.appState.emitForeground(false));
  await act(async () => adapters.appState.emitForeground(true));
}
