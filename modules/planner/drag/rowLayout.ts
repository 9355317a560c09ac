// These functions are worklets: the drag calls them on the UI thread.

/** The measured rows of the day list, in the coordinates of its scrolling content. */
export type RowLayout = { firstRowTop: number; rowHeights: readonly number[] };

/** The space above and below the card in each row. */
export const ROW_PADDING = 4;

export const NO_ROW = -1;

const EDGE_ZONE_HEIGHT = 64;
const MAX_SCROLL_POINTS_PER_MS = 0.8;

export function getRowTop({ firstRowTop, rowHeights }: RowLayout, index: number): number {
  'worklet';
  let top = firstRowTop;
  for (let earlierIndex = 0; earlierIndex < index; earlierIndex++)
    top += rowHeights[earlierIndex] ?? 0;
  return top;
}

/** Returns the index of the row at `contentY` among the first `rowCount`, or NO_ROW. */
export function findRowIndex(
  { firstRowTop, rowHeights }: RowLayout,
  rowCount: number,
  contentY: number,
): number {
  'worklet';
  if (contentY < firstRowTop) return NO_ROW;
  let bottom = firstRowTop;
  for (let index = 0; index < rowCount; index++) {
    bottom += rowHeights[index] ?? 0;
    if (contentY < bottom) return index;
  }
  return NO_ROW;
}

/** Points per millisecond: zero between the edge zones, and faster toward `top` or `bottom`. */
export function getEdgeScrollSpeed(pointerY: number, top: number, bottom: number): number {
  'worklet';
  const topDepth = Math.max(top + EDGE_ZONE_HEIGHT - pointerY, 0);
  const bottomDepth = Math.max(pointerY - (bottom - EDGE_ZONE_HEIGHT), 0);
  const ratio = (bottomDepth - topDepth) / EDGE_ZONE_HEIGHT;
  return Math.min(Math.max(ratio, -1), 1) * MAX_SCROLL_POINTS_PER_MS;
}
