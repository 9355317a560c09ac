import { memo } from 'react';

import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { formatDate, type CalendarDate } from '@/domain/dates';
import { createThemedStyles } from '@/hooks/useTheme';

import { StatusDot } from './StatusDot';

type StripCellProps = {
  date: CalendarDate;
  index: number;
  isSelected: boolean;
  onSelect: (date: CalendarDate) => void;
};

export const STRIP_CELL = { width: 48, height: 72, gap: SPACE.sm };

export const StripCell = memo(function StripCell({
  date,
  index,
  isSelected,
  onSelect,
}: StripCellProps) {
  const styles = useStyles();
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
      <StatusDot dayIndex={index} isSelected={isSelected} />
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
}));
