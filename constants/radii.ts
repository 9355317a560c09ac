export const RADII = { sm: 8, md: 12, control: 14, card: 20, sheet: 28, full: 999 } as const;
