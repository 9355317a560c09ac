import type { IdeaCategory } from '@/domain/enums';

import { ADVENTURE_SCENES } from './adventure';
import { buildIdea, type BuiltInIdea, type Scene } from './buildIdea';
import { CRAFT_SCENES } from './craft';
import { FOOD_SCENES } from './food';
import { KIND_SCENES } from './kind';
import { MESSY_FREE_SCENES } from './messyFree';
import { OCCASION_IDEAS } from './occasions';
import { SILLY_SCENES } from './silly';

export type { BuiltInIdea } from './buildIdea';
export { listCautions } from './cautions';

function buildCategory(category: IdeaCategory, scenes: Scene[]): BuiltInIdea[] {
  return scenes.map((scene) => buildIdea({ ...scene, category, occasion: 'any' }));
}

export const BUILT_IN_IDEAS: BuiltInIdea[] = [
  ...buildCategory('silly', SILLY_SCENES),
  ...buildCategory('kind', KIND_SCENES),
  ...buildCategory('messy-free', MESSY_FREE_SCENES),
  ...buildCategory('craft', CRAFT_SCENES),
  ...buildCategory('food', FOOD_SCENES),
  ...buildCategory('adventure', ADVENTURE_SCENES),
  ...OCCASION_IDEAS.map(buildIdea),
];
