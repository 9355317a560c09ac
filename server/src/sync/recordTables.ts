import type { RecordKind, RecordTypes } from '@/domain/familyData';
import { getMediaUrls } from '@/domain/media';
import { RECORD_SCHEMAS } from '@/domain/records';

import type { Queryable } from '../database/database';

// A record kind is a table and a field is a column, both in snake case. Only these names, which
// come from the domain's schemas, are interpolated into SQL. Values are always bound.

/** The photo fields that have no column. */
const DERIVED_FIELDS = ['mediaUrl', 'thumbUrl', 'uploadState'];

const UPLOAD_STATE_EXPRESSION = `coalesce(
  (SELECT 'uploaded' FROM media WHERE family_id = photos.family_id AND id = photos.media_id),
  'queued'
) AS "uploadState"`;

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function listStoredFields(kind: RecordKind): string[] {
  return Object.keys(RECORD_SCHEMAS[kind].shape).filter((name) => !DERIVED_FIELDS.includes(name));
}

/** `condition` is an SQL expression in which `$2` is the first of `values`. */
export async function selectRecords<Kind extends RecordKind>(
  transaction: Queryable,
  familyId: string,
  kind: Kind,
  condition: string,
  values: unknown[],
): Promise<RecordTypes[Kind][]> {
  const expressions = listStoredFields(kind).map((name) => `${toSnakeCase(name)} AS "${name}"`);
  if (kind === 'photos') expressions.push(UPLOAD_STATE_EXPRESSION);

  const rows = await transaction.query<RecordTypes[Kind]>(
    `SELECT ${expressions.join(', ')} FROM ${toSnakeCase(kind)}
     WHERE family_id = $1 AND (${condition})`,
    [familyId, ...values],
  );
  return rows.map((row) => ('mediaId' in row ? { ...row, ...getMediaUrls(row.mediaId) } : row));
}

export async function countRecords(
  transaction: Queryable,
  familyId: string,
  kind: RecordKind,
): Promise<number> {
  const [row] = await transaction.query<{ count: number }>(
    `SELECT count(*)::integer FROM ${toSnakeCase(kind)} WHERE family_id = $1`,
    [familyId],
  );
  return row?.count ?? 0;
}

export async function upsertRecords(
  transaction: Queryable,
  kind: RecordKind,
  records: readonly RecordTypes[RecordKind][],
  version: number,
): Promise<void> {
  const table = toSnakeCase(kind);
  const columns = [...listStoredFields(kind), 'version'].map(toSnakeCase);
  const rows = records.map((record) => {
    const entries = Object.entries({ ...record, version });
    return Object.fromEntries(entries.map(([name, value]) => [toSnakeCase(name), value]));
  });
  await transaction.query(
    `INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${columns.join(', ')} FROM jsonb_populate_recordset(NULL::${table}, $1)
     ON CONFLICT (family_id, id) DO UPDATE
       SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    [JSON.stringify(rows)],
  );
}

/** Leaves a tombstone for each record, which tells clients of the deletion and retires the id. */
export async function deleteRecords(
  transaction: Queryable,
  kind: RecordKind,
  ids: string[],
  { familyId, userId, version }: { familyId: string; userId: string; version: number },
): Promise<void> {
  await transaction.query(
    `WITH deleted AS (
       DELETE FROM ${toSnakeCase(kind)} WHERE family_id = $1 AND id = ANY($2) RETURNING id
     )
     INSERT INTO tombstones (family_id, id, kind, deleted_by, version)
     SELECT $1, id, $3, $4, $5 FROM deleted`,
    [familyId, ids, kind, userId, version],
  );
}
