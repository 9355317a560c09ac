import type { Curve } from '@/printables/kit';

export type Extent = { left: number; top: number; right: number; bottom: number };

/** Bounds the control points, which is looser than the kit's `getBounds` and much faster. */
export function getExtent(curves: readonly Curve[]): Extent {
  const extent = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const curve of curves) {
    for (const segment of curve.segments) {
      for (const point of segment) {
        if (point[0] < extent.left) extent.left = point[0];
        if (point[0] > extent.right) extent.right = point[0];
        if (point[1] < extent.top) extent.top = point[1];
        if (point[1] > extent.bottom) extent.bottom = point[1];
      }
    }
  }
  return extent;
}

export function isOverlapping(first: Extent, second: Extent): boolean {
  return (
    first.left <= second.right &&
    second.left <= first.right &&
    first.top <= second.bottom &&
    second.top <= first.bottom
  );
}
