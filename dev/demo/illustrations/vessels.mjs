// Round vessels of radius 440, centred on the origin. Food fills a radius of about 345.
import { CERAMICS, drawMotifRing } from './ceramics.mjs';
import {
  getArcOutline,
  getCrescentOutline,
  getCurveOutline,
  getEllipseOutline,
  getSteps,
  mapRange,
  ORIGIN,
} from './geometry.mjs';
import {
  createLinearGradient,
  createRadialGradient,
  drawCircle,
  drawRing,
  drawShape,
  drawStroke,
} from './svg.mjs';

export function drawVesselShadow() {
  return [
    drawCircle(476, createRadialGradient({ 84: '#0c0304b0', 93: '#0c030440', 100: '#0c030400' }), {
      x: 16,
      y: 23,
    }),
    drawCircle(452, createRadialGradient({ 95: '#0c030480', 100: '#0c030400' }), { x: 3, y: 5 }),
  ];
}

function drawLip() {
  return [
    drawRing(437, createLinearGradient({ 0: '#ffffffb0', 50: '#ffffff10', 100: '#00000070' }), 6),
    drawRing(428, createLinearGradient({ 0: '#00000050', 55: '#ffffff00', 100: '#ffffff80' }), 4),
  ];
}

/** Draws a soft arc of reflected light, as nested translucent strokes. */
export function drawReflection(radius, startAngle, sweepAngle, width, opacity) {
  return getSteps(1.3, 0.5, 6).map((size) => {
    const outline = getArcOutline(
      radius,
      startAngle + (sweepAngle * (1 - size)) / 2,
      sweepAngle * size,
    );
    return drawStroke(outline, '#ffffff', width * size, { 'stroke-opacity': opacity / 4.5 });
  });
}

function drawGlazedVessel(ceramic, shading) {
  return [
    drawVesselShadow(),
    CERAMICS[ceramic](),
    shading,
    drawLip(),
    drawReflection(402, 28, 34, 22, 0.38),
    drawReflection(418, 34, 20, 6, 0.85),
    drawReflection(434, 208, 38, 5, 0.95),
  ];
}

function drawPlate({ ceramic }) {
  return drawGlazedVessel(ceramic, [
    drawRing(380, createLinearGradient({ 0: '#1c0e0428', 55: '#0a061800', 100: '#ffffff14' }), 104),
    drawCircle(360, createRadialGradient({ 60: '#7a480c00', 90: '#7a480c24', 100: '#7a480c00' })),
  ]);
}

export function drawBowl({ ceramic }) {
  return drawGlazedVessel(ceramic, [
    drawCircle(430, createLinearGradient({ 0: '#1c0e0450', 60: '#0a061800', 100: '#ffffff20' })),
    drawCircle(430, createRadialGradient({ 40: '#1c0c0400', 80: '#3c1c0430', 100: '#1c0c0400' })),
  ]);
}

function drawBoard({ random }) {
  const grain = mapRange(220, () => {
    const position = { x: random.nextOffset(300), y: random.nextOffset(480), angle: -18 };
    const outline = getCurveOutline(position, random.nextFloat(300, 900), random.nextOffset(22));
    return drawStroke(
      outline,
      random.pickItem(['#2a120630', '#2a120620', '#b87c4424']),
      random.nextFloat(1, 6),
    );
  });
  return [
    drawVesselShadow(),
    drawShape(
      getEllipseOutline(ORIGIN, 440, 440),
      createLinearGradient({ 0: '#8a5630', 100: '#573018' }),
      grain,
    ),
    drawRing(408, createLinearGradient({ 0: '#1c0a0290', 100: '#1c0a0230' }), 12),
    drawRing(436, createLinearGradient({ 0: '#ffd9a070', 50: '#ffd9a000', 100: '#00000080' }), 8),
  ];
}

function drawBrassTray() {
  const engravingColor = '#4d2f0870';
  const drawPetals = (count, radius, length) =>
    drawMotifRing(
      count,
      radius,
      [0.55, 0.25].map((ratio) =>
        drawStroke(
          getCrescentOutline(ORIGIN, length, -length * ratio, length * ratio),
          engravingColor,
          2,
        ),
      ),
    );
  return [
    drawVesselShadow(),
    drawCircle(440, createLinearGradient({ 0: '#8a5f1c', 45: '#c99a42', 100: '#f4d98a' })),
    drawCircle(
      388,
      createLinearGradient({ 0: '#b98632', 30: '#ecca78', 60: '#bd8c38', 100: '#8a5f20' }),
    ),
    drawRing(388, createLinearGradient({ 0: '#3c2204c0', 100: '#fff0b8' }), 6),
    drawPetals(96, 409, 30),
    drawPetals(44, 330, 76),
    drawPetals(24, 218, 100),
    drawPetals(8, 78, 130),
    [152, 160, 276, 284, 374].map((radius) => drawRing(radius, engravingColor, 2)),
    drawLip(),
  ];
}

export const VESSELS = { plate: drawPlate, bowl: drawBowl, board: drawBoard, tray: drawBrassTray };
