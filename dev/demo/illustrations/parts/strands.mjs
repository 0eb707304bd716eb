// Small, numerous pieces. They are shaded with offset copies, which is much faster than a filter.
import { darkenColor, lightenColor } from '../colors.mjs';
import {
  getArcOutline,
  getCurveOutline,
  getEllipseOutline,
  mapRange,
  scatterPositions,
} from '../geometry.mjs';
import {
  createRadialGradient,
  drawAt,
  drawCircle,
  drawPath,
  drawSoftSpot,
  drawStroke,
} from '../svg.mjs';

const GRAINS_PER_PATH = 40;

/** Returns the layers of a rounded piece. `size` and `offset` are relative to its width. */
function getShadingLayers(color) {
  const shadowColor = '#7a2e00';
  return [
    { color: `${shadowColor}26`, size: 1.5, offset: 0.3 },
    { color: `${shadowColor}50`, size: 1.12, offset: 0.16 },
    { color: darkenColor(color, 0.15), size: 1, offset: 0 },
    { color, size: 0.8, offset: -0.05 },
    { color: lightenColor(color, 0.16), size: 0.5, offset: -0.11 },
  ];
}

function drawShifted(distance, content) {
  return drawAt({ x: 0.8 * distance, y: distance }, content);
}

/** Draws a glossy tube along `outline`. */
export function drawStrand(random, outline, width, color, lineCap = 'round') {
  const dashes = mapRange(3, () => [random.nextFloat(1, 34), random.nextFloat(8, 60)]).flat();
  const dashAttributes = {
    'stroke-dasharray': dashes.map(Math.round).join(' '),
    'stroke-dashoffset': random.nextFloat(0, 90),
  };
  return [
    getShadingLayers(color).map((layer) =>
      drawShifted(
        layer.offset * width,
        drawStroke(outline, layer.color, layer.size * width, { 'stroke-linecap': lineCap }),
      ),
    ),
    drawShifted(
      -0.17 * width,
      drawStroke(outline, '#fffdf2b0', 0.8 + 0.09 * width, dashAttributes),
    ),
  ];
}

/** Draws a slightly bent strip at each position. */
export function drawStrips(
  random,
  positions,
  { length, width, colors, bend = 0.2, lineCap = 'butt' },
) {
  return positions.map((position) => {
    const outline = getCurveOutline(
      position,
      length * random.nextFloat(0.65, 1.2),
      random.nextOffset(length * bend),
    );
    return drawStrand(
      random,
      outline,
      width * random.nextFloat(0.8, 1.15),
      random.pickItem(colors),
      lineCap,
    );
  });
}

/** Draws an ellipsoid at each position: rice, seeds or berries. */
export function drawGrains(random, positions, { length, width, colors }) {
  const pathCount = Math.max(colors.length, Math.ceil(positions.length / GRAINS_PER_PATH));
  return mapRange(pathCount, (pathIndex) => {
    const grains = positions
      .filter((_, index) => index % pathCount === pathIndex)
      .map((position) => ({ position, scale: random.nextFloat(0.42, 0.56) }));
    const drawLayer = (color, offset, layerLength, layerWidth) => {
      const outlines = grains.map(({ position, scale }) =>
        getEllipseOutline(position, layerLength * scale, layerWidth * scale),
      );
      return drawShifted(offset * width, drawPath(outlines.join(''), color));
    };
    return [
      getShadingLayers(colors[pathIndex % colors.length]).map(({ color, size, offset }) =>
        drawLayer(color, offset, length + (size - 1) * width, size * width),
      ),
      drawLayer('#fffffac0', -0.2, 0.32 * length, 0.2 * width),
    ];
  });
}

/** Draws a nest of long noodles that fills `radius`. */
export function drawNoodles(random, { radius, count, width, colors }) {
  const noodles = mapRange(count, () => {
    const loopRadius = radius * random.nextFloat(0.3, 0.92);
    const [center] = scatterPositions(random, 1, radius - loopRadius);
    const sweepAngle = random.nextFloat(190, 300);
    // The gap in each loop faces the middle of the nest, where the topping covers its ends.
    const outwardAngle = (Math.atan2(center.y, center.x) * 180) / Math.PI;
    const outline = getArcOutline(loopRadius, outwardAngle - sweepAngle / 2, sweepAngle, center);
    return drawStrand(random, outline, width, random.pickItem(colors));
  });
  return drawHeap(radius * 0.96, darkenColor(colors[0], 0.55), noodles);
}

/** Shades `content` as one mound. `baseColor` shows through its gaps. */
export function drawHeap(radius, baseColor, content) {
  const shade = createRadialGradient(
    { 55: '#7a2e0000', 88: '#7a2e0034', 100: '#7a2e0000' },
    { fx: 0.3, fy: 0.27 },
  );
  return [
    drawCircle(radius * 1.1, createRadialGradient({ 82: '#2a0e02a0', 100: '#2a0e0200' }), {
      x: 8,
      y: 12,
    }),
    drawCircle(radius * 0.97, baseColor),
    content,
    drawCircle(radius * 1.04, shade, { x: 10, y: 14 }),
    drawSoftSpot(
      { x: -0.3 * radius, y: -0.36 * radius },
      0.62 * radius,
      0.56 * radius,
      '#fff2c8',
      0.16,
    ),
  ];
}
