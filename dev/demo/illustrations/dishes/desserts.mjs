import { drawMotifRing } from '../ceramics.mjs';
import {
  getCrescentOutline,
  getCurveOutline,
  getLobedOutline,
  getPolarPoint,
  getRingPositions,
  ORIGIN,
  scatterPositions,
} from '../geometry.mjs';
import { createMaterial, drawSolid } from '../materials.mjs';
import { drawBlueberry, drawRaspberry, drawStrawberry } from '../parts/berries.mjs';
import { drawFlakes, drawLeafSprig, drawSpice } from '../parts/garnish.mjs';
import { drawJuice } from '../parts/liquids.mjs';
import {
  createRadialGradient,
  drawAt,
  drawCircle,
  drawPath,
  drawShape,
  drawStroke,
} from '../svg.mjs';

const PISTACHIO_COLORS = ['#8cb030', '#a8c44c', '#6c9426', '#c8d070'];
const SYRUP_PASTRY = createMaterial({
  bevel: 9,
  height: 13,
  frequency: 0.025,
  bump: 7,
  relief: 8,
  distortion: 6,
  mottle: ['#a8480a', 0.36],
  gloss: 0.85,
  shadow: 9,
});
const NUT = createMaterial({
  bevel: 5,
  height: 8,
  relief: 16,
  distortion: 5,
  gloss: 0.6,
  shadow: 4,
});
const WHIPPED_CREAM = createMaterial({
  bevel: 11,
  height: 16,
  bump: 1,
  relief: 26,
  gloss: 0.3,
  shadow: 4,
});
const ICING = createMaterial({
  bevel: 9,
  height: 14,
  frequency: 0.01,
  bump: 4,
  gloss: 0.7,
  shadow: 16,
});

function drawWalnut(random, position) {
  const grooves = scatterPositions(random, 14, 28).map((point) => getCurveOutline(point, 20, 12));
  return drawSolid(
    NUT,
    position,
    drawShape(getLobedOutline(random, 37, 8, 9), '#c98c48', [
      drawStroke(grooves.join(''), '#74380f', 3),
      drawStroke('M-36 0H36', '#54240a', 5),
    ]),
  );
}

export function drawPaxlava(random) {
  const rhombus = 'M-160 0L0 -66L160 0L0 66Z';
  const crust = createRadialGradient({ 0: '#c86812', 60: '#e0922a', 100: '#f0bc58' });
  const layers = [
    ['#e8b45c', 1],
    ['#6a300e', 0.95],
    ['#f6d488', 0.89],
    ['#b8701e', 0.84],
    ['#f6d488', 0.81],
    [crust, 0.77],
  ];
  return [
    drawJuice(random, '#e8980c'),
    getRingPositions(8, 192).map((position) => [
      drawSolid(
        SYRUP_PASTRY,
        position,
        layers.map(([fill, scale]) => drawAt({ scale: scale * 1.06 }, drawPath(rhombus, fill))),
      ),
      drawFlakes(
        random,
        scatterPositions(random, 46, 30, getPolarPoint(135, position.angle)),
        5.5,
        PISTACHIO_COLORS,
      ),
      drawWalnut(random, { ...getPolarPoint(208, position.angle), angle: position.angle }),
    ]),
    getRingPositions(8, 282, 22.5).map((position) =>
      drawFlakes(random, scatterPositions(random, 26, 32, position), 8, PISTACHIO_COLORS),
    ),
    drawLeafSprig({ ...ORIGIN, angle: -30, scale: 0.75 }),
  ];
}

function drawCreamRosette(random, position) {
  return drawSolid(WHIPPED_CREAM, position, [
    drawPath(getLobedOutline(random, 55, 9, 8), '#fbf3e4'),
    drawMotifRing(
      9,
      26,
      drawPath(getCrescentOutline({ ...ORIGIN, angle: 32 }, 54, -18, -8), '#e2cbac'),
    ),
  ]);
}

export function drawBerryCake(random) {
  return [
    drawSolid(ICING, {}, [
      drawCircle(330, '#f6c9c4'),
      drawPath(
        getLobedOutline(random, 318, 17, 30),
        createRadialGradient({ 50: '#8c0a20', 100: '#cc1c38' }),
      ),
    ]),
    getRingPositions(15, 250).map((position) => drawCreamRosette(random, position)),
    drawFlakes(
      random,
      getRingPositions(15, 250).flatMap((center) => scatterPositions(random, 5, 30, center)),
      4.5,
      PISTACHIO_COLORS,
    ),
    getRingPositions(9, 150).map((position) => drawStrawberry(random, position)),
    getRingPositions(9, 196, 20).map(drawBlueberry),
    getRingPositions(5, 66).map((position) => drawRaspberry(random, position)),
    getRingPositions(5, 98, 36).map(drawBlueberry),
    drawLeafSprig({ ...ORIGIN, angle: -50, scale: 0.85 }),
    drawSpice(random, 200, 190, ORIGIN, '#ffffff90'),
  ];
}
