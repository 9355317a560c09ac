import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { createThemedStyles } from '@/hooks/useTheme';

type UnavailableImageProps = { hasMessage: boolean };

/** Fills its parent in place of a picture that failed to download. */
export function UnavailableImage({ hasMessage }: UnavailableImageProps) {
  const styles = useStyles();

  return (
    <View style={[StyleSheet.absoluteFill, styles.panel]}>
      <Icon name="cloud-off" size={hasMessage ? 32 : undefined} tone="muted" />
      {hasMessage && (
        <Text
          variant="small"
          tone="muted"
          isCentered
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        >
          Not downloaded yet. It appears here once you’re connected.
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: '15%',
    backgroundColor: colors.border,
  },
}));
