import {
  createPositions,
  getArcOutline,
  getArcPositions,
  getBlobOutline,
  getCrescentOutline,
  getCurveOutline,
  getPolarPoint,
  getRingPositions,
  getSteps,
  scatterPositions,
  spreadPositions,
} from '../geometry.mjs';
import { createMaterial, drawSolid } from '../materials.mjs';
import {
  drawChoppedHerbs,
  drawDill,
  drawFlakes,
  drawLettuce,
  drawOnionRings,
  drawPaprika,
  drawParsley,
  drawPomegranateSeeds,
} from '../parts/garnish.mjs';
import { drawJuice, drawSauceBowl, TOMATO_SAUCE_COLOR } from '../parts/liquids.mjs';
import { drawMeatChunks } from '../parts/meat.mjs';
import { drawStrand } from '../parts/strands.mjs';
import {
  drawCherryTomato,
  drawChili,
  drawCucumberSlice,
  drawLemonSlice,
  drawRoastPotato,
  drawTomatoSlice,
} from '../parts/vegetables.mjs';
import {
  createLinearGradient,
  drawCircle,
  drawPath,
  drawShape,
  drawSoftSpot,
  drawStroke,
} from '../svg.mjs';

const MINCE = createMaterial({
  bevel: 14,
  height: 26,
  frequency: 0.05,
  bump: 4.5,
  relief: 6,
  distortion: 6,
  mottle: ['#943408', 0.38],
  edge: ['#6a2004', 0.55],
  gloss: 0.85,
  shadow: 9,
});
const FRIED_SKIN = createMaterial({
  bevel: 24,
  height: 40,
  frequency: 0.04,
  bump: 4.5,
  relief: 12,
  distortion: 7,
  mottle: ['#b04c0a', 0.38],
  edge: ['#84340a', 0.55],
  gloss: 0.75,
  shadow: 10,
});

/** Returns the centres of parallel skewers that point along `angle`. */
function getSkewerPositions(angle, offsets) {
  return offsets.map((offset) => ({ ...getPolarPoint(offset, angle + 90), angle }));
}

function drawSkewer(random, position) {
  const handle = getArcOutline(
    19,
    position.angle,
    340,
    getPolarPoint(-449, position.angle, position),
  );
  return [
    drawStrand(random, handle, 7, '#b4b8bc'),
    drawStrand(random, getCurveOutline(position, 860), 12, '#b4b8bc'),
  ];
}

function drawOnionSalad(random, centers) {
  return centers.map((center) => [
    drawOnionRings(random, scatterPositions(random, 12, 44, center)),
    drawPaprika(random, 70, 70, center),
    drawChoppedHerbs(random, 12, 70, center),
  ]);
}

export function drawShashlik(random) {
  const skewers = getSkewerPositions(-24, [-178, -46, 86]).map((skewer) => {
    const getPositions = (distances) =>
      distances.map((distance) => ({
        ...getPolarPoint(distance + random.nextOffset(6), skewer.angle, skewer),
        angle: skewer.angle + random.nextOffset(12),
      }));
    return [
      drawSkewer(random, skewer),
      drawMeatChunks(random, getPositions([-78, 78]), 'fat', 32, 46),
      drawMeatChunks(random, getPositions([252, 154, 0, -154, -252]), 'grilled', 54, 58),
    ];
  });
  return [
    drawLettuce(random, {}, 350),
    getArcPositions(3, 268, -140, -95).map((position) => drawTomatoSlice(random, position)),
    skewers,
    drawOnionSalad(random, getArcPositions(3, 250, 42, 86)),
    createPositions([-92, 268, 10], [-160, 250, 50]).map(drawCherryTomato),
    drawChoppedHerbs(random, 50, 290),
    drawPomegranateSeeds(random, 14, 110, { x: 110, y: 220 }),
  ];
}

function drawMinceKebab(random, position) {
  const grillMarks = getSteps(-235, 235, 8).map((x) => [
    drawSoftSpot({ x: x + 33, y: 0, angle: 28 }, 24, 76, '#f8bc64', 0.7),
    drawStroke(getCurveOutline({ x, y: 0, angle: 118 }, 104), '#6a200660', 24),
    drawStroke(getCurveOutline({ x, y: 0, angle: 118 }, random.nextFloat(66, 92)), '#2c0c04d8', 11),
  ]);
  const seasoning = getSteps(-240, 240, 6).map((x) =>
    drawFlakes(random, scatterPositions(random, 9, 52, { x, y: 0 }), 4, [
      '#d42c10',
      '#fbe0a0',
      '#4c7c1c',
    ]),
  );
  const outline = getBlobOutline(random, 282, 52, {
    jitter: 0.04,
    squareness: 0.7,
    pointCount: 28,
  });
  return drawSolid(MINCE, position, drawShape(outline, '#d47c2c', [seasoning, grillMarks]));
}

export function drawLula(random) {
  return [
    drawLettuce(random, {}, 350),
    getArcPositions(5, 272, 78, 138).map(drawCucumberSlice),
    getSkewerPositions(20, [-100, 22, 144]).map((position) => [
      drawSkewer(random, position),
      drawMinceKebab(random, position),
    ]),
    drawOnionSalad(random, getArcPositions(3, 252, -100, -58)),
    drawCherryTomato({ x: 228, y: -150 }),
    drawParsley(random, { x: -140, y: -250, angle: -150 }),
    drawChoppedHerbs(random, 70, 280),
    drawPomegranateSeeds(random, 26, 290),
  ];
}

export function drawQozonKabob(random) {
  return [
    drawJuice(random, '#b85a10'),
    getRingPositions(11, 258).map((position) =>
      drawRoastPotato(random, { ...position, angle: position.angle + random.nextOffset(50) }),
    ),
    drawMeatChunks(random, spreadPositions(random, 12, 172), 'grilled', 74, 56),
    drawOnionSalad(random, createPositions([0, -6])),
    drawChoppedHerbs(random, 90, 310),
    drawDill(random, { x: -20, y: 10, angle: -40 }),
    drawChili({ x: 110, y: 170, angle: -40, scale: 0.85 }),
  ];
}

function drawFin(outline, root, startAngle, endAngle) {
  const rays = getSteps(startAngle, endAngle, 16).map((angle) =>
    getCurveOutline({ ...root, angle }, 640),
  );
  return drawShape(outline, '#c47a24', drawStroke(rays.join(''), '#64280ab0', 3.5));
}

function drawCarp(position) {
  const bodyOutline =
    'M-372 8C-340 -70 -220 -142 -70 -142C70 -142 190 -78 282 -36L282 36C190 70 80 134 -80 134C-220 134 -335 84 -372 8Z';
  const skin = createLinearGradient(
    { 0: '#b0601a', 45: '#e49c30', 100: '#f2c260' },
    { x2: 0, y2: 1 },
  );
  const scales = getSteps(-190, 270, 24).flatMap((x, index) =>
    getSteps(-140, 140, 11).map((y) => getArcOutline(16, -65, 130, { x, y: y + (index % 2) * 14 })),
  );
  const cuts = getSteps(-125, 165, 5).map((x) => {
    const cut = { x, y: -2, angle: 104 };
    const length = 215 - Math.max(0, x) * 0.62;
    return [
      drawPath(getCrescentOutline(cut, length, -54, 2), '#5a2006'),
      drawPath(getCrescentOutline(cut, length * 0.92, -36, -6), '#fbe4ac'),
    ];
  });
  return drawSolid(FRIED_SKIN, position, [
    drawFin(
      'M262 -30Q330 -100 408 -112Q392 -44 362 0Q392 44 404 110Q330 96 262 30Z',
      { x: 225, y: 0 },
      -38,
      38,
    ),
    drawFin('M-120 -130L-66 -200Q60 -176 176 -104L160 -70Z', { x: -130, y: 10 }, -80, -16),
    drawFin('M70 96Q110 160 176 150L168 66Z', { x: 60, y: 30 }, 15, 85),
    drawShape(bodyOutline, skin, [
      drawStroke(scales.join(''), '#8a400c60', 2.2),
      cuts,
      drawStroke('M-236 -104Q-160 0 -232 104M-374 12Q-346 26 -326 22', '#5a2408', 7),
      drawCircle(19, '#7a3a10', { x: -298, y: -22 }),
      drawCircle(12, '#f0dcae', { x: -298, y: -22 }),
      drawCircle(6, '#3a1c0c', { x: -298, y: -22 }),
    ]),
  ]);
}

export function drawFriedFish(random) {
  return [
    drawJuice(random, '#e0a030'),
    getArcPositions(4, 262, 205, 275).map((position) => drawParsley(random, position)),
    drawOnionSalad(random, createPositions([-150, -185], [-50, -232])),
    drawCarp({ x: -6, y: 0, angle: -20 }),
    getArcPositions(3, 240, 112, 72).map((position) => drawLemonSlice(random, position)),
    drawSauceBowl(random, { x: 226, y: 150 }, 92, TOMATO_SAUCE_COLOR),
    drawFlakes(random, scatterPositions(random, 40, 130), 3.5, ['#fff6dc']),
    drawChoppedHerbs(random, 60, 230),
    drawDill(random, { x: -90, y: 200, angle: 160 }),
  ];
}
