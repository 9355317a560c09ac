import type { StyleProp, ViewStyle } from 'react-native';

import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { createThemedStyles } from '@/hooks/useTheme';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

type AddTileProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
};

export function AddTile({ label, onPress, icon = 'plus', style }: AddTileProps) {
  const styles = useStyles();
  return (
    <SpringPressable aria-label={label} onPress={onPress} style={[styles.tile, style]}>
      <IconBadge icon={icon} size={44} />
      <Text
        variant="label"
        tone="pine"
        isCentered
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: tones.neutral.border,
  },
}));
