export const DURATIONS_MS = { quick: 200, sheet: 250, dock: 300 } as const;

export const PRESSED_SCALE = 0.97;
