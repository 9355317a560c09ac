import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { createThemedStyles } from '@/hooks/useTheme';

import type { ChoiceOption, ChoiceValue } from './choiceOption';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import { useTransitionStyle } from './useTransitionStyle';

type SegmentedControlProps<Value extends ChoiceValue> = {
  /** The accessible name. Wrap the control in a FieldFrame for a visible one. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  /** `tab` when the segments switch views, `radio` when they set a value. */
  segmentRole?: 'radio' | 'tab';
};

const TRACK_PADDING = 2;

export function SegmentedControl<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  segmentRole = 'radio',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const transition = useTransitionStyle('left');
  const isTabList = segmentRole === 'tab';
  const selectedIndex = options.findIndex((option) => option.value === value);
  const percent = 100 / options.length;
  const pillPosition = { left: `${selectedIndex * percent}%`, width: `${percent}%` } as const;

  return (
    <View style={styles.track}>
      <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.segments}>
        {selectedIndex >= 0 && <Animated.View style={[styles.pill, pillPosition, transition]} />}
        {options.map((option, index) => {
          const isSelected = index === selectedIndex;
          const tone = isSelected ? 'onFill' : 'muted';
          return (
            <SpringPressable
              key={String(option.value)}
              role={segmentRole}
              aria-label={option.label}
              aria-selected={isTabList ? isSelected : undefined}
              aria-checked={isTabList ? undefined : isSelected}
              isDisabled={option.isDisabled}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
              <Text
                variant="label"
                tone={tone}
                isCentered
                maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </SpringPressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: {
    padding: TRACK_PADDING,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  segments: { flexDirection: 'row' },
  pill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADII.md,
    backgroundColor: tones.pine.fill,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACE.xs,
    borderRadius: RADII.md,
  },
}));
