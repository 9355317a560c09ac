import assert from 'node:assert/strict';

import type { Changes } from '@/domain/changes';
import { findById, findPlanOnDate } from '@/domain/familyData';
import type { AuthorizedBackend, OperationRequest } from '@/services/backend/backend';
import { unwrapValue } from '@/test/support/results';

/** An edit that a device confirmed to its user. `marker` is a unique string in its text. */
export type SavedEdit = {
  operationId: string;
  deviceIndex: number;
  userId: string;
  marker: string | null;
};

type Execution = {
  /** False if the server rejected the operation, or accepted it without storing its text. */
  isStored(marker: string): boolean;
  isRejected: boolean;
  /** The title of a plan that the operation replaced without its author having seen it. */
  displacedTitle?: string;
  userId: string;
};

export type ServerObserver = ReturnType<typeof createServerObserver>;

function findDisplacedTitle({ operation }: OperationRequest, before: Changes, after: Changes) {
  const { type, input } = operation;
  const creation = type === 'createDayPlan' ? input : type === 'updateDayPlan' && input.ifGone;
  if (!creation) return undefined;
  const previous = findPlanOnDate(before.records.dayPlans, creation.date);
  const isDisplaced =
    previous &&
    previous.id !== creation.replacesId &&
    !findById(after.records.dayPlans, previous.id);
  return isDisplaced ? previous.spotTitle : undefined;
}

/** Compares the server's records before and after each write, independently of the clients. */
export function createServerObserver(backend: AuthorizedBackend, familyId: string) {
  /** By operation id, in the order of first execution. */
  const executions = new Map<string, Execution>();
  const pullAll = async () => (await unwrapValue(backend.getChanges(familyId, null)))!;

  async function observeWrite(
    sender: AuthorizedBackend,
    userId: string,
    request: OperationRequest,
  ) {
    const before = await pullAll();
    const response = await sender.sendOperation(request);
    const after = await pullAll();

    if (!response.ok || executions.has(request.operationId)) {
      assert.deepEqual(
        after.records,
        before.records,
        'A repeated or failed request changed records',
      );
    }
    for (const { spotTitle, elfNote } of after.records.dayPlans) {
      assert.ok(
        elfNote === '' || elfNote.startsWith(spotTitle),
        'A note was saved on another plan',
      );
    }

    const wasExecuted = response.ok || response.failure.kind === 'rejected';
    assert.ok(wasExecuted || response.failure.kind === 'unauthorized', JSON.stringify(response));
    if (wasExecuted && !executions.has(request.operationId)) {
      executions.set(request.operationId, {
        isStored: (marker) => JSON.stringify(after.records).includes(marker),
        isRejected: !response.ok,
        displacedTitle: findDisplacedTitle(request, before, after),
        userId,
      });
    }
    return response;
  }

  return { executions, observeWrite, pullAll };
}
