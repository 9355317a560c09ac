import { z } from 'zod';

import { RECORD_KINDS } from './familyData';
import { dayPlanSchema, familySchema, memberSchema, RECORD_SCHEMAS } from './records';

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
});
export type WriteResponse = z.infer<typeof writeResponseSchema>;
