import { darkenColor } from '../colors.mjs';
import { getArcPositions, scatterPositions, spreadPositions } from '../geometry.mjs';
import { drawPomegranateSeeds, drawScallions } from '../parts/garnish.mjs';
import { drawMeatChunks, drawQaziSlices } from '../parts/meat.mjs';
import { drawGrains, drawHeap, drawStrips } from '../parts/strands.mjs';
import {
  CARROT_COLORS,
  drawChickpeas,
  drawChili,
  drawEggHalf,
  drawGarlicHead,
} from '../parts/vegetables.mjs';
import { drawSoftSpot } from '../svg.mjs';

const MOUND_RADIUS = 338;
const YELLOW_CARROT_COLORS = ['#f7b81e', '#f2a416', '#ee8612'];

function drawCarrots(random, count, radius, colors) {
  return drawStrips(random, spreadPositions(random, count, radius), {
    length: 92,
    width: 14,
    colors,
  });
}

/** Draws rice in three layers, with carrots and patches of oil between them. */
function drawRiceMound(random, riceColors, carrotColors) {
  const drawRice = (count, radius, colors) =>
    drawGrains(random, scatterPositions(random, count, radius), { length: 28, width: 9.5, colors });
  return drawHeap(MOUND_RADIUS, darkenColor(riceColors[0], 0.45), [
    drawRice(
      1300,
      MOUND_RADIUS,
      riceColors.map((color) => darkenColor(color, 0.12)),
    ),
    drawRice(1100, MOUND_RADIUS - 10, riceColors),
    spreadPositions(random, 16, 280).map((position) =>
      drawSoftSpot(position, 70, 44, '#a04a00', 0.34),
    ),
    drawCarrots(random, 44, 300, carrotColors),
    drawRice(520, MOUND_RADIUS - 24, riceColors),
    drawRice(50, MOUND_RADIUS + 30, riceColors),
    drawSoftSpot({ x: 10, y: 14 }, 215, 205, '#5a2000', 0.6),
  ]);
}

function drawCumin(random) {
  return drawGrains(random, scatterPositions(random, 90, 310), {
    length: 12,
    width: 3.2,
    colors: ['#5c3a18'],
  });
}

function drawRaisins(random, count, colors) {
  return drawGrains(random, spreadPositions(random, count, 310), { length: 24, width: 15, colors });
}

export function drawWeddingPlov(random) {
  return [
    drawRiceMound(random, ['#f5cf74', '#f9dd94', '#f0bf58', '#fbe7ae'], YELLOW_CARROT_COLORS),
    drawCarrots(random, 30, 235, CARROT_COLORS),
    drawRaisins(random, 34, ['#45171a', '#642416']),
    drawChickpeas(random, scatterPositions(random, 34, 300)),
    drawMeatChunks(random, spreadPositions(random, 11, 148), 'braised', 58),
    drawQaziSlices(random, getArcPositions(3, 252, -8, 32)),
    getArcPositions(2, 250, 164, 186).map(drawEggHalf),
    drawCumin(random),
    drawPomegranateSeeds(random, 12, 170),
  ];
}

export function drawFerganaPlov(random) {
  return [
    drawRiceMound(random, ['#dc9c4c', '#e8b468', '#d0883a', '#eec484'], CARROT_COLORS),
    drawCarrots(random, 18, 240, CARROT_COLORS),
    drawRaisins(random, 24, ['#7a1418']),
    drawMeatChunks(random, spreadPositions(random, 10, 180), 'braised', 64),
    drawGarlicHead(random, { x: -6, y: -10, scale: 1.25 }),
    drawChili({ x: 80, y: 190, angle: -32 }),
    drawCumin(random),
  ];
}

export function drawSamarkandPlov(random) {
  return [
    drawRiceMound(random, ['#f7e2a8', '#fbeec6', '#f2d48c'], YELLOW_CARROT_COLORS),
    drawCarrots(random, 150, 235, [...YELLOW_CARROT_COLORS, ...CARROT_COLORS]),
    drawChickpeas(random, scatterPositions(random, 26, 280)),
    drawMeatChunks(random, spreadPositions(random, 7, 118), 'braised', 76, 46),
    drawChili({ x: -70, y: -178, angle: -28 }, '#5d8f1e'),
    drawCumin(random),
    drawScallions(random, 14, 130),
  ];
}
