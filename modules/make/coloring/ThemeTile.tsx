import { View } from 'react-native';

import { Deferred } from '@/components/ui/Deferred';
import { Drawing } from '@/components/ui/Drawing';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import type { ColoringTheme } from '@/domain/enums';
import { createThemedStyles } from '@/hooks/useTheme';
import { drawThemeTile } from '@/printables/coloring';

import { THEME_LABELS } from '../labels';

type ThemeTileProps = { theme: ColoringTheme; isSelected: boolean; onPress: () => void };

function ThemeDrawing({ theme }: Pick<ThemeTileProps, 'theme'>) {
  return <Drawing svg={drawThemeTile(theme)} width="100%" height="100%" />;
}

export function ThemeTile({ theme, isSelected, onPress }: ThemeTileProps) {
  const styles = useStyles();

  return (
    <SpringPressable
      role="radio"
      aria-label={THEME_LABELS[theme]}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <View style={styles.drawing}>
        <Deferred>
          <ThemeDrawing theme={theme} />
        </Deferred>
      </View>
      <Text
        variant="label"
        tone={isSelected ? 'pine' : 'default'}
        isCentered
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
      >
        {THEME_LABELS[theme]}
      </Text>
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="check" size={12} tone="onFill" />
        </View>
      )}
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: SPACE.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.inset,
  },
  drawing: { height: 84 },
  selected: { borderColor: tones.pine.text, backgroundColor: tones.pine.tint },
  checkmark: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADII.full,
    backgroundColor: tones.pine.fill,
  },
}));
