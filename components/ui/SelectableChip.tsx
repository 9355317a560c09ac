import { View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

type SelectableChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Use `button` for a chip that opens a picker. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  isDisabled?: boolean;
};

export function SelectableChip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  isDisabled,
}: SelectableChipProps) {
  const styles = useStyles();
  const tone = isSelected ? 'pine' : 'default';

  return (
    <SpringPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  target: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACE.xs / 2,
    borderRadius: RADII.control,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE - SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  selected: {
    borderColor: tones.pine.text,
    backgroundColor: tones.pine.tint,
    // Thickens the outline without a layout shift, so that selection does not rely on color alone.
    boxShadow: `inset 0 0 0 1px ${tones.pine.text}`,
  },
  label: { flexShrink: 1, minWidth: 0 },
}));
