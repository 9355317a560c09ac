import { useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { RowLayout } from './rowLayout';

const UNMEASURED_LAYOUT: RowLayout = { firstRowTop: 0, rowHeights: [] };

/** Collects layout events into a shared value. Rows differ in height, so each one is measured. */
export function useRowLayout(stripHeight: number) {
  const rowLayout = useSharedValue(UNMEASURED_LAYOUT);
  // On a phone, reading a shared value from the JavaScript thread blocks on the UI thread.
  const latestLayoutRef = useRef(UNMEASURED_LAYOUT);

  function updateLayout(changes: Partial<RowLayout>) {
    latestLayoutRef.current = { ...latestLayoutRef.current, ...changes };
    rowLayout.set(latestLayoutRef.current);
  }

  // A hidden screen can report heights of 0, which would put every row in the viewport.
  function setHeaderHeight(height: number) {
    if (height > 0) updateLayout({ firstRowTop: height + stripHeight });
  }

  function setRowHeight(index: number, height: number) {
    if (height === 0) return;
    const rowHeights = [...latestLayoutRef.current.rowHeights];
    rowHeights[index] = height;
    updateLayout({ rowHeights });
  }

  return { rowLayout, setHeaderHeight, setRowHeight };
}
