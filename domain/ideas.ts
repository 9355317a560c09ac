import type { z } from 'zod';

import type { catalogIdeaSchema, Household, Idea } from './records';

/** A built-in idea or a family's own, as lists and suggestions see it. */
export type CatalogIdea = z.infer<typeof catalogIdeaSchema>;

type AgeRange = Pick<CatalogIdea, 'minAge' | 'maxAge'>;

export const ALL_AGES: AgeRange = { minAge: 0, maxAge: 99 };

/** An idea of one's own needs only a title. */
export const IDEA_DEFAULTS: Omit<Idea, 'id' | 'familyId' | 'createdAt' | 'title'> = {
  ...ALL_AGES,
  category: 'silly',
  props: [],
  steps: [],
  elfNote: '',
  mess: 'low',
  minutes: 5,
};

/** A family's own idea has no hazard tags, so the household settings never remove it. */
export function toCatalogIdea(idea: Idea): CatalogIdea {
  return { ...idea, room: '', isPetSafe: true, allergens: [], occasion: 'any' };
}

export function isForAllAges({ minAge, maxAge }: AgeRange): boolean {
  return minAge === ALL_AGES.minAge && maxAge === ALL_AGES.maxAge;
}

export function fitsAges({ minAge, maxAge }: AgeRange, ages: readonly number[]): boolean {
  return ages.every((age) => age >= minAge && age <= maxAge);
}

export function fitsHousehold(idea: CatalogIdea, household: Household): boolean {
  if (household.hasPets && !idea.isPetSafe) return false;
  return !idea.allergens.some((allergen) => household.avoidedFoods.includes(allergen));
}

/** Returns "All ages", "5+" or "2–6". */
export function formatAgeRange(range: AgeRange): string {
  if (isForAllAges(range)) return 'All ages';
  return range.maxAge === ALL_AGES.maxAge ? `${range.minAge}+` : `${range.minAge}–${range.maxAge}`;
}
