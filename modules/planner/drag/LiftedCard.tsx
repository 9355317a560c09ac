import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { DURATIONS_MS } from '@/constants/motion';
import { SPACE } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

import { DaySummary } from '../days/DaySummary';
import type { SeasonDay } from '../days/seasonDays';
import { STATUS_APPEARANCE } from '../statusAppearance';
import type { Drag } from './useDayDrag';

type LiftedCardProps = { day: SeasonDay; pointer: Drag['pointer'] };

// The card is centered in a frame of known height, which centers it on the finger unmeasured.
const FRAME_HEIGHT = 400;
const HORIZONTAL_DAMPING = 0.25;
const LIFT_SCALE = 0.05;
const LIFT_ROTATION_DEGREES = -2;

/** A copy of the dragged card. It is narrower than a row, so the tinted target shows around it. */
export function LiftedCard({ day, pointer }: LiftedCardProps) {
  const styles = useStyles();
  const liftProgress = useSharedValue(0);

  useEffect(() => {
    liftProgress.set(withTiming(1, { duration: DURATIONS_MS.quick }));
  }, [liftProgress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().translationX * HORIZONTAL_DAMPING },
      { translateY: pointer.get().y - FRAME_HEIGHT / 2 },
      { scale: 1 + liftProgress.get() * LIFT_SCALE },
      { rotate: `${liftProgress.get() * LIFT_ROTATION_DEGREES}deg` },
    ],
  }));

  return (
    <Animated.View style={[styles.frame, animatedStyle]}>
      <Card edgeTone={STATUS_APPEARANCE[day.status].tone} style={styles.card}>
        <DaySummary day={day} />
      </Card>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ tones, shadows }) => ({
  frame: {
    position: 'absolute',
    top: 0,
    left: '16%',
    right: '16%',
    justifyContent: 'center',
    height: FRAME_HEIGHT,
  },
  card: { padding: SPACE.sm, borderColor: tones.neutral.border, boxShadow: shadows.floating },
}));
