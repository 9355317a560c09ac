import {
  applyDelta,
  createFamilyData,
  RECORD_KINDS,
  type FamilyData,
  type RecordKind,
  type RecordReference,
} from '@/domain/familyData';
import type { OperationContext, Scope } from '@/domain/operations';

import type { Queryable } from '../database/database';
import type { FamilyState } from '../families/familyState';
import { countRecords, selectRecords } from './recordTables';

async function loadScopedData(
  transaction: Queryable,
  { family, members }: FamilyState,
  scope: Scope,
): Promise<FamilyData> {
  let data = createFamilyData(family, members);

  async function loadRecords(kind: RecordKind, condition: string, ...values: unknown[]) {
    const records = await selectRecords(transaction, family.id, kind, condition, values);
    data = applyDelta(data, { records: { [kind]: records } });
  }

  for (const kind of RECORD_KINDS) {
    const ids = scope.ids?.[kind];
    if (ids?.length) await loadRecords(kind, 'id = ANY($2)', ids);
  }
  if (scope.planDates?.length) await loadRecords('dayPlans', 'date = ANY($2)', scope.planDates);
  if (scope.includesSeasonPlans) {
    await loadRecords('dayPlans', 'date BETWEEN $2 AND $3', family.seasonStart, family.seasonEnd);
  }
  if (scope.includesPlanPhotos && data.dayPlans.length > 0) {
    const planIds = data.dayPlans.map((plan) => plan.id);
    await loadRecords('photos', 'day_plan_id = ANY($2)', planIds);
  }
  if (scope.referencedChildId) {
    await loadRecords('photos', '$2 = ANY(child_ids)', scope.referencedChildId);
    await loadRecords('crafts', 'child_id = $2', scope.referencedChildId);
  }
  return data;
}

async function loadTombstones(transaction: Queryable, familyId: string, scope: Scope) {
  const ids = Object.values(scope.ids ?? {}).flat();
  if (ids.length === 0) return [];
  return transaction.query<RecordReference>(
    'SELECT kind, id FROM tombstones WHERE family_id = $1 AND id = ANY($2)',
    [familyId, ids],
  );
}

/** Loads only what `scope` names, so that a write costs the same in a family of any size. */
export async function loadOperationContext(
  transaction: Queryable,
  state: FamilyState,
  scope: Scope,
): Promise<OperationContext> {
  const data = await loadScopedData(transaction, state, scope);
  const tombstones = await loadTombstones(transaction, state.family.id, scope);
  const recordCounts = new Map<RecordKind, number>();
  for (const kind of scope.countedKinds ?? []) {
    recordCounts.set(kind, await countRecords(transaction, state.family.id, kind));
  }

  return {
    data,
    userId: state.caller.id,
    now: new Date().toISOString(),
    isDeleted: (kind, id) =>
      tombstones.some((tombstone) => tombstone.kind === kind && tombstone.id === id),
    countRecords(kind) {
      const recordCount = recordCounts.get(kind);
      if (recordCount === undefined) throw new Error(`scope.countedKinds lacks "${kind}"`);
      return recordCount;
    },
  };
}
