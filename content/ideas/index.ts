import type { IdeaCategory } from '@/domain/enums';

import { buildIdea, type BuiltInIdea, type Scene } from './buildIdea';
import { KIND_SCENES } from './kind';
import { MESSY_FREE_SCENES } from './messyFree';
import { SILLY_SCENES } from './silly';

export { findPropByName } from '../props';
export type { BuiltInIdea } from './buildIdea';
export { listCautions } from './cautions';

function buildCategory(category: IdeaCategory, scenes: Scene[]): BuiltInIdea[] {
  return scenes.map((scene) => buildIdea({ ...scene, category, occasion: 'any' }));
}

export const BUILT_IN_IDEAS: BuiltInIdea[] = [
  ...buildCategory('silly', SILLY_SCENES),
  ...buildCategory('kind', KIND_SCENES),
  ...buildCategory('messy-free', MESSY_FREE_SCENES),
];
