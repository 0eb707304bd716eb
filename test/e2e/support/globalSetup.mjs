// Builds what the Chromium tests share. Each step is skipped when its variable names a result.
import fs from 'node:fs';
import path from 'node:path';
import { ensureDemoData } from '../../../dev/launcher/demoData.mjs';
import { BUILD_DIRECTORY } from '../../../dev/launcher/paths.mjs';
import { exportPreview } from '../../../dev/launcher/previewExport.mjs';
import { startPreviewServer } from '../../../dev/launcher/previewServer.mjs';
import { buildServer } from '../../../dev/launcher/server.mjs';
import { startTileServer } from '../../../dev/tileServer/index.mjs';

async function seedDemoData(executablePath) {
  const dataDirectory = path.join(BUILD_DIRECTORY, 'demo-data');
  fs.rmSync(dataDirectory, { recursive: true, force: true });
  await ensureDemoData({ executablePath, dataDirectory });
  return dataDirectory;
}

export default async function prepareTestRun() {
  const { env } = process;
  env.E2E_SERVER_EXECUTABLE ??= await buildServer();
  env.E2E_DEMO_DIRECTORY ??= await seedDemoData(env.E2E_SERVER_EXECUTABLE);
  env.E2E_PREVIEW_DIRECTORY ??= exportPreview(path.join(BUILD_DIRECTORY, 'preview'));

  const previewServer = await startPreviewServer(env.E2E_PREVIEW_DIRECTORY);
  env.E2E_PREVIEW_URL = previewServer.url;

  const tileServer = await startTileServer();
  env.E2E_TILE_SERVER_URL = tileServer.url;

  return () => {
    previewServer.stop();
    tileServer.stop();
  };
}
