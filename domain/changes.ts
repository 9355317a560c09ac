import { z } from 'zod';

import { findById, RECORD_KINDS, type Delta } from './familyData';
import { dayPlanSchema, familySchema, memberSchema, RECORD_SCHEMAS, type DayPlan } from './records';

export const changesSchema = z.object({
  cursor: z.string(),
  /** True when `records` is everything, because the request had no cursor or an unknown one. */
  full: z.boolean(),
  records: z.object({
    // The family and its members are small, and every response has them whole.
    family: familySchema,
    members: z.array(memberSchema),
    children: z.array(RECORD_SCHEMAS.children),
    ideas: z.array(RECORD_SCHEMAS.ideas),
    dayPlans: z.array(RECORD_SCHEMAS.dayPlans),
    photos: z.array(RECORD_SCHEMAS.photos),
    crafts: z.array(RECORD_SCHEMAS.crafts),
    coloringPages: z.array(RECORD_SCHEMAS.coloringPages),
  }),
  deleted: z.array(z.object({ kind: z.enum(RECORD_KINDS), id: z.string(), deletedBy: z.string() })),
});
export type Changes = z.infer<typeof changesSchema>;

export const writeResponseSchema = changesSchema.extend({
  /** A plan that the write replaced although its author had not seen it. */
  displacedPlan: dayPlanSchema.optional(),
  /** See listPreviousPlans. Empty when the request is a repeat. */
  previousPlans: z.array(dayPlanSchema).optional(),
});
export type WriteResponse = z.infer<typeof writeResponseSchema>;

/**
 * Returns those of `plans` that `delta` changes or deletes and whose last author is not `userId`.
 * `records` names only the latest author, so these tell a client whose edit it has written over.
 */
export function listPreviousPlans(plans: DayPlan[], delta: Delta, userId: string): DayPlan[] {
  const written = [...(delta.records?.dayPlans ?? []), ...(delta.deleted ?? [])];
  return plans.filter((plan) => plan.updatedBy !== userId && findById(written, plan.id));
}
