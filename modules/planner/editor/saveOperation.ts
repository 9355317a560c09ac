import isDeepEqual from 'fast-deep-equal';

import { pickChangedFields } from '@/domain/changedFields';
import type { CalendarDate } from '@/domain/dates';
import type { Operation } from '@/domain/operations';
import { isSameProp, type PlanContent } from '@/domain/plans';
import type { DayPlan, PlanProp } from '@/domain/records';

import { toFormValues, toPlanContent, type PlanFormValues } from './planForm';

type SaveOptions = {
  date: CalendarDate;
  today: CalendarDate;
  /** The plan as the form opened it, or undefined if the day was empty. */
  openedPlan: DayPlan | undefined;
  /** The plan that the date holds now. */
  currentPlan: DayPlan | undefined;
  userId: string;
  spareId: string;
};

/** Names single props, so that another member's concurrent tick on a different one survives. */
function diffProps(initialProps: PlanProp[], editedProps: PlanProp[]) {
  return {
    props: editedProps.filter(
      (prop) => !initialProps.some((initial) => isDeepEqual(initial, prop)),
    ),
    removedProps: initialProps
      .map((prop) => prop.name)
      .filter((name) => !editedProps.some((prop) => isSameProp(prop.name, name))),
  };
}

/** Steps differ under one idea id when a family's own idea was edited and picked again. */
function isSameIdea(first: PlanContent, second: PlanContent): boolean {
  return first.ideaId === second.ideaId && isDeepEqual(first.steps, second.steps);
}

/** The user has seen the opened plan, and one that they created from the editor by adding a photo. */
function getReplacedId({ openedPlan, currentPlan, userId }: SaveOptions): string | null {
  if (openedPlan) return openedPlan.id;
  return currentPlan && currentPlan.updatedBy === userId ? currentPlan.id : null;
}

/** Returns the operation that saves the form, or null if `values` change nothing. */
export function createSaveOperation(
  values: PlanFormValues,
  options: SaveOptions,
): Operation<'createDayPlan' | 'updateDayPlan'> | null {
  const { date, today, openedPlan, spareId } = options;
  const content = toPlanContent(values, date);
  const wholePlan = { ...content, id: spareId, date, today, replacesId: getReplacedId(options) };
  // A plan's id follows its content, so another idea is a new plan.
  if (!openedPlan || !isSameIdea(openedPlan, content))
    return { type: 'createDayPlan', input: wholePlan };

  // The same conversion on both sides, so that an untouched reminder never counts as changed.
  const initialContent = toPlanContent(toFormValues(openedPlan), date);
  const changedFields = pickChangedFields(initialContent, content);
  if (Object.keys(changedFields).length === 0) return null;

  const propChanges = changedFields.props && diffProps(initialContent.props, changedFields.props);
  return {
    type: 'updateDayPlan',
    input: { ...changedFields, ...propChanges, id: openedPlan.id, ifGone: wholePlan },
  };
}
