import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import type { CalendarDate } from '@/domain/dates';
import { createThemedStyles } from '@/hooks/useTheme';

import { STRIP_CELL, StripCell } from './StripCell';

type CalendarStripProps = {
  dates: readonly CalendarDate[];
  selectedIndex: number;
  /** The strip scrolls so that this day is near its left edge. */
  anchorIndex: number;
  onSelect: (date: CalendarDate) => void;
};

export const STRIP_HEIGHT = STRIP_CELL.height + 2 * SPACE.sm;

const CELL_STRIDE = STRIP_CELL.width + STRIP_CELL.gap;
const INITIAL_CELL_COUNT = 8;
const MOUNTED_SCREEN_COUNT = 5;
// The anchor changes with each row that scrolls past, so the strip waits for it to settle.
const ANCHOR_DEBOUNCE_MS = 200;

function getCellLayout(_dates: unknown, index: number) {
  return { index, length: CELL_STRIDE, offset: CELL_STRIDE * index };
}

export function CalendarStrip({ dates, selectedIndex, anchorIndex, onSelect }: CalendarStripProps) {
  const styles = useStyles();
  const listRef = useRef<FlatList<CalendarDate>>(null);
  const isMotionReduced = useReducedMotion();
  const firstIndex = Math.max(anchorIndex - 1, 0);
  const [initialIndex] = useState(
    Math.max(Math.min(firstIndex, dates.length - INITIAL_CELL_COUNT), 0),
  );

  useEffect(() => {
    const timer = setTimeout(() => {
      listRef.current?.scrollToOffset({
        offset: firstIndex * CELL_STRIDE,
        animated: !isMotionReduced,
      });
    }, ANCHOR_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [firstIndex, isMotionReduced]);

  return (
    <View role="group" aria-label="Calendar" style={styles.strip}>
      <FlatList
        ref={listRef}
        horizontal
        data={dates}
        keyExtractor={(date) => date}
        renderItem={({ item: date, index }) => (
          <StripCell
            date={date}
            index={index}
            isSelected={index === selectedIndex}
            onSelect={onSelect}
          />
        )}
        getItemLayout={getCellLayout}
        initialScrollIndex={initialIndex}
        initialNumToRender={INITIAL_CELL_COUNT}
        windowSize={MOUNTED_SCREEN_COUNT}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { height: STRIP_HEIGHT, backgroundColor: colors.canvas },
  content: {
    paddingLeft: GUTTER,
    paddingRight: GUTTER - STRIP_CELL.gap,
    paddingVertical: SPACE.sm,
  },
}));
