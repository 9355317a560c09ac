import { getChildAge } from '@/domain/children';
import type { CalendarDate } from '@/domain/dates';
import { findPlanOnDate, type FamilyData } from '@/domain/familyData';
import { fitsAges, fitsHousehold, type CatalogIdea } from '@/domain/ideas';
import type { DayPlan } from '@/domain/records';
import type { Season } from '@/domain/season';

export type Occasion = 'arrival' | 'goodbye';

type OccasionContext = { season: Season; plans: readonly DayPlan[]; morningDate: CalendarDate };

export const OCCASION_LABELS: Record<Occasion, string> = {
  arrival: 'Arrival scenes',
  goodbye: 'Goodbye scenes',
};

const LATE_ARRIVAL_IDEA_ID = 'fashionably-late';
const RETURNING_ELF_IDEA_ID = 'look-whos-back';

/** If the season is under way and no earlier day has a plan, tonight is the elf's first night. */
function getOccasion(
  date: CalendarDate,
  { season, plans, morningDate }: OccasionContext,
): Occasion | null {
  if (date === season.seasonStart) return 'arrival';
  if (date === season.seasonEnd) return 'goodbye';

  const isLateStart =
    date === morningDate &&
    !plans.some((other) => other.date >= season.seasonStart && other.date < date);
  return isLateStart ? 'arrival' : null;
}

/** Returns the kind of scene to offer on `date`, while there is still time to set one up. */
export function getOfferedOccasion(date: CalendarDate, context: OccasionContext): Occasion | null {
  const occasion = getOccasion(date, context);
  if (!occasion || date < context.morningDate) return null;
  const plan = findPlanOnDate(context.plans, date);
  return plan && plan.status !== 'planned' ? null : occasion;
}

type SceneOptions = {
  date: CalendarDate;
  data: Pick<FamilyData, 'family' | 'children'>;
  catalog: readonly CatalogIdea[];
  currentYear: number;
};

/** Lists the scenes of `occasion` that suit the household, the most fitting one first. */
export function listOccasionScenes(
  occasion: Occasion,
  { date, data: { family, children }, catalog, currentYear }: SceneOptions,
): CatalogIdea[] {
  const ages = children.map((child) => getChildAge(child, currentYear));
  const scenes = catalog.filter(
    (idea) =>
      idea.occasion === occasion &&
      fitsAges(idea, ages) &&
      fitsHousehold(idea, family.household) &&
      !family.excludedIdeaIds.includes(idea.id),
  );
  const isPreferred = ({ id }: CatalogIdea) =>
    (id === LATE_ARRIVAL_IDEA_ID && date > family.seasonStart) ||
    (id === RETURNING_ELF_IDEA_ID && family.pastSeasons.length > 0);
  return [...scenes.filter(isPreferred), ...scenes.filter((idea) => !isPreferred(idea))];
}
