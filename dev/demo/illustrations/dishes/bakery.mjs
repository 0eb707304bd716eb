import { drawMotifRing } from '../ceramics.mjs';
import {
  createPositions,
  getBlobOutline,
  getCrescentOutline,
  getCurveOutline,
  getPolarPoint,
  getRingPositions,
  getSmoothOutline,
  getSteps,
  ORIGIN,
  scatterPositions,
} from '../geometry.mjs';
import { createMaterial, drawSolid } from '../materials.mjs';
import { drawBlueberry, drawRaspberry } from '../parts/berries.mjs';
import {
  drawFlakes,
  drawLeafSprig,
  drawNigella,
  drawParsley,
  drawSesame,
} from '../parts/garnish.mjs';
import { drawDollop, drawSauceBowl, drawSmallBowl, TOMATO_SAUCE_COLOR } from '../parts/liquids.mjs';
import {
  createLinearGradient,
  createRadialGradient,
  drawAt,
  drawCircle,
  drawPath,
  drawShape,
  drawSoftSpot,
  drawStroke,
} from '../svg.mjs';

const GLAZED_PASTRY = createMaterial({
  bevel: 24,
  height: 46,
  frequency: 0.022,
  bump: 5,
  relief: 8,
  distortion: 7,
  mottle: ['#9c400a', 0.34],
  edge: ['#f6d48a', 0.8],
  gloss: 0.65,
  shadow: 12,
});
const BREAD_CRUST = createMaterial({
  bevel: 30,
  height: 56,
  frequency: 0.014,
  bump: 6,
  relief: 6,
  mottle: ['#a84a0e', 0.34],
  edge: ['#f4d08a', 0.7],
  gloss: 0.45,
  shadow: 11,
});
const BREAD_CENTER = createMaterial({
  bevel: 2,
  height: 1,
  bump: 5,
  relief: 9,
  mottle: ['#d48a2c', 0.4],
  gloss: 0.2,
  shadow: 0,
});
const PUFF_PASTRY = createMaterial({
  bevel: 26,
  height: 50,
  bump: 2.5,
  relief: 5,
  distortion: 6,
  mottle: ['#9c440c', 0.33],
  edge: ['#f0c070', 0.5],
  gloss: 0.6,
  shadow: 8,
});

function drawSamsaPastry(random, position) {
  const points = [0, 120, 240].flatMap((angle) =>
    [
      [172, -9],
      [172, 9],
      [122, 60],
    ].map(([distance, offset]) => getPolarPoint(distance + random.nextOffset(6), angle + offset)),
  );
  const outline = getSmoothOutline(points);
  const layers = getSteps(0.5, 0.95, 7).map((scale) => {
    const dashes = `${random.nextFloat(90, 260)} ${random.nextFloat(30, 110)}`;
    return drawAt(
      { scale, angle: random.nextOffset(4) },
      drawStroke(outline, '#fbdc9470', 3.5, { 'stroke-dasharray': dashes }),
    );
  });
  const blisters = scatterPositions(random, 4, 80).map((point) =>
    drawSoftSpot(point, 24, 15, '#5c2006', 0.6),
  );
  return [
    drawSolid(
      GLAZED_PASTRY,
      position,
      drawShape(outline, '#e8a23c', [drawSoftSpot({}, 185, 185, '#b44c08', 1), layers, blisters]),
    ),
    drawSesame(random, 36, 68, position),
    drawNigella(random, 22, 56, position),
  ];
}

export function drawSamsa(random) {
  return [
    getRingPositions(5, 290, -54).map((position) => drawParsley(random, position)),
    getRingPositions(5, 226, -90).map((position) =>
      drawSamsaPastry(random, { ...position, angle: position.angle + 188 + random.nextOffset(8) }),
    ),
    drawSauceBowl(random, ORIGIN, 88, TOMATO_SAUCE_COLOR),
  ];
}

export function drawNon(random) {
  const hole = drawCircle(3, '#a86420');
  const stamp = [hole, drawMotifRing(6, 14, hole), drawMotifRing(12, 29, hole)];
  const rimOutline = [372, 178]
    .map((radius) => getBlobOutline(random, radius, radius, { jitter: 0.014, pointCount: 24 }))
    .join('');
  const crust = createRadialGradient({
    48: '#eab254',
    64: '#cc7014',
    78: '#b8580c',
    100: '#e4a240',
  });
  return [
    drawSolid(BREAD_CENTER, {}, [
      drawCircle(200, '#f2cd82'),
      stamp,
      drawMotifRing(20, 46, hole),
      drawMotifRing(8, 100, stamp),
      drawMotifRing(56, 150, hole),
    ]),
    drawSolid(BREAD_CRUST, {}, [
      drawPath(rimOutline, crust, { 'fill-rule': 'evenodd' }),
      drawMotifRing(26, 272, [
        drawPath(getCrescentOutline({ ...ORIGIN, angle: 24 }, 156, 10, 34), '#f6d692'),
        drawPath(getCrescentOutline({ ...ORIGIN, angle: 24 }, 156, 4, 12), '#8e400c'),
      ]),
    ]),
    drawSesame(random, 240, 340),
    drawNigella(random, 30, 150),
  ];
}

export function drawCroissant(random) {
  const crust = createLinearGradient(
    { 0: '#eeb458', 30: '#cc721a', 70: '#c46614', 100: '#eeb458' },
    {},
  );
  const arcCenter = { x: 10, y: 105 };
  // Each row is [angle from the middle segment, half width, half length], from the tips inwards.
  const segments = [
    [92, 58, 38],
    [73, 64, 68],
    [52, 74, 104],
    [28, 84, 138],
    [0, 98, 168],
  ].flatMap(([offset, radiusX, radiusY]) =>
    [...new Set([offset, -offset])].map((angle) => {
      const layers = getSteps(-radiusX, radiusX, 15).map((x) =>
        drawStroke(
          getCurveOutline({ x: x * 0.6, y: 0, angle: 90 }, radiusY * 2, -x + random.nextOffset(6)),
          random.pickItem(['#f9d890a0', '#84360880']),
          random.nextFloat(1.5, 4),
        ),
      );
      const outline = getBlobOutline(random, radiusX, radiusY, { jitter: 0.03, squareness: 0.25 });
      return drawSolid(
        PUFF_PASTRY,
        { ...getPolarPoint(232, angle - 96, arcCenter), angle: angle - 6 },
        drawShape(outline, crust, layers),
      );
    }),
  );
  const jamPosition = { x: 20, y: 205 };
  return [
    drawFlakes(random, scatterPositions(random, 46, 300), 6, ['#d8903a', '#eebc68']),
    segments,
    drawSmallBowl(jamPosition, 98),
    drawDollop(random, jamPosition, 76, '#ee8410'),
    createPositions([-125, 250], [165, 205]).map((position) => drawRaspberry(random, position)),
    createPositions([-75, 300], [135, 268], [218, 228]).map(drawBlueberry),
    drawLeafSprig({ ...jamPosition, angle: -30, scale: 0.55 }),
  ];
}
