import type { ServerContext } from '../context';
import type { Queryable } from '../database/database';
import type { MediaKey } from './mediaStore';

// Files cannot be removed transactionally. Deleting a media row therefore queues its files in
// media_deletions, and purgeDeletedMedia removes them after the commit. Nothing else removes a
// photo's file, so one that the database does not know is safe.

const UNCLAIMED_LIFETIME_DAYS = 30;
const PURGE_BATCH_SIZE = 200;

async function deleteMedia(database: Queryable, condition: string, values: unknown[]) {
  await database.query(
    `WITH deleted AS (DELETE FROM media WHERE ${condition} RETURNING family_id, id)
     INSERT INTO media_deletions (family_id, media_id) SELECT family_id, id FROM deleted`,
    values,
  );
}

export function deleteFamilyMedia(transaction: Queryable, familyId: string): Promise<void> {
  return deleteMedia(transaction, 'family_id = $1', [familyId]);
}

/** Keeps the media if another photo still uses it. */
export function deleteUnreferencedMedia(transaction: Queryable, key: MediaKey): Promise<void> {
  const condition = `family_id = $1 AND id = $2
    AND NOT EXISTS (SELECT FROM photos WHERE family_id = $1 AND media_id = $2)`;
  return deleteMedia(transaction, condition, [key.familyId, key.mediaId]);
}

export function deleteUnclaimedMedia(database: Queryable): Promise<void> {
  const condition = 'unclaimed_since < now() - make_interval(days => $1)';
  return deleteMedia(database, condition, [UNCLAIMED_LIFETIME_DAYS]);
}

/** Returns the number of media whose files were removed. */
function purgeBatch({ database, mediaStore }: ServerContext, familyId?: string): Promise<number> {
  return database.runTransaction(async (transaction) => {
    const keys = await transaction.query<MediaKey>(
      `WITH batch AS (
         SELECT family_id, media_id FROM media_deletions
         WHERE $1::uuid IS NULL OR family_id = $1
         LIMIT $2 FOR UPDATE SKIP LOCKED
       )
       DELETE FROM media_deletions WHERE (family_id, media_id) IN (TABLE batch)
       RETURNING family_id AS "familyId", media_id AS "mediaId"`,
      [familyId, PURGE_BATCH_SIZE],
    );
    await mediaStore.removeFiles(keys);
    return keys.length;
  });
}

/**
 * Removes the queued files of `familyId`, or of every family. A failure is only logged: the files
 * can no longer be requested, and they stay queued for the next sweep.
 */
export async function purgeDeletedMedia(context: ServerContext, familyId?: string): Promise<void> {
  try {
    let purgedCount: number;
    do {
      purgedCount = await purgeBatch(context, familyId);
    } while (purgedCount === PURGE_BATCH_SIZE);
  } catch (error) {
    context.logger.error({ error }, 'Removing deleted media failed');
  }
}
