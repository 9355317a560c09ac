import { Rejection } from '../errors';
import { findById, type RecordKind, type RecordLists, type RecordTypes } from '../familyData';
import { MAX_COUNT } from '../limits';
import type { OperationContext, Scope } from './definition';

const DELETED_MESSAGES: Record<RecordKind, string> = {
  children: 'This child was deleted.',
  ideas: 'This idea was deleted.',
  dayPlans: 'This plan was cleared or replaced.',
  photos: 'This photo was deleted.',
  crafts: 'This craft was deleted.',
  coloringPages: 'This coloring page was deleted.',
};

type Quota = { kinds: RecordKind[]; maxCount: number; noun: string };

const SAVED_ITEM_QUOTA: Quota = {
  kinds: ['crafts', 'coloringPages'],
  maxCount: MAX_COUNT.savedItems,
  noun: 'saved items',
};

const QUOTAS = {
  children: { kinds: ['children'], maxCount: MAX_COUNT.children, noun: 'children' },
  ideas: { kinds: ['ideas'], maxCount: MAX_COUNT.ideas, noun: 'ideas of its own' },
  photos: { kinds: ['photos'], maxCount: MAX_COUNT.photos, noun: 'photos' },
  crafts: SAVED_ITEM_QUOTA,
  coloringPages: SAVED_ITEM_QUOTA,
} satisfies Partial<Record<RecordKind, Quota>>;

type LimitedKind = keyof typeof QUOTAS;

export function requireRecord<Kind extends RecordKind>(
  lists: RecordLists,
  kind: Kind,
  id: string,
): RecordTypes[Kind] {
  const record = findById<RecordTypes[Kind]>(lists[kind], id);
  if (!record) throw new Rejection('not_found', DELETED_MESSAGES[kind]);
  return record;
}

/** A deletion wins over a late write: a deleted id is never used again. */
export function assertNotDeleted(context: OperationContext, kind: RecordKind, id: string): void {
  if (context.isDeleted(kind, id)) throw new Rejection('conflict', DELETED_MESSAGES[kind]);
}

/** The Scope that createIdentity needs. */
export function getCreationScope(kind: LimitedKind, id: string): Scope {
  return { ids: { [kind]: [id] }, countedKinds: QUOTAS[kind].kinds };
}

/** Returns the fields that every new record has. Rejects a deleted `id` or an exceeded quota. */
export function createIdentity(context: OperationContext, kind: LimitedKind, id: string) {
  assertNotDeleted(context, kind, id);
  const { kinds, maxCount, noun }: Quota = QUOTAS[kind];
  const recordCount = kinds.reduce(
    (sum, countedKind) => sum + context.countRecords(countedKind),
    0,
  );
  if (recordCount >= maxCount) {
    throw new Rejection(
      'limit_reached',
      `A family can have up to ${maxCount.toLocaleString('en-US')} ${noun}. Delete one to add another.`,
    );
  }
  return { id, familyId: context.data.family.id, createdAt: context.now };
}
