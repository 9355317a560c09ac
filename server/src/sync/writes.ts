import { listPreviousPlans, type WriteResponse } from '@/domain/changes';
import { Rejection } from '@/domain/errors';
import type { Effect, OperationContext, ParsedOperation } from '@/domain/operations';
import { createPlanPush } from '@/domain/push';
import type { DayPlan } from '@/domain/records';

import type { ServerContext } from '../context';
import type { Queryable } from '../database/database';
import { lockFamily, readFamily, type FamilyState, type Membership } from '../families/familyState';
import { purgeDeletedMedia } from '../media/mediaDeletion';
import { assertSafeArtwork } from '../savedItems/svgAllowList';
import { readChanges } from './changes';
import { listDeletedIds, writeEffect } from './effects';
import { loadOperationContext } from './operationContext';
import { findReceipt, saveReceipt, type Receipt } from './receipts';
import { findCursorVersion } from './versions';

type Write = {
  membership: Membership;
  operation: ParsedOperation;
  idempotencyKey?: string;
  cursor?: string;
};

/** `effect` is empty if the operation was rejected, or had been applied by an earlier request. */
type Outcome = { receipt: Receipt; effect: Effect; previousPlans?: DayPlan[] };

function computeEffect(operation: ParsedOperation, context: OperationContext): Effect | Rejection {
  try {
    const effect = operation.apply(context);
    if (effect.artwork) assertSafeArtwork(effect.artwork);
    return effect;
  } catch (error) {
    if (error instanceof Rejection) return error;
    throw error;
  }
}

async function applyOperation(
  transaction: Queryable,
  state: FamilyState,
  operation: ParsedOperation,
): Promise<Outcome> {
  const receipt: Receipt = { baseVersion: state.version, rejection: null, displacedPlan: null };
  const context = await loadOperationContext(transaction, state, operation.scope);
  const result = computeEffect(operation, context);
  if (result instanceof Rejection) {
    const { code, message, fields } = result;
    return { receipt: { ...receipt, rejection: { code, message, fields } }, effect: {} };
  }
  await writeEffect(transaction, state, context.data, result);
  return {
    receipt: { ...receipt, displacedPlan: result.displacedPlan ?? null },
    effect: result,
    previousPlans: listPreviousPlans(context.data.dayPlans, result, context.userId),
  };
}

async function applyOperationOnce(
  transaction: Queryable,
  { membership, operation, idempotencyKey }: Write,
): Promise<Outcome> {
  const state = await lockFamily(transaction, membership);
  if (idempotencyKey === undefined) return applyOperation(transaction, state, operation);

  const receipt = await findReceipt(transaction, membership, idempotencyKey);
  if (receipt) return { receipt, effect: {} };

  const outcome = await applyOperation(transaction, state, operation);
  await saveReceipt(transaction, membership, idempotencyKey, outcome.receipt);
  return outcome;
}

export async function executeWrite(context: ServerContext, write: Write): Promise<WriteResponse> {
  const { membership, cursor } = write;
  const { familyId } = membership;

  const result = await context.database.runTransaction(async (transaction) => {
    const { receipt, effect, previousPlans = [] } = await applyOperationOnce(transaction, write);
    if (receipt.rejection) {
      // Returned instead of thrown, so that its receipt is committed.
      const { code, message, fields } = receipt.rejection;
      return new Rejection(code, message, fields);
    }
    const baseVersion =
      cursor === undefined
        ? receipt.baseVersion
        : await findCursorVersion(transaction, familyId, cursor);
    const state = await readFamily(transaction, membership);
    const changes = await readChanges(transaction, state, baseVersion);
    const displacedPlan = receipt.displacedPlan ?? undefined;
    return { response: { ...changes, displacedPlan, previousPlans }, effect, author: state.caller };
  });
  if (result instanceof Rejection) throw result;

  const { response, effect, author } = result;
  if (effect.announcedDates?.length) {
    context.sendPush(familyId, createPlanPush(author, effect.announcedDates));
  }
  if (listDeletedIds(effect, 'photos').length > 0) await purgeDeletedMedia(context, familyId);
  return response;
}
