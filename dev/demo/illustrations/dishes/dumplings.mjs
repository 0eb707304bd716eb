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
  scatterPositions,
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
import {
  createLinearGradient,
  createRadialGradient,
  drawAt,
  drawEllipse,
  drawPath,
  drawShape,
  drawSoftSpot,
  drawStroke,
} from '../svg.mjs';

const BUTTER_COLOR = '#f2b424';
const STEAMED_DOUGH = createMaterial({
  bevel: 24,
  height: 38,
  frequency: 0.011,
  bump: 4,
  relief: 36,
  distortion: 16,
  edge: ['#f4c464', 0.4],
  gloss: 0.9,
  shadow: 10,
});
const BOILED_DOUGH = createMaterial({
  bevel: 9,
  height: 12,
  frequency: 0.011,
  bump: 6,
  relief: 20,
  distortion: 12,
  edge: ['#f0b440', 0.4],
  gloss: 0.9,
});
const VINE_LEAF = createMaterial({
  bevel: 13,
  height: 26,
  bump: 4,
  relief: 9,
  distortion: 6,
  mottle: ['#3c4410', 0.38],
  gloss: 0.75,
  shadow: 7,
});

function drawMantiDumpling(random, position) {
  const pleats = getRingPositions(11, 58).map((pleat) =>
    drawAt(
      {
        ...pleat,
        angle: pleat.angle + 14 + random.nextOffset(6),
        scale: random.nextFloat(0.9, 1.15),
      },
      [
        drawPath(
          getCrescentOutline(ORIGIN, 108, -22, -56),
          createLinearGradient({ 30: '#fff9e6', 100: '#fff9e600' }, {}),
        ),
        drawPath(
          getCrescentOutline(ORIGIN, 108, -8, -24),
          createLinearGradient({ 10: '#d09c54', 100: '#e0b47410' }, {}),
        ),
      ],
    ),
  );
  const dough = createRadialGradient({ 0: '#fcefcc', 62: '#f4dab0', 100: '#fceac0' });
  return drawSolid(STEAMED_DOUGH, position, [
    drawShape(getBlobOutline(random, 132, 118, { jitter: 0.05, squareness: 0.12 }), dough, pleats),
    drawPath(getLobedOutline(random, 25, 6, 8), '#fff7e0', {
      stroke: '#e4c088',
      'stroke-width': 2.5,
    }),
    drawSoftSpot({}, 11, 8, '#a8682c', 0.9),
  ]);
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
  return [
    drawBroth(random, '#d0700e', [
      spreadPositions(random, 6, 270).map((position) => drawChuchvaraDumpling(random, position)),
      drawVegetablePieces(random, spreadPositions(random, 12, 300), {
        radius: 22,
        colors: CARROT_COLORS,
      }),
    ]),
    [...getRingPositions(10, 258), ...getRingPositions(5, 132, 20)].map((position) =>
      drawChuchvaraDumpling(random, {
        ...scatterPositions(random, 1, 16, position)[0],
        scale: 1.14,
      }),
    ),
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
      drawEggParcel(random, { ...position, angle: position.angle + 22, scale: 1.1 }),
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
  const outline = getBlobOutline(random, 104, 54, { jitter: 0.05, squareness: 0.45 });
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
