import sharp from 'sharp';
import { SOLID_PATTERN } from '../materials.mjs';
import { createDocument, createElement } from '../svg.mjs';
import { applyMaterial, getMaterialMargin } from './lighting.mjs';

/** Pixels of the drawing per pixel of the bitmap in which a shape is measured. */
const MEASUREMENT_STEP = 8;

/** Returns the RGBA pixels of `markup`, whose origin is the centre of the bitmap. */
export async function rasterizeDrawing(markup, width, height) {
  const canvas = { left: -width / 2, top: -height / 2, width, height };
  const images = await Promise.all(
    [...markup.matchAll(SOLID_PATTERN)].map(([, material, content]) =>
      renderSolid(content, JSON.parse(decodeURIComponent(material)), canvas),
    ),
  );
  return rasterizeRegion(
    markup.replaceAll(SOLID_PATTERN, () => images.shift()),
    canvas,
  );
}

function rasterizeRegion(markup, bounds, scale) {
  return sharp(Buffer.from(createDocument(markup, bounds, scale)))
    .raw()
    .toBuffer();
}

/** Returns an image element that shows `content` with `material` applied. */
async function renderSolid(content, material, canvas) {
  const bounds = await measureBounds(content, canvas, getMaterialMargin(material));
  const { left, top, width, height } = bounds;
  const pixels = applyMaterial(await rasterizeRegion(content, bounds), bounds, material);
  const png = await sharp(pixels, { raw: { width, height, channels: 4 } })
    .png({ compressionLevel: 1 })
    .toBuffer();
  return createElement('image', {
    x: left,
    y: top,
    width,
    height,
    href: `data:image/png;base64,${png.toString('base64')}`,
  });
}

async function measureBounds(content, canvas, margin) {
  const pixels = await rasterizeRegion(content, canvas, 1 / MEASUREMENT_STEP);
  const columnCount = canvas.width / MEASUREMENT_STEP;
  const columns = new Set();
  const rows = new Set();
  for (let index = 0; index < pixels.length / 4; index++) {
    if (pixels[4 * index + 3] === 0) continue;
    columns.add(index % columnCount);
    rows.add(Math.floor(index / columnCount));
  }
  const getStart = (indexes) => Math.min(...indexes) * MEASUREMENT_STEP - margin;
  const getEnd = (indexes) => (Math.max(...indexes) + 1) * MEASUREMENT_STEP + margin;
  return {
    left: canvas.left + getStart(columns),
    top: canvas.top + getStart(rows),
    width: getEnd(columns) - getStart(columns),
    height: getEnd(rows) - getStart(rows),
  };
}
