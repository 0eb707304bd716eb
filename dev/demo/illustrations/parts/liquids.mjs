import { darkenColor, mixColors } from '../colors.mjs';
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
  height: 10,
  frequency: 0.014,
  bump: 2,
  relief: 20,
  distortion: 10,
  gloss: 0.8,
  shadow: 3,
});

const YOGURT_COLOR = '#f8f3e6';
export const TOMATO_SAUCE_COLOR = '#c42a10';

/** Fills a bowl with a translucent liquid, through which `submergedContent` shows. */
export function drawLiquid(color, submergedContent) {
  // The liquid is shallow at the wall of the bowl, where the white glaze shows through it.
  const shallowColor = mixColors(color, '#ffb81c', 0.55);
  const depthGradient = createRadialGradient(
    { 0: darkenColor(color, 0.28), 68: color, 100: shallowColor },
    { fx: 0.42, fy: 0.4 },
  );
  const rimShadow = createRadialGradient(
    { 80: '#50180000', 100: '#50180098' },
    { cx: 0.56, cy: 0.58, r: 0.6 },
  );
  return [
    drawCircle(LIQUID_RADIUS + 14, createLinearGradient({ 0: '#cfc2a8', 100: '#fffcf2' })),
    drawCircle(LIQUID_RADIUS + 4, `${shallowColor}80`),
    drawCircle(LIQUID_RADIUS, depthGradient),
    submergedContent,
    drawCircle(LIQUID_RADIUS, `${color}58`),
    drawSoftSpot({ x: 165, y: 195, angle: -40 }, 210, 90, '#ffc830', 0.45),
    drawCircle(LIQUID_RADIUS, rimShadow),
    drawRing(
      LIQUID_RADIUS,
      createLinearGradient({ 0: '#ffffff10', 60: '#ffffff20', 100: '#ffffffd0' }),
      3,
    ),
    drawSoftSpot({ x: -150, y: -175, angle: -40 }, 170, 60, '#fff4d0', 0.14),
    drawReflection(318, 206, 40, 13, 0.8),
  ];
}

function drawOilDroplets(random, count, spreadRadius) {
  const droplets = scatterPositions(random, count, spreadRadius).map((position) => ({
    position,
    radius: 2.5 + 15 * random.nextFloat() ** 4,
  }));
  const outlines = droplets.map(({ position, radius }) =>
    getEllipseOutline(position, radius * 1.1, radius),
  );
  const highlights = droplets.map(({ position, radius }) =>
    getArcOutline(radius * 0.8, 195, 65, position),
  );
  return [
    drawAt({ x: 1, y: 1.4 }, drawPath(outlines.join(''), '#a8480038')),
    drawPath(outlines.join(''), '#ffcc3080'),
    drawStroke(highlights.join(''), '#fffbe0d0', 1.5),
  ];
}

/** Draws a liquid with droplets of fat on its surface. */
export function drawBroth(random, color, submergedContent) {
  return [drawLiquid(color, submergedContent), drawOilDroplets(random, 280, LIQUID_RADIUS - 16)];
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
  const outline = getBlobOutline(random, 305, 305, { jitter: 0.08, pointCount: 20 });
  return [
    drawPath(
      outline,
      createRadialGradient({ 20: `${color}c0`, 70: `${color}60`, 100: `${color}08` }),
    ),
    drawOilDroplets(random, 70, 300),
  ];
}
