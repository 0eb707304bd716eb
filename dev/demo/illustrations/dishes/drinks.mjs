import { CERAMICS, drawMotifRing } from '../ceramics.mjs';
import {
  createPositions,
  getBlobOutline,
  getCrescentOutline,
  getSteps,
  scatterPositions,
  spreadPositions,
} from '../geometry.mjs';
import { createMaterial, drawSolid } from '../materials.mjs';
import { drawFlakes, drawLeafSprig, drawSpice } from '../parts/garnish.mjs';
import { drawLiquid, drawSmallBowl } from '../parts/liquids.mjs';
import { drawLemonSlice, SMOOTH_SKIN } from '../parts/vegetables.mjs';
import {
  createDefinition,
  createElement,
  createLinearGradient,
  createRadialGradient,
  drawAt,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRing,
  drawSoftSpot,
  drawStroke,
} from '../svg.mjs';
import { drawReflection, drawVesselShadow } from '../vessels.mjs';

const GLAZE = createMaterial({ bevel: 9, height: 16, bump: 0, gloss: 0.9, shadow: 11 });
const DRIED_FRUIT = createMaterial({
  bevel: 6,
  height: 11,
  bump: 3.5,
  distortion: 5,
  edge: ['#c04c04', 0.6],
  gloss: 0.7,
  shadow: 5,
});
const MILK_FOAM = createMaterial({
  bevel: 5,
  height: 1,
  frequency: 0.011,
  bump: 2,
  relief: 2,
  distortion: 7,
  mottle: ['#e8b878', 0.26],
  edge: ['#5c2a0c', 0.8],
  gloss: 0.2,
  shadow: 0,
});

/** Draws a convex pakhta surface of `radius`: the body or the lid of the teapot. */
function drawPorcelainDome(radius) {
  const shade = createRadialGradient(
    { 0: '#ffffff40', 40: '#ffffff00', 70: '#04061c20', 100: '#04061cb0' },
    { cx: 0.38, cy: 0.35, r: 0.68 },
  );
  return drawAt({ scale: radius / 440 }, [
    drawVesselShadow(),
    CERAMICS.pakhta(),
    drawAt({ scale: 0.76, angle: 13 }, CERAMICS.pakhta()),
    drawCircle(440, shade),
    drawReflection(345, 205, 40, 44, 0.7),
  ]);
}

function drawTeapot({ x, y, angle }) {
  const knob = createRadialGradient(
    { 0: '#fff4c8', 40: '#d9b25a', 100: '#6e4a10' },
    { cx: 0.35, cy: 0.3, r: 0.7 },
  );
  return drawAt({ x, y }, [
    drawSoftSpot({ x: 36, y: 48 }, 290, 290, '#1c0c02', 1),
    drawSolid(GLAZE, { angle }, [
      drawPath(
        'M180 -58C250 -48 280 -24 346 -21C368 -18 368 18 346 21C280 24 250 48 180 58Z',
        '#1a2c84',
      ),
      drawPath(getCrescentOutline({ x: 265, y: 0 }, 90, -18, 18), '#f8f5ec'),
      drawEllipse(19, 17, '#d9b25a', { x: 343 }),
      drawEllipse(13, 11, '#2a1c08', { x: 343 }),
    ]),
    drawSolid(GLAZE, { angle }, [
      drawEllipse(88, 27, '#1a2c84', { x: -240 }),
      drawStroke('M-312 0H-200', '#d9b25a', 6),
    ]),
    drawPorcelainDome(218),
    drawPorcelainDome(122),
    drawMotifRing(10, 52, drawEllipse(24, 9, '#1a2c84')),
    drawSoftSpot({ x: 12, y: 16 }, 42, 42, '#04061c', 0.8),
    drawCircle(27, knob),
  ]);
}

function drawTea(random, color) {
  return drawLiquid(
    color,
    drawFlakes(random, scatterPositions(random, 14, 120, { x: 20, y: 50 }), 20, [
      '#3c3a0c',
      '#54480e',
    ]),
  );
}

export function drawGreenTea(random) {
  const fruitCenter = { x: -185, y: 225 };
  return [
    drawTeapot({ x: -80, y: -105, angle: -14 }),
    createPositions([268, 30], [92, 252]).map((position) =>
      drawSmallBowl(position, 136, drawTea(random, '#d8a828')),
    ),
    drawSmallBowl(fruitCenter, 112),
    spreadPositions(random, 7, 68, fruitCenter).map((position) =>
      drawSolid(DRIED_FRUIT, position, drawPath(getBlobOutline(random, 37, 29), '#f5921a')),
    ),
  ];
}

export function drawLemonTea(random) {
  return [
    drawTea(random, '#b43c04'),
    drawLemonSlice(random, { x: 50, y: 40, angle: 10, scale: 2.3 }),
    drawSoftSpot({ x: 150, y: 150, angle: -42 }, 170, 90, '#d87410', 0.75),
    drawLeafSprig({ x: -125, y: -95, angle: -50, scale: 1.7 }),
  ];
}

function drawLatteArt() {
  const milkColor = '#fcf3e0';
  const leaves = getSteps(0, 1, 6).map((ratio) => {
    const [halfWidth, y] = [185 - 118 * ratio, -6 - 78 * ratio];
    const depth = 265 - 195 * ratio;
    const getCurve = (side, curveDepth) =>
      `C${-side * halfWidth * 1.04} ${y + curveDepth} ${side * halfWidth * 1.04} ${y + curveDepth} ${side * halfWidth} ${y}`;
    return drawPath(
      `M${-halfWidth} ${y}${getCurve(1, depth)}${getCurve(-1, depth - 42)}Z`,
      milkColor,
    );
  });
  const filter = createDefinition(
    'filter',
    {},
    createElement('feGaussianBlur', { stdDeviation: 2 }),
  );
  return drawGroup({ filter }, [
    leaves,
    drawPath('M0 -66C-84 -112 -58 -196 0 -160C58 -196 84 -112 0 -66Z', milkColor),
    drawPath(getCrescentOutline({ x: 0, y: 60, angle: 90 }, 310, -8, 8), milkColor),
  ]);
}

export function drawCappuccino(random) {
  const crema = createRadialGradient({
    0: '#dca45c',
    62: '#c47e34',
    88: '#a45a1e',
    100: '#7a3a12',
  });
  const beans = createPositions([-300, 175, 20], [-262, 232, 100], [-325, 112, -40]);
  return [
    drawSoftSpot({ x: 36, y: 48 }, 400, 400, '#2a1404', 1),
    drawSolid(GLAZE, { angle: 24 }, drawEllipse(84, 36, '#f4f0e6', { x: 335 })),
    drawAt({ scale: 0.69 }, drawVesselShadow()),
    drawCircle(304, createLinearGradient({ 0: '#ffffff', 100: '#ddd5c6' })),
    drawCircle(284, createLinearGradient({ 0: '#b0a48e', 100: '#fffdf6' })),
    drawRing(301, '#d9b25a', 4),
    drawSolid(MILK_FOAM, { angle: 18 }, [
      drawCircle(266, crema),
      drawSpice(random, 700, 256, undefined, '#f2cf9450'),
      drawLatteArt(),
    ]),
    drawReflection(293, 200, 50, 8, 1),
    beans.map((position) =>
      drawSolid(SMOOTH_SKIN, position, [
        drawEllipse(29, 21, '#5a2c14'),
        drawStroke('M-26 2Q-8 -6 2 0T26 -2', '#1c0a04', 4),
      ]),
    ),
  ];
}
