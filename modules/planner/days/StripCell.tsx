import { memo } from 'react';
import { View } from 'react-native';

import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { formatDate, type CalendarDate } from '@/domain/dates';
import type { DayStatus } from '@/domain/enums';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { STATUS_APPEARANCE } from '../statusAppearance';

type StripCellProps = {
  date: CalendarDate;
  status: DayStatus;
  isSelected: boolean;
  onSelect: (date: CalendarDate) => void;
};

export const STRIP_CELL = { width: 48, height: 72, gap: SPACE.sm };

export const StripCell = memo(function StripCell({
  date,
  status,
  isSelected,
  onSelect,
}: StripCellProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const dotColor = isSelected ? colors.onFill : tones[STATUS_APPEARANCE[status].tone].text;
  const dayOfMonth = Number(date.slice(-2));

  return (
    <SpringPressable
      aria-label={`Jump to ${formatDate(date, 'long')}`}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelect(date)}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <Text
        variant="caption"
        tone={isSelected ? 'onFill' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
      >
        {formatDate(date, 'weekday')}
      </Text>
      <Text
        variant="subheading"
        tone={isSelected ? 'onFill' : 'default'}
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
      >
        {dayOfMonth}
      </Text>
      <View
        style={[
          styles.dot,
          { borderColor: dotColor },
          status !== 'empty' && { backgroundColor: dotColor },
        ]}
      />
    </SpringPressable>
  );
});

const useStyles = createThemedStyles(({ colors, tones }) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: STRIP_CELL.width,
    height: STRIP_CELL.height,
    marginRight: STRIP_CELL.gap,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.pine.fill, backgroundColor: tones.pine.fill },
  dot: { width: 6, height: 6, marginTop: SPACE.xs, borderRadius: RADII.full, borderWidth: 1 },
}));
