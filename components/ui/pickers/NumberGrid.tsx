import { View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { createThemedStyles } from '@/hooks/useTheme';

import type { ChoiceOption } from '../choiceOption';
import { FieldFrame } from '../FieldFrame';
import { SpringPressable } from '../SpringPressable';
import { Text } from '../Text';

type NumberGridProps = {
  label: string;
  options: readonly ChoiceOption<number>[];
  value: number;
  onChange: (value: number) => void;
};

export function NumberGrid({ label, options, value, onChange }: NumberGridProps) {
  const styles = useStyles();
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <SpringPressable
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.cell, option.value === value && styles.selected]}
          >
            <Text
              variant="bodyStrong"
              tone={option.value === value ? 'onFill' : 'default'}
              maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </SpringPressable>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  cell: {
    // Six columns.
    flexBasis: '15%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.md,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: tones.pine.fill },
}));
