import {
  createStraightSegment,
  type Curve,
  getDirection,
  getDistance,
  getItem,
  interpolatePoints,
  type Knot,
  type Knots,
  mapRange,
  parseKnots,
  type Point,
  type Segment,
  translatePoint,
} from './geometry';

/** A handle's length, as a fraction of its segment's chord. */
const HANDLE_RATIO = 0.36;

/** A corner or an open end aims past the opposite handle, so three knots make a U and not a V. */
function getFreeHandle(point: Point, opposite: Point, oppositeHandle: Point): Point {
  return interpolatePoints(point, interpolatePoints(opposite, oppositeHandle, 1.5), 0.66);
}

function createSpline(knots: readonly Knot[], isClosed: boolean): Curve {
  const count = knots.length;
  const points = knots.map(([x, y]): Point => [x, y]);
  const tangents = points.map((point, index) => {
    const isOpenEnd = !isClosed && (index === 0 || index === count - 1);
    if (isOpenEnd || getItem(knots, index)[2]) return undefined;
    const incoming = getDirection(getItem(points, index - 1), point);
    const outgoing = getDirection(point, getItem(points, (index + 1) % count));
    return getDirection([0, 0], translatePoint(incoming, outgoing, 1));
  });

  const segments = mapRange(isClosed ? count : count - 1, (index): Segment => {
    const endIndex = (index + 1) % count;
    const start = getItem(points, index);
    const end = getItem(points, endIndex);
    const startTangent = tangents[index];
    const endTangent = tangents[endIndex];
    if (!startTangent && !endTangent) return createStraightSegment(start, end);

    const handleLength = getDistance(start, end) * HANDLE_RATIO;
    const startHandle = startTangent && translatePoint(start, startTangent, handleLength);
    const endHandle = endTangent && translatePoint(end, endTangent, -handleLength);
    return [
      start,
      startHandle ?? getFreeHandle(start, end, endHandle ?? end),
      endHandle ?? getFreeHandle(end, start, startHandle ?? start),
      end,
    ];
  });
  return { segments };
}

/** A smooth open curve through `knots`. */
export function createArc(knots: Knots): Curve {
  return createSpline(parseKnots(knots), false);
}

/** A smooth closed curve through `knots`. */
export function createBlob(knots: Knots): Curve {
  return createSpline(parseKnots(knots), true);
}

/** A blob from its right half, given top to bottom with the first and last knot on x = 0. */
export function createSymmetricBlob(rightHalf: Knots): Curve {
  const right = parseKnots(rightHalf);
  const left = right.slice(1, -1).map(([x, y, isCorner]): Knot => [-x, y, isCorner]);
  return createSpline([...right, ...left.reverse()], true);
}

/** Returns `path` itself if it is a curve, and otherwise the arc through its knots. */
export function resolveCurve(path: Knots | Curve): Curve {
  return typeof path === 'object' && 'segments' in path ? path : createArc(path);
}
