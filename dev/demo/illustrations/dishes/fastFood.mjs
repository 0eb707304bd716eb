import {
  createPositions,
  getBlobOutline,
  getCurveOutline,
  getRingPositions,
  ORIGIN,
  spreadPositions,
} from '../geometry.mjs';
import { createMaterial, drawSolid } from '../materials.mjs';
import {
  drawChoppedHerbs,
  drawLeaf,
  drawLettuce,
  drawOnionRings,
  drawPaprika,
  drawSpice,
} from '../parts/garnish.mjs';
import { drawSauceBowl, TOMATO_SAUCE_COLOR } from '../parts/liquids.mjs';
import { drawPepperoni } from '../parts/meat.mjs';
import { drawGrains, drawStrips } from '../parts/strands.mjs';
import { drawTomatoSlice } from '../parts/vegetables.mjs';
import {
  createRadialGradient,
  drawAt,
  drawCircle,
  drawPath,
  drawSoftSpot,
  drawStroke,
} from '../svg.mjs';

const BUN = createMaterial({
  bevel: 30,
  height: 50,
  frequency: 0.02,
  bump: 3,
  edge: ['#f4c878', 0.6],
  gloss: 0.4,
  shadow: 12,
});
const PATTY = createMaterial({
  bevel: 12,
  height: 20,
  frequency: 0.06,
  bump: 10,
  distortion: 14,
  mottle: ['#2e1004', 0.5],
  gloss: 0.6,
});
const FRIED_POTATO = createMaterial({
  bevel: 24,
  height: 22,
  frequency: 0.04,
  bump: 1.2,
  relief: 3,
  distortion: 2,
  mottle: ['#d8841c', 0.33],
  gloss: 0.3,
  shadow: 8,
});
const CHEESE_SLICE = createMaterial({ bevel: 5, height: 7, frequency: 0.01, bump: 5, shadow: 5 });
const PIZZA_CRUST = createMaterial({
  bevel: 16,
  height: 30,
  frequency: 0.022,
  bump: 9,
  distortion: 10,
  mottle: ['#7a300a', 0.36],
  gloss: 0.25,
  shadow: 7,
});
const MELTED_CHEESE = createMaterial({
  bevel: 4,
  height: 4,
  frequency: 0.022,
  bump: 8,
  distortion: 44,
  mottle: ['#e08a1c', 0.42],
  gloss: 0.6,
  shadow: 0,
});

function drawFryPile(random, count, radius, center) {
  return [
    drawSolid(
      FRIED_POTATO,
      {},
      drawStrips(random, spreadPositions(random, count, radius, center), {
        length: 210,
        width: 32,
        bend: 0.07,
        colors: ['#fbd052', '#f7c03c', '#fddc70', '#f2b030'],
      }),
    ),
    drawPaprika(random, count * 2, radius, center),
    drawSpice(random, count * 3, radius, center, '#ffffffd0'),
  ];
}

export function drawFries(random) {
  return [
    drawFryPile(random, 110, 255, ORIGIN),
    drawChoppedHerbs(random, 40, 260),
    drawSauceBowl(random, { x: 205, y: 190 }, 120, TOMATO_SAUCE_COLOR),
  ];
}

/** The layers are staggered, so that each one shows from above. */
export function drawBurger(random) {
  const drawOval = (radiusX, radiusY, fill) =>
    drawPath(getBlobOutline(random, radiusX, radiusY, { jitter: 0.015, pointCount: 18 }), fill);
  const crust = createRadialGradient(
    { 0: '#e89c38', 45: '#cc701a', 100: '#b05810' },
    { fx: 0.35, fy: 0.28 },
  );
  return [
    drawFryPile(random, 30, 95, { x: 235, y: -105 }),
    drawSauceBowl(random, { x: 275, y: 160 }, 92, TOMATO_SAUCE_COLOR),
    drawAt({ x: -85, y: -10 }, [
      drawSolid(BUN, { y: 112 }, drawOval(232, 190, '#dc9438')),
      drawLettuce(random, { y: 14 }, 280),
      drawSolid(PATTY, { y: 44 }, drawOval(240, 196, '#8c4018')),
      drawSolid(
        CHEESE_SLICE,
        { y: 14 },
        drawPath(
          'M-250 40L-60 -150L248 20Q236 60 170 116Q90 160 40 216Q20 222 -40 176Q-130 140 -196 146Q-220 90 -250 40Z',
          '#fbb61c',
        ),
      ),
      createPositions([-105, 42], [100, 34]).map((position) =>
        drawTomatoSlice(random, { ...position, scale: 1.55 }),
      ),
      drawOnionRings(random, createPositions([-20, 118, 0], [40, 112, -20]), ['#a8487f']),
      drawSolid(BUN, { y: -62 }, [
        drawOval(236, 196, crust),
        drawSoftSpot({ x: -70, y: -76, angle: -30 }, 110, 60, '#ffe8b8', 0.5),
      ]),
      drawGrains(random, spreadPositions(random, 95, 168, { x: 0, y: -70 }), {
        length: 18,
        width: 9,
        colors: ['#faeec8', '#f2dca4'],
      }),
    ]),
  ];
}

export function drawPizza(random) {
  const getDisc = (radius, jitter) =>
    getBlobOutline(random, radius, radius, { jitter, pointCount: 30 });
  const cuts = [10, 55, 100, 145].map((angle) =>
    getCurveOutline({ ...ORIGIN, angle }, 680, random.nextOffset(8)),
  );
  return [
    drawCircle(360, '#bc2c0e'),
    drawSolid(MELTED_CHEESE, {}, [
      drawPath(getDisc(314, 0.05), '#f9df94'),
      spreadPositions(random, 30, 300).map((position) =>
        drawSoftSpot(position, 38, 20, '#cc3810', 1),
      ),
    ]),
    drawStroke(cuts.join(''), '#7a240890', 4),
    drawSolid(
      PIZZA_CRUST,
      {},
      drawPath(getDisc(402, 0.012) + getDisc(334, 0.02), '#e8ae58', { 'fill-rule': 'evenodd' }),
    ),
    drawPepperoni(random, spreadPositions(random, 17, 275)),
    getRingPositions(6, 165, 12).map((position) =>
      drawLeaf({ ...position, angle: random.nextFloat(0, 360), scale: 0.9 }),
    ),
    drawSpice(random, 260, 320, ORIGIN, '#3c4a14c0'),
  ];
}
