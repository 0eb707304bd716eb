// A field is a Float32Array with one value per pixel, row by row.
import { memoizeByArguments } from '../../memoize.mjs';
import { createRandom } from '../../random.mjs';

const NOISE_SIZE = 512;
const NOISE_AMPLITUDES = [0.125, 0.054, 0.018, 0.003];

/** Approximates a Gaussian blur with two box blurs per axis. It wraps around the edges. */
export function blurField(field, width, deviation) {
  const radius = Math.round(deviation * 1.15);
  const height = field.length / width;
  return [width, height, width, height].reduce(
    (input, rowLength) => blurAndTranspose(input, rowLength, radius),
    field,
  );
}

function blurAndTranspose(field, rowLength, maxRadius) {
  const rowCount = field.length / rowLength;
  const radius = Math.min(maxRadius, rowLength - 1);
  const weight = 1 / (2 * radius + 1);
  const output = new Float32Array(field.length);
  for (let y = 0; y < rowCount; y++) {
    const rowStart = y * rowLength;
    let sum = 0;
    for (let x = -radius; x <= radius; x++) sum += field[rowStart + wrapIndex(x, rowLength)];
    for (let x = 0; x < rowLength; x++) {
      output[x * rowCount + y] = sum * weight;
      sum += field[rowStart + wrapIndex(x + radius + 1, rowLength)];
      sum -= field[rowStart + wrapIndex(x - radius, rowLength)];
    }
  }
  return output;
}

function wrapIndex(index, length) {
  if (index < 0) return index + length;
  return index < length ? index : index - length;
}

/** Returns a tile of fractal noise, with values from about -0.4 to 0.4. */
export const getNoiseTile = memoizeByArguments((frequency) => {
  const tile = new Float32Array(NOISE_SIZE ** 2);
  NOISE_AMPLITUDES.forEach((amplitude, octaveIndex) => {
    const octave = getNoiseOctave(Math.ceil(0.2 / frequency / 2 ** octaveIndex));
    for (let index = 0; index < tile.length; index++) tile[index] += amplitude * octave[index];
  });
  return tile;
});

/** Returns blurred white noise with a standard deviation of 1. */
const getNoiseOctave = memoizeByArguments((deviation) => {
  const random = createRandom(`noise ${deviation}`);
  const whiteNoise = new Float32Array(NOISE_SIZE ** 2).map(() => random.nextOffset(1));
  // The second blur removes the horizontal and vertical streaks that the first one leaves.
  const octave = blurField(
    blurField(whiteNoise, NOISE_SIZE, 0.8 * deviation),
    NOISE_SIZE,
    0.42 * deviation,
  );
  const variance = octave.reduce((sum, value) => sum + value * value, 0) / octave.length;
  return octave.map((value) => value / Math.sqrt(variance));
});

/** Samples a noise tile at integer coordinates. Each `channel` gives an independent pattern. */
export function sampleNoise(tile, x, y, channel) {
  const mask = NOISE_SIZE - 1;
  return tile[((y + channel * 131) & mask) * NOISE_SIZE + ((x + channel * 197) & mask)];
}
