import { findPropByName } from '@/content/props';
import { AGE_BAND_RANGES } from '@/domain/children';
import type { AgeBand, IdeaCategory, MessLevel } from '@/domain/enums';
import { fitsAges, fitsHousehold, type CatalogIdea } from '@/domain/ideas';
import type { Family } from '@/domain/records';
import { normalizeForSearch } from '@/domain/text';

/** A filter that is null or false is off. */
export type IdeaFilters = {
  category: IdeaCategory | null;
  ageBand: AgeBand | null;
  mess: MessLevel | null;
  /** `common` allows the props that most homes have. */
  props: 'none' | 'common' | null;
  maxMinutes: number | null;
  isFavorite: boolean;
  isOwn: boolean;
  fitsFamily: boolean;
  /** Ideas marked "Not for us" are listed only under this filter. */
  isExcluded: boolean;
};

export const NO_FILTERS: IdeaFilters = {
  category: null,
  ageBand: null,
  mess: null,
  props: null,
  maxMinutes: null,
  isFavorite: false,
  isOwn: false,
  fitsFamily: false,
  isExcluded: false,
};

type SearchOptions = { query: string; filters: IdeaFilters; family: Family; childAges: number[] };

const searchTextCache = new WeakMap<CatalogIdea, { title: string; all: string }>();

function getSearchText(idea: CatalogIdea) {
  const searchText = searchTextCache.get(idea) ?? {
    title: normalizeForSearch(idea.title),
    all: normalizeForSearch([idea.title, ...idea.props, ...idea.steps].join(' ')),
  };
  searchTextCache.set(idea, searchText);
  return searchText;
}

function matchesProps(idea: CatalogIdea, props: IdeaFilters['props']): boolean {
  if (props === 'none') return idea.props.length === 0;
  return props === null || idea.props.every((name) => findPropByName(name)?.isCommon);
}

/** An idea must suit the whole band, since `minAge` is a safety limit. */
function matchesAgeBand(idea: CatalogIdea, ageBand: AgeBand): boolean {
  const { minAge, maxAge } = AGE_BAND_RANGES[ageBand];
  return fitsAges(idea, [minAge, maxAge]);
}

export function countActiveFilters(filters: IdeaFilters): number {
  return Object.values(filters).filter(Boolean).length;
}

/** Returns the ideas that pass `filters` and contain every word of `query`, title matches first. */
export function searchIdeas(
  catalog: readonly CatalogIdea[],
  { query, filters, family, childAges }: SearchOptions,
): CatalogIdea[] {
  const words = normalizeForSearch(query).split(' ');
  const containsQuery = (text: string) => words.every((word) => text.includes(word));
  const favoriteIds = new Set(family.favoriteIdeaIds);
  const excludedIds = new Set(family.excludedIdeaIds);

  const matches = catalog.filter(
    (idea) =>
      excludedIds.has(idea.id) === filters.isExcluded &&
      (!filters.category || idea.category === filters.category) &&
      (!filters.ageBand || matchesAgeBand(idea, filters.ageBand)) &&
      (!filters.mess || idea.mess === filters.mess) &&
      (!filters.maxMinutes || idea.minutes <= filters.maxMinutes) &&
      (!filters.isFavorite || favoriteIds.has(idea.id)) &&
      (!filters.isOwn || idea.familyId !== null) &&
      (!filters.fitsFamily ||
        (fitsAges(idea, childAges) && fitsHousehold(idea, family.household))) &&
      matchesProps(idea, filters.props),
  );
  if (query.trim() === '') return matches;

  const titleMatches = matches.filter((idea) => containsQuery(getSearchText(idea).title));
  const textMatches = matches.filter((idea) => containsQuery(getSearchText(idea).all));
  return [...new Set([...titleMatches, ...textMatches])];
}
