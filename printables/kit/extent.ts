import type { Curve } from './geometry';

export type Extent = { left: number; top: number; right: number; bottom: number };

/** Bounds the control points, which is looser than `getBounds` and much faster. */
export function getExtent(curves: readonly Curve[], padding = 0): Extent {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const curve of curves) {
    for (const segment of curve.segments) {
      left = Math.min(left, segment[0][0], segment[1][0], segment[2][0], segment[3][0]);
      right = Math.max(right, segment[0][0], segment[1][0], segment[2][0], segment[3][0]);
      top = Math.min(top, segment[0][1], segment[1][1], segment[2][1], segment[3][1]);
      bottom = Math.max(bottom, segment[0][1], segment[1][1], segment[2][1], segment[3][1]);
    }
  }
  return {
    left: left - padding,
    top: top - padding,
    right: right + padding,
    bottom: bottom + padding,
  };
}

export function isOverlapping(first: Extent, second: Extent): boolean {
  return (
    first.left <= second.right &&
    second.left <= first.right &&
    first.top <= second.bottom &&
    second.top <= first.bottom
  );
}
