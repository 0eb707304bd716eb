import { createElement, drawAt } from './svg.mjs';

export const SHADOW_COLOR = '#2e0e00';

/** Matches the markup of `drawSolid`, and captures its encoded material and its content. */
export const SOLID_PATTERN = /<solid material="(.*?)">(.*?)<\/solid>/g;

/**
 * Describes how a flat shape becomes a lit, textured surface. Lengths are in pixels.
 *
 * @param {object} properties
 * @param {number} properties.bevel Width of the rounded edge.
 * @param {number} properties.height Height of that edge.
 * @param {number} [properties.frequency] Base frequency of the noise, in cycles per pixel.
 * @param {number} [properties.bump] Height of the noise.
 * @param {number} [properties.relief] Height of light details over dark ones.
 * @param {number} [properties.distortion] Displacement of the shape by the noise.
 * @param {[string, number]} [properties.mottle] Colour of noisy patches and their coverage, 0 to 1.
 * @param {[string, number]} [properties.edge] Colour of the edge and its opacity.
 * @param {number} [properties.gloss] Strength of the highlights, 0 to 1.
 * @param {number} [properties.shadow] Offset of the cast shadow.
 */
export function createMaterial(properties) {
  const noTint = ['#000000', 0];
  return {
    frequency: 0.03,
    bump: 2,
    relief: 0,
    distortion: 0,
    mottle: noTint,
    edge: noTint,
    gloss: 0.5,
    shadow: 6,
    ...properties,
  };
}

/** Draws `content` at `position`, marked for the rasteriser to light. Solids do not nest. */
export function drawSolid(material, position, content) {
  return createElement(
    'solid',
    { material: encodeURIComponent(JSON.stringify(material)) },
    drawAt(position, content),
  );
}
