import { darkenColor, lightenColor } from '../colors.mjs';
import {
  getArcOutline,
  getArcPositions,
  getBlobOutline,
  getCrescentOutline,
  getCurveOutline,
  getEllipseOutline,
  getLobedOutline,
  getPolarPoint,
  getSteps,
  ORIGIN,
  scatterPositions,
} from '../geometry.mjs';
import { createMaterial, drawSolid, SHADOW_COLOR } from '../materials.mjs';
import {
  createLinearGradient,
  createRadialGradient,
  drawAt,
  drawPath,
  drawStroke,
} from '../svg.mjs';
import { drawGrains, drawStrand } from './strands.mjs';

const HERB_COLORS = ['#2c6e1c', '#3f8a22', '#58a02c', '#1f5818'];
const LETTUCE = createMaterial({
  bevel: 5,
  height: 6,
  frequency: 0.02,
  bump: 14,
  relief: 8,
  distortion: 26,
  mottle: ['#b4dc54', 0.38],
  gloss: 0.45,
});
const LEAF = createMaterial({ bevel: 6, height: 6, relief: 7, gloss: 0.35, shadow: 4 });

/** Draws a small irregular flake at each position. */
export function drawFlakes(random, positions, size, colors) {
  return positions.map((position) => {
    const outline = getBlobOutline(
      random,
      size * random.nextFloat(0.6, 1.5),
      size * random.nextFloat(0.4, 0.8),
      { jitter: 0.5, pointCount: 7 },
    );
    return [
      drawAt(
        { ...position, x: position.x + 1.2, y: position.y + 1.8 },
        drawPath(outline, `${SHADOW_COLOR}55`),
      ),
      drawAt(position, drawPath(outline, random.pickItem(colors))),
    ];
  });
}

export function drawChoppedHerbs(random, count, radius, center) {
  return drawFlakes(random, scatterPositions(random, count, radius, center), 7, HERB_COLORS);
}

/** Draws ground spice. The default colour is black pepper. */
export function drawSpice(random, count, radius, center, color = '#2c170cc0') {
  const outlines = scatterPositions(random, count, radius, center).map((position) =>
    getEllipseOutline(position, random.nextFloat(1, 3), random.nextFloat(0.8, 1.7)),
  );
  return drawPath(outlines.join(''), color);
}

export function drawPaprika(random, count, radius, center) {
  return drawSpice(random, count, radius, center, '#b0280cd0');
}

export function drawSesame(random, count, radius, center) {
  return drawGrains(random, scatterPositions(random, count, radius, center), {
    length: 12,
    width: 6,
    colors: ['#f8ebc4', '#f0d9a0'],
  });
}

export function drawNigella(random, count, radius, center) {
  return drawGrains(random, scatterPositions(random, count, radius, center), {
    length: 10,
    width: 5.5,
    colors: ['#1c1412'],
  });
}

export function drawPomegranateSeeds(random, count, radius, center) {
  return drawGrains(random, scatterPositions(random, count, radius, center), {
    length: 24,
    width: 17,
    colors: ['#b00c22', '#c8142a'],
  });
}

export function drawScallions(random, count, radius, center) {
  return scatterPositions(random, count, radius, center).map((position) =>
    drawStrand(
      random,
      getEllipseOutline(position, random.nextFloat(9, 14), random.nextFloat(6, 9)),
      5,
      random.pickItem(['#4f9c28', '#7dbb3c', '#b4d878']),
    ),
  );
}

export function drawOnionRings(
  random,
  positions,
  colors = ['#f8f1ea', '#f6ecf0', '#f8f1ea', '#b8608f'],
) {
  return positions.map((position) => {
    const outline = getArcOutline(
      random.nextFloat(30, 58),
      position.angle,
      random.nextFloat(170, 350),
      position,
    );
    return drawStrand(random, outline, random.nextFloat(7, 11), random.pickItem(colors));
  });
}

/** Draws a frond that starts at `position` and extends along its angle. */
export function drawDill(random, position) {
  function getBranchOutlines(start, angle, length, depth) {
    const outline = getCurveOutline(
      { ...getPolarPoint(length / 2, angle, start), angle },
      length,
      random.nextOffset(5),
    );
    if (depth === 0) return [outline];
    const branches = getSteps(0.25, 0.85, 2 + 2 * depth).flatMap((ratio, index) => {
      const branchAngle = angle + (index % 2 ? 1 : -1) * random.nextFloat(22, 42);
      return getBranchOutlines(
        getPolarPoint(length * ratio, angle, start),
        branchAngle,
        length * (0.72 - 0.4 * ratio),
        depth - 1,
      );
    });
    return [outline, ...branches];
  }
  const outline = getBranchOutlines(position, position.angle, 115, 2).join('');
  return [
    drawAt({ x: 2.5, y: 3 }, drawStroke(outline, `${SHADOW_COLOR}38`, 5)),
    drawStroke(outline, '#2a6a1e', 3),
    drawStroke(outline, '#62a83a', 1.3),
  ];
}

/** Draws a sprig of three serrated leaves around `position`. */
export function drawParsley(random, position) {
  function drawLobe(lobePosition, color) {
    const teeth = [
      [25, 0, 0, 52],
      [26, -7, -26, 36],
      [26, 7, 26, 36],
      [17, -8, -46, 26],
      [17, 8, 46, 26],
    ];
    return drawAt(lobePosition, [
      teeth.map(([x, y, angle, length]) =>
        drawPath(getCrescentOutline({ x, y, angle }, length, -11, 11), color),
      ),
      drawStroke('M0 0H40', '#a4d46890', 1.3),
    ]);
  }
  const leaves = getArcPositions(3, 24, -85, 85).map((leafPosition) => {
    const color = random.pickItem(HERB_COLORS.slice(0, 3));
    return drawAt(leafPosition, [
      drawStroke('M-24 0H4', '#74ac3c', 3.5),
      [-44, 44, 0].map((angle) =>
        drawLobe({ angle: angle + random.nextOffset(8), scale: angle ? 0.8 : 1 }, color),
      ),
    ]);
  });
  return drawSolid(LEAF, position, [drawStroke('M0 0Q-28 2 -52 12', '#74ac3c', 4), leaves]);
}

/** Draws a basil or mint leaf that starts at `position` and extends along its angle. */
export function drawLeaf(position, color = '#3b8c26') {
  const veins = [12, 28, 44, 60].map(
    (x) => `M${x + 20} ${x / 5 - 26}Q${x + 6} -10 ${x} 0Q${x + 6} 10 ${x + 20} ${26 - x / 5}`,
  );
  return drawSolid(LEAF, position, [
    drawPath(
      'M0 0C8 -40 62 -42 100 0C62 40 8 40 0 0Z',
      createLinearGradient({ 0: lightenColor(color, 0.15), 100: darkenColor(color, 0.12) }),
    ),
    drawStroke(`M0 0H92${veins.join('')}`, darkenColor(color, 0.25), 1.8),
  ]);
}

export function drawLeafSprig(position, color) {
  return [
    [0, 0.85],
    [165, 0.8],
    [80, 0.6],
    [262, 0.55],
  ].map(([angle, scale]) =>
    drawLeaf(
      { ...position, angle: position.angle + angle, scale: scale * (position.scale ?? 1) },
      color,
    ),
  );
}

export function drawLettuce(random, position, radius) {
  const veins = getSteps(0, 165, 12).map((angle) =>
    getCurveOutline({ ...ORIGIN, angle }, 1.75 * radius, random.nextOffset(40)),
  );
  const fill = createRadialGradient({ 30: '#c4e070', 75: '#7cbc34', 100: '#4c9c20' });
  return drawSolid(LETTUCE, position, [
    drawPath(getLobedOutline(random, radius, 21, radius * 0.14), fill),
    drawStroke(veins.join(''), '#e0f0a880', 4),
  ]);
}
