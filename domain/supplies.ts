import { addDays, type CalendarDate } from './dates';
import type { Operation } from './operations';
import type { DayPlan } from './records';
import { isInSeason, type Season } from './season';
import { normalizeForSearch } from './text';

export type SupplyRange = 'week' | 'season';

/** In display order. A `custom` prop is not in the catalog, so it may or may not need buying. */
export const SUPPLY_GROUPS = ['toBuy', 'custom', 'atHome'] as const;
export type SupplyGroup = (typeof SUPPLY_GROUPS)[number];

/** One prop, merged across the plans that list it. */
export type Supply = {
  name: string;
  group: SupplyGroup;
  substitute: string | undefined;
  /** The earliest plan that lists the prop. */
  firstPlan: Pick<DayPlan, 'date' | 'spotTitle'>;
  uses: { planId: string; isReady: boolean }[];
};

type PropLookup = (name: string) => { substitute: string; isCommon: boolean } | undefined;

const DAYS_PER_WEEK = 7;

/**
 * Returns the part of `season` that `range` covers. Before the season, a week is its first week.
 * After the season, the start is past the end, so the period contains no date.
 */
export function getSupplyPeriod(
  { seasonStart, seasonEnd }: Season,
  morningDate: CalendarDate,
  range: SupplyRange,
): Season {
  const firstDate = morningDate > seasonStart ? morningDate : seasonStart;
  const lastDateOfWeek = addDays(firstDate, DAYS_PER_WEEK - 1);
  const isCutShort = range === 'week' && lastDateOfWeek < seasonEnd;
  return { seasonStart: firstDate, seasonEnd: isCutShort ? lastDateOfWeek : seasonEnd };
}

function createSupply(name: string, firstPlan: DayPlan, findProp: PropLookup): Supply {
  const prop = findProp(name);
  if (!prop) return { name, group: 'custom', substitute: undefined, firstPlan, uses: [] };
  const group = prop.isCommon ? 'atHome' : 'toBuy';
  return { name, group, substitute: prop.substitute, firstPlan, uses: [] };
}

/** Merges the props of the plans in `period` that are not set up yet, in order of first use. */
export function listSupplies(
  plans: readonly DayPlan[],
  period: Season,
  findProp: PropLookup,
): Supply[] {
  const pendingPlans = plans
    .filter((plan) => plan.status === 'planned' && isInSeason(plan.date, period))
    .sort((first, second) => first.date.localeCompare(second.date));

  const suppliesByKey = new Map<string, Supply>();
  for (const plan of pendingPlans) {
    for (const { name, ready } of plan.props) {
      const key = normalizeForSearch(name);
      const supply = suppliesByKey.get(key) ?? createSupply(name, plan, findProp);
      supply.uses.push({ planId: plan.id, isReady: ready });
      suppliesByKey.set(key, supply);
    }
  }
  return [...suppliesByKey.values()];
}

export function isSupplyReady({ uses }: Supply): boolean {
  return uses.every((use) => use.isReady);
}

/** A supply has no state of its own: it is ticked by ticking the prop in each plan's checklist. */
export function createReadyOperations(
  { name, uses }: Supply,
  ready: boolean,
): Operation<'setPropReady'>[] {
  return uses
    .filter((use) => use.isReady !== ready)
    .map(({ planId }) => ({ type: 'setPropReady', input: { id: planId, name, ready } }));
}
