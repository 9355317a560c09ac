import { INTERESTS } from '@/domain/enums';
import { createRandom, MAX_SEED, type Random } from '@/domain/random';

import { assembleCraft } from './assembleCraft';
import { DESIGNS } from './designs';
import { getMaterial } from './materials';
import { MOTIFS } from './motifs';
import { renderPreview } from './preview/renderPreview';
import { listMaterialNames, stripMarkup } from './steps';
import { renderTemplate } from './template/renderTemplate';
import type { CraftOptions, GeneratedCraft } from './types';

function pickDesign({ ageBand, difficulty }: CraftOptions, random: Random) {
  const candidates = DESIGNS.flatMap((design) =>
    design.levels
      .filter((level) => level.ageBand === ageBand && level.difficulty === difficulty)
      .map(({ minutes }) => ({ design, minutes })),
  );
  if (candidates.length === 0) {
    throw new RangeError(`difficulty "${difficulty}" is not offered for ageBand "${ageBand}"`);
  }
  return random.pickItem(candidates);
}

/** Equal arguments give an equal craft. Throws if `difficulty` is not offered for `ageBand`. */
export function generateCraft(options: CraftOptions & { seed: number }): GeneratedCraft {
  const { ageBand, interests, difficulty, seed } = options;
  const random = createRandom(seed);
  const { design, minutes } = pickDesign(options, random);
  const motif = MOTIFS[random.pickItem(interests.length > 0 ? interests : INTERESTS)];
  const context = { ageBand, motif, random };
  const { pieces, steps } = assembleCraft(design.listParts(context), ageBand);
  const title = `${motif.title} ${design.name}`;

  return {
    designId: design.id,
    ageBand,
    interests: [...interests],
    difficulty,
    seed,
    title,
    minutes,
    materials: listMaterialNames(steps).map((name) => getMaterial(name).listing),
    steps: steps.map(stripMarkup),
    templateSvg: renderTemplate(title, pieces, ageBand),
    previewSvg: renderPreview(design.drawPreview(context)),
  };
}

/**
 * Returns the first seed from `candidateSeed` upward whose design is not `previousDesignId`.
 * Skipping seeds, not designs, keeps `generateCraft` a function of the stored fields alone.
 */
export function pickNextCraftSeed(
  options: CraftOptions,
  previousDesignId: string | undefined,
  candidateSeed: number,
): number {
  let seed = candidateSeed;
  while (pickDesign(options, createRandom(seed)).design.id === previousDesignId) {
    seed = seed === MAX_SEED ? 0 : seed + 1;
  }
  return seed;
}
