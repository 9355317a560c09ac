import type { ColorRole, Part } from '@/printables/kit';

import { FURNITURE_TOPS } from './furnitureTops';
import { ROOMS } from './rooms';

const PLACES = { ...ROOMS, ...FURNITURE_TOPS };

/** The color of the rug, couch or tablecloth that goes with each wall. */
const ACCENT_COLORS = {
  butter: 'sky',
  blush: 'teal',
  peach: 'purple',
  mint: 'pink',
  ice: 'gold',
  lavender: 'orange',
} as const satisfies Partial<Record<ColorRole, ColorRole>>;

export type PlaceName = keyof typeof PLACES;
export type WallColor = keyof typeof ACCENT_COLORS;

export function drawPlace(name: PlaceName, wall: WallColor): Part {
  return PLACES[name]({ wall, accent: ACCENT_COLORS[wall] });
}
