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

function isOnChord(point: Point, start: Point, end: Point): boolean {
  const crossProduct =
    (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
  return Math.abs(crossProduct) <= STRAIGHTNESS_TOLERANCE * getDistance(start, end);
}

export function isStraight([start, startHandle, endHandle, end]: Segment): boolean {
  return isOnChord(startHandle, start, end) && isOnChord(endHandle, start, end);
}

/** A minus sign also separates two operands, so a negative one needs no `separator`. */
function formatOperand(stepCount: number, separator: string): string {
  const magnitude = Math.abs(stepCount);
  const tenths = magnitude % GRID_STEPS_PER_UNIT;
  // Formatting the two integers is faster than formatting a fraction.
  const units = (stepCount < 0 ? '-' : separator) + Math.floor(magnitude / GRID_STEPS_PER_UNIT);
  return tenths === 0 ? units : `${units}.${tenths}`;
}

function formatCommand(command: string, origin: Point, points: readonly Point[]): string {
  let operands = '';
  for (const point of points) {
    operands +=
      formatOperand(point[0] - origin[0], operands === '' ? '' : ' ') +
      formatOperand(point[1] - origin[1], ' ');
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
