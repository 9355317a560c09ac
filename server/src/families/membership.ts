import { Rejection } from '@/domain/errors';
import { assertMember, findSuccessorId } from '@/domain/members';
import type { Family } from '@/domain/records';

import type { ServerContext } from '../context';
import type { Queryable } from '../database/database';
import { deleteFamilyMedia, purgeDeletedMedia } from '../media/mediaDeletion';
import { raiseVersion } from '../sync/versions';
import { lockFamily, readFamily, type FamilyState, type Membership } from './familyState';
import { replaceInviteCode } from './inviteCodes';

function assertOwner({ family, caller }: FamilyState, action: string): void {
  if (family.ownerId !== caller.id) {
    throw new Rejection('forbidden', `Only the family’s owner can ${action}.`);
  }
}

async function setOwner(transaction: Queryable, familyId: string, ownerId: string): Promise<void> {
  await transaction.query('UPDATE families SET owner_id = $2 WHERE id = $1', [familyId, ownerId]);
}

/** If `memberId` is the owner, the longest-standing other member takes over. */
export async function deleteMembership(
  transaction: Queryable,
  state: FamilyState,
  memberId: string,
): Promise<void> {
  const { family } = state;
  const successorId = findSuccessorId(family, memberId);
  if (!successorId) {
    throw new Rejection('conflict', 'You are the last member. Delete the family instead.');
  }
  if (family.ownerId === memberId) await setOwner(transaction, family.id, successorId);
  await transaction.query('DELETE FROM memberships WHERE user_id = $1', [memberId]);
  await raiseVersion(transaction, state);
}

/** Call purgeDeletedMedia after the commit. */
export async function deleteFamilyRows(transaction: Queryable, familyId: string): Promise<void> {
  await deleteFamilyMedia(transaction, familyId);
  await transaction.query('DELETE FROM families WHERE id = $1', [familyId]);
}

/** Any member can remove themselves. Only the owner can remove someone else. */
export function removeMember(
  { database }: ServerContext,
  membership: Membership,
  memberId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const state = await lockFamily(transaction, membership);
    if (memberId !== membership.userId) {
      assertOwner(state, 'remove a member');
      assertMember(state.family, memberId);
      // The removed member knows the current code.
      await replaceInviteCode(transaction, membership.familyId);
    }
    await deleteMembership(transaction, state, memberId);
  });
}

export function transferOwnership(
  { database }: ServerContext,
  membership: Membership,
  memberId: string,
): Promise<Family> {
  return database.runTransaction(async (transaction) => {
    const state = await lockFamily(transaction, membership);
    assertOwner(state, 'choose a new owner');
    assertMember(state.family, memberId);
    await setOwner(transaction, membership.familyId, memberId);
    await raiseVersion(transaction, state);
    return { ...state.family, ownerId: memberId };
  });
}

export function regenerateInviteCode(
  { database }: ServerContext,
  membership: Membership,
): Promise<Family> {
  return database.runTransaction(async (transaction) => {
    await raiseVersion(transaction, await lockFamily(transaction, membership));
    await replaceInviteCode(transaction, membership.familyId);
    const { family } = await readFamily(transaction, membership);
    return family;
  });
}

export async function deleteFamily(context: ServerContext, membership: Membership): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    assertOwner(await lockFamily(transaction, membership), 'delete it');
    await deleteFamilyRows(transaction, membership.familyId);
  });
  await purgeDeletedMedia(context, membership.familyId);
}
