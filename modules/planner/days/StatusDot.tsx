import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { STATUS_APPEARANCE } from '../statusAppearance';
import { useSeasonDays } from './useSeasonDays';

type StatusDotProps = { dayIndex: number; isSelected: boolean };

/** A day's status in the calendar strip. It is hollow for an empty day. */
export function StatusDot({ dayIndex, isSelected }: StatusDotProps) {
  const { colors, tones } = useTheme();
  // Fill changes up to 60 dots, which follow after the cards have painted.
  const status = useDeferredValue(useSeasonDays((days) => days[dayIndex]?.status ?? 'empty'));
  const color = isSelected ? colors.onFill : tones[STATUS_APPEARANCE[status].tone].text;

  return (
    <View
      style={[styles.dot, { borderColor: color }, status !== 'empty' && { backgroundColor: color }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, marginTop: SPACE.xs, borderRadius: RADII.full, borderWidth: 1 },
});
