import type { CalendarDate } from './dates';
import type { DayStatus, PlanStatus } from './enums';
import type { DayPlan } from './records';

type DatedStatus = Pick<DayPlan, 'date' | 'status'>;

/** A set day whose date has passed is done. That is derived on each device and never stored. */
export function getDayStatus(plan: DatedStatus | undefined, today: CalendarDate): DayStatus {
  if (!plan) return 'empty';
  return plan.status === 'set' && plan.date < today ? 'done' : plan.status;
}

/** Returns the statuses that the user may move `plan` to, the usual next one first. */
export function listStatusTransitions(plan: DatedStatus, today: CalendarDate): PlanStatus[] {
  const status = getDayStatus(plan, today);
  if (status === 'done') return ['planned'];
  if (status === 'set') return ['done', 'planned'];
  return plan.date < today ? ['done'] : ['set'];
}
