import {
  type Curve,
  evaluateSegment,
  getDistance,
  getItem,
  interpolatePoints,
  mapRange,
  type Point,
} from './geometry';

const SAMPLES_PER_SEGMENT = 8;

/** Approximates `curve` with a polyline. */
export function flattenCurve(curve: Curve): Point[] {
  const points: Point[] = [];
  for (const segment of curve.segments) {
    for (let step = 0; step <= SAMPLES_PER_SEGMENT; step++) {
      points.push(evaluateSegment(segment, step / SAMPLES_PER_SEGMENT));
    }
  }
  return points;
}

/** Returns `intervalCount + 1` points at equal distances along `curve`, both ends included. */
export function sampleCurve(curve: Curve, intervalCount: number): Point[] {
  const points = flattenCurve(curve);
  let totalLength = 0;
  const offsets = points.map((point, index) => {
    totalLength += getDistance(points[index - 1] ?? point, point);
    return totalLength;
  });

  let endIndex = 1;
  return mapRange(intervalCount + 1, (index) => {
    const offset = (totalLength * index) / intervalCount;
    while (endIndex < points.length - 1 && getItem(offsets, endIndex) < offset) endIndex++;
    const startOffset = getItem(offsets, endIndex - 1);
    const ratio = (offset - startOffset) / (getItem(offsets, endIndex) - startOffset || 1);
    return interpolatePoints(getItem(points, endIndex - 1), getItem(points, endIndex), ratio);
  });
}
