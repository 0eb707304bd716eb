import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths.mjs';

/** Writes the browser preview to `outputDirectory` as static files, and returns that path. */
export function exportPreview(outputDirectory) {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return outputDirectory;
}
