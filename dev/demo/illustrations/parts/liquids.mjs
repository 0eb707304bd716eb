import { darkenColor, lightenColor } from '../colors.mjs';
import {
  getArcOutline,
  getBlobOutline,
  getEllipseOutline,
  getSteps,
  scatterPositions,
} from '../geometry.mjs';
import { createMaterial, drawSolid } from '../materials.mjs';
import {
  createLinearGradient,
  createRadialGradient,
  drawAt,
  drawCircle,
  drawPath,
  drawRing,
  drawSoftSpot,
  drawStroke,
} from '../svg.mjs';
import { drawBowl, drawReflection } from '../vessels.mjs';
import { drawChoppedHerbs } from './garnish.mjs';

const LIQUID_RADIUS = 352;
const CREAM = createMaterial({
  bevel: 9,
  height: 11,
  frequency: 0.02,
  bump: 3,
  relief: 22,
  distortion: 8,
  gloss: 0.7,
  shadow: 3,
});

export const YOGURT_COLOR = '#f8f3e6';
export const TOMATO_SAUCE_COLOR = '#c42a10';

/** Fills a bowl with a translucent liquid, through which `submergedContent` shows. */
export function drawLiquid(color, submergedContent) {
  const depthGradient = createRadialGradient({
    0: color,
    75: darkenColor(color, 0.14),
    100: darkenColor(color, 0.3),
  });
  const rimShadow = createRadialGradient(
    { 78: '#30100000', 100: '#30100088' },
    { cx: 0.56, cy: 0.58, r: 0.6 },
  );
  return [
    drawCircle(LIQUID_RADIUS + 9, `${color}90`),
    drawCircle(LIQUID_RADIUS, depthGradient),
    submergedContent,
    drawCircle(LIQUID_RADIUS, `${color}78`),
    drawSoftSpot({ x: 110, y: 130, angle: -40 }, 230, 160, lightenColor(color, 0.5), 0.35),
    drawCircle(LIQUID_RADIUS, rimShadow),
    drawRing(
      LIQUID_RADIUS,
      createLinearGradient({ 0: '#ffffff10', 60: '#ffffff20', 100: '#ffffffb0' }),
      3,
    ),
    drawReflection(312, 204, 36, 20, 0.35),
  ];
}

/** Draws a liquid with droplets of fat on its surface. */
export function drawBroth(random, color, submergedContent) {
  const droplets = scatterPositions(random, 330, LIQUID_RADIUS - 16).map((position) => ({
    position,
    radius: 2.5 + 14 * random.nextFloat() ** 4,
  }));
  const outlines = droplets.map(({ position, radius }) =>
    getEllipseOutline(position, radius * 1.1, radius),
  );
  const highlights = droplets.map(({ position, radius }) =>
    getArcOutline(radius * 0.8, 195, 65, position),
  );
  return [
    drawLiquid(color, submergedContent),
    drawPath(outlines.join(''), '#ffc83060', { stroke: '#a8480048', 'stroke-width': 1.2 }),
    drawStroke(highlights.join(''), '#fffbe0b0', 1.4),
  ];
}

/** Draws a swirled spoonful of a thick sauce. */
export function drawDollop(random, position, radius, color = YOGURT_COLOR) {
  const swirls = getSteps(0.18, 0.72, 3).map((ratio) => {
    const [center] = scatterPositions(random, 1, radius * 0.1);
    return drawStroke(
      getArcOutline(radius * ratio, center.angle, 230, center),
      darkenColor(color, 0.1),
      radius * 0.09,
    );
  });
  return drawSolid(CREAM, position, [
    drawPath(getBlobOutline(random, radius, radius, { jitter: 0.05 }), color),
    swirls,
  ]);
}

/** Draws a small bowl. `content` is in the coordinates of a full-size one. */
export function drawSmallBowl({ x, y }, radius, content) {
  return drawAt({ x, y, scale: radius / 440 }, [drawBowl({ ceramic: 'pakhta' }), content]);
}

export function drawSauceBowl(random, position, radius, color) {
  return [
    drawSmallBowl(position, radius),
    drawDollop(random, position, radius * 0.78, color),
    drawChoppedHerbs(random, 10, radius * 0.4, position),
  ];
}

/** Draws melted butter or meat juice on the floor of a plate. */
export function drawJuice(random, color) {
  const outline = getBlobOutline(random, 300, 300, { jitter: 0.09, pointCount: 20 });
  return drawPath(outline, createRadialGradient({ 40: `${color}d0`, 100: `${color}70` }), {
    stroke: `${color}90`,
    'stroke-width': 3,
  });
}
