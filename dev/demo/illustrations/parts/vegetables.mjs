import { drawMotifRing } from '../ceramics.mjs';
import { darkenColor, lightenColor } from '../colors.mjs';
import {
  getArcOutline,
  getArcPositions,
  getBlobOutline,
  getCurveOutline,
  getLobedOutline,
  getPolarPoint,
  getRingPositions,
  mapRange,
} from '../geometry.mjs';
import { createMaterial, drawSolid } from '../materials.mjs';
import {
  createRadialGradient,
  drawAt,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRing,
  drawSoftSpot,
  drawStroke,
} from '../svg.mjs';
import { drawGrains } from './strands.mjs';

const SLICE = createMaterial({
  bevel: 3,
  height: 6,
  frequency: 0.03,
  bump: 3,
  relief: 6,
  gloss: 0.9,
  shadow: 6,
});
const EGG = createMaterial({ bevel: 4, height: 7, bump: 0.6, shadow: 6 });
export const SMOOTH_SKIN = createMaterial({
  bevel: 10,
  height: 18,
  frequency: 0.02,
  bump: 3,
  gloss: 0.9,
});
const BOILED = createMaterial({
  bevel: 8,
  height: 15,
  frequency: 0.02,
  bump: 3,
  edge: ['#d87410', 0.45],
  gloss: 0.8,
  shadow: 4,
});
const GARLIC_SKIN = createMaterial({
  bevel: 14,
  height: 22,
  relief: 14,
  edge: ['#b8701c', 0.5],
  gloss: 0.7,
  shadow: 8,
});
const ROASTED = createMaterial({
  bevel: 14,
  height: 26,
  bump: 5,
  relief: 8,
  mottle: ['#c8640c', 0.42],
  edge: ['#a04a0c', 0.6],
  gloss: 0.65,
  shadow: 7,
});

export const CARROT_COLORS = ['#f08a14', '#ea7410', '#f5a51e'];
export const POTATO_COLORS = ['#f5d271', '#f0c65c'];

/** Draws a boiled piece of vegetable at each position. */
export function drawVegetablePieces(random, positions, { radius, colors, squareness = 0.55 }) {
  return positions.map((position) => {
    const color = random.pickItem(colors);
    const fill = createRadialGradient({
      20: lightenColor(color, 0.2),
      100: darkenColor(color, 0.06),
    });
    return drawSolid(
      BOILED,
      position,
      drawPath(getBlobOutline(random, radius, radius * 0.8, { squareness }), fill),
    );
  });
}

export function drawRoastPotato(random, position) {
  const fill = createRadialGradient({ 0: '#e9a02c', 60: '#f6c850', 100: '#f4cd62' });
  return drawSolid(
    ROASTED,
    position,
    drawPath(getBlobOutline(random, 78, 60, { jitter: 0.07, squareness: 0.1 }), fill),
  );
}

export function drawTomatoSlice(random, position) {
  const chambers = getRingPositions(5, 41).map((chamberPosition) =>
    drawAt(chamberPosition, [
      drawPath(
        getBlobOutline(random, 18, 20, { jitter: 0.15 }),
        createRadialGradient({ 0: '#d8500e', 100: '#ac1606' }),
      ),
      getArcPositions(4, 10, -95, 95).map((seedPosition) =>
        drawAt(seedPosition, drawEllipse(4.4, 2.3, '#f6bf52')),
      ),
    ]),
  );
  const flesh = createRadialGradient({
    0: '#fa8a62',
    35: '#f0502e',
    86: '#ec3e22',
    100: '#c4180c',
  });
  return drawSolid(SLICE, position, [
    drawPath(getBlobOutline(random, 78, 74, { jitter: 0.04 }), flesh),
    chambers,
  ]);
}

export function drawCherryTomato(position) {
  return drawSolid(SMOOTH_SKIN, position, [
    drawEllipse(42, 39, createRadialGradient({ 0: '#f4481e', 100: '#cc1c0c' })),
    drawMotifRing(5, 9, drawEllipse(11, 3, '#3c6e1c')),
  ]);
}

export function drawLemonSlice(random, position) {
  const segments = getRingPositions(9, 5).map((segmentPosition) =>
    drawAt(segmentPosition, [
      drawPath(`${getArcOutline(53, -18, 36)}L2 0Z`, '#f5d03a'),
      mapRange(9, () => {
        const angle = random.nextOffset(13);
        return drawStroke(
          getCurveOutline({ ...getPolarPoint(random.nextFloat(20, 44), angle), angle }, 13),
          random.pickItem(['#fdeb8c', '#e8b820']),
          1.8,
        );
      }),
    ]),
  );
  return drawSolid(SLICE, position, [
    drawCircle(70, '#f5c410'),
    drawCircle(64, '#fdf5cc'),
    segments,
  ]);
}

export function drawCucumberSlice(position) {
  return drawSolid(SLICE, position, [
    drawCircle(
      46,
      createRadialGradient({ 0: '#d4e6a0', 45: '#bcd884', 60: '#e4f0bc', 100: '#a8d068' }),
    ),
    drawRing(46, '#24601c', 4.5),
    drawMotifRing(9, 16, drawEllipse(6, 2.4, '#f4f8dc')),
  ]);
}

export function drawEggHalf(position) {
  return drawSolid(EGG, position, [
    drawPath('M-42 0C-42 -42 30 -42 46 0C30 42 -42 42 -42 0Z', '#fbf7ea', {
      stroke: '#fbf7ea',
      'stroke-width': 8,
      'stroke-linejoin': 'round',
    }),
    drawCircle(21, createRadialGradient({ 0: '#f59c0c', 70: '#f9bc24', 100: '#f9d460' }), {
      x: -6,
    }),
  ]);
}

export function drawChili(position, color = '#cf1a10') {
  return drawSolid(SMOOTH_SKIN, position, [
    drawStroke('M-92 0Q-122 -2 -134 -24', '#56822a', 9),
    drawPath('M-92 -20C-40 -40 60 -26 128 34C60 8 -20 18 -90 22C-102 12 -102 -10 -92 -20Z', color),
    drawEllipse(11, 22, '#477522', { x: -94 }),
  ]);
}

export function drawGarlicHead(random, position) {
  const clove = [
    drawEllipse(30, 19, createRadialGradient({ 0: '#fae6b8', 70: '#eccb90', 100: '#a87038' })),
    drawStroke('M-24 0H26M-22 -3Q4 -11 24 -7M-22 3Q4 11 24 7', '#b0705060', 1.2),
  ];
  return drawSolid(GARLIC_SKIN, position, [
    drawPath(getLobedOutline(random, 68, 9, 6), '#c99858'),
    drawMotifRing(9, 38, clove),
    drawSoftSpot({}, 26, 26, '#7a4018', 0.9),
    drawCircle(9, '#f0dab0'),
  ]);
}

export function drawChickpeas(random, positions) {
  return drawGrains(random, positions, { length: 27, width: 23, colors: ['#f0c470', '#e8b458'] });
}
