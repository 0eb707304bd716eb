import { createPositions, getRingPositions, ORIGIN, spreadPositions } from '../geometry.mjs';
import {
  drawChoppedHerbs,
  drawLeaf,
  drawLeafSprig,
  drawOnionRings,
  drawScallions,
  drawSpice,
} from '../parts/garnish.mjs';
import { drawJuice } from '../parts/liquids.mjs';
import { drawTomatoSlice } from '../parts/vegetables.mjs';

const PURPLE_BASIL_COLOR = '#56244e';

export function drawAchichuk(random) {
  return [
    drawJuice(random, '#d8401a'),
    [...getRingPositions(12, 256), ...getRingPositions(6, 128), ORIGIN].map((position) =>
      drawTomatoSlice(random, { ...position, scale: random.nextFloat(1.15, 1.3) }),
    ),
    drawOnionRings(random, spreadPositions(random, 26, 240)),
    drawScallions(random, 16, 260),
    createPositions([-190, -90, 200], [130, 150, 40], [120, -170, -60], [-130, 170, 120]).map(
      (position) => drawLeaf({ ...position, scale: 0.75 }, PURPLE_BASIL_COLOR),
    ),
    drawChoppedHerbs(random, 50, 290),
    drawSpice(random, 160, 290),
    drawLeafSprig({ x: 0, y: 0, angle: -30, scale: 1.15 }),
  ];
}
