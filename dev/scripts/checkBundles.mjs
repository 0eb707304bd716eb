// Exports the Android and iOS bundles, prints their largest parts, and fails when one holds a
// development module.
import fs from 'node:fs';
import path from 'node:path';
import { OFFLINE_EXPO_VARIABLES } from '../launcher/expo.mjs';
import { BUILD_DIRECTORY } from '../launcher/paths.mjs';
import { runCommand } from '../launcher/processes.mjs';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'bundles');
const DEVELOPMENT_MODULE = /^\/?(bench|dev|test|node_modules\/react-native-web)\//;
const PRINTED_PART_COUNT = 15;

// The Hermes compiler has no build for Linux on Arm, hence --no-bytecode.
await runCommand(
  'npx',
  ['expo', 'export', '--no-bytecode', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { env: { ...OFFLINE_EXPO_VARIABLES, EXPO_PUBLIC_SERVER_URL: 'https://piyola.example' } },
);

const readOutputFile = (fileName) => fs.readFileSync(path.join(OUTPUT_DIRECTORY, fileName));
const formatSize = (byteCount) => `${Math.round(byteCount / 1024)} KB`;

/** Returns a module's package or, for the app's own code, its top-level directory. */
function getPartName(source) {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? `./${source.split('/')[1]}`;
}

/** Metro wraps each module in a `__d(` call, in the order of `sources`, after the polyfills. */
function listLargestParts(code, sources) {
  const moduleCodes = code.split(/^(?=__d\()/m).slice(1);
  const byteCounts = new Map();
  sources.slice(-moduleCodes.length).forEach((source, index) => {
    const name = getPartName(source);
    byteCounts.set(name, (byteCounts.get(name) ?? 0) + Buffer.byteLength(moduleCodes[index]));
  });
  return [...byteCounts].sort((first, second) => second[1] - first[1]).slice(0, PRINTED_PART_COUNT);
}

const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = JSON.parse(readOutputFile(`${bundle}.map`));
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentModules.join(', ')}`);
  }

  const code = readOutputFile(bundle);
  const assetByteCount = assets.reduce((sum, asset) => sum + readOutputFile(asset.path).length, 0);
  console.log(
    `${platform}: ${formatSize(code.length)} in ${sources.length} modules, none for development; ` +
      `${formatSize(assetByteCount)} in ${assets.length} assets`,
  );
  for (const [name, byteCount] of listLargestParts(code.toString(), sources)) {
    console.log(`${formatSize(byteCount).padStart(10)}  ${name}`);
  }
}
