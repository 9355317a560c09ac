import {
  createSvg,
  type Curve,
  flattenPart,
  PALETTE,
  type Part,
  type Point,
} from '@/printables/kit';
import type { CurveMark } from '@/printables/kit/marks';
import { isStraight } from '@/printables/kit/pathData';

import { type Extent, getExtent, isOverlapping } from './extent';

// The kit's `paintPart` writes one element per mark at print precision. On a phone each element is
// a native view in a scrolling list, so this painter merges marks and writes integer coordinates.

export const PICTURE_WIDTH = 400;
export const PICTURE_HEIGHT = 300;

/** ViewBox units per picture unit. One viewBox unit is under half a point at full width. */
const RESOLUTION = 2;
const OUTLINE_WIDTH = 3.5;
const COLORED_LINE_WIDTH = 5;
const SHADOW_OPACITY = 0.14;
const HIGHLIGHT_OPACITY = 0.38;

type Batch = { attributes: string; data: string; extents: Extent[] };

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

/** Finds an earlier path that a mark can join without moving behind anything that it overlaps. */
function findBatch(
  batches: readonly Batch[],
  attributes: string,
  extent: Extent,
  isLine: boolean,
): Batch | undefined {
  let index = batches.length - 1;
  while (index >= 0 && batches[index]?.attributes !== attributes) index--;
  if (index < 0) return undefined;

  // Lines of one style may cross each other within a path, but fills may not.
  const isBlocked = batches
    .slice(isLine ? index + 1 : index)
    .some((batch) => batch.extents.some((other) => isOverlapping(extent, other)));
  return isBlocked ? undefined : batches[index];
}

export function listCurveMarks(part: Part): CurveMark[] {
  return flattenPart(part).filter((mark) => mark.kind !== 'label');
}

export function paintPicture(part: Part): string {
  const batches: Batch[] = [];
  for (const mark of listCurveMarks(part)) {
    const isLine = mark.kind === 'line' || mark.kind === 'dashedLine';
    const attributes = formatAttributes(mark);
    const extent = getExtent([mark.curve]);
    const data = formatCurve(mark.curve) + (isLine ? '' : 'z');
    const batch = findBatch(batches, attributes, extent, isLine);
    if (batch) {
      batch.data += data;
      batch.extents.push(extent);
    } else {
      batches.push({ attributes, data, extents: [extent] });
    }
  }

  const paths = batches.map(({ attributes, data }) => `<path${attributes} d="${data}"/>`).join('');
  // A minus sign separates two operands by itself, so the space before it is removed.
  return createSvg({ width: PICTURE_WIDTH * RESOLUTION, height: PICTURE_HEIGHT * RESOLUTION }, [
    `<g fill="none" stroke="${PALETTE.ink}" stroke-width="${OUTLINE_WIDTH}" ` +
      `stroke-linecap="round" stroke-linejoin="round">${paths.replaceAll(' -', '-')}</g>`,
  ]);
}
