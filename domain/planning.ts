import { getNightInstant, toClockTime, type CalendarDate } from './dates';
import { findPlanOnDate, type FamilyData } from './familyData';
import type { Operation } from './operations';
import { getPlanContent, type PlanContent } from './plans';
import type { DayPlan } from './records';

// Builds the operations that must name the plans as the user saw them.

type CreateId = () => string;

function getExpectedPlan(plan: DayPlan | undefined) {
  return plan ? { id: plan.id, revision: plan.revision } : null;
}

/** A plan's own reminder keeps its clock time on the new date. A second swap undoes the first. */
export function createSwapOperation(
  plans: readonly DayPlan[],
  fromDate: CalendarDate,
  toDate: CalendarDate,
  today: CalendarDate,
): Operation<'swapDays'> {
  function createSide(date: CalendarDate, newDate: CalendarDate) {
    const plan = findPlanOnDate(plans, date);
    if (!plan?.reminderAt) return { date, id: plan?.id ?? null };
    const reminderAt = getNightInstant(
      newDate,
      toClockTime(new Date(plan.reminderAt)),
    ).toISOString();
    return { date, id: plan.id, reminderAt, previousReminderAt: plan.reminderAt };
  }
  return {
    type: 'swapDays',
    input: { from: createSide(fromDate, toDate), to: createSide(toDate, fromDate), today },
  };
}

/** Writes each `content` over what its date holds in `plans`. A day's own reminder stays. */
export function createReplaceOperation(
  plans: readonly DayPlan[],
  days: readonly { date: CalendarDate; content: PlanContent }[],
  createId: CreateId,
): Operation<'replaceDays'> {
  const replacements = days.map(({ date, content }) => {
    const current = findPlanOnDate(plans, date);
    const reminderAt = content.reminderAt ?? current?.reminderAt;
    return {
      date,
      expected: getExpectedPlan(current),
      plan: { ...content, id: createId(), reminderAt },
    };
  });
  return { type: 'replaceDays', input: { replacements } };
}

/**
 * Returns the operation that restores each day whose plan was added, replaced or cleared between
 * `before` and `after`. A deleted id is never reused, so a restored plan is a copy.
 */
export function createUndoOperation(
  before: FamilyData,
  after: FamilyData,
  createId: CreateId,
): Operation<'replaceDays'> {
  const dates = new Set([...before.dayPlans, ...after.dayPlans].map((plan) => plan.date));
  const replacements = [...dates].flatMap((date) => {
    const previous = findPlanOnDate(before.dayPlans, date);
    const current = findPlanOnDate(after.dayPlans, date);
    if (previous?.id === current?.id) return [];

    const plan = previous && {
      ...getPlanContent(previous),
      id: createId(),
      status: previous.status,
      hiddenAt: previous.hiddenAt,
    };
    const photoIds = before.photos
      .filter((photo) => photo.dayPlanId === previous?.id)
      .map((photo) => photo.id);
    return [{ date, expected: getExpectedPlan(current), plan: plan ?? null, photoIds }];
  });
  return { type: 'replaceDays', input: { replacements } };
}
