import { z } from 'zod';

import { countDaysBetween, type CalendarDate } from '../dates';
import { Rejection } from '../errors';
import { findPlanOnDate } from '../familyData';
import { dateSchema, idSchema, timestampSchema } from '../fields';
import type { DayPlan } from '../records';
import { getDayStatus } from '../status';
import { defineOperation, type Effect, type OperationContext } from './definition';
import { assertInSeason, changePlan, listPlanPhotos, mergePlanEffects } from './planChanges';

const DAY_MS = 24 * 60 * 60 * 1000;

const swapSideSchema = z.object({
  date: dateSchema,
  /** The plan that the user saw on `date`, or null if the day was empty. */
  id: idSchema.nullable(),
  /** The plan's reminder on its new date. Only the client knows about daylight saving there. */
  reminderAt: timestampSchema.nullish(),
  /** The reminder that `reminderAt` was computed from. */
  previousReminderAt: timestampSchema.optional(),
});
type SwapSide = z.output<typeof swapSideSchema>;

function moveReminder(plan: DayPlan, side: SwapSide, newDate: CalendarDate): string | null {
  if (plan.reminderAt === null) return null;
  const isClientValueCurrent = (side.previousReminderAt ?? plan.reminderAt) === plan.reminderAt;
  if (side.reminderAt && isClientValueCurrent) return side.reminderAt;

  const offsetMs = countDaysBetween(plan.date, newDate) * DAY_MS;
  return new Date(Date.parse(plan.reminderAt) + offsetMs).toISOString();
}

function movePlan(
  context: OperationContext,
  side: SwapSide,
  newDate: CalendarDate,
  today: CalendarDate | undefined,
): Effect {
  assertInSeason(side.date, context.data.family);
  const plan = findPlanOnDate(context.data.dayPlans, side.date);
  if ((plan?.id ?? null) !== side.id) {
    throw new Rejection('conflict', 'One of those days has changed, so they weren’t swapped.');
  }
  if (!plan) return {};

  const status = today === undefined ? plan.status : getDayStatus(plan, today);
  if (status === 'done') throw new Rejection('conflict', 'A day that is done can’t be swapped.');

  const reminderAt = moveReminder(plan, side, newDate);
  const photos = listPlanPhotos(context, plan).map((photo) => ({ ...photo, dayDate: newDate }));
  return mergePlanEffects([
    changePlan(context, plan, { date: newDate, reminderAt }),
    { records: { photos } },
  ]);
}

/** Exchanges the dates of two plans, so that each plan's id stays with its content. */
export const swapDays = defineOperation({
  method: 'POST',
  path: '/day-plans/swap',
  label: 'Swapping two days',
  schema: z
    .object({
      from: swapSideSchema,
      to: swapSideSchema,
      /** The client's date, which decides whether a set day has become done. */
      today: dateSchema.optional(),
    })
    .refine(({ from, to }) => from.date !== to.date, {
      path: ['to', 'date'],
      error: 'Choose two different days.',
    }),
  getScope: ({ from, to }) => ({ planDates: [from.date, to.date], includesPlanPhotos: true }),
  apply: ({ from, to, today }, context) =>
    mergePlanEffects([
      movePlan(context, from, to.date, today),
      movePlan(context, to, from.date, today),
    ]),
});
