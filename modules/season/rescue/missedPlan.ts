import { addDays, type CalendarDate } from '@/domain/dates';
import { findPlanOnDate } from '@/domain/familyData';
import type { Operation } from '@/domain/operations';
import { createSwapOperation } from '@/domain/planning';
import type { DayPlan } from '@/domain/records';
import { listSeasonDates, type Season } from '@/domain/season';
import { getDayStatus } from '@/domain/status';

export type MissedPlanOptions = {
  missedPlan: DayPlan;
  nextFreeDate: CalendarDate | undefined;
  /** Tonight's plan, unless it is already set up. */
  swappablePlan: DayPlan | undefined;
};

/**
 * The missed plan is the latest one up to `lastMorningDate`, unless that one is done. A plan for
 * that very morning counts even if it is set, since "Elf is hidden" can be tapped in advance.
 */
export function findMissedPlanOptions(
  plans: readonly DayPlan[],
  season: Season,
  lastMorningDate: CalendarDate,
): MissedPlanOptions | null {
  const days = listSeasonDates(season).map((date) => ({ date, plan: findPlanOnDate(plans, date) }));
  const missedPlan = days.filter(({ date, plan }) => plan && date <= lastMorningDate).at(-1)?.plan;
  if (!missedPlan || getDayStatus(missedPlan, lastMorningDate) === 'done') return null;

  const tonightDate = addDays(lastMorningDate, 1);
  const tonightPlan = days.find(({ date }) => date === tonightDate)?.plan;
  return {
    missedPlan,
    nextFreeDate: days.find(({ date, plan }) => !plan && date >= tonightDate)?.date,
    swappablePlan: tonightPlan?.status === 'planned' ? tonightPlan : undefined,
  };
}

/** Moves `missedPlan` to the later `targetDate`, where it has to be set up anew. */
export function createMoveOperations(
  plans: readonly DayPlan[],
  { id, date, status }: DayPlan,
  targetDate: CalendarDate,
): Operation[] {
  // With its own date as `today`, a set plan does not count as done after midnight.
  const swap = createSwapOperation(plans, date, targetDate, date);
  if (status !== 'set') return [swap];
  return [swap, { type: 'setPlanStatus', input: { id, status: 'planned' } }];
}

/** The inverse of createMoveOperations. `plans` is the state after the move. */
export function createMoveUndoOperations(
  plans: readonly DayPlan[],
  { id, date, status, hiddenAt }: DayPlan,
  targetDate: CalendarDate,
): Operation[] {
  const swap = createSwapOperation(plans, targetDate, date, date);
  if (status !== 'set') return [swap];
  return [swap, { type: 'setPlanStatus', input: { id, status, hiddenAt: hiddenAt ?? undefined } }];
}
