import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { createThemedStyles } from '@/hooks/useTheme';

type InviteCodeProps = { code: string; caption: string; isExpired: boolean };

export function InviteCode({ code, caption, isExpired }: InviteCodeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, isExpired && styles.expiredPanel]}>
      <Text
        variant="display"
        tone={isExpired ? 'muted' : 'pine'}
        isCentered
        selectable
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        style={[styles.code, isExpired && styles.expiredCode]}
      >
        {code}
      </Text>
      <Text variant="small" tone="muted" isCentered>
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  panel: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.pine.border,
    backgroundColor: tones.pine.tint,
  },
  expiredPanel: { borderColor: tones.neutral.border, backgroundColor: tones.neutral.tint },
  code: { letterSpacing: SPACE.xs },
  expiredCode: { textDecorationLine: 'line-through' },
}));
