import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { useTheme } from '@/hooks/useTheme';

type ToolbarButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes it a toggle button, which is filled while selected. */
  isSelected?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
};

export function ToolbarButton({
  icon,
  label,
  onPress,
  isSelected,
  isLoading,
  isDisabled,
}: ToolbarButtonProps) {
  const { colors, tones } = useTheme();
  return (
    <SpringPressable
      aria-label={label}
      aria-pressed={isSelected}
      aria-busy={isLoading}
      accessibilityState={{ selected: isSelected }}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: tones.cranberry.fill }]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.text} />
        ) : (
          <Icon name={icon} tone={isSelected ? 'onFill' : 'default'} />
        )}
      </View>
      <Text
        variant="caption"
        tone={isSelected ? 'cranberry' : 'muted'}
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 2 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 32,
    overflow: 'hidden',
    borderRadius: RADII.full,
  },
});
