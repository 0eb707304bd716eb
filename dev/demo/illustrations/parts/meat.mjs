import { getBlobOutline, getCurveOutline, mapRange, scatterPositions } from '../geometry.mjs';
import { createMaterial, drawSolid } from '../materials.mjs';
import { drawAt, drawPath, drawShape, drawSoftSpot, drawStroke } from '../svg.mjs';

const BRAISED = createMaterial({
  bevel: 8,
  height: 16,
  frequency: 0.04,
  bump: 7,
  relief: 12,
  distortion: 11,
  mottle: ['#4a1c0a', 0.4],
  edge: ['#3c1406', 0.55],
  gloss: 0.55,
  shadow: 7,
});
const BOILED = createMaterial({
  bevel: 7,
  height: 13,
  frequency: 0.04,
  bump: 5,
  relief: 12,
  distortion: 10,
  edge: ['#6a3418', 0.5],
  gloss: 0.4,
});
const GRILLED = createMaterial({
  bevel: 11,
  height: 22,
  frequency: 0.04,
  bump: 10,
  relief: 5,
  distortion: 13,
  mottle: ['#3a1004', 0.42],
  edge: ['#3a1004', 0.6],
  gloss: 0.8,
  shadow: 8,
});
const CURED = createMaterial({
  bevel: 3,
  height: 5,
  frequency: 0.06,
  bump: 2.5,
  distortion: 6,
  gloss: 0.4,
  shadow: 5,
});

const MEAT_STYLES = {
  braised: {
    material: BRAISED,
    colors: ['#8f4620', '#9c5228', '#823a1c'],
    fiberColors: ['#4a1a0a90', '#c9834e90', '#b0603890'],
  },
  boiled: {
    material: BOILED,
    colors: ['#a06a4c', '#94583e', '#a87252'],
    fiberColors: ['#5e2e1c90', '#d0a07c90', '#b8705c90'],
  },
  grilled: {
    material: GRILLED,
    colors: ['#b4561c', '#a84818', '#c06624'],
    fiberColors: ['#70260a50', '#e0924450'],
    hasCharMarks: true,
  },
  fat: { material: GRILLED, colors: ['#f4cf84'], fiberColors: ['#e0983850', '#fff0c450'] },
};

/** Draws a piece of meat with visible fibres at each position. `style` is a key of MEAT_STYLES. */
export function drawMeatChunks(random, positions, style, radiusX, radiusY = radiusX * 0.74) {
  const { material, colors, fiberColors, hasCharMarks } = MEAT_STYLES[style];
  return positions.map((position) => {
    const fiberAngle = random.nextOffset(25);
    const fibers = scatterPositions(random, Math.round(radiusX * 1.2), radiusX * 1.1).map(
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
    const outline = getBlobOutline(random, radiusX, radiusY, { jitter: 0.15, squareness: 0.4 });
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
              13,
              '#1c0803',
              0.9,
            ),
          ),
      ]),
    );
  });
}

/** Draws slices of qazi, a horse sausage with a core of fat. */
export function drawQaziSlices(random, positions, radius = 50) {
  return positions.map((position) => {
    const outline = getBlobOutline(random, radius, radius * 0.92, { jitter: 0.04 });
    const marbling = scatterPositions(random, 26, radius).map((point) =>
      drawStroke(getCurveOutline(point, 16, 5), random.pickItem(['#b8665a90', '#4e181490']), 2.5),
    );
    return drawSolid(CURED, position, [
      drawShape(outline, '#83332b', [
        marbling,
        drawAt(
          { x: radius * 0.5 },
          drawPath(
            getBlobOutline(random, radius * 0.44, radius * 0.6, { jitter: 0.25 }),
            '#f0d592',
          ),
        ),
      ]),
      drawStroke(outline, '#a8784a', 4),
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
