import { INTERESTS } from '@/domain/enums';
import { createRandom } from '@/domain/random';
import { getItem, mapRange } from '@/printables/kit';

import { assembleCraft } from '../assembleCraft';
import { DESIGNS } from '../designs';
import { MOTIFS } from '../motifs';

const VARIANT_COUNT = 3;

/** Every design at each of its levels, assembled with a few interests that rotate by design. */
export const DESIGN_LEVELS = DESIGNS.flatMap((design, designIndex) =>
  design.levels.map((level) => ({
    ...level,
    id: design.id,
    design,
    variants: mapRange(VARIANT_COUNT, (index) => {
      const interest = getItem(INTERESTS, (designIndex * VARIANT_COUNT + index) % INTERESTS.length);
      const context = { ageBand: level.ageBand, motif: MOTIFS[interest], random: createRandom(1) };
      return { context, ...assembleCraft(design.listParts(context), level.ageBand) };
    }),
  })),
);
