import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { formatTime } from '@/domain/dates';

import { IconButton } from '../IconButton';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { NumberGrid } from './NumberGrid';

type TimePickerProps = { value: string; onChange: (time: string) => void };

const MINUTES_PER_DAY = 24 * 60;

const PERIOD_OPTIONS = [
  { value: 0, label: 'AM' },
  { value: 12, label: 'PM' },
];

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function createPaddedOptions(length: number, step: number) {
  return Array.from({ length }, (_, index) => ({
    value: index * step,
    label: padNumber(index * step),
  }));
}

function createTwelveHourOptions(periodStart: number) {
  return Array.from({ length: 12 }, (_, index) => ({
    value: periodStart + index,
    label: String(index || 12),
  }));
}

export function TimePicker({ value, onChange }: TimePickerProps) {
  const [hour = 0, minute = 0] = value.split(':').map(Number);
  const periodStart = hour < 12 ? 0 : 12;
  // Derived from formatTime, so that the grid always agrees with the times shown elsewhere.
  const is24Hour = formatTime('13:00').includes('13');

  function setTime(newHour: number, newMinute: number) {
    const minutes = (newHour * 60 + newMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    onChange(`${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.readout}>
        <IconButton
          icon="minus"
          label="One minute earlier"
          onPress={() => setTime(hour, minute - 1)}
        />
        <Text
          variant="display"
          aria-live="polite"
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        >
          {formatTime(value)}
        </Text>
        <IconButton
          icon="plus"
          label="One minute later"
          onPress={() => setTime(hour, minute + 1)}
        />
      </View>
      {!is24Hour && (
        <SegmentedControl
          label="AM or PM"
          options={PERIOD_OPTIONS}
          value={periodStart}
          onChange={(newPeriodStart) => setTime(newPeriodStart + (hour % 12), minute)}
        />
      )}
      <NumberGrid
        label="Hour"
        options={is24Hour ? createPaddedOptions(24, 1) : createTwelveHourOptions(periodStart)}
        value={hour}
        onChange={(newHour) => setTime(newHour, minute)}
      />
      <NumberGrid
        label="Minute"
        options={createPaddedOptions(12, 5)}
        value={minute}
        onChange={(newMinute) => setTime(hour, newMinute)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.md },
  readout: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
