import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { DragOverlay } from './DragOverlay';
import { useDayDrag, type ListGeometry } from './useDayDrag';

type DragAreaProps = {
  geometry: ListGeometry;
  /** The list of day cards. It does not render again when a card is lifted or dropped. */
  children: ReactNode;
};

export const DraggedIndexContext = createContext<number | null>(null);

export function DragArea({ geometry, children }: DragAreaProps) {
  const { gesture, drag, draggedIndex } = useDayDrag(geometry);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={styles.viewport}>
        <DraggedIndexContext value={draggedIndex}>{children}</DraggedIndexContext>
        {draggedIndex !== null && <DragOverlay drag={drag} draggedIndex={draggedIndex} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
