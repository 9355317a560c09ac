import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { RADII } from '@/constants/radii';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain' | 'filled';
  tone?: Tone;
  /** Makes it a toggle button, which is filled while selected. */
  isSelected?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  tone,
  isSelected,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const isFilled = variant === 'filled' || isSelected;
  const { fill } = tones[tone ?? 'pine'];

  return (
    <SpringPressable
      aria-label={label}
      aria-pressed={isSelected}
      // iOS and Android have no mapping for aria-pressed.
      accessibilityState={{ selected: isSelected }}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'outlined' && styles.outlined,
        isFilled && { backgroundColor: fill, borderColor: fill },
      ]}
    >
      <Icon name={icon} tone={isFilled ? 'onFill' : tone} />
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.full,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
}));
