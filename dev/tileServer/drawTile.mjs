// Draws an invented, endless town. Shapes are laid out on a rotated plane (u, v) in world pixels,
// so neighbouring tiles join without a seam.
const TILE_SIZE = 256;
const ROTATION_RADIANS = -0.2;
const BLOCK_SIZE = 62;
const AVENUE_INTERVAL = 7;
const CANAL_SPACING = 560;
/** The distance from a tile's centre within which a shape can touch the tile. */
const DRAWING_RADIUS = 280;

const COLORS = {
  land: '#F2EFE7',
  building: '#E8E3D7',
  park: '#D3EBC4',
  water: '#AEDAF3',
  street: '#FFFFFF',
  avenue: '#FDE2A2',
};

/** Maps its integer arguments to a fixed pseudo-random value in [0, 1). */
function calculateNoise(first, second) {
  const value = Math.sin((first % 9973) * 12.9898 + (second % 9973) * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

/** Lists the indexes of the multiples of `spacing` around `center`. */
function listIndexes(center, spacing) {
  const firstIndex = Math.floor((center - DRAWING_RADIUS) / spacing);
  const lastIndex = Math.ceil((center + DRAWING_RADIUS) / spacing);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

function listStreets(center) {
  return listIndexes(center, BLOCK_SIZE).map((index) => ({
    index,
    offset: (index + 0.45 * calculateNoise(index, 1)) * BLOCK_SIZE - center,
    isAvenue: index % AVENUE_INTERVAL === 0,
  }));
}

const drawLine = (path, color, width) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="round"/>`;

function drawBlock([left, right], [top, bottom]) {
  const width = right.offset - left.offset;
  const height = bottom.offset - top.offset;
  // The arguments are fractions of the block.
  const drawArea = (color, [x, y, areaWidth, areaHeight]) =>
    `<rect x="${left.offset + x * width}" y="${top.offset + y * height}" width="${areaWidth * width}" height="${areaHeight * height}" rx="2" fill="${color}"/>`;
  const drawBuildings = (...areas) => areas.map((area) => drawArea(COLORS.building, area));

  const noise = calculateNoise(left.index, top.index);
  const isPark = calculateNoise(left.index >> 1, top.index >> 1) < 0.09 || noise < 0.03;
  if (isPark) return drawArea(COLORS.park, [0, 0, 1, 1]);
  if (noise < 0.25) return drawBuildings([0.16, 0.16, 0.68, 0.24], [0.16, 0.56, 0.4, 0.28]);
  if (noise < 0.45) return drawBuildings([0.16, 0.16, 0.24, 0.68], [0.54, 0.16, 0.3, 0.36]);
  if (noise < 0.6) return drawArea(COLORS.street, [0, 0.48, 1, 0.035]);
  if (noise < 0.75) return drawArea(COLORS.street, [0.48, 0, 0.035, 1]);
  return [];
}

function drawCanal(canalIndex, center) {
  const points = listIndexes(center.v, 8).map((index) => {
    const v = index * 8;
    const u =
      canalIndex * CANAL_SPACING + 46 * Math.sin(v / 130 + canalIndex) + 9 * Math.sin(v / 47);
    return `${u - center.u} ${v - center.v}`;
  });
  return drawLine(`M${points.join('L')}`, COLORS.water, 13);
}

const listPairs = (values) => values.slice(1).map((value, index) => [values[index], value]);

/** Returns the tile at column `x` and row `y` as SVG, at twice its nominal size. */
export function drawTile(x, y) {
  const [worldX, worldY] = [(x + 0.5) * TILE_SIZE, (y + 0.5) * TILE_SIZE];
  const [cosine, sine] = [Math.cos(ROTATION_RADIANS), Math.sin(ROTATION_RADIANS)];
  const center = { u: worldX * cosine + worldY * sine, v: worldY * cosine - worldX * sine };
  const columns = listStreets(center.u);
  const rows = listStreets(center.v);
  const roads = [
    ...columns.map((road) => ({
      ...road,
      path: `M${road.offset} -${DRAWING_RADIUS}V${DRAWING_RADIUS}`,
    })),
    ...rows.map((road) => ({
      ...road,
      path: `M-${DRAWING_RADIUS} ${road.offset}H${DRAWING_RADIUS}`,
    })),
  ];
  const shapes = [
    listPairs(columns).map((sides) => listPairs(rows).map((ends) => drawBlock(sides, ends))),
    roads.map(({ path }) => drawLine(path, COLORS.street, 4.5)),
    listIndexes(center.u, CANAL_SPACING).map((index) => drawCanal(index, center)),
    roads.filter((road) => road.isAvenue).map(({ path }) => drawLine(path, COLORS.avenue, 9)),
  ];

  const origin = -TILE_SIZE / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${2 * TILE_SIZE}" height="${2 * TILE_SIZE}" viewBox="${origin} ${origin} ${TILE_SIZE} ${TILE_SIZE}">
    <circle r="${DRAWING_RADIUS}" fill="${COLORS.land}"/>
    <g transform="rotate(${(ROTATION_RADIANS * 180) / Math.PI})">${shapes.flat(Infinity).join('')}</g>
  </svg>`;
}
