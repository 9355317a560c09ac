import isDeepEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { CalendarDate } from '../dates';
import { PLAN_STATUSES } from '../enums';
import { createFieldRejection } from '../errors';
import { findPlanOnDate } from '../familyData';
import { dateSchema, ideaIdSchema, idSchema, timestampSchema } from '../fields';
import { planFields, stepsSchema } from '../inputs';
import { deduplicateProps, getPlanContent } from '../plans';
import type { DayPlan, Photo } from '../records';
import { isInSeason, type Season } from '../season';
import type { Effect, OperationContext } from './definition';
import { assertNotDeleted } from './guards';

// The primitive changes to day plans, from which the plan and photo operations are composed.

export const newPlanSchema = z.object({
  id: idSchema,
  date: dateSchema,
  ideaId: ideaIdSchema.nullable().default(null),
  spotTitle: planFields.spotTitle,
  location: planFields.location.default(''),
  props: planFields.props.default([]),
  steps: stepsSchema.default([]),
  elfNote: planFields.elfNote.default(''),
  reminderAt: planFields.reminderAt.default(null),
  status: z.enum(PLAN_STATUSES).default('planned'),
  hiddenAt: timestampSchema.nullable().default(null),
});
type NewPlan = z.output<typeof newPlanSchema>;

export function assertInSeason(date: CalendarDate, season: Season): void {
  if (!isInSeason(date, season)) {
    throw createFieldRejection('date', 'That day is outside your season.');
  }
}

export function listPlanPhotos({ data }: OperationContext, plan: DayPlan): Photo[] {
  return data.photos.filter((photo) => photo.dayPlanId === plan.id);
}

/** Saves `newPlan`. It replaces any plan on its date, and inherits its photos and done status. */
export function insertPlan(context: OperationContext, newPlan: NewPlan): Effect {
  const { id, date } = newPlan;
  assertNotDeleted(context, 'dayPlans', id);
  if (context.data.dayPlans.some((plan) => plan.id === id)) {
    throw createFieldRejection('id', 'Another plan already has this id.');
  }

  const replaced = findPlanOnDate(context.data.dayPlans, date);
  const plan: DayPlan = {
    ...getPlanContent(newPlan),
    id,
    familyId: context.data.family.id,
    date,
    props: deduplicateProps(newPlan.props),
    status: replaced?.status === 'done' ? 'done' : newPlan.status,
    hiddenAt: newPlan.hiddenAt,
    revision: 1,
    updatedAt: context.now,
    updatedBy: context.userId,
  };
  if (!replaced) return { records: { dayPlans: [plan] }, announcedDates: [date] };

  const photos = listPlanPhotos(context, replaced).map((photo) => ({ ...photo, dayPlanId: id }));
  return {
    records: { dayPlans: [plan], photos },
    deleted: [{ kind: 'dayPlans', id: replaced.id }],
    announcedDates: [date],
  };
}

/** Has no effect if `changes` holds only the current values. */
export function changePlan(
  context: OperationContext,
  plan: DayPlan,
  changes: Partial<DayPlan>,
): Effect {
  const changed = { ...plan, ...changes };
  if (isDeepEqual(changed, plan)) return {};
  const stamp = { revision: plan.revision + 1, updatedAt: context.now, updatedBy: context.userId };
  return { records: { dayPlans: [{ ...changed, ...stamp }] }, announcedDates: [changed.date] };
}

/** The plan's photos keep their `dayDate`, so the Album still shows them under that day. */
export function removePlan(context: OperationContext, plan: DayPlan): Effect {
  const photos = listPlanPhotos(context, plan).map((photo) => ({ ...photo, dayPlanId: null }));
  return {
    records: { photos },
    deleted: [{ kind: 'dayPlans', id: plan.id }],
    announcedDates: [plan.date],
  };
}

/** Combines effects on distinct day plans and photos. */
export function mergePlanEffects(effects: Effect[]): Effect {
  return {
    records: {
      dayPlans: effects.flatMap((effect) => effect.records?.dayPlans ?? []),
      photos: effects.flatMap((effect) => effect.records?.photos ?? []),
    },
    deleted: effects.flatMap((effect) => effect.deleted ?? []),
    announcedDates: effects.flatMap((effect) => effect.announcedDates ?? []),
  };
}
