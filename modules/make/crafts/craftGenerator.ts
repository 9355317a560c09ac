import {
  generateCraft,
  pickNextCraftSeed,
  type CraftOptions,
  type GeneratedCraft,
} from '@/printables/crafts';
import { createSeed } from '@/services/ids';

import { createItemGenerator } from '../itemGenerator';

/** Never gives the same design twice in a row. */
export const craftGenerator = createItemGenerator<CraftOptions, GeneratedCraft>(
  (options, lastCraft) =>
    generateCraft({
      ...options,
      seed: pickNextCraftSeed(options, lastCraft?.designId, createSeed()),
    }),
);
