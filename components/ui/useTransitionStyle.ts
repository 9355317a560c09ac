import type { ViewStyle } from 'react-native';
import {
  useReducedMotion,
  type CSSTransitionProperties,
  type CSSTransitionTimingFunction,
} from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/motion';

/** Returns a Reanimated style that animates changes of `property`, unless motion is reduced. */
export function useTransitionStyle(
  property: keyof ViewStyle,
  durationMs: number = DURATIONS_MS.quick,
  timingFunction: CSSTransitionTimingFunction = 'ease-out',
): CSSTransitionProperties<ViewStyle> | null {
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) return null;
  return {
    transitionProperty: property,
    transitionDuration: durationMs,
    transitionTimingFunction: timingFunction,
  };
}
