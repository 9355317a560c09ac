import { AGE_BAND_RANGES } from '@/domain/children';
import type { AgeBand } from '@/domain/enums';

import { getMaterial, SCISSORS_MIN_AGE } from './materials';
import { createCutOutStep, listMaterialNames, type Step } from './steps';
import type { Piece, TemplatePart } from './types';

function getMinAge(part: TemplatePart): number {
  const { pieces = [], decorateSteps = [], assembleSteps = [], playSteps = [] } = part;
  const materialNames = listMaterialNames([...decorateSteps, ...assembleSteps, ...playSteps]);
  const hasCutLines = pieces.some((piece) => piece.outline || piece.innerCuts);
  return Math.max(
    hasCutLines ? SCISSORS_MIN_AGE : 0,
    ...materialNames.map((name) => getMaterial(name).minAge ?? 0),
  );
}

/**
 * Merges the parts that suit `ageBand`. A part with a cut line or a material that is unsafe for
 * the band's youngest age is omitted, whatever its `ageBands` say.
 */
export function assembleCraft(
  allParts: readonly TemplatePart[],
  ageBand: AgeBand,
): { pieces: Piece[]; steps: Step[] } {
  const parts = allParts
    .filter((part) => part.ageBands?.includes(ageBand) ?? true)
    .filter((part) => getMinAge(part) <= AGE_BAND_RANGES[ageBand].minAge);
  const pieces = parts.flatMap((part) => part.pieces ?? []);
  const cutOutLabels = pieces.filter((piece) => piece.outline).map((piece) => piece.label);
  const steps = [
    ...parts.flatMap((part) => part.decorateSteps ?? []),
    ...(cutOutLabels.length > 0 ? [createCutOutStep(cutOutLabels)] : []),
    ...parts.flatMap((part) => part.assembleSteps ?? []),
    ...parts.flatMap((part) => part.playSteps ?? []),
  ];
  return { pieces, steps };
}
