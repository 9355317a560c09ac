export type ColorScheme = 'light' | 'dark';

/** pine: accent, done. frost: planned. gold: set, waiting. cranberry: favorite, danger. */
export type Tone = 'pine' | 'frost' | 'gold' | 'cranberry' | 'neutral';

type ToneColors = {
  /** Solid background under `onFill` text. */
  fill: string;
  /** Text and icons on any surface, and on `tint`. */
  text: string;
  tint: string;
  border: string;
};

type SurfaceColors = {
  canvas: string;
  card: string;
  inset: string;
  border: string;
  /** Outlines that identify a control, so they keep a contrast of 3:1. */
  controlBorder: string;
  text: string;
  muted: string;
  onFill: string;
  /** Background of printable previews, which is white in both schemes. */
  paper: string;
  scrim: string;
  dock: string;
};

export type Palette = { colors: SurfaceColors; tones: Record<Tone, ToneColors> };

export const PALETTES: Record<ColorScheme, Palette> = {
  dark: {
    colors: {
      canvas: '#121215',
      card: '#1C1C21',
      inset: '#26262B',
      border: '#2B2B32',
      controlBorder: '#74747E',
      text: '#E4E4E7',
      muted: '#A1A1AA',
      onFill: '#FFFFFF',
      paper: '#FFFFFF',
      scrim: 'rgba(0, 0, 0, 0.64)',
      dock: 'rgba(36, 36, 42, 0.86)',
    },
    tones: {
      pine: { fill: '#0E8557', text: '#4ADE9B', tint: '#162E27', border: '#1C5A42' },
      frost: { fill: '#2B6FD6', text: '#8AB8FF', tint: '#1C283D', border: '#2C4A7A' },
      gold: { fill: '#A16207', text: '#F5C451', tint: '#32291A', border: '#664D1C' },
      cranberry: { fill: '#D1304B', text: '#FB8A9A', tint: '#381F27', border: '#722C3A' },
      neutral: { fill: '#52525B', text: '#A1A1AA', tint: '#26262B', border: '#3A3A42' },
    },
  },
  light: {
    colors: {
      canvas: '#FAFAFA',
      card: '#FFFFFF',
      inset: '#F3F4F6',
      border: '#E2E8F0',
      controlBorder: '#848C99',
      text: '#111827',
      muted: '#4B5563',
      onFill: '#FFFFFF',
      paper: '#FFFFFF',
      scrim: 'rgba(17, 24, 39, 0.48)',
      dock: 'rgba(255, 255, 255, 0.86)',
    },
    tones: {
      pine: { fill: '#0E8557', text: '#0B6B47', tint: '#E4F5EC', border: '#A5D8BF' },
      frost: { fill: '#2B6FD6', text: '#1D5BBF', tint: '#E8F0FD', border: '#B2CCF5' },
      gold: { fill: '#A16207', text: '#8A5300', tint: '#FCF2DA', border: '#E8CB8A' },
      cranberry: { fill: '#D1304B', text: '#B4233C', tint: '#FDEAED', border: '#F3B4BE' },
      neutral: { fill: '#4B5563', text: '#4B5563', tint: '#F3F4F6', border: '#D5DBE4' },
    },
  },
};
