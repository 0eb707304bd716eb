import { createRequire } from 'node:module';
import { LOOPBACK_ADDRESS } from './network.mjs';
import { startProcess } from './processes.mjs';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps the Expo CLI from using the internet. */
export const OFFLINE_EXPO_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Returns the variables that the dev entry point reads. */
export function getAppVariables({ serverUrl, tileServerUrl, demoTables }) {
  return {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    EXPO_PUBLIC_TILE_SERVER_URL: tileServerUrl,
    EXPO_PUBLIC_DEMO_TABLES: JSON.stringify(demoTables),
  };
}

/** Starts Expo on the dev entry point, attached to this terminal. It needs no internet access. */
export function startExpo({ publicHost, port, appVariables }) {
  const hostFlag = publicHost === LOOPBACK_ADDRESS ? '--localhost' : '--lan';
  return startProcess(process.execPath, [EXPO_CLI_PATH, 'start', 'dev', hostFlag, '--port', port], {
    env: {
      ...OFFLINE_EXPO_VARIABLES,
      ...appVariables,
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
      EXPO_UNSTABLE_HEADLESS: '1',
      // Lazy bundles are addressed relative to dev/, and the app's modules are outside it.
      EXPO_NO_METRO_LAZY: '1',
    },
  });
}
