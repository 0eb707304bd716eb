import {
  getArcPositions,
  getBlobOutline,
  getRingPositions,
  scatterPositions,
  spreadPositions,
} from '../geometry.mjs';
import { createMaterial, drawSolid } from '../materials.mjs';
import {
  drawChoppedHerbs,
  drawDill,
  drawOnionRings,
  drawPaprika,
  drawParsley,
  drawScallions,
  drawSesame,
  drawSpice,
} from '../parts/garnish.mjs';
import { drawBroth, drawJuice, drawSauceBowl } from '../parts/liquids.mjs';
import { drawMeatChunks, drawQaziSlices } from '../parts/meat.mjs';
import { drawHeap, drawNoodles, drawStrips } from '../parts/strands.mjs';
import {
  CARROT_COLORS,
  drawCucumberSlice,
  drawEggHalf,
  drawTomatoSlice,
  drawVegetablePieces,
  POTATO_COLORS,
} from '../parts/vegetables.mjs';
import { createRadialGradient, drawPath, drawSoftSpot } from '../svg.mjs';

const WHEAT_COLORS = ['#fbd880', '#fde4a0', '#f7c868'];
const COOKED_ONION_COLORS = ['#f9eed2', '#f3dfb2'];
const GRAVY = createMaterial({
  bevel: 6,
  height: 6,
  bump: 8,
  distortion: 30,
  mottle: ['#e0701a', 0.45],
  gloss: 0.8,
  shadow: 3,
});
const DOUGH_SHEET = createMaterial({
  bevel: 4,
  height: 6,
  frequency: 0.007,
  bump: 22,
  distortion: 28,
  edge: ['#f0b848', 0.4],
  gloss: 0.9,
  shadow: 6,
});

function drawGravy(random, radius) {
  return [
    drawSoftSpot({}, radius * 1.6, radius * 1.6, '#c8480a', 0.75),
    drawSolid(
      GRAVY,
      {},
      drawPath(getBlobOutline(random, radius, radius, { jitter: 0.16, pointCount: 18 }), '#b4340c'),
    ),
  ];
}

export function drawLagman(random) {
  const drawPeppers = (count) =>
    drawStrips(random, spreadPositions(random, count, 205), {
      length: 76,
      width: 21,
      lineCap: 'round',
      bend: 0.35,
      colors: ['#d82410', '#e03c12', '#4e9420', '#f5b014'],
    });
  return [
    drawBroth(random, '#c4480e'),
    drawNoodles(random, { radius: 338, bundleCount: 26, width: 17, colors: WHEAT_COLORS }),
    drawGravy(random, 205),
    drawPeppers(22),
    drawOnionRings(random, scatterPositions(random, 5, 140), ['#f2c478']),
    drawMeatChunks(random, spreadPositions(random, 12, 185), 'braised', 48, 31),
    drawPeppers(8),
    drawStrips(random, scatterPositions(random, 16, 180), {
      length: 60,
      width: 8,
      colors: ['#2f7a1c', '#4a9426'],
    }),
    drawSesame(random, 60, 170),
    drawParsley(random, { x: 0, y: 0, angle: -50, scale: 0.9 }),
  ];
}

export function drawShivitOshi(random) {
  return [
    drawNoodles(random, {
      radius: 362,
      bundleCount: 30,
      width: 15,
      colors: ['#86ac3c', '#9cbe4c', '#749e34'],
    }),
    drawGravy(random, 190),
    drawVegetablePieces(random, spreadPositions(random, 24, 190), {
      radius: 35,
      colors: [...POTATO_COLORS, ...POTATO_COLORS, ...CARROT_COLORS, '#d83414'],
    }),
    drawMeatChunks(random, spreadPositions(random, 9, 155), 'braised', 42),
    drawChoppedHerbs(random, 40, 170),
    drawSauceBowl(random, { x: 232, y: 178 }, 104),
    drawDill(random, { x: -40, y: 20, angle: -40 }),
  ];
}

export function drawNorin(random) {
  const colors = [
    '#f5e0ac',
    '#f9eac4',
    '#eed292',
    '#f5e0ac',
    '#f9eac4',
    '#fdf0d0',
    '#b06a3c',
    '#9a5230',
  ];
  return [
    drawHeap(
      305,
      '#b8803c',
      drawStrips(random, random.shuffleItems(spreadPositions(random, 600, 292)), {
        length: 100,
        width: 11,
        colors,
        bend: 0.35,
      }),
    ),
    drawQaziSlices(random, getArcPositions(7, 215, -30, 130), 62),
    drawOnionRings(random, scatterPositions(random, 12, 52)),
    drawSpice(random, 260, 290),
    drawScallions(random, 22, 150),
    drawParsley(random, { x: 0, y: 0, angle: -70 }),
  ];
}

export function drawBeshbarmak(random) {
  const dough = createRadialGradient({ 0: '#f0cc7c', 100: '#f9e8b8' });
  return [
    drawJuice(random, '#dc9a24'),
    getRingPositions(9, 232).map((position) =>
      drawSolid(
        DOUGH_SHEET,
        { ...position, angle: position.angle + 30 },
        drawPath(getBlobOutline(random, 98, 92, { jitter: 0.05, squareness: 0.8 }), dough),
      ),
    ),
    drawSoftSpot({}, 270, 270, '#7a3808', 0.9),
    drawMeatChunks(random, spreadPositions(random, 15, 190), 'boiled', 64, 42),
    drawQaziSlices(random, [
      ...getArcPositions(3, 258, 0, 40),
      ...getArcPositions(3, 258, 170, 210),
    ]),
    drawOnionRings(random, spreadPositions(random, 13, 165), COOKED_ONION_COLORS),
    drawSpice(random, 200, 300),
    drawScallions(random, 22, 230),
    drawChoppedHerbs(random, 70, 290),
    drawParsley(random, { x: 0, y: 0, angle: -110 }),
  ];
}

export function drawKuksi(random) {
  const [beef, omelette, cabbage, cucumber, tomato] = getRingPositions(5, 178, -30);
  const drawJulienne = (center, colors) => {
    const positions = scatterPositions(random, 44, 68, center).map((position) => ({
      ...position,
      angle: center.angle + random.nextOffset(22),
    }));
    return drawStrips(random, positions, { length: 105, width: 12, colors });
  };
  return [
    drawBroth(random, '#a8480f'),
    drawNoodles(random, {
      radius: 312,
      bundleCount: 30,
      width: 10,
      colors: ['#f7e4b4', '#f2d79a'],
    }),
    spreadPositions(random, 3, 52, tomato).map((position) =>
      drawTomatoSlice(random, { ...position, scale: 0.95 }),
    ),
    drawJulienne(omelette, ['#f9cf3c', '#fbdf6c']),
    drawJulienne(cabbage, ['#e8581a', '#f08a3c', '#d83a12']),
    spreadPositions(random, 6, 62, cucumber).map(drawCucumberSlice),
    drawMeatChunks(random, spreadPositions(random, 8, 76, beef), 'braised', 50, 24),
    drawEggHalf({ x: 0, y: 0, angle: -40, scale: 1.7 }),
    drawSesame(random, 130, 240),
    drawPaprika(random, 90, 200),
    drawScallions(random, 22, 290),
  ];
}
