import { memo, use, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '@/constants/layout';

import { DraggedIndexContext } from '../drag/DragArea';
import { ROW_PADDING } from '../drag/rowLayout';
import { DayCard } from './DayCard';
import { useSeasonDays } from './useSeasonDays';

type DayRowProps = {
  index: number;
  isSelected: boolean;
  isNearViewport: boolean;
  onHeightChange: (index: number, height: number) => void;
};

export const DayRow = memo(function DayRow({
  index,
  isSelected,
  isNearViewport,
  onHeightChange,
}: DayRowProps) {
  const isDragged = use(DraggedIndexContext) === index;
  const latestDay = useSeasonDays((days) => days[index]);
  // Fill changes every row at once. Those off screen follow after the visible ones have painted.
  const deferredDay = useDeferredValue(latestDay);
  const day = isNearViewport ? latestDay : deferredDay;

  return (
    <View
      onLayout={(event) => onHeightChange(index, event.nativeEvent.layout.height)}
      style={[styles.row, isDragged && styles.dragged]}
    >
      {day && <DayCard day={day} isSelected={isSelected} hasPicture={isNearViewport} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: ROW_PADDING },
  dragged: { opacity: 0.35 },
});
