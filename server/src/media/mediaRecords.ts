import { Rejection } from '@/domain/errors';

import type { Queryable } from '../database/database';
import type { MediaKey } from './mediaStore';

// The photo quota bounds claimed media. The app saves the record first, so it never has any other.
const MAX_UNCLAIMED_COUNT = 200;

async function assertUnclaimedQuota(transaction: Queryable, familyId: string): Promise<void> {
  const unclaimedMedia = await transaction.query(
    'SELECT id FROM media WHERE family_id = $1 AND unclaimed_since IS NOT NULL',
    [familyId],
  );
  if (unclaimedMedia.length > MAX_UNCLAIMED_COUNT) {
    throw new Rejection('limit_reached', 'Too many uploads are waiting to be added to the album.');
  }
}

/** Stamps the photos that use the media with `version`, since their `uploadState` changes. */
export async function registerMedia(
  transaction: Queryable,
  { familyId, mediaId }: MediaKey,
  version: number,
): Promise<void> {
  const photos = await transaction.query(
    'UPDATE photos SET version = $3 WHERE family_id = $1 AND media_id = $2 RETURNING id',
    [familyId, mediaId, version],
  );
  const isClaimed = photos.length > 0;
  await transaction.query(
    `INSERT INTO media (family_id, id, unclaimed_since) VALUES ($1, $2, $3)
     ON CONFLICT (family_id, id) DO UPDATE SET unclaimed_since = excluded.unclaimed_since`,
    [familyId, mediaId, isClaimed ? null : new Date()],
  );
  if (!isClaimed) await assertUnclaimedQuota(transaction, familyId);

  // Cancels a pending removal of the same paths, or waits until one in progress has finished.
  await transaction.query('DELETE FROM media_deletions WHERE family_id = $1 AND media_id = $2', [
    familyId,
    mediaId,
  ]);
}

/** Exempts media that arrived before its photo from the sweep. */
export async function claimMedia(
  transaction: Queryable,
  familyId: string,
  mediaIds: string[],
): Promise<void> {
  await transaction.query(
    `UPDATE media SET unclaimed_since = NULL
     WHERE family_id = $1 AND id = ANY($2) AND unclaimed_since IS NOT NULL`,
    [familyId, mediaIds],
  );
}

export async function hasMedia(database: Queryable, { familyId, mediaId }: MediaKey) {
  const rows = await database.query('SELECT id FROM media WHERE family_id = $1 AND id = $2', [
    familyId,
    mediaId,
  ]);
  return rows.length > 0;
}
