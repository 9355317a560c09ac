import type { Composition } from '../composition';
import { ADVENTURE_COMPOSITIONS } from './adventure';
import { CRAFT_COMPOSITIONS } from './craft';
import { FOOD_COMPOSITIONS } from './food';
import { KIND_COMPOSITIONS } from './kind';
import { MESSY_FREE_COMPOSITIONS } from './messyFree';
import { OCCASION_COMPOSITIONS } from './occasions';
import { SILLY_COMPOSITIONS } from './silly';

/** By built-in idea id. */
export const IDEA_COMPOSITIONS: Record<string, Composition> = {
  ...SILLY_COMPOSITIONS,
  ...KIND_COMPOSITIONS,
  ...MESSY_FREE_COMPOSITIONS,
  ...CRAFT_COMPOSITIONS,
  ...FOOD_COMPOSITIONS,
  ...ADVENTURE_COMPOSITIONS,
  ...OCCASION_COMPOSITIONS,
};

export function findIdeaComposition(ideaId: string): Composition | undefined {
  return Object.hasOwn(IDEA_COMPOSITIONS, ideaId) ? IDEA_COMPOSITIONS[ideaId] : undefined;
}
