import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { memoizeByArguments } from '../memoize.mjs';
import { createRandom } from '../random.mjs';
import { drawCloth } from './cloth.mjs';
import { DISHES } from './dishes/index.mjs';
import { LAYOUTS } from './layouts.mjs';
import { rasterizeDrawing } from './raster/rasterize.mjs';
import { joinContent } from './svg.mjs';
import { VESSELS } from './vessels.mjs';

const DISH_SIZE = 1000;
/** Width and height. It covers every layout. */
const CLOTH_SIZE = [1200, 800];
const JPEG_OPTIONS = { quality: 92, chromaSubsampling: '4:4:4', optimiseCoding: false };
const RASTERIZER_DIRECTORY = new URL('raster/', import.meta.url);
const RASTERIZER_SOURCE = fs
  .readdirSync(RASTERIZER_DIRECTORY)
  .map((name) => fs.readFileSync(new URL(name, RASTERIZER_DIRECTORY), 'utf8'))
  .join('');

/**
 * Returns `renderPhoto({layout, dishes, ceramic, cloth})`, which resolves with a JPEG.
 *
 * Each cloth, vessel and food is rasterised once, and photos are composited from those bitmaps.
 * A JPEG is cached in `cacheDirectory` under the hash of its SVG, its layout and the rasteriser.
 */
export function createPhotoRenderer(cacheDirectory) {
  const getClothSprite = memoizeByArguments((cloth) =>
    createSprite(...CLOTH_SIZE, drawCloth(createRandom(cloth), cloth, ...CLOTH_SIZE)),
  );
  const getVesselSprite = memoizeByArguments((vessel, ceramic) =>
    createSprite(DISH_SIZE, DISH_SIZE, VESSELS[vessel]({ ceramic, random: createRandom(vessel) })),
  );
  const getFoodSprite = memoizeByArguments((dish) =>
    createSprite(DISH_SIZE, DISH_SIZE, DISHES[dish].drawFood(createRandom(dish))),
  );
  fs.mkdirSync(cacheDirectory, { recursive: true });

  return async function renderPhoto({ layout, dishes, ceramic, cloth }) {
    const { width, height, slots } = LAYOUTS[layout];
    const background = getClothSprite(cloth);
    // The main dish is composited last, so nothing covers it.
    const layers = dishes
      .map((dish, index) =>
        [getVesselSprite(DISHES[dish].vessel, ceramic), getFoodSprite(dish)].map((sprite) => ({
          sprite,
          slot: slots[index],
        })),
      )
      .reverse()
      .flat();

    const cacheKey = hashText(
      JSON.stringify([
        JPEG_OPTIONS,
        [background.hash, width, height],
        layers.map(({ sprite, slot }) => [sprite.hash, slot]),
      ]),
    );
    const cachePath = path.join(cacheDirectory, `${cacheKey}.jpg`);
    if (fs.existsSync(cachePath)) return fs.readFileSync(cachePath);

    const overlays = await Promise.all(layers.map((layer) => createOverlay(layer, width, height)));
    const jpeg = await (
      await background.loadImage()
    )
      .extract({ left: 0, top: 0, width, height })
      .composite(overlays)
      .jpeg(JPEG_OPTIONS)
      .toBuffer();
    // Renaming is atomic, so an interrupted run leaves no truncated cache entry.
    const temporaryPath = `${cachePath}.${process.pid}`;
    fs.writeFileSync(temporaryPath, jpeg);
    fs.renameSync(temporaryPath, cachePath);
    return jpeg;
  };
}

function hashText(text) {
  return createHash('sha256').update(text).digest('hex');
}

/** Creates a drawing that is rasterised on the first call of `loadImage`. */
function createSprite(width, height, content) {
  const markup = joinContent(content);
  let pixels;
  async function loadImage() {
    pixels ??= rasterizeDrawing(markup, width, height);
    return sharp(await pixels, { raw: { width, height, channels: 4 } });
  }
  return { hash: hashText(RASTERIZER_SOURCE + markup), loadImage };
}

/** Scales a sprite into its slot. It is cropped to the photo, as sharp requires of an overlay. */
async function createOverlay({ sprite, slot: [x, y, scale] }, photoWidth, photoHeight) {
  const size = Math.round(DISH_SIZE * scale);
  const spriteLeft = Math.round(x + (photoWidth - size) / 2);
  const spriteTop = Math.round(y + (photoHeight - size) / 2);
  const left = Math.max(spriteLeft, 0);
  const top = Math.max(spriteTop, 0);
  const width = Math.min(spriteLeft + size, photoWidth) - left;
  const height = Math.min(spriteTop + size, photoHeight) - top;
  const input = await (
    await sprite.loadImage()
  )
    .resize(size, size, { kernel: 'cubic' })
    .extract({ left: left - spriteLeft, top: top - spriteTop, width, height })
    .raw()
    .toBuffer();
  return { input, raw: { width, height, channels: 4 }, left, top };
}
