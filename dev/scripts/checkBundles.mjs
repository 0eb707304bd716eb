// Exports the Android and iOS bundles, and fails when one holds a development module.
import fs from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY } from '../launcher/paths.mjs';
import { runCommand } from '../launcher/processes.mjs';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'bundles');
const DEVELOPMENT_MODULE = /^\/?(bench|dev|test|node_modules\/react-native-web)\//;

// The Hermes compiler has no build for Linux on Arm, hence --no-bytecode.
await runCommand(
  'npx',
  ['expo', 'export', '--no-bytecode', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    env: {
      EXPO_PUBLIC_SERVER_URL: 'https://piyola.example',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
);

const readJson = (fileName) => JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, fileName)));
const { fileMetadata } = readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentModules.join(', ')}`);
  }
  const kilobytes = Math.round(fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1024);
  console.log(`${platform}: ${sources.length} modules, ${kilobytes} KB, none from dev/ or test/`);
}
