import {
  type Curve,
  evaluateSegment,
  getItem,
  interpolatePoints,
  type Knots,
  type Point,
  type Segment,
} from './geometry';
import { drawLine, type Part } from './marks';
import type { ColorRole } from './palette';
import { flattenCurve } from './sampling';
import { resolveCurve } from './splines';

const PROBES_PER_SEGMENT = 12;
const BISECTION_STEP_COUNT = 7;

function containsPoint(polygon: readonly Point[], [x, y]: Point): boolean {
  let isInside = false;
  let previous = getItem(polygon, -1);
  for (const vertex of polygon) {
    if (vertex[1] > y !== previous[1] > y) {
      const ratio = (y - vertex[1]) / (previous[1] - vertex[1]);
      if (x < vertex[0] + (previous[0] - vertex[0]) * ratio) isInside = !isInside;
    }
    previous = vertex;
  }
  return isInside;
}

/** De Casteljau's algorithm with one ratio per level, also known as the blossom. */
function evaluateBlossom(segment: Segment, ...ratios: [number, number, number]): Point {
  let points: readonly Point[] = segment;
  for (const ratio of ratios) {
    const level = points;
    points = level
      .slice(1)
      .map((point, index) => interpolatePoints(getItem(level, index), point, ratio));
  }
  return getItem(points, 0);
}

function sliceSegment(segment: Segment, from: number, to: number): Segment {
  return [
    evaluateBlossom(segment, from, from, from),
    evaluateBlossom(segment, from, from, to),
    evaluateBlossom(segment, from, to, to),
    evaluateBlossom(segment, to, to, to),
  ];
}

function trimSegment(segment: Segment, polygon: readonly Point[]): Segment[] {
  const isInsideAt = (ratio: number) => containsPoint(polygon, evaluateSegment(segment, ratio));

  function findCrossing(insideRatio: number, outsideRatio: number): number {
    let [inside, outside] = [insideRatio, outsideRatio];
    for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
      const middle = (inside + outside) / 2;
      if (isInsideAt(middle)) inside = middle;
      else outside = middle;
    }
    return inside;
  }

  const pieces: Segment[] = [];
  let entry = isInsideAt(0) ? 0 : undefined;
  for (let probe = 1; probe <= PROBES_PER_SEGMENT; probe++) {
    const previous = (probe - 1) / PROBES_PER_SEGMENT;
    const current = probe / PROBES_PER_SEGMENT;
    if (isInsideAt(current)) {
      entry ??= findCrossing(current, previous);
    } else if (entry !== undefined) {
      pieces.push(sliceSegment(segment, entry, findCrossing(previous, current)));
      entry = undefined;
    }
  }
  if (entry !== undefined) pieces.push(sliceSegment(segment, entry, 1));
  return pieces;
}

/** Draws the stretches of `path` that lie inside `outline`, so a stripe always meets the edge. */
export function drawTrimmedLine(outline: Curve, path: Knots | Curve, color?: ColorRole): Part {
  const polygon = flattenCurve(outline);
  return resolveCurve(path)
    .segments.flatMap((segment) => trimSegment(segment, polygon))
    .map((segment) => drawLine({ segments: [segment] }, color));
}
