import {
  createBox,
  createOval,
  createPolyline,
  type Curve,
  getItem,
  joinCurves,
} from '@/printables/kit';

/** The segment indexes of `createArchedBox`, for `Piece.tabEdges`. */
export const ARCH_EDGES = { bottom: 3, left: 4 } as const;

/** A box with a round top that is `rise` high. Its bounds start at the origin. */
export function createArchedBox(width: number, height: number, rise = width / 2): Curve {
  const quarters = createOval(width / 2, rise, width / 2, rise).segments;
  return joinCurves(
    { segments: [getItem(quarters, 3), getItem(quarters, 0)] },
    createPolyline([
      [width, rise],
      [width, height],
      [0, height],
      [0, rise],
    ]),
  );
}

/** A box with square corners, from the origin. */
export function createRectangle(width: number, height: number): Curve {
  return createBox(0, 0, width, height, 0);
}
