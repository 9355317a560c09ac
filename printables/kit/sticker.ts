import type { Part } from './marks';
import { paintPart, type Pen } from './paint';
import { createSvg } from './svg';
import { fitPart } from './transform';

const SIZE = 240;
const PADDING = 6;
const PEN: Pen = {
  mode: 'color',
  silhouetteWidth: 3.4,
  outlineWidth: 2,
  detailWidth: 1.8,
  haloWidth: 9,
};

/** Fits `part` into a square color SVG, with a white border that suits dark and light surfaces. */
export function createStickerSvg(part: Part): string {
  const innerSize = SIZE - 2 * PADDING;
  const fittedPart = fitPart(part, { x: PADDING, y: PADDING, width: innerSize, height: innerSize });
  return createSvg({ width: SIZE, height: SIZE }, [paintPart(fittedPart, PEN)]);
}
