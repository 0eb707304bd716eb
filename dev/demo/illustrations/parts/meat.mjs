import {
  getBlobOutline,
  getCrescentOutline,
  getCurveOutline,
  mapRange,
  scatterPositions,
} from '../geometry.mjs';
import { createMaterial, drawSolid } from '../materials.mjs';
import { createRadialGradient, drawPath, drawShape, drawSoftSpot, drawStroke } from '../svg.mjs';

const BRAISED = createMaterial({
  bevel: 7,
  height: 17,
  frequency: 0.04,
  bump: 5,
  relief: 11,
  distortion: 10,
  mottle: ['#6a2006', 0.41],
  edge: ['#4a1404', 0.65],
  gloss: 0.7,
  shadow: 9,
});
const BOILED = createMaterial({
  bevel: 7,
  height: 15,
  frequency: 0.04,
  bump: 4,
  relief: 11,
  distortion: 10,
  edge: ['#8a400c', 0.6],
  gloss: 0.6,
});
const GRILLED = createMaterial({
  bevel: 9,
  height: 19,
  frequency: 0.04,
  bump: 7,
  relief: 7,
  distortion: 11,
  mottle: ['#6a1c06', 0.38],
  edge: ['#4a1404', 0.6],
  gloss: 0.85,
  shadow: 8,
});
const GRILLED_FAT = { ...GRILLED, mottle: ['#c8600c', 0.42], edge: ['#94380a', 0.6] };
const CURED = createMaterial({
  bevel: 3,
  height: 6,
  frequency: 0.06,
  bump: 1.8,
  relief: 1,
  distortion: 4,
  gloss: 0.6,
  shadow: 5,
});

const MEAT_STYLES = {
  braised: {
    material: BRAISED,
    colors: ['#b45a20', '#c06a2a', '#a84a1c'],
    fiberColors: ['#64220c90', '#eaa868a0', '#cc784490'],
  },
  boiled: {
    material: BOILED,
    colors: ['#a05c30', '#984e2a', '#a86634'],
    fiberColors: ['#6e2e1490', '#e4b07c90', '#c8785090'],
  },
  grilled: {
    material: GRILLED,
    colors: ['#d4701e', '#c85c1a', '#dc8228'],
    fiberColors: ['#8a2c0a50', '#f8b05460'],
    hasCharMarks: true,
  },
  fat: { material: GRILLED_FAT, colors: ['#fbdc94'], fiberColors: ['#e0983850', '#fff0c450'] },
};

/** Draws a piece of meat with visible fibres at each position. `style` is a key of MEAT_STYLES. */
export function drawMeatChunks(random, positions, style, radiusX, radiusY = radiusX * 0.74) {
  const { material, colors, fiberColors, hasCharMarks } = MEAT_STYLES[style];
  return positions.map((position) => {
    const fiberAngle = random.nextOffset(25);
    const fibers = scatterPositions(random, Math.round(radiusX * 0.9), radiusX * 1.1).map(
      (point) => {
        const outline = getCurveOutline(
          { ...point, angle: fiberAngle + random.nextOffset(7) },
          radiusX * random.nextFloat(0.5, 1.4),
          5,
        );
        return drawStroke(outline, random.pickItem(fiberColors), random.nextFloat(1.5, 4.5));
      },
    );
    const [fatPosition] = scatterPositions(random, 1, radiusY);
    const outline = getBlobOutline(random, radiusX, radiusY, {
      jitter: 0.13,
      squareness: 0.58,
      pointCount: 16,
    });
    return drawSolid(
      material,
      position,
      drawShape(outline, random.pickItem(colors), [
        fibers,
        drawSoftSpot(
          { ...fatPosition, angle: fiberAngle },
          radiusX,
          radiusY * 0.26,
          '#eab872',
          0.7,
        ),
        hasCharMarks &&
          mapRange(2, (index) =>
            drawSoftSpot(
              { x: 0, y: (index - 0.5) * radiusY, angle: random.nextOffset(14) },
              radiusX * 1.2,
              11,
              '#240802',
              0.95,
            ),
          ),
      ]),
    );
  });
}

/** Draws slices of qazi, a horse sausage with a strip of fat. */
export function drawQaziSlices(random, positions, radius = 50) {
  return positions.map((position) => {
    const outline = getBlobOutline(random, radius, radius * 0.92, { jitter: 0.04 });
    const marbling = scatterPositions(random, 30, radius).map((point) =>
      drawStroke(getCurveOutline(point, 16, 7), random.pickItem(['#d8907070', '#5e1c1490']), 2),
    );
    const fat = drawPath(
      getCrescentOutline(
        { x: 0, y: radius * 0.4 },
        radius * 2,
        random.nextOffset(16),
        radius * 1.6,
      ),
      '#f2cf88',
      { stroke: '#e0a070a0', 'stroke-width': 6 },
    );
    const meat = createRadialGradient({ 0: '#b4523c', 100: '#863020' });
    return drawSolid(CURED, position, [
      drawShape(outline, meat, [marbling, fat]),
      drawStroke(outline, '#c48c4c', 4),
    ]);
  });
}

export function drawPepperoni(random, positions) {
  return positions.map((position) => {
    const outline = getBlobOutline(random, 47, 46, { jitter: 0.03 });
    const fat = scatterPositions(random, 34, 44).map((point) =>
      drawStroke(
        getCurveOutline(point, 3),
        random.pickItem(['#f0a068b0', '#80180ab0']),
        random.nextFloat(2, 6),
      ),
    );
    return drawSolid(CURED, position, [
      drawShape(outline, '#c0341a', fat),
      drawStroke(outline, '#84200e', 4),
    ]);
  });
}
