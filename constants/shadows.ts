import type { ColorScheme } from './palette';

/** Values for the `boxShadow` style. */
export type BoxShadows = { card: string; floating: string };

export const BOX_SHADOWS: Record<ColorScheme, BoxShadows> = {
  dark: {
    card: '0 2px 8px rgba(0, 0, 0, 0.24)',
    floating: '0 10px 28px rgba(0, 0, 0, 0.5)',
  },
  light: {
    card: '0 2px 8px rgba(17, 24, 39, 0.05)',
    floating: '0 10px 28px rgba(17, 24, 39, 0.16)',
  },
};
