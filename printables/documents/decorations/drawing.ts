import { createSvg, fitPart, paintPart, type Part, type Pen } from '@/printables/kit';

import { type Markup, renderSvg } from '../layout/html';
import type { Size } from '../layout/page';

/** Every decoration uses this scale, so that all lines print at the same width. */
const UNITS_PER_CENTIMETER = 40;

const PEN: Pen = { mode: 'color', silhouetteWidth: 2.2, outlineWidth: 1.3, detailWidth: 1 };

/** `drawLayers` receives `size` in drawing units. Each layer gets its own silhouette. */
export function renderDrawing(
  size: Size,
  className: string,
  drawLayers: (canvas: Size) => readonly Part[],
): Markup {
  const canvas = {
    width: Math.round(size.width * UNITS_PER_CENTIMETER),
    height: Math.round(size.height * UNITS_PER_CENTIMETER),
  };
  const groups = drawLayers(canvas).map((layer) => paintPart(layer, PEN));
  return renderSvg(createSvg(canvas, groups), className);
}

/** Renders `part` as large as fits in `size`. */
export function renderPart(part: Part, size: Size, className: string): Markup {
  const inset = PEN.silhouetteWidth;
  return renderDrawing(size, className, ({ width, height }) => [
    fitPart(part, { x: inset, y: inset, width: width - 2 * inset, height: height - 2 * inset }),
  ]);
}
