import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '@/components/ui/playHaptic';
import { GUTTER } from '@/constants/layout';
import { RADII } from '@/constants/radii';
import { useTheme } from '@/hooks/useTheme';

import { getRowTop, NO_ROW, ROW_PADDING } from './rowLayout';
import type { Drag } from './useDayDrag';

type DropTargetProps = { drag: Drag; draggedIndex: number; isRowLocked: boolean[] };

// A hexadecimal alpha suffix that leaves the card beneath readable.
const TINT_ALPHA = '38';

/** Tints the card under the finger: pine if the swap is allowed, and cranberry if it is not. */
export function DropTarget({ drag, draggedIndex, isRowLocked }: DropTargetProps) {
  const { rowLayout, scrollOffset, pointer, findRowAt, topInset } = drag;
  const { pine, cranberry } = useTheme().tones;
  const targetIndex = useDerivedValue(() => findRowAt(pointer.get().y, scrollOffset.get()));

  useAnimatedReaction(
    () => targetIndex.get(),
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) scheduleOnRN(playHaptic);
    },
  );

  const animatedStyle = useAnimatedStyle(() => {
    const index = targetIndex.get();
    if (index === NO_ROW || index === draggedIndex) return { opacity: 0 };

    const layout = rowLayout.get();
    const tone = isRowLocked[index] || isRowLocked[draggedIndex] ? cranberry : pine;
    return {
      opacity: 1,
      height: (layout.rowHeights[index] ?? 0) - 2 * ROW_PADDING,
      borderColor: tone.text,
      backgroundColor: tone.fill + TINT_ALPHA,
      transform: [
        { translateY: getRowTop(layout, index) + ROW_PADDING - scrollOffset.get() - topInset },
      ],
    };
  });

  return (
    <View style={[styles.clip, { marginTop: topInset }]}>
      <Animated.View style={[styles.tint, animatedStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' },
  tint: { marginHorizontal: GUTTER, borderRadius: RADII.card, borderWidth: 2 },
});
