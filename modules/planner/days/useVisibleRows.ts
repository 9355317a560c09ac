import { startTransition, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { countRowsAbove, type RowLayout } from '../drag/rowLayout';

/**
 * Returns the indexes of the first and last rows below `topInset`. An index is -1 while that edge
 * of the viewport is still above the first row. React hears only of a change, not of each frame.
 */
export function useVisibleRows(
  rowLayout: SharedValue<RowLayout>,
  scrollOffset: SharedValue<number>,
  topInset: number,
) {
  const [visibleRows, setVisibleRows] = useState({ first: -1, last: -1 });
  const { height } = useWindowDimensions();

  const updateVisibleRows = (rows: typeof visibleRows) =>
    startTransition(() => setVisibleRows(rows));

  useAnimatedReaction(
    () => ({
      first: countRowsAbove(rowLayout.get(), scrollOffset.get() + topInset) - 1,
      last: countRowsAbove(rowLayout.get(), scrollOffset.get() + height) - 1,
    }),
    (rows, previousRows) => {
      const hasChanged = rows.first !== previousRows?.first || rows.last !== previousRows.last;
      if (hasChanged) scheduleOnRN(updateVisibleRows, rows);
    },
  );

  return visibleRows;
}
