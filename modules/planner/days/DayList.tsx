import { useScrollToTop } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { useAnimatedRef, useReducedMotion, useScrollOffset } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { useDockInset } from '@/components/ui/useDockInset';
import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import type { CalendarDate } from '@/domain/dates';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useMorningDate } from '@/hooks/useToday';

import { DragArea } from '../drag/DragArea';
import { getRowTop } from '../drag/rowLayout';
import { useRowLayout } from '../drag/useRowLayout';
import { CalendarStrip, STRIP_HEIGHT } from './CalendarStrip';
import { DayRow } from './DayRow';
import { ListHeader } from './ListHeader';
import { useSeasonDays } from './useSeasonDays';
import { useVisibleRows } from './useVisibleRows';

type DayListProps = {
  /** The sections that scroll above the calendar strip. */
  children: ReactNode;
};

// The strip is the list's first item, since only an item can stick below a header that scrolls away.
const STRIP_ITEM = 'strip';
const STICKY_INDICES = [1];

const INITIAL_ITEM_COUNT = 4;
// FlatList adds 1 for its header, so -1 makes the header the anchor for as long as it is visible.
// The prop must stay on: when it is turned back on, iOS applies the offset of a stale anchor.
const SCROLL_ANCHOR = { minIndexForVisible: -1 };
const OVERSCAN_ROW_COUNT = 3;

/** The Planner's scrolling body: `children`, the calendar strip, and a draggable card per day. */
export function DayList({ children }: DayListProps) {
  const listRef = useAnimatedRef<FlatList>();
  useScrollToTop(listRef);
  const dockInset = useDockInset();
  const isMotionReduced = useReducedMotion();
  const seasonStart = useFamilyData((data) => data.family.seasonStart);
  const dates = useSeasonDays((days) => days.map((day) => day.date));
  const scrollOffset = useScrollOffset(listRef);
  const { rowLayout, setHeaderHeight, setRowHeight } = useRowLayout(STRIP_HEIGHT);
  const visibleRows = useVisibleRows(rowLayout, scrollOffset, STRIP_HEIGHT);
  const isStripStuck = visibleRows.first >= 0;

  const morningDate = useMorningDate();
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const selectedIndex = Math.max(dates.indexOf(chosenDate ?? morningDate), 0);

  function selectDate(date: CalendarDate) {
    setChosenDate(date);
    const rowTop = getRowTop(rowLayout.get(), dates.indexOf(date));
    listRef.current?.scrollToOffset({ offset: rowTop - STRIP_HEIGHT, animated: !isMotionReduced });
  }

  function renderItem({ item, index }: ListRenderItemInfo<string>) {
    if (item === STRIP_ITEM) {
      const anchorIndex = isStripStuck ? visibleRows.first : selectedIndex;
      return (
        <CalendarStrip
          dates={dates}
          selectedIndex={selectedIndex}
          anchorIndex={anchorIndex}
          onSelect={selectDate}
        />
      );
    }
    const dayIndex = index - 1;
    return (
      <DayRow
        index={dayIndex}
        isSelected={dayIndex === selectedIndex}
        isNearViewport={
          dayIndex >= visibleRows.first - OVERSCAN_ROW_COUNT &&
          dayIndex <= visibleRows.last + OVERSCAN_ROW_COUNT
        }
        onHeightChange={setRowHeight}
      />
    );
  }

  return (
    <DragArea geometry={{ listRef, rowLayout, scrollOffset, topInset: STRIP_HEIGHT }}>
      <FlatList
        ref={listRef}
        data={[STRIP_ITEM, ...dates]}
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
          <ListHeader onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
            {children}
          </ListHeader>
        }
        ListFooterComponent={
          <Text variant="small" tone="muted" isCentered style={styles.hint}>
            Each date is the morning your elf is found.
          </Text>
        }
      />
    </DragArea>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: GUTTER, paddingTop: SPACE.md },
});
