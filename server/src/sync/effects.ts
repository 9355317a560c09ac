import { RECORD_KINDS, type FamilyData, type RecordKind } from '@/domain/familyData';
import type { Effect } from '@/domain/operations';

import type { Queryable } from '../database/database';
import { saveFamily, type FamilyState } from '../families/familyState';
import { deleteUnreferencedMedia } from '../media/mediaDeletion';
import { claimMedia } from '../media/mediaRecords';
import { saveArtwork } from '../savedItems/artwork';
import { deleteRecords, upsertRecords } from './recordTables';
import { raiseVersion } from './versions';

export function listDeletedIds({ deleted = [] }: Effect, kind: RecordKind): string[] {
  return deleted.filter((reference) => reference.kind === kind).map(({ id }) => id);
}

/** Writes `effect` under a new version. `data` holds the records that it was computed from. */
export async function writeEffect(
  transaction: Queryable,
  state: FamilyState,
  data: FamilyData,
  effect: Effect,
): Promise<void> {
  const { records = {} } = effect;
  const familyId = state.family.id;
  const version = await raiseVersion(transaction, state);
  const stamp = { familyId, userId: state.caller.id, version };

  if (records.family) await saveFamily(transaction, records.family);
  for (const kind of RECORD_KINDS) {
    const deletedIds = listDeletedIds(effect, kind);
    if (deletedIds.length > 0) await deleteRecords(transaction, kind, deletedIds, stamp);
    if (records[kind]?.length) await upsertRecords(transaction, kind, records[kind], version);
  }

  const savedItem = records.crafts?.[0] ?? records.coloringPages?.[0];
  if (savedItem && effect.artwork) await saveArtwork(transaction, savedItem, effect.artwork);

  if (records.photos?.length) {
    const mediaIds = records.photos.map((photo) => photo.mediaId);
    await claimMedia(transaction, familyId, mediaIds);
  }
  const deletedPhotoIds = listDeletedIds(effect, 'photos');
  for (const photo of data.photos) {
    if (deletedPhotoIds.includes(photo.id)) await deleteUnreferencedMedia(transaction, photo);
  }
}
