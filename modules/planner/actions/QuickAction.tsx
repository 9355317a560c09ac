import type { StyleProp, ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { createThemedStyles } from '@/hooks/useTheme';

type QuickActionProps = {
  label: string;
  icon: IconName;
  onPress: () => void;
  isTinted?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

/** A button with its label under its icon, for rows that are too narrow for a Button. */
export function QuickAction({
  label,
  icon,
  onPress,
  isTinted = false,
  'aria-label': accessibleName,
  style,
}: QuickActionProps) {
  const styles = useStyles();
  const tone = isTinted ? 'pine' : 'muted';

  return (
    <SpringPressable
      aria-label={accessibleName ?? label}
      onPress={onPress}
      style={[styles.button, isTinted && styles.tinted, style]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text
        variant="caption"
        tone={tone}
        isCentered
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 60,
    minHeight: 52,
    padding: SPACE.xs,
    borderRadius: RADII.control,
  },
  tinted: { backgroundColor: tones.pine.tint },
}));
