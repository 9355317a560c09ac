import { pickNextCraftSeed, type CraftOptions } from '@/printables/crafts';
import { createSeed } from '@/services/ids';

// Module state, because it must outlive the screen that showed the craft.
let lastShownDesignId: string | undefined;

export function recordShownDesign(designId: string): void {
  lastShownDesignId = designId;
}

/** Returns a random seed whose design differs from the one that was shown last. */
export function createCraftSeed(options: CraftOptions): number {
  return pickNextCraftSeed(options, lastShownDesignId, createSeed());
}
