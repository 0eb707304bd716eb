import { addNetworkStateListener } from 'expo-network';
import { Appearance, AppState } from 'react-native';
import { appState } from '../../adapters/appState';
import { appearance } from '../../adapters/appearance';
import { network } from '../../adapters/network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const WIFI = { isConnected: true, type: 'WIFI' };
const CELLULAR = { isConnected: true, type: 'CELLULAR' };
const DISCONNECTED = { isConnected: false, type: 'NONE' };

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the app state %s gives isForeground %s', (state, expectedIsForeground) => {
  const listener = jest.fn();
  appState.subscribeToForeground(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(state);

  expect(listener).toHaveBeenCalledWith(expectedIsForeground);
});

test.each([
  ['an unknown or lost network', [{}, DISCONNECTED], 0],
  ['repeated events of one network', [WIFI, WIFI], 1],
  ['a change of network', [WIFI, CELLULAR], 2],
  ['a network that returns', [WIFI, DISCONNECTED, WIFI], 2],
])('connections are counted for %s', (_title, states, expectedCount) => {
  const listener = jest.fn();
  network.subscribeToConnect(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  states.forEach((state) => emitState(state));

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['app state', appState.subscribeToForeground, AppState.addEventListener],
  ['network', network.subscribeToConnect, addNetworkStateListener],
])('unsubscribing removes the native %s listener', (_title, subscribe, addNativeListener) => {
  const unsubscribe = subscribe(jest.fn());

  unsubscribe();

  expect(addNativeListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('the %s theme sets the colour scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.applyThemePreference(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
