import {
  createStraightSegment,
  type Curve,
  getDirection,
  getDistance,
  getItem,
  getLeftNormal,
  interpolatePoints,
  type Knots,
  mapCurve,
  mapRange,
  parseKnots,
  type Point,
  type Segment,
  translatePoint,
} from './geometry';
import { sampleCurve } from './sampling';
import { createSymmetricBlob, resolveCurve } from './splines';

/** The handle length at which a cubic segment approximates a quarter of the unit circle. */
const KAPPA = 0.5523;

export function createRoundCorner(start: Point, corner: Point, end: Point): Segment {
  return [
    start,
    interpolatePoints(start, corner, KAPPA),
    interpolatePoints(end, corner, KAPPA),
    end,
  ];
}

/** Straight lines through `knots`, left open. */
export function createPolyline(knots: Knots): Curve {
  const points = parseKnots(knots).map(([x, y]): Point => [x, y]);
  return {
    segments: points
      .slice(1)
      .map((end, index) => createStraightSegment(getItem(points, index), end)),
  };
}

export function createPolygon(knots: Knots, cornerRadius = 0): Curve {
  const points = parseKnots(knots).map(([x, y]): Point => [x, y]);
  if (cornerRadius === 0) return createPolyline([...points, getItem(points, 0)]);

  const corners = points.map((corner, index) => {
    const stepToward = (neighbor: Point) =>
      interpolatePoints(
        corner,
        neighbor,
        Math.min(0.5, cornerRadius / getDistance(corner, neighbor)),
      );
    const next = getItem(points, (index + 1) % points.length);
    return createRoundCorner(stepToward(getItem(points, index - 1)), corner, stepToward(next));
  });
  return {
    segments: corners.flatMap((corner, index) => [
      corner,
      createStraightSegment(corner[3], getItem(corners, (index + 1) % corners.length)[0]),
    ]),
  };
}

/** A rectangle whose top left corner is at `x`, `y`. */
export function createBox(
  x: number,
  y: number,
  width: number,
  height: number,
  cornerRadius = 2,
): Curve {
  return createPolygon(
    [
      [x, y],
      [x + width, y],
      [x + width, y + height],
      [x, y + height],
    ],
    cornerRadius,
  );
}

/** An ellipse centered on `x`, `y`, running clockwise from its top. */
export function createOval(x: number, y: number, radiusX: number, radiusY = radiusX): Curve {
  const [left, right, top, bottom] = [x - radiusX, x + radiusX, y - radiusY, y + radiusY];
  return {
    segments: [
      createRoundCorner([x, top], [right, top], [right, y]),
      createRoundCorner([right, y], [right, bottom], [x, bottom]),
      createRoundCorner([x, bottom], [left, bottom], [left, y]),
      createRoundCorner([left, y], [left, top], [x, top]),
    ],
  };
}

/** A doorway with a semicircular top. `x`, `y` is the middle of its base. */
export function createArch(x: number, y: number, width: number, height: number): Curve {
  const [left, right, top] = [x - width / 2, x + width / 2, y - height];
  const springY = top + width / 2;
  return {
    segments: [
      createRoundCorner([left, springY], [left, top], [x, top]),
      createRoundCorner([x, top], [right, top], [right, springY]),
      ...createPolyline([
        [right, springY],
        [right, y],
        [left, y],
        [left, springY],
      ]).segments,
    ],
  };
}

export function createStar(x: number, y: number, radius: number, pointCount = 5): Curve {
  const innerRatio = pointCount < 5 ? 0.38 : 0.55;
  const vertices = mapRange(pointCount * 2, (index): Point => {
    const distance = radius * (index % 2 === 0 ? 1.08 : innerRatio);
    const angle = (index * Math.PI) / pointCount;
    return [x + distance * Math.sin(angle), y - distance * Math.cos(angle)];
  });
  return createPolygon(vertices, radius * 0.18);
}

const UNIT_HEART = createSymmetricBlob('0,-0.45! 0.5,-0.85 1,-0.35 0.68,0.38 0,0.95!');

export function createHeart(x: number, y: number, radius: number): Curve {
  return mapCurve(UNIT_HEART, (point) => translatePoint([x, y], point, radius));
}

/** Bumps along `path`, on the left of travel: outside a clockwise outline such as an oval. */
export function createScallops(path: Knots | Curve, bumpCount: number, depthRatio = 0.4): Curve {
  const points = sampleCurve(resolveCurve(path), bumpCount);
  const segments = points.slice(1).map((end, index): Segment => {
    const start = getItem(points, index);
    const normal = getLeftNormal(getDirection(start, end));
    const depth = getDistance(start, end) * depthRatio;
    const getHandle = (ratio: number) =>
      translatePoint(interpolatePoints(start, end, ratio), normal, depth);
    return [start, getHandle(0.1), getHandle(0.9), end];
  });
  return { segments };
}
