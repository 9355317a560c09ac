import Animated from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { useTransitionStyle } from '@/components/ui/useTransitionStyle';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { createThemedStyles } from '@/hooks/useTheme';

type DockTabProps = { label: string; icon: IconName; isSelected: boolean; onPress: () => void };

const SELECTED_FLEX_GROW = 2.2;
const LABEL_MAX_WIDTH = 80;

export function DockTab({ label, icon, isSelected, onPress }: DockTabProps) {
  const styles = useStyles();
  const slotTransition = useTransitionStyle('flexGrow', DURATIONS_MS.dock);
  const pillTransition = useTransitionStyle('opacity', DURATIONS_MS.dock);
  const labelTransition = useTransitionStyle('maxWidth', DURATIONS_MS.dock);

  return (
    <Animated.View style={[styles.slot, isSelected && styles.selectedSlot, slotTransition]}>
      <SpringPressable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={onPress}
        style={styles.tab}
      >
        <Animated.View style={[styles.pill, isSelected && styles.selectedPill, pillTransition]} />
        <Icon name={icon} tone={isSelected ? 'onFill' : 'muted'} />
        <Animated.View style={[styles.label, isSelected && styles.selectedLabel, labelTransition]}>
          <Text
            aria-hidden={!isSelected}
            variant="label"
            tone="onFill"
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            style={styles.labelText}
          >
            {label}
          </Text>
        </Animated.View>
      </SpringPressable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  slot: { flexBasis: 0, flexGrow: 1 },
  selectedSlot: { flexGrow: SELECTED_FLEX_GROW },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.full,
  },
  pill: {
    position: 'absolute',
    inset: 0,
    opacity: 0,
    borderRadius: RADII.full,
    backgroundColor: tones.pine.fill,
  },
  selectedPill: { opacity: 1 },
  label: { maxWidth: 0, overflow: 'hidden' },
  selectedLabel: { maxWidth: LABEL_MAX_WIDTH },
  labelText: { paddingLeft: SPACE.sm },
}));
