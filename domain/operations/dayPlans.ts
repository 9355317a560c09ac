import { z } from 'zod';

import { PLAN_STATUSES } from '../enums';
import { createFieldRejection, Rejection } from '../errors';
import { findById, findPlanOnDate } from '../familyData';
import { dateSchema, idSchema, timestampSchema } from '../fields';
import { planFields, propNameSchema, TOO_MANY_PROPS } from '../inputs';
import { MAX_COUNT } from '../limits';
import { deduplicateProps, getPlanContent, isSameProp } from '../plans';
import { getDayStatus } from '../status';
import { defineOperation, type Effect, type OperationContext, type Scope } from './definition';
import { requireRecord } from './guards';
import { assertInSeason, changePlan, insertPlan, newPlanSchema, removePlan } from './planChanges';

// Operations on one day plan. Those on several days are in schedule.ts.

const planCreationSchema = newPlanSchema.extend({
  /** The plan that the user saw on that date and chose to replace. */
  replacesId: idSchema.nullable().default(null),
  /** The client's date, which decides whether a set day has become done. */
  today: dateSchema.optional(),
});
type PlanCreation = z.output<typeof planCreationSchema>;

function createPlan(creation: PlanCreation, context: OperationContext): Effect {
  assertInSeason(creation.date, context.data.family);
  const current = findPlanOnDate(context.data.dayPlans, creation.date);
  if (current?.id === creation.id) {
    const props = deduplicateProps(creation.props);
    return changePlan(context, current, { ...getPlanContent(creation), props });
  }
  // A correction must not turn a day that is done by its date into a missed one.
  const isDone = current && creation.today && getDayStatus(current, creation.today) === 'done';
  const keptStatus = isDone ? { status: current.status, hiddenAt: current.hiddenAt } : {};
  const effect = insertPlan(context, { ...creation, ...keptStatus });
  return current && current.id !== creation.replacesId
    ? { ...effect, displacedPlan: current }
    : effect;
}

function getPlanScope({ id }: { id: string }): Scope {
  return { ids: { dayPlans: [id] } };
}

export const createDayPlan = defineOperation({
  method: 'PUT',
  path: '/day-plans/:id',
  label: 'A new plan',
  schema: planCreationSchema,
  getScope: (input) => ({
    ...getPlanScope(input),
    planDates: [input.date],
    includesPlanPhotos: true,
  }),
  apply: createPlan,
});

export const updateDayPlan = defineOperation({
  method: 'PATCH',
  path: '/day-plans/:id',
  label: 'A change to a plan',
  // `props` adds or updates the listed props by name, and leaves the others.
  schema: z
    .object(planFields)
    .partial()
    .extend({
      id: idSchema,
      removedProps: z.array(propNameSchema).max(MAX_COUNT.props, TOO_MANY_PROPS).optional(),
      /** The whole form under a spare id. It is saved instead if the plan no longer exists. */
      ifGone: planCreationSchema.optional(),
    }),
  getScope: ({ id, ifGone }) =>
    ifGone
      ? { ids: { dayPlans: [id, ifGone.id] }, planDates: [ifGone.date], includesPlanPhotos: true }
      : getPlanScope({ id }),
  apply({ id, ifGone, props: changedProps = [], removedProps = [], ...fields }, context) {
    if (ifGone && !findById(context.data.dayPlans, id)) return createPlan(ifGone, context);

    const plan = requireRecord(context.data, 'dayPlans', id);
    const keptProps = plan.props.filter(
      (prop) => !removedProps.some((name) => isSameProp(name, prop.name)),
    );
    const props = deduplicateProps([...keptProps, ...changedProps]);
    if (props.length > MAX_COUNT.props) throw createFieldRejection('props', TOO_MANY_PROPS);
    return changePlan(context, plan, { ...fields, props });
  },
});

export const setPropReady = defineOperation({
  method: 'PUT',
  path: '/day-plans/:id/props',
  label: 'Ticking a prop',
  schema: z.object({ id: idSchema, name: propNameSchema, ready: z.boolean() }),
  getScope: getPlanScope,
  apply({ id, name, ready }, context) {
    const plan = requireRecord(context.data, 'dayPlans', id);
    const target = plan.props.find((prop) => isSameProp(prop.name, name));
    if (!target) throw new Rejection('not_found', 'This prop is no longer on that day’s list.');
    if (target.ready === ready) return {};

    const props = plan.props.map((prop) => (prop === target ? { ...prop, ready } : prop));
    // Not changePlan: a tick is never announced, so `updatedBy` must keep naming the last editor.
    return { records: { dayPlans: [{ ...plan, props, revision: plan.revision + 1 }] } };
  },
});

export const setPlanStatus = defineOperation({
  method: 'PUT',
  path: '/day-plans/:id/status',
  label: 'A day’s status',
  schema: z.object({
    id: idSchema,
    status: z.enum(PLAN_STATUSES, 'Choose planned, set or done.'),
    /** For status `set`: when the user tapped, which may be long before the request is sent. */
    hiddenAt: timestampSchema.optional(),
  }),
  getScope: getPlanScope,
  apply({ id, status, hiddenAt }, context) {
    const plan = requireRecord(context.data, 'dayPlans', id);
    switch (status) {
      case 'planned':
        return changePlan(context, plan, { status, hiddenAt: null });
      case 'set':
        // An "Elf is hidden" that arrives late must not reopen a finished day.
        if (plan.status === 'done') return {};
        return changePlan(context, plan, { status, hiddenAt: hiddenAt ?? context.now });
      case 'done':
        return changePlan(context, plan, { status });
    }
  },
});

export const deleteDayPlan = defineOperation({
  method: 'DELETE',
  path: '/day-plans/:id',
  label: 'Clearing a day',
  schema: z.object({ id: idSchema }),
  getScope: (input) => ({ ...getPlanScope(input), includesPlanPhotos: true }),
  apply({ id }, context) {
    const plan = findById(context.data.dayPlans, id);
    return plan ? removePlan(context, plan) : {};
  },
});
