import type { Changes } from '@/domain/changes';
import type { RecordKind } from '@/domain/familyData';

import type { Database, Queryable } from '../database/database';
import { readFamily, type FamilyState, type Membership } from '../families/familyState';
import { selectRecords } from './recordTables';
import { findCursorVersion } from './versions';

/**
 * Returns the changes after `baseVersion`, or every record if it is undefined. `transaction` must
 * be a snapshot or hold the family's lock, so that the cursor and the records agree.
 */
export async function readChanges(
  transaction: Queryable,
  { family, members, cursor }: FamilyState,
  baseVersion: number | undefined,
): Promise<Changes> {
  const selectChanged = <Kind extends RecordKind>(kind: Kind) =>
    selectRecords(transaction, family.id, kind, 'version > $2', [baseVersion ?? 0]);

  const records = {
    family,
    members,
    children: await selectChanged('children'),
    ideas: await selectChanged('ideas'),
    dayPlans: await selectChanged('dayPlans'),
    photos: await selectChanged('photos'),
    crafts: await selectChanged('crafts'),
    coloringPages: await selectChanged('coloringPages'),
  };
  if (baseVersion === undefined) return { cursor, full: true, records, deleted: [] };

  const deleted = await transaction.query<Changes['deleted'][number]>(
    `SELECT kind, id, deleted_by AS "deletedBy" FROM tombstones
     WHERE family_id = $1 AND version > $2`,
    [family.id, baseVersion],
  );
  return { cursor, full: false, records, deleted };
}

/** Returns undefined if `cursor` is current. */
export function pullChanges(
  database: Database,
  membership: Membership,
  cursor: string,
): Promise<Changes | undefined> {
  return database.readSnapshot(async (snapshot) => {
    const state = await readFamily(snapshot, membership);
    if (state.cursor === cursor) return undefined;
    const baseVersion = await findCursorVersion(snapshot, membership.familyId, cursor);
    return readChanges(snapshot, state, baseVersion);
  });
}
