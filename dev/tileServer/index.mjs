// Stands in for the Yandex Tiles API in development and in the Chromium tests.
import { once } from 'node:events';
import express from 'express';
import sharp from 'sharp';
import { LOOPBACK_ADDRESS } from '../launcher/network.mjs';
import { drawTile } from './drawTile.mjs';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="264" height="84" viewBox="0 0 88 28">
  <rect y="6" width="80" height="22" rx="6" fill="#FFFFFF" opacity="0.85"/>
  <text x="40" y="21" text-anchor="middle" font-family="sans-serif" font-size="11" fill="#555555">Sketch map</text>
</svg>`;

async function sendImage(response, svg) {
  const image = await sharp(Buffer.from(svg)).png().toBuffer();
  response.set('Cache-Control', 'max-age=3600').type('png').send(image);
}

export async function startTileServer({ bindHost = LOOPBACK_ADDRESS, publicHost = bindHost } = {}) {
  const httpServer = express()
    .get(['/', '/logo.png'], (_request, response) => sendImage(response, LOGO_SVG))
    .get(/^\/\d+\/(?<x>\d{1,7})\/(?<y>\d{1,7})\.png$/, ({ params }, response) =>
      sendImage(response, drawTile(Number(params.x), Number(params.y))),
    )
    .listen(0, bindHost);
  await once(httpServer, 'listening');

  return {
    url: `http://${publicHost}:${httpServer.address().port}`,
    stop: () => httpServer.close().closeAllConnections(),
  };
}
