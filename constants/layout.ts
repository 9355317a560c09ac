import { SPACE } from './spacing';

export const GUTTER = SPACE.lg;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 50;
export const DOCK_HEIGHT = 58;

/** Centers a view and caps it at a readable width on tablets. */
export const READABLE_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
