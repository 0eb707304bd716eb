// SVG markup builders. Content is a string or a nested array of strings; falsy entries are skipped.
import { createHash } from 'node:crypto';

const DEFINITION_PATTERN = /<defs>.*?<\/defs>/g;

export function joinContent(content) {
  return [content].flat(Infinity).filter(Boolean).join('');
}

/** An attribute's value is a string, a number, undefined or a result of `createDefinition`. */
export function createElement(name, attributes, content) {
  const entries = Object.entries(attributes).filter(([, value]) => value !== undefined);
  const definitions = entries.map(([, value]) => value.definition);
  const attributeText = entries.map(([key, value]) => ` ${key}="${value.reference ?? value}"`);
  return joinContent([definitions, `<${name}`, attributeText, '>', content, `</${name}>`]);
}

/** Creates a gradient, filter, pattern or clip path for use as an attribute value. */
export function createDefinition(name, attributes, content) {
  const hash = createHash('sha256')
    .update(createElement(name, attributes, content))
    .digest('hex');
  const id = `${name}-${hash.slice(0, 12)}`;
  return {
    definition: `<defs>${createElement(name, { id, ...attributes }, content)}</defs>`,
    reference: `url(#${id})`,
  };
}

/** Creates a document that shows one region of `markup`, with each distinct definition once. */
export function createDocument(markup, { left, top, width, height }, scale = 1) {
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    width: width * scale,
    height: height * scale,
    viewBox: [left, top, width, height].join(' '),
  };
  return createElement('svg', attributes, [
    ...new Set(markup.match(DEFINITION_PATTERN)),
    markup.replaceAll(DEFINITION_PATTERN, ''),
  ]);
}

function createStops(colorsByPercent) {
  return Object.entries(colorsByPercent).map(([percent, color]) =>
    createElement('stop', { offset: `${percent}%`, 'stop-color': color }),
  );
}

export function createRadialGradient(colorsByPercent, attributes = {}) {
  return createDefinition('radialGradient', attributes, createStops(colorsByPercent));
}

/** The default direction is that of the light: from the top left to the bottom right. */
export function createLinearGradient(
  colorsByPercent,
  attributes = { x1: 0.15, y1: 0.15, x2: 0.85, y2: 0.85 },
) {
  return createDefinition('linearGradient', attributes, createStops(colorsByPercent));
}

export function drawGroup(attributes, content) {
  return createElement('g', attributes, content);
}

/** Moves `content` to `{x, y}` after scaling it and rotating it by `angle` degrees. */
export function drawAt({ x = 0, y = 0, angle = 0, scale = 1 }, content) {
  return drawGroup({ transform: `translate(${x} ${y}) rotate(${angle}) scale(${scale})` }, content);
}

export function drawPath(outline, fill, attributes) {
  return createElement('path', { d: outline, fill, ...attributes });
}

export function drawStroke(outline, color, width, attributes) {
  return drawPath(outline, 'none', {
    stroke: color,
    'stroke-width': width,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    ...attributes,
  });
}

export function drawCircle(radius, fill, { x, y } = {}) {
  return createElement('circle', { cx: x, cy: y, r: radius, fill });
}

export function drawRing(radius, color, width) {
  return createElement('circle', { r: radius, fill: 'none', stroke: color, 'stroke-width': width });
}

export function drawEllipse(radiusX, radiusY, fill, { x, y } = {}) {
  return createElement('ellipse', { cx: x, cy: y, rx: radiusX, ry: radiusY, fill });
}

/** Draws an ellipse that fades from `color` (#rrggbb) at `opacity` to transparent at its edge. */
export function drawSoftSpot(position, radiusX, radiusY, color, opacity) {
  const fill = createRadialGradient({
    0: color,
    35: `${color}c0`,
    72: `${color}38`,
    100: `${color}00`,
  });
  return drawAt(
    position,
    createElement('ellipse', { rx: radiusX, ry: radiusY, fill, 'fill-opacity': opacity }),
  );
}

/** Fills `outline`, and draws `details` clipped to it. */
export function drawShape(outline, fill, details) {
  const clipPath = createDefinition('clipPath', {}, drawPath(outline));
  return [drawPath(outline, fill), drawGroup({ 'clip-path': clipPath }, details)];
}
