import type { Dayjs } from 'dayjs';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { formatDate, toCalendarDate } from '@/domain/dates';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

type CalendarHeaderProps = {
  month: Dayjs;
  onMonthChange: (month: Dayjs) => void;
  firstWeekday: number;
  minDate?: string;
  maxDate?: string;
};

export function CalendarHeader({
  month,
  onMonthChange,
  firstWeekday,
  minDate,
  maxDate,
}: CalendarHeaderProps) {
  const weekDates = Array.from({ length: 7 }, (_, index) =>
    toCalendarDate(month.day(firstWeekday + index).toDate()),
  );

  return (
    <View style={styles.header}>
      <View style={styles.monthRow}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={minDate !== undefined && !month.isAfter(minDate, 'month')}
          onPress={() => onMonthChange(month.subtract(1, 'month'))}
        />
        <Text
          variant="bodyStrong"
          isCentered
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
          style={styles.cell}
        >
          {formatDate(toCalendarDate(month.toDate()), 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={maxDate !== undefined && !month.isBefore(maxDate, 'month')}
          onPress={() => onMonthChange(month.add(1, 'month'))}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {weekDates.map((date) => (
          <Text
            key={date}
            variant="caption"
            tone="muted"
            isCentered
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            style={styles.cell}
          >
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingBottom: SPACE.xs },
  monthRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.md },
  weekdays: { flexDirection: 'row' },
  cell: { flex: 1 },
});
