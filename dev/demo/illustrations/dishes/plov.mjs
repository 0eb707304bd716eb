import { darkenColor } from '../colors.mjs';
import {
  createPositions,
  getArcPositions,
  getRingPositions,
  scatterPositions,
  spreadPositions,
} from '../geometry.mjs';
import {
  drawChoppedHerbs,
  drawParsley,
  drawPomegranateSeeds,
  drawScallions,
} from '../parts/garnish.mjs';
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
    width: 17,
    colors,
  });
}

/** Draws three layers of rice with carrots and oil between them. */
function drawRiceMound(random, riceColors, carrotColors) {
  const drawRice = (positions, colors) =>
    drawGrains(random, positions, { length: 29, width: 10.5, colors });
  return drawHeap(MOUND_RADIUS - 6, '#b46c14', [
    drawRice(
      spreadPositions(random, 950, MOUND_RADIUS),
      riceColors.map((color) => darkenColor(color, 0.09)),
    ),
    drawRice(spreadPositions(random, 950, MOUND_RADIUS - 10), riceColors),
    spreadPositions(random, 14, 260).map((position) =>
      drawSoftSpot(position, 70, 44, '#c86400', 0.36),
    ),
    drawCarrots(random, 44, 290, carrotColors),
    drawRice(scatterPositions(random, 560, MOUND_RADIUS + 6), riceColors),
    drawSoftSpot({ x: 10, y: 14 }, 225, 215, '#8a3400', 0.7),
  ]);
}

function drawCumin(random) {
  return drawGrains(random, scatterPositions(random, 60, 300), {
    length: 12,
    width: 3.2,
    colors: ['#8a5a24'],
  });
}

function drawRaisins(random, count, colors) {
  return drawGrains(random, spreadPositions(random, count, 310), { length: 24, width: 15, colors });
}

export function drawWeddingPlov(random) {
  return [
    drawRiceMound(random, ['#f4c862', '#f7d884', '#efb646', '#f8e2a4'], YELLOW_CARROT_COLORS),
    drawCarrots(random, 46, 250, CARROT_COLORS),
    drawChickpeas(random, scatterPositions(random, 34, 300)),
    drawRaisins(random, 34, ['#54181a', '#742a14']),
    drawCumin(random),
    drawMeatChunks(random, spreadPositions(random, 12, 160), 'braised', 54, 42),
    drawQaziSlices(random, getArcPositions(3, 258, 0, 36)),
    createPositions([-250, 62, 150], [-256, -30, 215]).map(drawEggHalf),
    drawScallions(random, 16, 190),
    drawPomegranateSeeds(random, 14, 230),
    drawParsley(random, { x: 6, y: 0, angle: -60, scale: 0.8 }),
  ];
}

export function drawFerganaPlov(random) {
  return [
    drawRiceMound(random, ['#eab05c', '#f2c67c', '#e09c46', '#f6d498'], CARROT_COLORS),
    drawCarrots(random, 18, 240, CARROT_COLORS),
    drawRaisins(random, 24, ['#8a1418']),
    drawCumin(random),
    drawMeatChunks(
      random,
      getRingPositions(8, 150).map((position) => ({
        ...position,
        angle: random.nextFloat(0, 180),
      })),
      'braised',
      58,
      45,
    ),
    drawGarlicHead(random, { scale: 1.35 }),
    drawChili({ x: 110, y: 215, angle: -36 }),
    drawChoppedHerbs(random, 40, 220),
  ];
}

export function drawSamarkandPlov(random) {
  return [
    drawRiceMound(random, ['#fbe8b0', '#fef3d0', '#f8dc94'], YELLOW_CARROT_COLORS),
    drawCarrots(random, 150, 240, [...YELLOW_CARROT_COLORS, ...CARROT_COLORS]),
    drawChickpeas(random, scatterPositions(random, 26, 280)),
    drawCumin(random),
    drawMeatChunks(random, spreadPositions(random, 7, 140), 'braised', 62, 42),
    drawChili({ x: -90, y: -195, angle: -28 }, '#5d9c1e'),
    createPositions([238, 70, 30], [196, 150, 70]).map(drawEggHalf),
    drawScallions(random, 16, 160),
    drawPomegranateSeeds(random, 12, 200),
  ];
}
