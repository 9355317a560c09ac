import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Tone } from '@/constants/palette';
import { RADII } from '@/constants/radii';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { useTransitionStyle } from './useTransitionStyle';

type ProgressBarProps = { label: string; value: number; max: number; tone?: Tone };

export function ProgressBar({ label, value, max, tone = 'pine' }: ProgressBarProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].fill;
  const transition = useTransitionStyle('width');
  const percent = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { width: `${percent}%`, backgroundColor }, transition]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: RADII.full, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: RADII.full },
}));
