import { Mutex } from 'async-mutex';

import type { AuthorizedBackend } from '../backend/backend';
import { toSuccess, type Result } from '../result';
import type { PendingEntry } from './outbox';
import type { Replica } from './replica';

/** After this many 500s, with a successful pull before each retry, an operation is rejected. */
const MAX_SERVER_ERROR_COUNT = 5;

/** Runs `write` exclusively and publishes its outcome. Fails if the session has been closed. */
export type RunTransaction = <Value>(write: () => Promise<Value>) => Promise<Result<Value>>;

type SynchronizerOptions = {
  replica: Replica;
  backend: Pick<AuthorizedBackend, 'getChanges' | 'sendOperation'>;
  runTransaction: RunTransaction;
};

/**
 * Returns a function that sends the outbox in order and pulls the server's changes, with one
 * request in flight. It stops at the first failure that a later call may overcome.
 */
export function createSynchronizer({ replica, backend, runTransaction }: SynchronizerOptions) {
  const { familyId } = replica;
  const cycleMutex = new Mutex();
  const serverErrorCounts = new Map<string, number>();
  let nextCycle: Promise<Result> | null = null;
  // Set at launch and after a failed request. Pulling first shows the other members' changes even
  // while the server fails or limits this user's writes.
  let isReplicaStale = true;

  async function pullChanges(): Promise<Result> {
    const response = await backend.getChanges(familyId, replica.getCursor());
    isReplicaStale = !response.ok;
    if (!response.ok) return response;
    const changes = response.value;
    return changes ? runTransaction(() => replica.commitChanges(changes)) : toSuccess(undefined);
  }

  async function rejectEntry(entry: PendingEntry, reason: string): Promise<Result> {
    const result = await runTransaction(() => replica.rejectEntry(entry, reason));
    // An error response carries no changes, and the conflicting edit should show at once.
    return result.ok ? pullChanges() : result;
  }

  function countServerError({ operationId }: PendingEntry): number {
    const errorCount = (serverErrorCounts.get(operationId) ?? 0) + 1;
    serverErrorCounts.set(operationId, errorCount);
    return errorCount;
  }

  async function pushEntry(entry: PendingEntry): Promise<Result> {
    const cursor = replica.getCursor();
    // A write's response holds the changes since a cursor, so one is fetched first.
    if (cursor === null || isReplicaStale) return pullChanges();

    const { operationId, operation } = entry;
    const response = await backend.sendOperation({ familyId, operationId, operation, cursor });
    isReplicaStale = !response.ok;
    if (response.ok) return runTransaction(() => replica.acknowledgeEntry(entry, response.value));

    const { failure } = response;
    if (failure.kind === 'rejected' && failure.code !== 'family_not_found') {
      return rejectEntry(entry, failure.message);
    }
    if (failure.kind === 'serverError' && countServerError(entry) >= MAX_SERVER_ERROR_COUNT) {
      return rejectEntry(entry, 'Something went wrong on our side each time this was sent.');
    }
    return response;
  }

  async function runCycle(): Promise<Result> {
    nextCycle = null;
    let entry = replica.getNextEntry();
    if (!entry) return pullChanges();
    while (entry) {
      const result = await pushEntry(entry);
      if (!result.ok) return result;
      entry = replica.getNextEntry();
    }
    return toSuccess(undefined);
  }

  // Calls made during a cycle share the one cycle that follows it.
  return function synchronize(): Promise<Result> {
    nextCycle ??= cycleMutex.runExclusive(runCycle);
    return nextCycle;
  };
}
