import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Tone } from '@/constants/palette';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { SpringPressable } from './SpringPressable';

type CardProps = ViewProps & {
  onPress?: () => void;
  edgeTone?: Tone;
  /** Controls on the right. They sit outside the pressable area, since buttons must not nest. */
  trailing?: ReactNode;
};

const EDGE_WIDTH = 4;

export function Card({ onPress, edgeTone, trailing, style, children, ...viewProps }: CardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const edge = edgeTone && { borderLeftWidth: EDGE_WIDTH, borderLeftColor: tones[edgeTone].fill };
  const surfaceStyle = [styles.surface, edge, style];
  const bodyStyle = [styles.body, trailing ? styles.bodyBesideTrailing : surfaceStyle];

  const body = onPress ? (
    <SpringPressable {...viewProps} onPress={onPress} style={bodyStyle}>
      {children}
    </SpringPressable>
  ) : (
    <View {...viewProps} style={bodyStyle}>
      {children}
    </View>
  );

  if (!trailing) return body;
  return (
    <View style={[styles.row, surfaceStyle]}>
      {body}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  surface: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  body: { gap: SPACE.sm, padding: SPACE.lg },
  bodyBesideTrailing: { flex: 1, paddingRight: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.md },
}));
