import { getChildAge } from './children';
import { isWeekday, type CalendarDate } from './dates';
import type { FamilyData } from './familyData';
import { fitsAges, fitsHousehold, isForAllAges, type CatalogIdea } from './ideas';
import type { Random } from './random';
import type { DayPlan } from './records';
import { isInSeason, type Season } from './season';

const QUICK_SCENE_MINUTES = 5;
const EFFORTLESS_SCENE_MINUTES = 2;

type SuggestionOptions = {
  data: Pick<FamilyData, 'family' | 'children' | 'dayPlans'>;
  catalog: readonly CatalogIdea[];
  currentYear: number;
  random: Random;
  /** True once the user has accepted "All ideas used — repeat one?". */
  allowRepeats?: boolean;
};

export type Suggestion = { date: CalendarDate; idea: CatalogIdea };

type IdeaPredicate = (idea: CatalogIdea) => boolean;

export function getUsedIdeaIds(plans: readonly DayPlan[], season: Season): Set<string> {
  return new Set(
    plans.flatMap((plan) => (plan.ideaId && isInSeason(plan.date, season) ? [plan.ideaId] : [])),
  );
}

/** The ideas that "Too tired?" draws from. */
export function isEffortless(idea: CatalogIdea): boolean {
  return idea.minutes <= EFFORTLESS_SCENE_MINUTES && idea.props.length === 0;
}

/** Filters `ideas` by the first of `predicates` that matches any, or else returns them all. */
function narrowIdeas(ideas: CatalogIdea[], ...predicates: IdeaPredicate[]): CatalogIdea[] {
  const predicate = predicates.find((candidate) => ideas.some(candidate));
  return predicate ? ideas.filter(predicate) : ideas;
}

function narrowByAges(ideas: CatalogIdea[], ages: number[]): CatalogIdea[] {
  if (ages.length === 0) return narrowIdeas(ideas, isForAllAges);
  const youngestAge = Math.min(...ages);
  return narrowIdeas(
    ideas,
    (idea) => fitsAges(idea, ages),
    (idea) => idea.minAge <= youngestAge,
  );
}

/**
 * Draws an idea that is unused this season for each of `dates`, in order. The result is shorter
 * than `dates` when the ideas run out.
 */
export function suggestIdeas(
  dates: readonly CalendarDate[],
  { data, catalog, currentYear, random, allowRepeats = false }: SuggestionOptions,
): Suggestion[] {
  const { family, children, dayPlans } = data;
  const ages = children.map((child) => getChildAge(child, currentYear));
  const favoriteIds = new Set(family.favoriteIdeaIds);
  const excludedIds = new Set(family.excludedIdeaIds);
  const usedIds = getUsedIdeaIds(dayPlans, family);
  const lastSeason = family.pastSeasons.at(-1);
  const lastSeasonIds = lastSeason ? getUsedIdeaIds(dayPlans, lastSeason) : new Set<string>();

  const allowedIdeas = catalog.filter(
    (idea) =>
      idea.occasion === 'any' && !excludedIds.has(idea.id) && fitsHousehold(idea, family.household),
  );
  const isFavorite: IdeaPredicate = (idea) => favoriteIds.has(idea.id);
  const isUnused: IdeaPredicate = (idea) => !usedIds.has(idea.id);

  function listCandidates(prefersQuick: boolean): CatalogIdea[] {
    const availableIdeas = allowRepeats
      ? narrowIdeas(allowedIdeas, isUnused)
      : allowedIdeas.filter(isUnused);
    const ideas = narrowByAges(availableIdeas, ages);
    const timelyIdeas = prefersQuick
      ? narrowIdeas(ideas, (idea) => isFavorite(idea) || idea.minutes <= QUICK_SCENE_MINUTES)
      : ideas;
    return narrowIdeas(timelyIdeas, (idea) => isFavorite(idea) || !lastSeasonIds.has(idea.id));
  }

  // Narrowing gives the same ideas until all of them are used, so it is repeated only then.
  const candidatesByPreference = new Map<boolean, CatalogIdea[]>();
  const suggestions: Suggestion[] = [];
  for (const date of dates) {
    const prefersQuick = family.household.prefersQuickSchoolNights && isWeekday(date);
    const remainingIdeas = candidatesByPreference.get(prefersQuick)?.filter(isUnused) ?? [];
    const candidates = remainingIdeas.length > 0 ? remainingIdeas : listCandidates(prefersQuick);
    if (candidates.length === 0) break;
    candidatesByPreference.set(prefersQuick, candidates);

    // Listing the favorites a second time doubles their weight.
    const idea = random.pickItem([...candidates, ...candidates.filter(isFavorite)]);
    usedIds.add(idea.id);
    suggestions.push({ date, idea });
  }
  return suggestions;
}
