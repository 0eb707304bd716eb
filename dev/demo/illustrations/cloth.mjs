import { mapRange, scatterPositions } from './geometry.mjs';
import {
  createDefinition,
  createElement,
  createRadialGradient,
  drawPath,
  drawSoftSpot,
  drawStroke,
} from './svg.mjs';

/** The ground colour, then the colours of the nested medallions from the outermost inwards. */
const PALETTES = {
  crimson: ['#6e1020', '#961c2c', '#4c0c1e', '#b8683c', '#6e1020', '#c9a988'],
  indigo: ['#151f48', '#24407c', '#101838', '#5f83ad', '#7c2438', '#b9b4a4'],
  emerald: ['#0e3a30', '#1a5c46', '#0a2a26', '#8f8a40', '#6c1e2c', '#b8b08c'],
  saffron: ['#9c5a14', '#bd7e22', '#70241a', '#c9a468', '#25484c', '#bd7e22'],
  plum: ['#3c1438', '#642352', '#2a0e2c', '#a05670', '#23505c', '#c0a08c'],
  teal: ['#0f4450', '#1c6a74', '#0c303f', '#7da8a0', '#a0502c', '#cbb892'],
};
const MEDALLION_SIZES = [1, 0.78, 0.56, 0.42, 0.2];
const REPEAT_WIDTH = 264;
const REPEAT_HEIGHT = 420;
const THREAD_WIDTH = 2;
const THREADS_PER_BUNDLE = 6;

/** Draws ikat. Its warp is dyed in bundles that shift on the loom, which feathers every edge. */
export function drawCloth(random, cloth, width, height) {
  const [groundColor, ...medallionColors] = PALETTES[cloth];
  const bundleWidth = THREAD_WIDTH * THREADS_PER_BUNDLE;
  const threads = mapRange(Math.ceil(width / bundleWidth), (bundleIndex) => {
    const bundleShift = random.nextOffset(9);
    return mapRange(THREADS_PER_BUNDLE, (threadIndex) => ({
      x: bundleIndex * bundleWidth + threadIndex * THREAD_WIDTH - width / 2,
      phase: (bundleIndex * bundleWidth) / REPEAT_WIDTH,
      shift: bundleShift + random.nextOffset(9),
    }));
  }).flat();

  const rowCount = 2 * Math.ceil(height / REPEAT_HEIGHT) + 1;
  function getDyedSegments({ x, phase, shift }, size) {
    return mapRange(rowCount, (rowIndex) => {
      const axisDistance = 2 * Math.abs(((phase + rowIndex / 2) % 1) - 0.5);
      const length = (0.92 * size - axisDistance) * REPEAT_HEIGHT;
      const centerY = (rowIndex * REPEAT_HEIGHT - height) / 2 + shift;
      const top = Math.round(centerY - length / 2);
      const bottom = Math.round(centerY + length / 2 + random.nextOffset(8));
      return length > 0 ? `M${x} ${top}V${bottom}h${THREAD_WIDTH}V${top}Z` : '';
    }).join('');
  }

  const fillCanvas = (fill) =>
    createElement('rect', { x: -width / 2, y: -height / 2, width, height, fill });
  const weave = createDefinition(
    'pattern',
    { width: 4, height: 4, patternUnits: 'userSpaceOnUse' },
    drawStroke('M0 1h1M2 3h1', '#00000030', 1.4),
  );
  return [
    fillCanvas(groundColor),
    MEDALLION_SIZES.map((size, index) =>
      drawPath(
        threads.map((thread) => getDyedSegments(thread, size)).join(''),
        medallionColors[index],
      ),
    ),
    // A layer of the ground colour lowers the contrast, so the food stands out.
    fillCanvas(`${groundColor}50`),
    fillCanvas(weave),
    scatterPositions(random, 6, width / 2).map(({ x, y }) => [
      drawSoftSpot({ x, y, angle: -58 }, 520, 44, '#ffffff', 0.07),
      drawSoftSpot({ x: x + 44, y: y + 24, angle: -58 }, 520, 44, '#000000', 0.22),
    ]),
    fillCanvas(
      createRadialGradient({ 30: '#00000000', 100: '#00000058' }, { cx: 0.35, cy: 0.3, r: 0.9 }),
    ),
  ];
}
