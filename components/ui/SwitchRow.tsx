import Animated from 'react-native-reanimated';

import { RADII } from '@/constants/radii';
import { createThemedStyles } from '@/hooks/useTheme';

import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { SpringPressable } from './SpringPressable';
import { useTransitionStyle } from './useTransitionStyle';

type SwitchRowProps = Omit<RowContentProps, 'value'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps) {
  const styles = useStyles();
  const trackTransition = useTransitionStyle('backgroundColor');
  const thumbTransition = useTransitionStyle('transform');

  return (
    <SpringPressable
      role="switch"
      aria-label={content.label}
      aria-checked={isOn}
      accessibilityHint={content.description}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <Animated.View style={[styles.track, isOn && styles.trackOn, trackTransition]}>
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbTransition]} />
      </Animated.View>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.full,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { backgroundColor: tones.pine.fill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.onFill,
  },
  thumbOn: { transform: [{ translateX: THUMB_TRAVEL }] },
}));
