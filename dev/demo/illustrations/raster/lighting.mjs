// Lights a flat shape from the top left. SVG filters can do the same, but librsvg takes several
// seconds per dish for them, and their 8-bit height maps leave contour lines.
import { parseColor } from '../colors.mjs';
import { SHADOW_COLOR } from '../materials.mjs';
import { blurField, getNoiseTile, sampleNoise } from './fields.mjs';

const LIGHT_DIRECTION = { x: -0.45, y: -0.54, z: 0.711 };
/** The unit vector halfway between the light and the viewer. */
const HALF_VECTOR = { x: -0.243, y: -0.292, z: 0.925 };
/** Red varies least with the light, which keeps the shaded side warm. */
const SHADE_CONTRAST = [0.36, 0.56, 0.8];
const LIGHT_CONTRAST = 0.8;
const HIGHLIGHT_RGB = parseColor('#fff8ea');
const SHADOW_RGB = parseColor(SHADOW_COLOR);
const NOISE_CHANNELS = { displacementX: 0, displacementY: 1, bump: 2, mottle: 3 };

/** Returns the transparent margin that `applyMaterial` needs around a shape. */
export function getMaterialMargin({ bevel, distortion, shadow }) {
  return Math.ceil(Math.max(bevel, 2.6 * shadow) + 0.3 * distortion + 2);
}

/**
 * Returns the RGBA pixels of a shape with its texture, lighting and shadow.
 * `bounds` is `{left, top, width, height}` in the drawing, so each shape gets different noise.
 */
export function applyMaterial(flatPixels, bounds, material) {
  const noise = getNoiseTile(material.frequency);
  const colors = distortShape(flatPixels, bounds, noise, material.distortion);
  const coverage = new Float32Array(bounds.width * bounds.height);
  const brightness = new Float32Array(coverage.length);
  for (let index = 0; index < coverage.length; index++) {
    coverage[index] = colors[4 * index + 3];
    brightness[index] = colors[4 * index + 1];
  }
  const dome = blurField(coverage, bounds.width, material.bevel);
  const surface = { ...bounds, noise, colors, coverage, brightness, dome };
  lightSurface(surface, buildHeightMap(surface, material), material);
  return addShadow(surface, material.shadow);
}

function clampUnit(value) {
  return Math.min(1, Math.max(0, value));
}

/** Returns premultiplied RGBA from 0 to 1, sampled bilinearly at points displaced by the noise. */
function distortShape(pixels, { left, top, width, height }, noise, distortion) {
  const colors = new Float32Array(pixels.length);
  function addSample(target, source, weight) {
    const alpha = (weight * pixels[source + 3]) / 255;
    if (alpha === 0) return;
    for (let channel = 0; channel < 3; channel++)
      colors[target + channel] += (alpha * pixels[source + channel]) / 255;
    colors[target + 3] += alpha;
  }
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const sourceX =
        x + distortion * sampleNoise(noise, left + x, top + y, NOISE_CHANNELS.displacementX);
      const sourceY =
        y + distortion * sampleNoise(noise, left + x, top + y, NOISE_CHANNELS.displacementY);
      if (sourceX < 0 || sourceY < 0 || sourceX >= width - 1 || sourceY >= height - 1) continue;
      const column = Math.floor(sourceX);
      const row = Math.floor(sourceY);
      const weightX = sourceX - column;
      const weightY = sourceY - row;
      const source = 4 * (row * width + column);
      const target = 4 * (y * width + x);
      addSample(target, source, (1 - weightX) * (1 - weightY));
      addSample(target, source + 4, weightX * (1 - weightY));
      addSample(target, source + 4 * width, (1 - weightX) * weightY);
      addSample(target, source + 4 * width + 4, weightX * weightY);
    }
  }
  return colors;
}

function buildHeightMap({ left, top, width, height, noise, brightness, coverage, dome }, material) {
  const heights = blurField(brightness, width, 2);
  // Dividing by the blurred coverage keeps the outline of the shape out of the relief.
  const weights = blurField(coverage, width, 2);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      heights[index] =
        (material.relief * heights[index]) / (weights[index] + 0.001) +
        material.height * dome[index] +
        material.bump * sampleNoise(noise, left + x, top + y, NOISE_CHANNELS.bump);
    }
  }
  return heights;
}

/** Applies the tints and Blinn-Phong shading to `colors`, in place. */
function lightSurface(
  { left, top, width, height, noise, colors, coverage, dome },
  heights,
  { mottle, edge, gloss },
) {
  const [mottleRgb, mottleCoverage] = [parseColor(mottle[0]), mottle[1]];
  const [edgeRgb, edgeOpacity] = [parseColor(edge[0]), edge[1]];
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const index = y * width + x;
      const alpha = coverage[index];
      if (alpha === 0) continue;
      const normalX = heights[index - 1] - heights[index + 1];
      const normalY = heights[index - width] - heights[index + width];
      const diffuse = getCosine(normalX, normalY, LIGHT_DIRECTION) - LIGHT_DIRECTION.z;
      const specular = gloss * getHighlight(getCosine(normalX, normalY, HALF_VECTOR));
      const mottleNoise = sampleNoise(noise, left + x, top + y, NOISE_CHANNELS.mottle);
      const mottleWeight = clampUnit(2.2 * mottleNoise + 3 * mottleCoverage - 1);
      const edgeWeight = clampUnit(2 * edgeOpacity * (1 - dome[index]));
      for (let channel = 0; channel < 3; channel++) {
        let value = colors[4 * index + channel] / alpha;
        value += (mottleRgb[channel] - value) * mottleWeight;
        value += (edgeRgb[channel] - value) * edgeWeight;
        value = clampUnit(
          value * (1 + (diffuse < 0 ? SHADE_CONTRAST[channel] : LIGHT_CONTRAST) * diffuse),
        );
        value += (HIGHLIGHT_RGB[channel] - value) * specular;
        colors[4 * index + channel] = value * alpha;
      }
    }
  }
}

/** Returns the cosine between the normal `(normalX, normalY, 1)` and a unit vector. */
function getCosine(normalX, normalY, { x, y, z }) {
  return (normalX * x + normalY * y + z) / Math.sqrt(normalX * normalX + normalY * normalY + 1);
}

/** Returns a narrow highlight over a faint, broad one. */
function getHighlight(cosine) {
  const narrow = clampUnit(1 - (1 - cosine) / 0.022);
  const broad = clampUnit(1 - (1 - cosine) / 0.08);
  return 0.82 * narrow * narrow * (3 - 2 * narrow) + 0.16 * broad * broad;
}

/** Returns 8-bit straight RGBA: the surface over its cast shadow and its contact shadow. */
function addShadow({ width, colors, coverage }, offset) {
  const penumbra = blurField(coverage, width, 0.8 * offset);
  const shift = offset * width + Math.round(0.8 * offset);
  const pixels = new Uint8ClampedArray(colors.length);
  for (let index = shift; index < coverage.length; index++) {
    const shadowAlpha =
      (0.5 * penumbra[index - shift] + 0.5 * penumbra[index]) * (1 - coverage[index]);
    const alpha = coverage[index] + shadowAlpha;
    if (alpha < 0.002) continue;
    for (let channel = 0; channel < 3; channel++) {
      pixels[4 * index + channel] =
        (255 * (colors[4 * index + channel] + SHADOW_RGB[channel] * shadowAlpha)) / alpha;
    }
    pixels[4 * index + 3] = 255 * alpha;
  }
  return pixels;
}
