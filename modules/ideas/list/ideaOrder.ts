import type { CatalogIdea } from '@/domain/ideas';

/** Takes one idea from each category in turn. */
function interleaveCategories(ideas: CatalogIdea[]): CatalogIdea[] {
  const rounds: CatalogIdea[][] = [];
  const countsByCategory = new Map<CatalogIdea['category'], number>();
  for (const idea of ideas) {
    const roundIndex = countsByCategory.get(idea.category) ?? 0;
    countsByCategory.set(idea.category, roundIndex + 1);
    (rounds[roundIndex] ??= []).push(idea);
  }
  return rounds.flat();
}

/** The family's own ideas, then a mix of the categories, then the scenes for one occasion. */
export function sortForBrowsing(catalog: readonly CatalogIdea[]): CatalogIdea[] {
  const builtInIdeas = catalog.filter((idea) => idea.familyId === null);
  return [
    ...catalog.filter((idea) => idea.familyId !== null),
    ...interleaveCategories(builtInIdeas.filter((idea) => idea.occasion === 'any')),
    ...builtInIdeas.filter((idea) => idea.occasion !== 'any'),
  ];
}
