// Small, numerous pieces. They are shaded with offset copies, which is much faster than a material.
import { darkenColor } from '../colors.mjs';
import {
  getArcOutline,
  getCurveOutline,
  getEllipseOutline,
  mapRange,
  scatterPositions,
  spreadPositions,
} from '../geometry.mjs';
import { createMaterial, drawSolid } from '../materials.mjs';
import { drawAt, drawCircle, drawPath, drawStroke } from '../svg.mjs';

const GRAINS_PER_PATH = 60;
const HEAP = createMaterial({
  bevel: 46,
  height: 66,
  frequency: 0.011,
  bump: 18,
  relief: 4,
  gloss: 0.3,
  shadow: 9,
});

/** Returns the layers of a rounded piece. `size` and `offset` are relative to its width. */
function getShadingLayers(color) {
  return [
    { color: '#6a260048', size: 1.25, offset: 0.2 },
    { color: darkenColor(color, 0.14), size: 1, offset: 0 },
    { color, size: 0.7, offset: -0.07 },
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
export function drawNoodles(random, { radius, bundleCount, width, colors }) {
  const bundles = spreadPositions(random, bundleCount, radius * 0.6).map((center) => {
    const loopRadius = (radius - Math.hypot(center.x, center.y)) * random.nextFloat(0.8, 1);
    // The gap in each loop faces the middle of the nest, where the topping covers its ends.
    const outwardAngle = (Math.atan2(center.y, center.x) * 180) / Math.PI;
    return mapRange(3, (index) => {
      const sweepAngle = random.nextFloat(240, 310);
      const [strandCenter] = scatterPositions(random, 1, width * 0.6, center);
      const outline = getArcOutline(
        Math.min(loopRadius, radius * 0.6) - index * width,
        outwardAngle - sweepAngle / 2,
        sweepAngle,
        strandCenter,
      );
      return [
        drawStroke(outline, `${darkenColor(colors[0], 0.75)}58`, width * 1.4),
        drawStrand(random, outline, width, random.pickItem(colors)),
      ];
    });
  });
  return drawHeap(radius * 0.88, darkenColor(colors[0], 0.6), random.shuffleItems(bundles));
}

/** Shades `content` as one mound. `baseColor` shows through its gaps. */
export function drawHeap(radius, baseColor, content) {
  return drawSolid(HEAP, {}, [drawCircle(radius, baseColor), content]);
}
