import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type ColorScheme, type Palette, type Tone } from '@/constants/palette';
import { BOX_SHADOWS, type BoxShadows } from '@/constants/shadows';

export type Theme = Palette & { scheme: ColorScheme; shadows: BoxShadows };

export type ForegroundTone = Tone | 'default' | 'muted' | 'onFill';

const THEMES: Record<ColorScheme, Theme> = {
  light: { ...PALETTES.light, scheme: 'light', shadows: BOX_SHADOWS.light },
  dark: { ...PALETTES.dark, scheme: 'dark', shadows: BOX_SHADOWS.dark },
};

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return THEMES[use(ColorSchemeContext)];
}

export function useForegroundColor(tone: ForegroundTone): string {
  const { colors, tones } = useTheme();
  if (tone === 'default') return colors.text;
  if (tone === 'muted' || tone === 'onFill') return colors[tone];
  return tones[tone].text;
}

/** Returns a hook whose style sheet is created once per color scheme, on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const cache: Partial<Record<ColorScheme, Styles>> = {};

  function getStyles(theme: Theme): Styles {
    return (cache[theme.scheme] ??= StyleSheet.create(createStyles(theme)));
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
