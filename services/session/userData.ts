import { userSchema, type User } from '@/domain/records';

import { CURRENT_USER_KEY, getUserPrefix } from '../storage/keys';
import {
  listKeys,
  parseStoredValue,
  removeKeys,
  type KeyValueStorage,
} from '../storage/keyValueStorage';
import { createRecordStorage, deleteOtherFamilies } from '../storage/recordStorage';
import { createRejectedAlert } from '../sync/alerts';
import { openOutbox, type Outbox } from '../sync/outbox';
import { openReplica, type Replica } from '../sync/replica';

/** `replica` is null for a user without a family. */
type UserData = { outbox: Outbox; replica: Replica | null };

/** The user whose session is open, or has expired. */
export async function readCurrentUser(storage: KeyValueStorage): Promise<User | null> {
  return parseStoredValue(userSchema, await storage.getItem(CURRENT_USER_KEY));
}

export function writeCurrentUser(storage: KeyValueStorage, user: User): Promise<void> {
  return storage.setItem(CURRENT_USER_KEY, JSON.stringify(user));
}

/** Loads the user's data. Of a former family, only the text of unsent operations is kept. */
export async function openUserData(storage: KeyValueStorage, user: User): Promise<UserData> {
  const { id: userId, familyId } = user;
  const outbox = await openOutbox(storage, userId);
  for (const entry of outbox.listPending()) {
    if (entry.familyId === familyId) continue;
    const alert = createRejectedAlert(entry.operation, 'You’re no longer in that family.');
    await outbox.replaceWithAlert(entry.sequence, alert);
  }
  await deleteOtherFamilies(storage, userId, familyId);
  if (familyId === null) return { outbox, replica: null };

  const recordStorage = createRecordStorage(storage, userId, familyId);
  return { outbox, replica: await openReplica({ userId, familyId, recordStorage, outbox }) };
}

/** Leaves other users' keys: one whose session expired may still have unsent operations. */
export async function deleteUserData(storage: KeyValueStorage, userId: string): Promise<void> {
  await deleteOtherFamilies(storage, userId, null);
  await removeKeys(storage, await listKeys(storage, getUserPrefix(userId)));
  await storage.removeItem(CURRENT_USER_KEY);
}
