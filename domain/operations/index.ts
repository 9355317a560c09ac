import type { z } from 'zod';

import { parseInput } from '../errors';
import type { FamilyData } from '../familyData';
import * as childOperations from './children';
import * as dayPlanOperations from './dayPlans';
import type { Effect, OperationContext, OperationDefinition, Scope } from './definition';
import * as familyOperations from './family';
import * as ideaOperations from './ideas';
import * as photoOperations from './photos';
import * as savedItemOperations from './savedItems';
import * as scheduleOperations from './schedule';
import { swapDays } from './swap';

export type { Effect, OperationContext, Scope };

/** Every write that works offline. The client and the server both apply these definitions. */
export const OPERATIONS = {
  ...familyOperations,
  ...childOperations,
  ...ideaOperations,
  ...dayPlanOperations,
  ...scheduleOperations,
  swapDays,
  ...photoOperations,
  ...savedItemOperations,
};

export type OperationType = keyof typeof OPERATIONS;
export const OPERATION_TYPES = Object.keys(OPERATIONS) as OperationType[];

export type OperationInput<Type extends OperationType> = z.input<
  (typeof OPERATIONS)[Type]['schema']
>;

export type Operation<Types extends OperationType = OperationType> = {
  [Type in Types]: { type: Type; input: OperationInput<Type> };
}[Types];

export type ParsedOperation = { scope: Scope; apply(context: OperationContext): Effect };

/** Validates `input`. Throws a Rejection if it is invalid, as does `apply` if it is inapplicable. */
export function parseOperation({
  type,
  input,
}: {
  type: OperationType;
  input: unknown;
}): ParsedOperation {
  const definition: OperationDefinition = OPERATIONS[type];
  const parsedInput = parseInput(definition.schema, input);
  return {
    scope: definition.getScope(parsedInput),
    apply: (context) => definition.apply(parsedInput, context),
  };
}

/** The context on a client, which holds all of the family's records and no tombstones. */
export function createLocalContext(
  data: FamilyData,
  userId: string,
  now: string,
): OperationContext {
  return { data, userId, now, isDeleted: () => false, countRecords: (kind) => data[kind].length };
}

/** Returns the HTTP request for `operation`, with a path relative to `/families/:familyId`. */
export function toRequest({ type, input }: Operation) {
  const { method, path: pattern } = OPERATIONS[type];
  const body: Record<string, unknown> = { ...input };
  const path = pattern.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = String(body[name]);
    delete body[name];
    return encodeURIComponent(value);
  });
  return { method, path, body: method === 'DELETE' ? undefined : body };
}
