import { once } from 'node:events';
import express from 'express';
import { LOOPBACK_ADDRESS } from './network.mjs';

/** Serves the exported preview in `root`. Any path without a file opens the app. */
export async function startPreviewServer(root) {
  const server = express()
    .use(express.static(root), (_request, response) => response.sendFile('index.html', { root }))
    .listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return { url: `http://${LOOPBACK_ADDRESS}:${server.address().port}`, stop: () => server.close() };
}
