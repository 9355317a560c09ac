import { randomBytes } from 'node:crypto';

import type { Queryable } from '../database/database';
import type { FamilyState } from '../families/familyState';

const TAG_BYTES = 8;
const CURSOR_PATTERN = /^(\d{1,9})\.([0-9a-f]+)$/;

/**
 * Returns the version to stamp this transaction's rows with. `transaction` must hold the family's
 * lock: a sequence or a timestamp can commit out of order, and a cursor would then skip rows.
 */
export async function raiseVersion(transaction: Queryable, state: FamilyState): Promise<number> {
  const version = state.version + 1;
  await transaction.query(
    `WITH updated AS (UPDATE families SET version = $2, version_tag = $3 WHERE id = $1)
     INSERT INTO family_versions (family_id, version, tag) VALUES ($1, $2, $3)`,
    [state.family.id, version, randomBytes(TAG_BYTES).toString('hex')],
  );
  return version;
}

/** Returns undefined for a cursor that this database never issued, as after a restore. */
export async function findCursorVersion(
  transaction: Queryable,
  familyId: string,
  cursor: string,
): Promise<number | undefined> {
  const [, version, tag] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!version) return undefined;
  const [row] = await transaction.query<{ version: number }>(
    'SELECT version FROM family_versions WHERE family_id = $1 AND version = $2 AND tag = $3',
    [familyId, version, tag],
  );
  return row?.version;
}
