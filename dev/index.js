import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { devSettings } from './devSettings';
import { tileSource } from './standIns/tileSource';

const platformModule = Platform.OS === 'web' ? require('./standIns') : require('../adapters');
const adapters = { ...platformModule.adapters, tileSource };

function DevRoot() {
  return <App adapters={adapters} serverUrl={devSettings.serverUrl} />;
}

registerRootComponent(DevRoot);
