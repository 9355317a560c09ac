import assert from 'node:assert/strict';

import { RECORD_KINDS, type FamilyData } from '@/domain/familyData';
import type { SessionState } from '@/services/session/sessionStore';

import type { SavedEdit, ServerObserver } from './serverObserver';

function normalizeData(data: FamilyData | null) {
  const sortedLists = RECORD_KINDS.map((kind) =>
    [...(data?.[kind] ?? [])].sort((first, second) => first.id.localeCompare(second.id)),
  );
  return JSON.parse(JSON.stringify([data?.family, data?.members, sortedLists]));
}

export async function assertConverged(state: SessionState, observer: ServerObserver) {
  assert.equal(state.outbox.length, 0, 'The outbox was not drained');
  assert.deepEqual(normalizeData(state.data), normalizeData((await observer.pullAll()).records));
}

/** `edits` are those that one user saved on one device, in order. `state` is that user's there. */
export function assertNoEditLost(
  state: SessionState,
  edits: SavedEdit[],
  { executions }: ServerObserver,
) {
  const hasAlert = (kind: string, text: string) =>
    state.alerts.some((alert) => alert.kind === kind && alert.text.includes(text));

  for (const { operationId, userId, marker } of edits) {
    const execution = executions.get(operationId);
    assert.ok(execution, 'A saved edit never reached the server');
    assert.equal(execution.userId, userId, 'An edit was sent under another account');
    if (marker !== null) {
      const isKept = execution.isRejected
        ? hasAlert('rejected', marker)
        : execution.isStored(marker);
      assert.ok(isKept, `Edit ${marker} was neither stored nor shown as rejected`);
    }
    if (execution.displacedTitle) {
      assert.ok(hasAlert('displaced', execution.displacedTitle), 'A plan was replaced silently');
    }
  }

  const savedIds = edits.map((edit) => edit.operationId);
  const executedIds = [...executions.keys()].filter((id) => savedIds.includes(id));
  assert.deepEqual(executedIds, savedIds, 'Edits were applied out of order');
  assert.ok(!hasAlert('restored', ''), 'A restore was reported, but none happened');
}
