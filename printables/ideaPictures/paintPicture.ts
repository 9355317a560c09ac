import { createSvg, type Curve, PALETTE, type Part, type Point } from '@/printables/kit';
import { formatBatchedPaths } from '@/printables/kit/batching';
import { type CurveMark, isLine, listCurveMarks } from '@/printables/kit/marks';
import { isStraight } from '@/printables/kit/pathData';

// The kit's `paintPart` writes silhouettes at print precision. These pictures scroll past in lists,
// so this painter writes plain outlines with integer coordinates.

export const PICTURE_WIDTH = 400;
export const PICTURE_HEIGHT = 300;

/** ViewBox units per picture unit. One viewBox unit is under half a point at full width. */
const RESOLUTION = 2;
const OUTLINE_WIDTH = 3.5;
const COLORED_LINE_WIDTH = 5;
const SHADOW_OPACITY = 0.14;
const HIGHLIGHT_OPACITY = 0.38;

function formatAttributes({ kind, color }: CurveMark): string {
  const value = PALETTE[color];
  if (kind === 'shape' || kind === 'detail') return ` fill="${value}"`;
  if (kind === 'line' || kind === 'dashedLine') {
    const stroke = color === 'ink' ? '' : ` stroke="${value}" stroke-width="${COLORED_LINE_WIDTH}"`;
    return kind === 'line' ? stroke : `${stroke} stroke-dasharray="10 14"`;
  }
  const fill = ` fill="${value}" stroke="none"`;
  if (kind === 'tint' && color === 'ink') return `${fill} fill-opacity="${SHADOW_OPACITY}"`;
  if (kind === 'tint' && color === 'white') return `${fill} fill-opacity="${HIGHLIGHT_OPACITY}"`;
  return fill;
}

function formatOffset(point: Point, originX: number, originY: number): string {
  const x = Math.round(point[0] * RESOLUTION) - originX;
  const y = Math.round(point[1] * RESOLUTION) - originY;
  return `${x} ${y}`;
}

/** Writes relative commands between rounded points, so rounding errors do not accumulate. */
function formatCurve(curve: Curve): string {
  let data = '';
  let cursorX = NaN;
  let cursorY = NaN;
  for (const segment of curve.segments) {
    const x = Math.round(segment[0][0] * RESOLUTION);
    const y = Math.round(segment[0][1] * RESOLUTION);
    if (x !== cursorX || y !== cursorY) data += `${data === '' ? 'M' : 'L'}${x} ${y}`;

    cursorX = Math.round(segment[3][0] * RESOLUTION);
    cursorY = Math.round(segment[3][1] * RESOLUTION);
    const command = isStraight(segment)
      ? 'l'
      : `c${formatOffset(segment[1], x, y)} ${formatOffset(segment[2], x, y)} `;
    data += `${command}${cursorX - x} ${cursorY - y}`;
  }
  return data;
}

export function paintPicture(part: Part): string {
  const paths = listCurveMarks(part).map((mark) => ({
    mark,
    attributes: formatAttributes(mark),
    data: formatCurve(mark.curve) + (isLine(mark) ? '' : 'z'),
  }));
  // These outlines are so thin that their order does not show where they merely touch.
  const elements = formatBatchedPaths(paths, 0);
  // A minus sign separates two operands by itself, so the space before it is removed.
  return createSvg({ width: PICTURE_WIDTH * RESOLUTION, height: PICTURE_HEIGHT * RESOLUTION }, [
    `<g fill="none" stroke="${PALETTE.ink}" stroke-width="${OUTLINE_WIDTH}" ` +
      `stroke-linecap="round" stroke-linejoin="round">${elements.replaceAll(' -', '-')}</g>`,
  ]);
}
