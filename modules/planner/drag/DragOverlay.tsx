import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SeasonDay } from '../days/seasonDays';
import { DropTarget } from './DropTarget';
import { LiftedCard } from './LiftedCard';
import type { Drag } from './useDayDrag';
import { useEdgeScroll } from './useEdgeScroll';

type DragOverlayProps = {
  drag: Drag;
  days: readonly SeasonDay[];
  draggedIndex: number;
  /** The height that the tab dock covers. */
  bottomInset: number;
};

/** Mounted only during a drag, so that an idle list runs no animation. */
export function DragOverlay({ drag, days, draggedIndex, bottomInset }: DragOverlayProps) {
  const [height, setHeight] = useState<number | null>(null);
  useEdgeScroll(drag, height === null ? null : height - bottomInset);
  const draggedDay = days[draggedIndex];

  return (
    <View
      aria-hidden
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <DropTarget
        drag={drag}
        draggedIndex={draggedIndex}
        isRowLocked={days.map((day) => day.status === 'done')}
      />
      {draggedDay && <LiftedCard day={draggedDay} pointer={drag.pointer} />}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { overflow: 'hidden', pointerEvents: 'none' } });
