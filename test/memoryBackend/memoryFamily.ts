import { randomUUID } from 'node:crypto';

import { listPreviousPlans, type Changes, type WriteResponse } from '@/domain/changes';
import { Rejection } from '@/domain/errors';
import { applyDelta, createFamilyData, RECORD_KINDS, type Delta } from '@/domain/familyData';
import {
  createLocalContext,
  parseOperation,
  type Effect,
  type Operation,
} from '@/domain/operations';
import type { Artwork, Family, Member } from '@/domain/records';
import type { OperationRequest } from '@/services/backend/backend';

export type MemoryFamily = ReturnType<typeof createMemoryFamily>;

/** One family's records, versions, tombstones and receipts. */
export function createMemoryFamily(family: Family, founder: Member) {
  let data = createFamilyData(family, [founder]);
  const cursors = [`0.${randomUUID()}`];
  const recordVersions = new Map<string, number>();
  const tombstones: (Changes['deleted'][number] & { version: number })[] = [];
  const receipts = new Map<string, Effect | Rejection>();
  const artworks = new Map<string, Artwork>();
  const mediaIds = new Set<string>();

  function commitDelta(delta: Delta, userId: string) {
    const version = cursors.length;
    cursors.push(`${version}.${randomUUID()}`);
    data = applyDelta(data, delta);
    for (const kind of RECORD_KINDS) {
      for (const { id } of delta.records?.[kind] ?? []) recordVersions.set(id, version);
    }
    for (const reference of delta.deleted ?? []) {
      tombstones.push({ ...reference, deletedBy: userId, version });
      artworks.delete(reference.id);
    }
  }

  function markUploadedPhotos(userId: string) {
    const photos = data.photos
      .filter((photo) => photo.uploadState === 'queued' && mediaIds.has(photo.mediaId))
      .map((photo) => ({ ...photo, uploadState: 'uploaded' as const }));
    if (photos.length > 0) commitDelta({ records: { photos } }, userId);
  }

  function getChanges(cursor: string | null): Changes {
    const sinceVersion = cursor === null ? -1 : cursors.indexOf(cursor);
    const full = sinceVersion === -1;
    const changedLists = RECORD_KINDS.map((kind) => [
      kind,
      data[kind].filter(({ id }) => recordVersions.get(id)! > sinceVersion),
    ]);
    return {
      cursor: cursors.at(-1)!,
      full,
      records: { ...data, ...Object.fromEntries(changedLists) },
      deleted: tombstones
        .filter(({ version }) => !full && version > sinceVersion)
        .map(({ kind, id, deletedBy }) => ({ kind, id, deletedBy })),
    };
  }

  function executeOperation(operation: Operation, userId: string): Effect | Rejection {
    try {
      const effect = parseOperation(operation).apply({
        ...createLocalContext(data, userId, new Date().toISOString()),
        isDeleted: (kind, id) => tombstones.some((entry) => entry.kind === kind && entry.id === id),
      });
      commitDelta(effect, userId);
      markUploadedPhotos(userId);
      const savedItem = effect.records?.crafts?.[0] ?? effect.records?.coloringPages?.[0];
      if (savedItem && effect.artwork) artworks.set(savedItem.id, effect.artwork);
      return effect;
    } catch (error) {
      if (error instanceof Rejection) return error;
      throw error;
    }
  }

  return {
    getData: () => data,
    getArtwork: (id: string) => artworks.get(id),
    getChanges,

    applyRequest(
      { operationId, operation, cursor }: OperationRequest,
      userId: string,
    ): WriteResponse {
      const plans = receipts.has(operationId) ? [] : data.dayPlans;
      const outcome = receipts.get(operationId) ?? executeOperation(operation, userId);
      receipts.set(operationId, outcome);
      if (outcome instanceof Rejection) throw outcome;
      const previousPlans = listPreviousPlans(plans, outcome, userId);
      return { ...getChanges(cursor), displacedPlan: outcome.displacedPlan, previousPlans };
    },

    addMedia(mediaId: string, userId: string) {
      mediaIds.add(mediaId);
      markUploadedPhotos(userId);
    },

    updateFamily(changes: Partial<Family>, members = data.members): Family {
      const memberIds = members.map(({ id }) => id);
      commitDelta({ records: { family: { ...data.family, ...changes, memberIds }, members } }, '');
      return data.family;
    },
  };
}
