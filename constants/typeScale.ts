import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
} as const;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TYPE_SCALE = {
  display: { fontFamily: bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.2 },
  heading: { fontFamily: semibold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;

/** Font scale limit for fixed bars and grids, which can neither wrap nor scroll. */
export const FIXED_LAYOUT_MAX_FONT_SCALE = 1.3;
