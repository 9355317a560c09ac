import { randomUUID } from 'node:crypto';

import { INVITE_CODE_LIFETIME_DAYS } from '@/domain/account';
import { Rejection } from '@/domain/errors';
import type { FamilyDetails } from '@/domain/inputs';
import { MAX_COUNT } from '@/domain/limits';
import { createJoinPush } from '@/domain/push';
import type { Family, User } from '@/domain/records';

import { lockUser } from '../accounts/users';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/database';
import { raiseVersion } from '../sync/versions';
import { readFamily, type FamilyState } from './familyState';
import { generateInviteCode, lockInvitingFamily } from './inviteCodes';

/** `transaction` must hold the locks of both `user` and the family. */
async function addMember(
  transaction: Queryable,
  familyId: string,
  user: User,
): Promise<FamilyState> {
  if (user.familyId) throw new Rejection('conflict', 'You are already in a family.');
  await transaction.query('INSERT INTO memberships (user_id, family_id) VALUES ($1, $2)', [
    user.id,
    familyId,
  ]);
  const state = await readFamily(transaction, { familyId, userId: user.id });
  if (state.members.length > MAX_COUNT.members) {
    throw new Rejection('limit_reached', `This family already has ${MAX_COUNT.members} members.`);
  }
  await raiseVersion(transaction, state);
  return state;
}

export function createFamily(
  { database }: ServerContext,
  userId: string,
  { name, elfName, seasonStart, seasonEnd }: FamilyDetails,
): Promise<Family> {
  return database.runTransaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const familyId = randomUUID();
    const code = await generateInviteCode(transaction);
    await transaction.query(
      `INSERT INTO families
         (id, name, elf_name, season_start, season_end, owner_id, invite_code, invite_expires_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, now() + make_interval(days => $8))`,
      [familyId, name, elfName, seasonStart, seasonEnd, userId, code, INVITE_CODE_LIFETIME_DAYS],
    );
    const { family } = await addMember(transaction, familyId, user);
    return family;
  });
}

async function redeemInviteCode(transaction: Queryable, userId: string, code: string) {
  const user = await lockUser(transaction, userId);
  const familyId = await lockInvitingFamily(transaction, code);
  if (!familyId) return undefined;

  // A client repeats the request if the first response was lost.
  if (user.familyId === familyId) {
    return { ...(await readFamily(transaction, { familyId, userId })), isNewMember: false };
  }
  return { ...(await addMember(transaction, familyId, user)), isNewMember: true };
}

export async function joinFamily(
  { database, rateLimits, sendPush }: ServerContext,
  { userId, networkKey, code }: { userId: string; networkKey: string; code: string },
): Promise<Family> {
  const result = await rateLimits.inviteCodesPerUser.countWrongGuess(userId, () =>
    rateLimits.inviteCodesPerNetwork.countWrongGuess(networkKey, () =>
      database.runTransaction((transaction) => redeemInviteCode(transaction, userId, code)),
    ),
  );
  if (!result) throw new Rejection('not_found', 'Code not found', { code: 'Code not found' });

  if (result.isNewMember) sendPush(result.family.id, createJoinPush(result.caller));
  return result.family;
}
