import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedRef, useReducedMotion, useScrollOffset } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { useDockInset } from '@/components/ui/useDockInset';
import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import { countDaysBetween, type CalendarDate } from '@/domain/dates';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useMorningDate } from '@/hooks/useToday';

import { DragOverlay } from '../drag/DragOverlay';
import { getRowTop } from '../drag/rowLayout';
import { useDayDrag } from '../drag/useDayDrag';
import { useRowLayout } from '../drag/useRowLayout';
import { CalendarStrip, STRIP_HEIGHT } from './CalendarStrip';
import { DayRow } from './DayRow';
import type { SeasonDay } from './seasonDays';
import { useVisibleRows } from './useVisibleRows';

type DayListProps = {
  days: readonly SeasonDay[];
  /** The sections that scroll above the calendar strip. */
  children: ReactNode;
};

// The strip is the list's first item, since only an item can stick below a header that scrolls away.
const STRIP_ITEM = 'strip';
const STICKY_INDICES = [1];
type Item = SeasonDay | typeof STRIP_ITEM;

const INITIAL_ITEM_COUNT = 4;
// FlatList adds 1 for its header, so -1 makes the header the anchor for as long as it is visible.
// The prop must stay on: when it is turned back on, iOS applies the offset of a stale anchor.
const SCROLL_ANCHOR = { minIndexForVisible: -1 };
const OVERSCAN_ROW_COUNT = 3;

/** The Planner's scrolling body: `children`, the calendar strip, and a draggable card per day. */
export function DayList({ days, children }: DayListProps) {
  const listRef = useAnimatedRef<FlatList>();
  useScrollToTop(listRef);
  const dockInset = useDockInset();
  const isMotionReduced = useReducedMotion();
  const seasonStart = useFamilyData((data) => data.family.seasonStart);
  const scrollOffset = useScrollOffset(listRef);
  const { rowLayout, setHeaderHeight, setRowHeight } = useRowLayout(STRIP_HEIGHT);
  const visibleRows = useVisibleRows(rowLayout, scrollOffset, STRIP_HEIGHT);
  const isStripStuck = visibleRows.first >= 0;
  const { gesture, drag, draggedIndex } = useDayDrag({
    days,
    listRef,
    rowLayout,
    scrollOffset,
    topInset: STRIP_HEIGHT,
  });

  // The first render holds only `children`, which fill most of the screen.
  const hasRows = useDeferredValue(true, false);

  const morningDate = useMorningDate();
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const selectedIndex = Math.max(
    days.findIndex((day) => day.date === (chosenDate ?? morningDate)),
    0,
  );

  function selectDate(date: CalendarDate) {
    setChosenDate(date);
    const rowTop = getRowTop(rowLayout.get(), countDaysBetween(seasonStart, date));
    listRef.current?.scrollToOffset({ offset: rowTop - STRIP_HEIGHT, animated: !isMotionReduced });
  }

  function renderItem({ item, index }: ListRenderItemInfo<Item>) {
    if (item === STRIP_ITEM) {
      const anchorIndex = isStripStuck ? visibleRows.first : selectedIndex;
      return (
        <CalendarStrip
          days={days}
          selectedIndex={selectedIndex}
          anchorIndex={anchorIndex}
          onSelect={selectDate}
        />
      );
    }
    const dayIndex = index - 1;
    return (
      <DayRow
        {...item}
        index={dayIndex}
        isSelected={dayIndex === selectedIndex}
        isDragged={dayIndex === draggedIndex}
        isNearViewport={
          dayIndex >= visibleRows.first - OVERSCAN_ROW_COUNT &&
          dayIndex <= visibleRows.last + OVERSCAN_ROW_COUNT
        }
        onHeightChange={setRowHeight}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={styles.viewport}>
        <FlatList<Item>
          ref={listRef}
          data={hasRows ? [STRIP_ITEM, ...days] : []}
          // Heights are recorded by index, so a new start date must mount and measure each row again.
          keyExtractor={(_item, index) => `${seasonStart}/${index}`}
          renderItem={renderItem}
          stickyHeaderIndices={STICKY_INDICES}
          initialNumToRender={INITIAL_ITEM_COUNT}
          maxToRenderPerBatch={6}
          // Android detaches clipped children by default, which breaks sticky headers.
          removeClippedSubviews={false}
          // Keeps the rows still when the Tonight card changes its height off screen.
          maintainVisibleContentPosition={SCROLL_ANCHOR}
          contentContainerStyle={{ paddingBottom: dockInset }}
          ListHeaderComponent={
            <View
              onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
              style={styles.header}
            >
              {children}
            </View>
          }
          ListFooterComponent={
            <Text variant="small" tone="muted" isCentered style={styles.hint}>
              Each date is the morning your elf is found.
            </Text>
          }
        />
        {draggedIndex !== null && (
          <DragOverlay
            drag={drag}
            days={days}
            draggedIndex={draggedIndex}
            bottomInset={dockInset}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  header: {
    gap: SPACE.lg,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  hint: { paddingHorizontal: GUTTER, paddingTop: SPACE.md },
});
