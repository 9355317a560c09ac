import {
  type Bounds,
  createOval,
  drawDetail,
  getBounds,
  getItem,
  mapRange,
  PAGE_CANVAS,
  type Part,
  type Point,
} from '@/printables/kit';

const FLAKE_RADIUS = 2.7;
const CLEARANCE = FLAKE_RADIUS + 1.5;
const MARGIN = 9;
const COLUMN_COUNT = 8;
const ROW_SPACING = 14;
const COLUMN_SPACING = (PAGE_CANVAS.width - 2 * MARGIN) / (COLUMN_COUNT - 0.5);
/** Cycled through so that the rows do not read as a grid. */
const VERTICAL_OFFSETS = [0, 5, 1, 6, 3];

function isNear([x, y]: Point, bounds: Bounds): boolean {
  return (
    x > bounds.x - CLEARANCE &&
    x < bounds.x + bounds.width + CLEARANCE &&
    y > bounds.y - CLEARANCE &&
    y < bounds.y + bounds.height + CLEARANCE
  );
}

/** Fills the sky down to `bottomY` with flakes, leaving out any that a part would cut into. */
export function drawSnowfall(bottomY: number, parts: readonly Part[]): Part {
  const obstacles = parts.map(getBounds);
  const centers = mapRange(Math.ceil(bottomY / ROW_SPACING) * COLUMN_COUNT, (index): Point => {
    const row = Math.floor(index / COLUMN_COUNT);
    const column = (index % COLUMN_COUNT) + (row % 2) / 2;
    return [
      MARGIN + column * COLUMN_SPACING,
      MARGIN + row * ROW_SPACING + getItem(VERTICAL_OFFSETS, index % VERTICAL_OFFSETS.length),
    ];
  });
  return centers
    .filter((center) => center[1] < bottomY && !obstacles.some((bounds) => isNear(center, bounds)))
    .map(([x, y]) => drawDetail(createOval(x, y, FLAKE_RADIUS)));
}
