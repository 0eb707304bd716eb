import { createPositions, scatterPositions, spreadPositions } from '../geometry.mjs';
import {
  drawChoppedHerbs,
  drawDill,
  drawOnionRings,
  drawPaprika,
  drawParsley,
  drawSpice,
} from '../parts/garnish.mjs';
import { drawBroth, drawDollop } from '../parts/liquids.mjs';
import { drawMeatChunks } from '../parts/meat.mjs';
import { drawGrains, drawStrips } from '../parts/strands.mjs';
import {
  CARROT_COLORS,
  drawChickpeas,
  drawVegetablePieces,
  POTATO_COLORS,
} from '../parts/vegetables.mjs';

export function drawShurpa(random) {
  const drawPeppers = (count) =>
    drawStrips(random, spreadPositions(random, count, 270), {
      length: 105,
      width: 24,
      bend: 0.4,
      colors: ['#d82c12', '#e04414'],
      lineCap: 'round',
    });
  return [
    drawBroth(random, '#c86c0c', [
      drawOnionRings(random, spreadPositions(random, 12, 270), ['#f9eed2']),
      drawChickpeas(random, scatterPositions(random, 36, 320)),
      drawPeppers(6),
    ]),
    drawPeppers(3),
    drawVegetablePieces(random, createPositions([-185, 70, 70], [-60, 205, 10], [130, -185, 30]), {
      radius: 88,
      colors: POTATO_COLORS,
      squareness: 0.15,
    }),
    drawVegetablePieces(
      random,
      createPositions([-175, -125, -40], [215, 30, 80], [-50, -225, 0], [140, 195, -40]),
      { radius: 60, colors: CARROT_COLORS, squareness: 0.2 },
    ),
    drawMeatChunks(
      random,
      createPositions([84, 64, 50], [-52, 52, -60], [0, -70, -15]),
      'boiled',
      84,
      62,
    ),
    drawChoppedHerbs(random, 130, 310),
    drawSpice(random, 90, 280),
    drawDill(random, { x: -30, y: 20, angle: -20 }),
  ];
}

export function drawMastava(random) {
  const drawRice = (count) =>
    drawGrains(random, scatterPositions(random, count, 320), {
      length: 25,
      width: 10,
      colors: ['#f9dfa4', '#f5cc84'],
    });
  const drawDice = (count) =>
    drawVegetablePieces(random, spreadPositions(random, count, 300), {
      radius: 34,
      colors: [...POTATO_COLORS, ...CARROT_COLORS, '#d83414'],
    });
  return [
    drawBroth(random, '#c8440a', [drawRice(750), drawDice(12)]),
    drawRice(150),
    drawDice(20),
    drawMeatChunks(random, spreadPositions(random, 10, 265), 'braised', 42),
    drawDollop(random, { x: 0, y: 0 }, 84),
    drawChoppedHerbs(random, 120, 300),
    drawPaprika(random, 50, 70),
    drawParsley(random, { x: 14, y: 6, angle: -50, scale: 0.8 }),
  ];
}
