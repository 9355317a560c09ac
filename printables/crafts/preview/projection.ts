import {
  type ColorRole,
  createPolygon,
  drawShape,
  mapPart,
  type Part,
  type Point,
  type Transform,
  transformPart,
} from '@/printables/kit';

import type { Panel } from '../types';

/** x runs right, y down and z away from the viewer. */
export type Vector = readonly [x: number, y: number, z: number];

export const RIGHT: Vector = [1, 0, 0];
const DOWN: Vector = [0, 1, 0];
export const AWAY: Vector = [0, 0, 1];
export const NEARER: Vector = [0, 0, -1];

/** An oblique view from the upper right, in which a surface that faces the viewer is undistorted. */
function projectPoint([x, y, z]: Vector): Point {
  return [x + z * 0.52, y - z * 0.34];
}

export function drawPanel({ outline, color, art }: Panel, transform: Transform = {}): Part {
  return transformPart([drawShape(outline, color), art], transform);
}

/** Draws flat `part` in space, with its origin at `origin` and its axes along the given ones. */
export function projectPart(part: Part, origin: Vector, xAxis = RIGHT, yAxis = DOWN): Part {
  return mapPart(part, ([x, y]) => {
    const getCoordinate = (axis: 0 | 1 | 2) => origin[axis] + x * xAxis[axis] + y * yAxis[axis];
    return projectPoint([getCoordinate(0), getCoordinate(1), getCoordinate(2)]);
  });
}

/** An undecorated surface, such as the unprinted side of the paper. */
export function drawSurface(color: ColorRole, ...corners: readonly Vector[]): Part {
  return drawShape(createPolygon(corners.map(projectPoint)), color);
}
