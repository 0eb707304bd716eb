import {
  getArcOutline,
  getArcPositions,
  getBlobOutline,
  getCrescentOutline,
  getCurveOutline,
  getLobedOutline,
  getRingPositions,
  getSteps,
  ORIGIN,
  spreadPositions,
} from '../geometry.mjs';
import { createMaterial, drawSolid } from '../materials.mjs';
import {
  drawChoppedHerbs,
  drawDill,
  drawPaprika,
  drawParsley,
  drawPomegranateSeeds,
  drawSpice,
} from '../parts/garnish.mjs';
import {
  drawBroth,
  drawDollop,
  drawJuice,
  drawSauceBowl,
  TOMATO_SAUCE_COLOR,
} from '../parts/liquids.mjs';
import { CARROT_COLORS, drawVegetablePieces } from '../parts/vegetables.mjs';
import { createRadialGradient, drawEllipse, drawPath, drawShape, drawStroke } from '../svg.mjs';

const BUTTER_COLOR = '#f2b424';
const STEAMED_DOUGH = createMaterial({
  bevel: 20,
  height: 36,
  frequency: 0.018,
  bump: 5,
  relief: 30,
  distortion: 9,
  gloss: 0.7,
  shadow: 10,
});
const BOILED_DOUGH = createMaterial({
  bevel: 8,
  height: 11,
  frequency: 0.02,
  bump: 6,
  relief: 26,
  distortion: 8,
  gloss: 0.75,
});
const VINE_LEAF = createMaterial({
  bevel: 13,
  height: 26,
  bump: 5,
  relief: 9,
  distortion: 6,
  mottle: ['#2c3810', 0.4],
  gloss: 0.75,
  shadow: 7,
});

function drawMantiDumpling(random, position) {
  const pleats = getSteps(-76, 70, 6).map((x) =>
    [-1, 1].map((side) => {
      const length = 88 - Math.abs(x) * 0.3;
      const pleat = {
        x: x * 1.14 + side * 6,
        y: (side * length) / 2,
        angle: side * (90 - x * 0.42),
      };
      return [
        drawPath(getCrescentOutline(pleat, length, side * 8, side * 30), '#fdf3d8'),
        drawPath(getCrescentOutline(pleat, length, side * -2, side * 9), '#c9995ab0'),
      ];
    }),
  );
  const seam = getSteps(-84, 84, 9).map((x, index) => {
    const outline = getCrescentOutline({ x, y: 0, angle: index % 2 ? 34 : -34 }, 46, -15, 15);
    return drawPath(outline, '#fff7e0', { stroke: '#d4ac70', 'stroke-width': 2 });
  });
  const dough = createRadialGradient({ 0: '#f3dfb2', 55: '#e6c698', 100: '#f2d9a0' });
  return drawSolid(
    STEAMED_DOUGH,
    position,
    drawShape(getBlobOutline(random, 134, 108, { jitter: 0.04, squareness: 0.1 }), dough, [
      pleats,
      seam,
    ]),
  );
}

export function drawManti(random) {
  return [
    drawJuice(random, '#e8901c'),
    getRingPositions(5, 228, -80).map((position) =>
      drawMantiDumpling(random, { ...position, angle: position.angle + 72 }),
    ),
    drawSauceBowl(random, ORIGIN, 108, TOMATO_SAUCE_COLOR),
    drawSpice(random, 130, 320),
    drawPaprika(random, 160, 320),
    drawChoppedHerbs(random, 60, 320),
    getRingPositions(5, 232, -44)
      .slice(0, 4)
      .map((position) => drawDill(random, position)),
  ];
}

function drawChuchvaraDumpling(random, position) {
  return drawSolid(BOILED_DOUGH, position, [
    drawPath(getLobedOutline(random, 63, 9, 6), '#f8e6b8'),
    drawEllipse(43, 46, createRadialGradient({ 0: '#fbeccb', 65: '#ecd0a0', 100: '#cfa060' }), {
      x: 6,
    }),
    getArcPositions(7, 52, 70, 290).map((crimp) =>
      drawStroke(getCurveOutline(crimp, 12), '#d9b474', 3),
    ),
    drawStroke(getArcOutline(44, -58, 62), '#f8e6b8', 22),
    drawStroke(getArcOutline(44, 6, 52), '#d4ac6c', 25),
    drawStroke(getArcOutline(44, 7, 58), '#fcefc8', 21),
  ]);
}

export function drawChuchvara(random) {
  const drawDumplings = (count, radius) =>
    spreadPositions(random, count, radius).map((position) =>
      drawChuchvaraDumpling(random, position),
    );
  return [
    drawBroth(random, '#dc8a1c', [
      drawDumplings(7, 290),
      drawVegetablePieces(random, spreadPositions(random, 14, 320), {
        radius: 22,
        colors: CARROT_COLORS,
      }),
    ]),
    drawDumplings(13, 272),
    drawDollop(random, ORIGIN, 62),
    drawChoppedHerbs(random, 110, 310),
    drawSpice(random, 120, 300),
    drawDill(random, { x: -40, y: 24, angle: -35 }),
  ];
}

function drawEggParcel(random, position) {
  const crimps = getSteps(-84, 84, 14).map(
    (offset) => `M${offset} -98v20M${offset} 98v-20M-98 ${offset}h20M98 ${offset}h-20`,
  );
  const filling = createRadialGradient({ 0: '#fee9a0', 65: '#f8d878', 100: '#e2b45c' });
  return drawSolid(
    BOILED_DOUGH,
    position,
    drawShape(
      getBlobOutline(random, 100, 100, { jitter: 0.025, squareness: 0.85, pointCount: 20 }),
      '#f8e9c2',
      [
        drawStroke(crimps.join(''), '#dfc088', 3.5),
        drawPath(getBlobOutline(random, 74, 74, { jitter: 0.04, squareness: 0.55 }), filling),
      ],
    ),
  );
}

export function drawTuxumBarak(random) {
  return [
    drawJuice(random, BUTTER_COLOR),
    getRingPositions(6, 226).map((position) =>
      drawEggParcel(random, { ...position, angle: position.angle + 22 }),
    ),
    drawSauceBowl(random, ORIGIN, 116),
    drawChoppedHerbs(random, 80, 320),
    drawPaprika(random, 200, 310),
    drawParsley(random, { x: 6, y: 4, angle: -60, scale: 0.8 }),
  ];
}

function drawDolmaRoll(random, position) {
  const veins = getSteps(-70, 60, 5).map(
    (x) => `M${x + 44} -50Q${x + 10} -22 ${x} 4Q${x + 14} 26 ${x + 40} 50`,
  );
  const outline = getBlobOutline(random, 98, 47, { jitter: 0.05, squareness: 0.45 });
  return drawSolid(
    VINE_LEAF,
    position,
    drawShape(outline, random.pickItem(['#62722a', '#566a22', '#727a2c']), [
      drawStroke(veins.join(''), '#a8ac58b0', 2),
      drawStroke(getCurveOutline({ x: 0, y: 4 }, 200, random.nextOffset(12)), '#b0b060', 3.5),
      drawStroke(
        getCurveOutline({ x: random.nextOffset(60), y: 0, angle: 65 }, 120, 20),
        '#222c0ca0',
        4,
      ),
    ]),
  );
}

export function drawDolma(random) {
  return [
    drawJuice(random, '#dc9a1c'),
    getRingPositions(12, 236).map((position) =>
      drawDolmaRoll(random, { ...position, angle: position.angle + 20 + random.nextOffset(7) }),
    ),
    drawSauceBowl(random, ORIGIN, 128),
    drawPomegranateSeeds(random, 38, 320),
    drawDill(random, { x: -46, y: 30, angle: -35 }),
  ];
}
