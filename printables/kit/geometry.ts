export type Point = readonly [x: number, y: number];

/** A cubic Bézier segment. */
export type Segment = readonly [start: Point, startHandle: Point, endHandle: Point, end: Point];

/** Segments in drawing order. A gap between two segments is bridged by a straight line. */
export type Curve = { readonly segments: readonly Segment[] };

export type Knot = readonly [x: number, y: number, isCorner?: boolean];

/** Knots, or their short form: '0,0 10,5! 20,0' is three knots, and '!' marks a corner. */
export type Knots = string | readonly Knot[];

export function parseKnots(knots: Knots): readonly Knot[] {
  if (typeof knots !== 'string') return knots;
  return knots
    .trim()
    .split(/\s+/)
    .map((token) => {
      const commaIndex = token.indexOf(',');
      const x = parseFloat(token);
      const y = commaIndex < 0 ? NaN : parseFloat(token.slice(commaIndex + 1));
      if (Number.isNaN(x + y)) throw new SyntaxError(`parseKnots: invalid knot "${token}"`);
      return [x, y, token.endsWith('!')];
    });
}

/** Returns `items[index]`; a negative `index` counts from the end. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index < 0 ? items.length + index : index];
  if (item === undefined) throw new RangeError(`getItem: index ${index} is out of range`);
  return item;
}

export function mapRange<Item>(count: number, createItem: (index: number) => Item): Item[] {
  const items: Item[] = [];
  for (let index = 0; index < count; index++) items.push(createItem(index));
  return items;
}

export function interpolatePoints(from: Point, to: Point, ratio: number): Point {
  return [from[0] + (to[0] - from[0]) * ratio, from[1] + (to[1] - from[1]) * ratio];
}

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

/** Returns the unit vector that points from `from` to `to`. */
export function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to) || 1;
  return [(to[0] - from[0]) / distance, (to[1] - from[1]) / distance];
}

export function translatePoint(point: Point, direction: Point, distance: number): Point {
  return [point[0] + direction[0] * distance, point[1] + direction[1] * distance];
}

/** Returns the normal on the left of travel, as seen on the page, where y grows downward. */
export function getLeftNormal(direction: Point): Point {
  return [direction[1], -direction[0]];
}

export function createStraightSegment(start: Point, end: Point): Segment {
  return [start, interpolatePoints(start, end, 1 / 3), interpolatePoints(start, end, 2 / 3), end];
}

function evaluateAxis(segment: Segment, ratio: number, axis: 0 | 1): number {
  const rest = 1 - ratio;
  return (
    rest * rest * (rest * segment[0][axis] + 3 * ratio * segment[1][axis]) +
    ratio * ratio * (3 * rest * segment[2][axis] + ratio * segment[3][axis])
  );
}

export function evaluateSegment(segment: Segment, ratio: number): Point {
  return [evaluateAxis(segment, ratio, 0), evaluateAxis(segment, ratio, 1)];
}

export function mapCurve(curve: Curve, mapPoint: (point: Point) => Point): Curve {
  return {
    segments: curve.segments.map((segment) => [
      mapPoint(segment[0]),
      mapPoint(segment[1]),
      mapPoint(segment[2]),
      mapPoint(segment[3]),
    ]),
  };
}

export function joinCurves(...curves: readonly Curve[]): Curve {
  return { segments: curves.flatMap((curve) => curve.segments) };
}
