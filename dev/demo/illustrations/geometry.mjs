// Points are `{x, y}`, positions add an optional `angle`, and angles are in degrees.
// An outline is SVG path data.

export const ORIGIN = { x: 0, y: 0 };

export function mapRange(count, callback) {
  return Array.from({ length: count }, (_, index) => callback(index));
}

/** Returns `count` evenly spaced numbers from `start` to `end`, inclusive. */
export function getSteps(start, end, count) {
  return mapRange(count, (index) => start + ((end - start) * index) / (count - 1));
}

export function getPolarPoint(distance, angle, center = ORIGIN) {
  const radians = (angle * Math.PI) / 180;
  return { x: center.x + distance * Math.cos(radians), y: center.y + distance * Math.sin(radians) };
}

/** Returns evenly spaced positions on a circle. Each `angle` points outwards. */
export function getRingPositions(count, radius, startAngle = 0) {
  return getArcPositions(count + 1, radius, startAngle, startAngle + 360).slice(0, count);
}

export function getArcPositions(count, radius, startAngle, endAngle) {
  return getSteps(startAngle, endAngle, count).map((angle) => ({
    ...getPolarPoint(radius, angle),
    angle,
  }));
}

/** Converts `[x, y, angle]` tuples to positions. */
export function createPositions(...tuples) {
  return tuples.map(([x, y, angle = 0]) => ({ x, y, angle }));
}

/** Returns uniformly random positions in a disc. They may overlap. */
export function scatterPositions(random, count, radius, center = ORIGIN) {
  return mapRange(count, () => ({
    ...getPolarPoint(radius * Math.sqrt(random.nextFloat()), random.nextFloat(0, 360), center),
    angle: random.nextFloat(0, 360),
  }));
}

/** Returns evenly spread positions in a disc, outermost first, on a jittered Fermat spiral. */
export function spreadPositions(random, count, radius, center = ORIGIN) {
  const goldenAngle = 137.5;
  const startAngle = random.nextFloat(0, 360);
  return mapRange(count, (index) => {
    const point = getPolarPoint(
      radius * Math.sqrt((index + 0.2) / count),
      startAngle + index * goldenAngle,
      center,
    );
    return scatterPositions(random, 1, (0.35 * radius) / Math.sqrt(count), point)[0];
  }).reverse();
}

function formatPoint({ x, y }) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns a closed quadratic spline that has `points` as its control points. */
export function getSmoothOutline(points) {
  const midpoints = points.map((point, index) => {
    const next = points[(index + 1) % points.length];
    return formatPoint({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 });
  });
  const curves = points.map((point, index) => `Q${formatPoint(point)} ${midpoints[index]}`);
  return `M${midpoints.at(-1)}${curves.join('')}Z`;
}

/** Returns an irregular superellipse. `squareness` runs from 0 (ellipse) to 1 (rectangle). */
export function getBlobOutline(
  random,
  radiusX,
  radiusY,
  { jitter = 0.1, squareness = 0, pointCount = 12 } = {},
) {
  const bendCoordinate = (value) => Math.sign(value) * Math.abs(value) ** (1 - squareness);
  return getSmoothOutline(
    getRingPositions(pointCount, 1, 180 / pointCount).map(({ x, y }) => {
      const factor = 1 + random.nextOffset(jitter);
      return { x: bendCoordinate(x) * radiusX * factor, y: bendCoordinate(y) * radiusY * factor };
    }),
  );
}

/** Returns a circle with `lobeCount` lobes, each about `depth` deep. */
export function getLobedOutline(random, radius, lobeCount, depth) {
  return getSmoothOutline(
    mapRange(2 * lobeCount, (index) =>
      getPolarPoint(
        radius - (index % 2) * depth + random.nextOffset(depth / 3),
        ((index + random.nextOffset(0.3)) * 180) / lobeCount,
      ),
    ),
  );
}

/** Returns a curve centred on `position`, whose control point is `bend` off its chord. */
export function getCurveOutline(position, length, bend = 0) {
  const { angle = 0 } = position;
  const [start, end] = [-length / 2, length / 2].map((distance) =>
    formatPoint(getPolarPoint(distance, angle, position)),
  );
  return `M${start}Q${formatPoint(getPolarPoint(bend, angle + 90, position))} ${end}`;
}

/** Returns a closed shape with pointed ends, between two curves that share a chord. */
export function getCrescentOutline(position, length, firstBend, secondBend) {
  const returnCurve = getCurveOutline(position, -length, secondBend).replace('M', 'L');
  return `${getCurveOutline(position, length, firstBend)}${returnCurve}Z`;
}

/** Returns a clockwise arc. `sweepAngle` must be less than 360. */
export function getArcOutline(radius, startAngle, sweepAngle, center = ORIGIN) {
  const [start, end] = [startAngle, startAngle + sweepAngle].map((angle) =>
    formatPoint(getPolarPoint(radius, angle, center)),
  );
  return `M${start}A${radius} ${radius} 0 ${Number(sweepAngle > 180)} 1 ${end}`;
}

export function getEllipseOutline(position, radiusX, radiusY) {
  const { angle = 0 } = position;
  const [start, end] = [-radiusX, radiusX].map((distance) =>
    formatPoint(getPolarPoint(distance, angle, position)),
  );
  // Radii that are too small for the chord are scaled up to fit it, so only their ratio matters.
  const arc = `A0.1 ${(radiusY / radiusX / 10).toFixed(3)} ${angle.toFixed()} 0 1`;
  return `M${start}${arc} ${end}${arc} ${start}Z`;
}
