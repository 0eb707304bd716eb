import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { OFFLINE_EXPO_VARIABLES } from './expo.mjs';
import { ROOT_DIRECTORY } from './paths.mjs';

/** Writes the browser preview to `outputDirectory` as static files, and returns that path. */
export function exportPreview(outputDirectory) {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, ...OFFLINE_EXPO_VARIABLES },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return outputDirectory;
}
