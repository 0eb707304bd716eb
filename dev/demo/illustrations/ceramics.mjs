// Painted decoration for a round vessel of radius 440. The main band lies between 335 and 430.
import {
  getArcPositions,
  getCrescentOutline,
  getCurveOutline,
  getRingPositions,
  getSteps,
} from './geometry.mjs';
import { drawAt, drawCircle, drawEllipse, drawPath, drawRing, drawStroke } from './svg.mjs';

const GOLD = '#d9b25a';
const WHITE = '#f8f5ec';
const COBALT = '#14226e';

/** Repeats `motif` around a circle. The motif's x axis points outwards. */
export function drawMotifRing(count, radius, motif, phase = 0) {
  return getRingPositions(count, radius, (phase * 360) / count).map((position) =>
    drawAt(position, motif),
  );
}

function drawPetal(position, length, width, color, attributes) {
  return drawPath(getCrescentOutline(position, length, -width, width), color, attributes);
}

/** Cotton bolls in white and gold on cobalt. */
function drawPakhta() {
  const goldOutline = { stroke: GOLD, 'stroke-width': 2.5 };
  const lobePositions = getArcPositions(4, 23, -95, 95);
  const boll = [
    lobePositions.map((position) => drawCircle(22, GOLD, position)),
    lobePositions.map((position) => drawCircle(19.5, WHITE, position)),
    drawCircle(20, WHITE),
    getArcPositions(3, 17, -62, 62).map((position) => drawPetal(position, 34, 3.5, COBALT)),
    drawAt(
      { x: -30 },
      getArcPositions(3, 17, -58, 58).map((position) =>
        drawPetal(position, 38, 13, COBALT, goldOutline),
      ),
    ),
  ];
  const sprig = [
    drawStroke('M-42 0Q0 6 38 0', GOLD, 2.5),
    [-24, -2, 20].map((x) =>
      [-1, 1].map((side) => drawPetal({ x, y: 2 + side * 13, angle: side * 48 }, 30, 10, WHITE)),
    ),
  ];
  return [
    drawCircle(440, COBALT),
    drawMotifRing(14, 384, boll),
    drawMotifRing(14, 384, sprig, 0.5),
    drawCircle(326, WHITE),
    drawMotifRing(56, 325, drawCircle(13, COBALT)),
    drawRing(334, GOLD, 3),
    drawRing(436, GOLD, 8),
  ];
}

/** Almond motifs in ultramarine on the turquoise glaze of Rishtan. */
function drawRishtan() {
  const blue = '#12368a';
  const almondOutline =
    'M0 -44C34 -40 38 4 14 24C4 33 4 42 14 50C-22 42 -36 10 -31 -14C-28 -32 -16 -44 0 -44Z';
  const almond = [
    drawPath(almondOutline, WHITE, { stroke: blue, 'stroke-width': 4 }),
    drawAt({ y: -3, scale: 0.7 }, drawPath(almondOutline, blue)),
    drawAt({ y: -11 }, [drawMotifRing(7, 11, drawCircle(3.6, WHITE)), drawCircle(5, '#c4602c')]),
  ];
  const sprig = [
    getRingPositions(4, 19, 45).map((position) => drawPetal(position, 30, 11, blue)),
    [-30, 0, 30].map((x) => drawCircle(5, WHITE, { x })),
  ];
  return [
    drawCircle(440, blue),
    drawCircle(416, '#1ba3ae'),
    drawMotifRing(90, 425, drawCircle(3.6, WHITE)),
    drawMotifRing(16, 377, almond),
    drawMotifRing(16, 377, sprig, 0.52),
    drawCircle(336, '#e8f1ea'),
    drawMotifRing(
      96,
      325,
      [-45, 45].map((angle) => drawStroke(getCurveOutline({ x: 0, y: 0, angle }, 28), blue, 2)),
    ),
    drawRing(336, blue, 5),
    drawRing(314, blue, 3),
  ];
}

/** Ochre and green rosettes on the brown glaze of Gijduvan. */
function drawGijduvan() {
  const [brown, ochre, green, cream] = ['#3d1e0e', '#dc9f2c', '#35752f', '#f3e2b4'];
  const rosette = [
    drawCircle(39, ochre),
    drawMotifRing(12, 24, drawEllipse(12, 4.5, green)),
    drawCircle(12, brown),
    drawCircle(7, '#c04a22'),
    drawMotifRing(20, 41, drawCircle(2.4, cream)),
  ];
  const chevrons = getSteps(-28, 28, 5).map((x, index) =>
    drawAt({ x }, drawStroke('M6 -16L-6 0L6 16', index % 2 ? ochre : cream, 5)),
  );
  return [
    drawCircle(440, ochre),
    drawCircle(424, '#5a2a10'),
    drawMotifRing(110, 431, drawEllipse(7, 2.6, brown)),
    drawMotifRing(17, 379, rosette),
    drawMotifRing(17, 379, chevrons, 0.5),
    drawCircle(334, cream),
    drawMotifRing(48, 322, drawPath('M10 -17L-14 0L10 17Z', green)),
    drawRing(333, ochre, 6),
  ];
}

function drawPorcelain() {
  return [
    drawCircle(440, WHITE),
    drawMotifRing(48, 398, [
      drawPetal({ x: 0, y: 0 }, 34, 11, '#5d93b4'),
      drawCircle(3, GOLD, { x: 8, y: 26 }),
    ]),
    drawRing(371, GOLD, 2),
    drawRing(434, GOLD, 7),
  ];
}

export const CERAMICS = {
  pakhta: drawPakhta,
  rishtan: drawRishtan,
  gijduvan: drawGijduvan,
  porcelain: drawPorcelain,
};
