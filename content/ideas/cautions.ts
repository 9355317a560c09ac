import { formatList } from '@/domain/text';

import { HAZARD_RULES } from '../hazards';
import { LOCATIONS } from '../locations';
import type { BuiltInIdea } from './buildIdea';

/** Returns the parent-facing cautions of `idea`, with the strictest age limit first. */
export function listCautions({ hazards, allergens, locationId }: BuiltInIdea): string[] {
  const cautions: string[] = hazards
    .map((hazard) => HAZARD_RULES[hazard])
    .sort((first, second) => second.minAge - first.minAge)
    .map((rule) => rule.caution);

  if (allergens.length > 0) {
    cautions.push(
      `May contain ${formatList(allergens)}. Check the label if anyone has an allergy.`,
    );
  }
  const locationCaution = LOCATIONS[locationId].caution;
  if (locationCaution) cautions.push(locationCaution);
  return cautions;
}
