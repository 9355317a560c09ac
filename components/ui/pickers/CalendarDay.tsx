import type { DateData, DayState } from 'react-native-calendars/src/types';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { RADII } from '@/constants/radii';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { formatDate } from '@/domain/dates';
import { createThemedStyles } from '@/hooks/useTheme';

import { SpringPressable } from '../SpringPressable';
import { Text } from '../Text';

type CalendarDayProps = {
  date?: DateData;
  state?: DayState;
  marking?: { selected?: boolean };
  onPress?: (date: DateData) => void;
};

export function CalendarDay({ date, state, marking, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const isSelected = marking?.selected ?? false;
  if (!date) return null;

  return (
    <SpringPressable
      aria-label={formatDate(date.dateString, 'full')}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      isDisabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[styles.day, state === 'today' && styles.today, isSelected && styles.selected]}
    >
      <Text
        variant={isSelected ? 'bodyStrong' : 'body'}
        tone={isSelected ? 'onFill' : 'default'}
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
      >
        {date.day}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.full,
  },
  today: { borderWidth: 1, borderColor: tones.pine.fill },
  selected: { backgroundColor: tones.pine.fill },
}));
