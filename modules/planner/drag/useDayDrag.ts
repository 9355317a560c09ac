import { useDeferredValue, useState } from 'react';
import type { FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type AnimatedRef, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '@/components/ui/playHaptic';

import { useSwapDays } from '../actions/useSwapDays';
import { useSeasonDays } from '../days/useSeasonDays';
import { findRowIndex, NO_ROW, type RowLayout } from './rowLayout';

export type ListGeometry = {
  listRef: AnimatedRef<FlatList>;
  rowLayout: SharedValue<RowLayout>;
  scrollOffset: SharedValue<number>;
  /** The height of the sticky header that covers the top of the viewport. */
  topInset: number;
};

/** The finger. `y` is relative to the list's viewport. */
type Pointer = { y: number; translationX: number; hasMoved: boolean };

/** What the overlay reads on the UI thread. */
export type Drag = ListGeometry & {
  pointer: SharedValue<Pointer>;
  /** A worklet that returns the index of the row at a viewport `y` and scroll `offset`. */
  findRowAt: (y: number, offset: number) => number;
};

const LONG_PRESS_MS = 300;
const MOVE_THRESHOLD = 12;

/**
 * One pan gesture for the whole list. Its callbacks are worklets, so they capture only shared
 * values and primitives, and reach React and the store through scheduleOnRN.
 */
export function useDayDrag({ listRef, rowLayout, scrollOffset, topInset }: ListGeometry) {
  const swapDays = useSwapDays();
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const pointer = useSharedValue<Pointer>({ y: 0, translationX: 0, hasMoved: false });
  const sourceIndex = useSharedValue(NO_ROW);
  const dates = useSeasonDays((days) => days.map((day) => day.date));
  const rowCount = dates.length;
  // A change rebuilds the gesture, which can wait until the new plan has been painted.
  const isRowDraggable = useDeferredValue(
    useSeasonDays((days) => days.map((day) => day.plan !== undefined)),
  );

  const findRowAt = (y: number, offset: number) => {
    'worklet';
    return findRowIndex(rowLayout.get(), rowCount, Math.max(y, topInset) + offset);
  };

  const liftCard = (index: number) => {
    playHaptic();
    setDraggedIndex(index);
  };

  const dropCard = (fromIndex: number, toIndex: number) => {
    setDraggedIndex(null);
    const fromDate = dates[fromIndex];
    const toDate = dates[toIndex];
    if (fromDate && toDate && fromDate !== toDate) void swapDays(fromDate, toDate);
  };

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .maxPointers(1)
    .onTouchesDown(({ allTouches }, stateManager) => {
      'worklet';
      const y = allTouches[0]?.y ?? 0;
      const index =
        y < topInset || allTouches.length > 1 ? NO_ROW : findRowAt(y, scrollOffset.get());
      sourceIndex.set(index);
      // Elsewhere, a slow press must still reach its button and a hold must still scroll.
      if (!isRowDraggable[index]) stateManager.fail();
    })
    .onStart(({ y }) => {
      'worklet';
      pointer.set({ y, translationX: 0, hasMoved: false });
      scheduleOnRN(liftCard, sourceIndex.get());
    })
    .onUpdate(({ y, translationX, translationY }) => {
      'worklet';
      const hasMoved = pointer.get().hasMoved || Math.abs(translationY) > MOVE_THRESHOLD;
      pointer.set({ y, translationX, hasMoved });
    })
    .onEnd(({ y }, isCompleted) => {
      'worklet';
      scheduleOnRN(
        dropCard,
        sourceIndex.get(),
        isCompleted ? findRowAt(y, scrollOffset.get()) : NO_ROW,
      );
    });

  const drag: Drag = { listRef, rowLayout, topInset, scrollOffset, pointer, findRowAt };
  return { gesture, drag, draggedIndex };
}
