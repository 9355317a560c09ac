/** The fill of each color role. Line art ignores the roles and uses black and white. */
export const PALETTE = {
  ink: '#33252B',
  white: '#FFFFFF',
  snow: '#EDF5FF',
  cream: '#FFF3DC',
  silver: '#D5DBE4',
  gray: '#9AA3B2',
  slate: '#667085',
  charcoal: '#484A59',

  blush: '#FFD9DE',
  pink: '#FB9FB0',
  red: '#E2445C',
  darkRed: '#B02742',

  peach: '#FFCBA4',
  orange: '#F5923E',
  butter: '#FDE9A8',
  yellow: '#FFDB5C',
  gold: '#F5BC42',

  mint: '#C5EFD9',
  lime: '#9AD66B',
  green: '#2FB578',
  pine: '#0E8557',
  darkPine: '#0A5C3E',
  teal: '#3BB8B8',

  ice: '#D3E7FF',
  sky: '#8AB8FF',
  blue: '#4384E6',
  navy: '#2A3F7A',

  lavender: '#DDD2FA',
  purple: '#9673DD',

  sand: '#F0D9B0',
  tan: '#DFAE72',
  wood: '#C58648',
  brown: '#96592F',
  chocolate: '#653A26',

  skin: '#FBD2AE',
  cheek: '#F9A29B',
} as const;

export type ColorRole = keyof typeof PALETTE;
