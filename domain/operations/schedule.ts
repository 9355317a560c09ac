import { z } from 'zod';

import { Rejection } from '../errors';
import { findPlanOnDate } from '../familyData';
import { dateSchema, idSchema } from '../fields';
import { MAX_COUNT } from '../limits';
import { isInSeason } from '../season';
import { getUsedIdeaIds } from '../suggestions';
import { defineOperation, type Effect, type OperationContext } from './definition';
import {
  assertInSeason,
  insertPlan,
  mergePlanEffects,
  newPlanSchema,
  removePlan,
} from './planChanges';

// Operations that write several days at once, and skip each day that another member changed first.

const DAY_COUNT_MESSAGE = `Choose 1 to ${MAX_COUNT.seasonDays} days.`;
const DUPLICATE_MESSAGE = 'Each day and each id can be listed only once.';

function hasNoDuplicates(values: string[]): boolean {
  return new Set(values).size === values.length;
}

function createDayListSchema<Day extends { date: string }, Input>(
  daySchema: z.ZodType<Day, Input>,
) {
  return z
    .array(daySchema)
    .min(1, DAY_COUNT_MESSAGE)
    .max(MAX_COUNT.seasonDays, DAY_COUNT_MESSAGE)
    .refine((days) => hasNoDuplicates(days.map((day) => day.date)), DUPLICATE_MESSAGE);
}

/** Another member may have shortened the season. Rejects only if none of `days` is left in it. */
function filterInSeason<Day extends { date: string }>(
  days: Day[],
  { data }: OperationContext,
): Day[] {
  const daysInSeason = days.filter((day) => isInSeason(day.date, data.family));
  if (daysInSeason.length === 0) days.forEach((day) => assertInSeason(day.date, data.family));
  return daysInSeason;
}

/** Suggest and Fill: writes the days that are still empty, with the ideas that are still unused. */
export const fillDays = defineOperation({
  method: 'POST',
  path: '/day-plans/fill',
  label: 'Suggested plans',
  schema: z.object({
    plans: createDayListSchema(newPlanSchema).refine(
      (plans) => hasNoDuplicates(plans.map((plan) => plan.id)),
      DUPLICATE_MESSAGE,
    ),
    allowRepeats: z.boolean().default(false),
  }),
  getScope: ({ plans }) => ({
    ids: { dayPlans: plans.map((plan) => plan.id) },
    includesSeasonPlans: true,
  }),
  apply({ plans, allowRepeats }, context) {
    const { family, dayPlans } = context.data;
    const usedIdeaIds = getUsedIdeaIds(dayPlans, family);
    const effects: Effect[] = [];
    for (const plan of filterInSeason(plans, context)) {
      const isRepeat = plan.ideaId !== null && usedIdeaIds.has(plan.ideaId);
      if (findPlanOnDate(dayPlans, plan.date) || (isRepeat && !allowRepeats)) continue;
      if (plan.ideaId !== null) usedIdeaIds.add(plan.ideaId);
      effects.push(insertPlan(context, plan));
    }
    return mergePlanEffects(effects);
  },
});

const replacementSchema = z.object({
  date: dateSchema,
  /** The plan that the user saw on `date`, or null if the day was empty. */
  expected: z.object({ id: idSchema, revision: z.int() }).nullable(),
  /** The plan to write, or null to empty the day. */
  plan: newPlanSchema.omit({ date: true }).nullable(),
  /** Photos of `date` that lost their plan, to link to the new one. */
  photoIds: z.array(idSchema).max(MAX_COUNT.photos).default([]),
});
type Replacement = z.output<typeof replacementSchema>;

function listNewPlanIds(replacements: Replacement[]): string[] {
  return replacements.flatMap(({ plan }) => (plan ? [plan.id] : []));
}

function isUnchanged({ date, expected }: Replacement, { data }: OperationContext): boolean {
  const current = findPlanOnDate(data.dayPlans, date);
  return current?.id === expected?.id && current?.revision === expected?.revision;
}

function replaceDay({ date, plan, photoIds }: Replacement, context: OperationContext): Effect {
  if (!plan) {
    const current = findPlanOnDate(context.data.dayPlans, date);
    return current ? removePlan(context, current) : {};
  }
  const photos = context.data.photos
    .filter((photo) => photo.dayDate === date && !photo.dayPlanId && photoIds.includes(photo.id))
    .map((photo) => ({ ...photo, dayPlanId: plan.id }));
  return mergePlanEffects([insertPlan(context, { ...plan, date }), { records: { photos } }]);
}

/** A compare-and-swap on each day, for Another, Undo, "Too tired?" and the rescue scenes. */
export const replaceDays = defineOperation({
  method: 'POST',
  path: '/day-plans/replace',
  label: 'Replacing a plan',
  schema: z.object({
    replacements: createDayListSchema(replacementSchema).refine(
      (replacements) => hasNoDuplicates(listNewPlanIds(replacements)),
      DUPLICATE_MESSAGE,
    ),
  }),
  getScope: ({ replacements }) => ({
    ids: {
      dayPlans: listNewPlanIds(replacements),
      photos: replacements.flatMap(({ photoIds }) => photoIds),
    },
    planDates: replacements.map(({ date }) => date),
    includesPlanPhotos: true,
  }),
  apply({ replacements }, context) {
    const applicable = filterInSeason(replacements, context).filter((replacement) =>
      isUnchanged(replacement, context),
    );
    if (applicable.length === 0) {
      throw new Rejection('conflict', 'The plan has changed since, so it was left as it is.');
    }
    return mergePlanEffects(applicable.map((replacement) => replaceDay(replacement, context)));
  },
});
