import { useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, { cubicBezier } from 'react-native-reanimated';

import { DURATIONS_MS, PRESSED_SCALE } from '@/constants/motion';

import { playHaptic } from './playHaptic';
import { useTransitionStyle } from './useTransitionStyle';

type SpringPressableProps = Omit<
  PressableProps,
  'children' | 'style' | 'disabled' | 'onPress' | 'onPressIn' | 'onPressOut'
> & {
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

// An overshooting transition feels like a spring, and needs no shared value or worklet per instance.
const SPRING_CURVE = cubicBezier(0.34, 1.56, 0.64, 1);

export function SpringPressable({
  role = 'button',
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: SpringPressableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isDimmed = isDisabled && !pressableProps['aria-busy'];
  const transition = useTransitionStyle('transform', DURATIONS_MS.quick, SPRING_CURVE);

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      onPress={() => {
        playHaptic();
        onPress();
      }}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onKeyDown={(event) => {
        // Pressable handles Enter for every role, but Space only for buttons.
        if (event.nativeEvent.key !== ' ' || role === 'button' || isDisabled) return;
        event.preventDefault();
        onPress();
      }}
      style={[style, transition, isPressed && styles.pressed, isDimmed && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: PRESSED_SCALE }] },
  disabled: { opacity: 0.5 },
});
