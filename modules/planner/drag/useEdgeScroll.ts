import { scrollTo, useFrameCallback } from 'react-native-reanimated';

import { getEdgeScrollSpeed } from './rowLayout';
import type { Drag } from './useDayDrag';

// A dropped frame must not make the list jump.
const MAX_FRAME_DURATION_MS = 50;

/** Scrolls the list while the finger is near an edge. `bottom` is null until it is measured. */
export function useEdgeScroll(
  { listRef, rowLayout, scrollOffset, pointer, topInset }: Drag,
  bottom: number | null,
): void {
  useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const { y, hasMoved } = pointer.get();
    if (bottom === null || !hasMoved) return;

    const durationMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
    const distance = getEdgeScrollSpeed(y, topInset, bottom) * durationMs;
    const offset = scrollOffset.get();
    // Nothing above the first row is a drop target.
    const minOffset = Math.min(offset, Math.ceil(rowLayout.get().firstRowTop - topInset));
    const nextOffset = Math.max(offset + distance, minOffset);
    if (nextOffset !== offset) scrollTo(listRef, 0, nextOffset, false);
  });
}
