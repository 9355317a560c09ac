import {
  type ColorRole,
  createBlob,
  createBox,
  createOval,
  createPolygon,
  createScallops,
  createSymmetricBlob,
  createTube,
  drawAccent,
  drawLine,
  drawShape,
  drawTint,
  flattenPart,
  getItem,
  type Knots,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawLettering } from '../crafts/drawing/lettering';

// Shorthand for a kit curve with its mark. `draw…` is outlined and `tint…` is not.
// A tint in 'ink' or 'white' is translucent: a shadow or a highlight.

const COLOR_CYCLE: readonly ColorRole[] = [
  'red',
  'blue',
  'gold',
  'purple',
  'teal',
  'orange',
  'pink',
];

export function getCycleColor(index: number): ColorRole {
  return getItem(COLOR_CYCLE, index % COLOR_CYCLE.length);
}

export function drawBlob(knots: Knots, color?: ColorRole): Part {
  return drawShape(createBlob(knots), color);
}

export function drawSymmetric(rightHalf: Knots, color?: ColorRole): Part {
  return drawShape(createSymmetricBlob(rightHalf), color);
}

export function drawPolygon(knots: Knots, color?: ColorRole, cornerRadius = 0): Part {
  return drawShape(createPolygon(knots, cornerRadius), color);
}

export function drawBox(
  x: number,
  y: number,
  width: number,
  height: number,
  color?: ColorRole,
  cornerRadius = 0,
): Part {
  return drawShape(createBox(x, y, width, height, cornerRadius), color);
}

export function drawOval(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  color?: ColorRole,
): Part {
  return drawShape(createOval(x, y, radiusX, radiusY), color);
}

export function drawTube(spine: Knots, width: number, color?: ColorRole): Part {
  return drawShape(createTube(spine, width), color);
}

/** A scalloped ellipse, centered on the origin. */
export function drawPuff(
  radiusX: number,
  radiusY: number,
  bumpCount: number,
  color?: ColorRole,
): Part {
  return drawShape(createScallops(createOval(0, 0, radiusX, radiusY), bumpCount), color);
}

/** `|` separates the knots of one line from those of the next. */
export function drawLines(paths: string, color?: ColorRole): Part {
  return paths.split('|').map((path) => drawLine(path, color));
}

export function drawDots(centers: Knots, radius: number, color: ColorRole = 'ink'): Part {
  return parseKnots(centers).map(([x, y]) => drawAccent(createOval(x, y, radius), color));
}

/** Hand lettering centered on `x`, `y`. `size` is the height of a capital. */
export function drawText(
  text: string,
  x: number,
  y: number,
  size: number,
  color: ColorRole = 'navy',
): Part {
  return flattenPart(drawLettering(text, { x, y, size })).map((mark) => ({ ...mark, color }));
}

export function repeatPart(part: Part, origins: Knots): Part {
  return parseKnots(origins).map(([x, y]) => transformPart(part, { x, y }));
}

export function tintBlob(knots: Knots, color: ColorRole): Part {
  return drawTint(createBlob(knots), color);
}

export function tintPolygon(knots: Knots, color: ColorRole): Part {
  return drawTint(createPolygon(knots), color);
}

export function tintBox(
  x: number,
  y: number,
  width: number,
  height: number,
  color: ColorRole,
  cornerRadius = 0,
): Part {
  return drawTint(createBox(x, y, width, height, cornerRadius), color);
}

export function tintOval(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  color: ColorRole,
): Part {
  return drawTint(createOval(x, y, radiusX, radiusY), color);
}
