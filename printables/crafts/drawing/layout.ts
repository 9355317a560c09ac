import {
  createArc,
  createPolyline,
  type Curve,
  drawDashedLine,
  drawLine,
  fitPart,
  mapRange,
  type Part,
  type Point,
} from '@/printables/kit';

/** The segment indexes of a kit box with square corners, for `Piece.tabEdges`. */
export const BOX_EDGES = { top: 0, right: 1, bottom: 2, left: 3 } as const;

/** Fits `part` into a box that is centered on `x`, `y`. */
export function centerPart(part: Part, x: number, y: number, width: number, height = width): Part {
  return fitPart(part, { x: x - width / 2, y: y - height / 2, width, height });
}

/** `angle` is in degrees, clockwise from straight above the origin. */
export function getPolarPoint(radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [radius * Math.sin(radians), -radius * Math.cos(radians)];
}

export function createCircularArc(radius: number, startAngle: number, endAngle: number): Curve {
  const intervalCount = 10;
  const angleStep = (endAngle - startAngle) / intervalCount;
  return createArc(
    mapRange(intervalCount + 1, (index) => getPolarPoint(radius, startAngle + index * angleStep)),
  );
}

export function drawFold(...points: readonly Point[]): Part {
  return drawDashedLine(createPolyline(points));
}

/** A horizontal line, as for writing on. */
export function drawRule(x: number, y: number, width: number): Part {
  return drawLine([
    [x, y],
    [x + width, y],
  ]);
}

export function createSegment(from: Point, to: Point): Curve {
  return createPolyline([from, to]);
}
