import { BUILT_IN_IDEAS, listCautions } from '@/content/ideas';
import { getChildAge } from '@/domain/children';
import { findById } from '@/domain/familyData';
import type { CatalogIdea } from '@/domain/ideas';
import type { Child, Household } from '@/domain/records';
import { formatList } from '@/domain/text';

/** Returns the conflicts with this family, followed by the idea's general cautions. */
export function listWarnings(
  idea: CatalogIdea,
  children: readonly Child[],
  household: Household,
  currentYear: number,
): string[] {
  const youngNames = children
    .filter((child) => getChildAge(child, currentYear) < idea.minAge)
    .map((child) => child.name);
  const avoidedFoods = idea.allergens.filter((food) => household.avoidedFoods.includes(food));
  const builtInIdea = findById(BUILT_IN_IDEAS, idea.id);

  const warnings: string[] = [];
  if (youngNames.length > 0)
    warnings.push(`For ages ${idea.minAge} and up, so not yet for ${formatList(youngNames)}.`);
  if (avoidedFoods.length > 0) warnings.push(`Your family avoids ${formatList(avoidedFoods)}.`);
  return [...warnings, ...(builtInIdea ? listCautions(builtInIdea) : [])];
}
