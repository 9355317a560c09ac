import { z } from 'zod';

import { getNightInstant, toClockTime, type CalendarDate } from '@/domain/dates';
import { createLineSchema, timeSchema } from '@/domain/fields';
import { planFields } from '@/domain/inputs';
import { MAX_LENGTH } from '@/domain/limits';
import { EMPTY_PLAN_CONTENT, getPlanContent, isSameProp, type PlanContent } from '@/domain/plans';
import type { PlanProp } from '@/domain/records';

export const planFormSchema = z.object({
  ideaId: z.string().nullable(),
  spotTitle: planFields.spotTitle,
  location: planFields.location,
  props: planFields.props,
  /** Text in "Add a prop" that has not been added yet. Saving adds it. */
  newProp: createLineSchema(MAX_LENGTH.prop),
  steps: z.array(z.string()),
  elfNote: planFields.elfNote,
  /** Null uses the family's time. */
  reminderTime: timeSchema.nullable(),
});
export type PlanFormValues = z.infer<typeof planFormSchema>;

/** A saved plan may lose its title, which clears the day. */
export const savedPlanFormSchema = planFormSchema.extend({
  spotTitle: createLineSchema(MAX_LENGTH.title),
});

export function toFormValues(content: PlanContent = EMPTY_PLAN_CONTENT): PlanFormValues {
  const { reminderAt, ...fields } = getPlanContent(content);
  return { ...fields, newProp: '', reminderTime: reminderAt && toClockTime(new Date(reminderAt)) };
}

/** Ignores a blank `name`, and one that is already listed. */
export function appendProp(props: PlanProp[], name: string): PlanProp[] {
  const trimmedName = name.trim();
  if (trimmedName === '' || props.some((prop) => isSameProp(prop.name, name))) return props;
  return [...props, { name: trimmedName, ready: false }];
}

export function toPlanContent(
  { newProp, reminderTime, ...fields }: PlanFormValues,
  date: CalendarDate,
): PlanContent {
  return {
    ...fields,
    props: appendProp(fields.props, newProp),
    reminderAt: reminderTime && getNightInstant(date, reminderTime).toISOString(),
  };
}
