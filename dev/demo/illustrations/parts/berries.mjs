import { drawMotifRing } from '../ceramics.mjs';
import { spreadPositions } from '../geometry.mjs';
import { createMaterial, drawSolid } from '../materials.mjs';
import { createRadialGradient, drawCircle, drawEllipse, drawShape } from '../svg.mjs';
import { drawGrains } from './strands.mjs';

const STRAWBERRY_SKIN = createMaterial({ bevel: 13, height: 24, relief: 14, gloss: 0.9 });
const BERRY_SKIN = createMaterial({
  bevel: 9,
  height: 20,
  bump: 0.5,
  relief: 8,
  mottle: ['#7888bc', 0.42],
  gloss: 0.35,
  shadow: 4,
});

export function drawStrawberry(random, position) {
  const seeds = spreadPositions(random, 46, 62).map((point) => [
    drawEllipse(5.5, 4, '#9c0a10', point),
    drawEllipse(2.6, 1.5, '#f2c458', point),
  ]);
  const outline = 'M62 0C52 -26 0 -52 -30 -44C-58 -36 -58 36 -30 44C0 52 52 26 62 0Z';
  return drawSolid(
    STRAWBERRY_SKIN,
    position,
    drawShape(outline, createRadialGradient({ 0: '#f03024', 100: '#cc1018' }), seeds),
  );
}

export function drawRaspberry(random, position) {
  return [
    drawSolid(BERRY_SKIN, position, drawCircle(33, '#74081e')),
    drawGrains(random, spreadPositions(random, 26, 30, position), {
      length: 16,
      width: 15,
      colors: ['#d01c40', '#dc2c4c', '#bc1436'],
    }),
  ];
}

export function drawBlueberry(position) {
  return drawSolid(BERRY_SKIN, position, [
    drawCircle(23, '#36427c'),
    drawMotifRing(5, 4, drawEllipse(4.5, 2.4, '#14142c')),
  ]);
}
