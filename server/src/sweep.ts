import type { ServerContext } from './context';
import { deleteUnclaimedMedia, purgeDeletedMedia } from './media/mediaDeletion';

/**
 * Removes what has expired. Several processes can run it at once. Receipts, tombstones and cursors
 * are not swept, because a client may return after any time offline.
 */
export async function sweepExpiredData(context: ServerContext): Promise<void> {
  const { database, mediaStore } = context;
  await database.query('DELETE FROM sessions WHERE expires_at < now()');
  await database.query('DELETE FROM deleted_account_tokens WHERE expires_at < now()');
  await database.query('DELETE FROM reset_codes WHERE expires_at < now()');
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
  await deleteUnclaimedMedia(database);
  await purgeDeletedMedia(context);
  await mediaStore.removeAbandonedUploads();
}
