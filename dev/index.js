import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { devSettings } from './devSettings';

const { adapters } = Platform.OS === 'web' ? require('./standIns') : require('../adapters');

function DevRoot() {
  return <App adapters={adapters} serverUrl={devSettings.serverUrl} />;
}

registerRootComponent(DevRoot);
