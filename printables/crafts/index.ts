export { generateCraft, pickNextCraftSeed } from './generateCraft';
export type { CraftOptions, GeneratedCraft } from './types';
