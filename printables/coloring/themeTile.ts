import type { ColoringTheme } from '@/domain/enums';
import { createRandom } from '@/domain/random';
import { createStickerSvg } from '@/printables/kit';

import { type PartName, PARTS } from './catalog';

/** The seed selects a variant of the subject with open eyes. */
const TILE_SUBJECTS: Record<ColoringTheme, { name: PartName; seed: number }> = {
  elf: { name: 'wavingElf', seed: 1 },
  tree: { name: 'pottedTree', seed: 1 },
  cookies: { name: 'gingerbreadBoy', seed: 1 },
  sleigh: { name: 'santaSleigh', seed: 1 },
  'snow-village': { name: 'smilingHouse', seed: 1 },
};

/** Returns a small square color SVG of the theme's main subject, on a transparent background. */
export function drawThemeTile(theme: ColoringTheme): string {
  const { name, seed } = TILE_SUBJECTS[theme];
  return createStickerSvg(PARTS[name]({ random: createRandom(seed), detailLevel: 0 }));
}
