import { type Curve, mapCurve, type Point } from './geometry';
import { flattenPart, type Mark, type Part } from './marks';
import { flattenCurve } from './sampling';

/** Applied about the origin in this order: flip left to right, scale, rotate, translate. */
export type Transform = {
  readonly x?: number;
  readonly y?: number;
  readonly scale?: number;
  /** Degrees, clockwise. */
  readonly rotation?: number;
  readonly isFlipped?: boolean;
};

export type Bounds = { x: number; y: number; width: number; height: number };

function createPointMapper({ x = 0, y = 0, scale = 1, rotation = 0, isFlipped }: Transform) {
  const cosine = Math.cos((rotation * Math.PI) / 180) * scale;
  const sine = Math.sin((rotation * Math.PI) / 180) * scale;
  const sign = isFlipped ? -1 : 1;
  return (point: Point): Point => [
    x + sign * point[0] * cosine - point[1] * sine,
    y + sign * point[0] * sine + point[1] * cosine,
  ];
}

export function transformCurve(curve: Curve, transform: Transform): Curve {
  return mapCurve(curve, createPointMapper(transform));
}

/** Applies the affine function `mapPoint` to every point of `part`. */
export function mapPart(part: Part, mapPoint: (point: Point) => Point, fontScale = 1): Mark[] {
  return flattenPart(part).map((mark) =>
    mark.kind === 'label'
      ? { ...mark, position: mapPoint(mark.position), fontSize: mark.fontSize * fontScale }
      : { kind: mark.kind, color: mark.color, curve: mapCurve(mark.curve, mapPoint) },
  );
}

/** Transforms the geometry itself, so stroke widths do not change with the scale. */
export function transformPart(part: Part, transform: Transform): Mark[] {
  return mapPart(part, createPointMapper(transform), transform.scale);
}

/** Returns `part` together with its mirror image across x = 0. */
export function mirrorPart(part: Part): Part {
  return [part, transformPart(part, { isFlipped: true })];
}

/** Measures the curves of `part`. Stroke widths and labels are not included. */
export function getBounds(part: Part): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const mark of flattenPart(part)) {
    if (mark.kind === 'label') continue;
    for (const [x, y] of flattenCurve(mark.curve)) {
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = Math.max(bottom, y);
    }
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Scales `part` to fit `target`, keeping its proportions, and centers it there. */
export function fitPart(part: Part, target: Bounds): Mark[] {
  const bounds = getBounds(part);
  const scale = Math.min(target.width / bounds.width, target.height / bounds.height);
  return transformPart(part, {
    x: target.x + target.width / 2 - (bounds.x + bounds.width / 2) * scale,
    y: target.y + target.height / 2 - (bounds.y + bounds.height / 2) * scale,
    scale,
  });
}
