import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDockInset } from '@/components/ui/useDockInset';

import { useSeasonDays } from '../days/useSeasonDays';
import { DropTarget } from './DropTarget';
import { LiftedCard } from './LiftedCard';
import type { Drag } from './useDayDrag';
import { useEdgeScroll } from './useEdgeScroll';

type DragOverlayProps = { drag: Drag; draggedIndex: number };

/** Mounted only during a drag, so that an idle list runs no animation. */
export function DragOverlay({ drag, draggedIndex }: DragOverlayProps) {
  const dockInset = useDockInset();
  const [height, setHeight] = useState<number | null>(null);
  useEdgeScroll(drag, height === null ? null : height - dockInset);
  const draggedDay = useSeasonDays((days) => days[draggedIndex]);
  const isRowLocked = useSeasonDays((days) => days.map((day) => day.status === 'done'));

  return (
    <View
      aria-hidden
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <DropTarget drag={drag} draggedIndex={draggedIndex} isRowLocked={isRowLocked} />
      {draggedDay && <LiftedCard day={draggedDay} pointer={drag.pointer} />}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { overflow: 'hidden', pointerEvents: 'none' } });
