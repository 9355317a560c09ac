import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/palette';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { useTheme } from '@/hooks/useTheme';

import { Card } from './Card';
import { Text } from './Text';

type TileProps = {
  title: string;
  subtitle?: string;
  picture: ReactNode;
  pictureAspectRatio?: number;
  /** Tints the area behind `picture`. */
  tone?: Tone;
  onPress: () => void;
  /** A control over the top right corner, outside the pressable area. */
  cornerAction?: ReactNode;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Tile({
  title,
  subtitle,
  picture,
  pictureAspectRatio = 1.5,
  tone = 'neutral',
  onPress,
  cornerAction,
  'aria-label': accessibleName,
  style,
  children,
}: TileProps) {
  const { tones } = useTheme();
  const pictureStyle = { aspectRatio: pictureAspectRatio, backgroundColor: tones[tone].tint };

  return (
    <View style={[styles.tile, style]}>
      <Card aria-label={accessibleName} onPress={onPress} style={styles.card}>
        <View style={[styles.picture, pictureStyle]}>{picture}</View>
        <View style={styles.caption}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
      </Card>
      {cornerAction && <View style={styles.corner}>{cornerAction}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 0, padding: 0 },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    overflow: 'hidden',
    borderTopLeftRadius: RADII.card - 1,
    borderTopRightRadius: RADII.card - 1,
  },
  caption: { gap: SPACE.xs, padding: SPACE.md },
  corner: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
