import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import MapKitView from 'react-native-maps';
import { WebView } from 'react-native-webview';
import { openTab, pressButton } from '../support/interactions';
import { createTestApp } from '../support/testApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
// jest-expo has no working mock of these libraries' native modules.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-maps', () => require('../fakes/nativeMaps'));
jest.mock('react-native-webview', () => require('../fakes/webView'));
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
  getForegroundPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

test("the production entry runs on the phone's adapters", async () => {
  const { server } = await createTestApp();
  server.database.addRestaurant({ name: 'Chorsu Somsa' });
  process.env.EXPO_PUBLIC_SERVER_URL = `${server.url}/`;
  require('../../index');
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);
  await pressButton('Continue');
  await screen.findByText('Chorsu Somsa');
  await openTab('Map');

  await screen.findByText('Turn on location to see places near you');
  expect(screen.UNSAFE_getAllByType(Platform.OS === 'ios' ? MapKitView : WebView)).toHaveLength(1);
});
