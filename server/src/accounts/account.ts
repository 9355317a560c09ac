import type { UpdateAccountInput } from '@/domain/account';
import type { User } from '@/domain/records';

import type { ServerContext } from '../context';
import { deleteFamilyRows, deleteMembership } from '../families/membership';
import { tryLockFamily } from '../families/familyState';
import { purgeDeletedMedia } from '../media/mediaDeletion';
import { raiseVersion } from '../sync/versions';
import { saveDeletedAccountTokens, type Session } from './sessions';
import { lockUser } from './users';

export function updateAccount(
  { database }: ServerContext,
  { userId, tokenHash }: Session,
  input: UpdateAccountInput,
): Promise<User> {
  return database.runTransaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const updated = { ...user, ...input };
    if (updated.displayName !== user.displayName && user.familyId) {
      const state = await tryLockFamily(transaction, { familyId: user.familyId, userId });
      if (state) await raiseVersion(transaction, state);
    }
    await transaction.query('UPDATE users SET display_name = $2 WHERE id = $1', [
      userId,
      updated.displayName,
    ]);
    if (input.pushToken !== undefined) {
      // The device's previous user still has the token if their session ended without a logout.
      await transaction.query('UPDATE users SET push_token = NULL WHERE push_token = $1', [
        input.pushToken,
      ]);
      await transaction.query(
        'UPDATE users SET push_token = $2, push_session_hash = $3 WHERE id = $1',
        [userId, input.pushToken, tokenHash],
      );
    }
    return updated;
  });
}

/** Deleting the last member's account also deletes the family and its media. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const formerFamilyId = await context.database.runTransaction(async (transaction) => {
    const { familyId } = await lockUser(transaction, userId);
    const state = familyId ? await tryLockFamily(transaction, { familyId, userId }) : undefined;
    if (state?.members.length === 1) await deleteFamilyRows(transaction, state.family.id);
    else if (state) await deleteMembership(transaction, state, userId);

    await saveDeletedAccountTokens(transaction, userId);
    await transaction.query('DELETE FROM users WHERE id = $1', [userId]);
    return familyId;
  });
  if (formerFamilyId) await purgeDeletedMedia(context, formerFamilyId);
}
