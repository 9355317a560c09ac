import { createSvg, type Curve, flattenPart, getItem, PALETTE, type Part } from '@/printables/kit';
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

function formatPair(x: number, y: number): string {
  return y < 0 ? `${x}${y}` : `${x} ${y}`;
}

function snapCoordinate(value: number): number {
  return Math.round(value * RESOLUTION);
}

function formatCurve(curve: Curve): string {
  let data = '';
  let cursorX = 0;
  let cursorY = 0;
  for (const segment of curve.segments) {
    const startX = snapCoordinate(segment[0][0]);
    const startY = snapCoordinate(segment[0][1]);
    if (data === '') data = `M${formatPair(startX, startY)}`;
    else if (startX !== cursorX || startY !== cursorY) data += `L${formatPair(startX, startY)}`;

    const points = isStraight(segment) ? [segment[3]] : [segment[1], segment[2], segment[3]];
    let separator = points.length === 1 ? 'l' : 'c';
    for (const point of points) {
      cursorX = snapCoordinate(point[0]);
      cursorY = snapCoordinate(point[1]);
      // A minus sign also separates two operands.
      if (separator !== ' ' || cursorX >= startX) data += separator;
      data += formatPair(cursorX - startX, cursorY - startY);
      separator = ' ';
    }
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
  for (let index = batches.length - 1; index >= 0; index--) {
    const batch = getItem(batches, index);
    const hasSameStyle = batch.attributes === attributes;
    if (hasSameStyle && isLine) return batch;
    if (batch.extents.some((other) => isOverlapping(extent, other))) return undefined;
    if (hasSameStyle) return batch;
  }
  return undefined;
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
  return createSvg({ width: PICTURE_WIDTH * RESOLUTION, height: PICTURE_HEIGHT * RESOLUTION }, [
    `<g fill="none" stroke="${PALETTE.ink}" stroke-width="${OUTLINE_WIDTH}" ` +
      `stroke-linecap="round" stroke-linejoin="round">${paths}</g>`,
  ]);
}
