import type { Changes, WriteResponse } from '@/domain/changes';
import { applyDelta, findById, type FamilyData, type SavedItemKind } from '@/domain/familyData';
import type { Operation } from '@/domain/operations';
import type { Artwork } from '@/domain/records';

import { toFailure, toSuccess, type Result } from '../result';
import type { RecordStorage } from '../storage/recordStorage';
import { createDisplacedAlert, createRejectedAlert, RESTORED_ALERT } from './alerts';
import type { Outbox, PendingEntry } from './outbox';
import { findRemoteActivity, type RemoteActivity } from './remoteActivity';
import { applyLocally, replayOutbox } from './replay';

/** The records around an operation, from which its Undo can be built. */
export type Transition = { before: FamilyData; after: FamilyData };

type ReplicaOptions = {
  userId: string;
  familyId: string;
  recordStorage: RecordStorage;
  outbox: Outbox;
};

export type Replica = Awaited<ReturnType<typeof openReplica>>;

const SAVED_ITEM_KINDS: SavedItemKind[] = ['crafts', 'coloringPages'];

function extractArtwork({ type, input }: Operation): { id: string; artwork: Artwork } | null {
  if (type === 'createColoringPage') return { id: input.id, artwork: { svg: input.svg } };
  if (type !== 'createCraft') return null;
  const { id, templateSvg, previewSvg = null } = input;
  return { id, artwork: { templateSvg, previewSvg } };
}

/**
 * Loads this device's copy of a family: the records that the server confirmed, with the outbox
 * replayed on top. The caller must serialize the methods that write.
 */
export async function openReplica({ userId, familyId, recordStorage, outbox }: ReplicaOptions) {
  const stored = await recordStorage.readRecords();
  const { artworkIds } = stored;
  let { data: confirmed, cursor } = stored;
  let remoteActivity: RemoteActivity | null = null;
  let data: FamilyData | null = null;

  function rebuildData(): void {
    data = confirmed && replayOutbox(confirmed, outbox.listPending(), userId);
  }

  async function enqueueOperation(
    requested: Operation,
    operationId: string,
    createdAt: string,
  ): Promise<Result<Transition>> {
    const before = data;
    if (!before) return toFailure({ kind: 'unavailable', message: 'Your plan is still loading.' });

    // Serializing drops undefined fields, so the client applies exactly what the server will.
    const operation = JSON.parse(JSON.stringify(requested)) as Operation;
    const result = applyLocally(before, operation, userId, createdAt);
    if (!result.ok) return result;

    await outbox.appendOperation({ operationId, familyId, createdAt, operation });
    data = result.value;
    return toSuccess({ before, after: data });
  }

  async function storeChanges(changes: Changes | WriteResponse): Promise<void> {
    // The server answers a cursor with everything only if it never issued that cursor.
    if (changes.full && cursor !== null) await outbox.appendAlert(RESTORED_ALERT);

    const merged = confirmed && !changes.full ? applyDelta(confirmed, changes) : changes.records;
    await recordStorage.writeChanges(changes, merged);
    remoteActivity =
      (confirmed && findRemoteActivity(confirmed, changes, userId)) ?? remoteActivity;
    confirmed = merged;
    cursor = changes.cursor;
  }

  async function storeArtwork(id: string, artwork: Artwork): Promise<void> {
    const exists = SAVED_ITEM_KINDS.some((kind) =>
      findById<{ id: string }>(confirmed?.[kind] ?? [], id),
    );
    if (!exists) return;
    await recordStorage.writeArtwork(id, artwork);
    artworkIds.add(id);
  }

  /** The entry outlives the write of its changes: if the process exits, resending is harmless. */
  async function acknowledgeEntry(entry: PendingEntry, response: WriteResponse): Promise<void> {
    await storeChanges(response);
    if (response.displacedPlan) {
      await outbox.replaceWithAlert(entry.sequence, createDisplacedAlert(response.displacedPlan));
    } else {
      await outbox.removeEntry(entry.sequence);
    }
    rebuildData();

    // Last, so that a full disk cannot block the outbox. The artwork can be downloaded again.
    const created = extractArtwork(entry.operation);
    if (created) await storeArtwork(created.id, created.artwork);
  }

  rebuildData();
  return {
    familyId,
    getData: () => data,
    getConfirmedData: () => confirmed,
    getCursor: () => cursor,
    getRemoteActivity: () => remoteActivity,
    getNextEntry: (): PendingEntry | undefined => outbox.listPending()[0],
    enqueueOperation,
    acknowledgeEntry,
    async commitChanges(changes: Changes): Promise<void> {
      await storeChanges(changes);
      rebuildData();
    },
    async rejectEntry({ sequence, operation }: PendingEntry, reason: string): Promise<void> {
      await outbox.replaceWithAlert(sequence, createRejectedAlert(operation, reason));
      rebuildData();
    },

    storeArtwork,
    listMissingArtwork: () =>
      SAVED_ITEM_KINDS.flatMap((kind) =>
        (confirmed?.[kind] ?? []).flatMap(({ id }) => (artworkIds.has(id) ? [] : [{ kind, id }])),
      ),
    async readArtwork(id: string): Promise<Artwork | null> {
      const queued = outbox.listPending().map((entry) => extractArtwork(entry.operation));
      return queued.find((item) => item?.id === id)?.artwork ?? recordStorage.readArtwork(id);
    },
  };
}
