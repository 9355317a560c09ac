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
  for (let earlierIndex = 0; earlierIndex < index; earlierIndex++) {
    top += rowHeights[earlierIndex] ?? 0;
  }
  return top;
}

/** Counts the measured rows whose top edge is at or above `contentY`. */
export function countRowsAbove({ firstRowTop, rowHeights }: RowLayout, contentY: number): number {
  'worklet';
  let count = 0;
  for (let top = firstRowTop; count < rowHeights.length && top <= contentY; count++) {
    top += rowHeights[count] ?? 0;
  }
  return count;
}

/** Returns the index of the row at `contentY` among the first `rowCount`, or NO_ROW. */
export function findRowIndex(layout: RowLayout, rowCount: number, contentY: number): number {
  'worklet';
  const isWithinRows = contentY >= layout.firstRowTop && contentY < getRowTop(layout, rowCount);
  return isWithinRows ? countRowsAbove(layout, contentY) - 1 : NO_ROW;
}

/** Points per millisecond: zero between the edge zones, and faster toward `top` or `bottom`. */
export function getEdgeScrollSpeed(pointerY: number, top: number, bottom: number): number {
  'worklet';
  const topDepth = Math.max(top + EDGE_ZONE_HEIGHT - pointerY, 0);
  const bottomDepth = Math.max(pointerY - (bottom - EDGE_ZONE_HEIGHT), 0);
  const ratio = (bottomDepth - topDepth) / EDGE_ZONE_HEIGHT;
  return Math.min(Math.max(ratio, -1), 1) * MAX_SCROLL_POINTS_PER_MS;
}
