import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '@/constants/layout';

import { ROW_PADDING } from '../drag/rowLayout';
import { DayCard } from './DayCard';
import type { SeasonDay } from './seasonDays';

/** The day's fields are separate props, so that `memo` skips each row whose day is unchanged. */
type DayRowProps = SeasonDay & {
  index: number;
  isSelected: boolean;
  isDragged: boolean;
  isNearViewport: boolean;
  onHeightChange: (index: number, height: number) => void;
};

export const DayRow = memo(function DayRow({
  index,
  isSelected,
  isDragged,
  isNearViewport,
  onHeightChange,
  ...day
}: DayRowProps) {
  // Fill changes every row at once. Those off screen follow after the visible ones have painted.
  const deferredDay = useDeferredValue(day);

  return (
    <View
      onLayout={(event) => onHeightChange(index, event.nativeEvent.layout.height)}
      style={[styles.row, isDragged && styles.dragged]}
    >
      <DayCard
        day={isNearViewport ? day : deferredDay}
        isSelected={isSelected}
        hasPicture={isNearViewport}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: ROW_PADDING },
  dragged: { opacity: 0.35 },
});
