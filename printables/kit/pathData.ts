import { type Curve, getDistance, type Point, type Segment } from './geometry';

/** Rounding to tenths also hides the last digits of Math.sin, which differ between engines. */
const GRID_STEPS_PER_UNIT = 10;
/** Keeps a coordinate that lies halfway between two grid steps from rounding either way. */
const ROUNDING_BIAS = 1e-6;
const STRAIGHTNESS_TOLERANCE = 0.02;

function snapPoint(point: Point): Point {
  return [
    Math.round(point[0] * GRID_STEPS_PER_UNIT + ROUNDING_BIAS),
    Math.round(point[1] * GRID_STEPS_PER_UNIT + ROUNDING_BIAS),
  ];
}

function isSamePoint(first: Point, second: Point): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

function isStraight([start, startHandle, endHandle, end]: Segment): boolean {
  const limit = STRAIGHTNESS_TOLERANCE * getDistance(start, end);
  const isOnChord = (handle: Point) =>
    Math.abs(
      (end[0] - start[0]) * (handle[1] - start[1]) - (end[1] - start[1]) * (handle[0] - start[0]),
    ) <= limit;
  return isOnChord(startHandle) && isOnChord(endHandle);
}

function formatCommand(command: string, origin: Point, points: readonly Point[]): string {
  let operands = '';
  for (const point of points) {
    for (const axis of [0, 1] as const) {
      const offset = (point[axis] - origin[axis]) / GRID_STEPS_PER_UNIT;
      operands += offset < 0 || operands === '' ? offset : ` ${offset}`;
    }
  }
  return command + operands;
}

/** Writes relative commands between grid points, so rounding errors do not accumulate. */
export function formatPathData(curve: Curve, isClosed: boolean): string {
  let data = '';
  let cursor: Point | undefined;
  for (const segment of curve.segments) {
    const start = snapPoint(segment[0]);
    const end = snapPoint(segment[3]);
    if (!cursor) data += formatCommand('M', [0, 0], [start]);
    else if (!isSamePoint(cursor, start)) data += formatCommand('l', cursor, [start]);

    if (!isSamePoint(start, end)) {
      data += isStraight(segment)
        ? formatCommand('l', start, [end])
        : formatCommand('c', start, [snapPoint(segment[1]), snapPoint(segment[2]), end]);
    }
    cursor = end;
  }
  return isClosed ? `${data}z` : data;
}
